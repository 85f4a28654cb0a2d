// Package apperror defines the errors that are reported to API clients.
// Any other error is logged and reported as an internal error.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind classifies an error. Each transport maps a kind to its own status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
)

// Errors that are not specific to one feature.
var (
	ErrInternal        = New(Internal, "internal_error")
	ErrInvalidInput    = New(Invalid, "invalid_input")
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrNotFound        = New(NotFound, "not_found")
	ErrBodyTooLarge    = New(TooLarge, "body_too_large")
	ErrRateLimited     = New(RateLimited, "rate_limited")
	ErrUnavailable     = New(Unavailable, "service_unavailable")
)

// Params holds the template values of a user-facing message.
type Params = map[string]any

// Error is a refusal with a stable code. Its user-facing message is the
// catalogue entry "error.<Code>". The With methods return modified copies, so
// package-level errors are safe to share.
type Error struct {
	Kind Kind
	Code string
	// Detail is technical text for logs. It is never sent to a client.
	Detail     string
	Params     Params
	Fields     Fields
	RetryAfter time.Duration
}

// New declares an error.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

func (e *Error) Error() string {
	if e.Detail == "" {
		return e.Code
	}
	return e.Code + ": " + e.Detail
}

// Is makes errors.Is compare by code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithDetail adds technical text, formatted as by fmt.Sprintf.
func (e *Error) WithDetail(format string, args ...any) *Error {
	result := *e
	result.Detail = fmt.Sprintf(format, args...)
	return &result
}

// WithParams sets the template values of the user-facing message.
func (e *Error) WithParams(params Params) *Error {
	result := *e
	result.Params = params
	return &result
}

// WithRetryAfter sets the delay after which the request may be repeated.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

// WithFields attaches the errors of several form fields.
func (e *Error) WithFields(fields Fields) *Error {
	result := *e
	result.Fields = fields
	return &result
}

// WithField reports the error at a form field too. Call it after WithParams.
func (e *Error) WithField(field string) *Error {
	return e.WithFields(Fields{{Field: field, Cause: e}})
}

// From returns the Error in err's chain, or ErrInternal if there is none.
func From(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	return ErrInternal
}
