package hand_test

import (
	"encoding/json"
	"math/rand/v2"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/handbot"
)

const (
	matchCount = 3
	// maxMoveCount bounds a match: a round has at most 3 stocks, and each other move puts a card on the table.
	maxMoveCount = hand.RoundCount * 1000
)

// playRandomMatches calls check with every state of seeded matches. Any rejected move fails the test, and so
// does a match that does not end.
func playRandomMatches(t *testing.T, check func(state hand.State)) {
	t.Helper()
	t.Parallel()
	for seed := range uint64(matchCount) {
		random := game.NewSeededRandom(seed)
		state := rules.NewState(0, random)
		for moveCount := 0; rules.GetResult(state) == nil; moveCount++ {
			require.Less(t, moveCount, maxMoveCount, "seed %d", seed)
			if seat := rules.GetTurn(state).Seat; seat == game.NoSeat {
				state = rules.StartNextRound(state, random)
			} else {
				state = applyMoves(t, state, chooseRandomMove(rules.GetView(state, seat), random))
			}
			check(state)
		}
	}
}

// chooseRandomMove follows the bot half of the time, since uniformly random players rarely open.
func chooseRandomMove(view hand.View, random *rand.Rand) hand.Move {
	if random.IntN(2) == 0 {
		return handbot.Bot{}.ChooseMove(view, game.BotLevelHard, random)
	}
	moves := listOfferedMoves(view)
	return moves[random.IntN(len(moves))]
}

func listOfferedMoves(view hand.View) []hand.Move {
	moves := slices.Clone(view.LegalLayOffs)
	if len(view.LegalMelds) > 0 {
		moves = append(moves, hand.Move{Type: hand.MoveMeld, Melds: view.LegalMelds})
	}
	if view.Phase == hand.PhaseDraw {
		return append(moves, hand.Move{Type: hand.MoveDraw})
	}
	for _, card := range view.Hand {
		moves = append(moves, hand.Move{Type: hand.MoveDiscard, Card: card})
	}
	return moves
}

func listTableCards(round hand.Round) []hand.Card {
	var cards []hand.Card
	for _, meld := range round.Melds {
		cards = append(cards, meld.Cards...)
	}
	return cards
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func TestCardsAreConserved(t *testing.T) {
	deck := hand.NewDeck()
	playRandomMatches(t, func(state hand.State) {
		cards := slices.Concat(state.Round.Stock, state.Round.DiscardPile, listTableCards(state.Round))
		for _, player := range state.Round.Players {
			cards = append(cards, player.Cards...)
		}
		require.Len(t, cards, 106)
		require.Empty(t, hand.RemoveCards(deck, cards...))
	})
}

func TestALegalMoveAlwaysExistsAndEveryOfferedMoveIsAccepted(t *testing.T) {
	playRandomMatches(t, func(state hand.State) {
		if seat := rules.GetTurn(state).Seat; seat != game.NoSeat {
			moves := listOfferedMoves(rules.GetView(state, seat))
			require.NotEmpty(t, moves)
			for _, move := range moves {
				applyMoves(t, state, move)
			}
		}
	})
}

func TestTableMeldsStayValid(t *testing.T) {
	playRandomMatches(t, func(state hand.State) {
		for _, tableMeld := range state.Round.Melds {
			meld, _ := hand.ParseMeld(hand.GetFaces(tableMeld.Cards))
			require.Equal(t, tableMeld.Kind, meld.Kind, "cards %v", tableMeld.Cards)
		}
	})
}

func TestNoViewLeaksACard(t *testing.T) {
	cardPattern := regexp.MustCompile(`"((?:10|[2-9JQKA])[SHCD]|JK)(:[01])?"`)
	playRandomMatches(t, func(state hand.State) {
		round, seat := state.Round, state.TurnNumber/2%hand.SeatCount
		topDiscards := round.DiscardPile[max(0, len(round.DiscardPile)-1):]
		isVisible := map[string]bool{}
		for _, card := range slices.Concat(round.Players[seat].Cards, topDiscards, listTableCards(round)) {
			isVisible[card.String()], isVisible[card.Face.String()] = true, true
		}
		for _, match := range cardPattern.FindAllStringSubmatch(encodeJSON(t, rules.GetView(state, seat)), -1) {
			require.True(t, isVisible[match[1]+match[2]], "the view of seat %d holds %s", seat, match[0])
		}
	})
}

func TestMovesLeaveThePreviousStateUnchanged(t *testing.T) {
	var previousState hand.State
	previousJSON := encodeJSON(t, previousState)
	playRandomMatches(t, func(state hand.State) {
		require.Equal(t, previousJSON, encodeJSON(t, previousState))
		previousState, previousJSON = state, encodeJSON(t, state)
	})
}

func TestStateSurvivesSerialization(t *testing.T) {
	playRandomMatches(t, func(state hand.State) {
		var decodedState hand.State
		require.NoError(t, json.Unmarshal([]byte(encodeJSON(t, state)), &decodedState))
		require.Equal(t, state, decodedState)
	})
}
