package messages

import (
	"time"

	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// Thread is a row of the threads table: one user's correspondence with one association's board.
type Thread struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	AssociationID uuid.UUID
	Subject       string
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// Message is a row of the messages table.
type Message struct {
	Draft
	Author    memberapi.MessageAuthor
	IsRead    bool
	CreatedAt time.Time
	// Attachment is the upload that AttachmentID names.
	Attachment *files.Upload `gorm:"-"`
}

// Draft is the part of a message that its author chooses.
type Draft struct {
	ID           uuid.UUID
	ThreadID     uuid.UUID
	Text         string
	AttachmentID *uuid.UUID
}

// ThreadView is a thread as one of its two participants sees it.
type ThreadView struct {
	Thread
	UnreadCount   int
	LastMessageID uuid.UUID
	LastMessage   Message `gorm:"-"`
	// Author is loaded only for the board.
	Author recordsapi.Author `gorm:"serializer:json"`
}
