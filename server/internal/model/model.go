// Package model declares the database rows and their enumerations.
package model

import "github.com/google/uuid"

// NewID returns a primary key. Version 7 UUIDs increase over time, so rows with
// equal timestamps still sort in insertion order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
