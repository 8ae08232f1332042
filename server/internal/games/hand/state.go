package hand

import (
	"math/rand/v2"
	"slices"

	"ezwa/server/internal/games/game"
)

// The dimensions of a match.
const (
	SeatCount  = 4
	RoundCount = 5
	// HandSize is the number of cards dealt to each player but the starter, who gets one more.
	HandSize         = 14
	InitialThreshold = 51
	maxReshuffles    = 2
)

// Phase is the step that a turn has reached.
type Phase string

// The phases.
const (
	PhaseDraw Phase = "draw"
	// PhasePlay allows table actions and ends with the discard.
	PhasePlay Phase = "play"
	// PhaseDiscard allows only the discard: on the starter's first turn, and after a Hand below the threshold.
	PhaseDiscard   Phase = "discard"
	PhaseRoundOver Phase = "roundOver"
)

// MoveType names a move.
type MoveType string

// The move types. MoveLayOff also replaces a joker, at PositionJoker.
const (
	MoveDraw    MoveType = "draw"
	MoveMeld    MoveType = "meld"
	MoveLayOff  MoveType = "layOff"
	MoveDiscard MoveType = "discard"
)

// Move is one command of a player. Its JSON form is the HandMove schema of the OpenAPI file.
type Move struct {
	Type MoveType `json:"type"`
	// Melds are laid together. In PhaseDraw they take the top of the discard pile, which must be among them.
	Melds     [][]Card `json:"melds,omitempty"`
	Card      Card     `json:"card,omitzero"`
	MeldIndex int      `json:"meldIndex"`
	Position  Position `json:"position,omitempty"`
}

// Player is one seat's part of a round.
type Player struct {
	Cards []Card
	// OpeningValue is 0 until the player opens.
	OpeningValue int
}

// Round is one deal. The last card of Stock and of DiscardPile is the top one.
type Round struct {
	Dealer         int
	TurnSeat       int
	Phase          Phase
	Players        [SeatCount]Player
	Stock          []Card
	DiscardPile    []Card
	Melds          []TableMeld
	Threshold      int
	ReshuffleCount int
	// IsHandPossible is true from an opening until that turn's first lay-off or its end.
	IsHandPossible bool
}

// State is a match.
type State struct {
	Round      Round
	Sheet      []RoundResult
	TurnNumber int
}

func dealRound(dealer int, random *rand.Rand) Round {
	round := Round{Dealer: dealer, TurnSeat: getNextSeat(dealer), Phase: PhaseDiscard, Stock: NewDeck(), Threshold: InitialThreshold}
	game.Shuffle(round.Stock, random)
	for seat := range round.Players {
		round.Players[seat].Cards, round.Stock = slices.Clone(round.Stock[:HandSize]), round.Stock[HandSize:]
	}
	round.takeTopCard(&round.Stock)
	return round
}

// getNextSeat returns the seat to the right of seat.
func getNextSeat(seat int) int { return (seat + 1) % SeatCount }

func (r *Round) getTurnPlayer() *Player { return &r.Players[r.TurnSeat] }

func (r *Round) takeTopCard(pile *[]Card) Card {
	player, topIndex := r.getTurnPlayer(), len(*pile)-1
	card := (*pile)[topIndex]
	player.Cards, *pile = append(slices.Clip(player.Cards), card), (*pile)[:topIndex]
	return card
}

// getRequiredValue returns the least that new melds of seat must total.
func (r *Round) getRequiredValue(seat int) int {
	if r.Players[seat].OpeningValue > 0 {
		return 0
	}
	return r.Threshold
}
