package clip_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testclip"
	"ezwa/server/internal/testserver"
)

func TestUploadedReelIsServedAsH264WithThumbnail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	media := publishFile(t, server.CreateMember(t), api.MediaKindReel, generateVideo(t), nil)

	require.Equal(t, "h264", testclip.ProbeStreams(t, downloadFile(t, server, *media.VideoURL))[0].CodecName)
	require.Equal(t, "mjpeg", testclip.ProbeStreams(t, downloadFile(t, server, *media.ThumbURL))[0].CodecName)
}

func TestVideoURLAnswersRangeRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	media := publishFile(t, server.CreateMember(t), api.MediaKindReel, generateVideo(t), nil)

	response := server.Guest.WithHeader("Range", "bytes=4-7").Request(t, http.MethodGet, *media.VideoURL, nil)

	require.Equal(t, http.StatusPartialContent, response.Status)
	require.Equal(t, "ftyp", string(response.Body))
}

func TestCaptionAndOverlayReachOtherMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overlay := `{"filter": "sunset", "layers": [
		{"transform": {"x": 0.25, "y": 0.5, "scale": 2, "rotationDegrees": -15}, "sticker": "dallah"},
		{"transform": {"x": 0.5, "y": 0.25, "scale": 1, "rotationDegrees": 0},
			"text": {"content": "يا هلا", "font": "kufi", "color": "gold", "effect": "glow"}}]}`

	media := publishFile(t, server.CreateMember(t), api.MediaKindReel, generateVideo(t), map[string]string{"caption": " قهوة\u202e الصبح ", "overlay": overlay})

	reel := getClip(t, server.CreateMember(t), media.ID)
	require.Equal(t, "قهوة الصبح", reel.Caption)
	require.Equal(t, testserver.Decode[api.ClipOverlay](t, []byte(overlay)), reel.Overlay)
}

func TestLibrarySoundReplacesRecordedAudio(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	sound := testserver.Post[api.Sound](t, server.CreateAdmin(t), "/admin/sounds", testserver.NewMediaUpload("",
		testclip.ReadFile(t, testclip.Generate(t, "tone.wav", "-f lavfi -i sine=1000 -t 2")), map[string]string{"arabicName": "نغمة"}))

	media := publishFile(t, author, api.MediaKindReel, generateVideo(t), map[string]string{"soundId": sound.ID.String(), "soundMode": "replace"})

	path := downloadFile(t, server, *media.VideoURL)
	require.Greater(t, testclip.MeasureTone(t, path, 1000, 0.2), 10*testclip.MeasureTone(t, path, testclip.ToneFrequency, 0.2))
	require.Equal(t, &sound.Name, getClip(t, author, media.ID).SoundName)
}

func TestPhotoBecomesStory(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t)
	photo := testclip.ReadFile(t, testclip.Generate(t, "photo.png", "-f lavfi -i color=red:s=72x128 -frames:v 1"))

	media := publishFile(t, author, api.MediaKindStory, photo, nil)

	require.InDelta(t, 7, getClip(t, author, media.ID).DurationSeconds, 0.01)
}

// newUploadRequest returns a POST /media request whose body the test controls.
func newUploadRequest(t *testing.T, member *testserver.Member, contentType string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, member.BaseURL+"/media", body)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+member.Token)
	request.Header.Set("Content-Type", contentType)
	return request
}

func sendForStatus(t *testing.T, member *testserver.Member, request *http.Request) int {
	t.Helper()
	response, err := member.HTTP.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestKindMayFollowTheFile(t *testing.T) {
	t.Parallel()
	author := testserver.Start(t).CreateMember(t)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("file", string(generateVideo(t))))
	require.NoError(t, form.WriteField("kind", "reel"))
	require.NoError(t, form.Close())

	status := sendForStatus(t, author, newUploadRequest(t, author, form.FormDataContentType(), &body))

	require.Equal(t, http.StatusCreated, status)
}

