// Package game defines what a table needs from a turn-based game. Rules are pure functions from a state and a
// move to a new state: they do no I/O, read no clock and draw randomness only from the generator they are given.
package game

import (
	"errors"
	"math/rand/v2"
	"time"
)

// NoSeat is the Turn.Seat of a state in which no player acts.
const NoSeat = -1

// ErrIllegalMove is wrapped by every error that rejects a move.
var ErrIllegalMove = errors.New("illegal move")

// RuleError rejects a move for a reason that the app explains to the player.
type RuleError struct {
	// Code is the stable error code that the app translates.
	Code   string
	Detail string
}

func (e *RuleError) Error() string { return e.Detail }

// Unwrap returns ErrIllegalMove.
func (e *RuleError) Unwrap() error { return ErrIllegalMove }

// BotLevel is the strength of a table's bots. A game with one strength ignores it.
type BotLevel string

// The bot levels.
const (
	BotLevelEasy BotLevel = "easy"
	BotLevelHard BotLevel = "hard"
)

// Turn says who acts next.
type Turn struct {
	// Seat is the seat to act. It is NoSeat between rounds, where the table calls StartNextRound after Delay.
	Seat int
	// Number identifies the turn. The turn timer restarts only when it changes, so a turn may span several moves.
	Number int
	// Delay is the time that players need to see the previous move. It postpones the bot and the turn timer.
	Delay time.Duration
}

// Result is the outcome of a finished match.
type Result struct {
	// WinnerSeats is empty after a draw.
	WinnerSeats []int
	// Scores holds the final score of each seat.
	Scores []int
}

// Rules are the rules of one game. State, Move and View must round-trip through encoding/json.
type Rules[State, Move, View any] interface {
	GetSeatCount() int
	// NewState starts a match. matchIndex is 0 for a table's first match and grows with each rematch.
	NewState(matchIndex int, random *rand.Rand) State
	GetTurn(state State) Turn
	// ApplyMove leaves state unchanged. It is called for any seat, so it checks whose turn it is.
	ApplyMove(state State, seat int, move Move, random *rand.Rand) (State, error)
	// GetView returns what seat may see, with its legal moves.
	GetView(state State, seat int) View
	// GetResult returns nil until the match is over.
	GetResult(state State) *Result
}

// RoundStarter is implemented by the Rules of a game that pauses between rounds.
type RoundStarter[State any] interface {
	StartNextRound(state State, random *rand.Rand) State
}

// Bot chooses moves for the seat to act. It receives that seat's view, so it cannot read hidden cards.
type Bot[Move, View any] interface {
	ChooseMove(view View, level BotLevel, random *rand.Rand) Move
	// ChooseTimeoutMove is called repeatedly for a player whose timer expired, until Turn.Number changes.
	ChooseTimeoutMove(view View, random *rand.Rand) Move
}
