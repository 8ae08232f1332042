package baloot_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/playingcard"
)

// The dealer of every fixture is seat 3, so a seat's index is its priority.
const (
	p1 = iota
	p2
	p3
	p4
)

var (
	rules  = baloot.Rules{}
	pass   = baloot.Move{Type: baloot.MovePass}
	hokum  = baloot.Move{Type: baloot.MoveHokum}
	sun    = baloot.Move{Type: baloot.MoveSun}
	ashkal = baloot.Move{Type: baloot.MoveAshkal}
	kawesh = baloot.Move{Type: baloot.MoveKawesh}
	sawa   = baloot.Move{Type: baloot.MoveSawa}
	double = baloot.Move{Type: baloot.MoveDouble}
	triple = baloot.Move{Type: baloot.MoveTriple}
)

func confirmHokum(suit playingcard.Suit) baloot.Move {
	return baloot.Move{Type: baloot.MoveHokum, Suit: suit}
}

func parseCards(t *testing.T, codes string) []baloot.Card {
	t.Helper()
	var cards []baloot.Card
	for code := range strings.FieldsSeq(codes) {
		var card baloot.Card
		require.NoError(t, card.UnmarshalText([]byte(code)))
		cards = append(cards, card)
	}
	return cards
}

func parseSet(t *testing.T, codes string) baloot.CardSet {
	t.Helper()
	return baloot.NewCardSet(parseCards(t, codes)...)
}

// newBiddingState deals a round whose face-up card is faceUpCode and in which nobody can call Kawesh.
func newBiddingState(t *testing.T, faceUpCode string) baloot.State {
	t.Helper()
	faceUpCard := parseCards(t, faceUpCode)[0]
	others := (baloot.AllCards &^ faceUpCard.Set()).List()
	deck := append(append(others[:20:20], faceUpCard), others[20:]...)
	return baloot.State{Round: baloot.NewRound(p4, deck)}
}

// newPlayingState returns a round before its first card, bought by P1.
func newPlayingState(t *testing.T, trumpSuit playingcard.Suit, hands ...string) baloot.State {
	t.Helper()
	contract := baloot.Contract{Mode: baloot.Hokum, TrumpSuit: trumpSuit, Buyer: p1, Level: baloot.LevelUndoubled}
	if trumpSuit == playingcard.NoSuit {
		contract.Mode = baloot.Sun
	}
	round := baloot.Round{Dealer: p4, Phase: baloot.PhasePlaying, Contract: contract}
	for seat, codes := range hands {
		round.Hands[seat] = parseSet(t, codes)
	}
	return baloot.State{Round: round}
}

// applyMoves applies each move for the seat to act.
func applyMoves(t *testing.T, state baloot.State, moves ...baloot.Move) baloot.State {
	t.Helper()
	for _, move := range moves {
		var err error
		state, err = rules.ApplyMove(state, rules.GetTurn(state).Seat, move, nil)
		require.NoError(t, err)
	}
	return state
}

func playCards(t *testing.T, state baloot.State, codes string) baloot.State {
	t.Helper()
	for _, card := range parseCards(t, codes) {
		state = applyMoves(t, state, baloot.Move{Type: baloot.MovePlay, Card: &card})
	}
	return state
}

func getTurnView(state baloot.State) baloot.View {
	return rules.GetView(state, rules.GetTurn(state).Seat)
}
