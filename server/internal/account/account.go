// Package account deletes and exports a user's data across all features.
package account

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/auth"
	"areesh/server/internal/booking"
	"areesh/server/internal/chat"
	"areesh/server/internal/database"
	"areesh/server/internal/favourite"
	"areesh/server/internal/notification"
	"areesh/server/internal/payout"
	"areesh/server/internal/publishing"
	"areesh/server/internal/support"
)

// Errors of DeleteAccount.
var (
	ErrDeletionBlocked     = apperror.New(apperror.Conflict, "deletion_blocked")
	ErrBankAccountRequired = apperror.New(apperror.Conflict, "bank_account_required")
)

// Service deletes and exports accounts.
type Service struct {
	DB            *gorm.DB
	Auth          *auth.Service
	Bookings      *booking.Service
	Chat          *chat.Service
	Favourites    *favourite.Service
	Notifications *notification.Service
	Payouts       *payout.Service
	Publishing    *publishing.Service
	Support       *support.Service
}

// DeletionCheck lists what prevents the deletion of an account.
type DeletionCheck struct {
	BlockingBookings []booking.Summary
	// OwedAmount is still paid after the deletion, in baisa.
	OwedAmount            int64
	IsBankAccountRequired bool
}

// CheckDeletion returns what prevents the deletion of a user's account now.
func (s *Service) CheckDeletion(ctx context.Context, userID uuid.UUID) (DeletionCheck, error) {
	return s.loadDeletionCheck(s.DB.WithContext(ctx), userID)
}

// DeleteAccount ends a user's unpaid bookings and listings, and erases their
// personal data. If it fails, nothing changes.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	steps := []func(tx *gorm.DB, userID uuid.UUID) error{
		// These two precede the check, so that no payment can confirm a booking after it.
		s.Bookings.EndUnpaidBookings,
		s.Publishing.EraseOwnerListings,
		s.checkDeletionAllowed,

		s.Favourites.ErasePersonalData,
		s.Bookings.ErasePersonalData,
		s.Chat.ErasePersonalData,
		s.Support.ErasePersonalData,
		s.Payouts.ErasePersonalData,
		s.Notifications.ErasePersonalData,
		// This is last, because an earlier step finds rows by the user's phone number.
		s.Auth.ErasePersonalData,
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		for _, step := range steps {
			if err := step(tx, userID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) checkDeletionAllowed(tx *gorm.DB, userID uuid.UUID) error {
	check, err := s.loadDeletionCheck(tx, userID)
	if err != nil {
		return err
	}
	if len(check.BlockingBookings) > 0 {
		refs := make([]string, len(check.BlockingBookings))
		for index, blocking := range check.BlockingBookings {
			refs[index] = blocking.Ref
		}
		return ErrDeletionBlocked.
			WithDetail("user %s has %d upcoming confirmed bookings", userID, len(refs)).
			WithParams(apperror.Params{"Refs": strings.Join(refs, ", ")})
	}
	if check.IsBankAccountRequired {
		return ErrBankAccountRequired.WithDetail("user %s is owed %d baisa", userID, check.OwedAmount)
	}
	return nil
}

func (s *Service) loadDeletionCheck(db *gorm.DB, userID uuid.UUID) (DeletionCheck, error) {
	bookings, err := s.Bookings.ListUpcomingConfirmed(db, userID)
	if err != nil {
		return DeletionCheck{}, err
	}
	balance, err := payout.FindBalance(db, userID)
	if err != nil {
		return DeletionCheck{}, err
	}
	bankAccount, err := payout.FindBankAccount(db, userID)
	if err != nil {
		return DeletionCheck{}, err
	}
	return DeletionCheck{
		BlockingBookings:      bookings,
		OwedAmount:            balance.GetOwedAmount(),
		IsBankAccountRequired: balance.GetOwedAmount() > 0 && bankAccount == nil,
	}, nil
}
