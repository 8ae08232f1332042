// Package handtest builds Hand positions for tests.
package handtest

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/playingcard"
)

// ParseCards returns the cards for space-separated faces. A repeated face yields its second copy.
func ParseCards(t *testing.T, codes string) []hand.Card {
	t.Helper()
	var cards []hand.Card
	for code := range strings.FieldsSeq(codes) {
		face, err := playingcard.Parse(code)
		require.NoError(t, err)
		card := hand.Card{Face: face}
		if slices.Contains(cards, card) {
			card.Copy++
		}
		cards = append(cards, card)
	}
	return cards
}

// NewState returns a round in which seat 0 has drawn and holds handCodes, and nobody has opened.
func NewState(t *testing.T, handCodes string) hand.State {
	t.Helper()
	round := hand.Round{Phase: hand.PhasePlay, Threshold: hand.InitialThreshold, Stock: ParseCards(t, "3C 3D")}
	for seat := range round.Players {
		round.Players[seat].Cards = make([]hand.Card, hand.HandSize)
	}
	round.Players[0].Cards = ParseCards(t, handCodes)
	return hand.State{Round: round}
}

// NewDrawState is NewState before the draw, with discardCode on the discard pile.
func NewDrawState(t *testing.T, handCodes, discardCode string) hand.State {
	t.Helper()
	state := NewState(t, handCodes)
	state.Round.Phase, state.Round.DiscardPile = hand.PhaseDraw, ParseCards(t, discardCode)
	return state
}

// NewOpenedState is NewState after seat 0 opened in an earlier turn, with meldCodes as seat 1's table meld.
func NewOpenedState(t *testing.T, handCodes, meldCodes string) hand.State {
	t.Helper()
	state, cards := NewState(t, handCodes), ParseCards(t, meldCodes)
	meld, isValid := hand.ParseMeld(hand.GetFaces(cards))
	require.True(t, isValid, "%q is not a meld", meldCodes)
	state.Round.Players[0].OpeningValue = hand.InitialThreshold
	state.Round.Melds = []hand.TableMeld{{Seat: 1, Kind: meld.Kind, Cards: cards}}
	return state
}
