package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/mail"
)

const supportAddress = "support@areesh.example"

// recordingSession accepts mail for supportAddress only.
type recordingSession struct {
	emails chan *netmail.Message
}

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (recordingSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address != supportAddress {
		return &smtp.SMTPError{Code: 550, Message: "unknown mailbox"}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	email, err := netmail.ReadMessage(bytes.NewReader(content))
	s.emails <- email
	return err
}

func startSMTPServer(t *testing.T) (mail.SMTPConfig, <-chan *netmail.Message) {
	t.Helper()
	session := recordingSession{emails: make(chan *netmail.Message, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mail.SMTPConfig{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		Encryption: "none",
		From:       "Areesh <server@areesh.example>",
	}, session.emails
}

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSMTPSenderDeliversArabicText(t *testing.T) {
	t.Parallel()
	config, emails := startSMTPServer(t)

	require.NoError(t, sendMessage(t, config, mail.Message{To: supportAddress, Subject: "شكوى", Text: "المسبح مغلق"}))

	email := <-emails
	subject, err := new(mime.WordDecoder).DecodeHeader(email.Header.Get("Subject"))
	require.NoError(t, err)
	text, err := io.ReadAll(quotedprintable.NewReader(email.Body))
	require.NoError(t, err)
	assert.Equal(t, "شكوى", subject)
	assert.Equal(t, "المسبح مغلق", strings.TrimSpace(string(text)))
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	config, emails := startSMTPServer(t)

	require.NoError(t, sendMessage(t, config, mail.Message{To: supportAddress, Subject: "Help\r\nX-Extra: 1"}))

	assert.Empty(t, (<-emails).Header.Get("X-Extra"))
}

func TestSMTPSenderReportsARefusedRecipient(t *testing.T) {
	t.Parallel()
	config, _ := startSMTPServer(t)

	assert.ErrorContains(t, sendMessage(t, config, mail.Message{To: "other@areesh.example"}), "unknown mailbox")
}

func TestSMTPSenderDoesNotFallBackToPlainText(t *testing.T) {
	t.Parallel()
	config, _ := startSMTPServer(t)
	config.Encryption = "starttls"

	assert.ErrorContains(t, sendMessage(t, config, mail.Message{To: supportAddress}), "STARTTLS")
}

func TestNewSMTPSenderNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	cases := map[string]mail.SMTPConfig{
		`SMTP sender address "areesh"`: {From: "areesh", Encryption: "tls"},
		`SMTP encryption "ssl"`:        {From: supportAddress, Encryption: "ssl"},
	}
	for expectedError, config := range cases {
		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, expectedError)
	}
}
