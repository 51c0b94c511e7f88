package fake

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"net/url"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
)

const fileRoute = "/files/:id/:name"

// upload has one reader, because no demo plot has co-owners.
type upload struct {
	files.Upload
	readerID uuid.UUID
	content  []byte
}

type hostKey struct{}

// addHost lets a file link use the address at which the client has reached the fake.
func addHost(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), hostKey{}, request.Host)))
		return next(c)
	}
}

func (s *store) addUpload(reader *user, file files.Upload, content []byte) memberapi.Upload {
	file.ID = database.NewID()
	s.uploads[file.ID] = upload{Upload: file, readerID: reader.ID, content: content}
	return file.ToMemberAPI()
}

// findUpload returns nil for a nil id. Its error names field.
func (s *store) findUpload(user *user, id *uuid.UUID, field string) (*files.Upload, error) {
	if id == nil {
		return nil, nil
	}
	if upload := s.uploads[*id]; upload.readerID == user.ID {
		return &upload.Upload, nil
	}
	return nil, files.NewNotFoundError(field)
}

func (s *store) findAttachment(user *user, id *uuid.UUID) (*memberapi.Upload, error) {
	file, err := s.findUpload(user, id, "attachmentId")
	if file == nil {
		return nil, err
	}
	return new(file.ToMemberAPI()), nil
}

func (s *store) CreateUpload(ctx context.Context, request memberapi.CreateUploadRequestObject) (memberapi.CreateUploadResponseObject, error) {
	var content bytes.Buffer
	file, err := files.ReceiveFile(request.Body, &content)
	if err != nil {
		return nil, err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return memberapi.CreateUpload201JSONResponse(s.addUpload(s.getUser(ctx), file, content.Bytes())), nil
}

func (s *store) GetUploadURL(ctx context.Context, request memberapi.GetUploadURLRequestObject) (memberapi.GetUploadURLResponseObject, error) {
	upload := s.uploads[request.ID]
	if upload.readerID != s.getUser(ctx).ID {
		return nil, apperror.ErrNotFound
	}
	return memberapi.GetUploadURL200JSONResponse{URL: fmt.Sprintf("http://%s/files/%s/%s", ctx.Value(hostKey{}), upload.ID, url.PathEscape(upload.Name))}, nil
}

func (s *store) serveFile(c *echo.Context) error {
	id, err := uuid.Parse(c.Param("id"))
	s.mutex.Lock()
	upload, isStored := s.uploads[id]
	s.mutex.Unlock()
	if err != nil || !isStored {
		return apperror.ErrNotFound
	}
	return c.Blob(http.StatusOK, upload.ContentType, upload.content)
}
