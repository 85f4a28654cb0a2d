package apperror

import (
	"slices"
	"unicode/utf8"
)

// Errors for a single form field.
var (
	ErrRequired     = New(Invalid, "required")
	ErrInvalidValue = New(Invalid, "invalid_value")
	// ErrTooShort and ErrTooLong take the parameter Count, in characters.
	ErrTooShort = New(Invalid, "too_short")
	ErrTooLong  = New(Invalid, "too_long")
	// ErrBelowMinimum and ErrAboveMaximum take the parameter Limit.
	ErrBelowMinimum = New(Invalid, "below_minimum")
	ErrAboveMaximum = New(Invalid, "above_maximum")
)

// FieldError is the error of one form field. Field is its name in the API.
type FieldError struct {
	Field string
	Cause *Error
}

// Fields collects the errors of a form, so that all are reported at once.
type Fields []FieldError

// Add records cause at field.
func (f *Fields) Add(field string, cause *Error) {
	*f = append(*f, FieldError{Field: field, Cause: cause})
}

// Contains reports whether field has an error.
func (f *Fields) Contains(field string) bool {
	return slices.ContainsFunc(*f, func(recorded FieldError) bool { return recorded.Field == field })
}

// CheckLength records an error unless text has minLength to maxLength characters.
func (f *Fields) CheckLength(field, text string, minLength, maxLength int) {
	switch length := utf8.RuneCountInString(text); {
	case length == 0 && minLength > 0:
		f.Add(field, ErrRequired)
	case length < minLength:
		f.Add(field, ErrTooShort.WithParams(Params{"Count": minLength}))
	case length > maxLength:
		f.Add(field, ErrTooLong.WithParams(Params{"Count": maxLength}))
	}
}

// Err returns ErrInvalidInput with the recorded errors, or nil if there are none.
func (f *Fields) Err() error {
	if len(*f) == 0 {
		return nil
	}
	first := (*f)[0]
	return ErrInvalidInput.WithDetail("field %s: %v", first.Field, first.Cause).WithFields(*f)
}
