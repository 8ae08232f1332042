package baloot_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/playingcard"
)

func TestFindProjectsSelectsTheBestCombination(t *testing.T) {
	t.Parallel()
	project := func(projectType baloot.ProjectType, codes string) baloot.Project {
		return baloot.Project{Type: projectType, Cards: parseSet(t, codes)}
	}
	type projects = []baloot.Project
	for name, testCase := range map[string]struct {
		hand      string
		trumpSuit playingcard.Suit
		expected  projects
	}{
		"a sequence does not wrap around": {"KS AS 7H 8H 7S", playingcard.NoSuit, projects{}},
		"four nines are worth nothing":    {"9S 9H 9C 9D", playingcard.NoSuit, projects{}},
		"four aces in Sun":                {"AS AH AC AD", playingcard.NoSuit, projects{project(baloot.FourHundred, "AS AH AC AD")}},
		"four aces in Hokum":              {"AS AH AC AD", playingcard.Clubs, projects{project(baloot.Hundred, "AS AH AC AD")}},
		"six in sequence count the top five": {
			"KS QS JS 10S 9S 8S", playingcard.NoSuit, projects{project(baloot.Hundred, "KS QS JS 10S 9S")},
		},
		"eight in sequence add a Sira": {
			"AS KS QS JS 10S 9S 8S 7S", playingcard.Spades,
			projects{project(baloot.Hundred, "AS KS QS JS 10S"), project(baloot.Sira, "9S 8S 7S")},
		},
		"no card serves twice": {"KS KH KC KD QS JS", playingcard.NoSuit, projects{project(baloot.Hundred, "KS KH KC KD")}},
	} {
		require.Equal(t, testCase.expected, baloot.FindProjects(parseSet(t, testCase.hand), testCase.trumpSuit), name)
	}
}

func TestProjectComparisonCreditsOneTeam(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		hands                                       [4]string
		expectedProjectPoints, expectedBalootPoints [2]int
	}{
		"B7 the best project carries the partner's": {[4]string{"AH KH QH AC KC QC", "10D 9D 8D 7D", "", "9C 8C 7C"}, [2]int{0, 70}, [2]int{}},
		"B8 priority breaks a tie":                  {[4]string{"", "QH JH 10H", "QS JS 10S", ""}, [2]int{0, 20}, [2]int{}},
		"B9 Baloot shares cards with a Sira":        {[4]string{"KS QS JS"}, [2]int{20, 0}, [2]int{20, 0}},
		"a sequence beats four of a kind":           {[4]string{"AS AH AC AD", "JH 10H 9H 8H 7H"}, [2]int{0, 100}, [2]int{}},
		"a scoring Hundred voids Baloot":            {[4]string{"KS QS JS 10S 9S"}, [2]int{100, 0}, [2]int{}},
		"an outranked Hundred keeps Baloot":         {[4]string{"KS QS JS 10S 9S", "AH KH QH JH 10H"}, [2]int{0, 100}, [2]int{20, 0}},
	} {
		round := newPlayingState(t, playingcard.Spades, testCase.hands[:]...).Round
		for seat, hand := range round.Hands {
			round.Declared[seat] = baloot.FindProjects(hand, playingcard.Spades)
		}

		tally := baloot.NewTally(round.Contract, round.Dealer, round.Hands, round.Declared)

		require.Equal(t, testCase.expectedProjectPoints, tally.ProjectPoints, name)
		require.Equal(t, testCase.expectedBalootPoints, tally.BalootPoints, name)
	}
}
