package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"ezwa/server/internal/gateway"
)

// Push is one notification for one device.
type Push struct {
	Token          string     `json:"token"`
	Platform       string     `json:"platform"`
	Title          string     `json:"title"`
	Body           string     `json:"body"`
	NotificationID uuid.UUID  `json:"notificationId"`
	TargetType     string     `json:"targetType"`
	TargetID       uuid.UUID  `json:"targetId"`
	ItemID         *uuid.UUID `json:"itemId,omitempty"`
}

// PushSender hands pushes over for delivery, and returns the device tokens that are no longer valid.
type PushSender interface {
	SendPushes(ctx context.Context, pushes []Push) (invalidTokens []string, err error)
}

// PushGateway sends pushes through the operator's gateway.
type PushGateway struct {
	gateway.Client
}

// SendPushes posts {"pushes": [...]}. The gateway may answer {"invalidTokens": [...]}.
func (g PushGateway) SendPushes(ctx context.Context, pushes []Push) ([]string, error) {
	body, err := g.Post(ctx, map[string][]Push{"pushes": pushes})
	if err != nil || len(body) == 0 {
		return nil, err
	}
	var answer struct {
		InvalidTokens []string `json:"invalidTokens"`
	}
	if err := json.Unmarshal(body, &answer); err != nil {
		return nil, fmt.Errorf("decode the push gateway's answer: %w", err)
	}
	return answer.InvalidTokens, nil
}
