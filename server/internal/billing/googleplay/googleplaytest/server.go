// Package googleplaytest runs a loopback stand-in for Google's token, key and Play Developer endpoints.
package googleplaytest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/googleplay"
)

// PackageName is the app that the server answers for.
const PackageName = "app.ezwa.mobile"

const (
	pushAudience = "ezwa-billing"
	pushEmail    = "push@ezwa.test"
	accessToken  = "access-token"
)

// Fields are the JSON fields of a response or a token.
type Fields map[string]any

// Server answers with the responses that a test has set, and records each successful POST.
type Server struct {
	t   testing.TB
	url string
	key *rsa.PrivateKey

	mutex         sync.Mutex
	responses     map[string]Fields
	postedPaths   []string
	failingMethod string
}

// Start runs a Server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	server := &Server{t: t, key: key, responses: map[string]Fields{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", server.serveAccessToken)
	mux.HandleFunc("GET /keys", server.serveKeys)
	mux.HandleFunc("/androidpublisher/v3/applications/"+PackageName+"/purchases/{path...}", server.servePurchases)
	httpServer := httptest.NewServer(mux)
	t.Cleanup(httpServer.Close)
	server.url = httpServer.URL
	return server
}

// NewClient returns a client whose every request goes to this server.
func (s *Server) NewClient() *googleplay.Client {
	s.t.Helper()
	privateKey := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(s.key)})
	keyFile, err := json.Marshal(Fields{"client_email": "api@ezwa.test", "private_key": string(privateKey), "token_uri": s.url + "/token"})
	require.NoError(s.t, err)
	client, err := googleplay.NewClient(s.t.Context(), googleplay.Config{
		PackageName:       PackageName,
		ServiceAccountKey: keyFile,
		PushAudience:      pushAudience,
		PushEmail:         pushEmail,
		APIURL:            s.url,
		PushKeysURL:       s.url + "/keys",
		Now:               time.Now,
	})
	require.NoError(s.t, err)
	return client
}

// SetResponse sets the answer to GET path. A later page's path ends with "?token=" and its token.
func (s *Server) SetResponse(path string, response Fields) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.responses[path] = response
}

// SetProduct sets an unconsumed purchase of coins_100 in the given state, changed by overrides.
func (s *Server) SetProduct(token, state string, overrides Fields) {
	purchase := Fields{
		"purchaseStateContext": Fields{"purchaseState": state},
		"productLineItem": []Fields{{
			"productId":           "coins_100",
			"productOfferDetails": Fields{"quantity": 1, "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED"},
		}},
	}
	maps.Copy(purchase, overrides)
	s.SetResponse("productsv2/tokens/"+token, purchase)
}

// SetSubscription sets an unacknowledged plus_monthly subscription, changed by overrides.
func (s *Server) SetSubscription(token, state string, expiresAt time.Time, overrides Fields) {
	purchase := Fields{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + state,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
		"lineItems":            []Fields{{"productId": "plus_monthly", "expiryTime": expiresAt}},
	}
	maps.Copy(purchase, overrides)
	s.SetResponse("subscriptionsv2/tokens/"+token, purchase)
}

// SetFailingMethod makes API requests with that HTTP method return 503. An empty method ends the failure.
func (s *Server) SetFailingMethod(method string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failingMethod = method
}

// GetPostedPaths returns the paths of the successful POST requests, oldest first.
func (s *Server) GetPostedPaths() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.postedPaths)
}

// SignPushToken returns the bearer token of a Pub/Sub push, changed by overrides.
func (s *Server) SignPushToken(overrides Fields) string {
	s.t.Helper()
	claims := jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            pushAudience,
		"exp":            time.Now().Add(time.Hour).Unix(),
		"email":          pushEmail,
		"email_verified": true,
	}
	maps.Copy(claims, overrides)
	token, err := jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(s.key)
	require.NoError(s.t, err)
	return token
}

// EncodeNotification returns the JSON of a real-time notification that holds one event.
func (s *Server) EncodeNotification(eventName string, event Fields) []byte {
	s.t.Helper()
	payload, err := json.Marshal(Fields{"packageName": PackageName, eventName: event})
	require.NoError(s.t, err)
	return payload
}

func (s *Server) serveAccessToken(writer http.ResponseWriter, request *http.Request) {
	_, err := jwt.Parse(request.FormValue("assertion"), func(*jwt.Token) (any, error) { return &s.key.PublicKey, nil })
	if err != nil {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	s.writeJSON(writer, Fields{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (s *Server) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	modulus := base64.RawURLEncoding.EncodeToString(s.key.N.Bytes())
	s.writeJSON(writer, Fields{"keys": []Fields{{"kty": "RSA", "alg": "RS256", "n": modulus, "e": "AQAB"}}})
}

func (s *Server) servePurchases(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	path := request.PathValue("path")
	if pageToken := request.URL.Query().Get("token"); pageToken != "" {
		path += "?token=" + pageToken
	}
	response, isKnown := s.responses[path]
	switch {
	case request.Header.Get("Authorization") != "Bearer "+accessToken:
		writer.WriteHeader(http.StatusUnauthorized)
	case request.Method == s.failingMethod:
		writer.WriteHeader(http.StatusServiceUnavailable)
	case request.Method == http.MethodPost:
		s.postedPaths = append(s.postedPaths, path)
		writer.WriteHeader(http.StatusNoContent)
	case !isKnown:
		writer.WriteHeader(http.StatusNotFound)
	default:
		s.writeJSON(writer, response)
	}
}

func (s *Server) writeJSON(writer http.ResponseWriter, body Fields) {
	writer.Header().Set("Content-Type", "application/json")
	assert.NoError(s.t, json.NewEncoder(writer).Encode(body))
}
