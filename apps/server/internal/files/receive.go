package files

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime"
	"mime/multipart"
	"net/http"
	"strings"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/validation"

	"github.com/gabriel-vasile/mimetype"
	"github.com/labstack/echo/v5"
)

// MaxUploadBytes is the size of the largest accepted file.
const MaxUploadBytes = 10 << 20

const (
	fileField = "file"
	// uploadBodyLimit leaves room to drain an oversized file: a phone's HTTP client reads the response
	// only after it has sent the whole body, and would report a network error instead of the 422.
	uploadBodyLimit = 3 * MaxUploadBytes
	// uploadReadTimeout lets MaxUploadBytes arrive at 100 kbit/s.
	uploadReadTimeout = 15 * time.Minute
)

var (
	errFileMissing  = apperror.NewFieldError(fileField, "file_missing")
	errFileTooLarge = apperror.NewFieldError(fileField, "file_too_large")
)

// LimitUploadRequests gives the upload routes their own body limit and read deadline, and refuses a body
// that is not a form. It must follow authentication, so that only a known caller holds a connection so long.
func LimitUploadRequests(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		if request.Method != http.MethodPost || !strings.HasSuffix(c.Path(), "/uploads") {
			return next(c)
		}
		mediaType, params, err := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType))
		if err != nil || mediaType != echo.MIMEMultipartForm || params["boundary"] == "" {
			return errFileMissing
		}
		if err := http.NewResponseController(c.Response()).SetReadDeadline(time.Now().Add(uploadReadTimeout)); err != nil {
			return fmt.Errorf("extend read deadline: %w", err)
		}
		request.Body = http.MaxBytesReader(c.Response(), request.Body, uploadBodyLimit)
		return next(c)
	}
}

// ReceiveFile copies the form's file to destination and checks it. The result has only a name, a type and a size.
func ReceiveFile(form *multipart.Reader, destination io.Writer) (Upload, error) {
	part, err := findFilePart(form)
	if err != nil {
		return Upload{}, err
	}
	var signature bytes.Buffer
	detected, err := mimetype.DetectReader(io.TeeReader(part, &signature))
	if err != nil {
		return Upload{}, convertCopyError(err)
	}
	sizeBytes, err := io.Copy(destination, io.LimitReader(io.MultiReader(&signature, part), MaxUploadBytes+1))
	switch {
	case err != nil:
		return Upload{}, convertCopyError(err)
	case sizeBytes == 0:
		return Upload{}, apperror.NewFieldError(fileField, "file_empty")
	case sizeBytes > MaxUploadBytes:
		// The file is refused whether or not the rest of it arrives.
		_, _ = io.Copy(io.Discard, part)
		return Upload{}, errFileTooLarge
	case !validation.IsStorableText(part.FileName()):
		return Upload{}, apperror.NewFieldError(fileField, "field_encoding")
	}
	contentType, err := findAcceptedType(detected)
	if err != nil {
		return Upload{}, err
	}
	return Upload{Name: NormalizeName(part.FileName(), contentType), ContentType: contentType, SizeBytes: sizeBytes}, nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, errFileMissing
		}
		if err != nil {
			return nil, convertCopyError(err)
		}
		if part.FormName() == fileField {
			return part, nil
		}
	}
}

func convertCopyError(err error) error {
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write temporary file: %w", errors.Join(errStorageUnavailable, err))
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errFileTooLarge
	}
	return apperror.New(apperror.Invalid, "body_unreadable")
}

// findAcceptedType counts a subtype, such as an animated PNG, as its parent.
func findAcceptedType(detected *mimetype.MIME) (string, error) {
	for ; detected != nil; detected = detected.Parent() {
		if _, isAccepted := extensionsByContentType[detected.String()]; isAccepted {
			return detected.String(), nil
		}
	}
	return "", apperror.NewFieldError(fileField, "file_type_unsupported")
}
