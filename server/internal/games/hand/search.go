package hand

import (
	"slices"

	"ezwa/server/internal/games/playingcard"
)

// faceCounts is a multiset of faces, indexed by suit and rank.
type faceCounts [playingcard.Diamonds + 1][playingcard.JokerRank + 1]int8

func countFaces(cards []Card) *faceCounts {
	counts := &faceCounts{}
	counts.add(GetFaces(cards), 1)
	return counts
}

func (c *faceCounts) add(faces []Face, delta int8) {
	for _, face := range faces {
		c[face.Suit][face.Rank] += delta
	}
}

func (c *faceCounts) contains(faces ...Face) bool {
	jokerCount := int8(0)
	for _, face := range faces {
		if face == playingcard.Joker {
			jokerCount++
		} else if c[face.Suit][face.Rank] == 0 {
			return false
		}
	}
	return jokerCount <= c[playingcard.NoSuit][playingcard.JokerRank]
}

// ListMelds returns every meld that some of cards can form. Each set is listed in one order only.
func ListMelds(cards []Card) []Meld {
	counts, melds := countFaces(cards), []Meld{}
	// extend calls itself for each way to add one of the faces that listNextFaces allows.
	var extend func(faces []Face, listNextFaces func(faces []Face) []Face)
	extend = func(faces []Face, listNextFaces func(faces []Face) []Face) {
		if meld, isValid := ParseMeld(faces); isValid {
			melds = append(melds, meld)
		}
		for _, face := range listNextFaces(faces) {
			if extended := append(slices.Clip(faces), face); counts.contains(extended...) {
				extend(extended, listNextFaces)
			}
		}
	}
	for _, firstFace := range playingcard.NewDeck(playingcard.Two) {
		if counts.contains(firstFace) {
			extend([]Face{firstFace}, listNextSetFaces)
		}
	}
	for _, suit := range playingcard.Suits {
		for lowestRank := lowAce; lowestRank <= playingcard.Queen; lowestRank++ {
			extend(nil, func(faces []Face) []Face {
				rank := lowestRank + playingcard.Rank(len(faces))
				if rank > playingcard.Ace {
					return nil
				}
				return []Face{getRunFace(rank, suit), playingcard.Joker}
			})
		}
	}
	return melds
}

// listNextSetFaces keeps a set in suit order, with its jokers last.
func listNextSetFaces(faces []Face) []Face {
	nextFaces, lastFace := []Face{playingcard.Joker}, faces[len(faces)-1]
	for suit := lastFace.Suit + 1; lastFace != playingcard.Joker && suit <= playingcard.Diamonds; suit++ {
		nextFaces = append(nextFaces, Face{Rank: lastFace.Rank, Suit: suit})
	}
	return nextFaces
}

// MeldGoal tells FindBestMelds what to look for.
type MeldGoal struct {
	// MaxCardCount is the most cards to use. Melds that use exactly this many beat all others.
	MaxCardCount int
	// CardBonus is added to the melds' value for each card in them.
	CardBonus int
	// RequiredCard, if set, must be in one of the melds.
	RequiredCard *Card
}

// FindBestMelds returns the disjoint melds of cards that serve goal best, and their total value.
func FindBestMelds(cards []Card, goal MeldGoal) (melds [][]Card, value int) {
	search := meldSearch{goal: goal, counts: countFaces(cards)}
	search.visit(ListMelds(cards), nil, 0, 0)
	if goal.RequiredCard != nil {
		// The first card of a face is assigned first, so the required card is preferred to its other copy.
		cards = slices.Concat([]Card{*goal.RequiredCard}, RemoveCards(cards, *goal.RequiredCard))
	}
	melds = [][]Card{}
	for _, meld := range search.bestMelds {
		var meldCards []Card
		for _, face := range meld.Faces {
			card := cards[slices.IndexFunc(cards, func(card Card) bool { return card.Face == face })]
			meldCards, cards = append(meldCards, card), RemoveCards(cards, card)
		}
		melds, value = append(melds, meldCards), value+meld.Value
	}
	return melds, value
}

// goingOutBonus exceeds the score of any melds that leave more than the final discard.
const goingOutBonus = 10_000

type meldSearch struct {
	goal      MeldGoal
	counts    *faceCounts
	bestMelds []Meld
	bestScore int
}

func (s *meldSearch) visit(candidates, chosen []Meld, cardCount, value int) {
	score := value + cardCount*s.goal.CardBonus
	if cardCount == s.goal.MaxCardCount {
		score += goingOutBonus
	}
	if score > s.bestScore && s.hasRequiredCard(chosen) {
		s.bestMelds, s.bestScore = slices.Clone(chosen), score
	}
	for index, meld := range candidates {
		if cardCount+len(meld.Faces) <= s.goal.MaxCardCount && s.counts.contains(meld.Faces...) {
			s.counts.add(meld.Faces, -1)
			// The meld stays a candidate, because two decks can supply it twice.
			s.visit(candidates[index:], append(chosen, meld), cardCount+len(meld.Faces), value+meld.Value)
			s.counts.add(meld.Faces, 1)
		}
	}
}

func (s *meldSearch) hasRequiredCard(melds []Meld) bool {
	return s.goal.RequiredCard == nil ||
		slices.ContainsFunc(melds, func(meld Meld) bool { return slices.Contains(meld.Faces, s.goal.RequiredCard.Face) })
}
