package account_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/account"
	"ezwa/server/internal/app"
	"ezwa/server/internal/gateway"
	"ezwa/server/internal/testserver"
)

const mobile = "+966501234567"

func verifyCode(t *testing.T, server *testserver.Server, code string) client.Response {
	t.Helper()
	return server.Guest.Request(t, http.MethodPost, "/auth/otp/verify", testserver.Object{"phone": mobile, "code": code})
}

func requestCode(t *testing.T, server *testserver.Server, phone string) client.Response {
	t.Helper()
	return server.Guest.Request(t, http.MethodPost, "/auth/otp", testserver.Object{"phone": phone})
}

func TestCorrectCodeCreatesAnAccountWithoutProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	member := server.SignInByPhone(t, "0501234567")

	user := testserver.Get[api.User](t, member, "/me")
	require.Equal(t, mobile, *user.Phone)
	require.Equal(t, api.UserStatusIncomplete, user.Status)
}

func TestCodeHasSixDigitsAndIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	code := server.RequestCode(t, mobile)

	require.Regexp(t, `^\d{6}$`, code)
	require.NotContains(t, string(testserver.QueryValue[[]byte](t, server, `SELECT code_hash FROM otp_codes`)), code)
}

func TestWrongCodeIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RequestCode(t, mobile)

	require.Equal(t, http.StatusUnauthorized, verifyCode(t, server, "12345").Status)
}

func TestCodeWorksOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	body := testserver.Object{"phone": mobile, "code": server.RequestCode(t, mobile)}

	statusCounts := testserver.SendConcurrently(t, 4, func(int) (client.Response, error) {
		return server.Guest.Send(t.Context(), http.MethodPost, "/auth/otp/verify", body)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statusCounts)
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, mobile)

	server.Advance(t, 5*time.Minute)

	require.Equal(t, api.ErrorCodeInvalidOtp, verifyCode(t, server, code).ErrorCode)
}

func TestCodeIsAcceptedInArabicDigits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := strings.Map(func(digit rune) rune { return digit - '0' + '٠' }, server.RequestCode(t, mobile))

	require.Equal(t, http.StatusOK, verifyCode(t, server, " "+code).Status)
}

func TestOnlyFiveOfManyConcurrentGuessesAreChecked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RequestCode(t, mobile)

	statusCounts := testserver.SendConcurrently(t, 20, func(int) (client.Response, error) {
		return server.Guest.Send(t.Context(), http.MethodPost, "/auth/otp/verify", testserver.Object{"phone": mobile, "code": "1"})
	})

	require.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 15}, statusCounts)
}

func exhaustAttempts(t *testing.T, server *testserver.Server) {
	t.Helper()
	for range 5 {
		verifyCode(t, server, "1")
	}
}

func TestNewCodeDoesNotResetTheAttemptLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	exhaustAttempts(t, server)

	response := verifyCode(t, server, server.RequestCode(t, mobile))

	require.Equal(t, api.ErrorCodeOtpAttemptsExceeded, response.ErrorCode)
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestAttemptLimitEndsAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	exhaustAttempts(t, server)

	server.Advance(t, 10*time.Minute)

	require.Equal(t, http.StatusOK, verifyCode(t, server, server.RequestCode(t, mobile)).Status)
}

func TestEverySpellingOfANumberSharesOneCooldown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RequestCode(t, "٠٥٠١٢٣٤٥٦٧")

	require.Equal(t, api.ErrorCodeOtpSendLimit, requestCode(t, server, "۰۵۰۱۲۳۴۵۶۷").ErrorCode)
}

func TestEverySpellingOfANumberReachesOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first := server.SignInByPhone(t, "٠٥٠١٢٣٤٥٦٧")
	server.Advance(t, time.Minute)

	require.Equal(t, first.ID, server.SignInByPhone(t, "0501234567").ID)
}

func TestSixthSendToANumberInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		server.RequestCode(t, mobile)
		server.Advance(t, time.Minute)
	}

	require.Equal(t, api.ErrorCodeOtpSendLimit, requestCode(t, server, mobile).ErrorCode)
}

func TestSendsAreLimitedPerClientAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *app.Config, _ *app.Adapters) { config.Accounts.HourlySendsByClient = 1 })
	server.RequestCode(t, "0501111111")

	spoofing := server.Guest.WithHeader("X-Forwarded-For", "192.0.2.7")

	require.Equal(t, api.ErrorCodeOtpSendLimit, spoofing.Request(t, http.MethodPost, "/auth/otp", testserver.Object{"phone": mobile}).ErrorCode)
}

func TestClientsBehindATrustedProxyHaveTheirOwnSendLimits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *app.Config, _ *app.Adapters) {
		config.Accounts.HourlySendsByClient, config.Platform.TrustedProxyCount = 1, 1
	})
	server.Guest.WithHeader("X-Forwarded-For", "192.0.2.7").RequireSuccess(t, http.MethodPost, "/auth/otp", testserver.Object{"phone": "0501111111"})

	other := server.Guest.WithHeader("X-Forwarded-For", "192.0.2.7, 192.0.2.8")

	require.Equal(t, http.StatusOK, other.Request(t, http.MethodPost, "/auth/otp", testserver.Object{"phone": mobile}).Status)
}

func TestNumberOutsideTheAllowedCountriesIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, api.ErrorCodePhoneCountryNotAllowed, requestCode(t, server, "+447400123456").ErrorCode)
}

func TestKnownAndUnknownNumbersGetTheSameAnswer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	unknown := requestCode(t, server, mobile)
	verifyCode(t, server, server.SMS.GetLastCode(mobile))
	server.Advance(t, time.Minute)

	known := requestCode(t, server, mobile)

	require.Equal(t, string(unknown.Body), string(known.Body))
}

func startWithSMSGateway(t *testing.T, handle http.HandlerFunc) *testserver.Server {
	t.Helper()
	listener := httptest.NewServer(handle)
	t.Cleanup(listener.Close)
	return testserver.Start(t, func(_ *app.Config, adapters *app.Adapters) {
		adapters.SMS = account.SMSGateway{Client: gateway.Client{URL: listener.URL, Token: "gateway-token"}}
	})
}

func TestGatewayReceivesTheNumberAndTheCode(t *testing.T) {
	t.Parallel()
	received := make(chan string, 1)
	server := startWithSMSGateway(t, func(_ http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		received <- r.Header.Get("Authorization") + " " + string(body)
	})

	requestCode(t, server, mobile)

	require.Regexp(t, `^Bearer gateway-token \{"text":"[^"]*\d{6}[^"]*","to":"\+966501234567"\}$`, <-received)
}

func TestGatewayFailureIsReported(t *testing.T) {
	t.Parallel()
	server := startWithSMSGateway(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadGateway) })

	require.Equal(t, api.ErrorCodeSmsUnavailable, requestCode(t, server, mobile).ErrorCode)
}
