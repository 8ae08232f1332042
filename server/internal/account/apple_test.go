package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/testserver"
)

func authorizeWithApple(t *testing.T, server *testserver.Server, audience string) api.AppleSignIn {
	t.Helper()
	issued := testserver.Post[api.AppleNonce](t, server.Guest, "/auth/apple/nonce", nil)
	signIn, err := server.Apple.Authorize("apple-user", audience, issued.Nonce)
	require.NoError(t, err)
	return signIn
}

func signInWithApple(t *testing.T, server *testserver.Server) *testserver.Member {
	t.Helper()
	return server.UseSession(testserver.Post[api.Session](t, server.Guest, "/auth/apple", authorizeWithApple(t, server, fake.BundleID)))
}

func requireAppleRefusal(t *testing.T, server *testserver.Server, signIn api.AppleSignIn) {
	t.Helper()
	require.Equal(t, api.ErrorCodeInvalidAppleToken, server.Guest.Request(t, http.MethodPost, "/auth/apple", signIn).ErrorCode)
}

func TestAppleSubjectReachesTheSameAccountAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, signInWithApple(t, server).ID, signInWithApple(t, server).ID)
}

func TestAppleTokenOfAnotherAppIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requireAppleRefusal(t, server, authorizeWithApple(t, server, "app.other"))
}

func TestAppleTokenWithAnotherNonceIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signIn := authorizeWithApple(t, server, fake.BundleID)

	signIn.Nonce = authorizeWithApple(t, server, fake.BundleID).Nonce

	requireAppleRefusal(t, server, signIn)
}

func TestAppleNonceWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first := authorizeWithApple(t, server, fake.BundleID)
	server.Guest.RequireSuccess(t, http.MethodPost, "/auth/apple", first)

	second, err := server.Apple.Authorize("apple-user", fake.BundleID, first.Nonce)

	require.NoError(t, err)
	requireAppleRefusal(t, server, second)
}

func TestExpiredAppleTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signIn := authorizeWithApple(t, server, fake.BundleID)

	server.Advance(t, 6*time.Minute)

	requireAppleRefusal(t, server, signIn)
}

func TestAppleTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signIn, other := authorizeWithApple(t, server, fake.BundleID), authorizeWithApple(t, server, fake.BundleID)

	signIn.IdentityToken = signIn.IdentityToken[:strings.LastIndex(signIn.IdentityToken, ".")] +
		other.IdentityToken[strings.LastIndex(other.IdentityToken, "."):]

	requireAppleRefusal(t, server, signIn)
}

func TestUnknownAuthorizationCodeIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signIn := authorizeWithApple(t, server, fake.BundleID)

	signIn.AuthorizationCode = "unknown"

	requireAppleRefusal(t, server, signIn)
}

func TestAccountDeletionRevokesTheAppleToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	signInWithApple(t, server).RequireSuccess(t, http.MethodDelete, "/me", nil)

	testserver.WaitUntil(t, "a token is revoked", func() bool { return len(server.Apple.RevokedTokens.List()) > 0 })
	require.Equal(t, []string{"refresh-apple-user"}, server.Apple.RevokedTokens.List())
}
