package hand_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/hand/handtest"
)

var rules = hand.Rules{}

func newMeldMove(t *testing.T, melds ...string) hand.Move {
	t.Helper()
	move := hand.Move{Type: hand.MoveMeld}
	for _, codes := range melds {
		move.Melds = append(move.Melds, handtest.ParseCards(t, codes))
	}
	return move
}

func newLayOffMove(t *testing.T, code string, position hand.Position) hand.Move {
	t.Helper()
	return hand.Move{Type: hand.MoveLayOff, Card: handtest.ParseCards(t, code)[0], Position: position}
}

func newDiscardMove(t *testing.T, code string) hand.Move {
	t.Helper()
	return hand.Move{Type: hand.MoveDiscard, Card: handtest.ParseCards(t, code)[0]}
}

func applyMoves(t *testing.T, state hand.State, moves ...hand.Move) hand.State {
	t.Helper()
	for _, move := range moves {
		var err error
		state, err = rules.ApplyMove(state, state.Round.TurnSeat, move, game.NewSeededRandom(0))
		require.NoError(t, err)
	}
	return state
}

func requireRejected(t *testing.T, state hand.State, move hand.Move) {
	t.Helper()
	_, err := rules.ApplyMove(state, state.Round.TurnSeat, move, nil)
	require.ErrorIs(t, err, game.ErrIllegalMove)
}
