package baloot

// TargetScore ends the match.
const TargetScore = 152

// Mode is the kind of contract.
type Mode string

// The contracts. Ashkal is a Sun.
const (
	Sun   Mode = "sun"
	Hokum Mode = "hokum"
)

// Doubling levels. Up to LevelFour, the level is the multiplier.
const (
	LevelUndoubled = iota + 1
	LevelDouble
	LevelTriple
	LevelFour
	LevelQahwa
)

// Indexes of the two sides in a Tally and in its scores.
const (
	BuyerSide = iota
	DefenderSide
)

// Kaboot says which side won all eight tricks.
type Kaboot string

// The Kaboot outcomes.
const (
	KabootNone      Kaboot = "none"
	KabootBuyer     Kaboot = "buyer"
	KabootDefenders Kaboot = "defenders"
	KabootReverse   Kaboot = "reverse"
)

const reverseKabootScore = 88

// modeValues holds the constants that differ between the contracts.
type modeValues struct{ base, kaboot, rawPointsPerGamePoint int }

func (m Mode) getValues() modeValues {
	if m == Sun {
		return modeValues{base: 26, kaboot: 44, rawPointsPerGamePoint: 5}
	}
	return modeValues{base: 16, kaboot: 25, rawPointsPerGamePoint: 10}
}

// Tally is everything that decides the score of a played round. Its arrays are indexed by side.
type Tally struct {
	Mode  Mode
	Level int
	// CardPoints includes the last trick.
	CardPoints [2]int
	// ProjectPoints and BalootPoints are raw points.
	ProjectPoints [2]int
	BalootPoints  [2]int
	Kaboot        Kaboot
}

// AddProject credits a scoring project, or Baloot, to side.
func (t *Tally) AddProject(side int, projectType ProjectType) {
	if projectType == Baloot {
		t.BalootPoints[side] += rawProjectPoints[projectType]
	} else {
		t.ProjectPoints[side] += rawProjectPoints[projectType]
	}
}

// GetScores returns the game points of each side.
func (t *Tally) GetScores() [2]int {
	values := t.Mode.getValues()
	projects := (t.ProjectPoints[BuyerSide] + t.ProjectPoints[DefenderSide]) / values.rawPointsPerGamePoint
	baloot := (t.BalootPoints[BuyerSide] + t.BalootPoints[DefenderSide]) / values.rawPointsPerGamePoint
	winner := t.GetWinningSide()
	var scores [2]int
	switch {
	case t.Level == LevelQahwa:
		scores[winner] = TargetScore
	case t.Kaboot == KabootBuyer:
		scores[winner] = values.kaboot + t.getRawBonus(BuyerSide)/values.rawPointsPerGamePoint
	case t.Kaboot == KabootDefenders:
		scores[winner] = values.kaboot + projects + baloot
	case t.Kaboot == KabootReverse:
		scores[winner] = reverseKabootScore + projects + baloot
	case t.Level > LevelUndoubled:
		scores[winner] = values.base*t.Level + projects*2 + baloot
	case winner == DefenderSide:
		scores[winner] = values.base + projects + baloot
	default:
		scores = t.getTotals()
	}
	return scores
}

// GetWinningSide returns the side that wins the round.
func (t *Tally) GetWinningSide() int {
	if t.Kaboot == KabootBuyer {
		return BuyerSide
	}
	if t.Kaboot == KabootDefenders || t.Kaboot == KabootReverse {
		return DefenderSide
	}
	totals := t.getTotals()
	buyerLead := totals[BuyerSide] - totals[DefenderSide]
	if buyerLead == 0 {
		buyerLead = t.CardPoints[BuyerSide] + t.getRawBonus(BuyerSide) - t.CardPoints[DefenderSide] - t.getRawBonus(DefenderSide)
	}
	didBuyerRaiseLast := t.Level == LevelTriple || t.Level == LevelQahwa
	if buyerLead > 0 || (buyerLead == 0 && !didBuyerRaiseLast) {
		return BuyerSide
	}
	return DefenderSide
}

func (t *Tally) getRawBonus(side int) int { return t.ProjectPoints[side] + t.BalootPoints[side] }

// getTotals rounds only the counting side's card points; the other side gets the remainder of the base.
func (t *Tally) getTotals() [2]int {
	values := t.Mode.getValues()
	countingSide := DefenderSide
	if t.Level == LevelDouble || t.Level == LevelFour {
		countingSide = BuyerSide
	}
	var totals [2]int
	totals[countingSide] = roundCardPoints(t.Mode, t.CardPoints[countingSide])
	totals[1-countingSide] = values.base - totals[countingSide]
	for side := range totals {
		totals[side] += t.getRawBonus(side) / values.rawPointsPerGamePoint
	}
	return totals
}

func roundCardPoints(mode Mode, points int) int {
	switch {
	case mode == Hokum:
		return (points + 4) / 10
	case points%10 == 5:
		return points / 5
	default:
		return (points + 5) / 10 * 2
	}
}
