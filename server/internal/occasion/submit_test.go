package occasion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func getPath(occasion api.Occasion) string {
	return "/occasions/" + occasion.ID.String()
}

func submitWedding(t *testing.T, server *testserver.Server, submitter *testserver.Member) api.Occasion {
	t.Helper()
	return testserver.Post[api.Occasion](t, submitter, "/occasions", server.NewWedding(10))
}

func listUpcoming(t *testing.T, member *testserver.Member) []api.Occasion {
	t.Helper()
	return testserver.Get[api.OccasionPage](t, member, "/occasions").Items
}

// advanceToLocalTime moves the clock to the next time that it is hour:minute in the tribe's zone.
func advanceToLocalTime(t *testing.T, server *testserver.Server, hour, minute int) time.Time {
	t.Helper()
	today := server.Platform.GetToday()
	next := time.Date(today.Year(), today.Month(), today.Day()+1, hour, minute, 0, 0, server.Platform.TimeZone)
	server.Advance(t, next.Sub(server.Clock.Now()))
	return next
}

func TestTodayIsAcceptedJustAfterLocalMidnight(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	localDate := advanceToLocalTime(t, server, 0, 30).Format(time.DateOnly)
	wedding := server.NewWedding(0)
	wedding["date"] = localDate

	created := testserver.Post[testserver.Object](t, server.CreateMember(t), "/occasions", wedding)

	require.Equal(t, localDate, created["date"])
}

func TestTheUTCDateIsPastJustAfterLocalMidnight(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding := server.NewWedding(0)
	wedding["date"] = advanceToLocalTime(t, server, 0, 30).UTC().Format(time.DateOnly)

	response := server.CreateMember(t).Request(t, http.MethodPost, "/occasions", wedding)

	require.Equal(t, api.ErrorCodeDateInPast, response.ErrorCode)
	require.Equal(t, "Date must be today or later", testserver.Decode[api.Problem](t, response.Body).Detail)
}

func TestPendingOccasionIsVisibleToItsSubmitterAndAdminsOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter := server.CreateMember(t)

	path := getPath(submitWedding(t, server, submitter))

	require.Equal(t, api.OccasionStatusPending, testserver.Get[api.Occasion](t, submitter, path).Status)
	require.Equal(t, http.StatusOK, server.CreateAdmin(t).Request(t, http.MethodGet, path, nil).Status)
	require.Equal(t, http.StatusNotFound, server.CreateMember(t).Request(t, http.MethodGet, path, nil).Status)
}

func TestPendingOccasionIsNotListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitWedding(t, server, server.CreateMember(t))

	require.Empty(t, listUpcoming(t, server.CreateMember(t)))
}

func TestPendingOccasionsChannelRefusesOtherMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	pending := submitWedding(t, server, server.CreateMember(t))

	answer := server.CreateMember(t).OpenSocket(t).SendCommand(t, "occasion.join", "occasion:"+pending.ID.String(), nil)

	require.Equal(t, api.ErrorCodeNotFound, answer.Code)
}

func TestApprovedOccasionsAreListedByDate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	later := server.PublishWedding(t, admin, admin)
	sooner := testserver.Post[api.Occasion](t, admin, "/occasions", server.NewWedding(2))
	admin.RequireSuccess(t, http.MethodPost, "/admin"+getPath(sooner)+"/approve", nil)

	listed := listUpcoming(t, server.CreateMember(t))

	require.Equal(t, []uuid.UUID{sooner.ID, later.ID}, []uuid.UUID{listed[0].ID, listed[1].ID})
}

func TestListFiltersByType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	server.PublishWedding(t, admin, admin)

	require.Len(t, testserver.Get[api.OccasionPage](t, admin, "/occasions?type=wedding").Items, 1)
	require.Empty(t, testserver.Get[api.OccasionPage](t, admin, "/occasions?type=party").Items)
}

func TestPastOccasionLeavesTheList(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	server.PublishWedding(t, admin, admin)

	server.Advance(t, 11*24*time.Hour)

	require.Empty(t, listUpcoming(t, admin))
}

func TestConcurrentApprovalsSucceedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	path := "/admin" + getPath(submitWedding(t, server, admin)) + "/approve"

	statusCounts := testserver.SendConcurrently(t, 4, func(int) (client.Response, error) { return admin.Send(t.Context(), http.MethodPost, path, nil) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statusCounts)
}

func TestRejectionGivesTheSubmitterItsReason(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter := server.CreateMember(t)
	pending := submitWedding(t, server, submitter)

	server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin"+getPath(pending)+"/reject", testserver.Object{"reason": "التاريخ غير صحيح"})

	require.Equal(t, "التاريخ غير صحيح", testserver.Get[api.OccasionPage](t, submitter, "/me/occasions").Items[0].RejectionReason)
}

func TestCorrectedRejectionReturnsToTheQueue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter, admin := server.CreateMember(t), server.CreateAdmin(t)
	pending := submitWedding(t, server, submitter)
	admin.RequireSuccess(t, http.MethodPost, "/admin"+getPath(pending)+"/reject", testserver.Object{"reason": "ناقص"})

	submitter.RequireSuccess(t, http.MethodPut, getPath(pending), server.NewWedding(12))

	require.Len(t, testserver.Get[api.OccasionPage](t, admin, "/admin/occasions").Items, 1)
}

func TestSubmitterCannotChangeAnApprovedOccasion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter := server.CreateMember(t)
	wedding := server.PublishWedding(t, submitter, server.CreateAdmin(t))

	require.Equal(t, api.ErrorCodeOccasionAlreadyApproved, submitter.Request(t, http.MethodPut, getPath(wedding), server.NewWedding(12)).ErrorCode)
}

func TestAnotherMemberCannotDeleteAnOccasion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wedding := server.PublishWedding(t, server.CreateMember(t), server.CreateAdmin(t))

	require.Equal(t, http.StatusForbidden, server.CreateMember(t).Request(t, http.MethodDelete, getPath(wedding), nil).Status)
}

func TestRetriesWithOneKeyCreateOneOccasion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t).WithHeader("Idempotency-Key", "key")

	statusCounts := testserver.SendConcurrently(t, 4, func(int) (client.Response, error) {
		return member.Send(t.Context(), http.MethodPost, "/occasions", server.NewWedding(10))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 4}, statusCounts)
	require.Len(t, testserver.Get[api.OccasionPage](t, member, "/me/occasions").Items, 1)
}

func TestKeyReusedForAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t).WithHeader("Idempotency-Key", "key")
	submitWedding(t, server, member)

	require.Equal(t, api.ErrorCodeIdempotencyKeyReused, member.Request(t, http.MethodPost, "/occasions", server.NewWedding(3)).ErrorCode)
}

func TestKeysOfTwoMembersAreIndependent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	first := submitWedding(t, server, server.CreateMember(t).WithHeader("Idempotency-Key", "key"))
	second := submitWedding(t, server, server.CreateMember(t).WithHeader("Idempotency-Key", "key"))

	require.NotEqual(t, first.ID, second.ID)
}

func TestAccountDeletionRemovesTheMembersOccasions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitter, admin := server.CreateMember(t), server.CreateAdmin(t)
	wedding := server.PublishWedding(t, submitter, admin)

	submitter.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, http.StatusNotFound, admin.Request(t, http.MethodGet, getPath(wedding), nil).Status)
}
