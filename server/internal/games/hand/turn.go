package hand

import (
	"fmt"
	"math/rand/v2"
	"slices"

	"ezwa/server/internal/games/game"
)

func rejectMove(format string, values ...any) error {
	return fmt.Errorf("%w: %s", game.ErrIllegalMove, fmt.Sprintf(format, values...))
}

func (r *Round) layMelds(melds [][]Card) error {
	player, cards := r.getTurnPlayer(), slices.Concat(melds...)
	if len(melds) == 0 {
		return rejectMove("melds is empty")
	}
	if r.Phase == PhaseDraw {
		if card := r.takeTopCard(&r.DiscardPile); !slices.Contains(cards, card) {
			return rejectMove("melds %v omit %s, the top of the discard pile", melds, card)
		}
	}
	remainingCards := RemoveCards(player.Cards, cards...)
	if len(remainingCards) != len(player.Cards)-len(cards) {
		return rejectMove("melds %v repeat a card or use one that seat %d does not hold", melds, r.TurnSeat)
	}
	if len(remainingCards) == 0 {
		return rejectMove("melds %v leave no card to discard", melds)
	}
	value := 0
	for _, meldCards := range melds {
		meld, isValid := ParseMeld(GetFaces(meldCards))
		if !isValid {
			return rejectMove("cards %v are not a set or an ascending run", meldCards)
		}
		value += meld.Value
		r.Melds = append(slices.Clip(r.Melds), TableMeld{Seat: r.TurnSeat, Kind: meld.Kind, Cards: meldCards})
	}
	player.Cards, r.Phase = remainingCards, PhasePlay
	if player.OpeningValue == 0 {
		return r.applyOpening(value)
	}
	return nil
}

func (r *Round) applyOpening(value int) error {
	player := r.getTurnPlayer()
	switch {
	case value >= r.Threshold:
		r.Threshold = value + 1
	case len(player.Cards) == 1:
		// Only a Hand ignores the threshold, and a joker replacement would make the finish a normal one.
		r.Phase = PhaseDiscard
	default:
		return rejectMove("opening totals %d; the threshold is %d", value, r.Threshold)
	}
	player.OpeningValue, r.IsHandPossible = value, true
	return nil
}

// listLayOffs returns every legal lay-off and joker replacement of the seat to act.
func (r *Round) listLayOffs() []Move {
	player, moves := r.getTurnPlayer(), []Move{}
	if r.Phase != PhasePlay || player.OpeningValue == 0 {
		return moves
	}
	positions := []Position{PositionJoker}
	if len(player.Cards) > 1 {
		positions = append(positions, PositionLow, PositionHigh)
	}
	for _, position := range positions {
		for _, card := range player.Cards {
			for meldIndex, meld := range r.Melds {
				if _, _, isValid := meld.AddCard(card, position); isValid {
					moves = append(moves, Move{Type: MoveLayOff, Card: card, MeldIndex: meldIndex, Position: position})
				}
			}
		}
	}
	return moves
}

func (r *Round) layOff(move Move) error {
	isLegal := slices.ContainsFunc(r.listLayOffs(), func(legal Move) bool {
		return legal.Card == move.Card && legal.MeldIndex == move.MeldIndex && legal.Position == move.Position
	})
	if !isLegal {
		return rejectMove("seat %d cannot add %s to meld %d at position %q", r.TurnSeat, move.Card, move.MeldIndex, move.Position)
	}
	player := r.getTurnPlayer()
	cards, releasedJokers, _ := r.Melds[move.MeldIndex].AddCard(move.Card, move.Position)
	r.Melds = slices.Clone(r.Melds)
	r.Melds[move.MeldIndex].Cards = cards
	player.Cards, r.IsHandPossible = append(RemoveCards(player.Cards, move.Card), releasedJokers...), false
	return nil
}

func (s *State) discard(card Card, random *rand.Rand) error {
	round := &s.Round
	player := round.getTurnPlayer()
	if !slices.Contains(player.Cards, card) {
		return rejectMove("seat %d does not hold %s", round.TurnSeat, card)
	}
	player.Cards, round.DiscardPile = RemoveCards(player.Cards, card), append(slices.Clip(round.DiscardPile), card)
	s.TurnNumber++
	switch {
	case len(player.Cards) == 0 && round.IsHandPossible:
		s.finishRound(FinishHand)
	case len(player.Cards) == 0:
		s.finishRound(FinishNormal)
	case len(round.Stock) == 0 && (round.ReshuffleCount == maxReshuffles || len(round.DiscardPile) == 1):
		s.finishRound(FinishNoWinner)
	default:
		round.startNextTurn(random)
	}
	return nil
}

func (r *Round) startNextTurn(random *rand.Rand) {
	r.TurnSeat, r.Phase, r.IsHandPossible = getNextSeat(r.TurnSeat), PhaseDraw, false
	if len(r.Stock) == 0 {
		topIndex := len(r.DiscardPile) - 1
		r.Stock, r.DiscardPile = slices.Clone(r.DiscardPile[:topIndex]), r.DiscardPile[topIndex:]
		game.Shuffle(r.Stock, random)
		r.ReshuffleCount++
	}
}
