package baloot

import "ezwa/server/internal/games/playingcard"

const (
	// SeatCount is the number of players.
	SeatCount = 4
	// TrickCount is the number of tricks in a round.
	TrickCount = 8
	// LastTrickPoints is the bonus for the last trick.
	LastTrickPoints = 10
)

// GetTeam returns the team of seat: 0 or 1.
func GetTeam(seat int) int { return seat % 2 }

// GetPartner returns the seat opposite seat.
func GetPartner(seat int) int { return (seat + 2) % SeatCount }

// Trick is a trick in progress or a completed one.
type Trick struct {
	Leader int
	// Cards holds CardCount cards in play order.
	Cards     [SeatCount]Card
	CardCount int
	// WinningIndex is the index in Cards of the card that wins so far.
	WinningIndex int
	Points       int
	IsEkka       bool
}

// GetSeat returns the seat that plays the card at index.
func (t *Trick) GetSeat(index int) int { return (t.Leader + index) % SeatCount }

// GetWinner returns the seat that wins the trick so far.
func (t *Trick) GetWinner() int { return t.GetSeat(t.WinningIndex) }

// GetCards returns the cards played so far.
func (t *Trick) GetCards() CardSet { return NewCardSet(t.Cards[:t.CardCount]...) }

// AddCard plays card for the next seat.
func (t *Trick) AddCard(card Card, ranking *Ranking) {
	if t.CardCount > 0 && ranking.Beaters[t.Cards[t.WinningIndex]].Has(card) {
		t.WinningIndex = t.CardCount
	}
	t.Cards[t.CardCount] = card
	t.CardCount++
	t.Points += ranking.Points[card]
}

// GetLegalCards returns the cards of hand that the next seat may play.
func (t *Trick) GetLegalCards(hand CardSet, ranking *Ranking, isLocked bool) CardSet {
	trumps := hand & ranking.Trumps
	if t.CardCount == 0 {
		if isLocked && trumps != hand {
			return hand &^ trumps
		}
		return hand
	}
	isPartnerWinning := t.WinningIndex == t.CardCount-2
	winningTrumps := trumps & ranking.Beaters[t.Cards[t.WinningIndex]]
	following := hand & t.Cards[0].SuitSet()
	switch {
	case following&winningTrumps != 0 && !isPartnerWinning:
		return winningTrumps
	case following != 0:
		return following
	case trumps == 0:
		return hand
	case isPartnerWinning && (t.CardCount == SeatCount-1 || t.IsEkka || t.Cards[0].Rank() == playingcard.Ace):
		return hand
	case isPartnerWinning:
		return trumps
	case winningTrumps != 0:
		return winningTrumps
	default:
		return hand
	}
}

// CanCallEkka reports whether the leader may call Ekka with card, given the cards of the earlier tricks.
func (r *Ranking) CanCallEkka(card Card, playedCards CardSet) bool {
	return r.Trumps != 0 && !r.Trumps.Has(card) && r.GetHigherCards(card)&^playedCards == 0
}
