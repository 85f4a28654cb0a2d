package model

import (
	"time"

	"github.com/google/uuid"
)

// StaffToken is the credential of one staff member.
type StaffToken struct {
	ID        uuid.UUID
	StaffName string
	TokenHash []byte
	CreatedAt time.Time
	RevokedAt *time.Time
}

// AuditEntry records that a staff member acted on the row with TargetID.
type AuditEntry struct {
	ID           uuid.UUID
	StaffTokenID uuid.UUID
	StaffName    string
	Action       string
	TargetID     uuid.UUID
	CreatedAt    time.Time
}
