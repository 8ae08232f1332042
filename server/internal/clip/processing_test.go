package clip_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testclip"
	"ezwa/server/internal/testserver"
)

const reconcileInterval = 30 * time.Second

// insertInterruptedReel leaves what a killed worker does after attemptCount attempts: a processing row, and no job.
func insertInterruptedReel(t *testing.T, server *testserver.Server, author *testserver.Member, attemptCount int) uuid.UUID {
	t.Helper()
	require.NoError(t, server.Platform.Files.Write(t.Context(), "uploads/interrupted", "video/mp4", generateVideo(t)))
	reelID := server.InsertClip(t, author, api.ClipKindReel)
	server.Exec(t, `UPDATE clips SET status = 'processing', source_key = 'uploads/interrupted', attempt_count = $2 WHERE id = $1`, reelID, attemptCount)
	return reelID
}

func TestLostJobIsRetried(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	reelID := insertInterruptedReel(t, server, author, 1)

	server.Advance(t, reconcileInterval)

	require.Equal(t, api.MediaStatusReady, author.WaitForProcessing(t, reelID).Status)
}

func TestUploadSurvivesRestartWithoutRedisData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	uploaded := testserver.Post[api.Media](t, author, "/media", testserver.NewMediaUpload(api.MediaKindReel, generateVideo(t), nil))
	server.Stop()
	server.FlushRedis(t)

	restarted := server.StartPeer(t)
	restarted.Advance(t, reconcileInterval)

	require.Equal(t, api.MediaStatusReady, author.ConnectTo(restarted).WaitForProcessing(t, uploaded.ID).Status)
}

func TestClipFailsAfterFourAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	reelID := insertInterruptedReel(t, server, author, 4)

	server.Advance(t, reconcileInterval)

	require.Equal(t, new(api.ErrorCodeVideoProcessingFailed), author.WaitForProcessing(t, reelID).ErrorCode)
}

func TestUndecodableVideoFailsForItsAuthor(t *testing.T) {
	t.Parallel()
	author := testserver.Start(t).CreateMember(t)
	video := testclip.ReadFile(t, testclip.GenerateVideo(t, 3))
	copy(video[len(video)/2:], bytes.Repeat([]byte{0xFF}, len(video)))

	uploaded := testserver.Post[api.Media](t, author, "/media", testserver.NewMediaUpload(api.MediaKindReel, video, nil))

	media := author.WaitForProcessing(t, uploaded.ID)
	require.Equal(t, api.MediaStatusFailed, media.Status)
	require.Equal(t, new(api.ErrorCodeDamagedVideo), media.ErrorCode)
}

func TestProcessingReelIsHiddenFromOthers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reelID := insertInterruptedReel(t, server, server.CreateMember(t), 4)
	other := server.CreateMember(t)

	require.Equal(t, api.ErrorCodeNotFound, other.Request(t, http.MethodGet, "/media/"+reelID.String(), nil).ErrorCode)
	require.Empty(t, listReelIDs(t, other, ""))
}

func TestAuthorIsToldWhenProcessingEnds(t *testing.T) {
	t.Parallel()
	author := testserver.Start(t).CreateMember(t)
	socket := author.OpenSocket(t)
	socket.Join(t, "user:"+author.ID.String(), nil)

	media := publishFile(t, author, api.MediaKindReel, generateVideo(t), nil)

	require.Equal(t, media.ID, testserver.Decode[api.ResourceReference](t, socket.TakeEvent(t, "media.changed").Payload).ID)
}
