package baloot

import (
	"fmt"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

// CanWinEveryTrick reports whether a leader who holds hand wins every trick against any play of otherHand.
// The best order is trumps first, unless play is locked, and each suit from the top. The other player answers
// by keeping their highest card of each suit for as long as they can follow with a lower one.
func (r *Ranking) CanWinEveryTrick(hand, otherHand CardSet, isLocked bool) bool {
	otherTrumpCount := (otherHand & r.Trumps).Count()
	if otherTrumpCount > (hand&r.Trumps).Count() && hand&^r.Trumps != 0 {
		return false
	}
	for _, suit := range playingcard.Suits {
		suitCards := GetSuitCards(suit)
		ownCards, otherCount := r.SortCards(hand&suitCards), (otherHand & suitCards).Count()
		if isLocked && otherTrumpCount > 0 && suitCards != r.Trumps && otherCount < len(ownCards) {
			return false
		}
		contestedCount := min(len(ownCards), otherCount)
		if contestedCount > 0 && r.GetHigherCards(ownCards[contestedCount-1])&otherHand != 0 {
			return false
		}
	}
	return true
}

// claimSawa plays out the round for seat, which is about to lead, or rejects the claim.
func (r *Round) claimSawa(seat int) error {
	ranking := r.getRanking()
	for otherSeat, otherHand := range r.Hands {
		if otherSeat != seat && !ranking.CanWinEveryTrick(r.Hands[seat], otherHand, r.Contract.IsLocked) {
			return &game.RuleError{Code: "sawa_rejected", Detail: fmt.Sprintf("seat %d cannot win every remaining trick", seat)}
		}
	}
	for len(r.Tricks) < TrickCount {
		cards := r.getLegalCards()
		if r.getTurnSeat() == seat && cards&ranking.Trumps != 0 {
			cards &= ranking.Trumps
		}
		r.playCard(Move{Type: MovePlay, Card: &ranking.SortCards(cards)[0]})
	}
	return nil
}
