package forum

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/session"
)

// topicColumns selects a topicRow from topics t and their authors u. It takes the viewer's id as $1.
// A subquery runs only for the kind that needs it.
var topicColumns = `
	t.id, t.kind, t.title, t.body, t.score, t.reply_count, t.is_pinned, t.is_locked, t.closes_at,
	t.edited_at IS NOT NULL, t.created_at, ` + member.Select("u") + `,
	(SELECT true FROM topic_upvotes WHERE topic_id = t.id AND user_id = $1) IS NOT NULL,
	CASE WHEN t.kind = 'poll' THEN
		ARRAY(SELECT ROW(id, label, votes) FROM poll_options WHERE topic_id = t.id ORDER BY position) END,
	CASE WHEN t.kind = 'poll' THEN (SELECT option_id FROM poll_votes WHERE topic_id = t.id AND user_id = $1) END,
	CASE WHEN t.kind = 'riddle' THEN (
		SELECT ROW(t.riddle_answer, count(*), count(*) FILTER (WHERE user_id = $1 AND is_correct) > 0)
		FROM riddle_guesses WHERE topic_id = t.id) END,
	CASE WHEN t.first_solver_id IS NOT NULL THEN (
		SELECT ` + member.Select("solver") + ` FROM users solver
		WHERE solver.id = t.first_solver_id AND ` + member.IsVisible("solver", "$1") + `) END,
	CASE WHEN t.kind = 'poetry' THEN
		coalesce((SELECT body FROM replies WHERE topic_id = t.id ORDER BY position DESC LIMIT 1), t.body) END,
	` + selectExcerpt("t.accepted_reply_id")

const topicTables = ` FROM topics t JOIN users u ON u.id = t.author_id `

var isAuthorVisible = member.IsVisible("u", "$1")

// topicRow holds what is stored, including what the viewer may not see yet.
type topicRow struct {
	topic         api.Topic
	author        member.Row
	options       []optionRow
	votedOptionID *uuid.UUID
	riddle        *riddleRow
	firstSolver   *member.Row
	lastVerse     *string
	acceptedReply *excerptRow
}

func (r *topicRow) getScanTargets() []any {
	t := &r.topic
	return []any{
		&t.ID, &t.Kind, &t.Title, &t.Body, &t.Score, &t.ReplyCount, &t.IsPinned, &t.IsLocked, &t.ClosesAt,
		&t.IsEdited, &t.CreatedAt, &r.author, &t.IsUpvoted,
		&r.options, &r.votedOptionID, &r.riddle, &r.firstSolver, &r.lastVerse, &r.acceptedReply,
	}
}

func (s *Service) presentTopic(ctx context.Context, row topicRow) api.Topic {
	topic := row.topic
	topic.AuthorID, topic.Author = row.author.ID, s.Members.Present(row.author)
	topic.IsClosed = topic.ClosesAt != nil && !s.Clock.Now().Before(*topic.ClosesAt)
	topic.Options, topic.AcceptedReply = []api.PollOption{}, s.presentExcerpt(row.acceptedReply)
	isRevealed := topic.IsClosed || topic.AuthorID == session.GetUserID(ctx)
	switch topic.Kind {
	case api.TopicKindPoll:
		topic.Options, topic.Poll = presentPoll(row.options, row.votedOptionID, isRevealed)
	case api.TopicKindRiddle:
		topic.Riddle = s.presentRiddle(*row.riddle, row.firstSolver, isRevealed)
	case api.TopicKindPoetry:
		topic.NextLetter = new(getVerseLetters(*row.lastVerse).last)
	}
	return topic
}

// queryTopics selects the topics that clauses describe. args start at $2.
func (s *Service) queryTopics(ctx context.Context, q database.Querier, clauses string, args ...any) ([]api.Topic, error) {
	scanTopic := func(result pgx.CollectableRow) (api.Topic, error) {
		var row topicRow
		if err := result.Scan(row.getScanTargets()...); err != nil {
			return api.Topic{}, err
		}
		return s.presentTopic(ctx, row), nil
	}
	return database.QueryRows(ctx, q, scanTopic, `SELECT `+topicColumns+topicTables+clauses, append([]any{session.GetUserID(ctx)}, args...)...)
}

// loadTopic returns a topic that the viewer may see. No block hides one from an admin.
func (s *Service) loadTopic(ctx context.Context, q database.Querier, id uuid.UUID) (api.Topic, error) {
	topics, err := s.queryTopics(ctx, q, `WHERE t.id = $2 AND ($3 OR `+isAuthorVisible+`)`, id, session.GetViewer(ctx).IsAdmin())
	if err != nil {
		return api.Topic{}, err
	}
	if len(topics) == 0 {
		return api.Topic{}, apperror.NotFound("topic %s does not exist", id)
	}
	return topics[0], nil
}

func lockTopicRow(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM topics WHERE id = $1 FOR NO KEY UPDATE`, id)
	return err
}

// lockTopic reads in a second statement, whose subqueries see what the lock's last holder committed.
func (s *Service) lockTopic(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Topic, error) {
	if err := lockTopicRow(ctx, tx, id); err != nil {
		return api.Topic{}, err
	}
	return s.loadTopic(ctx, tx, id)
}

// changeTopic calls change with the locked topic, and returns the topic as committed.
func (s *Service) changeTopic(ctx context.Context, id uuid.UUID, change func(tx *database.Tx, topic api.Topic) error) (api.Topic, error) {
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		topic, err := s.lockTopic(ctx, tx, id)
		if err != nil {
			return err
		}
		return change(tx, topic)
	})
	if err != nil {
		return api.Topic{}, err
	}
	return s.loadTopic(ctx, s.DB, id)
}

// GetTopic returns one topic.
func (s *Service) GetTopic(ctx context.Context, request api.GetTopicRequestObject) (api.GetTopicResponseObject, error) {
	topic, err := s.loadTopic(ctx, s.DB, request.ID)
	return api.GetTopic200JSONResponse(topic), err
}
