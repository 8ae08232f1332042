package clip_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

type reelFixture struct {
	server    *testserver.Server
	author    *testserver.Member
	commenter *testserver.Member
	reelID    uuid.UUID
}

func newReelFixture(t *testing.T) reelFixture {
	t.Helper()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	return reelFixture{server: server, author: author, commenter: server.CreateMember(t), reelID: server.InsertClip(t, author, api.ClipKindReel)}
}

func TestCommentsAreListedNewestFirstAndCounted(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	first := createComment(t, f.commenter, f.reelID, "ما شاء الله")
	second := createComment(t, f.author, f.reelID, "حياك")

	require.Equal(t, []api.ReelComment{second, first}, listComments(t, f.author, f.reelID))
	require.Equal(t, 2, getClip(t, f.author, f.reelID).CommentCount)
}

func TestCommentOver300CharactersIsRefused(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	response := f.commenter.Request(t, http.MethodPost, "/reels/"+f.reelID.String()+"/comments", api.ReelCommentInput{Text: strings.Repeat("م", 301)})

	require.Equal(t, api.ErrorCodeTextTooLong, response.ErrorCode)
}

func TestRetriedCommentIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	commenter := f.commenter.WithHeader("Idempotency-Key", "comment-1")

	createComment(t, commenter, f.reelID, "كفو")
	createComment(t, commenter, f.reelID, "كفو")

	require.Len(t, listComments(t, f.author, f.reelID), 1)
}

func TestCommentNotifiesReelAuthor(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	createComment(t, f.commenter, f.reelID, "كفو")

	notifications := f.author.ListNotifications(t)
	require.Len(t, notifications, 1)
	require.Equal(t, api.TargetTypeReel, notifications[0].TargetType)
	require.Equal(t, f.reelID, notifications[0].TargetID)
}

func TestCommentOfBlockedMemberIsHidden(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	createComment(t, f.commenter, f.reelID, "كفو")

	f.author.Block(t, f.commenter)

	require.Empty(t, listComments(t, f.author, f.reelID))
}

func TestCommentIsDeletedByItsAuthorOrTheReelAuthor(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	for _, member := range []*testserver.Member{f.commenter, f.author} {
		comment := createComment(t, f.commenter, f.reelID, "كفو")
		member.RequireSuccess(t, http.MethodDelete, "/reel-comments/"+comment.ID.String(), nil)
	}

	require.Empty(t, listComments(t, f.author, f.reelID))
	require.Zero(t, getClip(t, f.author, f.reelID).CommentCount)
}

func TestOtherMemberCannotDeleteComment(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	comment := createComment(t, f.commenter, f.reelID, "كفو")

	response := f.server.CreateMember(t).Request(t, http.MethodDelete, "/reel-comments/"+comment.ID.String(), nil)

	require.Equal(t, api.ErrorCodeForbidden, response.ErrorCode)
}
