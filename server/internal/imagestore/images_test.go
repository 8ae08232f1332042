package imagestore_test

import (
	"bytes"
	"image"
	"image/color"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

// exifSegment holds orientation 6 (turn clockwise) and a GPS directory with latitude 10° N.
const exifSegment = "\xff\xe1\x00\x64Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" +
	"\x00\x02\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x02\x00\x05\x00\x00\x00\x03\x00\x00\x00\x44\x00\x00\x00\x00" +
	"\x00\x00\x00\x0a\x00\x00\x00\x01\x00\x00\x00\x00\x00\x00\x00\x01\x00\x00\x00\x00\x00\x00\x00\x01"

func encodeImage(t *testing.T, width, height int, fill color.Color, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, imaging.New(width, height, fill), format))
	return encoded.Bytes()
}

// createPhoto returns a JPEG as a phone held upright saves it: on its side, with EXIF.
func createPhoto(t *testing.T, width, height int) []byte {
	t.Helper()
	plain := encodeImage(t, width, height, color.Black, imaging.JPEG)
	return slices.Concat(plain[:2], []byte(exifSegment), plain[2:])
}

func newUpload(content []byte) client.Upload {
	return client.Upload{Fields: map[string]string{"kind": "image"}, FileName: "avatar.jpg", Content: content}
}

func uploadImage(t *testing.T, member *testserver.Member, content []byte) api.Media {
	t.Helper()
	return testserver.Post[api.Media](t, member, "/media", newUpload(content))
}

func downloadImage(t *testing.T, server *testserver.Server, fileURL string) image.Image {
	t.Helper()
	picture, err := imaging.Decode(bytes.NewReader(server.Guest.Request(t, http.MethodGet, fileURL, nil).Body))
	require.NoError(t, err)
	return picture
}

func publishWithImage(t *testing.T, admin *testserver.Member, imageID uuid.UUID) client.Response {
	t.Helper()
	return admin.Request(t, http.MethodPost, "/news", testserver.Object{"type": "news", "title": "خبر", "body": "نص", "imageIds": []uuid.UUID{imageID}})
}

func TestPhotoIsTurnedUprightAndResized(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	stored := uploadImage(t, server.CreateMember(t), createPhoto(t, 2400, 100))

	require.Equal(t, image.Pt(80, 1920), downloadImage(t, server, *stored.ImageURL).Bounds().Size())
}

func TestNoVariantKeepsMetadata(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, photo := server.CreateMember(t), createPhoto(t, 80, 60)

	stored := uploadImage(t, member, photo)
	user := testserver.Call[api.User](t, member, http.MethodPut, "/me/avatar", newUpload(photo))

	for _, fileURL := range []string{*stored.ImageURL, *stored.ThumbURL, *user.AvatarURL} {
		response := server.Guest.Request(t, http.MethodGet, fileURL, nil)
		require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
		require.NotContains(t, string(response.Body), "Exif")
	}
}

func TestHEICUnderAJPEGNameIsUnsupported(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	heic := []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

	response := server.CreateMember(t).Request(t, http.MethodPut, "/me/avatar", newUpload(heic))

	require.Equal(t, http.StatusUnsupportedMediaType, response.Status)
	require.Equal(t, api.ErrorCodeUnsupportedImage, response.ErrorCode)
}

func TestTransparentPNGGetsAWhiteBackground(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	stored := uploadImage(t, server.CreateMember(t), encodeImage(t, 8, 8, color.Transparent, imaging.PNG))

	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(downloadImage(t, server, *stored.ImageURL).At(4, 4)))
}

func TestImageWithTooManyPixelsIsRefusedFromItsHeader(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	header := []byte("GIF89a\xff\xff\xff\xff\x00\x00\x00")

	require.Equal(t, api.ErrorCodeImageTooLarge, server.CreateMember(t).Request(t, http.MethodPost, "/media", newUpload(header)).ErrorCode)
}

func TestFileURLWithAnotherExpiryIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stored := uploadImage(t, server.CreateMember(t), createPhoto(t, 8, 8))

	extended := strings.Replace(*stored.ImageURL, "expires=", "expires=9", 1)

	require.Equal(t, http.StatusNotFound, server.Guest.Request(t, http.MethodGet, extended, nil).Status)
}

func TestFileURLExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stored := uploadImage(t, server.CreateMember(t), createPhoto(t, 8, 8))

	server.Advance(t, 48*time.Hour)

	require.Equal(t, http.StatusNotFound, server.Guest.Request(t, http.MethodGet, *stored.ImageURL, nil).Status)
}

func TestPublishedImageOutlivesTheDraftLifetime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	publishWithImage(t, admin, uploadImage(t, admin, createPhoto(t, 8, 4)).ID)

	server.Advance(t, 31*24*time.Hour)

	item := testserver.Get[api.NewsPage](t, admin, "/news").Items[0]
	require.Equal(t, image.Pt(4, 8), downloadImage(t, server, item.ImageUrls[0]).Bounds().Size())
}

func TestDeletedNewsTakesItsImageFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	stored := uploadImage(t, admin, createPhoto(t, 8, 8))
	item := testserver.Decode[api.NewsItem](t, publishWithImage(t, admin, stored.ID).Body)

	admin.RequireSuccess(t, http.MethodDelete, "/news/"+item.ID.String(), nil)
	server.Advance(t, 0)

	require.Equal(t, http.StatusNotFound, server.Guest.Request(t, http.MethodGet, *stored.ImageURL, nil).Status)
}

func TestAnotherMembersUploadCannotBePublished(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stored := uploadImage(t, server.CreateMember(t), createPhoto(t, 8, 8))

	require.Equal(t, api.ErrorCodeUnknownImage, publishWithImage(t, server.CreateAdmin(t), stored.ID).ErrorCode)
}
