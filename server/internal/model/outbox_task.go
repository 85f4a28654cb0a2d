package model

import (
	"encoding/json"
	"time"
)

// OutboxTask is a side effect that a committed transaction requires and that has not succeeded yet.
type OutboxTask struct {
	ID            int64
	Kind          string
	Payload       json.RawMessage `gorm:"serializer:json"`
	AttemptCount  int
	NextAttemptAt time.Time
	LastError     string
	CreatedAt     time.Time
}
