package clip

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/gift"
)

// authorizeGift allows a gift to the author of a reel that the sender may watch.
func (s *Service) authorizeGift(ctx context.Context, target gift.Target) error {
	reel, err := s.getVisibleClipOfKind(ctx, s.DB, api.ClipKindReel, target.ContextID)
	if err == nil && reel.AuthorID != target.ReceiverID {
		return gift.ErrInvalidReceiver
	}
	return err
}
