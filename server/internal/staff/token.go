package staff

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

// tokenPrefix lets secret scanners recognise a leaked token.
const tokenPrefix = "areesh_staff_"

// CreateToken returns a new token for staffName. Only its hash is stored.
func CreateToken(ctx context.Context, db *gorm.DB, staffName string) (string, error) {
	staffName = normalize.Line(staffName)
	if staffName == "" {
		return "", errors.New("staff name is empty")
	}
	token := tokenPrefix + rand.Text()
	row := model.StaffToken{ID: model.NewID(), StaffName: staffName, TokenHash: hashToken(token)}
	if err := db.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert staff token: %w", err)
	}
	return token, nil
}

// RevokeTokens revokes every token of staffName, which is compared without regard to case.
func RevokeTokens(ctx context.Context, db *gorm.DB, staffName string) error {
	result := db.WithContext(ctx).Model(&model.StaffToken{}).
		Where("lower(staff_name) = lower(?) AND revoked_at IS NULL", normalize.Line(staffName)).
		Update("revoked_at", db.NowFunc())
	if result.Error != nil {
		return fmt.Errorf("revoke staff tokens: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("staff name %q has no active token", staffName)
	}
	return nil
}

// Authenticate returns the row of an active token, or apperror.ErrUnauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (model.StaffToken, error) {
	query := s.DB.WithContext(ctx).Where("token_hash = ? AND revoked_at IS NULL", hashToken(token))
	row, err := database.FindOne[model.StaffToken](query)
	if errors.Is(err, apperror.ErrNotFound) {
		return model.StaffToken{}, apperror.ErrUnauthenticated.WithDetail("staff token is unknown or revoked")
	}
	return row, err
}

// hashToken needs no key or salt because a token has 130 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
