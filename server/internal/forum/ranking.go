package forum

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

// scoreChangeRetention is how long a cursor of the top list keeps its ranking.
const scoreChangeRetention = 24 * time.Hour

// topKey sorts by the score that a topic had at Version. All pages of one list share a version,
// so an upvote cannot move a topic across a page boundary.
type topKey struct {
	Version int64 `json:"v"`
	Score   int32 `json:"s"`
	page.TimeKey
}

type rankedTopic struct {
	topic api.Topic
	key   topKey
}

// recordScoreChange holds a lock until commit, so that versions become visible in order.
func (s *Service) recordScoreChange(ctx context.Context, tx *database.Tx, topicID uuid.UUID, delta int) error {
	if err := tx.Lock(ctx, "topic score changes"); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `INSERT INTO topic_score_changes (topic_id, delta, created_at) VALUES ($1, $2, $3)`, topicID, delta, s.Clock.Now())
	return err
}

func (s *Service) deleteOldScoreChanges(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, `DELETE FROM topic_score_changes WHERE created_at < $1`, s.Clock.Now().Add(-scoreChangeRetention))
	return err
}

func (s *Service) listTopTopics(ctx context.Context, kind *api.TopicKind, cursor *string) (page.Result[api.Topic], error) {
	firstKey := topKey{Score: math.MaxInt32, TimeKey: page.NewestFirst}
	if err := s.DB.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM topic_score_changes`).Scan(&firstKey.Version); err != nil {
		return page.Result[api.Topic]{}, err
	}
	getKey := func(item rankedTopic) topKey { return item.key }
	ranked, err := page.Load(cursor, firstKey, getKey, func(key topKey) ([]rankedTopic, error) {
		return s.queryRanking(ctx, kind, key)
	})
	topics := make([]api.Topic, len(ranked.Items))
	for index, item := range ranked.Items {
		topics[index] = item.topic
	}
	return page.Result[api.Topic]{Items: topics, NextCursor: ranked.NextCursor}, err
}

// queryRanking merges the unchanged topics, read from the score index, with the few whose score
// has changed since key.Version.
func (s *Service) queryRanking(ctx context.Context, kind *api.TopicKind, key topKey) ([]rankedTopic, error) {
	condition, args := isAuthorVisible, []any{session.GetUserID(ctx), key.Version, key.Score, key.Time, key.ID, page.QueryLimit}
	if kind != nil {
		condition, args = condition+` AND t.kind = $7`, append(args, kind)
	}
	scanRanked := func(result pgx.CollectableRow) (rankedTopic, error) {
		var row topicRow
		var score int32
		if err := result.Scan(append(row.getScanTargets(), &score)...); err != nil {
			return rankedTopic{}, err
		}
		topic := s.presentTopic(ctx, row)
		return rankedTopic{topic: topic, key: topKey{Version: key.Version, Score: score, TimeKey: getCreationKey(topic)}}, nil
	}
	return database.QueryRows(ctx, s.DB, scanRanked, `
		WITH changed AS (
			SELECT topic_id, sum(delta)::integer AS delta FROM topic_score_changes WHERE version > $2 GROUP BY topic_id
		), ranked AS (
			(SELECT t.score, t.created_at, t.id `+topicTables+`
			WHERE (t.score, t.created_at, t.id) < ($3, $4, $5) AND t.id NOT IN (SELECT topic_id FROM changed) AND `+condition+`
			ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT $6)
			UNION ALL
			SELECT t.score - changed.delta, t.created_at, t.id `+topicTables+` JOIN changed ON changed.topic_id = t.id
			WHERE (t.score - changed.delta, t.created_at, t.id) < ($3, $4, $5) AND `+condition+`
			ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT $6
		)
		SELECT `+topicColumns+`, ranked.score `+topicTables+` JOIN ranked ON ranked.id = t.id
		ORDER BY ranked.score DESC, ranked.created_at DESC, ranked.id DESC`, args...)
}
