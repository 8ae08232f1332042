package handbot_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/hand/handtest"
	"ezwa/server/internal/games/handbot"
)

func chooseMove(state hand.State) hand.Move {
	return handbot.Bot{}.ChooseMove(hand.Rules{}.GetView(state, 0), game.BotLevelHard, nil)
}

func TestBotKeepsCardsThatOneDrawWouldMeld(t *testing.T) {
	state := handtest.NewState(t, "KS KH 9D 10D 5C")

	require.Equal(t, "5C:0", chooseMove(state).Card.String())
}

func TestBotBreaksThePairWhoseMissingCardsWereDiscarded(t *testing.T) {
	state := handtest.NewState(t, "KS KH 9D 9C")
	state.Round.DiscardPile = handtest.ParseCards(t, "KD KD KC KC")

	require.Contains(t, []string{"KS:0", "KH:0"}, chooseMove(state).Card.String())
}

func TestBotTakesTheDiscardThatCompletesItsOpening(t *testing.T) {
	state := handtest.NewDrawState(t, "KS KH 8C 9C 10C 2D", "KD")

	require.Equal(t, hand.MoveMeld, chooseMove(state).Type)
}

func TestBotReplacesAJokerBeforeMelding(t *testing.T) {
	state := handtest.NewOpenedState(t, "10S 4H 4D 4C 2D", "9S JK JS")

	require.Equal(t, hand.PositionJoker, chooseMove(state).Position)
}

func TestTimeoutMakesNoTableAction(t *testing.T) {
	view := hand.Rules{}.GetView(handtest.NewOpenedState(t, "8H 4H 4D 4C 2D", "5H 6H 7H"), 0)

	require.Equal(t, hand.MoveDiscard, handbot.Bot{}.ChooseTimeoutMove(view, nil).Type)
}

func TestTimeoutKeepsAJokerWhileAnotherCardIsHeld(t *testing.T) {
	view := hand.Rules{}.GetView(handtest.NewState(t, "JK 2D"), 0)

	require.Equal(t, "2D:0", handbot.Bot{}.ChooseTimeoutMove(view, nil).Card.String())
}
