package devserver

import (
	"log/slog"
	"maps"
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"ezwa/server/dev/devdatabase"
	"ezwa/server/internal/app"
)

// Config is the app's settings and the dev server's own.
type Config struct {
	App           app.Config
	LiveKit       LiveKitConfig
	PreviewOrigin string     `env:"PREVIEW_ORIGIN" envDefault:"http://127.0.0.1:8081"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// PushGatewayURL, if set, receives pushes in place of the fake.
	PushGatewayURL string `env:"PUSH_GATEWAY_URL"`
}

// LoadConfig reads environment over the local defaults.
func LoadConfig(environment map[string]string) (Config, error) {
	storageDirectory, err := filepath.Abs("storage")
	if err != nil {
		return Config{}, err
	}
	settings := map[string]string{
		"DATABASE_URL":    devdatabase.DefaultURL,
		"REDIS_URL":       devdatabase.DefaultRedisURL,
		"STORAGE_URL":     "file://" + filepath.ToSlash(storageDirectory),
		"SECRET_KEY":      "development only: the release server has no default",
		"PUBLIC_URL":      "https://ezwa.example",
		"MEMBERSHIP_MODE": "open",
	}
	maps.Copy(settings, environment)
	return env.ParseAsWithOptions[Config](env.Options{Environment: settings})
}
