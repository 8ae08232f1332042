package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"ezwa/server/migrations"
)

// Migrate applies the migrations that the database at databaseURL lacks.
func Migrate(databaseURL string) error {
	migrator, err := newMigrator(databaseURL)
	if err != nil {
		return err
	}
	err = migrator.Up()
	if errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	sourceErr, databaseErr := migrator.Close()
	return errors.Join(err, sourceErr, databaseErr)
}

func newMigrator(databaseURL string) (*migrate.Migrate, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, err
	}
	connection := stdlib.OpenDB(*config.ConnConfig)
	driver, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), connection.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}

// CheckLocale fails if the database cannot index Arabic text, in which case search would match nothing.
func (db *DB) CheckLocale(ctx context.Context) error {
	var trigramCount int
	if err := db.QueryRow(ctx, `SELECT cardinality(show_trgm('قبيلة'))`).Scan(&trigramCount); err != nil {
		return fmt.Errorf("check the database locale: %w", err)
	}
	if trigramCount == 0 {
		return errors.New("the database's LC_CTYPE does not classify Arabic letters: create it with a UTF-8 locale")
	}
	return nil
}
