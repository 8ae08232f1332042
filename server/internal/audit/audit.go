// Package audit records what admins do.
package audit

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
)

// Log is the audit log.
type Log struct {
	Clock clock.Clock
}

// Record notes that the viewer took action on a resource. subject is the resource's title or name.
func (l Log) Record(ctx context.Context, tx *database.Tx, action api.AuditAction, subjectID uuid.UUID, subject string) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_entries (admin_id, action, subject_id, subject, created_at) VALUES ($1, $2, $3, $4, $5)`,
		session.GetUserID(ctx), action, subjectID, subject, l.Clock.Now())
	return err
}
