package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/account"
	"ezwa/server/internal/testserver"
)

const familyEmoji = "👨‍👩‍👧‍👦"

func setName(t *testing.T, member *testserver.Member, displayName string) client.Response {
	t.Helper()
	return member.Request(t, http.MethodPatch, "/me", testserver.Object{"displayName": displayName})
}

func TestProfileSetupActivatesTheMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignInByPhone(t, mobile)

	user := testserver.Call[api.User](t, member, http.MethodPatch, "/me", testserver.Object{"displayName": "فيصل", "acceptTerms": true})

	require.Equal(t, api.UserStatusActive, user.Status)
	require.True(t, user.HasAcceptedTerms)
}

func TestMemberWithoutProfileCannotPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.SignInByPhone(t, mobile).Request(t, http.MethodPost, "/occasions", server.NewWedding(1))

	require.Equal(t, api.ErrorCodeProfileIncomplete, response.ErrorCode)
}

func TestNameOfThirtyGraphemesIsKeptIntact(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	name := strings.Repeat("م", 29) + familyEmoji

	require.Equal(t, name, testserver.Decode[api.User](t, setName(t, server.CreateMember(t), name).Body).DisplayName)
}

func TestNameOfThirtyOneGraphemesIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, api.ErrorCodeTextTooLong, setName(t, server.CreateMember(t), strings.Repeat("م", 30)+familyEmoji).ErrorCode)
}

func TestBidiOverrideIsRemovedFromAName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, "زائرabc", testserver.Decode[api.User](t, setName(t, server.CreateMember(t), "زائر\u202Eabc").Body).DisplayName)
}

func TestMemberCannotGiveThemselvesARole(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	user := testserver.Call[api.User](t, server.CreateMember(t), http.MethodPatch, "/me", testserver.Object{"role": "admin"})

	require.Equal(t, api.RoleMember, user.Role)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	member.RequireSuccess(t, http.MethodPost, "/auth/sign-out", nil)

	require.Equal(t, http.StatusUnauthorized, member.Request(t, http.MethodGet, "/me", nil).Status)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)
	socket := member.OpenSocket(t)
	socket.Join(t, "feed", nil)

	member.RequireSuccess(t, http.MethodPost, "/auth/sign-out", nil)

	require.Equal(t, 4401, socket.WaitForClose(t))
}

func TestIdleSessionExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	server.Advance(t, 181*24*time.Hour)

	require.Equal(t, http.StatusUnauthorized, member.Request(t, http.MethodGet, "/me", nil).Status)
}

func TestGrantAdminAppliesToANumberThatSignsInLater(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, account.GrantAdmin(t.Context(), server.DB, "050 123 4567"))

	require.Equal(t, api.RoleAdmin, server.SignInByPhone(t, mobile).User.Role)
}

func TestDeletedAccountKeepsNoPersonalData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignInByPhone(t, mobile)
	member.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"displayName": "فيصل", "lineage": "بن ناصر"})

	member.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.NotRegexp(t, `فيصل|ناصر|501234567`, testserver.QueryValue[string](t, server, `SELECT users::text FROM users WHERE id = $1`, member.ID))
}

func TestDeletedAccountLosesItsSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	member.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, http.StatusUnauthorized, member.Request(t, http.MethodGet, "/me", nil).Status)
}

func TestDeletingABannedAccountDoesNotLiftTheBan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignInByPhone(t, mobile)
	server.CreateAdmin(t).Ban(t, member)
	member.RequireSuccess(t, http.MethodDelete, "/me", nil)
	server.Advance(t, time.Minute)

	require.Equal(t, api.ErrorCodeAccountBanned, verifyCode(t, server, server.RequestCode(t, mobile)).ErrorCode)
}