func TestUploadOver500MBIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	t.Parallel()
	author := testserver.Start(t).CreateMember(t)
	bodyThatNeverArrives, bodyWriter := io.Pipe()
	t.Cleanup(func() { require.NoError(t, bodyWriter.Close()) })
	request := newUploadRequest(t, author, "multipart/form-data; boundary=part", bodyThatNeverArrives)
	request.ContentLength = 501_000_000

	require.Equal(t, http.StatusRequestEntityTooLarge, sendForStatus(t, author, request))
}

func TestBadFileIsRefusedAndLeavesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	video := generateVideo(t)
	testCases := map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"text":      {[]byte("plain text"), api.ErrorCodeUnsupportedVideo},
		"photo":     {testclip.ReadFile(t, testclip.Generate(t, "photo.jpg", "-f lavfi -i color=s=16x16 -frames:v 1")), api.ErrorCodeUnsupportedVideo},
		"truncated": {video[:len(video)/2], api.ErrorCodeDamagedVideo},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			response := server.CreateMember(t).Request(t, http.MethodPost, "/media", testserver.NewMediaUpload(api.MediaKindReel, testCase.content, nil))

			require.Equal(t, testCase.expectedCode, response.ErrorCode)
			require.Empty(t, listFileKeys(t, server))
		})
	}
}

func TestInvalidFieldIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	video := generateVideo(t)
	withLayer := func(layer string) string { return `{"filter": "mono", "layers": [` + layer + `]}` }
	const transform = `"transform": {"x": 0, "y": 0, "scale": 1, "rotationDegrees": 0}`
	testCases := map[string]struct {
		field, value string
		expectedCode api.ErrorCode
	}{
		"unknown kind":        {"kind", "film", api.ErrorCodeInvalidRequest},
		"long caption":        {"caption", strings.Repeat("م", 301), api.ErrorCodeTextTooLong},
		"negative trim":       {"trimStartSeconds", "-1", api.ErrorCodeInvalidRequest},
		"trim is NaN":         {"trimStartSeconds", "NaN", api.ErrorCodeInvalidRequest},
		"malformed sound id":  {"soundId", "samri", api.ErrorCodeInvalidRequest},
		"unknown sound":       {"soundId", uuid.NewString(), api.ErrorCodeUnknownSound},
		"unknown sound mode":  {"soundMode", "loud", api.ErrorCodeInvalidRequest},
		"overlay is not JSON": {"overlay", "{", api.ErrorCodeInvalidRequest},
		"unknown filter":      {"overlay", `{"filter": "neon", "layers": []}`, api.ErrorCodeInvalidRequest},
		"empty layer":         {"overlay", withLayer(`{` + transform + `}`), api.ErrorCodeInvalidRequest},
		"oversized layer":     {"overlay", withLayer(`{"sticker": "sun", "transform": {"scale": 50}}`), api.ErrorCodeInvalidRequest},
		"blank text": {
			"overlay", withLayer(`{` + transform + `, "text": {"content": "\u0000 ", "font": "kufi", "color": "red", "effect": "glow"}}`),
			api.ErrorCodeTextRequired,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			upload := testserver.NewMediaUpload(api.MediaKindReel, video, map[string]string{testCase.field: testCase.value})

			require.Equal(t, testCase.expectedCode, server.CreateMember(t).Request(t, http.MethodPost, "/media", upload).ErrorCode)
		})
	}
}

func TestRetryWithSameKeyPostsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t).WithHeader("Idempotency-Key", "draft-1")
	video := generateVideo(t)
	first := publishFile(t, author, api.MediaKindReel, video, nil)

	publishFile(t, author, api.MediaKindReel, video, map[string]string{"caption": "edited before the retry"})

	require.Equal(t, []uuid.UUID{first.ID}, listReelIDs(t, author, ""))
}

func TestOnlyTheOutputsOfAnUploadAreKept(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateMember(t).WithHeader("Idempotency-Key", "draft-1")
	video := generateVideo(t)
	media := publishFile(t, author, api.MediaKindReel, video, nil)
	publishFile(t, author, api.MediaKindReel, video, nil)

	server.Advance(t, 25*time.Hour)

	require.Equal(t, []string{"clips/" + media.ID.String() + ".jpg", "clips/" + media.ID.String() + ".mp4"}, listFileKeys(t, server))
}
