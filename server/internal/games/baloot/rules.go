package baloot

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"ezwa/server/internal/games/game"
)

// The time that players get to see each event before the game continues.
const (
	dealDelay           = 1200 * time.Millisecond
	trickDelay          = 900 * time.Millisecond
	cancelledRoundDelay = 3 * time.Second
	scoredRoundDelay    = 7 * time.Second
)

// Rules implements game.Rules and game.RoundStarter.
type Rules struct{}

// GetSeatCount returns 4.
func (Rules) GetSeatCount() int { return SeatCount }

// NewState starts a match with a random dealer.
func (Rules) NewState(_ int, random *rand.Rand) State {
	return State{Round: NewRound(random.IntN(SeatCount), shuffleDeck(random))}
}

// StartNextRound deals the next round; P1 becomes the dealer.
func (Rules) StartNextRound(state State, random *rand.Rand) State {
	state.Round = NewRound((state.Round.Dealer+1)%SeatCount, shuffleDeck(random))
	state.TurnNumber++
	return state
}

func shuffleDeck(random *rand.Rand) []Card {
	deck := AllCards.List()
	game.Shuffle(deck, random)
	return deck
}

// GetTurn returns the seat to act.
func (Rules) GetTurn(state State) game.Turn {
	round := &state.Round
	turn := game.Turn{Seat: round.getTurnSeat(), Number: state.TurnNumber}
	switch {
	case len(round.Tricks) == TrickCount:
		turn.Delay = scoredRoundDelay
	case round.Phase == PhaseRoundOver:
		turn.Delay = cancelledRoundDelay
	case len(round.Calls) == 0:
		turn.Delay = dealDelay
	case round.Phase == PhasePlaying && round.Trick.CardCount == 0:
		turn.Delay = trickDelay
	}
	return turn
}

// GetResult returns the winning team once a team has reached TargetScore and the scores differ.
func (Rules) GetResult(state State) *game.Result {
	scores := state.Scores
	if max(scores[0], scores[1]) < TargetScore || scores[0] == scores[1] {
		return nil
	}
	winningTeam := 0
	if scores[1] > scores[0] {
		winningTeam = 1
	}
	return &game.Result{
		WinnerSeats: []int{winningTeam, GetPartner(winningTeam)},
		Scores:      []int{scores[0], scores[1], scores[0], scores[1]},
	}
}

// ApplyMove returns the state after seat makes move.
func (Rules) ApplyMove(state State, seat int, move Move, _ *rand.Rand) (State, error) {
	round := &state.Round
	switch {
	case move.Type == MovePlay:
		if err := round.validatePlay(seat, move); err != nil {
			return State{}, err
		}
		round.playCard(move)
	case !slices.Contains(round.listLegalCalls(seat), move):
		return State{}, fmt.Errorf("%w: seat %d cannot call %q in phase %q", game.ErrIllegalMove, seat, move.Type, round.Phase)
	case move.Type == MoveSawa:
		round.Reveal = &Reveal{Seat: seat, Cards: round.Hands[seat]}
		if err := round.claimSawa(seat); err != nil {
			return State{}, err
		}
	case move.Type == MoveKawesh:
		round.Reveal = &Reveal{Seat: seat, Cards: round.Hands[seat]}
		state.finishRound(RoundResult{Outcome: OutcomeKawesh})
	default:
		state.applyCall(seat, move)
	}
	if len(round.Tricks) == TrickCount {
		state.finishRound(round.getResult())
	}
	state.TurnNumber++
	return state, nil
}

// listLegalCalls returns every legal move of seat other than playing a card. Sawa is listed whether or not it
// would succeed, because the answer depends on hidden cards.
func (r *Round) listLegalCalls(seat int) []Move {
	calls := []Move{}
	switch {
	case seat != r.getTurnSeat():
	case r.isBidding():
		calls = r.listBids(seat)
	case r.Phase == PhaseDoubling:
		calls = r.listRaises()
	case r.Trick.CardCount == 0:
		calls = append(calls, Move{Type: MoveSawa})
	}
	if r.canKawesh(seat) {
		calls = append(calls, Move{Type: MoveKawesh})
	}
	return calls
}

func (s *State) applyCall(seat int, move Move) {
	round := &s.Round
	round.Calls = append(slices.Clip(round.Calls), Call{Seat: seat, Move: move, Phase: round.Phase, BiddingRound: round.BiddingRound})
	if round.Phase == PhaseDoubling {
		round.applyRaise(move)
	} else {
		round.applyBid(seat, move)
	}
	if len(round.Poll) == 0 && round.Phase == PhaseOpening {
		s.finishRound(RoundResult{Outcome: OutcomeAllPassed})
		return
	}
	if len(round.Poll) == 0 && round.isBidding() {
		round.startDoubling(s.Scores)
	}
	if len(round.Poll) == 0 {
		round.startPlay()
	}
}

func (s *State) finishRound(result RoundResult) {
	s.Round.Phase = PhaseRoundOver
	s.Sheet = append(slices.Clip(s.Sheet), result)
	for team := range s.Scores {
		s.Scores[team] += result.Teams[team].Score
	}
}
