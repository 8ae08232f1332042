package forum_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func createRiddle(t *testing.T, author *member, answer string) api.Topic {
	t.Helper()
	return createTopic(t, author, object{"kind": "riddle", "title": "له أسنان وما يعض", "answer": answer})
}

func sendGuess(t *testing.T, guesser *member, riddle api.Topic, guess string) client.Response {
	t.Helper()
	return guesser.Request(t, http.MethodPost, getTopicPath(riddle)+"/guesses", object{"text": guess})
}

func TestGuessIsComparedAfterNormalisation(t *testing.T) {
	_, author, reader := startServer(t)
	for _, test := range []struct {
		answer, guess string
		isCorrect     bool
	}{
		{"المِشْط", "مشط", true},
		{"إبرة", "الابـــره!", true},
		{"الألم", "ألم", true},
		{"الظل", "ضل", true},
		{"عبد الله", "عبدالله", true},
		{"7", "٧", true},
		{"المشط", "المنشار", false},
		{"المشط", "مشط أو منشار", false},
		{"المشط", "؟", false},
	} {
		t.Run(test.guess, func(t *testing.T) {
			response := sendGuess(t, reader, createRiddle(t, author, test.answer), test.guess)

			require.Equal(t, test.isCorrect, testserver.Decode[api.Topic](t, response.Body).Riddle.IsSolved)
		})
	}
}

func TestAnswerIsHiddenFromMemberWhoHasNotSolvedIt(t *testing.T) {
	server, author, reader := startServer(t)
	riddle := createRiddle(t, author, "المشط")
	sendGuess(t, server.CreateMember(t), riddle, "المشط")

	sendGuess(t, reader, riddle, "المنشار")

	for _, path := range []string{getTopicPath(riddle), "/topics", "/topics?sort=top", "/home"} {
		require.NotContains(t, string(reader.Request(t, http.MethodGet, path, nil).Body), "المشط", path)
	}
}

func TestSecondSolverDoesNotReplaceFirst(t *testing.T) {
	server, author, reader := startServer(t)
	riddle, secondSolver := createRiddle(t, author, "المشط"), server.CreateMember(t)

	sendGuess(t, reader, riddle, "مشط")
	sendGuess(t, secondSolver, riddle, "مشط")

	seen := getTopic(t, secondSolver, riddle).Riddle
	require.Equal(t, reader.ID, seen.FirstSolver.ID)
	require.Equal(t, "المشط", *seen.Answer)
}

func TestWrongGuessDoesNotUndoSolution(t *testing.T) {
	_, author, reader := startServer(t)
	riddle := createRiddle(t, author, "المشط")
	sendGuess(t, reader, riddle, "مشط")

	sendGuess(t, reader, riddle, "منشار")

	require.True(t, getTopic(t, reader, riddle).Riddle.IsSolved)
}

func TestAuthorCannotGuess(t *testing.T) {
	_, author, _ := startServer(t)

	require.Equal(t, api.ErrorCodeOwnRiddle, sendGuess(t, author, createRiddle(t, author, "المشط"), "المشط").ErrorCode)
}

func TestRevealedRiddleShowsAnswerAndTakesNoGuess(t *testing.T) {
	server, author, reader := startServer(t)
	riddle := createRiddle(t, author, "المشط")

	server.Advance(t, 72*time.Hour)

	require.Equal(t, "المشط", *getTopic(t, reader, riddle).Riddle.Answer)
	require.Equal(t, api.ErrorCodeRiddleRevealed, sendGuess(t, reader, riddle, "المشط").ErrorCode)
}

func TestGuessesAreRateLimited(t *testing.T) {
	_, author, reader := startServer(t)
	guess := request{reader, http.MethodPost, getTopicPath(createRiddle(t, author, "المشط")) + "/guesses", object{"text": "منشار"}}

	codes := sendConcurrently(t, slices.Repeat([]request{guess}, 11))

	require.Equal(t, map[api.ErrorCode]int{"": 10, api.ErrorCodeRateLimited: 1}, codes)
}
