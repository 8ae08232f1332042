package notification_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/app"
	"ezwa/server/internal/database"
	"ezwa/server/internal/gateway"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/testserver"
)

var greetingKind = notification.Kind{
	Type: "greeting", Category: api.NotificationCategoryRequests, TargetType: api.TargetTypeUser,
	ArabicTitle: "سلّم عليك {actor}", EnglishTitle: "{actor} greeted you",
}

func sendGreeting(t *testing.T, server *testserver.Server, actor, recipient *testserver.Member) {
	t.Helper()
	content := notification.Notification{Kind: greetingKind, TargetID: actor.ID, ActorID: &actor.ID}
	require.NoError(t, server.DB.Transact(t.Context(), func(tx *database.Tx) error {
		return server.Platform.Notifier.Notify(t.Context(), tx, content, recipient.ID)
	}))
}

func createMemberWithDevice(t *testing.T, server *testserver.Server) *testserver.Member {
	t.Helper()
	member := server.CreateMember(t)
	member.RequireSuccess(t, http.MethodPut, "/me/push-token", testserver.Object{"token": "device", "platform": "ios"})
	return member
}

func waitForDelivery(t *testing.T, server *testserver.Server) {
	t.Helper()
	testserver.WaitUntil(t, "every notification is delivered", func() bool {
		return testserver.QueryValue[int](t, server, `SELECT count(*) FROM notifications WHERE push_cursor IS NOT NULL`) == 0
	})
}

func getUnreadCount(t *testing.T, member *testserver.Member) int {
	t.Helper()
	return testserver.Get[api.UnreadCount](t, member, "/notifications/unread-count").Count
}

func TestCondolenceIsPushedWithItsTarget(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMemberWithDevice(t, server)

	notice := server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	require.Len(t, server.Pushes.List(), 1)
	push := server.Pushes.List()[0]
	require.Equal(t, []any{"device", "news", notice.ID, notice.Title}, []any{push.Token, push.TargetType, push.TargetID, push.Body})
}

func TestEveryDeviceOfALargeTribeGetsOnePush(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Exec(t, `
		WITH members AS (INSERT INTO users (display_name) SELECT 'عضو' FROM generate_series(1, 2500) RETURNING id)
		INSERT INTO sessions (id, user_id, last_active_at, push_token, push_platform) SELECT id, id, now(), id, 'ios' FROM members`)

	server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	tokens := map[string]bool{}
	for _, push := range server.Pushes.List() {
		tokens[push.Token] = true
	}
	require.Len(t, server.Pushes.List(), 2500)
	require.Len(t, tokens, 2500)
}

func TestMutedCategoryIsListedButNotPushed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := createMemberWithDevice(t, server)
	member.RequireSuccess(t, http.MethodPut, "/me/notification-settings", testserver.Object{"mutedCategories": []string{"condolences"}})

	server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	require.Len(t, member.ListNotifications(t), 1)
	require.Empty(t, server.Pushes.List())
}

func TestSignOutStopsPushes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMemberWithDevice(t, server).RequireSuccess(t, http.MethodPost, "/auth/sign-out", nil)

	server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	require.Empty(t, server.Pushes.List())
}

func TestDeviceGetsNoPushesOfItsPreviousMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previous := createMemberWithDevice(t, server)
	current := createMemberWithDevice(t, server)

	sendGreeting(t, server, current, previous)

	waitForDelivery(t, server)
	require.Empty(t, server.Pushes.List())
}

func TestActorNameIsIsolatedInTheMembersLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreateMember(t)
	recipient.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"language": "en"})

	sendGreeting(t, server, server.CreateMember(t, testserver.WithName("زائر\u202Dabc")), recipient)

	require.Equal(t, "\u2068زائرabc\u2069 greeted you", recipient.ListNotifications(t)[0].Title)
}

func TestNothingIsPushedAcrossABlock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	actor, recipient := server.CreateMember(t), createMemberWithDevice(t, server)
	recipient.Block(t, actor)

	sendGreeting(t, server, actor, recipient)

	waitForDelivery(t, server)
	require.Empty(t, server.Pushes.List())
}

func TestBlockHidesEarlierNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	actor, recipient := server.CreateMember(t), server.CreateMember(t)
	sendGreeting(t, server, actor, recipient)

	recipient.Block(t, actor)

	require.Empty(t, recipient.ListNotifications(t))
	require.Zero(t, getUnreadCount(t, recipient))
}

func TestNotificationReachesAnOpenApp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreateMember(t)
	socket := recipient.OpenSocket(t)
	socket.Join(t, "user:"+recipient.ID.String(), nil)

	sendGreeting(t, server, server.CreateMember(t), recipient)

	announced := testserver.Decode[api.ResourceReference](t, socket.TakeEvent(t, "notification.created").Payload)
	require.Equal(t, recipient.ListNotifications(t)[0].ID, announced.ID)
}

func TestReadingLowersOnlyTheReadersCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reader, admin := server.CreateMember(t), server.CreateAdmin(t)
	admin.PublishCondolence(t)
	waitForDelivery(t, server)

	reader.RequireSuccess(t, http.MethodPost, "/notifications/"+reader.ListNotifications(t)[0].ID.String()+"/read", nil)

	require.Equal(t, []int{0, 1}, []int{getUnreadCount(t, reader), getUnreadCount(t, admin)})
}

func TestCorrectedNoticeCorrectsItsNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	notice := admin.PublishCondolence(t)
	waitForDelivery(t, server)

	admin.RequireSuccess(t, http.MethodPut, "/news/"+notice.ID.String(), testserver.Object{"type": "condolence", "title": "تصحيح", "body": ""})

	require.Equal(t, "تصحيح", admin.ListNotifications(t)[0].Body)
}

func TestLostJobIsEnqueuedAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMemberWithDevice(t, server)
	server.Exec(t, `
		INSERT INTO notifications (id, type, category, title_ar, title_en, body, target_type, target_id, created_at, audience)
		VALUES ($1, 'news_published', 'news', 'خبر', 'News', '', 'news', $1, now(), 'everyone')`, uuid.New())

	server.Advance(t, 30*time.Second)

	waitForDelivery(t, server)
	require.Len(t, server.Pushes.List(), 1)
}

func startWithPushGateway(t *testing.T, handle http.HandlerFunc) *testserver.Server {
	t.Helper()
	listener := httptest.NewServer(handle)
	t.Cleanup(listener.Close)
	return testserver.Start(t, func(_ *app.Config, adapters *app.Adapters) {
		adapters.Pushes = notification.PushGateway{Client: gateway.Client{URL: listener.URL}}
	})
}

func TestRefusedPushIsRetried(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int32
	server := startWithPushGateway(t, func(w http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			w.WriteHeader(http.StatusServiceUnavailable)
		}
	})
	createMemberWithDevice(t, server)

	server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	require.EqualValues(t, 2, requestCount.Load())
}

func TestInvalidTokenIsForgotten(t *testing.T) {
	t.Parallel()
	server := startWithPushGateway(t, func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, `{"invalidTokens": ["device"]}`)
	})
	createMemberWithDevice(t, server)

	server.CreateAdmin(t).PublishCondolence(t)

	waitForDelivery(t, server)
	require.Zero(t, testserver.QueryValue[int](t, server, `SELECT count(push_token) FROM sessions`))
}
