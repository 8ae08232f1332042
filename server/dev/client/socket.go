package client

import (
	"context"
	"encoding/json"
	"errors"
	"strings"

	"github.com/gorilla/websocket"

	"ezwa/server/api"
	"ezwa/server/internal/realtime"
)

// Command is a message to the server.
type Command struct {
	ID          string `json:"id"`
	Type        string `json:"type"`
	Channel     string `json:"channel"`
	LastEventID string `json:"lastEventId,omitempty"`
	Payload     any    `json:"payload,omitempty"`
}

// Message is an event, an acknowledgement or an error from the server.
type Message struct {
	Type    string          `json:"type"`
	ID      string          `json:"id"`
	Channel string          `json:"channel"`
	EventID string          `json:"eventId"`
	Payload json.RawMessage `json:"payload"`
	Code    api.ErrorCode   `json:"code"`
	Detail  string          `json:"detail"`
}

// Dial opens the member's WebSocket. The caller must keep reading, which answers the server's pings.
func (c Client) Dial(ctx context.Context) (*websocket.Conn, error) {
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, "bearer." + c.Token}}
	socket, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(c.BaseURL, "http")+"/ws", nil)
	if response != nil {
		err = errors.Join(err, response.Body.Close())
	}
	return socket, err
}
