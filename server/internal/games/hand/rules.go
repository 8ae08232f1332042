package hand

import (
	"math/rand/v2"
	"slices"
	"time"

	"ezwa/server/internal/games/game"
)

// The time that players get to see each event before the game continues.
const (
	dealDelay      = 3 * time.Second
	roundOverDelay = 7 * time.Second
)

// Rules implements game.Rules and game.RoundStarter.
type Rules struct{}

// GetSeatCount returns 4.
func (Rules) GetSeatCount() int { return SeatCount }

// NewState starts a match with a random dealer.
func (Rules) NewState(_ int, random *rand.Rand) State {
	return State{Round: dealRound(random.IntN(SeatCount), random)}
}

// StartNextRound deals the next round; the previous starter becomes the dealer.
func (Rules) StartNextRound(state State, random *rand.Rand) State {
	state.Round = dealRound(getNextSeat(state.Round.Dealer), random)
	state.TurnNumber++
	return state
}

// GetTurn returns the seat to act. A turn lasts from the draw to the discard.
func (Rules) GetTurn(state State) game.Turn {
	round := &state.Round
	turn := game.Turn{Seat: round.TurnSeat, Number: state.TurnNumber}
	switch {
	case round.Phase == PhaseRoundOver:
		turn.Seat, turn.Delay = game.NoSeat, roundOverDelay
	case round.Phase == PhaseDiscard && len(round.Melds) == 0:
		turn.Delay = dealDelay
	}
	return turn
}

// GetResult returns the seats with the lowest total once RoundCount rounds have been played.
func (Rules) GetResult(state State) *game.Result {
	if len(state.Sheet) < RoundCount {
		return nil
	}
	result := &game.Result{Scores: state.sumScores()}
	for seat, total := range result.Scores {
		if total == slices.Min(result.Scores) {
			result.WinnerSeats = append(result.WinnerSeats, seat)
		}
	}
	return result
}

// ApplyMove returns the state after seat makes move.
func (Rules) ApplyMove(state State, seat int, move Move, random *rand.Rand) (State, error) {
	round := &state.Round
	var err error
	switch phase := round.Phase; {
	case seat != round.TurnSeat:
		err = rejectMove("seat %d moved in the turn of seat %d", seat, round.TurnSeat)
	case move.Type == MoveDraw && phase == PhaseDraw:
		round.takeTopCard(&round.Stock)
		round.Phase = PhasePlay
	case move.Type == MoveMeld && (phase == PhaseDraw || phase == PhasePlay):
		err = round.layMelds(move.Melds)
	case move.Type == MoveLayOff:
		err = round.layOff(move)
	case move.Type == MoveDiscard && (phase == PhasePlay || phase == PhaseDiscard):
		err = state.discard(move.Card, random)
	default:
		err = rejectMove("move %q is not allowed in phase %q", move.Type, phase)
	}
	if err != nil {
		return State{}, err
	}
	return state, nil
}
