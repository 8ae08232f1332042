package moderation

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/wneessen/go-mail"
)

// Mailer sends plain-text mail to the admins.
type Mailer interface {
	SendMail(ctx context.Context, subject, body string) error
}

// SMTPMailer sends through the operator's SMTP server, always over TLS.
type SMTPMailer struct {
	Host       string   `env:"HOST,notEmpty"`
	Port       int      `env:"PORT" envDefault:"587"`
	Username   string   `env:"USERNAME"`
	Password   string   `env:"PASSWORD"`
	From       string   `env:"FROM,notEmpty"`
	Recipients []string `env:"TO,notEmpty"`
	// Options are applied after the settings above.
	Options []mail.Option `env:"-"`
}

// SendMail sends one message to every recipient.
func (m SMTPMailer) SendMail(ctx context.Context, subject, body string) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(m.From), message.To(m.Recipients...)); err != nil {
		return fmt.Errorf("SMTP_FROM or SMTP_TO: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)
	options := []mail.Option{mail.WithPort(m.Port)}
	if m.Port == mail.DefaultPortSSL {
		options = append(options, mail.WithSSL())
	}
	if m.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(m.Username), mail.WithPassword(m.Password))
	}
	client, err := mail.NewClient(m.Host, append(options, m.Options...)...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

// mailWaitingQueues sends counts only, so that no family detail leaves the server by mail.
func (s *Service) mailWaitingQueues(ctx context.Context) error {
	counts, err := s.AdminQueues.CountAll(ctx, s.DB)
	if err != nil {
		return err
	}
	var lines []string
	for _, count := range counts {
		if count.WaitingCount > 0 {
			lines = append(lines, fmt.Sprintf("%s: %d", count.Label, count.WaitingCount))
		}
	}
	if len(lines) == 0 {
		return nil
	}
	return s.mailer.SendMail(ctx, "عِزوة: طلبات تنتظر المشرفين", strings.Join(lines, "\n")+"\n\nراجعها من لوحة الإشراف في التطبيق.\n")
}
