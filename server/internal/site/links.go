package site

import (
	"encoding/json"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"ezwa/server/internal/apperror"
)

type object = map[string]any

// serveLanding is what a shared link shows on a phone that does not open it in the app. It is the
// same whether or not the target exists.
func (s *site) serveLanding(w http.ResponseWriter, r *http.Request) error {
	path := url.URL{Path: "/" + r.PathValue("path"), RawQuery: r.URL.Query().Encode()}
	// The scheme is fixed and the rest is escaped, so the link is safe to mark as a URL.
	appLink := template.URL("ezwa://" + strings.TrimPrefix(path.String(), "/"))
	return s.renderPage(w, r, "landing", pageData{AppLink: appLink})
}

func (s *site) serveAppleAssociation(w http.ResponseWriter, _ *http.Request) error {
	if s.config.AppleTeamID == "" {
		return apperror.NotFound("APPLE_TEAM_ID is not set")
	}
	return writeJSON(w, object{"applinks": object{"details": []object{{
		"appIDs":     []string{s.config.AppleTeamID + "." + s.config.AppleBundleID},
		"components": []object{{"/": "/app/*"}},
	}}}})
}

func (s *site) serveAndroidAssociation(w http.ResponseWriter, _ *http.Request) error {
	if len(s.config.AndroidFingerprints) == 0 {
		return apperror.NotFound("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
	}
	return writeJSON(w, []object{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": object{
			"namespace": "android_app", "package_name": s.config.AndroidPackage,
			"sha256_cert_fingerprints": s.config.AndroidFingerprints,
		},
	}})
}

func writeJSON(w http.ResponseWriter, body any) error {
	w.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(w).Encode(body)
}
