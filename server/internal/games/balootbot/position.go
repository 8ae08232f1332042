package balootbot

import "ezwa/server/internal/games/baloot"

const (
	// scoreWeight makes one game point outweigh any difference in card points, which only break ties.
	scoreWeight = 200
	maxValue    = 1 << 20
)

// deal is one assumption about the hidden cards.
type deal struct {
	// hands holds all eight cards of each seat, including those already played.
	hands    [baloot.SeatCount]baloot.CardSet
	declared [baloot.SeatCount][]baloot.Project
}

// terms holds what stays constant while a deal is played.
type terms struct {
	contract       baloot.Contract
	ranking        *baloot.Ranking
	tally          baloot.Tally
	defenderKaboot baloot.Kaboot
}

// position is a point in the play of a deal, with every hand known. The search copies it.
type position struct {
	*terms
	hands       [baloot.SeatCount]baloot.CardSet
	trick       baloot.Trick
	cardPoints  [2]int
	trickCounts [2]int
}

func newStartPosition(contract baloot.Contract, dealer int, sample deal) position {
	return position{
		terms: &terms{
			contract:       contract,
			ranking:        baloot.GetRanking(contract.TrumpSuit),
			tally:          baloot.NewTally(contract, dealer, sample.hands, sample.declared),
			defenderKaboot: baloot.GetDefenderKaboot(contract, dealer, sample.hands[contract.Buyer]),
		},
		hands: sample.hands,
		trick: baloot.Trick{Leader: (dealer + 1) % baloot.SeatCount},
	}
}

// newPosition replays the tricks of view on sample.
func newPosition(view baloot.View, sample deal) position {
	current := newStartPosition(view.Contract, view.Dealer, sample)
	for _, trick := range view.Tricks {
		current.trick.IsEkka = trick.IsEkka
		for _, card := range trick.Cards[:trick.CardCount] {
			current.playCard(card)
		}
	}
	return current
}

func (p *position) getSeat() int { return p.trick.GetSeat(p.trick.CardCount) }

// getSign returns 1 if the buyer's side is to act and -1 otherwise.
func (p *position) getSign() int { return 1 - 2*p.contract.GetSide(p.getSeat()) }

func (p *position) getLegalCards() baloot.CardSet {
	return p.trick.GetLegalCards(p.hands[p.getSeat()], p.ranking, p.contract.IsLocked)
}

func (p *position) playCard(card baloot.Card) {
	p.hands[p.getSeat()] &^= card.Set()
	p.trick.AddCard(card, p.ranking)
	if p.trick.CardCount < baloot.SeatCount {
		return
	}
	winner := p.trick.GetWinner()
	side := p.contract.GetSide(winner)
	p.trickCounts[side]++
	p.cardPoints[side] += p.trick.Points
	if p.hands[winner] == 0 {
		p.cardPoints[side] += baloot.LastTrickPoints
	}
	p.trick = baloot.Trick{Leader: winner}
}

// getFinalTally returns the tally of a position in which every card has been played.
func (p *position) getFinalTally() baloot.Tally {
	tally := p.tally
	tally.CardPoints = p.cardPoints
	switch p.trickCounts[baloot.BuyerSide] {
	case baloot.TrickCount:
		tally.Kaboot = baloot.KabootBuyer
	case 0:
		tally.Kaboot = p.defenderKaboot
	}
	return tally
}

// search returns the value of the position for the buyer's side under best play, by alpha-beta search.
func (p *position) search(alpha, beta int) int {
	if p.hands[p.getSeat()] == 0 {
		tally := p.getFinalTally()
		scores := tally.GetScores()
		return (scores[baloot.BuyerSide]-scores[baloot.DefenderSide])*scoreWeight + p.cardPoints[baloot.BuyerSide]
	}
	isMaximizing := p.getSign() > 0
	for cards := p.getLegalCards(); cards != 0 && alpha < beta; {
		// The heuristic's choice goes first, because a good first move prunes the most.
		card := p.pickCard(cards)
		cards &^= card.Set()
		next := *p
		next.playCard(card)
		if value := next.search(alpha, beta); isMaximizing {
			alpha = max(alpha, value)
		} else {
			beta = min(beta, value)
		}
	}
	if isMaximizing {
		return alpha
	}
	return beta
}
