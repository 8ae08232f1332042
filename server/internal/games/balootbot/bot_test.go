package balootbot_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/balootbot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

var (
	rules = baloot.Rules{}
	bot   = balootbot.Bot{}
)

func parseSet(t *testing.T, codes string) baloot.CardSet {
	t.Helper()
	var cards baloot.CardSet
	require.NoError(t, json.Unmarshal([]byte(`["`+strings.ReplaceAll(codes, " ", `","`)+`"]`), &cards))
	return cards
}

// getView returns the view of seat 0, which is P1, is to act and holds hand, with the nine of hearts face up.
func getView(t *testing.T, hand string, round baloot.Round) baloot.View {
	t.Helper()
	round.Dealer, round.Poll, round.FaceUpCard = 3, []int{0}, parseSet(t, "9H").First()
	round.BiddingRound = max(round.BiddingRound, 1)
	round.Hands[0] = parseSet(t, hand)
	return rules.GetView(baloot.State{Round: round}, 0)
}

func TestBotBidsByHandStrength(t *testing.T) {
	t.Parallel()
	for hand, expectedType := range map[string]baloot.MoveType{
		"JH AH 8H 7C QD":  baloot.MoveHokum,
		"AS 10S AC AD KD": baloot.MoveSun,
		"7S QS 8C KD 7D":  baloot.MovePass,
		"7S 8S 8C 9D 7D":  baloot.MoveKawesh,
	} {
		view := getView(t, hand, baloot.Round{Phase: baloot.PhaseOpening})

		require.Equal(t, expectedType, bot.ChooseMove(view, game.BotLevelHard, game.NewSeededRandom(1)).Type, "hand %s", hand)
	}
}

func TestBotDoublesOnlyWithAStrongDefence(t *testing.T) {
	t.Parallel()
	contract := baloot.Contract{Mode: baloot.Hokum, TrumpSuit: playingcard.Hearts, Buyer: 1, Level: baloot.LevelUndoubled}
	for hand, expectedType := range map[string]baloot.MoveType{"JH AH 10H AS AD": baloot.MoveDouble, "7H KS 8C AD 7D": baloot.MovePass} {
		view := getView(t, hand, baloot.Round{Phase: baloot.PhaseDoubling, Contract: contract})

		require.Equal(t, expectedType, bot.ChooseMove(view, game.BotLevelHard, game.NewSeededRandom(1)).Type, "hand %s", hand)
	}
}

func TestBotClaimsACertainSawa(t *testing.T) {
	t.Parallel()
	view := getView(t, "AS 10S KS AH 10H AD 10D AC", baloot.Round{Phase: baloot.PhasePlaying, Contract: baloot.Contract{Mode: baloot.Sun, Buyer: 1}})

	require.Equal(t, baloot.MoveSawa, bot.ChooseMove(view, game.BotLevelHard, game.NewSeededRandom(1)).Type)
}

func TestTimeoutPassesEvenWithAStrongHand(t *testing.T) {
	t.Parallel()
	view := getView(t, "AS 10S AC AD KD", baloot.Round{Phase: baloot.PhaseOpening})

	require.Equal(t, baloot.MovePass, bot.ChooseTimeoutMove(view, game.NewSeededRandom(1)).Type)
}

func TestTimeoutConfirmsSecondHokumInTheLongestPermittedSuit(t *testing.T) {
	t.Parallel()
	view := getView(t, "7H 8H KH 7D 8D", baloot.Round{Phase: baloot.PhaseConfirm, BiddingRound: 2})

	move := bot.ChooseTimeoutMove(view, game.NewSeededRandom(1))

	require.Equal(t, baloot.Move{Type: baloot.MoveHokum, Suit: playingcard.Diamonds}, move)
}

func TestFourBotsFinishAMatchWithLegalMoves(t *testing.T) {
	t.Parallel()
	match := game.NewEngine(rules, bot).StartMatch(0, game.NewSeededRandom(1))

	for match.GetResult() == nil {
		if match.GetTurn().Seat == game.NoSeat {
			require.NoError(t, match.PlayTimeout())
		}
		require.NoError(t, match.PlayBotMove(game.BotLevelHard))
	}

	require.Len(t, match.GetResult().WinnerSeats, 2)
}
