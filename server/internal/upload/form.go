// Package upload receives a multipart form whose file is too large to hold in memory.
package upload

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"

	"ezwa/server/internal/apperror"
)

const (
	fileFieldName = "file"
	maxFieldBytes = 64 << 10
	maxPartCount  = 16
)

// Form is a received form. Its file is in a temporary directory, under a name that the server chose.
type Form struct {
	Fields    map[string]string
	FilePath  string
	FileBytes int64
	Directory string
}

// Receive streams the parts of reader, in any order, and calls handle. It then deletes the file.
func Receive[T any](reader *multipart.Reader, handle func(form Form) (T, error)) (result T, err error) {
	directory, err := os.MkdirTemp("", "ezwa-upload-")
	if err != nil {
		return result, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	form := Form{Fields: map[string]string{}, Directory: directory}
	if err := form.readParts(reader); err != nil {
		return result, err
	}
	if form.FilePath == "" {
		return result, apperror.BadRequest("the form has no part named %q", fileFieldName)
	}
	return handle(form)
}

func (f *Form) readParts(reader *multipart.Reader) error {
	for range maxPartCount {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err == nil {
			err = f.readPart(part)
		}
		if err != nil {
			return classifyReadError(err)
		}
	}
	return apperror.BadRequest("the form has %d parts or more", maxPartCount)
}

func (f *Form) readPart(part *multipart.Part) error {
	if part.FormName() != fileFieldName {
		value, err := io.ReadAll(http.MaxBytesReader(nil, part, maxFieldBytes))
		f.Fields[part.FormName()] = string(value)
		return err
	}
	if f.FilePath != "" {
		return errors.New("the form has more than one file")
	}
	f.FilePath = filepath.Join(f.Directory, "upload")
	file, err := os.Create(f.FilePath)
	if err != nil {
		return err
	}
	f.FileBytes, err = io.Copy(file, part)
	return errors.Join(err, file.Close())
}

// classifyReadError attributes an error to the client, unless the server's disk caused it.
func classifyReadError(err error) error {
	_, isOverflow := errors.AsType[*http.MaxBytesError](err)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	if isOverflow || isDiskError {
		return err
	}
	return apperror.BadRequest("read multipart form: %v", err)
}

// ReadFile passes the open file to read.
func ReadFile[T any](form Form, read func(file io.Reader) (T, error)) (T, error) {
	file, err := os.Open(form.FilePath)
	if err != nil {
		var empty T
		return empty, err
	}
	result, err := read(file)
	return result, errors.Join(err, file.Close())
}
