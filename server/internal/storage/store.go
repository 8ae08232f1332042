// Package storage keeps files in a directory or an S3-compatible bucket, and serves them at signed URLs.
package storage

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.
	"gocloud.dev/gcerrors"

	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/secret"
)

// Store is the bucket. Keys are made by the server and hold only URL-safe characters.
type Store struct {
	*blob.Bucket
	clock clock.Clock
	key   secret.Key
}

// Open opens storageURL, which is file:///absolute/directory or a gocloud.dev s3:// URL.
func Open(ctx context.Context, storageURL string, clock clock.Clock, rootKey secret.Key) (*Store, error) {
	bucket, err := openBucket(ctx, storageURL)
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_URL: %w", err)
	}
	return &Store{Bucket: bucket, clock: clock, key: rootKey.Derive("file URLs")}, nil
}

func openBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	parsed, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	if parsed.Scheme == fileblob.Scheme {
		return fileblob.OpenBucket(parsed.Path, &fileblob.Options{CreateDir: true, NoTempDir: true, DirFileMode: 0o700})
	}
	return blob.OpenBucket(ctx, storageURL)
}

// Write stores a small file.
func (s *Store) Write(ctx context.Context, key, contentType string, content []byte) error {
	return s.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: contentType})
}

// DeleteOnCommit deletes files once the transaction that stops referring to them has committed.
func DeleteOnCommit(ctx context.Context, q database.Querier, keys ...string) error {
	_, err := q.Exec(ctx, `INSERT INTO file_deletions (key) SELECT unnest($1::text[])`, keys)
	return err
}

// DeleteUnlessKept schedules the deletion of files that are about to be written, so that a failed
// request leaves none behind. The transaction that refers to them calls Keep.
func (s *Store) DeleteUnlessKept(ctx context.Context, q database.Querier, keys ...string) error {
	_, err := q.Exec(ctx, `INSERT INTO file_deletions (key, delete_at) SELECT unnest($1::text[]), $2`,
		keys, s.clock.Now().Add(24*time.Hour))
	return err
}

// Keep cancels the deletion that DeleteUnlessKept scheduled.
func Keep(ctx context.Context, q database.Querier, keys ...string) error {
	_, err := q.Exec(ctx, `DELETE FROM file_deletions WHERE key = ANY($1)`, keys)
	return err
}

// GetDeletionDeadline returns the deadline that carries out scheduled deletions.
func (s *Store) GetDeletionDeadline() deadline.Deadline {
	return deadline.Deadline{Table: "file_deletions", Column: "delete_at", Handle: s.deleteFile}
}

func (s *Store) deleteFile(ctx context.Context, tx *database.Tx, deletionID uuid.UUID) error {
	var key string
	if err := tx.QueryRow(ctx, `DELETE FROM file_deletions WHERE id = $1 RETURNING key`, deletionID).Scan(&key); err != nil {
		return err
	}
	if err := s.Delete(ctx, key); gcerrors.Code(err) != gcerrors.NotFound {
		return err
	}
	return nil
}
