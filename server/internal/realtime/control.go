package realtime

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
)

type controlAction string

const (
	actionDisconnect  controlAction = "disconnect"
	actionUnsubscribe controlAction = "unsubscribe"
	actionSetHidden   controlAction = "setHidden"
)

// control tells every process to act on a member's sockets.
type control struct {
	Action    controlAction `json:"action"`
	UserID    uuid.UUID     `json:"userId,omitzero"`
	SessionID uuid.UUID     `json:"sessionId,omitzero"`
	OtherID   uuid.UUID     `json:"otherId,omitzero"`
	IsHidden  bool          `json:"isHidden,omitempty"`
	Code      api.ErrorCode `json:"code,omitempty"`
}

// DisconnectSession closes the sockets of one session when tx commits.
func (h *Hub) DisconnectSession(ctx context.Context, tx *database.Tx, userID, sessionID uuid.UUID) error {
	return h.storeControl(ctx, tx, "", control{Action: actionDisconnect, UserID: userID, SessionID: sessionID})
}

// DisconnectUser closes every socket of userID when tx commits.
func (h *Hub) DisconnectUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return h.DisconnectSession(ctx, tx, userID, uuid.Nil)
}

// Unsubscribe removes userID from channel when tx commits, and tells their app why.
// The channel's Authorize decides whether they may return.
func (h *Hub) Unsubscribe(ctx context.Context, tx *database.Tx, channel Channel, userID uuid.UUID, code api.ErrorCode) error {
	return h.storeControl(ctx, tx, channel.String(), control{Action: actionUnsubscribe, UserID: userID, Code: code})
}

// CloseChannel unsubscribes everyone from channel when tx commits.
func (h *Hub) CloseChannel(ctx context.Context, tx *database.Tx, channel Channel, code api.ErrorCode) error {
	return h.Unsubscribe(ctx, tx, channel, uuid.Nil, code)
}

// SetHidden tells the open sockets of two members whether a block now stands between them.
func (h *Hub) SetHidden(ctx context.Context, tx *database.Tx, userID, otherID uuid.UUID, isHidden bool) error {
	return h.storeControl(ctx, tx, "", control{Action: actionSetHidden, UserID: userID, OtherID: otherID, IsHidden: isHidden})
}

func (h *Hub) storeControl(ctx context.Context, tx *database.Tx, channel string, message control) error {
	return h.storeEnvelopes(ctx, tx, envelope{Channel: channel, IsTransient: true, Control: &message})
}

func (h *Hub) applyControl(channel string, message control) {
	switch message.Action {
	case actionDisconnect:
		for _, socket := range h.connections.list(message.UserID) {
			if message.SessionID == uuid.Nil || message.SessionID == socket.sessionID {
				socket.close(closeSessionRevoked)
			}
		}
	case actionUnsubscribe:
		for _, subscriber := range h.subscriptions.list(channel) {
			if message.UserID == uuid.Nil || message.UserID == subscriber.connection.userID {
				subscriber.revoke(message.Code)
			}
		}
	case actionSetHidden:
		for _, socket := range h.connections.list(message.UserID) {
			socket.setHidden(message.OtherID, message.IsHidden)
		}
		for _, socket := range h.connections.list(message.OtherID) {
			socket.setHidden(message.UserID, message.IsHidden)
		}
	}
}
