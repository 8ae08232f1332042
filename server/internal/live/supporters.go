package live

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ledger"
	"ezwa/server/internal/member"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

const topSupporterCount = 10

// rankingLimit bounds the rankings that a burst of gifts causes. publishPendingRankings sends the last one.
var rankingLimit = ratelimit.Rule{Name: "live-ranking", MaxCount: 4, Window: time.Second}

// rankedSupportersSQL ranks the active supporters of the stream $1.
const rankedSupportersSQL = `
	SELECT s.user_id, s.coins, row_number() OVER (ORDER BY s.coins DESC, s.reached_order) AS rank
	FROM live_supporters s JOIN users u ON u.id = s.user_id WHERE s.stream_id = $1 AND u.status = 'active'`

func queueSupport(batch *pgx.Batch, send api.GiftSend) {
	batch.Queue(`
		INSERT INTO live_supporters AS s (stream_id, user_id, coins, diamonds) VALUES ($1, $2, $3, $4)
		ON CONFLICT (stream_id, user_id) DO UPDATE
		SET coins = s.coins + excluded.coins, diamonds = s.diamonds + excluded.diamonds, reached_order = excluded.reached_order`,
		send.ContextID, send.SenderID, send.Coins, ledger.ConvertToDiamonds(send.Coins))
}

// loadRanking reads the totals first, so that the supporters are never older than totalCoins, their version.
func (s *Service) loadRanking(ctx context.Context, q database.Querier, streamID uuid.UUID) (api.LiveRanking, error) {
	var ranking api.LiveRanking
	err := q.QueryRow(ctx, `SELECT coalesce(sum(coins), 0), coalesce(sum(diamonds), 0) FROM live_supporters WHERE stream_id = $1`,
		streamID).Scan(&ranking.TotalCoins, &ranking.Diamonds)
	if err != nil {
		return ranking, err
	}
	scanSupporter := func(row pgx.CollectableRow) (api.LiveSupporter, error) {
		var supporter member.Row
		var coins int
		err := row.Scan(&supporter, &coins)
		return api.LiveSupporter{Member: s.Members.Present(supporter), Coins: coins}, err
	}
	ranking.Supporters, err = database.QueryRows(ctx, q, scanSupporter, `
		SELECT `+member.Select("u")+`, ranked.coins FROM (`+rankedSupportersSQL+`) ranked JOIN users u ON u.id = ranked.user_id
		WHERE ranked.rank <= $2 ORDER BY ranked.rank`, streamID, topSupporterCount)
	return ranking, err
}

func (s *Service) announceRanking(ctx context.Context, send api.GiftSend) {
	if !s.canBroadcast(ctx, rankingLimit, send.ContextID) {
		return
	}
	if err := s.publishRanking(ctx, send.ContextID); err != nil {
		s.Logger.WarnContext(ctx, "ranking left pending", "streamId", send.ContextID, "error", err)
	}
}

func (s *Service) publishRanking(ctx context.Context, streamID uuid.UUID) error {
	ranking, err := s.loadRanking(ctx, s.DB, streamID)
	if err != nil {
		return err
	}
	if err := s.Hub.Publish(ctx, realtime.Event{Channel: getChannel(streamID), Type: "supporters.top10", Payload: ranking}); err != nil {
		return err
	}
	_, err = s.DB.Exec(ctx, `UPDATE live_streams SET announced_coins = $2 WHERE id = $1 AND announced_coins < $2`, streamID, ranking.TotalCoins)
	return err
}

// publishPendingRankings covers the gifts whose ranking the rate limit, a crash or a Redis outage dropped.
func (s *Service) publishPendingRankings(ctx context.Context) error {
	streamIDs, err := database.QueryRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `
		SELECT id FROM live_streams l
		WHERE status = 'live' AND announced_coins < (SELECT sum(coins) FROM live_supporters WHERE stream_id = l.id)`)
	for _, streamID := range streamIDs {
		err = errors.Join(err, s.publishRanking(ctx, streamID))
	}
	return err
}

// GetOwnLiveSupport returns the member's total and rank, outside the top 10 too.
func (s *Service) GetOwnLiveSupport(ctx context.Context, request api.GetOwnLiveSupportRequestObject) (api.GetOwnLiveSupportResponseObject, error) {
	userID := session.GetUserID(ctx)
	if _, err := requireAccess(ctx, s.DB, request.ID, userID); err != nil {
		return nil, err
	}
	var support api.GetOwnLiveSupport200JSONResponse
	err := s.DB.QueryRow(ctx, `SELECT coins, rank FROM (`+rankedSupportersSQL+`) ranked WHERE user_id = $2`,
		request.ID, userID).Scan(&support.Coins, &support.Rank)
	if errors.Is(err, pgx.ErrNoRows) {
		return support, nil
	}
	return support, err
}
