package applications

import (
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// Application is a row of the applications table.
type Application struct {
	ID uuid.UUID
	Content
	Decision
	CreatedAt time.Time
	DecidedAt *time.Time
}

// Content is what a user submits. FullName and Phone are set only for kind join.
type Content struct {
	UserID        uuid.UUID
	AssociationID uuid.UUID
	Kind          memberapi.ApplicationKind
	FullName      *string
	PlotNumbers   string
	Phone         *string
	Comment       *string
}

// Decision is the board's answer. An approval has MemberExternalID, and a rejection has Reason.
type Decision struct {
	Status           memberapi.ApplicationStatus `json:"status"`
	MemberExternalID *string                     `json:"memberExternalId,omitempty"`
	Reason           *string                     `json:"reason,omitempty"`
}

// UserView is an application as its author sees it.
type UserView struct {
	Application
	Association memberapi.AssociationSummary `gorm:"serializer:json"`
}

// BoardView is an application as the board sees it.
type BoardView struct {
	Application
	Author recordsapi.Author `gorm:"serializer:json"`
}

func (a Application) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: a.CreatedAt, ID: a.ID}
}
