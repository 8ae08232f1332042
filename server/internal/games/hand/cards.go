// Package hand implements the rules of Saudi Hand, as docs/features/hand.md states them.
package hand

import (
	"fmt"
	"slices"
	"strings"

	"ezwa/server/internal/games/playingcard"
)

const (
	// CopyCount is the number of physical cards of each face, the joker included.
	CopyCount    = 2
	aceValue     = 11
	courtValue   = 10
	jokerPenalty = 15
)

// lowAce is the rank of an ace that precedes the 2 in a run.
const lowAce playingcard.Rank = 1

// Face is what is printed on a card.
type Face = playingcard.Card

// Card is one physical card. Its text form is the face and the copy, such as 10H:0 or JK:1.
type Card struct {
	Face Face
	Copy int
}

// NewDeck returns the 106 cards in a fixed order.
func NewDeck() []Card {
	var deck []Card
	for _, face := range append(playingcard.NewDeck(playingcard.Two), playingcard.Joker) {
		for copyIndex := range CopyCount {
			deck = append(deck, Card{Face: face, Copy: copyIndex})
		}
	}
	return deck
}

// IsJoker reports whether the card is wild.
func (c Card) IsJoker() bool { return c.Face == playingcard.Joker }

// GetPenalty returns what the card scores when it is left in an opened player's hand.
func (c Card) GetPenalty() int {
	if c.IsJoker() {
		return jokerPenalty
	}
	return getRankValue(c.Face.Rank)
}

// String returns the card's text form.
func (c Card) String() string { return fmt.Sprintf("%s:%d", c.Face, c.Copy) }

// MarshalText implements encoding.TextMarshaler.
func (c Card) MarshalText() ([]byte, error) { return []byte(c.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *Card) UnmarshalText(text []byte) error {
	faceCode, copyCode, _ := strings.Cut(string(text), ":")
	c.Copy = slices.Index([]string{"0", "1"}, copyCode)
	if c.Copy < 0 {
		return fmt.Errorf("card %q does not end in :0 or :1", text)
	}
	return c.Face.UnmarshalText([]byte(faceCode))
}

func getRankValue(rank playingcard.Rank) int {
	if rank == playingcard.Ace {
		return aceValue
	}
	return min(int(rank), courtValue)
}

// GetFaces returns the face of each card.
func GetFaces(cards []Card) []Face {
	faces := make([]Face, len(cards))
	for index, card := range cards {
		faces[index] = card.Face
	}
	return faces
}

// RemoveCards returns a copy of cards without removedCards.
func RemoveCards(cards []Card, removedCards ...Card) []Card {
	return slices.DeleteFunc(slices.Clone(cards), func(card Card) bool { return slices.Contains(removedCards, card) })
}
