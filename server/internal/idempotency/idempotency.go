// Package idempotency makes a retried creating request return the resource of its first attempt.
// The key commits together with the resource, so no crash can separate them.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
)

// Create calls insert in a transaction with a new id, and returns that id. If the viewer has used key
// with an equal request, it returns the earlier id instead. request is any value that encodes as JSON,
// usually the generated request object.
func Create(
	ctx context.Context, db *database.DB, key *string, request any,
	insert func(tx *database.Tx, id uuid.UUID) error,
) (uuid.UUID, error) {
	newID, err := uuid.NewV7()
	if err != nil {
		return uuid.Nil, err
	}
	resourceID := newID
	err = db.Transact(ctx, func(tx *database.Tx) error {
		if key != nil {
			if resourceID, err = claimKey(ctx, tx, *key, request, newID); err != nil || resourceID != newID {
				return err
			}
		}
		return insert(tx, newID)
	})
	return resourceID, err
}

// claimKey binds key to newID, or returns the id that key is already bound to.
func claimKey(ctx context.Context, tx *database.Tx, key string, request any, newID uuid.UUID) (uuid.UUID, error) {
	encoded, err := json.Marshal(request)
	if err != nil {
		return uuid.Nil, err
	}
	fingerprint := sha256.Sum256(fmt.Appendf(encoded, "%T", request))
	var resourceID uuid.UUID
	var storedFingerprint []byte
	err = tx.QueryRow(ctx, `
		INSERT INTO idempotency_keys (user_id, key, fingerprint, resource_id) VALUES ($1, $2, $3, $4)
		ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
		RETURNING resource_id, fingerprint`, session.GetUserID(ctx), key, fingerprint[:], newID,
	).Scan(&resourceID, &storedFingerprint)
	if err == nil && !bytes.Equal(storedFingerprint, fingerprint[:]) {
		return uuid.Nil, apperror.Invalid("Idempotency-Key", api.ErrorCodeIdempotencyKeyReused, "key %q was used for a different request", key)
	}
	return resourceID, err
}

// DeleteExpired forgets the keys that are older than any draft a phone would still retry.
func DeleteExpired(ctx context.Context, q database.Querier) error {
	_, err := q.Exec(ctx, `DELETE FROM idempotency_keys WHERE created_at < now() - interval '30 days'`)
	return err
}
