package main

import (
	"context"
	"errors"
	"os"

	"github.com/caarlos0/env/v11"

	"ezwa/server/internal/account"
	"ezwa/server/internal/app"
	"ezwa/server/internal/apple"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/gateway"
	"ezwa/server/internal/moderation"
	"ezwa/server/internal/notification"
)

// loadAdapters reports every missing variable at once.
func loadAdapters(ctx context.Context) (app.Adapters, error) {
	var adapters app.Adapters
	err := errors.Join(
		loadGateways(&adapters),
		loadApple(ctx, &adapters),
		loadMailer(&adapters),
		env.Parse(&adapters.LiveKit),
		loadStores(ctx, &adapters),
	)
	return adapters, err
}

func parseSettings[T any](prefix string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Prefix: prefix})
}

func loadGateways(adapters *app.Adapters) error {
	sms, smsErr := parseSettings[gateway.Client]("SMS_GATEWAY_")
	pushes, pushErr := parseSettings[gateway.Client]("PUSH_GATEWAY_")
	adapters.SMS, adapters.Pushes = account.SMSGateway{Client: sms}, notification.PushGateway{Client: pushes}
	return errors.Join(smsErr, pushErr)
}

func loadApple(ctx context.Context, adapters *app.Adapters) error {
	if os.Getenv("APPLE_KEY_ID") == "" {
		return nil
	}
	config, err := parseSettings[apple.Config]("APPLE_")
	if err == nil {
		adapters.Apple, err = apple.NewClient(ctx, apple.Issuer, config, clock.System{})
	}
	return err
}

func loadMailer(adapters *app.Adapters) (err error) {
	if os.Getenv("SMTP_HOST") != "" {
		adapters.Mailer, err = parseSettings[moderation.SMTPMailer]("SMTP_")
	}
	return err
}
