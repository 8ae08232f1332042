// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/multitracer"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	uniqueViolationCode = "23505"
	deadlockCode        = "40P01"
	maxTransactionTries = 3
)

// Querier is what the pool and a transaction have in common.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// DB is the connection pool. Inside Transact, query through the Tx only: taking a second
// connection while holding one can exhaust the pool.
type DB struct {
	*pgxpool.Pool
}

// Tx is a transaction that can defer work until it has committed.
type Tx struct {
	pgx.Tx
	afterCommit []func(ctx context.Context)
}

// Open connects a pool of at most maxConnections to databaseURL. Each tracer sees every query.
func Open(ctx context.Context, databaseURL string, maxConnections int32, tracers ...pgx.QueryTracer) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = maxConnections
	if len(tracers) > 0 {
		config.ConnConfig.Tracer = multitracer.New(tracers...)
	}
	// Compiling a plan takes longer than any of this server's queries.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("open PostgreSQL pool: %w", err)
	}
	return &DB{Pool: pool}, nil
}

// Transact commits if run returns nil, and then calls the AfterCommit callbacks in order.
// It calls run again after a deadlock, so run must have no effect outside the transaction.
func (db *DB) Transact(ctx context.Context, run func(tx *Tx) error) error {
	for tryCount := 1; ; tryCount++ {
		tx := &Tx{}
		err := pgx.BeginFunc(ctx, db, func(started pgx.Tx) error {
			tx.Tx = started
			return run(tx)
		})
		if hasErrorCode(err, deadlockCode) && tryCount < maxTransactionTries {
			continue
		}
		if err != nil {
			return err
		}
		for _, callback := range tx.afterCommit {
			callback(context.WithoutCancel(ctx))
		}
		return nil
	}
}

// AfterCommit runs callback once the transaction has committed, even if its client has gone.
func (tx *Tx) AfterCommit(callback func(ctx context.Context)) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Lock serialises the transactions that pass the same key, until each ends.
func (tx *Tx) Lock(ctx context.Context, key string) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, key)
	return err
}

// ExecAll runs each statement with the same arguments, and stops at the first error.
func ExecAll(ctx context.Context, q Querier, statements []string, args ...any) error {
	for _, statement := range statements {
		if _, err := q.Exec(ctx, statement, args...); err != nil {
			return err
		}
	}
	return nil
}

// QueryRows returns every row of a query, converted by scan.
func QueryRows[T any](ctx context.Context, q Querier, scan pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := q.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// QueryOne returns the first row of a query, converted by scan, or pgx.ErrNoRows.
func QueryOne[T any](ctx context.Context, q Querier, scan pgx.RowToFunc[T], sql string, args ...any) (T, error) {
	rows, err := q.Query(ctx, sql, args...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, scan)
}

// IsUniqueViolation reports whether err broke a unique constraint.
func IsUniqueViolation(err error) bool {
	return hasErrorCode(err, uniqueViolationCode)
}

func hasErrorCode(err error, code string) bool {
	failure, isPostgres := errors.AsType[*pgconn.PgError](err)
	return isPostgres && failure.Code == code
}
