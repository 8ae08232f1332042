package testserver

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

// NewMediaUpload returns the body of POST /media.
func NewMediaUpload(kind api.MediaKind, content []byte, fields map[string]string) client.Upload {
	allFields := map[string]string{"kind": string(kind)}
	maps.Copy(allFields, fields)
	return client.Upload{Fields: allFields, FileName: "clip.mp4", Content: content}
}

// WaitForProcessing returns an upload once it is ready or has failed.
func (m *Member) WaitForProcessing(t *testing.T, mediaID uuid.UUID) api.Media {
	t.Helper()
	var media api.Media
	WaitUntil(t, "the upload is processed", func() bool {
		media = Get[api.Media](t, m, "/media/"+mediaID.String())
		return media.Status != api.MediaStatusProcessing
	})
	return media
}

// InsertClip adds a ready reel or story without files, for a test that has no use for ffmpeg.
func (s *Server) InsertClip(t *testing.T, author *Member, kind api.ClipKind) uuid.UUID {
	t.Helper()
	return QueryValue[uuid.UUID](t, s, `
		INSERT INTO clips (id, author_id, kind, status, source_key, overlay, duration_seconds, created_at, expires_at)
		VALUES (gen_random_uuid(), $1, $2, 'ready', 'uploads/none', '{"filter": "original", "layers": []}', 5, $3,
			CASE WHEN $2 = 'story' THEN $3::timestamptz + interval '24 hours' END)
		RETURNING id`, author.ID, kind, s.Clock.Now())
}
