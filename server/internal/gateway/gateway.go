// Package gateway posts JSON to an HTTP service that the operator runs, such as the SMS and push gateways.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"
)

const (
	requestTimeout   = 15 * time.Second
	maxResponseBytes = 1 << 20
)

// Client is a gateway's address and bearer token.
type Client struct {
	URL   string `env:"URL,notEmpty"`
	Token string `env:"TOKEN,notEmpty"`
}

// Post sends request and returns the body of a 2xx response.
func (c Client) Post(ctx context.Context, request any) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	encoded, err := json.Marshal(request)
	if err != nil {
		return nil, err
	}
	outgoing, err := http.NewRequestWithContext(ctx, http.MethodPost, c.URL, bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	outgoing.Header.Set("Content-Type", "application/json")
	outgoing.Header.Set("Authorization", "Bearer "+c.Token)
	response, err := http.DefaultClient.Do(outgoing)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode/100 != 2 {
		err = fmt.Errorf("the gateway answered with status %d", response.StatusCode)
	}
	return body, errors.Join(err, response.Body.Close())
}
