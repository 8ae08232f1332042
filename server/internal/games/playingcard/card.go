// Package playingcard defines the French-suited cards that the card games share, and their text form.
package playingcard

import (
	"fmt"
	"slices"
)

// Suit is a card's suit. Its text form is S, H, C or D.
type Suit uint8

// The suits alternate in colour, so a hand that is sorted by suit is readable.
const (
	NoSuit Suit = iota
	Spades
	Hearts
	Clubs
	Diamonds
)

// Rank is a card's rank. The ranks 2 to 10 equal their face value.
type Rank uint8

// The ranks in ascending sequence order, then the joker.
const (
	Two Rank = iota + 2
	Three
	Four
	Five
	Six
	Seven
	Eight
	Nine
	Ten
	Jack
	Queen
	King
	Ace
	JokerRank
)

// Card is a card face. Its text form is the rank followed by the suit, such as 10H or AS; the joker is JK.
type Card struct {
	Rank Rank
	Suit Suit
}

// Suits lists the four suits.
var Suits = [...]Suit{Spades, Hearts, Clubs, Diamonds}

// Joker is the only card without a suit.
var Joker = Card{Rank: JokerRank}

var (
	suitCodes = []string{Spades: "S", Hearts: "H", Clubs: "C", Diamonds: "D"}
	rankCodes = []string{Two: "2", "3", "4", "5", "6", "7", "8", "9", "10", "J", "Q", "K", "A", "JK"}
	allCards  = append(NewDeck(Two), Joker)
)

// NewDeck returns one card of each suit for every rank from lowestRank to the ace, in a fixed order.
func NewDeck(lowestRank Rank) []Card {
	var deck []Card
	for _, suit := range Suits {
		for rank := lowestRank; rank <= Ace; rank++ {
			deck = append(deck, Card{Rank: rank, Suit: suit})
		}
	}
	return deck
}

// Parse returns the card whose text form is code.
func Parse(code string) (Card, error) {
	index := slices.IndexFunc(allCards, func(card Card) bool { return card.String() == code })
	if index < 0 {
		return Card{}, fmt.Errorf("code %q is not a playing card", code)
	}
	return allCards[index], nil
}

// String returns the card's text form.
func (c Card) String() string {
	return rankCodes[c.Rank] + suitCodes[c.Suit]
}

// MarshalText implements encoding.TextMarshaler.
func (c Card) MarshalText() ([]byte, error) {
	return []byte(c.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *Card) UnmarshalText(text []byte) error {
	card, err := Parse(string(text))
	*c = card
	return err
}

// MarshalText implements encoding.TextMarshaler.
func (s Suit) MarshalText() ([]byte, error) {
	return []byte(suitCodes[s]), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *Suit) UnmarshalText(text []byte) error {
	for _, suit := range append(Suits[:], NoSuit) {
		if suitCodes[suit] == string(text) {
			*s = suit
			return nil
		}
	}
	return fmt.Errorf("code %q is not a suit", text)
}
