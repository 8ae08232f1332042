package game

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
)

// Engine is a game with its type parameters erased, so that one table service runs every game.
type Engine interface {
	GetSeatCount() int
	StartMatch(matchIndex int, random *rand.Rand) Match
	// LoadMatch restores a match from the output of Match.MarshalState.
	LoadMatch(state []byte, random *rand.Rand) (Match, error)
}

// Match is one match in progress. A method that returns an error leaves it unchanged, apart from timeout
// moves that PlayTimeout has already applied.
type Match interface {
	GetTurn() Turn
	GetResult() *Result
	MarshalState() ([]byte, error)
	MarshalView(seat int) ([]byte, error)
	// PlayMove applies a JSON move. A malformed or illegal move yields an error that wraps ErrIllegalMove.
	PlayMove(seat int, move []byte) error
	// PlayBotMove applies one bot move for the seat to act.
	PlayBotMove(level BotLevel) error
	// PlayTimeout completes the current turn for its player, or starts the next round between rounds.
	PlayTimeout() error
}

// NewEngine combines the rules of a game with its bot.
func NewEngine[State, Move, View any](rules Rules[State, Move, View], bot Bot[Move, View]) Engine {
	return engine[State, Move, View]{Rules: rules, bot: bot}
}

type engine[State, Move, View any] struct {
	Rules[State, Move, View]
	bot Bot[Move, View]
}

func (e engine[State, Move, View]) StartMatch(matchIndex int, random *rand.Rand) Match {
	return &match[State, Move, View]{rules: e.Rules, bot: e.bot, random: random, state: e.NewState(matchIndex, random)}
}

func (e engine[State, Move, View]) LoadMatch(state []byte, random *rand.Rand) (Match, error) {
	loaded := &match[State, Move, View]{rules: e.Rules, bot: e.bot, random: random}
	if err := json.Unmarshal(state, &loaded.state); err != nil {
		return nil, fmt.Errorf("decode match state: %w", err)
	}
	return loaded, nil
}

type match[State, Move, View any] struct {
	rules  Rules[State, Move, View]
	bot    Bot[Move, View]
	random *rand.Rand
	state  State
}

func (m *match[State, Move, View]) GetTurn() Turn { return m.rules.GetTurn(m.state) }

func (m *match[State, Move, View]) GetResult() *Result { return m.rules.GetResult(m.state) }

func (m *match[State, Move, View]) MarshalState() ([]byte, error) { return json.Marshal(m.state) }

func (m *match[State, Move, View]) MarshalView(seat int) ([]byte, error) {
	return json.Marshal(m.rules.GetView(m.state, seat))
}

func (m *match[State, Move, View]) PlayMove(seat int, encodedMove []byte) error {
	var move Move
	if err := json.Unmarshal(encodedMove, &move); err != nil {
		return fmt.Errorf("%w: %w", ErrIllegalMove, err)
	}
	return m.applyMove(seat, move)
}

func (m *match[State, Move, View]) PlayBotMove(level BotLevel) error {
	seat := m.GetTurn().Seat
	return m.applyMove(seat, m.bot.ChooseMove(m.rules.GetView(m.state, seat), level, m.newBotRandom()))
}

func (m *match[State, Move, View]) PlayTimeout() error {
	turn := m.GetTurn()
	if turn.Seat == NoSeat {
		return m.startNextRound()
	}
	for m.GetResult() == nil && m.GetTurn().Seat == turn.Seat && m.GetTurn().Number == turn.Number {
		move := m.bot.ChooseTimeoutMove(m.rules.GetView(m.state, turn.Seat), m.newBotRandom())
		if err := m.applyMove(turn.Seat, move); err != nil {
			return err
		}
	}
	return nil
}

func (m *match[State, Move, View]) startNextRound() error {
	starter, isStarter := m.rules.(RoundStarter[State])
	if !isStarter {
		return fmt.Errorf("rules %T returned NoSeat but do not implement RoundStarter", m.rules)
	}
	m.state = starter.StartNextRound(m.state, m.random)
	return nil
}

func (m *match[State, Move, View]) applyMove(seat int, move Move) error {
	state, err := m.rules.ApplyMove(m.state, seat, move, m.random)
	if err != nil {
		return err
	}
	m.state = state
	return nil
}

// newBotRandom returns a fast generator, because a bot draws thousands of values for one move.
func (m *match[State, Move, View]) newBotRandom() *rand.Rand {
	return NewSeededRandom(m.random.Uint64())
}
