package baloot_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

// newProjectState gives P1 a Sira with Baloot and P2 a Fifty, with spades as trump.
func newProjectState(t *testing.T) baloot.State {
	t.Helper()
	return newPlayingState(t, playingcard.Spades,
		"AS KS QS AH 10H 7C AD 7D", "AC KC QC JC 7S 7H 9D JD", "JS 9S 8H JH KH 8C 8D KD", "10S 8S 9H QH 9C 10C 10D QD")
}

func TestFirstTrickAnnouncesOnlyProjectTypes(t *testing.T) {
	t.Parallel()

	state := playCards(t, newProjectState(t), "AH 7H 8H 9H")

	require.Equal(t, []baloot.Declaration{{Seat: p1, Type: baloot.Sira}, {Seat: p2, Type: baloot.Fifty}}, rules.GetView(state, p3).Declarations)
}

func TestScoringProjectIsShownAtItsOwnersSecondTurn(t *testing.T) {
	t.Parallel()

	state := playCards(t, newProjectState(t), "AH 7H 8H 9H AD")

	require.Equal(t, []baloot.Declaration{
		{Seat: p1, Type: baloot.Sira}, {Seat: p2, Type: baloot.Fifty, Cards: parseSet(t, "AC KC QC JC")},
	}, rules.GetView(state, p3).Declarations)
}

func TestPlayerMayOptOutOfDeclaring(t *testing.T) {
	t.Parallel()

	state := applyMoves(t, newProjectState(t), baloot.Move{Type: baloot.MovePlay, Card: &parseCards(t, "AH")[0], SkipsProjects: true})

	require.Empty(t, rules.GetView(state, p2).Declarations)
}

func TestBalootIsAnnouncedWithTheSecondCard(t *testing.T) {
	t.Parallel()
	announcement := baloot.Declaration{Seat: p1, Type: baloot.Baloot, Cards: parseSet(t, "KS QS")}
	afterKing := playCards(t, newProjectState(t), "KS 7S 9S 8S JS 10S")

	afterQueen := playCards(t, afterKing, "QS")

	require.NotContains(t, rules.GetView(afterKing, p2).Declarations, announcement)
	require.Contains(t, rules.GetView(afterQueen, p2).Declarations, announcement)
}

func TestEkkaIsOfferedOnceTheHigherCardsAreGone(t *testing.T) {
	t.Parallel()

	state := playCards(t, newProjectState(t), "AH 7H 8H 9H")

	require.Equal(t, parseSet(t, "10H"), getTurnView(state).EkkaCards)
}

func TestFalseEkkaIsRejected(t *testing.T) {
	t.Parallel()

	_, err := rules.ApplyMove(newProjectState(t), p1, baloot.Move{Type: baloot.MovePlay, Card: &parseCards(t, "10H")[0], IsEkka: true}, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestIllegalCardIsRejected(t *testing.T) {
	t.Parallel()
	state := playCards(t, newProjectState(t), "AH")

	_, err := rules.ApplyMove(state, p2, baloot.Move{Type: baloot.MovePlay, Card: &parseCards(t, "7S")[0]}, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestUnsafeSawaIsRejected(t *testing.T) {
	t.Parallel()

	_, err := rules.ApplyMove(newProjectState(t), p1, sawa, nil)

	var ruleError *game.RuleError
	require.ErrorAs(t, err, &ruleError)
	require.Equal(t, "sawa_rejected", ruleError.Code)
}

// newUnevenState gives P1 an ace but no hearts, and P2 every trick once hearts are led.
func newUnevenState(t *testing.T) baloot.State {
	t.Helper()
	return newPlayingState(t, playingcard.NoSuit,
		"AS 7S 9S QS 7C 9C QC 7H", "AH 10H KH JH 9H AD 10D KD", "8S 10S KS 8C 10C KC 7D 8H", "JS JC AC 8D 9D JD QD QH")
}

func TestSawaScoresTheRemainingTricks(t *testing.T) {
	t.Parallel()
	state := playCards(t, newUnevenState(t), "7H AH 8H QH AD 7D 8D 7S 10D 8S 9D 9S")

	state = applyMoves(t, state, sawa)

	require.Equal(t, 130, state.Sheet[0].Teams[1].CardPoints)
}

func TestDefendersScoreReverseKabootAgainstP1WithAnAce(t *testing.T) {
	t.Parallel()
	state := playCards(t, newUnevenState(t), "7H AH 8H QH AD 7D 8D 7S 10D 8S 9D 9S")

	state = applyMoves(t, state, sawa)

	require.Equal(t, baloot.OutcomeReverseKaboot, state.Sheet[0].Outcome)
	require.Equal(t, [2]int{0, 88 + 4}, state.Scores, "88 and a Sira")
}

func TestMatchEndsAt152UnlessTied(t *testing.T) {
	t.Parallel()
	require.Equal(t, []int{0, 2}, rules.GetResult(baloot.State{Scores: [2]int{152, 140}}).WinnerSeats)
	require.Equal(t, []int{1, 3}, rules.GetResult(baloot.State{Scores: [2]int{154, 158}}).WinnerSeats)
	require.Nil(t, rules.GetResult(baloot.State{Scores: [2]int{154, 154}}))
	require.Nil(t, rules.GetResult(baloot.State{Scores: [2]int{151, 0}}))
}
