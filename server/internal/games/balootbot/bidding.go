package balootbot

import (
	"math/rand/v2"
	"slices"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/playingcard"
)

const (
	biddingSampleCount = 200
	// minBidValue is the expected lead in game points that a bid must promise to be better than a pass.
	minBidValue = 2.0
	// minOverbidGain is the margin by which a bid must beat the standing contract, whose hand is unknown.
	minOverbidGain = 5.0
)

// minRaiseWinRates holds, by the current level, the share of samples that the bot must win to raise it.
var minRaiseWinRates = [...]float64{
	baloot.LevelUndoubled: 0.65, baloot.LevelDouble: 0.88, baloot.LevelTriple: 0.9, baloot.LevelFour: 0.98,
}

// estimate is the expected result of a contract for the bot's team.
type estimate struct {
	scoreLead float64
	winRate   float64
}

func chooseBid(view baloot.View, random *rand.Rand) baloot.Move {
	if kawesh := listCalls(view, baloot.MoveKawesh); len(kawesh) > 0 {
		return kawesh[0]
	}
	passValue := minBidValue
	if view.Phase == baloot.PhaseOvercall || view.Phase == baloot.PhaseClaim {
		passValue = max(passValue, estimateStandingContract(view, random)+minOverbidGain)
	}
	return maxBy(view.LegalCalls, func(move baloot.Move) float64 {
		contract := baloot.Contract{Mode: baloot.Sun, Buyer: view.Seat, IsAshkal: move.Type == baloot.MoveAshkal, Level: baloot.LevelUndoubled}
		switch move.Type {
		case baloot.MovePass:
			return passValue
		case baloot.MoveHokum:
			contract.Mode = baloot.Hokum
			return slices.Max(estimateHokums(view, contract, move.Suit, random))
		default:
			return estimateContract(view, contract, random).scoreLead
		}
	})
}

func estimateStandingContract(view baloot.View, random *rand.Rand) float64 {
	if view.Contract.Mode == baloot.Sun {
		return estimateContract(view, view.Contract, random).scoreLead
	}
	scoreLeads := estimateHokums(view, view.Contract, view.Contract.TrumpSuit, random)
	return (slices.Min(scoreLeads) + slices.Max(scoreLeads)) / 2
}

// estimateHokums returns the score lead with trumpSuit, or with each permitted suit if it is NoSuit.
func estimateHokums(view baloot.View, contract baloot.Contract, trumpSuit playingcard.Suit, random *rand.Rand) []float64 {
	var scoreLeads []float64
	for _, suit := range playingcard.Suits {
		if suit == trumpSuit || (trumpSuit == playingcard.NoSuit && baloot.IsTrumpPermitted(suit, view.FaceUpCard, view.BiddingRound)) {
			contract.TrumpSuit = suit
			scoreLeads = append(scoreLeads, estimateContract(view, contract, random).scoreLead)
		}
	}
	return scoreLeads
}

// chooseRaise locks the play whenever it may, which stops the buyer from drawing trumps.
func chooseRaise(view baloot.View, random *rand.Rand) baloot.Move {
	if estimateContract(view, view.Contract, random).winRate < minRaiseWinRates[view.Contract.Level] {
		return baloot.Move{Type: baloot.MovePass}
	}
	if lockedIndex := slices.IndexFunc(view.LegalCalls, func(move baloot.Move) bool { return move.IsLocked }); lockedIndex >= 0 {
		return view.LegalCalls[lockedIndex]
	}
	return view.LegalCalls[0]
}

func estimateContract(view baloot.View, contract baloot.Contract, random *rand.Rand) estimate {
	view.Contract = contract
	sampler, side := newSampler(view), contract.GetSide(view.Seat)
	var total estimate
	for range biddingSampleCount {
		current := newPosition(view, sampler.sampleDeal(random))
		current.rollOut()
		tally := current.getFinalTally()
		scores := tally.GetScores()
		total.scoreLead += float64(scores[side]-scores[1-side]) / biddingSampleCount
		if tally.GetWinningSide() == side {
			total.winRate += 1.0 / biddingSampleCount
		}
	}
	return total
}

func listCalls(view baloot.View, moveType baloot.MoveType) []baloot.Move {
	return slices.DeleteFunc(slices.Clone(view.LegalCalls), func(move baloot.Move) bool { return move.Type != moveType })
}
