package baloot_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/gametest"
	"ezwa/server/internal/games/playingcard"
)

type scoringCase struct {
	Contract                                  baloot.Mode
	Doubling                                  string
	BuyerCardPoints, DefenderCardPoints       int
	BuyerProjects, DefenderProjects           []baloot.ProjectType
	Kaboot                                    baloot.Kaboot
	ExpectedBuyerScore, ExpectedDefenderScore int
}

type legalCardsCase struct {
	TrumpSuit                playingcard.Suit
	Locked, EkkaCalled       bool
	Trick                    []baloot.Card
	Hand, ExpectedLegalCards baloot.CardSet
}

var levels = map[string]int{
	"none": baloot.LevelUndoubled, "double": baloot.LevelDouble, "triple": baloot.LevelTriple,
	"four": baloot.LevelFour, "qahwa": baloot.LevelQahwa,
}

func TestScoringCases(t *testing.T) {
	t.Parallel()
	gametest.RunCases(t, "scoring", func(t *testing.T, testCase scoringCase) {
		tally := baloot.Tally{
			Mode: testCase.Contract, Level: levels[testCase.Doubling], Kaboot: testCase.Kaboot,
			CardPoints: [2]int{testCase.BuyerCardPoints, testCase.DefenderCardPoints},
		}
		for side, projects := range [][]baloot.ProjectType{testCase.BuyerProjects, testCase.DefenderProjects} {
			for _, project := range projects {
				tally.AddProject(side, project)
			}
		}

		require.Equal(t, [2]int{testCase.ExpectedBuyerScore, testCase.ExpectedDefenderScore}, tally.GetScores())
	})
}

func TestLegalCardsCases(t *testing.T) {
	t.Parallel()
	gametest.RunCases(t, "legalCards", func(t *testing.T, testCase legalCardsCase) {
		ranking := baloot.GetRanking(testCase.TrumpSuit)
		trick := baloot.Trick{IsEkka: testCase.EkkaCalled}
		for _, card := range testCase.Trick {
			trick.AddCard(card, ranking)
		}

		require.Equal(t, testCase.ExpectedLegalCards.List(), trick.GetLegalCards(testCase.Hand, ranking, testCase.Locked).List())
	})
}
