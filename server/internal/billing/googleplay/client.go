// Package googleplay verifies purchases and real-time notifications with the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"ezwa/server/internal/billing/receipt"
)

const (
	publisherScope   = "https://www.googleapis.com/auth/androidpublisher"
	pushTokenIssuer  = "https://accounts.google.com"
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 4 << 20
)

// Config identifies the app, its service account and its Pub/Sub push subscription.
type Config struct {
	PackageName string
	// ServiceAccountKey is the JSON key file of a service account with access to the app's orders.
	ServiceAccountKey []byte
	// PushAudience and PushEmail are the audience and service account of the push subscription.
	PushAudience string
	PushEmail    string
	APIURL       string
	PushKeysURL  string
	Now          func() time.Time
}

// Client implements receipt.Verifier, receipt.Acknowledger and receipt.RefundLister for Google Play.
type Client struct {
	config       Config
	httpClient   *http.Client
	pushVerifier *oidc.IDTokenVerifier
}

// NewClient returns a Client that makes no request until it is used.
func NewClient(ctx context.Context, config Config) (*Client, error) {
	if config.PackageName == "" || config.PushAudience == "" || config.PushEmail == "" {
		return nil, errors.New("the Google Play client needs PackageName, PushAudience and PushEmail")
	}
	var key struct {
		ClientEmail string `json:"client_email"`
		PrivateKey  string `json:"private_key"`
		TokenURI    string `json:"token_uri"`
	}
	if err := json.Unmarshal(config.ServiceAccountKey, &key); err != nil {
		return nil, fmt.Errorf("parse the Google Play service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("the Google Play service account key lacks client_email, private_key or token_uri")
	}
	ctx = context.WithValue(ctx, oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	credentials := jwt.Config{
		Email:      key.ClientEmail,
		PrivateKey: []byte(key.PrivateKey),
		TokenURL:   key.TokenURI,
		Scopes:     []string{publisherScope},
	}
	pushKeys := oidc.NewRemoteKeySet(ctx, config.PushKeysURL)
	return &Client{
		config:       config,
		httpClient:   credentials.Client(ctx),
		pushVerifier: oidc.NewVerifier(pushTokenIssuer, pushKeys, &oidc.Config{ClientID: config.PushAudience, Now: config.Now}),
	}, nil
}

// callAPI requests an escaped path under the app's purchases and returns the response body.
// Its errors omit the URL, which contains the purchase token.
func (c *Client) callAPI(ctx context.Context, method, path string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	address := c.config.APIURL + "/androidpublisher/v3/applications/" + url.PathEscape(c.config.PackageName) + "/purchases/" + path
	request, err := http.NewRequestWithContext(ctx, method, address, nil)
	if err != nil {
		return nil, fmt.Errorf("build the Google Play request: %w", errors.Unwrap(err))
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call Google Play: %w", errors.Unwrap(err))
	}
	body, readErr := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err := errors.Join(readErr, response.Body.Close()); err != nil {
		return nil, fmt.Errorf("read the Google Play response: %w", err)
	}
	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return body, nil
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, fmt.Errorf("%w: Google Play returned status %d", receipt.ErrInvalid, response.StatusCode)
	default:
		return nil, fmt.Errorf("call Google Play: status %d", response.StatusCode)
	}
}

func (c *Client) getJSON(ctx context.Context, path string, result any) error {
	body, err := c.callAPI(ctx, http.MethodGet, path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("decode the Google Play response: %w", err)
	}
	return nil
}
