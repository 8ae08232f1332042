package tables

import (
	"errors"
	"slices"
	"time"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/games/game"
)

func (t *table) startMatch(now time.Time) error {
	if slices.ContainsFunc(t.seats, seat.isEmpty) {
		return apperror.Conflict(api.ErrorCodeTableNotReady, "table %s has an empty seat", t.id)
	}
	if t.status == api.GameTableStatusFinished {
		t.matchIndex++
	}
	t.match = engines[t.game].StartMatch(t.matchIndex, game.NewSecureRandom())
	t.status, t.score, t.winnerSeats = api.GameTableStatusPlaying, []int{}, []int{}
	t.turnStartsAt, t.movedAt = now.Add(t.match.GetTurn().Delay), now
	// moveCount never restarts, so a delayed move of the previous match stays stale.
	t.moveCount++
	for index := range t.seats {
		t.seats[index].isReadyForRematch = false
	}
	return nil
}

// isRematchAgreed reports whether someone asked for a rematch and no connected member is still undecided.
func (t *table) isRematchAgreed() bool {
	return t.status == api.GameTableStatusFinished &&
		slices.ContainsFunc(t.seats, func(s seat) bool { return s.isConnected() && s.isReadyForRematch }) &&
		!slices.ContainsFunc(t.seats, func(s seat) bool { return s.isConnected() && !s.isReadyForRematch })
}

func (t *table) playMove(seatIndex int, command api.GameMoveCommand, now time.Time) error {
	if t.status != api.GameTableStatusPlaying || command.MoveCount != t.moveCount {
		return apperror.Conflict(api.ErrorCodeStaleMove, "moveCount is %d; table %s is %s at %d", command.MoveCount, t.id, t.status, t.moveCount)
	}
	err := t.advanceMatch(now, func() error { return t.match.PlayMove(seatIndex, command.Move) })
	if ruleError, isRuleError := errors.AsType[*game.RuleError](err); isRuleError {
		return apperror.Invalid("move", api.ErrorCode(ruleError.Code), "%v", ruleError)
	}
	if errors.Is(err, game.ErrIllegalMove) {
		return apperror.Invalid("move", api.ErrorCodeIllegalMove, "%v", err)
	}
	return err
}

// advanceMatch calls play, and then restarts the turn timer if the turn changed, or finishes the match.
func (t *table) advanceMatch(now time.Time, play func() error) error {
	previousTurn := t.match.GetTurn()
	if err := play(); err != nil {
		return err
	}
	t.moveCount++
	t.movedAt = now
	if turn := t.match.GetTurn(); turn.Number != previousTurn.Number || turn.Seat != previousTurn.Seat {
		t.turnStartsAt = now.Add(turn.Delay)
	}
	if result := t.match.GetResult(); result != nil {
		t.status, t.score = api.GameTableStatusFinished, append([]int{}, result.Scores...)
		t.winnerSeats = append([]int{}, result.WinnerSeats...)
		for _, seatIndex := range t.winnerSeats {
			t.seats[seatIndex].winCount++
		}
	}
	return nil
}
