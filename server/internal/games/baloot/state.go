package baloot

import "ezwa/server/internal/games/playingcard"

// Phase is the step of a round.
type Phase string

// The phases, in order. The first four are the bidding.
const (
	PhaseOpening   Phase = "opening"
	PhaseOvercall  Phase = "overcall"
	PhaseConfirm   Phase = "confirm"
	PhaseClaim     Phase = "claim"
	PhaseDoubling  Phase = "doubling"
	PhasePlaying   Phase = "playing"
	PhaseRoundOver Phase = "roundOver"
)

// MoveType is the kind of a move.
type MoveType string

// The moves. MoveHokum is also the Second Hokum of bidding round 2, and the confirmation of either.
const (
	MovePass   MoveType = "pass"
	MoveHokum  MoveType = "hokum"
	MoveSun    MoveType = "sun"
	MoveAshkal MoveType = "ashkal"
	MoveKawesh MoveType = "kawesh"
	MoveDouble MoveType = "double"
	MoveTriple MoveType = "triple"
	MoveFour   MoveType = "four"
	MoveQahwa  MoveType = "qahwa"
	MoveSawa   MoveType = "sawa"
	MovePlay   MoveType = "play"
)

// Move is a call or a played card.
type Move struct {
	Type MoveType `json:"type"`
	// Suit is the trump suit in the confirmation of a Hokum.
	Suit playingcard.Suit `json:"suit,omitzero"`
	// IsLocked accompanies Double and Four.
	IsLocked bool `json:"isLocked,omitzero"`
	// Card, IsEkka and SkipsProjects accompany MovePlay.
	Card          *Card `json:"card,omitzero"`
	IsEkka        bool  `json:"isEkka,omitzero"`
	SkipsProjects bool  `json:"skipsProjects,omitzero"`
}

// Call is a bid or a doubling call that was made.
type Call struct {
	Seat         int   `json:"seat"`
	Move         Move  `json:"move"`
	Phase        Phase `json:"phase"`
	BiddingRound int   `json:"biddingRound"`
}

// Contract is the standing bid, and after the bidding the contract.
type Contract struct {
	Mode Mode `json:"mode"`
	// TrumpSuit is NoSuit in Sun, and in a Second Hokum until it is confirmed.
	TrumpSuit playingcard.Suit `json:"trumpSuit,omitzero"`
	Buyer     int              `json:"buyer"`
	IsAshkal  bool             `json:"isAshkal"`
	Level     int              `json:"level"`
	IsLocked  bool             `json:"isLocked"`
}

// GetTaker returns the seat that takes the face-up card.
func (c Contract) GetTaker() int {
	if c.IsAshkal {
		return GetPartner(c.Buyer)
	}
	return c.Buyer
}

// GetSide returns BuyerSide or DefenderSide for seat.
func (c Contract) GetSide(seat int) int { return GetTeam(seat + c.Buyer) }

// Round is one deal.
type Round struct {
	Dealer int
	Phase  Phase
	Hands  [SeatCount]CardSet
	// Stock holds the face-up card and then the undealt cards, until the deal is completed.
	Stock        []Card
	FaceUpCard   Card
	BiddingRound int
	// Poll lists the seats still to be asked in this phase; the first one is to act.
	Poll     []int
	Calls    []Call
	Contract Contract `json:",omitzero"`
	Tricks   []Trick
	Trick    Trick
	Declared [SeatCount][]Project
	Reveal   *Reveal
}

// State is a match.
type State struct {
	Scores     [2]int
	Sheet      []RoundResult
	Round      Round
	TurnNumber int
}

// GetPriority returns 0 for P1, the seat on the dealer's right, up to 3 for the dealer.
func GetPriority(seat, dealer int) int { return (seat - dealer - 1 + SeatCount) % SeatCount }

func listSeatsByPriority(dealer int) []int {
	return []int{(dealer + 1) % SeatCount, (dealer + 2) % SeatCount, (dealer + 3) % SeatCount, dealer}
}
