// Package support manages tickets between users and support staff.
package support

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/mail"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/notification"
	"areesh/server/internal/outbox"
)

const (
	minTicketLength = 10
	minReplyLength  = 1
	maxTextLength   = 2000
)

// Service manages support tickets.
type Service struct {
	DB            *gorm.DB
	Outbox        *outbox.Service
	Notifications *notification.Service
	Mail          mail.Sender
	SupportEmail  string
}

// TicketInput is the new ticket form.
type TicketInput struct {
	ClientID   *uuid.UUID
	Category   model.TicketCategory
	Text       string
	BookingID  *uuid.UUID
	PropertyID *uuid.UUID
	ReviewID   *uuid.UUID
}

// CreateTicket opens a ticket and mails it to the support address. If the user
// already has a ticket with input.ClientID, it returns that ticket.
func (s *Service) CreateTicket(ctx context.Context, userID uuid.UUID, input TicketInput) (Thread, error) {
	text, err := parseText(input.Text, minTicketLength)
	if err != nil {
		return Thread{}, err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (Thread, error) {
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return Thread{}, err
		}
		existing, err := findThread(tx, "tickets.user_id = ? AND tickets.client_id = ?", userID, input.ClientID)
		if !errors.Is(err, apperror.ErrNotFound) {
			return existing, err
		}
		if err := checkReferences(tx, userID, input); err != nil {
			return Thread{}, err
		}
		ticket := model.SupportTicket{
			ID:         model.NewID(),
			UserID:     userID,
			ClientID:   input.ClientID,
			Category:   input.Category,
			Status:     model.TicketStatusOpen,
			Text:       text,
			BookingID:  input.BookingID,
			PropertyID: input.PropertyID,
			ReviewID:   input.ReviewID,
		}
		if err := tx.Create(&ticket).Error; err != nil {
			return Thread{}, fmt.Errorf("insert ticket of user %s: %w", userID, err)
		}
		if err := s.Outbox.Enqueue(tx, MailTask{TicketID: ticket.ID}); err != nil {
			return Thread{}, err
		}
		return findThreadByID(tx, ticket.ID)
	})
}

// ErasePersonalData closes a user's tickets and erases their text. It deletes
// staff replies too, because they may quote the user.
func (s *Service) ErasePersonalData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&model.SupportTicket{}).Where("user_id = ?", userID).
		Select("text", "status").
		Updates(model.SupportTicket{Status: model.TicketStatusClosed}).Error
	if err != nil {
		return fmt.Errorf("erase tickets of user %s: %w", userID, err)
	}
	return tx.Where("ticket_id IN (SELECT id FROM support_tickets WHERE user_id = ?)", userID).
		Delete(&model.TicketReply{}).Error
}

func parseText(typedText string, minLength int) (string, error) {
	text := normalize.Text(typedText)
	var fields apperror.Fields
	fields.CheckLength("text", text, minLength, maxTextLength)
	return text, fields.Err()
}

func checkReferences(tx *gorm.DB, userID uuid.UUID, input TicketInput) error {
	return errors.Join(
		checkOptionalID[model.Booking](tx.Where("? IN (guest_id, owner_id)", userID), input.BookingID),
		checkOptionalID[model.Property](tx, input.PropertyID),
		checkOptionalID[model.Review](tx, input.ReviewID),
	)
}

func checkOptionalID[Row any](query *gorm.DB, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	_, err := database.FindByID[Row](query.Select("id"), *id)
	return err
}
