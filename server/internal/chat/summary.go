package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// Summary is a conversation as one participant, the viewer, sees it.
type Summary struct {
	model.Conversation

	// Property has only the propertyColumns, and the users only the userColumns.
	Property    model.Property
	Guest       model.User
	Owner       model.User
	LastMessage *model.Message `gorm:"foreignKey:ConversationID,CreatedAt;references:ID,LastMessageAt"`
	// UnreadCount is the number of messages that the viewer has not read.
	UnreadCount int
	// PeerReadAt is the CreatedAt of the viewer's newest message that the other participant has read.
	PeerReadAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Summary) TableName() string { return "conversations" }

var propertyColumns = []string{
	"id", "status", "type", "name_ar", "name_en", "governorate", "wilayat", "lat", "lng", "card_images",
	"pricing_unit", "from_price",
}

var userColumns = []string{"display_name", "deleted_at"}

const summaryColumns = `
	conversations.*,
	(SELECT count(*) FROM messages
		WHERE conversation_id = conversations.id AND recipient_id = viewer.id AND NOT is_read) AS unread_count,
	(SELECT max(created_at) FROM messages
		WHERE conversation_id = conversations.id AND sender_id = viewer.id AND is_read) AS peer_read_at`

var latestMessageFirst = database.TimeOrder[Summary]{
	TimeColumn: "conversations.last_message_at",
	IDColumn:   "conversations.id",
	GetKey: func(summary Summary) database.TimeKey {
		return database.TimeKey{Time: *summary.LastMessageAt, ID: summary.ID}
	},
}

// ListConversations returns a page of the viewer's conversations that have messages, latest first.
func (s *Service) ListConversations(
	ctx context.Context, viewerID uuid.UUID, page database.PageRequest,
) (database.Page[Summary], error) {
	query := selectSummaries(s.DB.WithContext(ctx), viewerID).Where("conversations.last_message_at IS NOT NULL")
	return database.FindPage(query, page, latestMessageFirst)
}

// GetConversation returns one of the viewer's conversations.
func (s *Service) GetConversation(ctx context.Context, viewerID, conversationID uuid.UUID) (Summary, error) {
	return database.FindOne[Summary](
		selectSummaries(s.DB.WithContext(ctx), viewerID).Where("conversations.id = ?", conversationID))
}

func findSummaryByGuest(db *gorm.DB, viewerID, propertyID, guestID uuid.UUID) (Summary, error) {
	return database.FindOne[Summary](selectSummaries(db, viewerID).
		Where("conversations.property_id = ? AND conversations.guest_id = ?", propertyID, guestID))
}

func selectSummaries(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Select(summaryColumns).
		Joins("CROSS JOIN (SELECT ?::uuid AS id) AS viewer", viewerID).
		InnerJoins("Guest", db.Select(userColumns)).
		InnerJoins("Owner", db.Select(userColumns)).
		InnerJoins("Property", db.Select(propertyColumns)).
		Joins("LastMessage").
		Where("viewer.id IN (conversations.guest_id, conversations.owner_id)")
}
