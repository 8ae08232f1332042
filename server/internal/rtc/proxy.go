package rtc

import (
	"net/http"
	"net/http/httputil"
	"net/url"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const tokenParameter = "access_token"

func (s *Service) newProxy(target *url.URL) *httputil.ReverseProxy {
	return &httputil.ReverseProxy{
		Rewrite: func(request *httputil.ProxyRequest) {
			request.SetURL(target)
			request.SetXForwarded()
		},
		// Which origins may call this server is not LiveKit's decision.
		ModifyResponse: func(response *http.Response) error {
			response.Header.Del("Access-Control-Allow-Origin")
			return nil
		},
		ErrorHandler: func(w http.ResponseWriter, r *http.Request, err error) {
			s.Logger.DebugContext(r.Context(), "signalling not forwarded", "error", err)
			s.Router.WriteProblem(w, r, apperror.Unavailable(api.ErrorCodeServiceUnavailable, "%v", ErrUnavailable))
		},
	}
}

// serveSignalling refuses the request, or forwards it with a token for the member's current permissions.
func (s *Service) serveSignalling(w http.ResponseWriter, r *http.Request) error {
	query := r.URL.Query()
	// With this parameter LiveKit adds a second participant, whose identity a mute would not reach.
	if query.Has("publish") {
		return apperror.BadRequest("the publish parameter is not supported")
	}
	channel, holder, err := s.verifyToken(query.Get(tokenParameter))
	if err != nil {
		return err
	}
	permissions, err := s.requirePermissions(r.Context(), channel, holder)
	if err != nil {
		return err
	}
	token, err := s.signToken(channel, holder, permissions)
	if err != nil {
		return err
	}

	query.Del(tokenParameter)
	forwarded := r.Clone(r.Context())
	forwarded.URL.RawQuery = query.Encode()
	forwarded.Header.Set("Authorization", "Bearer "+token)
	s.proxy.ServeHTTP(w, forwarded)
	return nil
}
