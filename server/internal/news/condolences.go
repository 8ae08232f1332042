package news

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
)

// ListCondolenceMessages returns a page of a notice's messages.
func (s *Service) ListCondolenceMessages(ctx context.Context, request api.ListCondolenceMessagesRequestObject) (api.ListCondolenceMessagesResponseObject, error) {
	if _, err := s.loadItem(ctx, request.ID); err != nil {
		return nil, err
	}
	result, err := s.threads.ListMessages(ctx, getChannel(request.ID), request.Params.Cursor)
	return api.ListCondolenceMessages200JSONResponse(result), err
}

// CreateCondolenceMessage adds a message to a condolence notice. Other news takes none.
func (s *Service) CreateCondolenceMessage(ctx context.Context, request api.CreateCondolenceMessageRequestObject) (api.CreateCondolenceMessageResponseObject, error) {
	message, err := s.threads.CreateMessage(ctx, getChannel(request.ID), *request.Body, request.Params.IdempotencyKey, func(tx *database.Tx) error {
		item, err := lockItem(ctx, tx, request.ID)
		if err == nil && item.Type != api.NewsTypeCondolence {
			return apperror.Conflict(api.ErrorCodeNotACondolence, "news item %s has type %q", request.ID, item.Type)
		}
		return err
	})
	return api.CreateCondolenceMessage201JSONResponse(message), err
}
