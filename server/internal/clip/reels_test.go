package clip_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

// insertReels returns the ids newest first.
func insertReels(t *testing.T, server *testserver.Server, author *testserver.Member, count int) []uuid.UUID {
	t.Helper()
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = server.InsertClip(t, author, api.ClipKindReel)
	}
	slices.Reverse(ids)
	return ids
}

func TestReelsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := server.CreateMember(t)
	reelIDs := insertReels(t, server, server.CreateMember(t), 21)

	firstPage := testserver.Get[api.ClipPage](t, viewer, "/reels")

	require.Equal(t, reelIDs[:20], getClipIDs(firstPage.Items))
	require.Equal(t, reelIDs[20:], listReelIDs(t, viewer, "?cursor="+*firstPage.NextCursor))
}

func TestHomeShowsTheLatestSixReels(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	reelIDs := insertReels(t, server, author, 7)
	server.InsertClip(t, author, api.ClipKindStory)

	require.Equal(t, reelIDs[:6], getClipIDs(testserver.Get[api.Home](t, author, "/home").Reels))
}

func TestReelsCanBeFiltered(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	followed, other := server.CreateMember(t), server.CreateMember(t)
	viewer := createFollower(t, server, followed)
	followedIDs, otherIDs := insertReels(t, server, followed, 1), insertReels(t, server, other, 1)

	require.Equal(t, followedIDs, listReelIDs(t, viewer, "?following=true"))
	require.Equal(t, otherIDs, listReelIDs(t, viewer, "?authorId="+other.ID.String()))
}

func TestBlockHidesReelsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateMember(t), server.CreateMember(t)
	blockerIDs, blockedIDs := insertReels(t, server, blocker, 1), insertReels(t, server, blocked, 1)

	blocker.Block(t, blocked)

	require.Equal(t, blockerIDs, listReelIDs(t, blocker, ""))
	require.Equal(t, blockedIDs, listReelIDs(t, blocked, ""))
}

func TestBlockedMemberCannotReactToReel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, blocked := server.CreateMember(t), server.CreateMember(t)
	reelID := server.InsertClip(t, author, api.ClipKindReel).String()

	author.Block(t, blocked)

	require.Equal(t, api.ErrorCodeNotFound, blocked.Request(t, http.MethodPut, "/reels/"+reelID+"/like", nil).ErrorCode)
	require.Equal(t, api.ErrorCodeNotFound, blocked.Request(t, http.MethodPost, "/reels/"+reelID+"/comments", api.ReelCommentInput{Text: "هلا"}).ErrorCode)
	require.EqualValues(t, api.ErrorCodeNotFound, blocked.OpenSocket(t).SendCommand(t, "reel.join", "reel:"+reelID, nil).Code)
}

func TestConcurrentLikesOfOneMemberCountOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := server.CreateMember(t)
	reelID := server.InsertClip(t, server.CreateMember(t), api.ClipKindReel)

	var requests errgroup.Group
	for range 5 {
		requests.Go(func() error {
			_, err := client.Call[any](t.Context(), viewer.Client, http.MethodPut, "/reels/"+reelID.String()+"/like", nil)
			return err
		})
	}
	require.NoError(t, requests.Wait())

	reel := getClip(t, viewer, reelID)
	require.True(t, reel.IsLiked)
	require.Equal(t, 1, reel.LikeCount)
}

func TestUnlikeRemovesOnlyOwnLike(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, viewer := server.CreateMember(t), server.CreateMember(t)
	reelID := server.InsertClip(t, author, api.ClipKindReel)
	path := "/reels/" + reelID.String() + "/like"
	author.RequireSuccess(t, http.MethodPut, path, nil)
	viewer.RequireSuccess(t, http.MethodPut, path, nil)

	viewer.RequireSuccess(t, http.MethodDelete, path, nil)
	viewer.RequireSuccess(t, http.MethodDelete, path, nil)

	require.Equal(t, 1, getClip(t, viewer, reelID).LikeCount)
}

func TestLikeReachesMembersWhoAreWatching(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	reelID := server.InsertClip(t, author, api.ClipKindReel).String()
	socket := author.OpenSocket(t)
	socket.Join(t, "reel:"+reelID, nil)

	server.CreateMember(t).RequireSuccess(t, http.MethodPut, "/reels/"+reelID+"/like", nil)

	require.JSONEq(t, `{"likeCount": 1, "commentCount": 0}`, string(socket.TakeEvent(t, "reel.likes.changed").Payload))
}

func TestStoryCannotBeLiked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	storyID := server.InsertClip(t, author, api.ClipKindStory)

	require.Equal(t, api.ErrorCodeNotFound, author.Request(t, http.MethodPut, "/reels/"+storyID.String()+"/like", nil).ErrorCode)
}
