package balootbot

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
)

// forEachPlayState plays random cards in seeded Hokum rounds and calls check before each card.
func forEachPlayState(t *testing.T, check func(round baloot.Round, sampler *sampler)) {
	t.Helper()
	rules := baloot.Rules{}
	for seed := range uint64(200) {
		random := game.NewSeededRandom(seed)
		for state := rules.NewState(0, random); state.Round.Phase != baloot.PhaseRoundOver; {
			view := rules.GetView(state, rules.GetTurn(state).Seat)
			var move baloot.Move
			switch view.Phase {
			case baloot.PhasePlaying:
				check(state.Round, newSampler(view))
				move = baloot.Move{Type: baloot.MovePlay, Card: &view.LegalCards.List()[random.IntN(view.LegalCards.Count())]}
			case baloot.PhaseOpening, baloot.PhaseConfirm:
				move = listCalls(view, baloot.MoveHokum)[0]
			case baloot.PhaseDoubling:
				move = view.LegalCalls[random.IntN(len(view.LegalCalls))]
			default:
				move = baloot.Move{Type: baloot.MovePass}
			}
			var err error
			state, err = rules.ApplyMove(state, view.Seat, move, nil)
			require.NoError(t, err)
		}
	}
}

func TestSamplerNeverExcludesAHeldCard(t *testing.T) {
	t.Parallel()
	forEachPlayState(t, func(round baloot.Round, sampler *sampler) {
		for seat, hand := range round.Hands {
			require.Zero(t, hand&sampler.excluded[seat])
		}
	})
}

func TestSampledHandsAreCompleteAndRespectExclusions(t *testing.T) {
	t.Parallel()
	random := game.NewSeededRandom(1)
	forEachPlayState(t, func(_ baloot.Round, sampler *sampler) {
		for seat, hand := range sampler.drawHands(random) {
			require.Equal(t, baloot.TrickCount, hand.Count())
			require.Zero(t, hand&sampler.excluded[seat])
		}
	})
}
