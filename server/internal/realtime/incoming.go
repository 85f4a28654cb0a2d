package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	socketio "github.com/googollee/go-socket.io"

	"areesh/server/api"
	"areesh/server/internal/apiconvert"
	"areesh/server/internal/apperror"
	"areesh/server/internal/chat"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

// Events from the client.
const (
	eventMessageSend      = "message:send"
	eventConversationRead = "conversation:read"
)

const eventTimeout = 10 * time.Second

// messageAcknowledgement is the contract's MessageAcknowledgement.
type messageAcknowledgement struct {
	Message *api.Message    `json:"message,omitempty"`
	Error   *i18n.ErrorBody `json:"error,omitempty"`
}

// The handlers take json.RawMessage because the library closes the connection,
// without an acknowledgement, if it cannot decode a payload itself.

func (s *Server) handleMessageSend(socket socketio.Conn, payload json.RawMessage) messageAcknowledgement {
	conn, isOpen := s.findConnection(socket)
	if !isOpen {
		return messageAcknowledgement{}
	}
	message, err := s.sendMessage(conn, payload)
	if err != nil {
		logEventError(conn, eventMessageSend, err)
		return messageAcknowledgement{Error: new(i18n.TranslateError(conn.locale, apperror.From(err)))}
	}
	return messageAcknowledgement{Message: new(apiconvert.ToMessage(message))}
}

func (s *Server) handleConversationRead(socket socketio.Conn, payload json.RawMessage) {
	conn, isOpen := s.findConnection(socket)
	if !isOpen {
		return
	}
	if err := s.markConversationRead(conn, payload); err != nil {
		logEventError(conn, eventConversationRead, err)
	}
}

func (s *Server) sendMessage(conn *connection, payload json.RawMessage) (model.Message, error) {
	ctx, cancel := newEventContext()
	defer cancel()
	var input api.MessageInput
	if err := s.admitEvent(ctx, conn, payload, &input); err != nil {
		return model.Message{}, err
	}
	return s.Chat.SendMessage(ctx, chat.MessageInput{
		ConversationID: input.ConversationID,
		SenderID:       conn.session.UserID,
		ClientID:       input.ClientID,
		Text:           input.Text,
	})
}

func (s *Server) markConversationRead(conn *connection, payload json.RawMessage) error {
	ctx, cancel := newEventContext()
	defer cancel()
	var input api.ReadReceiptInput
	if err := s.admitEvent(ctx, conn, payload, &input); err != nil {
		return err
	}
	return s.Chat.MarkReadUpTo(ctx, conn.session.UserID, input.ConversationID, input.MessageID)
}

// newEventContext is independent of the connection, so that a disconnection
// cannot cancel the publication of a stored message.
func newEventContext() (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.Background(), eventTimeout)
}

// admitEvent checks the rate limit and the session, and decodes payload into input.
func (s *Server) admitEvent(ctx context.Context, conn *connection, payload json.RawMessage, input any) error {
	if err := s.Limiter.Allow(ctx, "socket-events:"+conn.session.UserID.String(), s.EventLimit); err != nil {
		return err
	}
	if err := s.verifySession(ctx, conn); err != nil {
		return err
	}
	if err := json.Unmarshal(payload, input); err != nil {
		// The text of a decoding error can quote the user's message.
		return apperror.ErrInvalidInput.WithDetail("decode %T: %T", input, err)
	}
	return nil
}

func logEventError(conn *connection, eventName string, err error) {
	log := slog.Info
	if apperror.From(err).Kind == apperror.Internal {
		log = slog.Error
	}
	log("socket event failed", "event", eventName, "userId", conn.session.UserID, "error", err)
}
