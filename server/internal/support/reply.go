package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// maxReplyCount bounds a thread, which is returned without pagination.
const maxReplyCount = 100

// Errors of a reply.
var (
	ErrTicketClosed   = apperror.New(apperror.Conflict, "ticket_closed")
	ErrTooManyReplies = apperror.New(apperror.Conflict, "too_many_replies")
)

// ReplyInput is a reply. Repeating one with the same ClientID has no effect.
type ReplyInput struct {
	ClientID *uuid.UUID
	Text     string
}

// ReplyAsUser adds the author's reply to a ticket and reopens it.
func (s *Service) ReplyAsUser(ctx context.Context, userID, ticketID uuid.UUID, input ReplyInput) (Thread, error) {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (Thread, error) {
		ticket, err := database.LockByID[model.SupportTicket](tx.Where("user_id = ?", userID), ticketID)
		if err != nil {
			return Thread{}, err
		}
		thread, err := s.addReply(tx, ticket, model.TicketReply{ClientID: input.ClientID, Text: input.Text})
		if replyCount := len(thread.Replies); replyCount > maxReplyCount {
			return Thread{}, ErrTooManyReplies.WithDetail("reply count %d exceeds %d", replyCount, maxReplyCount)
		}
		return thread, err
	})
}

// ReplyAsStaff answers a ticket and notifies its author.
func (s *Service) ReplyAsStaff(tx *gorm.DB, ticketID uuid.UUID, input ReplyInput) (Thread, error) {
	ticket, err := database.LockByID[model.SupportTicket](tx, ticketID)
	if err != nil {
		return Thread{}, err
	}
	return s.addReply(tx, ticket, model.TicketReply{ClientID: input.ClientID, Text: input.Text, IsFromStaff: true})
}

// CloseTicket ends a ticket. It accepts no further reply from either side.
func (s *Service) CloseTicket(tx *gorm.DB, ticketID uuid.UUID) (Thread, error) {
	if err := setStatus(tx, ticketID, model.TicketStatusClosed); err != nil {
		return Thread{}, err
	}
	return findThreadByID(tx, ticketID)
}

func (s *Service) addReply(tx *gorm.DB, ticket model.SupportTicket, reply model.TicketReply) (Thread, error) {
	text, err := parseText(reply.Text, minReplyLength)
	if err != nil {
		return Thread{}, err
	}
	if ticket.Status == model.TicketStatusClosed {
		return Thread{}, ErrTicketClosed.WithDetail("ticket %s is closed", ticket.ID)
	}
	reply.ID, reply.TicketID, reply.Text = model.NewID(), ticket.ID, text
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&reply)
	if insertion.Error != nil {
		return Thread{}, fmt.Errorf("insert reply to ticket %s: %w", ticket.ID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return findThreadByID(tx, ticket.ID)
	}
	updateStatus := s.markOpen
	if reply.IsFromStaff {
		updateStatus = s.markAnswered
	}
	if err := updateStatus(tx, ticket); err != nil {
		return Thread{}, err
	}
	return findThreadByID(tx, ticket.ID)
}

func (s *Service) markAnswered(tx *gorm.DB, ticket model.SupportTicket) error {
	if err := setStatus(tx, ticket.ID, model.TicketStatusAnswered); err != nil {
		return err
	}
	return s.Notifications.Notify(tx, notification.Input{
		UserID:   ticket.UserID,
		Template: notification.SupportReply,
		Target:   model.NotificationTarget{TicketID: &ticket.ID},
	})
}

func (s *Service) markOpen(tx *gorm.DB, ticket model.SupportTicket) error {
	if err := setStatus(tx, ticket.ID, model.TicketStatusOpen); err != nil {
		return err
	}
	// Staff already have a mail about a ticket that was open.
	if ticket.Status == model.TicketStatusOpen {
		return nil
	}
	return s.Outbox.Enqueue(tx, MailTask{TicketID: ticket.ID})
}

func setStatus(tx *gorm.DB, ticketID uuid.UUID, status model.TicketStatus) error {
	if err := tx.Model(&model.SupportTicket{}).Where("id = ?", ticketID).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status of ticket %s to %s: %w", ticketID, status, err)
	}
	return nil
}
