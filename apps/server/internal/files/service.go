// Package files holds uploads and their signed links.
//
// A new upload is private to its uploader, a user or the board, and is deleted after a day unless it
// is attached. Another domain keeps the upload's ID in a nullable column that references uploads,
// and calls one of these in the transaction that writes its row:
//
//   - AttachToThread, for a message: the thread's user and the board may read the file, a co-owner
//     may not. The file is deleted after that user's account, whoever uploaded it, so the row that
//     references it must be deleted with the account too.
//   - AttachToPlot, for a reading's photo: the plot's current owners and the board may read the file,
//     which outlives the uploader's account.
//
// Only the uploader can attach an upload. It can be attached again for the same readers, never for
// others. Both functions return client errors that name the request's field; return them as they are.
// LoadUploads loads the attachments of a page of rows in one statement.
package files

import (
	"crypto/hmac"
	"crypto/sha256"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/storage"

	"gorm.io/gorm"
)

var errStorageUnavailable = apperror.New(apperror.Unavailable, "storage_unavailable")

// Options configures a Service. The key for file links is derived from Secret.
type Options struct {
	Storage   storage.Storage
	PublicURL string
	Secret    []byte
}

// Service stores and serves uploads.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	storage   storage.Storage
	publicURL string
	linkKey   []byte
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock, options Options) *Service {
	return &Service{
		db: db, clock: clock, storage: options.Storage, publicURL: options.PublicURL,
		linkKey: computeHMAC(options.Secret, "file links"),
	}
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
