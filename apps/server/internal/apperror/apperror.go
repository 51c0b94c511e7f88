// Package apperror defines the errors that a client can act on. Any other error is a 5xx.
package apperror

import "fmt"

// Kind selects the HTTP status; package server holds the mapping.
type Kind int

// The kinds of client errors.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	RateLimited
	Unavailable
)

// Params holds the values that a message template names.
type Params map[string]any

// Error is a refused request. Code is stable and is also the ID of its message in package i18n.
type Error struct {
	Kind       Kind
	Code       string
	Params     Params
	Violations []Violation
}

// Violation is one refused field. Field is a path such as "items/1/dueDate".
type Violation struct {
	Field  string
	Code   string
	Params Params
}

// CodeInvalidRequest is the code of an error whose causes are its violations.
const CodeInvalidRequest = "invalid_request"

// Errors that several domains return.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrMembersOnly     = New(Forbidden, "members_only")
	ErrNotFound        = New(NotFound, "not_found")
	// ErrIDReused reports a client-generated id that already names other content.
	ErrIDReused = New(Conflict, "id_reused")
)

// New returns an error without parameters.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewFieldError returns a broken rule that a form shows beside field.
func NewFieldError(field, code string) *Error {
	return &Error{Kind: Invalid, Code: code, Violations: []Violation{{Field: field, Code: code}}}
}

func (e *Error) Error() string {
	if len(e.Violations) == 0 {
		return e.Code
	}
	return fmt.Sprintf("%s: %v", e.Code, e.Violations)
}

// MaxViolations bounds an error response. It allows one violation for each item of a full batch.
const MaxViolations = 1000

// Violations collects refused fields, so that one response names all of them, up to MaxViolations.
type Violations []Violation

// Add records that field breaks the rule named by code.
func (v *Violations) Add(field, code string, params Params) {
	if !v.IsFull() {
		*v = append(*v, Violation{Field: field, Code: code, Params: params})
	}
}

// IsFull reports whether Add ignores further violations.
func (v *Violations) IsFull() bool {
	return len(*v) >= MaxViolations
}

// Err returns nil if nothing was added.
func (v *Violations) Err() error {
	if len(*v) == 0 {
		return nil
	}
	return &Error{Kind: Invalid, Code: CodeInvalidRequest, Violations: *v}
}
