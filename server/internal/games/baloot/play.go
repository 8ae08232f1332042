package baloot

import (
	"fmt"
	"slices"

	"ezwa/server/internal/games/game"
)

// NewRound deals five cards a seat from deck, three and then two, and turns the next card face up.
func NewRound(dealer int, deck []Card) Round {
	round := Round{Dealer: dealer, Phase: PhaseOpening, BiddingRound: 1, Poll: listSeatsByPriority(dealer), Stock: deck}
	for _, count := range []int{3, 2} {
		for _, seat := range round.Poll {
			round.dealCards(seat, count)
		}
	}
	round.FaceUpCard = round.Stock[0]
	return round
}

func (r *Round) dealCards(seat, count int) {
	r.Hands[seat] |= NewCardSet(r.Stock[:count]...)
	r.Stock = r.Stock[count:]
}

func (r *Round) startPlay() {
	r.dealCards(r.Contract.GetTaker(), 1)
	seats := listSeatsByPriority(r.Dealer)
	for _, seat := range seats {
		r.dealCards(seat, TrickCount-r.Hands[seat].Count())
	}
	r.Phase, r.Trick = PhasePlaying, Trick{Leader: seats[0]}
}

func (r *Round) getRanking() *Ranking { return GetRanking(r.Contract.TrumpSuit) }

func (r *Round) getTurnSeat() int {
	switch r.Phase {
	case PhaseRoundOver:
		return game.NoSeat
	case PhasePlaying:
		return r.Trick.GetSeat(r.Trick.CardCount)
	default:
		return r.Poll[0]
	}
}

// getLegalCards returns the cards that the seat to act may play.
func (r *Round) getLegalCards() CardSet {
	return r.Trick.GetLegalCards(r.Hands[r.getTurnSeat()], r.getRanking(), r.Contract.IsLocked)
}

// getCardsPlayed returns the cards that each seat has played in this round.
func (r *Round) getCardsPlayed() [SeatCount]CardSet {
	return GetCardsPlayed(append(slices.Clip(r.Tricks), r.Trick))
}

// GetCardsPlayed returns the cards that each seat played in tricks.
func GetCardsPlayed(tricks []Trick) [SeatCount]CardSet {
	var played [SeatCount]CardSet
	for _, trick := range tricks {
		for index, card := range trick.Cards[:trick.CardCount] {
			played[trick.GetSeat(index)] |= card.Set()
		}
	}
	return played
}

// getEkkaCards returns the cards that the seat to act may lead with a call of Ekka.
func (r *Round) getEkkaCards() CardSet {
	var playedCards, ekkaCards CardSet
	for _, trick := range r.Tricks {
		playedCards |= trick.GetCards()
	}
	for card := range r.getLegalCards().All {
		if r.Trick.CardCount == 0 && r.getRanking().CanCallEkka(card, playedCards) {
			ekkaCards |= card.Set()
		}
	}
	return ekkaCards
}

func (r *Round) validatePlay(seat int, move Move) error {
	switch {
	case r.Phase != PhasePlaying || seat != r.getTurnSeat():
		return fmt.Errorf("%w: seat %d cannot play a card now", game.ErrIllegalMove, seat)
	case move.Card == nil || !r.getLegalCards().Has(*move.Card):
		return fmt.Errorf("%w: card is not one of the legal cards of seat %d", game.ErrIllegalMove, seat)
	case move.IsEkka && !r.getEkkaCards().Has(*move.Card):
		return fmt.Errorf("%w: card %s is not an Ekka", game.ErrIllegalMove, move.Card)
	default:
		return nil
	}
}

// playCard applies a legal MovePlay for the seat to act.
func (r *Round) playCard(move Move) {
	seat := r.getTurnSeat()
	if len(r.Tricks) == 0 && !move.SkipsProjects {
		r.Declared[seat] = FindProjects(r.Hands[seat], r.Contract.TrumpSuit)
	}
	r.Hands[seat] &^= move.Card.Set()
	r.Trick.IsEkka = r.Trick.IsEkka || move.IsEkka
	r.Trick.AddCard(*move.Card, r.getRanking())
	if r.Trick.CardCount == SeatCount {
		r.Tricks = append(slices.Clip(r.Tricks), r.Trick)
		r.Trick = Trick{Leader: r.Trick.GetWinner()}
	}
}
