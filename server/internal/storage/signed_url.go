package storage

import (
	"crypto/subtle"
	"encoding/base64"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"gocloud.dev/gcerrors"

	"ezwa/server/internal/apperror"
)

// RoutePattern is where ServeFile is mounted.
const RoutePattern = "GET /files/{key...}"

// SignURL returns a relative URL that stays the same for a day, so that phones can cache the file,
// and works for one day more.
func (s *Store) SignURL(key string) string {
	const day = 24 * time.Hour
	return s.SignURLUntil(key, s.clock.Now().Truncate(day).Add(2*day))
}

// SignOptionalURL is SignURL for a nullable key column.
func (s *Store) SignOptionalURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new(s.SignURL(*key))
}

// SignURLUntil returns a relative URL that stops working at expiresAt.
func (s *Store) SignURLUntil(key string, expiresAt time.Time) string {
	expires := strconv.FormatInt(expiresAt.Unix(), 10)
	return "/files/" + key + "?expires=" + expires + "&signature=" + s.computeSignature(key, expires)
}

func (s *Store) computeSignature(key, expires string) string {
	return base64.RawURLEncoding.EncodeToString(s.key.Sign(expires + ":" + key))
}

// ServeFile answers a signed URL, with support for range requests.
func (s *Store) ServeFile(w http.ResponseWriter, r *http.Request) error {
	key, query := r.PathValue("key"), r.URL.Query()
	expiresAt, err := strconv.ParseInt(query.Get("expires"), 10, 64)
	remainingSeconds := expiresAt - s.clock.Now().Unix()
	expectedSignature := s.computeSignature(key, query.Get("expires"))
	if err != nil || remainingSeconds <= 0 || subtle.ConstantTimeCompare([]byte(query.Get("signature")), []byte(expectedSignature)) != 1 {
		return apperror.NotFound("the file URL is invalid or has expired")
	}
	reader, err := s.NewReader(r.Context(), key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return apperror.NotFound("file %q does not exist", key)
	}
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", reader.ContentType())
	w.Header().Set("Cache-Control", fmt.Sprintf("private, max-age=%d, immutable", remainingSeconds))
	http.ServeContent(w, r, "", reader.ModTime(), reader)
	return reader.Close()
}
