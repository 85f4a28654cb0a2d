package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

// LockActiveUser locks a user's row, which serialises the transaction with that
// user's other writes and with account deletion. It returns
// apperror.ErrUnauthenticated if the account has been deleted.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	user, err := LockByID[model.User](tx, userID)
	if err != nil {
		return model.User{}, err
	}
	if user.DeletedAt != nil {
		return model.User{}, apperror.ErrUnauthenticated.WithDetail("user %s is deleted", userID)
	}
	return user, nil
}
