package fake

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"ezwa/server/internal/notification"
)

// Outbox records what a fake sender was given.
type Outbox[T any] struct {
	mutex sync.Mutex
	items []T
}

func (o *Outbox[T]) add(items ...T) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.items = append(o.items, items...)
}

// List returns everything sent so far, oldest first.
func (o *Outbox[T]) List() []T {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.items)
}

// SMS logs each code instead of sending it.
type SMS struct {
	Logger *slog.Logger
	codes  sync.Map
}

// SendCode records code as the last one for phone.
func (s *SMS) SendCode(ctx context.Context, phone, code string) error {
	s.codes.Store(phone, code)
	s.Logger.InfoContext(ctx, "sign-in code", "phone", phone, "code", code)
	return nil
}

// GetLastCode returns the last code sent to an E.164 number, or "".
func (s *SMS) GetLastCode(phone string) string {
	stored, _ := s.codes.Load(phone)
	code, _ := stored.(string)
	return code
}

// Pushes records pushes.
type Pushes struct {
	Outbox[notification.Push]
}

// SendPushes records pushes, and finds every token valid.
func (p *Pushes) SendPushes(_ context.Context, pushes []notification.Push) ([]string, error) {
	p.add(pushes...)
	return nil, nil
}

// Mailer records the bodies of mail.
type Mailer struct {
	Outbox[string]
}

// SendMail records body.
func (m *Mailer) SendMail(_ context.Context, _, body string) error {
	m.add(body)
	return nil
}
