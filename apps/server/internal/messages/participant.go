package messages

import (
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Participant is one side of a correspondence: a user within an association, or that association's board.
type Participant struct {
	files.Uploader
	author      memberapi.MessageAuthor
	counterpart memberapi.MessageAuthor
}

// NewUserParticipant returns the Participant for a caller of the member API.
func NewUserParticipant(user principal.User) Participant {
	return Participant{Uploader: files.NewUserUploader(user), author: memberapi.MessageAuthorMember, counterpart: memberapi.MessageAuthorBoard}
}

// NewBoardParticipant returns the Participant for a caller of the records API.
func NewBoardParticipant(association principal.Association) Participant {
	return Participant{Uploader: files.NewBoardUploader(association.ID), author: memberapi.MessageAuthorBoard, counterpart: memberapi.MessageAuthorMember}
}

// selectThreads is the one definition of which threads a participant reaches.
func (p Participant) selectThreads(tx *gorm.DB) *gorm.DB {
	threads := tx.Table("threads").Where("threads.association_id = ?", p.AssociationID)
	if p.IsFromBoard {
		return threads
	}
	return threads.Where("threads.user_id = ?", p.UploaderUserID)
}

func (p Participant) loadThread(tx *gorm.DB, threadID uuid.UUID) (Thread, error) {
	return takeRow[Thread](p.selectThreads(tx), threadID)
}

// lockThread serializes the thread's writes. It locks the thread's user instead of its row, because the
// daily limit spans threads, and because account deletion takes that lock first.
func (p Participant) lockThread(tx *gorm.DB, threadID uuid.UUID) (Thread, error) {
	thread, err := p.loadThread(tx, threadID)
	if err != nil {
		return Thread{}, err
	}
	if err := register.LockUser(tx, thread.UserID); err != nil {
		return Thread{}, err
	}
	// The previous holder of the lock may have changed UpdatedAt.
	return p.loadThread(tx, threadID)
}

// takeRow returns the row of query with that id, or apperror.ErrNotFound.
func takeRow[Row any](query *gorm.DB, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Where("id = ?", id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.ErrNotFound
	}
	if err != nil {
		return row, fmt.Errorf("load %T %s: %w", row, id, err)
	}
	return row, nil
}
