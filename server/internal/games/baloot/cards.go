// Package baloot implements the rules of Baloot. Seats are numbered counter-clockwise; seats 0 and 2 are team 0.
package baloot

import (
	"encoding/json"
	"fmt"
	"math/bits"

	"ezwa/server/internal/games/playingcard"
)

const (
	// DeckSize is the number of cards in the deck.
	DeckSize = 32
	suitSize = 8
	// AllCards is the whole deck.
	AllCards CardSet = 1<<DeckSize - 1
)

// Card is an index into the deck: eight cards a suit, from the seven to the ace in sequence order.
type Card uint8

// CardSet is a bit set of cards. The bot's search relies on its speed.
type CardSet uint32

// NewCard returns the card of rank, which must be between seven and ace, in suit.
func NewCard(rank playingcard.Rank, suit playingcard.Suit) Card {
	return Card(suit-playingcard.Spades)*suitSize + Card(rank-playingcard.Seven)
}

// Rank returns the card's rank.
func (c Card) Rank() playingcard.Rank { return playingcard.Seven + playingcard.Rank(c%suitSize) }

// Suit returns the card's suit.
func (c Card) Suit() playingcard.Suit { return playingcard.Spades + playingcard.Suit(c/suitSize) }

// Set returns the set that holds only this card.
func (c Card) Set() CardSet { return 1 << c }

// SuitSet returns the eight cards of this card's suit.
func (c Card) SuitSet() CardSet { return 0xFF << (c &^ (suitSize - 1)) }

func (c Card) String() string { return playingcard.Card{Rank: c.Rank(), Suit: c.Suit()}.String() }

// MarshalText implements encoding.TextMarshaler.
func (c Card) MarshalText() ([]byte, error) { return []byte(c.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *Card) UnmarshalText(text []byte) error {
	card, err := playingcard.Parse(string(text))
	if err != nil {
		return err
	}
	if card.Rank < playingcard.Seven || card.Rank > playingcard.Ace {
		return fmt.Errorf("card %s is not in the Baloot deck", card)
	}
	*c = NewCard(card.Rank, card.Suit)
	return nil
}

// NewCardSet returns the set of cards.
func NewCardSet(cards ...Card) CardSet {
	var set CardSet
	for _, card := range cards {
		set |= card.Set()
	}
	return set
}

// GetSuitCards returns the eight cards of suit, or the empty set for NoSuit.
func GetSuitCards(suit playingcard.Suit) CardSet {
	if suit == playingcard.NoSuit {
		return 0
	}
	return NewCard(playingcard.Seven, suit).SuitSet()
}

// GetRankCards returns the four cards of rank.
func GetRankCards(rank playingcard.Rank) CardSet {
	return 0x01010101 << (rank - playingcard.Seven)
}

// Has reports whether card is in the set.
func (s CardSet) Has(card Card) bool { return s&card.Set() != 0 }

// Count returns the number of cards in the set.
func (s CardSet) Count() int { return bits.OnesCount32(uint32(s)) }

// First returns the card with the lowest index. The set must not be empty.
func (s CardSet) First() Card { return Card(bits.TrailingZeros32(uint32(s))) }

// All iterates over the cards in index order.
func (s CardSet) All(yield func(Card) bool) {
	for ; s != 0; s &= s - 1 {
		if !yield(s.First()) {
			return
		}
	}
}

// List returns the cards in index order.
func (s CardSet) List() []Card {
	cards := make([]Card, 0, s.Count())
	for card := range s.All {
		cards = append(cards, card)
	}
	return cards
}

// MarshalJSON encodes the set as an array of cards.
func (s CardSet) MarshalJSON() ([]byte, error) { return json.Marshal(s.List()) }

// UnmarshalJSON decodes an array of cards.
func (s *CardSet) UnmarshalJSON(data []byte) error {
	var cards []Card
	if err := json.Unmarshal(data, &cards); err != nil {
		return err
	}
	*s = NewCardSet(cards...)
	return nil
}
