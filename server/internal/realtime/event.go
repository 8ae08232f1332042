// Package realtime carries events to WebSocket clients and commands from them. Redis orders each
// channel's events and keeps the recent ones, so that a client which rejoins misses none.
package realtime

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

// Channel is a stream of events about one resource, written "<kind>:<id>".
type Channel struct {
	Kind string
	ID   uuid.UUID
}

// Feed is the channel that every member joins. It has no id.
var Feed = Channel{Kind: "feed"}

// GetUserChannel returns the channel that only userID may join.
func GetUserChannel(userID uuid.UUID) Channel {
	return Channel{Kind: "user", ID: userID}
}

func (c Channel) String() string {
	if c.ID == uuid.Nil {
		return c.Kind
	}
	return c.Kind + ":" + c.ID.String()
}

func parseChannel(name string) (Channel, error) {
	if name == Feed.Kind {
		return Feed, nil
	}
	kind, rawID, _ := strings.Cut(name, ":")
	id, err := uuid.Parse(rawID)
	if err != nil || kind == Feed.Kind {
		return Channel{}, apperror.BadRequest("channel %q is neither feed nor <kind>:<uuid>", name)
	}
	return Channel{Kind: kind, ID: id}, nil
}

// Event is a message to a channel's subscribers. Events of concurrent transactions may arrive in
// either order, and one may repeat what a snapshot held, so state carries a version and items an id.
type Event struct {
	Channel Channel
	Type    string
	Payload any
	// AuthorID, if set, hides the event across a block with that member.
	AuthorID uuid.UUID
	// RecipientID, if set, hides the event from every other member.
	RecipientID uuid.UUID
	// IsTransient marks an event that is not worth replaying, such as a reaction.
	IsTransient bool
}

// envelope is an event or a control message on its way between processes.
type envelope struct {
	Channel     string          `json:"channel,omitempty"`
	Type        string          `json:"type,omitempty"`
	Payload     json.RawMessage `json:"payload,omitempty"`
	AuthorID    uuid.UUID       `json:"authorId,omitzero"`
	RecipientID uuid.UUID       `json:"recipientId,omitzero"`
	IsTransient bool            `json:"isTransient,omitempty"`
	Control     *control        `json:"control,omitempty"`
}

func newEnvelopes(events []Event) ([]envelope, error) {
	envelopes := make([]envelope, len(events))
	for index, event := range events {
		payload, err := json.Marshal(event.Payload)
		if err != nil {
			return nil, fmt.Errorf("encode the payload of %s: %w", event.Type, err)
		}
		envelopes[index] = envelope{
			Channel: event.Channel.String(), Type: event.Type, Payload: payload,
			AuthorID: event.AuthorID, RecipientID: event.RecipientID, IsTransient: event.IsTransient,
		}
	}
	return envelopes, nil
}

// position is an event's id. The epoch changes when Redis loses the channel's history.
type position struct {
	epoch    string
	sequence int64
}

func (p position) String() string {
	if p.epoch == "" {
		return ""
	}
	return p.epoch + "-" + strconv.FormatInt(p.sequence, 10)
}

// parsePosition returns the zero position, which no history continues, for an invalid eventID.
func parsePosition(eventID string) position {
	epoch, rawSequence, _ := strings.Cut(eventID, "-")
	sequence, err := strconv.ParseInt(rawSequence, 10, 64)
	if err != nil || sequence < 0 {
		return position{}
	}
	return position{epoch: epoch, sequence: sequence}
}

// delivery is a received envelope with the frame that every recipient gets.
type delivery struct {
	envelope
	position position
	frame    []byte
}

func decodeDelivery(eventID, encoded string) (*delivery, error) {
	received := &delivery{position: parsePosition(eventID)}
	if err := json.Unmarshal([]byte(encoded), &received.envelope); err != nil {
		return nil, fmt.Errorf("decode event %q: %w", eventID, err)
	}
	var err error
	received.frame, err = json.Marshal(serverMessage{
		Type: received.Type, Channel: received.Channel, EventID: eventID, Payload: received.Payload,
	})
	return received, err
}

type clientMessage struct {
	ID          string          `json:"id"`
	Type        string          `json:"type"`
	Channel     string          `json:"channel"`
	LastEventID string          `json:"lastEventId"`
	Payload     json.RawMessage `json:"payload"`
}

type serverMessage struct {
	Type    string        `json:"type"`
	ID      string        `json:"id,omitempty"`
	Channel string        `json:"channel,omitempty"`
	EventID string        `json:"eventId,omitempty"`
	Payload any           `json:"payload"`
	Code    api.ErrorCode `json:"code,omitempty"`
	Detail  string        `json:"detail,omitempty"`
}

// NewChangeEvents tells each channel that the resource with the given id must be fetched again.
func NewChangeEvents(eventType string, id uuid.UUID, channels ...Channel) []Event {
	events := make([]Event, len(channels))
	for index, channel := range channels {
		events[index] = Event{Channel: channel, Type: eventType, Payload: api.ResourceReference{ID: id}}
	}
	return events
}
