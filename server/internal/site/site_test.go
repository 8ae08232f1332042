package site_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/app"
	"ezwa/server/internal/testserver"
)

func getPage(t *testing.T, server *testserver.Server, path string) string {
	t.Helper()
	response := server.Guest.Request(t, http.MethodGet, path, nil)
	require.Equal(t, http.StatusOK, response.Status)
	return string(response.Body)
}

func submitDeletion(t *testing.T, server *testserver.Server, form url.Values) string {
	t.Helper()
	browser := server.Guest.WithHeader("Content-Type", "application/x-www-form-urlencoded")
	return string(browser.Request(t, http.MethodPost, "/delete-account?lang=en", []byte(form.Encode())).Body)
}

func TestLegalPagesAreServedInBothLanguages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Contains(t, getPage(t, server, "/terms"), "<h1>شروط الاستخدام</h1>")
	require.Contains(t, getPage(t, server, "/privacy?lang=en"), "<h1>Privacy policy</h1>")
}

func TestLandingPageIsTheSameForARealAndAnUnknownTarget(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	realID, unknownID := server.CreateAdmin(t).PublishCondolence(t).ID.String(), uuid.NewString()

	unknownPage := getPage(t, server, "/app/news/"+unknownID)

	require.Equal(t, strings.ReplaceAll(unknownPage, unknownID, realID), getPage(t, server, "/app/news/"+realID))
}

func TestLandingPageOpensTheSameLinkInTheApp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Contains(t, getPage(t, server, "/app/rooms/1?code=K7M4Q"), `href="ezwa://rooms/1?code=K7M4Q"`)
}

func TestMarkupInALinkStaysText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NotContains(t, getPage(t, server, "/app/%22%3E%3Cb%3E?q=%22%3E%3Cb%3E"), "<b>")
}

func TestAssociationFilesNameTheApps(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *app.Config, _ *app.Adapters) {
		config.Site.AppleTeamID, config.Site.AndroidFingerprints = "TEAM", []string{"AB:CD"}
	})

	require.Contains(t, getPage(t, server, "/.well-known/apple-app-site-association"), `"appIDs":["TEAM.app.ezwa.mobile"]`)
	require.Contains(t, getPage(t, server, "/.well-known/assetlinks.json"), `"sha256_cert_fingerprints":["AB:CD"]`)
}

func requestDeletionCode(t *testing.T, server *testserver.Server) *testserver.Member {
	t.Helper()
	member := server.SignInByPhone(t, "0501234567")
	server.Advance(t, time.Minute)
	submitDeletion(t, server, url.Values{"phone": {"0501234567"}})
	return member
}

func TestDeletionPageDeletesTheAccountOfAVerifiedNumber(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := requestDeletionCode(t, server)

	answer := submitDeletion(t, server, url.Values{"phone": {"0501234567"}, "code": {server.SMS.GetLastCode("+966501234567")}})

	require.Contains(t, answer, "Your account is deleted")
	require.Equal(t, http.StatusUnauthorized, member.Request(t, http.MethodGet, "/me", nil).Status)
}

func TestDeletionPageKeepsTheAccountAfterAWrongCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := requestDeletionCode(t, server)

	answer := submitDeletion(t, server, url.Values{"phone": {"0501234567"}, "code": {"1"}})

	require.Contains(t, answer, "The code is wrong")
	require.Equal(t, http.StatusOK, member.Request(t, http.MethodGet, "/me", nil).Status)
}
