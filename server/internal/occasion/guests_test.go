package occasion_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func publishWedding(t *testing.T, server *testserver.Server) api.Occasion {
	t.Helper()
	return server.PublishWedding(t, server.CreateMember(t), server.CreateAdmin(t))
}

func setAttendance(t *testing.T, member *testserver.Member, occasion api.Occasion, attendance api.Attendance) api.Occasion {
	t.Helper()
	return testserver.Call[api.Occasion](t, member, http.MethodPut, getPath(occasion)+"/attendance", testserver.Object{"attendance": attendance})
}

func congratulate(t *testing.T, member *testserver.Member, occasion api.Occasion, message string) client.Response {
	t.Helper()
	return member.Request(t, http.MethodPost, getPath(occasion)+"/congratulations", testserver.Object{"text": message})
}

func TestRepeatedAttendanceCountsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding, guest := publishWedding(t, server), server.CreateMember(t)
	setAttendance(t, guest, wedding, api.AttendanceGoing)

	require.Equal(t, 1, setAttendance(t, guest, wedding, api.AttendanceGoing).GoingCount)
}

func TestDecliningTakesAGuestOffTheCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding, guest := publishWedding(t, server), server.CreateMember(t)
	setAttendance(t, guest, wedding, api.AttendanceGoing)

	require.Zero(t, setAttendance(t, guest, wedding, api.AttendanceDeclined).GoingCount)
}

func TestOnlyGoingGuestsAreRemindedTheDayBefore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding, going, declined := publishWedding(t, server), server.CreateMember(t), server.CreateMember(t)
	setAttendance(t, going, wedding, api.AttendanceGoing)
	setAttendance(t, declined, wedding, api.AttendanceDeclined)

	server.Advance(t, 8*24*time.Hour)
	advanceToLocalTime(t, server, 16, 0)

	isReminder := func(item api.Notification) bool { return item.Type == "occasion_reminder" }
	require.True(t, slices.ContainsFunc(going.ListNotifications(t), isReminder))
	require.False(t, slices.ContainsFunc(declined.ListNotifications(t), isReminder))
}

func TestCongratulationReachesAnOpenThread(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding := publishWedding(t, server)
	socket := server.CreateMember(t).OpenSocket(t)
	socket.Join(t, "occasion:"+wedding.ID.String(), nil)

	congratulate(t, server.CreateMember(t), wedding, "ألف مبروك")

	require.Equal(t, "occasion:"+wedding.ID.String(), socket.TakeEvent(t, "thread.changed").Channel)
}

func TestCongratulationTakesUpTo500Characters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding, guest := publishWedding(t, server), server.CreateMember(t)

	require.Equal(t, http.StatusCreated, congratulate(t, guest, wedding, strings.Repeat("🎉", 500)).Status)
	require.Equal(t, api.ErrorCodeTextTooLong, congratulate(t, guest, wedding, strings.Repeat("م", 501)).ErrorCode)
}

func TestBlankCongratulationIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, api.ErrorCodeTextRequired, congratulate(t, server.CreateMember(t), publishWedding(t, server), " \n").ErrorCode)
}

func TestPendingOccasionTakesNoCongratulation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter := server.CreateMember(t)

	require.Equal(t, api.ErrorCodeOccasionNotApproved, congratulate(t, submitter, submitWedding(t, server, submitter), "مبروك").ErrorCode)
}

func TestOnlyTheAuthorDeletesTheirMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	message := testserver.Decode[api.ThreadMessage](t, congratulate(t, author, publishWedding(t, server), "مبروك").Body)
	path := "/thread-messages/" + message.ID.String()

	require.Equal(t, http.StatusForbidden, server.CreateMember(t).Request(t, http.MethodDelete, path, nil).Status)
	require.Equal(t, http.StatusNoContent, author.Request(t, http.MethodDelete, path, nil).Status)
}

func TestPostingIsRateLimited(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding, guest := publishWedding(t, server), server.CreateMember(t)

	statusCounts := testserver.SendConcurrently(t, 61, func(int) (client.Response, error) {
		return guest.Send(t.Context(), http.MethodPost, getPath(wedding)+"/congratulations", testserver.Object{"text": "مبروك"})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 60, http.StatusTooManyRequests: 1}, statusCounts)
}
