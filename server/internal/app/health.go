package app

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
)

type healthCheck struct {
	db *database.DB
}

// GetHealth checks only PostgreSQL, because the server keeps serving without Redis or the media server.
func (h healthCheck) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if h.db.Ping(ctx) != nil {
		return nil, apperror.Unavailable(api.ErrorCodeServiceUnavailable, "the database is unreachable")
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
