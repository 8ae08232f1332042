package hand

import (
	"slices"

	"ezwa/server/internal/games/playingcard"
)

const (
	minMeldLength   = 3
	maxSetLength    = 4
	maxRunLength    = 13
	minNaturalCount = 2
)

// MeldKind tells a set from a run.
type MeldKind string

// The meld kinds.
const (
	KindSet MeldKind = "set"
	KindRun MeldKind = "run"
)

// Meld is a valid combination of faces. A run is in ascending order, which fixes what its jokers represent.
type Meld struct {
	Kind  MeldKind `json:"kind"`
	Faces []Face   `json:"faces"`
	Value int      `json:"value"`
}

// TableMeld is a meld that Seat has laid, with everything laid off on it since.
type TableMeld struct {
	Seat  int      `json:"seat"`
	Kind  MeldKind `json:"kind"`
	Cards []Card   `json:"cards"`
}

// ParseMeld returns the meld that faces form in the given order.
func ParseMeld(faces []Face) (meld Meld, isValid bool) {
	if len(faces) < minMeldLength {
		return Meld{}, false
	}
	naturals := slices.DeleteFunc(slices.Clone(faces), func(face Face) bool { return face == playingcard.Joker })
	if len(naturals) < minNaturalCount {
		return Meld{}, false
	}
	if len(faces) <= maxSetLength && isSet(naturals) {
		return Meld{Kind: KindSet, Faces: faces, Value: len(faces) * getRankValue(naturals[0].Rank)}, true
	}
	for lowestRank := lowAce; len(faces) <= maxRunLength && int(lowestRank)+len(faces)-1 <= int(playingcard.Ace); lowestRank++ {
		if isRun(faces, lowestRank, naturals[0].Suit) {
			return newRun(faces, lowestRank), true
		}
	}
	return Meld{}, false
}

func isSet(naturals []Face) bool {
	for index, face := range naturals {
		if face.Rank != naturals[0].Rank || slices.Contains(naturals[:index], face) {
			return false
		}
	}
	return true
}

func isRun(faces []Face, lowestRank playingcard.Rank, suit playingcard.Suit) bool {
	for index, face := range faces {
		if face != playingcard.Joker && face != getRunFace(lowestRank+playingcard.Rank(index), suit) {
			return false
		}
	}
	return true
}

func getRunFace(rank playingcard.Rank, suit playingcard.Suit) Face {
	if rank == lowAce {
		rank = playingcard.Ace
	}
	return Face{Rank: rank, Suit: suit}
}

func newRun(faces []Face, lowestRank playingcard.Rank) Meld {
	run := Meld{Kind: KindRun, Faces: faces}
	for index := range faces {
		run.Value += getRankValue(lowestRank + playingcard.Rank(index))
	}
	return run
}

// Position says where a card joins a table meld.
type Position string

// The positions. A set grows at PositionHigh only.
const (
	PositionLow   Position = "low"
	PositionHigh  Position = "high"
	PositionJoker Position = "joker"
)

// AddCard returns the meld's cards with card at position, and the joker that card replaces, if any.
func (m TableMeld) AddCard(card Card, position Position) (cards, releasedJokers []Card, isValid bool) {
	switch {
	case position == PositionJoker:
		return m.replaceJoker(card)
	case position == PositionLow && m.Kind == KindRun:
		cards = slices.Concat([]Card{card}, m.Cards)
	case position == PositionHigh:
		cards = slices.Concat(m.Cards, []Card{card})
	}
	_, isValid = ParseMeld(GetFaces(cards))
	return cards, nil, isValid
}

func (m TableMeld) replaceJoker(card Card) (cards, releasedJokers []Card, isValid bool) {
	// The joker of a three-card set represents either missing suit, so one card cannot release it.
	if card.IsJoker() || (m.Kind == KindSet && len(m.Cards) < maxSetLength) {
		return nil, nil, false
	}
	for index, tableCard := range m.Cards {
		if !tableCard.IsJoker() {
			continue
		}
		cards = slices.Clone(m.Cards)
		cards[index] = card
		if _, isValid = ParseMeld(GetFaces(cards)); isValid {
			return cards, []Card{tableCard}, true
		}
	}
	return nil, nil, false
}
