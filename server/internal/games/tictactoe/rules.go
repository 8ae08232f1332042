// Package tictactoe holds the rules of tic-tac-toe and its bot. Seat 0 plays X and seat 1 plays O.
package tictactoe

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"ezwa/server/internal/games/game"
)

const (
	seatCount = 2
	// moveDelay lets a player see their own mark before the bot answers.
	moveDelay = 300 * time.Millisecond
)

var lines = [][]int{{0, 1, 2}, {3, 4, 5}, {6, 7, 8}, {0, 3, 6}, {1, 4, 7}, {2, 5, 8}, {0, 4, 8}, {2, 4, 6}}

// State is a match.
type State struct {
	// Cells holds, row by row, the seat that marked each cell, or game.NoSeat.
	Cells    [9]int `json:"cells"`
	NextSeat int    `json:"nextSeat"`
}

// Move marks one cell.
type Move struct {
	Cell *int `json:"cell"`
}

// View is the whole board, since nothing is hidden.
type View struct {
	Game        string `json:"game"`
	Seat        int    `json:"seat"`
	Cells       [9]int `json:"cells"`
	LegalCells  []int  `json:"legalCells"`
	WinningLine []int  `json:"winningLine"`
}

// findWinningLine returns an empty line while nobody has three in a row.
func (s State) findWinningLine() []int {
	for _, line := range lines {
		if seat := s.Cells[line[0]]; seat != game.NoSeat && seat == s.Cells[line[1]] && seat == s.Cells[line[2]] {
			return line
		}
	}
	return []int{}
}

func (s State) listEmptyCells() []int {
	cells := []int{}
	for cell, seat := range s.Cells {
		if seat == game.NoSeat {
			cells = append(cells, cell)
		}
	}
	return cells
}

func (s State) listLegalCells(seat int) []int {
	if seat != s.NextSeat || len(s.findWinningLine()) > 0 {
		return []int{}
	}
	return s.listEmptyCells()
}

func (s State) markCell(cell int) State {
	s.Cells[cell], s.NextSeat = s.NextSeat, 1-s.NextSeat
	return s
}

// Rules implements game.Rules.
type Rules struct{}

// GetSeatCount returns 2.
func (Rules) GetSeatCount() int {
	return seatCount
}

// NewState gives the first move to the other seat in each rematch.
func (Rules) NewState(matchIndex int, _ *rand.Rand) State {
	state := State{NextSeat: matchIndex % seatCount}
	for cell := range state.Cells {
		state.Cells[cell] = game.NoSeat
	}
	return state
}

// GetTurn numbers the turns by the marks on the board.
func (Rules) GetTurn(state State) game.Turn {
	return game.Turn{Seat: state.NextSeat, Number: len(state.Cells) - len(state.listEmptyCells()), Delay: moveDelay}
}

// ApplyMove marks an empty cell for the seat whose turn it is.
func (Rules) ApplyMove(state State, seat int, move Move, _ *rand.Rand) (State, error) {
	legalCells := state.listLegalCells(seat)
	if move.Cell == nil || !slices.Contains(legalCells, *move.Cell) {
		return state, fmt.Errorf("%w: seat %d may mark only cells %v", game.ErrIllegalMove, seat, legalCells)
	}
	return state.markCell(*move.Cell), nil
}

// GetView returns the board with seat's legal cells.
func (Rules) GetView(state State, seat int) View {
	return View{
		Game: "tictactoe", Seat: seat, Cells: state.Cells, LegalCells: state.listLegalCells(seat), WinningLine: state.findWinningLine(),
	}
}

// GetResult scores a win as 1, and a loss or a draw as 0.
func (Rules) GetResult(state State) *game.Result {
	result := &game.Result{WinnerSeats: []int{}, Scores: make([]int, seatCount)}
	if line := state.findWinningLine(); len(line) > 0 {
		winner := state.Cells[line[0]]
		result.WinnerSeats, result.Scores[winner] = []int{winner}, 1
	} else if len(state.listEmptyCells()) > 0 {
		return nil
	}
	return result
}
