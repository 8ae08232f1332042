package hand_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/hand/handtest"
)

const lowHandCodes = "2S 3S 4S 2H 3H 4H 2D 3D 4D 5D 5S 5H 5D 5C "

// newLowHandMove lays the 14 cards of lowHandCodes, which total 52.
func newLowHandMove(t *testing.T) hand.Move {
	t.Helper()
	cards := handtest.ParseCards(t, lowHandCodes)
	return hand.Move{Type: hand.MoveMeld, Melds: [][]hand.Card{cards[:3], cards[3:6], cards[6:10], cards[10:]}}
}

func TestDealGivesTheStarterFifteenCards(t *testing.T) {
	round := rules.NewState(0, game.NewSeededRandom(1)).Round

	require.Len(t, round.Players[(round.Dealer+1)%hand.SeatCount].Cards, 15)
	require.Len(t, round.Stock, 49)
}

func TestStarterCannotDraw(t *testing.T) {
	requireRejected(t, rules.NewState(0, game.NewSeededRandom(1)), hand.Move{Type: hand.MoveDraw})
}

func TestStarterCannotMeld(t *testing.T) {
	state := rules.NewState(0, game.NewSeededRandom(1))
	state.Round.Players[state.Round.TurnSeat].Cards = handtest.ParseCards(t, lowHandCodes+"KC")

	requireRejected(t, state, newLowHandMove(t))
}

