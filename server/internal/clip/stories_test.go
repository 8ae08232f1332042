package clip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestAcceptance9StoryIsVisibleToFollowersFor24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	follower := createFollower(t, server, author)
	story := publishFile(t, author, api.MediaKindStory, generateVideo(t), nil)

	server.Advance(t, 23*time.Hour+50*time.Minute)
	groups := testserver.Get[api.Home](t, follower, "/home").Stories
	require.Len(t, groups, 1)
	require.Equal(t, []uuid.UUID{story.ID}, getClipIDs(groups[0].Stories))

	server.Advance(t, 10*time.Minute)
	require.Empty(t, testserver.Get[api.Home](t, follower, "/home").Stories)
	require.Empty(t, listStoryGroups(t, author))
}

func TestStoryURLsExpireEvenBeforeItsFilesAreDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	story := publishFile(t, author, api.MediaKindStory, generateVideo(t), nil)
	server.Exec(t, `UPDATE clips SET expires_at = expires_at + interval '1 day'`)

	server.Advance(t, 24*time.Hour)

	for _, url := range []string{*story.VideoURL, *story.ThumbURL} {
		require.Equal(t, http.StatusNotFound, author.Request(t, http.MethodGet, url, nil).Status, url)
	}
}

func TestExpiredStoryLosesItsFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	publishFile(t, server.CreateMember(t), api.MediaKindStory, generateVideo(t), nil)

	server.Advance(t, 24*time.Hour)

	require.Empty(t, listFileKeys(t, server))
}

func TestStoryIsHiddenFromMemberWhoDoesNotFollow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	storyID := server.InsertClip(t, server.CreateMember(t), api.ClipKindStory)
	stranger := server.CreateMember(t)

	require.Empty(t, listStoryGroups(t, stranger))
	for _, path := range []string{"/clips/", "/media/"} {
		require.Equal(t, api.ErrorCodeNotFound, stranger.Request(t, http.MethodGet, path+storyID.String(), nil).ErrorCode, path)
	}
}

func TestOwnStoriesComeFirstThenTheMostRecentAuthor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlier, later := server.CreateMember(t), server.CreateMember(t)
	viewer := createFollower(t, server, earlier, later)
	ownID := server.InsertClip(t, viewer, api.ClipKindStory)
	firstID := server.InsertClip(t, later, api.ClipKindStory)
	secondID := server.InsertClip(t, earlier, api.ClipKindStory)
	thirdID := server.InsertClip(t, later, api.ClipKindStory)

	var storyIDs [][]uuid.UUID
	for _, group := range listStoryGroups(t, viewer) {
		storyIDs = append(storyIDs, getClipIDs(group.Stories))
	}

	require.Equal(t, [][]uuid.UUID{{ownID}, {firstID, thirdID}, {secondID}}, storyIDs)
}

func TestStoryAuthorsArePagedByTwenty(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	authors := make([]*testserver.Member, 21)
	for index := range authors {
		authors[index] = server.CreateMember(t)
		server.InsertClip(t, authors[index], api.ClipKindStory)
	}
	viewer := createFollower(t, server, authors...)

	firstPage := testserver.Get[api.StoryGroupPage](t, viewer, "/stories")
	secondPage := testserver.Get[api.StoryGroupPage](t, viewer, "/stories?cursor="+*firstPage.NextCursor)

	require.Len(t, firstPage.Items, 20)
	require.Len(t, secondPage.Items, 1)
	require.Equal(t, authors[0].ID, secondPage.Items[0].Author.ID)
}

func TestViewedStoryIsMarkedSeen(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	follower := createFollower(t, server, author)
	storyID := server.InsertClip(t, author, api.ClipKindStory)
	require.False(t, getClip(t, follower, storyID).IsViewed)

	follower.RequireSuccess(t, http.MethodPut, "/clips/"+storyID.String()+"/view", nil)

	require.True(t, getClip(t, follower, storyID).IsViewed)
}

func TestAuthorSeesEachOtherViewerOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	follower := createFollower(t, server, author)
	storyID := server.InsertClip(t, author, api.ClipKindStory)

	for _, viewer := range []*testserver.Member{follower, follower, author} {
		viewer.RequireSuccess(t, http.MethodPut, "/clips/"+storyID.String()+"/view", nil)
	}

	viewers := testserver.Get[api.StoryViewerPage](t, author, "/stories/"+storyID.String()+"/viewers").Items
	require.Len(t, viewers, 1)
	require.Equal(t, follower.ID, viewers[0].Member.ID)
	require.Equal(t, 1, getClip(t, author, storyID).ViewCount)
}

func TestFollowerLearnsNothingOfViewers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	follower := createFollower(t, server, author)
	storyID := server.InsertClip(t, author, api.ClipKindStory)
	follower.RequireSuccess(t, http.MethodPut, "/clips/"+storyID.String()+"/view", nil)

	require.Equal(t, api.ErrorCodeForbidden, follower.Request(t, http.MethodGet, "/stories/"+storyID.String()+"/viewers", nil).ErrorCode)
	require.Zero(t, getClip(t, follower, storyID).ViewCount)
}

func TestThirtyFirstStoryIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	for range 30 {
		server.InsertClip(t, author, api.ClipKindStory)
	}

	response := author.Request(t, http.MethodPost, "/media", testserver.NewMediaUpload(api.MediaKindStory, generateVideo(t), nil))

	require.Equal(t, api.ErrorCodeStoryLimitReached, response.ErrorCode)
}
