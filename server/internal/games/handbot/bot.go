// Package handbot plays Hand from one seat's view.
package handbot

import (
	"math/rand/v2"
	"slices"

	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
)

// endgameCardCount is the hand size at which an opponent is expected to go out soon.
const endgameCardCount = 2

// Bot implements game.Bot. It is deterministic and has one strength.
type Bot struct{}

// ChooseMove takes any joker that it can, then melds, then lays off, and otherwise draws or discards.
func (b Bot) ChooseMove(view hand.View, _ game.BotLevel, random *rand.Rand) hand.Move {
	if index := slices.IndexFunc(view.LegalLayOffs, func(move hand.Move) bool { return move.Position == hand.PositionJoker }); index >= 0 {
		return view.LegalLayOffs[index]
	}
	if len(view.LegalMelds) > 0 {
		return hand.Move{Type: hand.MoveMeld, Melds: view.LegalMelds}
	}
	if index := slices.IndexFunc(view.LegalLayOffs, func(move hand.Move) bool { return !move.Card.IsJoker() }); index >= 0 {
		return view.LegalLayOffs[index]
	}
	if len(view.LegalLayOffs) > 0 && shouldLayOffJoker(view) {
		return view.LegalLayOffs[0]
	}
	return b.ChooseTimeoutMove(view, random)
}

// ChooseTimeoutMove draws from the stock and discards, with no table action.
func (Bot) ChooseTimeoutMove(view hand.View, _ *rand.Rand) hand.Move {
	if view.Phase == hand.PhaseDraw {
		return hand.Move{Type: hand.MoveDraw}
	}
	return hand.Move{Type: hand.MoveDiscard, Card: chooseDiscard(view)}
}

// shouldLayOffJoker keeps a joker for a new meld until the round is about to end.
func shouldLayOffJoker(view hand.View) bool {
	return len(listNaturals(view.Hand)) <= 1 || isOpponentGoingOut(view)
}

func isOpponentGoingOut(view hand.View) bool {
	for seat, player := range view.Players {
		if seat != view.Seat && player.CardCount <= endgameCardCount {
			return true
		}
	}
	return false
}

func listNaturals(cards []hand.Card) []hand.Card {
	return slices.DeleteFunc(slices.Clone(cards), hand.Card.IsJoker)
}