func TestMoveOutOfTurnIsRejected(t *testing.T) {
	_, err := rules.ApplyMove(handtest.NewDrawState(t, "2S", "KD"), 1, hand.Move{Type: hand.MoveDraw}, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestDiscardBeforeDrawingIsRejected(t *testing.T) {
	requireRejected(t, handtest.NewDrawState(t, "2S 9H", "KD"), newDiscardMove(t, "2S"))
}

func TestTakenDiscardCountsTowardsTheOpening(t *testing.T) {
	state := handtest.NewDrawState(t, "KS KH 8C 9C 10C 2D 4S", "KD")

	state = applyMoves(t, state, newMeldMove(t, "KS KH KD", "8C 9C 10C"))

	require.Equal(t, 58, state.Round.Threshold)
	require.Empty(t, state.Round.DiscardPile)
}

func TestDiscardCannotBeTakenBelowTheThreshold(t *testing.T) {
	requireRejected(t, handtest.NewDrawState(t, "KS KH 8C 9C 10C 2D", "KD"), newMeldMove(t, "KS KH KD"))
}

func TestTakenDiscardMustBeMelded(t *testing.T) {
	requireRejected(t, handtest.NewDrawState(t, "10H JH QH KH AH 2D", "KD"), newMeldMove(t, "10H JH QH KH AH"))
}

func TestDiscardCannotBeTakenForALayOff(t *testing.T) {
	state := handtest.NewOpenedState(t, "2D 9S", "5H 6H 7H")
	state.Round.Phase, state.Round.DiscardPile = hand.PhaseDraw, handtest.ParseCards(t, "8H")

	requireRejected(t, state, newLayOffMove(t, "8H", hand.PositionHigh))
}

func TestCardCannotBeInTwoMelds(t *testing.T) {
	requireRejected(t, handtest.NewState(t, "KS KH KD QS JS 2D 4C"), newMeldMove(t, "KS KH KD", "JS QS KS"))
}

func TestLaterMeldDoesNotRaiseTheThreshold(t *testing.T) {
	state := handtest.NewState(t, "10H JH QH KH AH 9S 9D 9C 2D 4C")

	state = applyMoves(t, state, newMeldMove(t, "10H JH QH KH AH"), newMeldMove(t, "9S 9D 9C"))

	require.Equal(t, 52, state.Round.Threshold)
}

func TestExactCardReplacesTheJokerOfARun(t *testing.T) {
	state := applyMoves(t, handtest.NewOpenedState(t, "10S", "9S JK JS"), newLayOffMove(t, "10S", hand.PositionJoker))

	require.Equal(t, handtest.ParseCards(t, "9S 10S JS"), state.Round.Melds[0].Cards)
	require.Equal(t, handtest.ParseCards(t, "JK"), state.Round.Players[0].Cards)
}

func TestOneMissingSuitDoesNotReleaseTheJokerOfAThreeCardSet(t *testing.T) {
	requireRejected(t, handtest.NewOpenedState(t, "6D 6C 2S", "6S 6H JK"), newLayOffMove(t, "6D", hand.PositionJoker))
}

func TestLastMissingSuitReleasesTheJokerOfASet(t *testing.T) {
	state := handtest.NewOpenedState(t, "6D 6C 2S", "6S 6H JK")

	state = applyMoves(t, state, newLayOffMove(t, "6D", hand.PositionHigh), newLayOffMove(t, "6C", hand.PositionJoker))

	require.Equal(t, handtest.ParseCards(t, "2S JK"), state.Round.Players[0].Cards)
}

func TestEitherMissingSuitReleasesOneOfTwoJokers(t *testing.T) {
	state := applyMoves(t, handtest.NewOpenedState(t, "6C 2S", "6S 6H JK JK"), newLayOffMove(t, "6C", hand.PositionJoker))

	require.Equal(t, handtest.ParseCards(t, "2S JK"), state.Round.Players[0].Cards)
}

func TestMeldMustLeaveADiscard(t *testing.T) {
	requireRejected(t, handtest.NewOpenedState(t, "4C 5C 6C", "9S 10S JS"), newMeldMove(t, "4C 5C 6C"))
}

func TestLayOffMustLeaveADiscard(t *testing.T) {
	requireRejected(t, handtest.NewOpenedState(t, "QS", "9S 10S JS"), newLayOffMove(t, "QS", hand.PositionHigh))
}

func TestUnopenedPlayerCannotLayOffOrReplaceAJoker(t *testing.T) {
	state := handtest.NewOpenedState(t, "10S QS 2D", "9S JK JS")
	state.Round.Players[0].OpeningValue = 0

	requireRejected(t, state, newLayOffMove(t, "QS", hand.PositionHigh))
	requireRejected(t, state, newLayOffMove(t, "10S", hand.PositionJoker))
}

func TestRunDoesNotWrapAround(t *testing.T) {
	requireRejected(t, handtest.NewOpenedState(t, "2C 9D", "QC KC AC"), newLayOffMove(t, "2C", hand.PositionHigh))
}

func TestRunHasAtMostOneAce(t *testing.T) {
	state := handtest.NewOpenedState(t, "JK 9D", "AC 2C 3C 4C 5C 6C 7C 8C 9C 10C JC QC KC")

	requireRejected(t, state, newLayOffMove(t, "JK", hand.PositionHigh))
}

func TestHandIgnoresTheThreshold(t *testing.T) {
	state := handtest.NewState(t, lowHandCodes+"KC")
	state.Round.Threshold = 80

	state = applyMoves(t, state, newLowHandMove(t), newDiscardMove(t, "KC"))

	require.Equal(t, [hand.SeatCount]int{-60, 200, 200, 200}, state.Sheet[0].Scores)
}

func TestHandBelowTheThresholdAllowsOnlyTheDiscard(t *testing.T) {
	state := handtest.NewOpenedState(t, lowHandCodes+"10S", "9S JK JS")
	state.Round.Threshold, state.Round.Players[0].OpeningValue = 80, 0

	requireRejected(t, applyMoves(t, state, newLowHandMove(t)), newLayOffMove(t, "10S", hand.PositionJoker))
}

func TestJokerReplacementMakesTheFinishNormal(t *testing.T) {
	state := handtest.NewOpenedState(t, lowHandCodes+"10S", "9S JK JS")
	state.Round.Players[0].OpeningValue = 0

	state = applyMoves(t, state, newLowHandMove(t), newLayOffMove(t, "10S", hand.PositionJoker), newDiscardMove(t, "JK"))

	require.Equal(t, hand.FinishNormal, state.Sheet[0].Finish)
}

func TestEmptyStockIsRebuiltFromAllButTheTopDiscard(t *testing.T) {
	state := handtest.NewState(t, "KD QD")
	state.Round.Stock, state.Round.DiscardPile = nil, hand.NewDeck()[:39]

	round := applyMoves(t, state, newDiscardMove(t, "KD")).Round

	require.ElementsMatch(t, hand.NewDeck()[:39], round.Stock)
	require.Equal(t, handtest.ParseCards(t, "KD"), round.DiscardPile)
}

func TestThirdExhaustionEndsTheRoundWithNoWinner(t *testing.T) {
	state := handtest.NewState(t, "KD QD")
	state.Round.Stock, state.Round.DiscardPile, state.Round.ReshuffleCount = nil, hand.NewDeck()[:39], 2

	require.Equal(t, hand.FinishNoWinner, applyMoves(t, state, newDiscardMove(t, "KD")).Sheet[0].Finish)
}

func TestLowestTotalWinsAfterFiveRounds(t *testing.T) {
	var state hand.State
	for _, scores := range [][hand.SeatCount]int{{-30, 25, 100, 26}, {17, -30, 40, 100}, {100, -30, 9, 14}, {-60, 200, 36, 52}, {12, 8, -30, 100}} {
		state.Sheet = append(state.Sheet, hand.RoundResult{Scores: scores})
	}

	require.Equal(t, &game.Result{WinnerSeats: []int{0}, Scores: []int{39, 173, 155, 292}}, rules.GetResult(state))
}

func TestEqualLowestTotalsShareTheWin(t *testing.T) {
	sheet := slices.Repeat([]hand.RoundResult{{Scores: [hand.SeatCount]int{9, 4, 100, 4}}}, hand.RoundCount)

	require.Equal(t, []int{1, 3}, rules.GetResult(hand.State{Sheet: sheet}).WinnerSeats)
}
