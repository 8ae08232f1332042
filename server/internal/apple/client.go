// Package apple verifies Sign in with Apple tokens and revokes them.
package apple

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"ezwa/server/internal/clock"
)

// Issuer is Apple's OpenID issuer and the origin of its token endpoints.
const Issuer = "https://appleid.apple.com"

const requestTimeout = 10 * time.Second

// ErrRefused means that a token or code is not valid, as opposed to Apple being unreachable.
var ErrRefused = errors.New("the Apple credential was refused")

// Config identifies the app to Apple.
type Config struct {
	BundleID   string `env:"BUNDLE_ID,notEmpty"`
	TeamID     string `env:"TEAM_ID,notEmpty"`
	KeyID      string `env:"KEY_ID,notEmpty"`
	PrivateKey string `env:"PRIVATE_KEY_FILE,file,notEmpty"`
}

// Identity is what an identity token proves.
type Identity struct {
	Subject string
	Nonce   string
}

// Client talks to one issuer.
type Client struct {
	issuer     string
	config     Config
	privateKey *ecdsa.PrivateKey
	verifier   *oidc.IDTokenVerifier
	http       *http.Client
	clock      clock.Clock
}

// NewClient returns a client for issuer. It fetches the issuer's keys on first use.
func NewClient(ctx context.Context, issuer string, config Config, clock clock.Clock) (*Client, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse the Sign in with Apple private key: %w", err)
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	keys := oidc.NewRemoteKeySet(oidc.ClientContext(ctx, httpClient), issuer+"/auth/keys")
	return &Client{
		issuer: issuer, config: config, privateKey: privateKey, http: httpClient, clock: clock,
		verifier: oidc.NewVerifier(issuer, keys, &oidc.Config{ClientID: config.BundleID, Now: clock.Now}),
	}, nil
}

// VerifyIdentity checks the token's signature, issuer, audience and expiry. The caller checks the nonce.
func (c *Client) VerifyIdentity(ctx context.Context, identityToken string) (Identity, error) {
	token, err := c.verifier.Verify(ctx, identityToken)
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrRefused, err)
	}
	return Identity{Subject: token.Subject, Nonce: token.Nonce}, nil
}

// ExchangeCode returns the refresh token that account deletion must revoke.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	clientSecret, err := c.createClientSecret()
	if err != nil {
		return "", err
	}
	config := oauth2.Config{
		ClientID: c.config.BundleID, ClientSecret: clientSecret,
		Endpoint: oauth2.Endpoint{TokenURL: c.issuer + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := config.Exchange(oidc.ClientContext(ctx, c.http), authorizationCode)
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal && refusal.ErrorCode == "invalid_grant" {
		return "", fmt.Errorf("%w: %w", ErrRefused, err)
	}
	if err != nil {
		return "", fmt.Errorf("exchange the authorization code: %w", err)
	}
	return token.RefreshToken, nil
}

// RevokeToken ends the app's link to the member's Apple account.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	clientSecret, err := c.createClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id": {c.config.BundleID}, "client_secret": {clientSecret},
		"token": {refreshToken}, "token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.issuer+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.http.Do(request)
	if err != nil {
		return err
	}
	if response.StatusCode != http.StatusOK {
		err = fmt.Errorf("revoke the refresh token: status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}

func (c *Client) createClientSecret() (string, error) {
	now := c.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID, "sub": c.config.BundleID, "aud": c.issuer,
		"iat": now.Unix(), "exp": now.Add(5 * time.Minute).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
