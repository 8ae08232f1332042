package testserver

import (
	"testing"

	"ezwa/server/api"
	"ezwa/server/internal/app"
)

// RequireApproval is the Start option for MEMBERSHIP_MODE=approval.
func RequireApproval(config *app.Config, _ *app.Adapters) {
	config.Platform.MembershipMode = api.TribeMembershipModeApproval
}

// RequestCode asks for a sign-in code and returns it.
func (s *Server) RequestCode(t *testing.T, phone string) string {
	t.Helper()
	return s.SMS.GetLastCode(Post[api.OtpChallenge](t, s.Guest, "/auth/otp", Object{"phone": phone}).Phone)
}

// SignInByPhone goes through the real sign-in. A new member has no profile yet.
func (s *Server) SignInByPhone(t *testing.T, phone string) *Member {
	t.Helper()
	code := s.RequestCode(t, phone)
	return s.UseSession(Post[api.Session](t, s.Guest, "/auth/otp/verify", Object{"phone": phone, "code": code}))
}
