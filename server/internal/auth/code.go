package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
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

const (
	codeLifetime       = 5 * time.Minute
	maxCodeAttempts    = 5
	codeResendInterval = time.Minute
	codeLimitPeriod    = time.Hour
	maxCodesPerPeriod  = 5
)

// Errors of the sign-in by one-time code.
var (
	ErrInvalidPhone  = apperror.New(apperror.Invalid, "invalid_phone")
	ErrCodeIncorrect = apperror.New(apperror.Invalid, "code_incorrect")
	ErrCodeExpired   = apperror.New(apperror.Invalid, "code_expired")
	ErrCodeExhausted = apperror.New(apperror.Invalid, "code_exhausted")
	ErrCodeTooSoon   = apperror.New(apperror.RateLimited, "code_too_soon")
	ErrTooManyCodes  = apperror.New(apperror.RateLimited, "too_many_codes")
	ErrCodeNotSent   = apperror.New(apperror.Unavailable, "code_not_sent")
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

// VerifyCode exchanges a one-time code for a session. For a new number it
// creates an account in locale.
func (s *Service) VerifyCode(ctx context.Context, typedPhone, typedCode string, locale model.Locale) (SignIn, error) {
	phone, err := normalize.Phone(typedPhone)
	if err != nil {
		return SignIn{}, ErrInvalidPhone.WithField("phone")
	}
	var signIn SignIn
	// A refusal must commit too, or the failed attempt would not be counted.
	var refusal *apperror.Error
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		refusal, err = s.redeemCode(tx, phone, normalize.Code(typedCode))
		if refusal != nil || err != nil {
			return err
		}
		user, err := findOrCreateUser(tx, phone, locale)
		if err != nil {
			return err
		}
		signIn, err = s.CreateSession(tx, user)
		return err
	})
	if err == nil && refusal != nil {
		return SignIn{}, refusal.WithField("code")
	}
	return signIn, err
}

// redeemCode records one attempt at the number's latest code.
func (s *Service) redeemCode(tx *gorm.DB, phone, code string) (refusal *apperror.Error, err error) {
	recentCodes, err := s.lockRecentCodes(tx, phone)
	if err != nil {
		return nil, err
	}
	if len(recentCodes) == 0 {
		return ErrCodeExpired, nil
	}
	latest, now := recentCodes[0], s.Clock.Now()
	switch {
	case latest.UsedAt != nil || !now.Before(latest.ExpiresAt):
		return ErrCodeExpired, nil
	case latest.AttemptCount >= maxCodeAttempts:
		return ErrCodeExhausted, nil
	case !hmac.Equal(latest.CodeHash, s.hashCode(phone, code)):
		return ErrCodeIncorrect, tx.Model(&latest).Update("attempt_count", latest.AttemptCount+1).Error
	default:
		return nil, tx.Model(&latest).Update("used_at", now).Error
	}
}

// lockRecentCodes returns a number's codes of the last codeLimitPeriod, newest
// first. The lock is advisory because a new number has no row to lock.
func (s *Service) lockRecentCodes(tx *gorm.DB, phone string) ([]model.SignInCode, error) {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "sign-in:"+phone).Error; err != nil {
		return nil, fmt.Errorf("lock sign-in codes: %w", err)
	}
	var codes []model.SignInCode
	err := tx.Where("phone_hash = ? AND created_at > ?", s.hashPhone(phone), s.Clock.Now().Add(-codeLimitPeriod)).
		Order("created_at DESC").
		Find(&codes).Error
	return codes, err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashPhone(phone string) []byte {
	return s.computeHMAC("phone:" + phone)
}

func (s *Service) hashCode(phone, code string) []byte {
	return s.computeHMAC("code:" + phone + ":" + code)
}

// computeHMAC is keyed because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) computeHMAC(message string) []byte {
	mac := hmac.New(sha256.New, s.SigningKey)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
