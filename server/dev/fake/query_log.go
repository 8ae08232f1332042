package fake

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/session"
)

// QueryLog is a pgx.QueryTracer that records the queries which handlers make for a member, and not
// those of authentication or background work.
type QueryLog struct {
	Outbox[pgx.TraceQueryStartData]
}

// TraceQueryStart records query.
func (l *QueryLog) TraceQueryStart(ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	if session.GetUserID(ctx) != uuid.Nil {
		l.add(query)
	}
	return ctx
}

// TraceQueryEnd does nothing.
func (*QueryLog) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
