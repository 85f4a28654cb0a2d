package model

import (
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
)

// Passkey is a user's WebAuthn credential.
type Passkey struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Name   string
	// CredentialID repeats Credential.ID for the unique index.
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	CreatedAt    time.Time
	LastUsedAt   *time.Time
}

// PasskeyChallenge is the server's state of one WebAuthn ceremony.
type PasskeyChallenge struct {
	ID uuid.UUID
	// UserID is set for a registration and nil for a sign-in.
	UserID      *uuid.UUID
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}
