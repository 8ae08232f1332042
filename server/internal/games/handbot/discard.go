package handbot

import (
	"math"
	"slices"

	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/playingcard"
)

const (
	// minMeldingHandSize is the fewest cards that can form a meld after a draw and still leave a discard.
	minMeldingHandSize = 3
	// meldCardBonus is what getting rid of a card is worth beyond its value.
	meldCardBonus = 6
	// penaltyWeight and endgamePenaltyWeight are the cost to an opened player of each penalty point kept.
	penaltyWeight        = 4
	endgamePenaltyWeight = 12
	// unopenedValueWeight is the worth of each point kept to a player who has yet to reach the threshold.
	unopenedValueWeight = 1
)

// chooseDiscard returns the card without which the hand has the best prospects. It is a joker only if no
// other card is held.
func chooseDiscard(view hand.View) hand.Card {
	unmatchedCards := hand.RemoveCards(view.Hand, slices.Concat(view.BestMelds...)...)
	candidates := listNaturals(unmatchedCards)
	if len(candidates) == 0 {
		candidates = listNaturals(view.Hand)
	}
	unseenCounts := countUnseenFaces(view)
	bestCard, bestScore := view.Hand[0], math.MinInt
	for _, card := range candidates {
		score := getPenaltyWeight(view) * card.GetPenalty()
		if len(view.Hand) > minMeldingHandSize {
			score += scoreDraws(hand.RemoveCards(unmatchedCards, card), unseenCounts)
		}
		if score > bestScore {
			bestCard, bestScore = card, score
		}
	}
	return bestCard
}

func getPenaltyWeight(view hand.View) int {
	switch {
	case view.RequiredValue > 0:
		return -unopenedValueWeight
	case isOpponentGoingOut(view):
		return endgamePenaltyWeight
	default:
		return penaltyWeight
	}
}

// scoreDraws sums, over every unseen card, the worth of the best meld that it would complete with cards.
func scoreDraws(cards []hand.Card, unseenCounts map[hand.Face]int) int {
	// With one more joker, ListMelds yields exactly the melds that lack one card.
	melds := hand.ListMelds(append(listNaturals(cards), hand.Card{Face: playingcard.Joker}))
	total := 0
	for face, unseenCount := range unseenCounts {
		bestWorth := 0
		for _, meld := range melds {
			if isCompletedBy(meld, face) {
				bestWorth = max(bestWorth, meld.Value+meldCardBonus*len(meld.Faces))
			}
		}
		total += unseenCount * bestWorth
	}
	return total
}

func isCompletedBy(meld hand.Meld, face hand.Face) bool {
	jokerIndex := slices.Index(meld.Faces, playingcard.Joker)
	if jokerIndex < 0 {
		return false
	}
	_, isValid := hand.ParseMeld(slices.Replace(slices.Clone(meld.Faces), jokerIndex, jokerIndex+1, face))
	return isValid
}

func countUnseenFaces(view hand.View) map[hand.Face]int {
	seenCards := slices.Concat(view.Hand, view.DiscardPile)
	for _, meld := range view.Melds {
		seenCards = append(seenCards, meld.Cards...)
	}
	counts := map[hand.Face]int{}
	for _, card := range hand.RemoveCards(hand.NewDeck(), seenCards...) {
		counts[card.Face]++
	}
	return counts
}
