package baloot

import (
	"cmp"
	"slices"

	"ezwa/server/internal/games/playingcard"
)

// Trick order and card points, indexed in sequence order: 7, 8, 9, 10, J, Q, K, A.
var (
	plainStrengths = [suitSize]int{0, 1, 2, 6, 3, 4, 5, 7}
	trumpStrengths = [suitSize]int{0, 1, 6, 4, 7, 2, 3, 5}
	plainPoints    = [suitSize]int{0, 0, 0, 10, 2, 3, 4, 11}
	trumpPoints    = [suitSize]int{0, 0, 14, 10, 20, 3, 4, 11}
)

// Ranking is the order and value of the cards under one trump suit.
type Ranking struct {
	// Trumps is empty in Sun.
	Trumps CardSet
	// Strengths holds each card's position in its suit, from 0 for the lowest to 7.
	Strengths [DeckSize]int
	Points    [DeckSize]int
	// Beaters holds, for each card, the cards that take a trick from it.
	Beaters [DeckSize]CardSet
}

var rankings = [...]*Ranking{
	playingcard.NoSuit:   newRanking(playingcard.NoSuit),
	playingcard.Spades:   newRanking(playingcard.Spades),
	playingcard.Hearts:   newRanking(playingcard.Hearts),
	playingcard.Clubs:    newRanking(playingcard.Clubs),
	playingcard.Diamonds: newRanking(playingcard.Diamonds),
}

// GetRanking returns the shared, read-only ranking for trumpSuit, which is NoSuit in Sun.
func GetRanking(trumpSuit playingcard.Suit) *Ranking { return rankings[trumpSuit] }

func newRanking(trumpSuit playingcard.Suit) *Ranking {
	ranking := &Ranking{Trumps: GetSuitCards(trumpSuit)}
	for card := range AllCards.All {
		ranking.Strengths[card], ranking.Points[card] = plainStrengths[card%suitSize], plainPoints[card%suitSize]
		if ranking.Trumps.Has(card) {
			ranking.Strengths[card], ranking.Points[card] = trumpStrengths[card%suitSize], trumpPoints[card%suitSize]
		}
	}
	for card := range AllCards.All {
		ranking.Beaters[card] = ranking.Trumps &^ card.SuitSet()
		for other := range card.SuitSet().All {
			if ranking.Strengths[other] > ranking.Strengths[card] {
				ranking.Beaters[card] |= other.Set()
			}
		}
	}
	return ranking
}

// GetHigherCards returns the cards of card's own suit that beat it.
func (r *Ranking) GetHigherCards(card Card) CardSet { return r.Beaters[card] & card.SuitSet() }

// SortCards lists cards by suit, and from the highest to the lowest within a suit.
func (r *Ranking) SortCards(cards CardSet) []Card {
	sorted := cards.List()
	slices.SortFunc(sorted, func(a, b Card) int {
		return cmp.Or(cmp.Compare(a.Suit(), b.Suit()), cmp.Compare(r.Strengths[b], r.Strengths[a]))
	})
	return sorted
}
