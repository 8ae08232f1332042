package testserver

import (
	"net/http"
	"testing"
	"time"

	"ezwa/server/api"
)

// NewWedding returns a valid body for POST /occasions, daysAhead days from the server's today.
func (s *Server) NewWedding(daysAhead int) Object {
	return Object{
		"type": "wedding", "title": "زواج سلطان", "city": "الرياض", "hosts": "ماجد بن فهد",
		"date": s.Platform.GetToday().AddDate(0, 0, daysAhead).Format(time.DateOnly),
	}
}

// PublishWedding returns a wedding, ten days ahead, that submitter sent and admin approved.
func (s *Server) PublishWedding(t *testing.T, submitter, admin *Member) api.Occasion {
	t.Helper()
	pending := Post[api.Occasion](t, submitter, "/occasions", s.NewWedding(10))
	return Call[api.Occasion](t, admin, http.MethodPost, "/admin/occasions/"+pending.ID.String()+"/approve", nil)
}

// PublishCondolence publishes a notice. m must be an admin.
func (m *Member) PublishCondolence(t *testing.T) api.NewsItem {
	t.Helper()
	return Post[api.NewsItem](t, m, "/news", Object{"type": "condolence", "title": "عبدالله بن حمد في ذمة الله", "body": ""})
}
