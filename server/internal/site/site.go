// Package site serves the public pages that the app stores and shared links need. No page reads
// members' content, so none can reveal it.
package site

import (
	"bytes"
	"embed"
	"encoding/json"
	"html/template"
	"net/http"

	"ezwa/server/api"
	"ezwa/server/internal/account"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/tribe"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'"

var (
	//go:embed pages.html
	pagesSource string
	pages       = template.Must(template.New("pages").Parse(pagesSource))

	//go:embed static
	staticFiles embed.FS

	// legalSource is generated from the app's translations, so that both show the same text.
	//go:embed legal.gen.json
	legalSource []byte
)

// Config identifies the published apps. A store or a platform whose setting is empty is left out.
type Config struct {
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AppleBundleID       string   `env:"APPLE_BUNDLE_ID" envDefault:"app.ezwa.mobile"`
	AndroidPackage      string   `env:"ANDROID_PACKAGE_NAME" envDefault:"app.ezwa.mobile"`
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

type legalDocument struct {
	Title    string
	Sections []struct{ Heading, Body string }
}

// pageData is what the templates read.
type pageData struct {
	Language api.Language
	Tribe    api.Tribe
	Config   Config
	Document legalDocument
	AppLink  template.URL
	Deletion deletionForm
}

// Translate picks the text of the page's language.
func (d pageData) Translate(arabic, english string) string {
	if d.Language == api.LanguageEn {
		return english
	}
	return arabic
}

type site struct {
	*platform.Platform
	config   Config
	tribe    *tribe.Service
	accounts *account.Service
}

// Mount adds the pages to the router.
func Mount(p *platform.Platform, config Config, tribes *tribe.Service, accounts *account.Service) {
	s := &site{Platform: p, config: config, tribe: tribes, accounts: accounts}
	p.Router.Handle("GET /static/{name}", http.FileServerFS(staticFiles))
	p.Router.MountRoute("GET /{$}", s.serveLanding)
	p.Router.MountRoute("GET /app/{path...}", s.serveLanding)
	p.Router.MountRoute("GET /terms", s.serveLegal)
	p.Router.MountRoute("GET /privacy", s.serveLegal)
	p.Router.MountRoute("GET /delete-account", s.serveDeletionForm)
	p.Router.MountRoute("POST /delete-account", s.submitDeletionForm)
	p.Router.MountRoute("GET /.well-known/apple-app-site-association", s.serveAppleAssociation)
	p.Router.MountRoute("GET /.well-known/assetlinks.json", s.serveAndroidAssociation)
}

func getLanguage(r *http.Request) api.Language {
	if r.URL.Query().Get("lang") == string(api.LanguageEn) {
		return api.LanguageEn
	}
	return api.LanguageAr
}

func (s *site) renderPage(w http.ResponseWriter, r *http.Request, name string, data pageData) (err error) {
	data.Language, data.Config = getLanguage(r), s.config
	if data.Tribe, err = s.tribe.LoadTribe(r.Context()); err != nil {
		return err
	}
	var rendered bytes.Buffer
	if err := pages.ExecuteTemplate(&rendered, name, data); err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	// A shared link may hold an invite code.
	w.Header().Set("Referrer-Policy", "no-referrer")
	_, err = rendered.WriteTo(w)
	return err
}

func (s *site) serveLegal(w http.ResponseWriter, r *http.Request) error {
	var documents map[api.Language]map[string]legalDocument
	if err := json.Unmarshal(legalSource, &documents); err != nil {
		return err
	}
	return s.renderPage(w, r, "legal", pageData{Document: documents[getLanguage(r)][r.URL.Path[1:]]})
}
