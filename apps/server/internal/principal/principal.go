// Package principal carries the authenticated caller through a request's context.
package principal

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// User is the caller of the member API. The fields after EmailConfirmed are zero for an applicant.
type User struct {
	ID             uuid.UUID
	SessionID      uuid.UUID
	EmailConfirmed bool
	MemberID       uuid.UUID
	AssociationID  uuid.UUID
	Location       *time.Location
}

// IsMember reports whether the user is linked to a register entry.
func (u User) IsMember() bool {
	return u.MemberID != uuid.Nil
}

// Association is the caller of the records API.
type Association struct {
	ID       uuid.UUID
	Location *time.Location
}

type (
	userKey        struct{}
	associationKey struct{}
)

// WithUser stores the authenticated user in ctx.
func WithUser(ctx context.Context, user User) context.Context {
	return context.WithValue(ctx, userKey{}, user)
}

// GetUser returns the caller. It panics on a route that does not authenticate a user.
func GetUser(ctx context.Context) User {
	return ctx.Value(userKey{}).(User)
}

// WithAssociation stores the authenticated association in ctx.
func WithAssociation(ctx context.Context, association Association) context.Context {
	return context.WithValue(ctx, associationKey{}, association)
}

// GetAssociation returns the caller. It panics outside the records API.
func GetAssociation(ctx context.Context) Association {
	return ctx.Value(associationKey{}).(Association)
}
