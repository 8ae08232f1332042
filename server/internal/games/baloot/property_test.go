package baloot_test

import (
	"encoding/json"
	"math/rand/v2"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

const (
	matchCount   = 40
	maxMoveCount = 20_000
)

var cardPattern = regexp.MustCompile(`"((?:10|[789JQKA])[SHCD])"`)

// forEachState plays seeded random matches and calls check on every state. It fails if a seat to act has no
// legal move or if a match does not end.
func forEachState(t *testing.T, check func(state baloot.State)) {
	t.Helper()
	for seed := range uint64(matchCount) {
		random := game.NewSeededRandom(seed)
		state := rules.NewState(0, random)
		for rules.GetResult(state) == nil {
			require.Less(t, state.TurnNumber, maxMoveCount, "match with seed %d does not end", seed)
			state = applyRandomMove(t, state, random)
			check(state)
		}
	}
}

func applyRandomMove(t *testing.T, state baloot.State, random *rand.Rand) baloot.State {
	t.Helper()
	if rules.GetTurn(state).Seat == game.NoSeat {
		return rules.StartNextRound(state, random)
	}
	view := getTurnView(state)
	moves := view.LegalCalls
	if view.Phase == baloot.PhasePlaying {
		if claimed, err := rules.ApplyMove(state, view.Seat, sawa, nil); err == nil {
			return claimed
		}
		moves = nil
		for card := range view.LegalCards.All {
			moves = append(moves, baloot.Move{Type: baloot.MovePlay, Card: &card, IsEkka: view.EkkaCards.Has(card)})
		}
	}
	require.NotEmpty(t, moves, "seat %d has no legal move in phase %s", view.Seat, view.Phase)
	// The last call is a pass in most polls. Favouring it reaches round 2 and the deeper polls.
	if view.Phase != baloot.PhasePlaying && random.IntN(2) == 0 {
		return applyMoves(t, state, moves[len(moves)-1])
	}
	return applyMoves(t, state, moves[random.IntN(len(moves))])
}

func TestRandomMatchesConserveCards(t *testing.T) {
	t.Parallel()
	forEachState(t, func(state baloot.State) {
		round := state.Round
		cards := append(round.Trick.GetCards().List(), round.Stock...)
		for seat, played := range baloot.GetCardsPlayed(round.Tricks) {
			cards = append(append(cards, played.List()...), round.Hands[seat].List()...)
		}

		require.Len(t, cards, baloot.DeckSize)
		require.Equal(t, baloot.AllCards, baloot.NewCardSet(cards...))
	})
}

func TestRandomMatchesConserveCardPoints(t *testing.T) {
	t.Parallel()
	expectedPoints := map[baloot.Mode]int{baloot.Sun: 130, baloot.Hokum: 162}
	forEachState(t, func(state baloot.State) {
		if state.Round.Phase == baloot.PhaseRoundOver {
			result := state.Sheet[len(state.Sheet)-1]

			require.Equal(t, expectedPoints[result.Contract.Mode], result.Teams[0].CardPoints+result.Teams[1].CardPoints)
		}
	})
}

func TestNoViewLeaksACard(t *testing.T) {
	t.Parallel()
	forEachState(t, func(state baloot.State) {
		seat := state.TurnNumber % baloot.SeatCount
		encoded, err := json.Marshal(rules.GetView(state, seat))
		require.NoError(t, err)

		visible := getPublicCards(state.Round) | state.Round.Hands[seat]
		for _, match := range cardPattern.FindAllStringSubmatch(string(encoded), -1) {
			require.True(t, visible.Has(parseCards(t, match[1])[0]), "seat %d sees %s in %s", seat, match[1], encoded)
		}
	})
}

func getPublicCards(round baloot.Round) baloot.CardSet {
	cards := round.FaceUpCard.Set() | round.Trick.GetCards()
	for _, trick := range round.Tricks {
		cards |= trick.GetCards()
	}
	if round.Reveal != nil {
		cards |= round.Reveal.Cards
	}
	for _, projects := range baloot.KeepScoringProjects(round.Declared, round.Dealer) {
		for _, project := range projects {
			if len(round.Tricks) > 0 {
				cards |= project.Cards
			}
		}
	}
	return cards
}

func TestStateSurvivesJSON(t *testing.T) {
	t.Parallel()
	forEachState(t, func(state baloot.State) {
		if state.TurnNumber%7 != 0 {
			return
		}
		encoded, err := json.Marshal(state)
		require.NoError(t, err)

		var decoded baloot.State
		require.NoError(t, json.Unmarshal(encoded, &decoded))

		require.Equal(t, state, decoded)
	})
}

func TestHigherRawTotalWinsTheRound(t *testing.T) {
	t.Parallel()
	for mode, total := range map[baloot.Mode]int{baloot.Sun: 130, baloot.Hokum: 162} {
		for _, level := range levels {
			for _, projectPoints := range [][2]int{{0, 0}, {20, 0}, {0, 20}, {50, 0}, {0, 50}, {70, 0}, {0, 100}} {
				for points := range total + 1 {
					tally := baloot.Tally{Mode: mode, Level: level, CardPoints: [2]int{points, total - points}, ProjectPoints: projectPoints}
					buyerLead := 2*points - total + projectPoints[0] - projectPoints[1]

					require.True(t, buyerLead == 0 || (buyerLead > 0) == (tally.GetWinningSide() == baloot.BuyerSide), "tally %+v", tally)
				}
			}
		}
	}
}

func TestSawaAgreesWithExhaustiveSearch(t *testing.T) {
	t.Parallel()
	random := game.NewSeededRandom(1)
	for range 20_000 {
		deck := baloot.AllCards.List()
		game.Shuffle(deck, random)
		trumpSuit, handSize := playingcard.Suit(random.IntN(5)), 1+random.IntN(4)
		ranking, isLocked := baloot.GetRanking(trumpSuit), random.IntN(3) == 0
		var hands [baloot.SeatCount]baloot.CardSet
		isAccepted := true
		for seat := range hands {
			hands[seat] = baloot.NewCardSet(deck[seat*handSize:][:handSize]...)
			isAccepted = isAccepted && (seat == 0 || ranking.CanWinEveryTrick(hands[0], hands[seat], isLocked))
		}

		require.Equal(t, searchSawa(hands, baloot.Trick{}, ranking, isLocked), isAccepted, "hands %v, trump %d, locked %t", hands, trumpSuit, isLocked)
	}
}

// searchSawa reports whether seat 0 has leads that win every trick against every legal reply.
func searchSawa(hands [baloot.SeatCount]baloot.CardSet, trick baloot.Trick, ranking *baloot.Ranking, isLocked bool) bool {
	seat := trick.CardCount
	if trick.WinningIndex != 0 {
		return false
	}
	if seat == baloot.SeatCount {
		return hands[0] == 0 || searchSawa(hands, baloot.Trick{}, ranking, isLocked)
	}
	isClaimant := seat == 0
	for card := range trick.GetLegalCards(hands[seat], ranking, isLocked).All {
		nextHands, nextTrick := hands, trick
		nextHands[seat] &^= card.Set()
		nextTrick.AddCard(card, ranking)
		if searchSawa(nextHands, nextTrick, ranking, isLocked) == isClaimant {
			return isClaimant
		}
	}
	return !isClaimant
}
