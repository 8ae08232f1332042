package account

import (
	"context"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/session"
	"ezwa/server/internal/storage"
)

const avatarSide = 384

// SetAvatar stores the centre square of the uploaded image.
func (s *Service) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	if err := refuseBanned(session.GetViewer(ctx)); err != nil {
		return nil, err
	}
	file, err := httpapi.FindPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	picture, err := imagestore.Decode(ctx, file, imagestore.MaxSide)
	if err != nil {
		return nil, err
	}
	key := "avatars/" + uuid.NewString() + ".jpg"
	if err := s.Files.DeleteUnlessKept(ctx, s.DB, key); err != nil {
		return nil, err
	}
	if err := s.Images.WriteJPEG(ctx, key, imaging.Fill(picture, avatarSide, avatarSide, imaging.Center, imaging.CatmullRom)); err != nil {
		return nil, err
	}
	user, err := s.changeOwnAvatar(ctx, &key)
	return api.SetAvatar200JSONResponse(user), err
}

// DeleteAvatar returns the viewer to initials.
func (s *Service) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	user, err := s.changeOwnAvatar(ctx, nil)
	return api.DeleteAvatar200JSONResponse(user), err
}

func (s *Service) changeOwnAvatar(ctx context.Context, key *string) (api.User, error) {
	userID := session.GetUserID(ctx)
	if err := s.DB.Transact(ctx, func(tx *database.Tx) error { return ReplaceAvatar(ctx, tx, userID, key) }); err != nil {
		return api.User{}, err
	}
	return s.LoadUser(ctx, s.DB, userID)
}

// ReplaceAvatar points a member's avatar at key, or at nothing, and deletes the previous file.
func ReplaceAvatar(ctx context.Context, tx *database.Tx, userID uuid.UUID, key *string) error {
	previousKey, err := database.QueryOne(ctx, tx, pgx.RowTo[*string], `SELECT avatar_key FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET avatar_key = $2 WHERE id = $1`, userID, key); err != nil {
		return err
	}
	if key != nil {
		if err := storage.Keep(ctx, tx, *key); err != nil {
			return err
		}
	}
	if previousKey == nil {
		return nil
	}
	return storage.DeleteOnCommit(ctx, tx, *previousKey)
}
