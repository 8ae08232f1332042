package baloot

import "ezwa/server/internal/games/playingcard"

// Outcome says how a round ended.
type Outcome string

// The outcomes. The last two cancel the round.
const (
	OutcomeMade          Outcome = "made"
	OutcomeKhasrana      Outcome = "khasrana"
	OutcomeKaboot        Outcome = "kaboot"
	OutcomeReverseKaboot Outcome = "reverseKaboot"
	OutcomeAllPassed     Outcome = "allPassed"
	OutcomeKawesh        Outcome = "kawesh"
)

// TeamResult is one team's column of a row of the score sheet.
type TeamResult struct {
	// CardPoints includes the last trick.
	CardPoints int           `json:"cardPoints"`
	Projects   []ProjectType `json:"projects,omitempty"`
	Score      int           `json:"score"`
}

// Reveal holds the cards that a player showed to claim Kawesh or Sawa.
type Reveal struct {
	Seat  int     `json:"seat"`
	Cards CardSet `json:"cards"`
}

// RoundResult is a row of the score sheet.
type RoundResult struct {
	Outcome  Outcome       `json:"outcome"`
	Contract Contract      `json:"contract,omitzero"`
	Teams    [2]TeamResult `json:"teams"`
}

// NewTally returns the tally of a round before any trick. hands are the eight cards of each seat, and declared
// the projects of each seat before the comparison.
func NewTally(contract Contract, dealer int, hands [SeatCount]CardSet, declared [SeatCount][]Project) Tally {
	tally := Tally{Mode: contract.Mode, Level: contract.Level, Kaboot: KabootNone}
	for seat, projectTypes := range listScoringTypes(contract, dealer, hands, declared) {
		for _, projectType := range projectTypes {
			tally.AddProject(contract.GetSide(seat), projectType)
		}
	}
	return tally
}

func listScoringTypes(contract Contract, dealer int, hands [SeatCount]CardSet, declared [SeatCount][]Project) [SeatCount][]ProjectType {
	var types [SeatCount][]ProjectType
	for seat, projects := range KeepScoringProjects(declared, dealer) {
		for _, project := range projects {
			types[seat] = append(types[seat], project.Type)
		}
		if HasBaloot(hands[seat], contract.TrumpSuit, projects) {
			types[seat] = append(types[seat], Baloot)
		}
	}
	return types
}

// GetDefenderKaboot returns the kind of Kaboot that the defenders score by winning every trick.
func GetDefenderKaboot(contract Contract, dealer int, buyerHand CardSet) Kaboot {
	hadAce := buyerHand&GetRankCards(playingcard.Ace) != 0
	if contract.Mode == Sun && GetPriority(contract.Buyer, dealer) == priorityP1 && hadAce {
		return KabootReverse
	}
	return KabootDefenders
}

// getResult scores a round whose eight tricks are complete.
func (r *Round) getResult() RoundResult {
	hands := r.getCardsPlayed()
	tally := NewTally(r.Contract, r.Dealer, hands, r.Declared)
	var trickCounts [2]int
	for _, trick := range r.Tricks {
		side := r.Contract.GetSide(trick.GetWinner())
		trickCounts[side]++
		tally.CardPoints[side] += trick.Points
	}
	tally.CardPoints[r.Contract.GetSide(r.Trick.Leader)] += LastTrickPoints
	if trickCounts[BuyerSide] == TrickCount {
		tally.Kaboot = KabootBuyer
	}
	if trickCounts[DefenderSide] == TrickCount {
		tally.Kaboot = GetDefenderKaboot(r.Contract, r.Dealer, hands[r.Contract.Buyer])
	}

	result := RoundResult{Outcome: getOutcome(tally), Contract: r.Contract}
	scores := tally.GetScores()
	for seat, projectTypes := range listScoringTypes(r.Contract, r.Dealer, hands, r.Declared) {
		team, side := &result.Teams[GetTeam(seat)], r.Contract.GetSide(seat)
		team.CardPoints, team.Score = tally.CardPoints[side], scores[side]
		team.Projects = append(team.Projects, projectTypes...)
	}
	return result
}

func getOutcome(tally Tally) Outcome {
	switch {
	case tally.Kaboot == KabootReverse:
		return OutcomeReverseKaboot
	case tally.Kaboot != KabootNone:
		return OutcomeKaboot
	case tally.GetWinningSide() == DefenderSide:
		return OutcomeKhasrana
	default:
		return OutcomeMade
	}
}
