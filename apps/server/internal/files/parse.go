package files

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"os"
)

// ParseUpload applies CreateUpload's checks to the form's file and stores nothing. It returns the
// content, and an Upload that has only a name, a type and a size.
func ParseUpload(form *multipart.Reader) (upload Upload, content []byte, err error) {
	temporaryFile, err := os.CreateTemp("", "kalitka-upload-*")
	if err != nil {
		return Upload{}, nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { err = errors.Join(err, temporaryFile.Close(), os.Remove(temporaryFile.Name())) }()

	received, err := receiveFile(form, temporaryFile)
	if err != nil {
		return Upload{}, nil, err
	}
	content, err = io.ReadAll(temporaryFile)
	return Upload{Name: received.name, ContentType: received.contentType, SizeBytes: received.sizeBytes}, content, err
}
