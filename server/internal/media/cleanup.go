package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// UnusedRetention is how long an upload can stay in an unsaved form before it is deleted.
const UnusedRetention = 7 * 24 * time.Hour

// FileDeletion is the outbox task that removes the files of a deleted upload.
type FileDeletion struct {
	MediaID uuid.UUID `json:"mediaId"`
}

// Kind implements outbox.Task.
func (FileDeletion) Kind() string { return "media.delete_files" }

// DeleteFiles runs a FileDeletion.
func (s *Service) DeleteFiles(ctx context.Context, task FileDeletion) error {
	for _, size := range sizesLargestFirst {
		if err := s.Store.Delete(ctx, getFileName(task.MediaID, size)); err != nil {
			return fmt.Errorf("delete %s size of media %s: %w", size.name, task.MediaID, err)
		}
	}
	return nil
}

// DeleteUnused deletes uploads that are older than UnusedRetention and on no property.
func (s *Service) DeleteUnused(ctx context.Context) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.deleteUnattached(tx, gorm.Expr("created_at < ?", s.Clock.Now().Add(-UnusedRetention)))
	})
}

// DeleteUnusedOfOwner deletes the uploads of ownerID that are on no property, whatever their age.
func (s *Service) DeleteUnusedOfOwner(tx *gorm.DB, ownerID uuid.UUID) error {
	return s.deleteUnattached(tx, gorm.Expr("owner_id = ?", ownerID))
}

// deleteUnattached skips locked rows, which an edit in progress is attaching to a property.
func (s *Service) deleteUnattached(tx *gorm.DB, condition clause.Expr) error {
	var deletions []FileDeletion
	err := tx.Raw(`
		DELETE FROM media
		WHERE id IN (
			SELECT id FROM media
			WHERE ? AND NOT EXISTS (SELECT FROM photos WHERE media_id = media.id)
			FOR UPDATE SKIP LOCKED
		)
		RETURNING id AS media_id`, condition).Scan(&deletions).Error
	if err != nil {
		return fmt.Errorf("delete unattached media: %w", err)
	}
	for _, deletion := range deletions {
		if err := s.Outbox.Enqueue(tx, deletion); err != nil {
			return err
		}
	}
	return nil
}
