// Package devdatabase creates and drops the databases of the dev server, the tests and the benchmarks.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"ezwa/server/internal/platform"
)

// The local defaults of DATABASE_URL and REDIS_URL. Without a user name, PostgreSQL's own
// defaults apply: PGUSER, or else the operating system's user.
const (
	DefaultURL      = "postgres://127.0.0.1:5432/ezwa_dev"
	DefaultRedisURL = "redis://127.0.0.1:6379"
)

// GetRedisURL returns REDIS_URL or its default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), DefaultRedisURL)
}

// NewTemporaryURL names a database that does not exist yet, on the server of DATABASE_URL.
func NewTemporaryURL(purpose string) (string, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), DefaultURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/ezwa_" + purpose + "_" + strings.ToLower(rand.Text()[:12])
	return parsed.String(), nil
}

// RunOnServer calls run with a connection to the maintenance database beside databaseURL's, and the
// name of databaseURL's own.
func RunOnServer(ctx context.Context, databaseURL string, run func(connection *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("PostgreSQL is not reachable at %s:%d as %q; start it or set DATABASE_URL: %w", config.Host, config.Port, config.User, err)
	}
	return errors.Join(run(connection, name), connection.Close(ctx))
}

// CreateIfMissing creates the database with a locale in which Arabic can be searched.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return RunOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		if err := connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists); err != nil || exists {
			return err
		}
		create := `CREATE DATABASE ` + pgx.Identifier{name}.Sanitize() + ` TEMPLATE template0 ENCODING 'UTF8' LC_COLLATE 'C' LC_CTYPE `
		if _, err := connection.Exec(ctx, create+`'C.UTF-8'`); err == nil {
			return nil
		}
		// macOS has no C.UTF-8 locale.
		_, err := connection.Exec(ctx, create+`'en_US.UTF-8'`)
		return err
	})
}

// Drop removes the database and its Redis keys.
func Drop(ctx context.Context, databaseURL, redisURL string) error {
	return RunOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, `DROP DATABASE IF EXISTS `+pgx.Identifier{name}.Sanitize()+` WITH (FORCE)`)
		return errors.Join(err, DeleteRedisKeys(ctx, redisURL, platform.GetRedisKeyPrefix(name)))
	})
}

// DeleteRedisKeys removes one deployment's keys, including those that asynq keeps for its queues.
func DeleteRedisKeys(ctx context.Context, redisURL, keyPrefix string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	err = client.Eval(ctx, `
		for _, key in ipairs(redis.call('KEYS', '*' .. ARGV[1] .. '*')) do redis.call('DEL', key) end
		for _, queue in ipairs(redis.call('SMEMBERS', 'asynq:queues')) do
			if string.find(queue, ARGV[1], 1, true) then redis.call('SREM', 'asynq:queues', queue) end
		end
		return 0`, nil, keyPrefix).Err()
	return errors.Join(err, client.Close())
}
