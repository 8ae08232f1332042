package storage

import (
	"context"
	"errors"
	"fmt"
	"os"

	"gocloud.dev/blob"
)

// UploadFile streams the local file at path to key.
func (s *Store) UploadFile(ctx context.Context, key, contentType, path string) error {
	file, err := os.Open(path) // #nosec G304 -- path is a temporary file that the server created.
	if err != nil {
		return err
	}
	// One part at a time keeps the memory of an S3 upload flat.
	err = s.Upload(ctx, key, file, &blob.WriterOptions{ContentType: contentType, MaxConcurrency: 1})
	if err := errors.Join(err, file.Close()); err != nil {
		return fmt.Errorf("upload %s: %w", key, err)
	}
	return nil
}

// DownloadFile streams key to a new local file at path.
func (s *Store) DownloadFile(ctx context.Context, key, path string) error {
	file, err := os.Create(path) // #nosec G304 -- path is in a temporary directory that the server created.
	if err != nil {
		return err
	}
	if err := errors.Join(s.Download(ctx, key, file, nil), file.Close()); err != nil {
		return fmt.Errorf("download %s: %w", key, err)
	}
	return nil
}
