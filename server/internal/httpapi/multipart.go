package httpapi

import (
	"errors"
	"io"
	"mime/multipart"

	"ezwa/server/internal/apperror"
)

// FindPart skips to the part named name of an upload that has only one field.
func FindPart(body *multipart.Reader, name string) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.BadRequest("the multipart body has no field %q", name)
		}
		if err != nil {
			return nil, describeViolation(err)
		}
		if part.FormName() == name {
			return part, nil
		}
	}
}
