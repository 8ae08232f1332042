package hand_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/gametest"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/hand/handtest"
)

func TestMeldCases(t *testing.T) {
	gametest.RunCases(t, "melds", func(t *testing.T, testCase struct {
		Cards         []hand.Face
		ExpectedValue int
	}) {
		meld, isValid := hand.ParseMeld(testCase.Cards)

		require.Equal(t, testCase.ExpectedValue > 0, isValid)
		require.Equal(t, testCase.ExpectedValue, meld.Value)
	})
}

func TestOpeningCases(t *testing.T) {
	gametest.RunCases(t, "openings", func(t *testing.T, testCase struct {
		Threshold             int
		Melds                 [][]hand.Face
		ExpectedNextThreshold *int
	}) {
		state, move := handtest.NewState(t, ""), hand.Move{Type: hand.MoveMeld}
		state.Round.Threshold, state.Round.Players[0].Cards = testCase.Threshold, hand.NewDeck()
		copyCounts := map[hand.Face]int{}
		for _, faces := range testCase.Melds {
			var cards []hand.Card
			for _, face := range faces {
				cards = append(cards, hand.Card{Face: face, Copy: copyCounts[face]})
				copyCounts[face]++
			}
			move.Melds = append(move.Melds, cards)
		}

		if testCase.ExpectedNextThreshold == nil {
			requireRejected(t, state, move)
		} else {
			require.Equal(t, *testCase.ExpectedNextThreshold, applyMoves(t, state, move).Round.Threshold)
		}
	})
}

func TestRoundScoreCases(t *testing.T) {
	gametest.RunCases(t, "roundScores", func(t *testing.T, testCase struct {
		FinishType hand.Finish
		Players    []struct {
			Status string
			Cards  []string
		}
		ExpectedScores [hand.SeatCount]int
	}) {
		var players [hand.SeatCount]hand.Player
		for seat, player := range testCase.Players {
			players[seat].Cards = handtest.ParseCards(t, strings.Join(player.Cards, " "))
			if player.Status != "notOpened" {
				players[seat].OpeningValue = hand.InitialThreshold
			}
		}

		require.Equal(t, testCase.ExpectedScores, hand.ScoreRound(players, testCase.FinishType).Scores)
	})
}
