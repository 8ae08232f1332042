package tictactoe

import (
	"math"
	"math/rand/v2"

	"ezwa/server/internal/games/game"
)

// searchDepths holds how many moves each level looks ahead.
var searchDepths = map[game.BotLevel]int{game.BotLevelEasy: 1, game.BotLevelHard: 9}

// Bot implements game.Bot. The hard level never loses. The easy level takes a win that is one move
// away, and otherwise marks a random cell.
type Bot struct{}

// ChooseMove picks at random among the cells that its level considers best.
func (Bot) ChooseMove(view View, level game.BotLevel, random *rand.Rand) Move {
	cells := listBestCells(State{Cells: view.Cells, NextSeat: view.Seat}, searchDepths[level])
	return Move{Cell: &cells[random.IntN(len(cells))]}
}

// ChooseTimeoutMove plays as the easy level, so that waiting is no way to get the best move.
func (b Bot) ChooseTimeoutMove(view View, random *rand.Rand) Move {
	return b.ChooseMove(view, game.BotLevelEasy, random)
}

func listBestCells(state State, depth int) []int {
	var bestCells []int
	bestValue, values := math.MinInt, map[State]int{}
	for _, cell := range state.listEmptyCells() {
		switch value := -evaluateState(state.markCell(cell), depth-1, values); {
		case value > bestValue:
			bestValue, bestCells = value, []int{cell}
		case value == bestValue:
			bestCells = append(bestCells, cell)
		}
	}
	return bestCells
}

// evaluateState returns the negamax value of state for its next seat, looking depth moves ahead.
// An earlier win is worth more. values caches the states of one search.
func evaluateState(state State, depth int, values map[State]int) int {
	if value, isKnown := values[state]; isKnown {
		return value
	}
	emptyCells := state.listEmptyCells()
	if len(state.findWinningLine()) > 0 {
		return -1 - len(emptyCells)
	}
	if depth == 0 || len(emptyCells) == 0 {
		return 0
	}
	bestValue := math.MinInt
	for _, cell := range emptyCells {
		bestValue = max(bestValue, -evaluateState(state.markCell(cell), depth-1, values))
	}
	values[state] = bestValue
	return bestValue
}
