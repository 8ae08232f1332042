package baloot

import "slices"

// sunDoubleThreshold is the match score that the buyers must exceed, and the defenders must not, to double a Sun.
const sunDoubleThreshold = 100

// startDoubling leaves Poll empty when the contract cannot be doubled.
func (r *Round) startDoubling(scores [2]int) {
	buyerTeam := GetTeam(r.Contract.Buyer)
	canDouble := r.Contract.Mode == Hokum ||
		(scores[buyerTeam] > sunDoubleThreshold && scores[1-buyerTeam] <= sunDoubleThreshold)
	r.startPoll(PhaseDoubling, func(seat int) bool { return canDouble && GetTeam(seat) != buyerTeam })
}

func (r *Round) listRaises() []Move {
	raise := [...]MoveType{
		LevelUndoubled: MoveDouble, LevelDouble: MoveTriple, LevelTriple: MoveFour, LevelFour: MoveQahwa,
	}[r.Contract.Level]
	moves := []Move{{Type: raise}}
	if r.Contract.Mode == Hokum && (raise == MoveDouble || raise == MoveFour) {
		moves = append(moves, Move{Type: raise, IsLocked: true})
	}
	return append(moves, Move{Type: MovePass})
}

// applyRaise applies a legal doubling call. It leaves Poll empty when the doubling is over.
func (r *Round) applyRaise(move Move) {
	if move.Type == MovePass {
		r.Poll = r.Poll[1:]
		return
	}
	r.Contract.Level++
	r.Contract.IsLocked = move.IsLocked
	switch {
	case r.Contract.Mode == Sun || move.Type == MoveQahwa:
		r.Poll = nil
	case move.Type == MoveTriple:
		doubleIndex := slices.IndexFunc(r.Calls, func(call Call) bool { return call.Move.Type == MoveDouble })
		r.Poll = []int{r.Calls[doubleIndex].Seat}
	default:
		r.Poll = []int{r.Contract.Buyer}
	}
}
