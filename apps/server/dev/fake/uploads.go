package fake

import (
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
	memberapi.Upload
	readerEmail string
	content     []byte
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

func (s *store) addUpload(reader *user, name, contentType string, content []byte) memberapi.Upload {
	added := files.Upload{ID: database.NewID(), Name: name, ContentType: contentType, SizeBytes: int64(len(content))}.ToMemberAPI()
	s.uploads[added.ID] = upload{Upload: added, readerEmail: reader.email, content: content}
	return added
}

// findAttachment returns nil for a nil id. Its error names field.
func (s *store) findAttachment(user *user, id *uuid.UUID, field string) (*memberapi.Upload, error) {
	if id == nil {
		return nil, nil
	}
	if upload := s.uploads[*id]; upload.readerEmail == user.email {
		return &upload.Upload, nil
	}
	notFound := apperror.NewFieldError(field, "upload_not_found")
	notFound.Kind = apperror.NotFound
	return nil, notFound
}

func (s *store) CreateUpload(ctx context.Context, request memberapi.CreateUploadRequestObject) (memberapi.CreateUploadResponseObject, error) {
	parsed, content, err := files.ParseUpload(request.Body)
	if err != nil {
		return nil, err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return memberapi.CreateUpload201JSONResponse(s.addUpload(s.getUser(ctx), parsed.Name, parsed.ContentType, content)), nil
}

func (s *store) GetUploadURL(ctx context.Context, request memberapi.GetUploadURLRequestObject) (memberapi.GetUploadURLResponseObject, error) {
	upload := s.uploads[request.ID]
	if upload.readerEmail != s.getUser(ctx).email {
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
	return c.Blob(http.StatusOK, string(upload.ContentType), upload.content)
}
