package model

import (
	"time"

	"github.com/google/uuid"
)

// PayoutStatus is the state of a payout. Paid and failed are final.
type PayoutStatus string

// The payout statuses.
const (
	PayoutScheduled PayoutStatus = "scheduled"
	PayoutPaid      PayoutStatus = "paid"
	PayoutFailed    PayoutStatus = "failed"
)

// BankDetails is the destination of a bank transfer.
type BankDetails struct {
	HolderName    string
	EncryptedIBAN []byte
	MaskedIBAN    string
}

// BankAccount is the account that receives an owner's payouts.
type BankAccount struct {
	OwnerID     uuid.UUID   `gorm:"primaryKey"`
	BankDetails BankDetails `gorm:"embedded"`
}

// Payout is one bank transfer to an owner.
type Payout struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	BatchID *uuid.UUID
	Amount  int64
	Status  PayoutStatus
	// BankDetails follows the owner's BankAccount until BatchID is set.
	BankDetails BankDetails `gorm:"embedded"`
	CreatedAt   time.Time
	PaidAt      *time.Time

	Items []PayoutItem
}

// PayoutItem is the earning of one booking in a payout.
type PayoutItem struct {
	PayoutID  uuid.UUID `gorm:"primaryKey"`
	BookingID uuid.UUID `gorm:"primaryKey"`
	Amount    int64
	// IsReleased is set when the payout fails, so that the booking can enter another.
	IsReleased bool
}

// PayoutBatch is a set of payouts that staff submit to the bank in one file.
type PayoutBatch struct {
	ID          uuid.UUID
	Number      int `gorm:"autoIncrement"`
	PayoutCount int
	Amount      int64
	CreatedAt   time.Time
}
