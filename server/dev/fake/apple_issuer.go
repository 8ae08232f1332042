package fake

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/hex"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apple"
	"ezwa/server/internal/clock"
)

// BundleID is the audience of the fake issuer's tokens.
const BundleID = "app.ezwa.mobile"

var getIssuerKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// AppleIssuer is a local server with Apple's key, token and revocation endpoints.
type AppleIssuer struct {
	*httptest.Server
	// Client is the real client, pointed at this issuer.
	Client        *apple.Client
	RevokedTokens Outbox[string]

	clock     clock.Clock
	clientKey *ecdsa.PrivateKey
	codes     sync.Map
}

// StartAppleIssuer listens on loopback until Close.
func StartAppleIssuer(ctx context.Context, clock clock.Clock) (*AppleIssuer, error) {
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(clientKey)
	if err != nil {
		return nil, err
	}
	issuer := &AppleIssuer{clock: clock, clientKey: clientKey}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /auth/keys", serveKeys)
	mux.HandleFunc("POST /auth/token", issuer.requireClientSecret(issuer.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClientSecret(func(_ http.ResponseWriter, r *http.Request) {
		issuer.RevokedTokens.add(r.PostFormValue("token"))
	}))
	issuer.Server = httptest.NewServer(mux)
	issuer.Client, err = apple.NewClient(ctx, issuer.URL, apple.Config{
		BundleID: BundleID, TeamID: "DEVTEAM", KeyID: "DEVKEY",
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
	}, clock)
	return issuer, err
}

// Authorize returns what Apple's sheet gives the app with bundle id audience when subject signs in.
func (i *AppleIssuer) Authorize(subject, audience, nonce string) (api.AppleSignIn, error) {
	key, err := getIssuerKey()
	if err != nil {
		return api.AppleSignIn{}, err
	}
	digest := sha256.Sum256([]byte(nonce))
	token, err := jwt.NewWithClaims(jwt.SigningMethodRS256, jwt.MapClaims{
		"iss": i.URL, "aud": audience, "sub": subject, "nonce": hex.EncodeToString(digest[:]),
		"exp": i.clock.Now().Add(5 * time.Minute).Unix(),
	}).SignedString(key)
	code := rand.Text()
	i.codes.Store(code, "refresh-"+subject)
	return api.AppleSignIn{IdentityToken: token, AuthorizationCode: code, Nonce: nonce}, err
}

func serveKeys(w http.ResponseWriter, _ *http.Request) {
	key, err := getIssuerKey()
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(w, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{Key: key.Public(), Algorithm: "RS256"}}})
}

func (i *AppleIssuer) requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		_, err := jwt.Parse(r.PostFormValue("client_secret"), func(*jwt.Token) (any, error) { return i.clientKey.Public(), nil },
			jwt.WithAudience(i.URL), jwt.WithSubject(r.PostFormValue("client_id")), jwt.WithTimeFunc(i.clock.Now))
		if err != nil {
			writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
			return
		}
		next(w, r)
	}
}

func (i *AppleIssuer) exchangeCode(w http.ResponseWriter, r *http.Request) {
	refreshToken, isKnown := i.codes.LoadAndDelete(r.PostFormValue("code"))
	if !isKnown {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	writeJSON(w, http.StatusOK, map[string]any{"access_token": rand.Text(), "token_type": "Bearer", "refresh_token": refreshToken})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		panic(http.ErrAbortHandler)
	}
}
