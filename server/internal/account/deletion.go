package account

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
)

// DeleteMe erases the viewer's personal data in every feature, and leaves an anonymous users row.
func (s *Service) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	userID := session.GetUserID(ctx)
	return api.DeleteMe204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := s.releaseIdentity(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.OnAccountDeletion.Run(ctx, tx, userID); err != nil {
			return err
		}
		if err := ReplaceAvatar(ctx, tx, userID, nil); err != nil {
			return err
		}
		if err := s.anonymizeUser(ctx, tx, userID); err != nil {
			return err
		}
		return s.Hub.DisconnectUser(ctx, tx, userID)
	})
}

// releaseIdentity queues the Apple revocation, and remembers a banned identity so that deleting the
// account does not lift the ban.
func (s *Service) releaseIdentity(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	var identity, refreshToken *string
	var isBanned bool
	err := tx.QueryRow(ctx, `
		SELECT coalesce(phone, apple_subject), apple_refresh_token, is_banned FROM users WHERE id = $1 FOR NO KEY UPDATE`,
		userID).Scan(&identity, &refreshToken, &isBanned)
	if err != nil {
		return err
	}
	if isBanned && identity != nil {
		if _, err := tx.Exec(ctx, `INSERT INTO banned_identities VALUES ($1) ON CONFLICT DO NOTHING`, s.digestIdentity(*identity)); err != nil {
			return err
		}
	}
	if refreshToken == nil {
		return nil
	}
	if s.apple != nil {
		s.Jobs.EnqueueOnCommit(tx, revocationJobName, userID)
	}
	_, err = tx.Exec(ctx, `INSERT INTO apple_revocations (id, refresh_token) VALUES ($1, $2)`, userID, refreshToken)
	return err
}

func (s *Service) anonymizeUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	err := database.ExecAll(ctx, tx, []string{
		`DELETE FROM sessions WHERE user_id = $1`,
		`DELETE FROM idempotency_keys WHERE user_id = $1`,
		`DELETE FROM reputation_events WHERE user_id = $1`,
		`UPDATE images SET expires_at = '-infinity' WHERE owner_id = $1 AND expires_at IS NOT NULL`,
	}, userID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE users SET
			phone = NULL, apple_subject = NULL, apple_refresh_token = NULL, display_name = '', lineage = '',
			role = 'member', branch_node_id = NULL, show_in_tree = false, reputation = 0, plus_expires_at = NULL,
			app_version = '', deleted_at = $2
		WHERE id = $1`, userID, s.Clock.Now())
	return err
}
