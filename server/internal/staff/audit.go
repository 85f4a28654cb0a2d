package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// ListAuditEntries returns the audit log, newest first.
func (s *Service) ListAuditEntries(ctx context.Context, page database.PageRequest) (database.Page[model.AuditEntry], error) {
	return database.FindPage(s.DB.WithContext(ctx), page, database.TimeOrder[model.AuditEntry]{
		TimeColumn: "created_at",
		IDColumn:   "id",
		GetKey: func(entry model.AuditEntry) database.TimeKey {
			return database.TimeKey{Time: entry.CreatedAt, ID: entry.ID}
		},
	})
}

func newEntry(actor model.StaffToken, action string, targetID uuid.UUID) model.AuditEntry {
	return model.AuditEntry{
		ID:           model.NewID(),
		StaffTokenID: actor.ID,
		StaffName:    actor.StaffName,
		Action:       action,
		TargetID:     targetID,
	}
}

// runAudited runs an action and stores its entry in one transaction, so that neither exists without the other.
func runAudited(ctx context.Context, db *gorm.DB, entry model.AuditEntry, run func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := run(tx); err != nil {
			return err
		}
		return insertEntry(tx, entry)
	})
}

func runAuditedWithResult[Result any](
	ctx context.Context, db *gorm.DB, entry model.AuditEntry, run func(tx *gorm.DB) (Result, error),
) (Result, error) {
	var result Result
	err := runAudited(ctx, db, entry, func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

func insertEntry(tx *gorm.DB, entry model.AuditEntry) error {
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("insert audit entry for action %s: %w", entry.Action, err)
	}
	return nil
}
