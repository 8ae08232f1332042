package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/billing/appstore"
	"ezwa/server/internal/billing/googleplay"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/clock"
)

// Stores are the stores whose purchases this server accepts.
type Stores struct {
	Verifiers map[api.BillingStore]receipt.Verifier
	// SandboxUserIDs are the members, such as App Review's account, whose free test purchases count.
	SandboxUserIDs []uuid.UUID
}

// Config holds the operator's store settings. A store whose file is not set sells nothing.
type Config struct {
	AppID          string      `env:"STORE_APP_ID" envDefault:"app.ezwa.mobile"`
	SandboxUserIDs []uuid.UUID `env:"STORE_SANDBOX_USER_IDS"`

	AppleRootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file"`
	AppleAppID           int64  `env:"APP_STORE_APP_APPLE_ID"`

	GoogleServiceAccountKey string `env:"GOOGLE_PLAY_KEY_FILE,file"`
	GooglePushAudience      string `env:"GOOGLE_PLAY_PUSH_AUDIENCE"`
	GooglePushEmail         string `env:"GOOGLE_PLAY_PUSH_EMAIL"`
}

// OpenStores builds the verifier of each configured store. It makes no request.
func (c Config) OpenStores(ctx context.Context, clock clock.Clock) (Stores, error) {
	stores := Stores{Verifiers: map[api.BillingStore]receipt.Verifier{}, SandboxUserIDs: c.SandboxUserIDs}
	if c.AppleRootCertificate != "" {
		verifier, err := appstore.NewVerifier(appstore.Config{
			RootCertificate: []byte(c.AppleRootCertificate), BundleID: c.AppID, AppAppleID: c.AppleAppID,
		})
		if err != nil {
			return Stores{}, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE and APP_STORE_APP_APPLE_ID: %w", err)
		}
		stores.Verifiers[api.BillingStoreApple] = verifier
	}
	if c.GoogleServiceAccountKey != "" {
		client, err := googleplay.NewClient(ctx, googleplay.Config{
			PackageName:       c.AppID,
			ServiceAccountKey: []byte(c.GoogleServiceAccountKey),
			PushAudience:      c.GooglePushAudience,
			PushEmail:         c.GooglePushEmail,
			APIURL:            "https://androidpublisher.googleapis.com",
			PushKeysURL:       "https://www.googleapis.com/oauth2/v3/certs",
			Now:               clock.Now,
		})
		if err != nil {
			return Stores{}, fmt.Errorf("GOOGLE_PLAY_KEY_FILE, GOOGLE_PLAY_PUSH_AUDIENCE and GOOGLE_PLAY_PUSH_EMAIL: %w", err)
		}
		stores.Verifiers[api.BillingStoreGoogle] = client
	}
	return stores, nil
}
