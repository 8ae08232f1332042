package platform

import (
	"fmt"
	"time"
	_ "time/tzdata" // TIME_ZONE must resolve on a machine that has no zone database.

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
)

const minSecretLength = 32

// Config holds the settings that every feature shares.
type Config struct {
	DatabaseURL         string                  `env:"DATABASE_URL,notEmpty"`
	DatabaseConnections int32                   `env:"DATABASE_CONNECTIONS" envDefault:"20"`
	RedisURL            string                  `env:"REDIS_URL,notEmpty"`
	StorageURL          string                  `env:"STORAGE_URL,notEmpty"`
	Secret              string                  `env:"SECRET_KEY,notEmpty"`
	PublicURL           string                  `env:"PUBLIC_URL,notEmpty"`
	MembershipMode      api.TribeMembershipMode `env:"MEMBERSHIP_MODE,notEmpty"`
	TimeZone            string                  `env:"TIME_ZONE" envDefault:"Asia/Riyadh"`
	TrustedProxyCount   int                     `env:"TRUSTED_PROXY_COUNT" envDefault:"0"`
	// QueryTracers see every SQL query.
	QueryTracers []pgx.QueryTracer `env:"-"`
}

func (c Config) validate() error {
	if len(c.Secret) < minSecretLength {
		return fmt.Errorf("SECRET_KEY has %d characters; the minimum is %d", len(c.Secret), minSecretLength)
	}
	if !c.MembershipMode.Valid() {
		return fmt.Errorf("MEMBERSHIP_MODE is %q; expected \"open\" or \"approval\"", c.MembershipMode)
	}
	return nil
}

func (c Config) loadTimeZone() (*time.Location, error) {
	zone, err := time.LoadLocation(c.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("TIME_ZONE: %w", err)
	}
	return zone, nil
}
