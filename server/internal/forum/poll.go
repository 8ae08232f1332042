package forum

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

const (
	minOptionCount  = 2
	maxOptionCount  = 6
	maxOptionLength = 60
)

type optionRow struct {
	ID    uuid.UUID
	Label string
	Votes int
}

func cleanOptions(form *text.Form, labels []string) error {
	if len(labels) < minOptionCount || len(labels) > maxOptionCount {
		return apperror.Invalid("options", api.ErrorCodePollOptionCount,
			"options has %d labels; expected %d to %d", len(labels), minOptionCount, maxOptionCount)
	}
	for index := range labels {
		form.CleanLine("options", &labels[index], 1, maxOptionLength)
		if slices.Contains(labels[:index], labels[index]) {
			return apperror.Invalid("options", api.ErrorCodePollOptionRepeated, "options has the label %q twice", labels[index])
		}
	}
	return nil
}

// presentPoll gives each option 0 votes until the viewer has voted or isRevealed holds.
func presentPoll(rows []optionRow, votedOptionID *uuid.UUID, isRevealed bool) ([]api.PollOption, *api.Poll) {
	poll := &api.Poll{VotedOptionID: votedOptionID, AreResultsVisible: isRevealed || votedOptionID != nil}
	options := make([]api.PollOption, len(rows))
	for index, row := range rows {
		poll.VoteCount += row.Votes
		options[index] = api.PollOption{ID: row.ID, Label: row.Label}
		if poll.AreResultsVisible {
			options[index].Votes = row.Votes
		}
	}
	return options, poll
}

func checkVote(topic api.Topic, optionID uuid.UUID) error {
	if err := requireKind(topic, api.TopicKindPoll); err != nil {
		return err
	}
	switch {
	case topic.IsClosed:
		return apperror.Conflict(api.ErrorCodePollClosed, "poll %s closed at %s", topic.ID, topic.ClosesAt)
	case !slices.ContainsFunc(topic.Options, func(option api.PollOption) bool { return option.ID == optionID }):
		return apperror.Invalid("optionId", api.ErrorCodePollOptionUnknown, "poll %s has no option %s", topic.ID, optionID)
	case topic.Poll.VotedOptionID != nil:
		return apperror.Conflict(api.ErrorCodeAlreadyVoted, "the member has already voted in poll %s", topic.ID)
	}
	return nil
}

// CreatePollVote counts the viewer's one vote.
func (s *Service) CreatePollVote(ctx context.Context, request api.CreatePollVoteRequestObject) (api.CreatePollVoteResponseObject, error) {
	_, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, _ uuid.UUID) error {
		topic, err := s.lockTopic(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := checkVote(topic, request.Body.OptionID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			WITH vote AS (INSERT INTO poll_votes (topic_id, user_id, option_id) VALUES ($1, $2, $3))
			UPDATE poll_options SET votes = votes + 1 WHERE id = $3`, topic.ID, session.GetUserID(ctx), request.Body.OptionID)
		if err != nil {
			return err
		}
		return s.publishTopicChange(ctx, tx, topic.ID)
	})
	if err != nil {
		return nil, err
	}
	topic, err := s.loadTopic(ctx, s.DB, request.ID)
	return api.CreatePollVote201JSONResponse(topic), err
}
