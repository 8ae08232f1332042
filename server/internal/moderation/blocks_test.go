package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

// congratulate posts one message by each author under a new wedding, and returns the thread's path
// and the last message.
func congratulate(t *testing.T, server *testserver.Server, authors ...*testserver.Member) (path string, message api.ThreadMessage) {
	t.Helper()
	admin := server.CreateAdmin(t)
	path = "/occasions/" + server.PublishWedding(t, admin, admin).ID.String() + "/congratulations"
	for _, author := range authors {
		message = testserver.Post[api.ThreadMessage](t, author, path, testserver.Object{"text": "ألف مبروك"})
	}
	return path, message
}

func listAuthorIDs(t *testing.T, viewer *testserver.Member, path string) []uuid.UUID {
	t.Helper()
	var authorIDs []uuid.UUID
	for _, message := range testserver.Get[api.ThreadMessagePage](t, viewer, path).Items {
		authorIDs = append(authorIDs, message.UserID)
	}
	return authorIDs
}

func TestBlockHidesMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateMember(t), server.CreateMember(t)
	path, _ := congratulate(t, server, blocker, blocked)

	blocker.Block(t, blocked)

	require.Equal(t, []uuid.UUID{blocker.ID}, listAuthorIDs(t, blocker, path))
	require.Equal(t, []uuid.UUID{blocked.ID}, listAuthorIDs(t, blocked, path))
}

func TestBlockHidesOccasions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateMember(t), server.CreateMember(t)
	server.PublishWedding(t, blocked, server.CreateAdmin(t))

	blocker.Block(t, blocked)

	require.Empty(t, testserver.Get[api.Home](t, blocker, "/home").Occasions)
}

func TestUnblockShowsMessagesAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateMember(t), server.CreateMember(t)
	path, _ := congratulate(t, server, blocked)
	blocker.Block(t, blocked)

	blocker.RequireSuccess(t, http.MethodDelete, "/users/"+blocked.ID.String()+"/block", nil)

	require.Equal(t, []uuid.UUID{blocked.ID}, listAuthorIDs(t, blocker, path))
}

func TestOnlyTheBlockerListsABlock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateMember(t), server.CreateMember(t)

	blocker.Block(t, blocked)

	require.Equal(t, blocked.ID, testserver.Get[api.BlockedMemberPage](t, blocker, "/me/blocks").Items[0].Member.ID)
	require.Empty(t, testserver.Get[api.BlockedMemberPage](t, blocked, "/me/blocks").Items)
}

func TestMemberCannotBlockThemselves(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)

	require.Equal(t, api.ErrorCodeCannotTargetSelf, member.Request(t, http.MethodPut, "/users/"+member.ID.String()+"/block", nil).ErrorCode)
}

func TestBlockedWordIsRefusedInAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path, _ := congratulate(t, server)
	server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/blocked-words", testserver.Object{"word": "إساءة"})

	response := server.CreateMember(t).Request(t, http.MethodPost, path, testserver.Object{"text": "هذه الاسـاءه!"})

	require.Equal(t, api.ErrorCodeBlockedWord, response.ErrorCode)
}

func TestBlockedWordDoesNotMatchInsideALongerWord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path, _ := congratulate(t, server)
	server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/blocked-words", testserver.Object{"word": "برو"})

	require.Equal(t, http.StatusCreated, server.CreateMember(t).Request(t, http.MethodPost, path, testserver.Object{"text": "مبروك"}).Status)
}
