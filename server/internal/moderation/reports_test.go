package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/testserver"
)

// reportMessage has a new member report message, and returns the report's admin path.
func reportMessage(t *testing.T, server *testserver.Server, message api.ThreadMessage) string {
	t.Helper()
	body := testserver.Object{"targetType": "threadMessage", "targetId": message.ID, "reason": "abuse"}
	return "/admin/reports/" + testserver.Post[api.ResourceReference](t, server.CreateMember(t), "/reports", body).ID.String()
}

func TestQueueShowsTheContentEvenAfterItsAuthorDeletedIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	_, message := congratulate(t, server, author)
	reportMessage(t, server, message)

	author.RequireSuccess(t, http.MethodDelete, "/thread-messages/"+message.ID.String(), nil)

	require.Equal(t, message.Text, testserver.Get[api.ReportPage](t, server.CreateAdmin(t), "/admin/reports").Items[0].ContentText)
}

func TestUpheldReportRemovesTheContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	threadPath, message := congratulate(t, server, server.CreateMember(t))

	admin.RequireSuccess(t, http.MethodPost, reportMessage(t, server, message)+"/uphold", nil)

	require.Empty(t, listAuthorIDs(t, admin, threadPath))
}

func TestReportsOnOneTargetDeductFivePointsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, author := server.CreateAdmin(t), server.CreateMember(t)
	_, message := congratulate(t, server, author)
	paths := []string{reportMessage(t, server, message), reportMessage(t, server, message)}

	testserver.SendConcurrently(t, 2, func(index int) (client.Response, error) {
		return admin.Send(t.Context(), http.MethodPost, paths[index]+"/uphold", nil)
	})

	require.Equal(t, -5, testserver.Get[api.User](t, author, "/me").Reputation)
}

func TestDismissedReportLeavesTheContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	threadPath, message := congratulate(t, server, server.CreateMember(t))

	admin.RequireSuccess(t, http.MethodPost, reportMessage(t, server, message)+"/dismiss", nil)

	require.Len(t, listAuthorIDs(t, admin, threadPath), 1)
	require.Zero(t, testserver.Get[api.QueueCounts](t, admin, "/admin/queues")["reports"])
}

func TestEveryReportTargetTypeRefusesAnUnknownID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)
	member := server.CreateMember(t)

	for _, targetType := range contract.Document.Components.Schemas["ReportTargetType"].Value.Enum {
		response := member.Request(t, http.MethodPost, "/reports", testserver.Object{"targetType": targetType, "targetId": uuid.New(), "reason": "spam"})

		require.Equal(t, http.StatusNotFound, response.Status, targetType)
	}
}

func TestNewReportReachesAnAdminsOpenApp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	_, message := congratulate(t, server, server.CreateMember(t))
	socket := admin.OpenSocket(t)
	socket.Join(t, "user:"+admin.ID.String(), nil)

	reportMessage(t, server, message)

	require.Equal(t, "user:"+admin.ID.String(), socket.TakeEvent(t, "queues.changed").Channel)
}

func TestDailyMailCountsTheWaitingQueues(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, message := congratulate(t, server, server.CreateMember(t))
	reportMessage(t, server, message)

	server.Advance(t, 24*time.Hour)

	require.Len(t, server.Mailer.List(), 1)
	require.Contains(t, server.Mailer.List()[0], "بلاغات مفتوحة: 1")
}

func TestNoDailyMailWhenNothingWaits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Advance(t, 24*time.Hour)

	require.Empty(t, server.Mailer.List())
}
