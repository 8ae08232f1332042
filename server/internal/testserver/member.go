package testserver

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/devserver"
)

// Object is a JSON request body.
type Object = map[string]any

// Member makes requests as one member.
type Member struct {
	client.Client
	ID   uuid.UUID
	User api.User
}

// MemberOption changes a member before they are created.
type MemberOption func(*devserver.SessionRequest)

// WithName sets the display name.
func WithName(displayName string) MemberOption {
	return func(request *devserver.SessionRequest) { request.DisplayName = displayName }
}

// WithCoins sets the coin balance.
func WithCoins(coins int) MemberOption {
	return func(request *devserver.SessionRequest) { request.Coins = coins }
}

// WithPlus subscribes the member for 30 days.
func WithPlus() MemberOption {
	return func(request *devserver.SessionRequest) { request.IsPlus = true }
}

// CreateMember returns a signed-in, active member.
func (s *Server) CreateMember(t *testing.T, options ...MemberOption) *Member {
	t.Helper()
	request := devserver.SessionRequest{DisplayName: "فيصل بن ناصر"}
	for _, apply := range options {
		apply(&request)
	}
	session, err := s.CreateSession(t.Context(), request)
	require.NoError(t, err)
	return s.UseSession(session)
}

// CreateAdmin returns a signed-in admin.
func (s *Server) CreateAdmin(t *testing.T) *Member {
	t.Helper()
	return s.CreateMember(t, WithName("المشرف"), func(request *devserver.SessionRequest) { request.Role = api.RoleAdmin })
}

// UseSession returns a member who sends session's token to this server.
func (s *Server) UseSession(session api.Session) *Member {
	member := &Member{Client: s.Guest.Client, ID: session.User.ID, User: session.User}
	member.Token = session.Token
	return member
}

// ConnectTo returns the same member as a client of another server.
func (m *Member) ConnectTo(server *Server) *Member {
	return server.UseSession(api.Session{Token: m.Token, User: m.User})
}

// WithHeader returns the same member, sending one more header.
func (m *Member) WithHeader(name, value string) *Member {
	copied := *m
	copied.Header = http.Header{name: {value}}
	return &copied
}

// Request returns the response, whatever its status. See client.Client.Send for body.
func (m *Member) Request(t *testing.T, method, path string, body any) client.Response {
	t.Helper()
	response, err := m.Send(t.Context(), method, path, body)
	require.NoError(t, err)
	return response
}

// RequireSuccess makes a request that must succeed.
func (m *Member) RequireSuccess(t *testing.T, method, path string, body any) {
	t.Helper()
	Call[any](t, m, method, path, body)
}

// Block blocks other.
func (m *Member) Block(t *testing.T, other *Member) {
	t.Helper()
	m.RequireSuccess(t, http.MethodPut, "/users/"+other.ID.String()+"/block", nil)
}

// Ban bans other. m must be an admin.
func (m *Member) Ban(t *testing.T, other *Member) {
	t.Helper()
	m.RequireSuccess(t, http.MethodPut, "/admin/members/"+other.ID.String()+"/ban", nil)
}

// ListNotifications returns the first page of the member's notifications.
func (m *Member) ListNotifications(t *testing.T) []api.Notification {
	t.Helper()
	return Get[api.NotificationPage](t, m, "/notifications").Items
}

// Call makes a request that must succeed, and decodes its response.
func Call[T any](t *testing.T, member *Member, method, path string, body any) T {
	t.Helper()
	result, err := client.Call[T](t.Context(), member.Client, method, path, body)
	require.NoError(t, err)
	return result
}

// Get is Call for a GET request.
func Get[T any](t *testing.T, member *Member, path string) T {
	t.Helper()
	return Call[T](t, member, http.MethodGet, path, nil)
}

// Post is Call for a POST request.
func Post[T any](t *testing.T, member *Member, path string, body any) T {
	t.Helper()
	return Call[T](t, member, http.MethodPost, path, body)
}

// Decode decodes a response body or an event payload.
func Decode[T any](t *testing.T, encoded []byte) T {
	t.Helper()
	var decoded T
	require.NoError(t, json.Unmarshal(encoded, &decoded), "%s", encoded)
	return decoded
}
