package files

import (
	"fmt"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// AttachToThread makes an upload readable by the board and threadUserID. Its errors name attachmentId.
func AttachToThread(tx *gorm.DB, uploadID uuid.UUID, uploader Uploader, threadUserID uuid.UUID) (Upload, error) {
	return attach(tx, uploadID, uploader, "attachmentId", "thread_user_id", threadUserID)
}

// AttachToPlot makes an image readable by the board and the plot's owners. Its errors name photoId.
func AttachToPlot(tx *gorm.DB, uploadID uuid.UUID, uploader Uploader, plotID uuid.UUID) error {
	upload, err := attach(tx, uploadID, uploader, "photoId", "plot_id", plotID)
	if err != nil {
		return err
	}
	return CheckPhoto(upload)
}

// CheckPhoto refuses a reading's photo that is not an image.
func CheckPhoto(upload Upload) error {
	if !strings.HasPrefix(upload.ContentType, "image/") {
		return apperror.NewFieldError("photoId", "photo_not_image")
	}
	return nil
}

// NewNotFoundError reports that field names an upload that is missing or is another uploader's.
func NewNotFoundError(field string) error {
	notFound := apperror.NewFieldError(field, "upload_not_found")
	notFound.Kind = apperror.NotFound
	return notFound
}

// MoveToPlot passes uploads that AttachToPlot attached to the owners of another plot.
func MoveToPlot(tx *gorm.DB, uploadIDs []uuid.UUID, plotID uuid.UUID) error {
	err := tx.Model(&Upload{}).Where("id = ANY(?)", database.ToArray(uploadIDs)).Update("plot_id", plotID).Error
	if err != nil {
		return fmt.Errorf("move uploads to plot %s: %w", plotID, err)
	}
	return nil
}

// LoadUploads returns uploads by ID, in one statement. It does not check access.
func LoadUploads(db *gorm.DB, uploadIDs []uuid.UUID) (map[uuid.UUID]Upload, error) {
	var uploads []Upload
	if err := db.Where("id = ANY(?)", database.ToArray(uploadIDs)).Find(&uploads).Error; err != nil {
		return nil, fmt.Errorf("load %d uploads: %w", len(uploadIDs), err)
	}
	uploadsByID := make(map[uuid.UUID]Upload, len(uploads))
	for _, upload := range uploads {
		uploadsByID[upload.ID] = upload
	}
	return uploadsByID, nil
}

func attach(tx *gorm.DB, uploadID uuid.UUID, uploader Uploader, field, readerColumn string, readerID uuid.UUID) (Upload, error) {
	// The row lock orders this transaction with DeleteUnattachedUploads.
	var upload Upload
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("id = ? AND state IN (?, ?)", uploadID, stateStored, stateAttached).
		Where("association_id = ? AND is_from_board = ? AND uploader_user_id IS NOT DISTINCT FROM ?",
			uploader.AssociationID, uploader.IsFromBoard, uploader.UploaderUserID).
		Find(&upload)
	if result.Error != nil {
		return Upload{}, fmt.Errorf("lock upload %s: %w", uploadID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Upload{}, NewNotFoundError(field)
	}
	result = tx.Model(&upload).Where("state = ? OR "+readerColumn+" = ?", stateStored, readerID).
		Updates(map[string]any{"state": stateAttached, readerColumn: readerID})
	if result.Error != nil {
		return Upload{}, fmt.Errorf("attach upload %s: %w", uploadID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Upload{}, apperror.NewFieldError(field, "upload_already_attached")
	}
	return upload, nil
}
