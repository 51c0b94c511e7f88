package files

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"errors"
	"fmt"
	"mime"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"gorm.io/gorm"
)

// LinkLifetime is how long a signed link opens its file.
const LinkLifetime = 10 * time.Minute

// hasReadersCondition holds for an attached upload, until its thread's user deletes the account.
const hasReadersCondition = "(plot_id IS NOT NULL OR thread_user_id IS NOT NULL)"

// CreateUserLink returns a signed link to an upload that the user may read now.
func (s *Service) CreateUserLink(ctx context.Context, user principal.User, uploadID uuid.UUID) (string, error) {
	return s.createLink(uploadID, s.db.WithContext(ctx).Where(
		"(state = ? AND uploader_user_id = ?) OR (thread_user_id = ? AND association_id = ?) OR "+register.OwnedPlotCondition,
		stateStored, user.ID, user.ID, user.AssociationID, user.MemberID))
}

// CreateBoardLink returns a signed link to an attached upload, or to one of the board's own.
func (s *Service) CreateBoardLink(ctx context.Context, associationID, uploadID uuid.UUID) (string, error) {
	return s.createLink(uploadID, s.db.WithContext(ctx).Where("association_id = ?", associationID).
		Where("(state = ? AND is_from_board) OR "+hasReadersCondition, stateStored))
}

// ServeFile handles GET /files/:id/:name. The name in the path is only for the browser to show.
func (s *Service) ServeFile(c *echo.Context) error {
	uploadID, err := s.verifyLink(c.Param("id"), c.QueryParam("expires"), c.QueryParam("signature"))
	if err != nil {
		return err
	}
	ctx := c.Request().Context()
	upload, err := findUpload(uploadID, s.db.WithContext(ctx).
		Where("(state = ? AND (is_from_board OR uploader_user_id IS NOT NULL)) OR "+hasReadersCondition, stateStored))
	if err != nil {
		return err
	}
	content, err := s.storage.Get(ctx, uploadID.String())
	if err != nil {
		return fmt.Errorf("open upload %s: %w", uploadID, errors.Join(errStorageUnavailable, err))
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentType, upload.ContentType)
	header.Set(echo.HeaderContentDisposition, mime.FormatMediaType("inline", map[string]string{"filename": upload.Name}))
	// A link inside a PDF must not pass the signature on.
	header.Set(echo.HeaderReferrerPolicy, "no-referrer")
	http.ServeContent(c.Response(), c.Request(), "", upload.CreatedAt, content)
	return content.Close()
}

func (s *Service) createLink(uploadID uuid.UUID, readableUploads *gorm.DB) (string, error) {
	upload, err := findUpload(uploadID, readableUploads)
	if err != nil {
		return "", err
	}
	expires := strconv.FormatInt(s.clock.Now().Add(LinkLifetime).Unix(), 10)
	query := url.Values{"expires": {expires}, "signature": {s.signLink(uploadID.String(), expires)}}
	return fmt.Sprintf("%s/files/%s/%s?%s", s.publicURL, uploadID, url.PathEscape(upload.Name), query.Encode()), nil
}

func (s *Service) signLink(uploadID, expires string) string {
	return base64.RawURLEncoding.EncodeToString(computeHMAC(s.linkKey, uploadID+"\n"+expires))
}

func (s *Service) verifyLink(uploadID, expires, signature string) (uuid.UUID, error) {
	if !hmac.Equal([]byte(signature), []byte(s.signLink(uploadID, expires))) {
		return uuid.Nil, apperror.ErrNotFound
	}
	if expiresUnix, err := strconv.ParseInt(expires, 10, 64); err != nil || s.clock.Now().Unix() >= expiresUnix {
		return uuid.Nil, apperror.New(apperror.Forbidden, "file_link_expired")
	}
	return uuid.Parse(uploadID)
}

func findUpload(uploadID uuid.UUID, readableUploads *gorm.DB) (Upload, error) {
	var upload Upload
	err := readableUploads.Where("id = ?", uploadID).Take(&upload).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Upload{}, apperror.ErrNotFound
	}
	if err != nil {
		return Upload{}, fmt.Errorf("load upload %s: %w", uploadID, err)
	}
	return upload, nil
}
