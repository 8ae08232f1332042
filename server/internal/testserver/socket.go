package testserver

import (
	"errors"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ezwa/server/dev/client"
)

// Socket is a member's WebSocket. It keeps every message until a test takes it.
type Socket struct {
	connection *websocket.Conn
	writing    sync.Mutex

	mutex    sync.Mutex
	messages []client.Message
	readErr  error
}

// OpenSocket connects, and disconnects when the test ends.
func (m *Member) OpenSocket(t *testing.T) *Socket {
	t.Helper()
	connection, err := m.Dial(t.Context())
	require.NoError(t, err)
	socket := &Socket{connection: connection}
	go socket.readMessages()
	t.Cleanup(socket.Disconnect)
	return socket
}

func (s *Socket) readMessages() {
	for {
		var message client.Message
		err := s.connection.ReadJSON(&message)
		s.mutex.Lock()
		if s.readErr = err; err == nil {
			s.messages = append(s.messages, message)
		}
		s.mutex.Unlock()
		if err != nil {
			return
		}
	}
}

// Disconnect drops the connection without leaving any channel.
func (s *Socket) Disconnect() {
	_ = s.connection.Close() // The server may have closed it first.
}

// Send sends a command and returns its acknowledgement or error, whose Code is "" on success.
func (s *Socket) Send(t *testing.T, command client.Command) client.Message {
	t.Helper()
	command.ID = uuid.NewString()
	s.writing.Lock()
	err := s.connection.WriteJSON(command)
	s.writing.Unlock()
	require.NoError(t, err)
	return s.TakeMessage(t, "the answer to "+command.Type, func(message client.Message) bool { return message.ID == command.ID })
}

// SendCommand is Send for a command without a last event id.
func (s *Socket) SendCommand(t *testing.T, commandType, channel string, payload any) client.Message {
	t.Helper()
	return s.Send(t, client.Command{Type: commandType, Channel: channel, Payload: payload})
}

// RequireCommand sends a command that must succeed.
func (s *Socket) RequireCommand(t *testing.T, commandType, channel string, payload any) client.Message {
	t.Helper()
	answer := s.SendCommand(t, commandType, channel, payload)
	require.Empty(t, answer.Code, "%s: %s", commandType, answer.Detail)
	return answer
}

// Join joins channel and returns its snapshot.
func (s *Socket) Join(t *testing.T, channel string, payload any) client.Message {
	t.Helper()
	kind, _, _ := strings.Cut(channel, ":")
	s.RequireCommand(t, kind+".join", channel, payload)
	return s.TakeEvent(t, "snapshot")
}

// TakeEvent waits for the oldest untaken event of eventType.
func (s *Socket) TakeEvent(t *testing.T, eventType string) client.Message {
	t.Helper()
	return s.TakeMessage(t, eventType, func(message client.Message) bool { return message.Type == eventType })
}

// TakeMessage waits for the oldest untaken message that matches.
func (s *Socket) TakeMessage(t *testing.T, description string, matches func(client.Message) bool) client.Message {
	t.Helper()
	var taken client.Message
	WaitUntil(t, description+" arrives", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.messages, matches)
		if index < 0 {
			require.NoError(t, s.readErr, "the socket closed before %s arrived", description)
			return false
		}
		taken = s.messages[index]
		s.messages = slices.Delete(s.messages, index, index+1)
		return true
	})
	return taken
}

// ListEvents returns the untaken events of eventType that have arrived so far.
func (s *Socket) ListEvents(eventType string) []client.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message client.Message) bool { return message.Type != eventType })
}

// WaitForClose returns the code with which the server closed the socket.
func (s *Socket) WaitForClose(t *testing.T) int {
	t.Helper()
	var readErr error
	WaitUntil(t, "the socket closes", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		readErr = s.readErr
		return readErr != nil
	})
	closure, isClosure := errors.AsType[*websocket.CloseError](readErr)
	require.True(t, isClosure, "the socket ended with %v", readErr)
	return closure.Code
}
