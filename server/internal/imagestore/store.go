// Package imagestore stores uploaded images, resized and without metadata.
package imagestore

import (
	"context"
	"image"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/session"
	"ezwa/server/internal/storage"
)

const (
	// MaxSide is the longest side of a stored image, in pixels.
	MaxSide       = 1920
	thumbnailSide = 640
	// unattachedLifetime is how long a draft can keep an image that nothing published refers to.
	unattachedLifetime = 30 * 24 * time.Hour
)

// Row is an images row as ROW(id, width, height).
type Row struct {
	ID     uuid.UUID
	Width  int
	Height int
}

// Store keeps images and their thumbnails.
type Store struct {
	db    *database.DB
	files *storage.Store
	clock clock.Clock
}

// NewStore returns a store that writes to files.
func NewStore(db *database.DB, files *storage.Store, clock clock.Clock) *Store {
	return &Store{db: db, files: files, clock: clock}
}

func getKeys(id uuid.UUID) (imageKey, thumbnailKey string) {
	return "images/" + id.String() + ".jpg", "images/" + id.String() + "-thumb.jpg"
}

// WriteJPEG stores picture under key.
func (s *Store) WriteJPEG(ctx context.Context, key string, picture image.Image) error {
	encoded, err := encodeJPEG(picture)
	if err != nil {
		return err
	}
	return s.files.Write(ctx, key, "image/jpeg", encoded)
}

// Insert stores a decoded picture as the viewer's image. It expires unless Attach is called.
func (s *Store) Insert(ctx context.Context, tx *database.Tx, id uuid.UUID, picture image.Image) error {
	size := picture.Bounds().Size()
	_, err := tx.Exec(ctx, `INSERT INTO images (id, owner_id, width, height, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		id, session.GetUserID(ctx), size.X, size.Y, s.clock.Now().Add(unattachedLifetime))
	if err != nil {
		return err
	}
	imageKey, thumbnailKey := getKeys(id)
	if err := s.WriteJPEG(ctx, imageKey, picture); err != nil {
		return err
	}
	return s.WriteJPEG(ctx, thumbnailKey, imaging.Fit(picture, thumbnailSide, thumbnailSide, imaging.CatmullRom))
}

// GetOwn returns an image that the viewer uploaded.
func (s *Store) GetOwn(ctx context.Context, id uuid.UUID) (api.Image, error) {
	var row Row
	err := s.db.QueryRow(ctx, `SELECT ROW(id, width, height) FROM images WHERE id = $1 AND owner_id = $2`,
		id, session.GetUserID(ctx)).Scan(&row)
	return s.Present(row), apperror.ReplaceNoRows(err, "image %s does not exist", id)
}

// Present signs the URLs of row.
func (s *Store) Present(row Row) api.Image {
	imageKey, thumbnailKey := getKeys(row.ID)
	return api.Image{
		ID: row.ID, URL: s.files.SignURL(imageKey), ThumbURL: s.files.SignURL(thumbnailKey), Width: row.Width, Height: row.Height,
	}
}

// Attach keeps imageIDs for a resource that had previousIDs, and deletes the images that it no longer
// has. Each new image must be an unattached upload of the viewer's.
func (s *Store) Attach(ctx context.Context, tx *database.Tx, imageIDs, previousIDs []uuid.UUID) error {
	if len(imageIDs)+len(previousIDs) == 0 {
		return nil
	}
	if _, err := tx.Exec(ctx, `UPDATE images SET expires_at = $2 WHERE id = ANY($1)`, previousIDs, s.clock.Now()); err != nil {
		return err
	}
	attached, err := tx.Exec(ctx, `
		UPDATE images SET expires_at = NULL
		WHERE id = ANY($1) AND expires_at IS NOT NULL AND (owner_id = $3 OR id = ANY($2))`,
		imageIDs, previousIDs, session.GetUserID(ctx))
	if err == nil && int(attached.RowsAffected()) != len(imageIDs) {
		return apperror.Invalid("imageIds", api.ErrorCodeUnknownImage, "imageIds holds an id that is not an unused upload of this member")
	}
	return err
}

// GetExpiryDeadline returns the deadline that deletes unattached images.
func (s *Store) GetExpiryDeadline() deadline.Deadline {
	return deadline.Deadline{Table: "images", Column: "expires_at", Handle: deleteImage}
}

func deleteImage(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM images WHERE id = $1`, id); err != nil {
		return err
	}
	imageKey, thumbnailKey := getKeys(id)
	return storage.DeleteOnCommit(ctx, tx, imageKey, thumbnailKey)
}
