package moderation_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func getMemberPath(member *testserver.Member) string {
	return "/admin/members/" + member.ID.String()
}

func createApplicant(t *testing.T, server *testserver.Server) *testserver.Member {
	t.Helper()
	applicant := server.SignInByPhone(t, "0501234567")
	applicant.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"displayName": "أسامة بن زيد"})
	return applicant
}

func TestBanClosesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)
	socket := member.ConnectTo(server.StartPeer(t)).OpenSocket(t)
	socket.Join(t, "feed", nil)

	server.CreateAdmin(t).Ban(t, member)

	require.Equal(t, 4401, socket.WaitForClose(t))
}

func TestBannedMemberCanReadNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	server.CreateAdmin(t).Ban(t, member)

	require.Equal(t, api.ErrorCodeAccountBanned, member.Request(t, http.MethodGet, "/home", nil).ErrorCode)
}

func TestBanHidesTheMembersContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, member := server.CreateAdmin(t), server.CreateMember(t)
	path, _ := congratulate(t, server, member)

	admin.Ban(t, member)

	require.Empty(t, listAuthorIDs(t, server.CreateMember(t), path))
}

func TestUnbanRestoresAccess(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, member := server.CreateAdmin(t), server.CreateMember(t)
	admin.Ban(t, member)

	admin.RequireSuccess(t, http.MethodDelete, getMemberPath(member)+"/ban", nil)

	require.Equal(t, http.StatusOK, member.Request(t, http.MethodGet, "/home", nil).Status)
}

func TestAdminCannotBeBanned(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAdmin(t).Request(t, http.MethodPut, getMemberPath(server.CreateAdmin(t))+"/ban", nil)

	require.Equal(t, api.ErrorCodeCannotBanAdmin, response.ErrorCode)
}

func TestAppointedAdminHasAccessAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	server.CreateAdmin(t).RequireSuccess(t, http.MethodPut, getMemberPath(member)+"/role", testserver.Object{"role": "admin"})

	require.Equal(t, http.StatusOK, member.Request(t, http.MethodGet, "/admin/queues", nil).Status)
}

func TestLastAdminKeepsTheRole(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	require.Equal(t, api.ErrorCodeLastAdmin, admin.Request(t, http.MethodPut, getMemberPath(admin)+"/role", testserver.Object{"role": "member"}).ErrorCode)
}

func TestAuditLogNamesTheAdminAndTheSubject(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	admin.Ban(t, server.CreateMember(t, testserver.WithName("زائر")))

	entry := testserver.Get[api.AuditEntryPage](t, admin, "/admin/audit-log").Items[0]
	require.Equal(t, []any{admin.ID, api.AuditActionMemberBanned, "زائر"}, []any{entry.Admin.ID, entry.Action, entry.Subject})
}

func TestAdmittedApplicantCanRead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.RequireApproval)
	applicant := createApplicant(t, server)
	require.Equal(t, api.ErrorCodeMembershipPending, applicant.Request(t, http.MethodGet, "/home", nil).ErrorCode)

	server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, getMemberPath(applicant)+"/admit", nil)

	require.Equal(t, http.StatusOK, applicant.Request(t, http.MethodGet, "/home", nil).Status)
}

func TestUnbanDoesNotAdmitAnApplicant(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.RequireApproval)
	admin, applicant := server.CreateAdmin(t), createApplicant(t, server)
	admin.Ban(t, applicant)

	admin.RequireSuccess(t, http.MethodDelete, getMemberPath(applicant)+"/ban", nil)

	require.Equal(t, api.UserStatusPending, testserver.Get[api.User](t, applicant, "/me").Status)
}

func TestAdminFindsAMemberByAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := createApplicant(t, server)

	found := testserver.Get[api.ManagedMemberPage](t, server.CreateAdmin(t), "/admin/members?q="+url.QueryEscape("اسامه")).Items

	require.Len(t, found, 1)
	require.Equal(t, member.ID, found[0].Member.ID)
}

func TestMemberFoundByPhoneIsListedWithoutIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := createApplicant(t, server)

	body := string(server.CreateAdmin(t).Request(t, http.MethodGet, "/admin/members?q=0501234567", nil).Body)

	require.Contains(t, body, member.ID.String())
	require.NotContains(t, body, "501234567")
}
