package tictactoe

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/game"
)

func playCells(t *testing.T, cells ...int) State {
	t.Helper()
	state := Rules{}.NewState(0, nil)
	for _, cell := range cells {
		var err error
		state, err = Rules{}.ApplyMove(state, state.NextSeat, Move{Cell: &cell}, nil)
		require.NoError(t, err)
	}
	return state
}

func TestThreeInARowWins(t *testing.T) {
	t.Parallel()
	state := playCells(t, 0, 2, 1, 4, 8, 6)

	require.Equal(t, []int{1}, Rules{}.GetResult(state).WinnerSeats)
	require.Equal(t, []int{2, 4, 6}, Rules{}.GetView(state, 0).WinningLine)
}

func TestFullBoardWithoutALineIsADraw(t *testing.T) {
	t.Parallel()
	require.Empty(t, Rules{}.GetResult(playCells(t, 0, 1, 2, 4, 3, 5, 7, 6, 8)).WinnerSeats)
}

func TestIllegalMovesAreRefused(t *testing.T) {
	t.Parallel()
	for name, attempt := range map[string]struct {
		seat int
		move Move
	}{
		"marked cell": {1, Move{Cell: new(4)}}, "outside the board": {1, Move{Cell: new(9)}},
		"no cell": {1, Move{}}, "out of turn": {0, Move{Cell: new(0)}},
	} {
		_, err := Rules{}.ApplyMove(playCells(t, 4), attempt.seat, attempt.move, nil)

		require.ErrorIs(t, err, game.ErrIllegalMove, name)
	}
}

func TestRematchChangesWhoStarts(t *testing.T) {
	t.Parallel()
	require.Equal(t, 1, Rules{}.GetTurn(Rules{}.NewState(1, nil)).Seat)
}

// collectOutcomes plays every move of the opponent against every move that the bot might choose.
func collectOutcomes(state State, botSeat, depth int, visited map[State]bool, winners map[int]bool) {
	if visited[state] {
		return
	}
	visited[state] = true
	if result := (Rules{}).GetResult(state); result != nil {
		for _, seat := range result.WinnerSeats {
			winners[seat] = true
		}
		return
	}
	cells := state.listEmptyCells()
	if state.NextSeat == botSeat {
		cells = listBestCells(state, depth)
	}
	for _, cell := range cells {
		collectOutcomes(state.markCell(cell), botSeat, depth, visited, winners)
	}
}

func TestHardBotLosesNoPossibleMatch(t *testing.T) {
	t.Parallel()
	for botSeat := range seatCount {
		winners := map[int]bool{}

		collectOutcomes(playCells(t), botSeat, searchDepths[game.BotLevelHard], map[State]bool{}, winners)

		require.Equal(t, map[int]bool{botSeat: true}, winners)
	}
}

func TestEasyBotCanLose(t *testing.T) {
	t.Parallel()
	winners := map[int]bool{}

	collectOutcomes(playCells(t), 1, searchDepths[game.BotLevelEasy], map[State]bool{}, winners)

	require.True(t, winners[0])
}

func TestEasyBotTakesAnImmediateWin(t *testing.T) {
	t.Parallel()
	view := Rules{}.GetView(playCells(t, 0, 3, 1, 4), 0)

	require.Equal(t, 2, *Bot{}.ChooseMove(view, game.BotLevelEasy, game.NewSeededRandom(1)).Cell)
}
