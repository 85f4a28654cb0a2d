package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// OutboxTask is a side effect that a committed transaction requires and that has not succeeded yet.
type OutboxTask struct {
	ID             int64
	Kind           string
	Payload        json.RawMessage `gorm:"serializer:json"`
	IdempotencyKey uuid.UUID
	AttemptCount   int
	NextAttemptAt  time.Time
	LastError      string
	CreatedAt      time.Time
}
