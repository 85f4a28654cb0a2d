package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/sms"
)

// RequestCode sends a one-time code to typedPhone, which invalidates the previous one.
func (s *Service) RequestCode(ctx context.Context, typedPhone string, locale model.Locale) error {
	phone, err := normalize.Phone(typedPhone)
	if err != nil {
		return ErrInvalidPhone.WithField("phone")
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row, err := s.storeCode(ctx, phone, code)
	if err != nil {
		return err
	}
	// The SMS bypasses the outbox, which would store the code in plain text.
	text := i18n.Translate(locale, "sms.sign_in_code", i18n.Params{"Code": code})
	if err := s.SMS.Send(ctx, sms.Message{Phone: phone, Text: text}); err != nil {
		// A code that was neither sent nor tried does not count towards the limits.
		deletion := s.DB.WithContext(context.WithoutCancel(ctx)).Where("attempt_count = 0").Delete(&row)
		return errors.Join(ErrCodeNotSent.WithDetail("send SMS: %v", err), deletion.Error)
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, phone, code string) (model.SignInCode, error) {
	row := model.SignInCode{ID: model.NewID(), PhoneHash: s.hashPhone(phone), CodeHash: s.hashCode(phone, code)}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recentCodes, err := s.lockRecentCodes(tx, phone)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := checkCodeLimits(recentCodes, now); err != nil {
			return err
		}
		row.ExpiresAt = now.Add(codeLifetime)
		return tx.Create(&row).Error
	})
	return row, err
}

// checkCodeLimits refuses another code for a number. recentCodes is newest first.
func checkCodeLimits(recentCodes []model.SignInCode, now time.Time) error {
	if len(recentCodes) == 0 {
		return nil
	}
	if len(recentCodes) >= maxCodesPerPeriod {
		delay := recentCodes[maxCodesPerPeriod-1].CreatedAt.Add(codeLimitPeriod).Sub(now)
		minuteCount := int((delay + time.Minute - 1) / time.Minute)
		return ErrTooManyCodes.WithParams(apperror.Params{"Count": minuteCount}).WithRetryAfter(delay)
	}
	if delay := recentCodes[0].CreatedAt.Add(codeResendInterval).Sub(now); delay > 0 {
		return ErrCodeTooSoon.WithRetryAfter(delay)
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
