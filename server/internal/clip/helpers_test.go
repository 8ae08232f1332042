package clip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"ezwa/server/api"
	"ezwa/server/internal/testclip"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

func generateVideo(t *testing.T) []byte {
	t.Helper()
	return testclip.ReadFile(t, testclip.GenerateVideo(t, 1))
}

// publishFile uploads content and waits until it is ready.
func publishFile(t *testing.T, author *testserver.Member, kind api.MediaKind, content []byte, fields map[string]string) api.Media {
	t.Helper()
	uploaded := testserver.Post[api.Media](t, author, "/media", testserver.NewMediaUpload(kind, content, fields))
	media := author.WaitForProcessing(t, uploaded.ID)
	require.Equal(t, api.MediaStatusReady, media.Status)
	return media
}

// downloadFile returns the local path of the file at a signed URL.
func downloadFile(t *testing.T, server *testserver.Server, url string) string {
	t.Helper()
	response := server.Guest.Request(t, http.MethodGet, url, nil)
	require.Equal(t, http.StatusOK, response.Status)
	return testclip.WriteFile(t, "download", response.Body)
}

func listFileKeys(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	files, _, err := server.Platform.Files.ListPage(t.Context(), blob.FirstPageToken, 100, nil)
	require.NoError(t, err)
	keys := []string{}
	for _, file := range files {
		keys = append(keys, file.Key)
	}
	return keys
}

func createFollower(t *testing.T, server *testserver.Server, followees ...*testserver.Member) *testserver.Member {
	t.Helper()
	follower := server.CreateMember(t)
	for _, followee := range followees {
		server.Exec(t, `INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)`, follower.ID, followee.ID)
	}
	return follower
}

func getClip(t *testing.T, viewer *testserver.Member, clipID uuid.UUID) api.Clip {
	t.Helper()
	return testserver.Get[api.Clip](t, viewer, "/clips/"+clipID.String())
}

func getClipIDs(clips []api.Clip) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, clip := range clips {
		ids = append(ids, clip.ID)
	}
	return ids
}

func listReelIDs(t *testing.T, viewer *testserver.Member, query string) []uuid.UUID {
	t.Helper()
	return getClipIDs(testserver.Get[api.ClipPage](t, viewer, "/reels"+query).Items)
}

func listStoryGroups(t *testing.T, viewer *testserver.Member) []api.StoryGroup {
	t.Helper()
	return testserver.Get[api.StoryGroupPage](t, viewer, "/stories").Items
}

func createComment(t *testing.T, author *testserver.Member, reelID uuid.UUID, text string) api.ReelComment {
	t.Helper()
	return testserver.Post[api.ReelComment](t, author, "/reels/"+reelID.String()+"/comments", api.ReelCommentInput{Text: text})
}

func listComments(t *testing.T, viewer *testserver.Member, reelID uuid.UUID) []api.ReelComment {
	t.Helper()
	return testserver.Get[api.ReelCommentPage](t, viewer, "/reels/"+reelID.String()+"/comments").Items
}
