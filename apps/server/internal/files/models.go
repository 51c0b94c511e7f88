package files

import (
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// State is an upload's stage in its life cycle.
type State string

// An upload is pending while its file is written, and discarded while its file is deleted.
const (
	statePending   State = "pending"
	stateStored    State = "stored"
	stateAttached  State = "attached"
	stateDiscarded State = "discarded"
)

// Uploader is a user within an association, or that association's board.
type Uploader struct {
	AssociationID  uuid.UUID
	IsFromBoard    bool
	UploaderUserID *uuid.UUID
}

// NewUserUploader returns the Uploader for a caller of the member API.
func NewUserUploader(user principal.User) Uploader {
	return Uploader{AssociationID: user.AssociationID, UploaderUserID: &user.ID}
}

// NewBoardUploader returns the Uploader for a caller of the records API.
func NewBoardUploader(associationID uuid.UUID) Uploader {
	return Uploader{AssociationID: associationID, IsFromBoard: true}
}

// Upload is a row of the uploads table. Its ID is the file's key in the storage.
type Upload struct {
	ID uuid.UUID
	Uploader
	Name         string
	ContentType  string
	SizeBytes    int64
	State        State
	PlotID       *uuid.UUID
	ThreadUserID *uuid.UUID
	CreatedAt    time.Time
}

// ToMemberAPI converts the upload for the member API.
func (u Upload) ToMemberAPI() memberapi.Upload {
	return memberapi.Upload{ID: u.ID, Name: u.Name, ContentType: memberapi.UploadContentType(u.ContentType), SizeBytes: u.SizeBytes}
}

// ToRecordsAPI converts the upload for the records API.
func (u Upload) ToRecordsAPI() recordsapi.Upload {
	return recordsapi.Upload{ID: u.ID, Name: u.Name, ContentType: recordsapi.UploadContentType(u.ContentType), SizeBytes: u.SizeBytes}
}
