package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

var optionsByEncryption = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPConfig describes an SMTP server.
type SMTPConfig struct {
	Host string
	Port int
	// Encryption is "starttls", "tls" or "none".
	Encryption string
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	From     string
}

// SMTPSender is a Sender that opens one SMTP connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config and returns its SMTPSender. It does not connect.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP sender address %q: %w", config.From, err)
	}
	encryption, isSupported := optionsByEncryption[config.Encryption]
	if !isSupported {
		return nil, fmt.Errorf("SMTP encryption %q is not starttls, tls or none", config.Encryption)
	}
	options := []gomail.Option{encryption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for host %q: %w", config.Host, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.FromMailAddress(s.from)
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set mail recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send mail through %s: %w", s.client.ServerAddr(), err)
	}
	return nil
}
