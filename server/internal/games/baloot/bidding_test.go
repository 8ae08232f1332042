package baloot_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

func TestBiddingAsksTheRightSeat(t *testing.T) {
	t.Parallel()
	type moves = []baloot.Move
	firstRound := moves{pass, pass, pass, pass}
	secondRound := func(bids ...baloot.Move) moves { return append(firstRound[:4:4], bids...) }
	for name, testCase := range map[string]struct {
		faceUpCard    string
		moves         moves
		expectedSeat  int
		expectedCalls moves
	}{
		"P1 opens without Ashkal":                 {"9H", nil, p1, moves{sun, hokum, pass}},
		"P3 may call Ashkal":                      {"9H", moves{pass, pass}, p3, moves{sun, hokum, ashkal, pass}},
		"a face-up ace forbids Ashkal":            {"AH", moves{pass, pass}, p3, moves{sun, hokum, pass}},
		"a seat that passed may overcall":         {"9H", moves{pass, hokum}, p1, moves{sun, pass}},
		"only P1 overcalls on a face-up ace":      {"AH", moves{pass, hokum, pass}, p2, moves{confirmHokum(playingcard.Hearts)}},
		"P1 may convert Hokum on a face-up ace":   {"AH", moves{hokum}, p1, moves{confirmHokum(playingcard.Hearts), sun}},
		"an overcalled Hokum bidder may claim":    {"9H", moves{hokum, sun}, p1, moves{sun, pass}},
		"a seat that declined cannot claim":       {"9H", moves{pass, hokum, pass, sun}, p2, moves{sun, pass}},
		"round 2 overcalls skip seats that spoke": {"9H", secondRound(pass, hokum), p3, moves{sun, ashkal, pass}},
		"B5 P1 claims on an ace in round 2":       {"AD", secondRound(pass, sun), p1, moves{sun, pass}},
		"P2 claims from P3 on an ace in round 2":  {"AD", secondRound(pass, pass, sun), p2, moves{sun, pass}},
		"Second Hokum names another suit": {"9H", secondRound(pass, pass, pass, hokum), p4, moves{
			confirmHokum(playingcard.Spades), confirmHokum(playingcard.Clubs), confirmHokum(playingcard.Diamonds), sun,
		}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			view := getTurnView(applyMoves(t, newBiddingState(t, testCase.faceUpCard), testCase.moves...))

			require.Equal(t, testCase.expectedSeat, view.Seat)
			require.Equal(t, testCase.expectedCalls, view.LegalCalls)
		})
	}
}

func TestBiddingDecidesTheBuyerAndWhoTakesTheFaceUpCard(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		moves                        []baloot.Move
		expectedBuyer, expectedTaker int
	}{
		"B1 Sun overcalls Hokum":               {[]baloot.Move{hokum, sun, pass}, p2, p2},
		"B2 Ashkal gives the partner the card": {[]baloot.Move{pass, pass, ashkal, pass, pass}, p3, p1},
		"B3 a claim makes a plain Sun":         {[]baloot.Move{pass, pass, ashkal, pass, sun}, p2, p2},
		"B4 Sun in round 2 is final":           {[]baloot.Move{pass, pass, pass, pass, pass, sun}, p2, p2},
		"a converted Hokum cannot be claimed":  {[]baloot.Move{pass, hokum, pass, pass, pass, sun}, p2, p2},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			round := applyMoves(t, newBiddingState(t, "KD"), testCase.moves...).Round

			require.Equal(t, baloot.PhasePlaying, round.Phase)
			require.Equal(t, testCase.expectedBuyer, round.Contract.Buyer)
			require.True(t, round.Hands[testCase.expectedTaker].Has(round.FaceUpCard))
		})
	}
}

func TestEightPassesCancelTheRound(t *testing.T) {
	t.Parallel()

	state := applyMoves(t, newBiddingState(t, "KD"), pass, pass, pass, pass, pass, pass, pass, pass)

	require.Equal(t, []baloot.RoundResult{{Outcome: baloot.OutcomeAllPassed}}, state.Sheet)
}

func TestP1DealsTheNextRound(t *testing.T) {
	t.Parallel()

	state := rules.StartNextRound(newBiddingState(t, "KD"), game.NewSeededRandom(1))

	require.Equal(t, p1, state.Round.Dealer)
}

func TestKaweshCancelsTheRoundOutOfTurn(t *testing.T) {
	t.Parallel()
	state := newBiddingState(t, "KD")
	state.Round.Hands[p3] = parseSet(t, "7S 8S 9S 9D 7H")

	state, err := rules.ApplyMove(state, p3, kawesh, nil)

	require.NoError(t, err)
	require.Equal(t, []baloot.RoundResult{{Outcome: baloot.OutcomeKawesh}}, state.Sheet)
}

func TestKaweshNeedsFiveLowCards(t *testing.T) {
	t.Parallel()
	state := newBiddingState(t, "KD")
	state.Round.Hands[p3] = parseSet(t, "7S 8S 9S 9D 10H")

	_, err := rules.ApplyMove(state, p3, kawesh, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestBidOutOfTurnIsRejected(t *testing.T) {
	t.Parallel()

	_, err := rules.ApplyMove(newBiddingState(t, "KD"), p2, sun, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestB6SunIsDoubledOnlyAcrossOneHundred(t *testing.T) {
	t.Parallel()
	for scores, expectedPhase := range map[[2]int]baloot.Phase{
		{101, 100}: baloot.PhaseDoubling, {100, 40}: baloot.PhasePlaying, {120, 101}: baloot.PhasePlaying,
	} {
		state := newBiddingState(t, "KD")
		state.Scores = scores

		require.Equal(t, expectedPhase, applyMoves(t, state, sun).Round.Phase, "scores %v", scores)
	}
}

func newDoublingState(t *testing.T) baloot.State {
	t.Helper()
	return applyMoves(t, newBiddingState(t, "KD"), hokum, pass, pass, pass, confirmHokum(playingcard.Diamonds))
}

func TestOnlyTheDoublerAnswersATriple(t *testing.T) {
	t.Parallel()

	state := applyMoves(t, newDoublingState(t), pass, double, triple)

	require.Equal(t, []int{p4}, state.Round.Poll)
}

func TestTripleReopensLockedPlay(t *testing.T) {
	t.Parallel()

	state := applyMoves(t, newDoublingState(t), baloot.Move{Type: baloot.MoveDouble, IsLocked: true}, triple, pass)

	require.False(t, state.Round.Contract.IsLocked)
}

func TestQahwaEndsTheDoubling(t *testing.T) {
	t.Parallel()

	state := applyMoves(t, newDoublingState(t), double, triple, baloot.Move{Type: baloot.MoveFour}, baloot.Move{Type: baloot.MoveQahwa})

	require.Equal(t, baloot.PhasePlaying, state.Round.Phase)
	require.Equal(t, baloot.LevelQahwa, state.Round.Contract.Level)
}
