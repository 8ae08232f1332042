package balootbot

import "ezwa/server/internal/games/baloot"

// rollOut plays heuristic cards to the end of the round.
func (p *position) rollOut() {
	for p.hands[p.getSeat()] != 0 {
		p.playCard(p.pickCard(p.getLegalCards()))
	}
}

// pickCard returns the one of cards that a sound player who sees every hand would try first.
func (p *position) pickCard(cards baloot.CardSet) baloot.Card {
	best, bestRating := cards.First(), -maxValue
	if cards == best.Set() {
		return best
	}
	for card := range cards.All {
		if rating := p.rateCard(card); rating > bestRating {
			best, bestRating = card, rating
		}
	}
	return best
}

// rateCard estimates the points that card wins or loses in this trick, less the value of keeping it.
func (p *position) rateCard(card baloot.Card) int {
	seat, ranking := p.getSeat(), p.ranking
	opponentCards := p.hands[(seat+1)%baloot.SeatCount] | p.hands[(seat+3)%baloot.SeatCount]
	trick := p.trick
	trick.AddCard(card, ranking)
	isTrump, isLead := ranking.Trumps.Has(card), trick.CardCount == 1
	isMaster := ranking.GetHigherCards(card)&opponentCards == 0
	points := ranking.Points[card]

	rating := -ranking.Strengths[card]
	if baloot.GetTeam(p.predictWinner(trick)) != baloot.GetTeam(seat) {
		rating -= 4 * (points + p.trick.Points + 5)
	} else {
		rating += 4 * (points + p.trick.Points + 5)
	}
	switch {
	case isLead && isTrump && opponentCards&ranking.Trumps != 0 && isMaster:
	case isTrump:
		rating -= 5*points + 12
	case isLead && isMaster:
		rating += 2 * ranking.Strengths[card]
	case isMaster:
		rating -= 4*points + 4
	}
	return rating
}

// predictWinner completes trick, assuming that each later seat plays its strongest card.
func (p *position) predictWinner(trick baloot.Trick) int {
	winningCard, winningIndex := trick.Cards[trick.WinningIndex], trick.WinningIndex
	for index := trick.CardCount; index < baloot.SeatCount; index++ {
		playable := p.hands[trick.GetSeat(index)]
		if following := playable & trick.Cards[0].SuitSet(); following != 0 {
			playable = following
		}
		for card := range (playable & p.ranking.Beaters[winningCard]).All {
			if p.ranking.Beaters[winningCard].Has(card) {
				winningCard, winningIndex = card, index
			}
		}
	}
	return trick.GetSeat(winningIndex)
}
