//go:build faults

package faults

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

// subscriber follows one channel as the app does: after a drop it reconnects, to the other server,
// and joins with its last event id.
type subscriber struct {
	channel string
	// apply runs under the mutex for each event and snapshot.
	apply func(message client.Message)

	mutex       sync.Mutex
	socket      *websocket.Conn
	isJoined    bool
	lastEventID string
}

// subscribe follows channel, starting on server serverIndex, until the test ends.
func (c *cluster) subscribe(t *testing.T, member *api.Session, serverIndex int, channel string, apply func(client.Message)) *subscriber {
	t.Helper()
	s := &subscriber{channel: channel, apply: apply}
	ctx, finished := t.Context(), make(chan struct{})
	t.Cleanup(func() { <-finished })
	go func() {
		defer close(finished)
		for ; ctx.Err() == nil; serverIndex++ {
			if socket, err := c.getClient(member, serverIndex).Dial(ctx); err == nil {
				s.readUntilClosed(ctx, socket)
			}
			time.Sleep(100 * time.Millisecond)
		}
	}()
	return s
}

func (s *subscriber) readUntilClosed(ctx context.Context, socket *websocket.Conn) {
	closeSocket := func() { _ = socket.Close() } // The server may have closed it first.
	defer closeSocket()
	defer context.AfterFunc(ctx, closeSocket)()
	defer s.runLocked(func() { s.isJoined = false })
	kind, _, _ := strings.Cut(s.channel, ":")
	err := socket.WriteJSON(client.Command{ID: "join", Type: kind + ".join", Channel: s.channel, LastEventID: s.lastEventID})
	for err == nil {
		var message client.Message
		if err = socket.ReadJSON(&message); err != nil || (message.ID == "join" && message.Code != "") {
			return
		}
		s.runLocked(func() {
			if message.ID == "join" {
				s.socket, s.isJoined = socket, true
			}
			if message.EventID != "" || message.Type == "snapshot" {
				s.lastEventID = message.EventID
			}
			s.apply(message)
		})
	}
}

func (s *subscriber) runLocked(run func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	run()
}

// checkLocked evaluates condition on the subscriber's state.
func (s *subscriber) checkLocked(condition func() bool) (holds bool) {
	s.runLocked(func() { holds = condition() })
	return holds
}

func (s *subscriber) hasJoined() bool {
	return s.checkLocked(func() bool { return s.isJoined })
}

// trySend drops the command while disconnected, as the app does.
func (s *subscriber) trySend(commandType string, payload any) {
	s.runLocked(func() {
		if s.isJoined {
			_ = s.socket.WriteJSON(client.Command{ID: "command", Type: commandType, Channel: s.channel, Payload: payload})
		}
	})
}

func decodePayload[T any](message client.Message) T {
	var payload T
	if err := json.Unmarshal(message.Payload, &payload); err != nil {
		panic(fmt.Errorf("decode the payload of %s: %w", message.Type, err))
	}
	return payload
}
