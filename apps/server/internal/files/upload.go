package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"os"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"

	"gorm.io/gorm"
)

// MaxUploadsPerDay limits one user's uploads in any 24 hours. The board has no limit.
const MaxUploadsPerDay = 100

var errUploadLimit = &apperror.Error{Kind: apperror.RateLimited, Code: "upload_limit", Params: apperror.Params{"Limit": MaxUploadsPerDay}}

// CreateUpload stores the form's "file" part. The content passes through a temporary file, which keeps
// it out of memory, gives the storage its size, and holds no database connection for a slow client.
func (s *Service) CreateUpload(ctx context.Context, uploader Uploader, form *multipart.Reader) (Upload, error) {
	temporaryFile, err := os.CreateTemp("", "kalitka-upload-*")
	if err != nil {
		return Upload{}, fmt.Errorf("create temporary file: %w", err)
	}
	// An unlinked file stays usable while it is open, and a killed process leaves none behind.
	// Windows refuses to remove an open file, so the removal is repeated after Close.
	_ = os.Remove(temporaryFile.Name())
	// A failure here must not fail an upload that is already stored.
	defer func() { _ = errors.Join(temporaryFile.Close(), os.Remove(temporaryFile.Name())) }()

	upload, err := ReceiveFile(form, temporaryFile)
	if err != nil {
		return Upload{}, err
	}
	if _, err := temporaryFile.Seek(0, io.SeekStart); err != nil {
		return Upload{}, fmt.Errorf("rewind temporary file: %w", err)
	}
	upload.ID, upload.Uploader, upload.State, upload.CreatedAt = database.NewID(), uploader, statePending, s.clock.Now()
	db := s.db.WithContext(ctx)
	if err := db.Transaction(func(tx *gorm.DB) error { return insertWithinLimit(tx, upload) }); err != nil {
		return Upload{}, fmt.Errorf("insert upload %s: %w", upload.ID, err)
	}
	if err := s.storage.Put(ctx, upload.ID.String(), temporaryFile, upload.SizeBytes); err != nil {
		// A discarded row does not count towards the limit, so retries during an outage cost nothing.
		discardErr := s.db.WithContext(context.WithoutCancel(ctx)).Model(&upload).Update("state", stateDiscarded).Error
		return Upload{}, fmt.Errorf("store upload %s: %w", upload.ID, errors.Join(errStorageUnavailable, err, discardErr))
	}
	if err := db.Model(&upload).Update("state", stateStored).Error; err != nil {
		return Upload{}, fmt.Errorf("mark upload %s as stored: %w", upload.ID, err)
	}
	return upload, nil
}

func insertWithinLimit(tx *gorm.DB, upload Upload) error {
	if upload.IsFromBoard {
		return tx.Create(&upload).Error
	}
	// The lock makes the count exact when the user uploads several files at once.
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", upload.UploaderUserID).Error; err != nil {
		return err
	}
	var uploadCount int64
	err := tx.Model(&Upload{}).
		Where("uploader_user_id = ? AND created_at > ? AND state <> ?", upload.UploaderUserID, upload.CreatedAt.Add(-24*time.Hour), stateDiscarded).
		Count(&uploadCount).Error
	if err != nil {
		return err
	}
	if uploadCount >= MaxUploadsPerDay {
		return errUploadLimit
	}
	return tx.Create(&upload).Error
}
