package support

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// Ticket is a support ticket with the reference of its booking, if it has one.
type Ticket struct {
	model.SupportTicket

	BookingRef *string
}

// Thread is a ticket with its replies, oldest first.
type Thread struct {
	Ticket  Ticket
	Replies []model.TicketReply
}

var latestActivityFirst = database.TimeOrder[Ticket]{
	TimeColumn: "tickets.updated_at",
	IDColumn:   "tickets.id",
	GetKey:     func(ticket Ticket) database.TimeKey { return database.TimeKey{Time: ticket.UpdatedAt, ID: ticket.ID} },
}

// ListUserTickets returns a user's tickets, latest activity first.
func (s *Service) ListUserTickets(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[Ticket], error) {
	query := selectTickets(s.DB.WithContext(ctx)).Where("tickets.user_id = ?", userID)
	return database.FindPage(query, page, latestActivityFirst)
}

// ListAllTickets returns every user's tickets, for staff. status may be nil.
func (s *Service) ListAllTickets(
	ctx context.Context, status *model.TicketStatus, page database.PageRequest,
) (database.Page[Ticket], error) {
	query := selectTickets(s.DB.WithContext(ctx))
	if status != nil {
		query = query.Where("tickets.status = ?", *status)
	}
	return database.FindPage(query, page, latestActivityFirst)
}

// GetUserThread returns one of a user's tickets.
func (s *Service) GetUserThread(ctx context.Context, userID, ticketID uuid.UUID) (Thread, error) {
	return findThread(s.DB.WithContext(ctx), "tickets.id = ? AND tickets.user_id = ?", ticketID, userID)
}

// GetThread returns any user's ticket, for staff.
func (s *Service) GetThread(ctx context.Context, ticketID uuid.UUID) (Thread, error) {
	return findThreadByID(s.DB.WithContext(ctx), ticketID)
}

func findThreadByID(db *gorm.DB, ticketID uuid.UUID) (Thread, error) {
	return findThread(db, "tickets.id = ?", ticketID)
}

func findThread(db *gorm.DB, condition string, args ...any) (Thread, error) {
	ticket, err := database.FindOne[Ticket](selectTickets(db).Where(condition, args...))
	if err != nil {
		return Thread{}, err
	}
	thread := Thread{Ticket: ticket}
	err = db.Where("ticket_id = ?", ticket.ID).Order("created_at, id").Find(&thread.Replies).Error
	return thread, err
}

func selectTickets(db *gorm.DB) *gorm.DB {
	return db.Table("support_tickets AS tickets").
		Select("tickets.*, bookings.ref AS booking_ref").
		Joins("LEFT JOIN bookings ON bookings.id = tickets.booking_id")
}
