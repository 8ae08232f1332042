package hand

import "slices"

const (
	goingOutScore  = -30
	notOpenedScore = 100
	handMultiplier = 2
)

// Finish says how a round ended.
type Finish string

// The finishes.
const (
	FinishNormal   Finish = "normal"
	FinishHand     Finish = "hand"
	FinishNoWinner Finish = "noWinner"
)

// RoundResult is one row of the score sheet.
type RoundResult struct {
	Finish Finish `json:"finish"`
	// WinnerSeat is nil after FinishNoWinner.
	WinnerSeat *int           `json:"winnerSeat,omitempty"`
	Scores     [SeatCount]int `json:"scores"`
}

// ScoreRound returns the result of a round that ended with players as given.
func ScoreRound(players [SeatCount]Player, finish Finish) RoundResult {
	result := RoundResult{Finish: finish}
	for seat, player := range players {
		switch {
		case player.OpeningValue == 0:
			result.Scores[seat] = notOpenedScore
		case len(player.Cards) == 0:
			result.Scores[seat], result.WinnerSeat = goingOutScore, &seat
		default:
			for _, card := range player.Cards {
				result.Scores[seat] += card.GetPenalty()
			}
		}
		if finish == FinishHand {
			result.Scores[seat] *= handMultiplier
		}
	}
	return result
}

func (s *State) finishRound(finish Finish) {
	s.Round.Phase = PhaseRoundOver
	s.Sheet = append(slices.Clip(s.Sheet), ScoreRound(s.Round.Players, finish))
}

func (s *State) sumScores() []int {
	totals := make([]int, SeatCount)
	for _, result := range s.Sheet {
		for seat, score := range result.Scores {
			totals[seat] += score
		}
	}
	return totals
}
