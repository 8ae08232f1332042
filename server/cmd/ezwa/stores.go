package main

import (
	"context"

	"ezwa/server/internal/app"
	"ezwa/server/internal/billing"
	"ezwa/server/internal/clock"
)

func loadStores(ctx context.Context, adapters *app.Adapters) error {
	config, err := parseSettings[billing.Config]("")
	if err == nil {
		adapters.Stores, err = config.OpenStores(ctx, clock.System{})
	}
	return err
}
