package model

import (
	"time"

	"github.com/google/uuid"
)

// Locale is a language of the app.
type Locale string

// The supported locales.
const (
	LocaleArabic  Locale = "ar"
	LocaleEnglish Locale = "en"
)

// User is an account, which can act as guest and as owner. A deleted account
// keeps its row, with an empty DisplayName and Phone.
type User struct {
	ID uuid.UUID
	// AuthID is the opaque user handle that passkeys store.
	AuthID string
	// DisplayName is empty until profile setup.
	DisplayName string
	// Phone is in E.164 format.
	Phone     string
	Locale    Locale
	IsOwner   bool
	CreatedAt time.Time
	DeletedAt *time.Time
}

// Session is one sign-in on one device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is a one-time code that was sent to a phone number.
type SignInCode struct {
	ID uuid.UUID
	// PhoneHash identifies the number without storing it.
	PhoneHash    []byte
	CodeHash     []byte
	AttemptCount int
	CreatedAt    time.Time
	ExpiresAt    time.Time
	UsedAt       *time.Time
}
