package playingcard_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/games/playingcard"
)

func TestCardsRoundTripThroughJSON(t *testing.T) {
	t.Parallel()
	cards := append(playingcard.NewDeck(playingcard.Two), playingcard.Joker)
	encoded, err := json.Marshal(cards)
	require.NoError(t, err)

	var decoded []playingcard.Card
	require.NoError(t, json.Unmarshal(encoded, &decoded))

	require.Equal(t, cards, decoded)
}

func TestParseReadsRankThenSuit(t *testing.T) {
	t.Parallel()

	card, err := playingcard.Parse("10H")

	require.NoError(t, err)
	require.Equal(t, playingcard.Card{Rank: playingcard.Ten, Suit: playingcard.Hearts}, card)
}

func TestParseRejectsUnknownCodes(t *testing.T) {
	t.Parallel()
	for _, code := range []string{"", "A", "1S", "AX", "JKS", "as"} {
		_, err := playingcard.Parse(code)

		require.Error(t, err, "code %q", code)
	}
}
