package clip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func reportAndUphold(t *testing.T, server *testserver.Server, reporter *testserver.Member, targetType api.ReportTargetType, targetID uuid.UUID) {
	t.Helper()
	admin := server.CreateAdmin(t)
	reporter.RequireSuccess(t, http.MethodPost, "/reports", api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam})
	report := testserver.Get[api.ReportPage](t, admin, "/admin/reports").Items[0]
	admin.RequireSuccess(t, http.MethodPost, "/admin/reports/"+report.ID.String()+"/uphold", nil)
}

func TestDeletedReelLeavesListsAndURLsAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	reel := publishFile(t, author, api.MediaKindReel, generateVideo(t), nil)

	author.RequireSuccess(t, http.MethodDelete, "/clips/"+reel.ID.String(), nil)

	require.Empty(t, listReelIDs(t, author, ""))
	for _, url := range []string{*reel.VideoURL, *reel.ThumbURL, "/media/" + reel.ID.String()} {
		require.Equal(t, http.StatusNotFound, author.Request(t, http.MethodGet, url, nil).Status, url)
	}
}

func TestMemberCannotDeleteAnotherMembersReel(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	response := f.commenter.Request(t, http.MethodDelete, "/clips/"+f.reelID.String(), nil)

	require.Equal(t, api.ErrorCodeNotFound, response.ErrorCode)
	require.Len(t, listReelIDs(t, f.author, ""), 1)
}

func TestUpheldReportRemovesReel(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	reportAndUphold(t, f.server, f.commenter, api.ReportTargetTypeReel, f.reelID)

	require.Empty(t, listReelIDs(t, f.author, ""))
}

func TestUpheldReportRemovesStory(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	storyID := server.InsertClip(t, author, api.ClipKindStory)

	reportAndUphold(t, server, createFollower(t, server, author), api.ReportTargetTypeStory, storyID)

	require.Empty(t, listStoryGroups(t, author))
}

func TestUpheldReportRemovesComment(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	comment := createComment(t, f.commenter, f.reelID, "إعلان")

	reportAndUphold(t, f.server, f.author, api.ReportTargetTypeReelComment, comment.ID)

	require.Empty(t, listComments(t, f.author, f.reelID))
}

func TestAccountDeletionErasesOwnClips(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)

	f.author.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Zero(t, testserver.QueryValue[int](t, f.server, `SELECT count(*) FROM clips`))
}

func TestAccountDeletionErasesReactions(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	createComment(t, f.commenter, f.reelID, "كفو")
	createComment(t, f.commenter, f.reelID, "إبداع")
	f.commenter.RequireSuccess(t, http.MethodPut, "/reels/"+f.reelID.String()+"/like", nil)
	f.commenter.RequireSuccess(t, http.MethodPut, "/clips/"+f.reelID.String()+"/view", nil)

	f.commenter.RequireSuccess(t, http.MethodDelete, "/me", nil)

	reel := getClip(t, f.author, f.reelID)
	require.Equal(t, []int{0, 0, 0}, []int{reel.LikeCount, reel.CommentCount, reel.ViewCount})
}
