package forum

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

// contextReplyCount is the number of positions that precede a requested reply on its page.
const contextReplyCount = 3

// replyKey selects the replies after Position or, with IsBackward, those before it.
type replyKey struct {
	Position   int32 `json:"p"`
	IsBackward bool  `json:"b,omitempty"`
}

// ListReplies returns a page of a thread, from which the client can page in both directions.
func (s *Service) ListReplies(ctx context.Context, request api.ListRepliesRequestObject) (api.ListRepliesResponseObject, error) {
	if _, err := s.loadTopic(ctx, s.DB, request.ID); err != nil {
		return nil, err
	}
	firstKey, err := s.getFirstReplyKey(ctx, request.ID, request.Params)
	if err != nil {
		return nil, err
	}
	key, err := page.DecodeCursor(request.Params.Cursor, firstKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.queryReplies(ctx, request.ID, key, page.QueryLimit)
	if err != nil {
		return nil, err
	}
	replies, onwardCursor, err := page.Split(rows, func(reply api.Reply) replyKey {
		return replyKey{Position: int32(reply.Position), IsBackward: key.IsBackward}
	})
	if err != nil {
		return nil, err
	}
	oppositeCursor, err := s.getOppositeCursor(ctx, key, replies)
	if key.IsBackward {
		slices.Reverse(replies)
		return api.ListReplies200JSONResponse{Items: replies, PreviousCursor: onwardCursor, NextCursor: oppositeCursor}, err
	}
	return api.ListReplies200JSONResponse{Items: replies, PreviousCursor: oppositeCursor, NextCursor: onwardCursor}, err
}

func (s *Service) getFirstReplyKey(ctx context.Context, topicID uuid.UUID, params api.ListRepliesParams) (replyKey, error) {
	if params.IsLastPage != nil && *params.IsLastPage {
		return replyKey{Position: math.MaxInt32, IsBackward: true}, nil
	}
	var key replyKey
	if params.ReplyID == nil {
		return key, nil
	}
	err := s.DB.QueryRow(ctx, `SELECT coalesce((SELECT position - $3 - 1 FROM replies WHERE id = $1 AND topic_id = $2), 0)`,
		params.ReplyID, topicID, contextReplyCount).Scan(&key.Position)
	return key, err
}

// queryReplies returns the replies nearest to key.Position first.
func (s *Service) queryReplies(ctx context.Context, topicID uuid.UUID, key replyKey, limit int) ([]api.Reply, error) {
	direction := `r.position > $3 ORDER BY r.position`
	if key.IsBackward {
		direction = `r.position < $3 ORDER BY r.position DESC`
	}
	return database.QueryRows(ctx, s.DB, s.scanReply,
		selectReplies+`WHERE r.topic_id = $2 AND `+isAuthorVisible+` AND `+direction+` LIMIT $4`,
		session.GetUserID(ctx), topicID, key.Position, limit)
}

// getOppositeCursor returns the cursor of the replies that key skipped, or nil if there are none.
func (s *Service) getOppositeCursor(ctx context.Context, key replyKey, replies []api.Reply) (*string, error) {
	if len(replies) == 0 || key.Position <= 0 {
		return nil, nil
	}
	oppositeKey := replyKey{Position: int32(replies[0].Position), IsBackward: !key.IsBackward}
	skipped, err := s.queryReplies(ctx, replies[0].TopicID, oppositeKey, 1)
	if err != nil || len(skipped) == 0 {
		return nil, err
	}
	return page.EncodeCursor(oppositeKey)
}
