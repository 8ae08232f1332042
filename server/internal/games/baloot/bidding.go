package baloot

import (
	"slices"

	"ezwa/server/internal/games/playingcard"
)

// Priorities of the seats that the bidding rules name.
const (
	priorityP1 = iota
	priorityP2
	priorityP3
)

func (r *Round) isBidding() bool {
	return r.Phase == PhaseOpening || r.Phase == PhaseOvercall || r.Phase == PhaseConfirm || r.Phase == PhaseClaim
}

func (r *Round) isAceFaceUp() bool { return r.FaceUpCard.Rank() == playingcard.Ace }

func (r *Round) canKawesh(seat int) bool {
	lowCards := GetRankCards(playingcard.Seven) | GetRankCards(playingcard.Eight) | GetRankCards(playingcard.Nine)
	return r.isBidding() && r.Hands[seat]&^lowCards == 0
}

// listBids returns the bids of seat, which is to act.
func (r *Round) listBids(seat int) []Move {
	if r.Phase == PhaseConfirm {
		return r.listConfirmations(seat)
	}
	bids := []Move{{Type: MoveSun}}
	if r.Phase == PhaseOpening {
		bids = append(bids, Move{Type: MoveHokum})
	}
	if r.Phase != PhaseClaim && !r.isAceFaceUp() && GetPriority(seat, r.Dealer) >= priorityP3 {
		bids = append(bids, Move{Type: MoveAshkal})
	}
	return append(bids, Move{Type: MovePass})
}

// IsTrumpPermitted reports whether suit may be trump: the face-up suit in round 1, any other in round 2.
func IsTrumpPermitted(suit playingcard.Suit, faceUpCard Card, biddingRound int) bool {
	return (suit == faceUpCard.Suit()) == (biddingRound == 1)
}

func (r *Round) listConfirmations(seat int) []Move {
	var moves []Move
	for _, suit := range playingcard.Suits {
		if IsTrumpPermitted(suit, r.FaceUpCard, r.BiddingRound) {
			moves = append(moves, Move{Type: MoveHokum, Suit: suit})
		}
	}
	if !r.isAceFaceUp() || GetPriority(seat, r.Dealer) == priorityP1 {
		moves = append(moves, Move{Type: MoveSun})
	}
	return moves
}

// applyBid applies a legal bid. It leaves Poll empty when the bidding is over.
func (r *Round) applyBid(seat int, move Move) {
	switch {
	case move.Type == MovePass:
		r.Poll = r.Poll[1:]
	case move.Type == MoveHokum && r.Phase == PhaseOpening:
		r.Contract = Contract{Mode: Hokum, Buyer: seat, Level: LevelUndoubled}
		if r.BiddingRound == 1 {
			r.Contract.TrumpSuit = r.FaceUpCard.Suit()
		}
		r.startPoll(PhaseOvercall, r.canOvercall)
	case move.Type == MoveHokum:
		r.Contract.TrumpSuit, r.Poll = move.Suit, nil
	default:
		r.Contract = Contract{Mode: Sun, Buyer: seat, IsAshkal: move.Type == MoveAshkal, Level: LevelUndoubled}
		r.Poll = nil
		if r.Phase == PhaseOpening || r.Phase == PhaseOvercall {
			r.startPoll(PhaseClaim, r.canClaim)
		}
	}
	if len(r.Poll) > 0 {
		return
	}
	if r.Phase == PhaseOvercall {
		r.Phase, r.Poll = PhaseConfirm, []int{r.Contract.Buyer}
	}
	if r.Phase == PhaseOpening && r.BiddingRound == 1 {
		r.BiddingRound, r.Poll = 2, listSeatsByPriority(r.Dealer)
	}
}

func (r *Round) startPoll(phase Phase, isAsked func(seat int) bool) {
	r.Phase = phase
	r.Poll = slices.DeleteFunc(listSeatsByPriority(r.Dealer), func(seat int) bool { return !isAsked(seat) })
}

func (r *Round) canOvercall(seat int) bool {
	priority := GetPriority(seat, r.Dealer)
	switch {
	case seat == r.Contract.Buyer:
		return false
	case r.isAceFaceUp():
		return priority == priorityP1
	default:
		return r.BiddingRound == 1 || priority > GetPriority(r.Contract.Buyer, r.Dealer)
	}
}

func (r *Round) canClaim(seat int) bool {
	priority, buyerPriority := GetPriority(seat, r.Dealer), GetPriority(r.Contract.Buyer, r.Dealer)
	didDecline := slices.ContainsFunc(r.Calls, func(call Call) bool { return call.Seat == seat && call.Phase == PhaseOvercall })
	switch {
	case priority >= buyerPriority || didDecline:
		return false
	case r.BiddingRound == 1:
		return true
	case buyerPriority == priorityP3:
		return r.isAceFaceUp() && priority == priorityP2
	default:
		return r.isAceFaceUp() && priority == priorityP1
	}
}
