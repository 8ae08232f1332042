package account

import (
	"context"

	"ezwa/server/internal/gateway"
)

// SMSSender delivers a sign-in code to an E.164 number.
type SMSSender interface {
	SendCode(ctx context.Context, phone, code string) error
}

// SMSGateway sends codes through the operator's gateway.
type SMSGateway struct {
	gateway.Client
}

// SendCode posts {"to", "text"}. The text fits one 70-character Arabic segment.
func (g SMSGateway) SendCode(ctx context.Context, phone, code string) error {
	_, err := g.Post(ctx, map[string]string{"to": phone, "text": "رمز الدخول إلى عِزوة: " + code + "\nلا تشاركه مع أحد."})
	return err
}
