package inbox

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
)

// GetNotificationSettings returns the categories that the viewer has muted.
func (s *Service) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	var settings api.GetNotificationSettings200JSONResponse
	err := s.DB.QueryRow(ctx, `SELECT muted_categories FROM users WHERE id = $1`, session.GetUserID(ctx)).Scan(&settings.MutedCategories)
	return settings, err
}

// SetNotificationSettings replaces the muted categories.
func (s *Service) SetNotificationSettings(ctx context.Context, request api.SetNotificationSettingsRequestObject) (api.SetNotificationSettingsResponseObject, error) {
	_, err := s.DB.Exec(ctx, `UPDATE users SET muted_categories = $2 WHERE id = $1`, session.GetUserID(ctx), request.Body.MutedCategories)
	return api.SetNotificationSettings200JSONResponse(*request.Body), err
}

// RegisterPushToken takes the token from any other session, so that a phone gets only its current
// member's pushes even if the previous one signed out while offline.
func (s *Service) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	input := request.Body
	return api.RegisterPushToken204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := tx.Lock(ctx, "push token:"+input.Token); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = $1`, input.Token); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE sessions SET push_token = $2, push_platform = $3 WHERE id = $1`,
			session.GetViewer(ctx).SessionID, input.Token, input.Platform)
		return err
	})
}
