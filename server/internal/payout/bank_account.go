package payout

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

const (
	minHolderNameLength = 2
	maxHolderNameLength = 70
	visibleSuffixLength = 4
)

// ErrInvalidIBAN reports an IBAN that is not Omani or fails the mod-97 check.
var ErrInvalidIBAN = apperror.New(apperror.Invalid, "invalid_iban")

// BankAccountInput is a bank account as the owner typed it.
type BankAccountInput struct {
	IBAN       string
	HolderName string
}

// SaveBankAccount sets an owner's bank account, also on the payouts that are in
// no batch yet. It sends the owner an SMS, which reveals a change made from a
// stolen session.
func (s *Service) SaveBankAccount(
	ctx context.Context, ownerID uuid.UUID, input BankAccountInput,
) (model.BankAccount, error) {
	input, err := normalizeBankAccount(input)
	if err != nil {
		return model.BankAccount{}, err
	}
	suffix := input.IBAN[len(input.IBAN)-visibleSuffixLength:]
	account := model.BankAccount{OwnerID: ownerID, BankDetails: model.BankDetails{
		HolderName:    input.HolderName,
		EncryptedIBAN: s.Cipher.encryptIBAN(ownerID, input.IBAN),
		MaskedIBAN:    "OM•• •••• " + suffix,
	}}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := database.LockActiveUser(tx, ownerID)
		if err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&account).Error; err != nil {
			return fmt.Errorf("upsert bank account of owner %s: %w", ownerID, err)
		}
		if err := setBankDetails(selectPayouts(tx, ownerID).Where("batch_id IS NULL"), account.BankDetails); err != nil {
			return err
		}
		text := i18n.Translate(owner.Locale, "payout.bank_account_changed", i18n.Params{"Suffix": suffix})
		return s.Notifications.EnqueueSMS(tx, owner, text)
	})
	return account, err
}

// FindBankAccount returns an owner's bank account, or nil if there is none.
func FindBankAccount(db *gorm.DB, ownerID uuid.UUID) (*model.BankAccount, error) {
	account, err := database.FindOne[model.BankAccount](db.Where("owner_id = ?", ownerID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, nil
	}
	return &account, err
}

// ErasePersonalData erases a deleted user's bank details, except those needed to
// pay what is still owed. The caller holds the user's lock.
func (s *Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	finalPayouts := selectPayouts(tx, userID).Where("status <> ?", model.PayoutScheduled)
	if err := setBankDetails(finalPayouts, model.BankDetails{}); err != nil {
		return err
	}
	balance, err := FindBalance(tx, userID)
	if err != nil || balance.GetOwedAmount() > 0 {
		return err
	}
	if err := tx.Delete(&model.BankAccount{OwnerID: userID}).Error; err != nil {
		return fmt.Errorf("delete bank account of owner %s: %w", userID, err)
	}
	return nil
}

// resumeErasure erases what a deleted owner's open payouts needed and no longer do.
func (s *Service) resumeErasure(tx *gorm.DB, owner model.User) error {
	if owner.DeletedAt == nil {
		return nil
	}
	return s.ErasePersonalData(tx, owner.ID)
}

func normalizeBankAccount(input BankAccountInput) (BankAccountInput, error) {
	var fields apperror.Fields
	iban, err := normalize.IBAN(input.IBAN)
	if err != nil {
		fields.Add("iban", ErrInvalidIBAN)
	}
	holderName := normalize.Line(input.HolderName)
	fields.CheckLength("holderName", holderName, minHolderNameLength, maxHolderNameLength)
	return BankAccountInput{IBAN: iban, HolderName: holderName}, fields.Err()
}

func setBankDetails(payouts *gorm.DB, details model.BankDetails) error {
	err := payouts.Select("holder_name", "encrypted_iban", "masked_iban").Updates(model.Payout{BankDetails: details}).Error
	if err != nil {
		return fmt.Errorf("update bank details of payouts: %w", err)
	}
	return nil
}
