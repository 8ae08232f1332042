// Package balootbot plays Baloot from one seat's view. It samples deals that are consistent with that view,
// evaluates each legal move in every sample and picks the best average game score.
package balootbot

import (
	"math/rand/v2"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
)

const (
	// playSampleCount is fixed, so a seed reproduces a move on any machine. It keeps a move under 100 ms of CPU.
	playSampleCount = 200
	// maxSearchHandSize is the largest hand that is searched exhaustively; larger ones are estimated by rollouts.
	maxSearchHandSize = 3
)

// Bot implements game.Bot.
type Bot struct{}

// ChooseMove returns the bot's call or card. The bot has one level.
func (Bot) ChooseMove(view baloot.View, _ game.BotLevel, random *rand.Rand) baloot.Move {
	switch view.Phase {
	case baloot.PhasePlaying:
		if isSawaCertain(view) {
			return baloot.Move{Type: baloot.MoveSawa}
		}
		return choosePlay(view, random)
	case baloot.PhaseDoubling:
		return chooseRaise(view, random)
	default:
		return chooseBid(view, random)
	}
}

// ChooseTimeoutMove passes in a poll, confirms a Hokum in the longest permitted suit, or plays the bot's card.
func (Bot) ChooseTimeoutMove(view baloot.View, random *rand.Rand) baloot.Move {
	switch view.Phase {
	case baloot.PhasePlaying:
		return choosePlay(view, random)
	case baloot.PhaseConfirm:
		hand := baloot.NewCardSet(view.Hand...)
		return maxBy(listCalls(view, baloot.MoveHokum), func(move baloot.Move) int {
			return (hand & baloot.GetSuitCards(move.Suit)).Count()
		})
	default:
		return baloot.Move{Type: baloot.MovePass}
	}
}

// isSawaCertain reports whether the hand wins every trick even if one opponent holds all the unseen cards.
func isSawaCertain(view baloot.View) bool {
	if len(view.Trick.Cards) > 0 || len(view.Hand) < 2 {
		return false
	}
	hand, ranking := baloot.NewCardSet(view.Hand...), baloot.GetRanking(view.Contract.TrumpSuit)
	unseen := baloot.AllCards &^ hand
	for _, trick := range view.Tricks {
		unseen &^= trick.GetCards()
	}
	// Under locked play an opponent who is short of a suit can trump it, which one combined hand would hide.
	canBeTrumped := view.Contract.IsLocked && unseen&ranking.Trumps != 0
	return !canBeTrumped && ranking.CanWinEveryTrick(hand, unseen, false)
}

func choosePlay(view baloot.View, random *rand.Rand) baloot.Move {
	card := view.LegalCards.First()
	if view.LegalCards.Count() > 1 {
		card = chooseCard(view, random)
	}
	return baloot.Move{Type: baloot.MovePlay, Card: &card, IsEkka: view.EkkaCards.Has(card)}
}

func chooseCard(view baloot.View, random *rand.Rand) baloot.Card {
	sampler := newSampler(view)
	var totals [baloot.DeckSize]int
	for range playSampleCount {
		start := newPosition(view, sampler.sampleDeal(random))
		for card := range view.LegalCards.All {
			next := start
			next.trick.IsEkka = next.trick.IsEkka || view.EkkaCards.Has(card)
			next.playCard(card)
			if len(view.Hand) > maxSearchHandSize {
				next.rollOut()
			}
			totals[card] += next.search(-maxValue, maxValue) * start.getSign()
		}
	}
	ranking := baloot.GetRanking(view.Contract.TrumpSuit)
	// Among cards of equal value, the bot keeps the stronger ones.
	return maxBy(view.LegalCards.List(), func(card baloot.Card) int { return totals[card]*baloot.DeckSize - ranking.Strengths[card] })
}

// maxBy returns the first of items, which must not be empty, with the highest value.
func maxBy[Item any, Value int | float64](items []Item, getValue func(Item) Value) Item {
	best, bestValue := items[0], getValue(items[0])
	for _, item := range items[1:] {
		if value := getValue(item); value > bestValue {
			best, bestValue = item, value
		}
	}
	return best
}
