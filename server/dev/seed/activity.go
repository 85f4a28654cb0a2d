package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"areesh/server/internal/chat"
	"areesh/server/internal/model"
	"areesh/server/internal/support"
)

const replyDelay = 4 * time.Minute

func (s *seeder) scheduleConversations() {
	for _, sample := range s.data.Activity.Conversations {
		for index := range sample.Messages {
			sentAt := s.endTime.Add(time.Duration(index)*replyDelay - sample.Age)
			s.scheduleStep(sentAt, func(ctx context.Context) error { return s.sendMessage(ctx, sample, index) })
		}
	}
}

// sendMessage sends sample.Messages[index]. Its recipient reads it unless it is the last one.
func (s *seeder) sendMessage(ctx context.Context, sample sampleConversation, index int) error {
	listing, guestID := s.propertyByName[sample.Listing], s.guests[sample.GuestIndex].ID
	conversation, err := s.app.Chat.OpenForProperty(ctx, guestID, listing.ID)
	if err != nil {
		return err
	}
	senderID, recipientID := guestID, listing.OwnerID
	if index%2 == 1 {
		senderID, recipientID = recipientID, senderID
	}
	input := chat.MessageInput{ConversationID: conversation.ID, SenderID: senderID, ClientID: uuid.New(), Text: sample.Messages[index]}
	message, err := s.app.Chat.SendMessage(ctx, input)
	if err != nil || index == len(sample.Messages)-1 {
		return err
	}
	return s.app.Chat.MarkReadUpTo(ctx, recipientID, conversation.ID, message.ID)
}

func (s *seeder) markNotificationsRead(ctx context.Context) error {
	return s.app.DB.WithContext(ctx).Model(&model.Notification{}).Where("NOT is_read").Update("is_read", true).Error
}

func (s *seeder) createAnsweredTicket(ctx context.Context) error {
	thread, err := s.app.Support.CreateTicket(ctx, s.guests[0].ID, support.TicketInput{
		Category: model.TicketCategoryPaymentTechnical,
		Text:     "I cancelled a booking last week. How long does the refund take to reach my card?",
	})
	if err != nil {
		return err
	}
	_, err = s.app.Support.ReplyAsStaff(s.app.DB.WithContext(ctx), thread.Ticket.ID, support.ReplyInput{
		Text: "We have sent your refund. Most banks show it within ten working days.",
	})
	return err
}

func (s *seeder) addFavourites(ctx context.Context) error {
	for _, listingName := range s.data.Activity.Favourites {
		s.app.Clock.Advance(time.Millisecond)
		if err := s.app.Favourites.Add(ctx, s.guests[0].ID, s.propertyByName[listingName].ID); err != nil {
			return err
		}
	}
	return nil
}

// fillOwnerCalendar gives the first listing blocked dates, an external booking and a seasonal rate.
func (s *seeder) fillOwnerCalendar(ctx context.Context) error {
	listing := s.propertyByName[s.data.Listings[0].NameEn]
	blockErr := s.app.Calendar.BlockDates(ctx, listing.OwnerID, listing.ID, model.DateRange{FromDate: s.getDate(3), ToDate: s.getDate(4)})
	_, bookingErr := s.app.Calendar.CreateExternalBooking(ctx, listing.OwnerID, listing.ID, model.ExternalBooking{
		DateRange: model.DateRange{FromDate: s.getDate(10), ToDate: s.getDate(11)},
		GuestName: "Abu Faisal",
		Phone:     "92000020",
		Amount:    new(int64(80_000)),
	})
	_, rateErr := s.app.Calendar.CreateSeasonalRate(ctx, listing.OwnerID, model.SeasonalRate{
		PropertyID: listing.ID,
		DateRange:  model.DateRange{FromDate: s.getDate(40), ToDate: s.getDate(46)},
		Label:      "School holiday",
		Price:      85_000,
		MinNights:  2,
	})
	return errors.Join(blockErr, bookingErr, rateErr)
}
