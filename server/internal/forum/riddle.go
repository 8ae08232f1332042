package forum

import (
	"context"
	"strings"
	"time"
	"unicode/utf8"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

const (
	maxAnswerLength = 60
	minStemLength   = 2
)

var guessLimit = ratelimit.Rule{Name: "riddle-guesses", MaxCount: 10, Window: time.Minute}

type riddleRow struct {
	Answer       string
	GuesserCount int
	IsSolved     bool
}

// getAnswerKey is the normalised text without articles and spaces, so that "المشط" answers "مِشط".
// Like the search, it does not distinguish ظ from ض.
func getAnswerKey(answer string) string {
	var key strings.Builder
	for word := range strings.FieldsSeq(arabic.Normalize(answer)) {
		for strings.HasPrefix(word, "ال") && utf8.RuneCountInString(word) >= utf8.RuneCountInString("ال")+minStemLength {
			word = strings.TrimPrefix(word, "ال")
		}
		key.WriteString(word)
	}
	return strings.ReplaceAll(key.String(), "ظ", "ض")
}

func cleanAnswer(form *text.Form, answer *string) error {
	form.CleanLine("answer", answer, 1, maxAnswerLength)
	if getAnswerKey(*answer) == "" {
		return apperror.Invalid("answer", api.ErrorCodeRiddleAnswerInvalid, "answer %q has no letter or digit", *answer)
	}
	return nil
}

// presentRiddle omits the answer until the viewer has solved it or isRevealed holds.
func (s *Service) presentRiddle(row riddleRow, firstSolver *member.Row, isRevealed bool) *api.Riddle {
	riddle := &api.Riddle{GuesserCount: row.GuesserCount, IsSolved: row.IsSolved}
	if isRevealed || row.IsSolved {
		riddle.Answer = &row.Answer
	}
	if firstSolver != nil {
		riddle.FirstSolver = new(s.Members.Present(*firstSolver))
	}
	return riddle
}

func checkGuesser(ctx context.Context, topic api.Topic) error {
	if err := requireKind(topic, api.TopicKindRiddle); err != nil {
		return err
	}
	if topic.AuthorID == session.GetUserID(ctx) {
		return apperror.Forbidden(api.ErrorCodeOwnRiddle, "riddle %s is the member's own", topic.ID)
	}
	if topic.IsClosed {
		return apperror.Conflict(api.ErrorCodeRiddleRevealed, "riddle %s was revealed at %s", topic.ID, topic.ClosesAt)
	}
	return nil
}

// GuessRiddle checks a guess, and names the viewer if they are the first to solve the riddle.
func (s *Service) GuessRiddle(ctx context.Context, request api.GuessRiddleRequestObject) (api.GuessRiddleResponseObject, error) {
	var form text.Form
	form.CleanLine("text", &request.Body.Text, 1, maxAnswerLength)
	if err := form.Err(); err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, guessLimit, session.GetUserID(ctx)); err != nil {
		return nil, err
	}
	topic, err := s.changeTopic(ctx, request.ID, func(tx *database.Tx, topic api.Topic) error {
		if err := checkGuesser(ctx, topic); err != nil || topic.Riddle.IsSolved {
			return err
		}
		var answer string
		if err := tx.QueryRow(ctx, `SELECT riddle_answer FROM topics WHERE id = $1`, topic.ID).Scan(&answer); err != nil {
			return err
		}
		err := database.ExecAll(ctx, tx, []string{
			`INSERT INTO riddle_guesses (topic_id, user_id, is_correct) VALUES ($1, $2, $3)
			ON CONFLICT (topic_id, user_id) DO UPDATE SET is_correct = $3`,
			`UPDATE topics SET first_solver_id = $2 WHERE id = $1 AND $3 AND first_solver_id IS NULL`,
		}, topic.ID, session.GetUserID(ctx), getAnswerKey(request.Body.Text) == getAnswerKey(answer))
		if err != nil {
			return err
		}
		return s.publishTopicChange(ctx, tx, topic.ID)
	})
	return api.GuessRiddle200JSONResponse(topic), err
}
