package forum_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func createPoll(t *testing.T, author *member) api.Topic {
	t.Helper()
	return createTopic(t, author, object{
		"kind": "poll", "title": "وين الاجتماع؟", "options": []string{"الديوانية", "المخيم"}, "closesAt": time.Now().Add(time.Hour),
	})
}

func castVote(t *testing.T, voter *member, poll api.Topic, optionIndex int) client.Response {
	t.Helper()
	return voter.Request(t, http.MethodPost, getTopicPath(poll)+"/votes", object{"optionId": poll.Options[optionIndex].ID})
}

func getVotes(poll api.Topic) []int {
	votes := make([]int, len(poll.Options))
	for index, option := range poll.Options {
		votes[index] = option.Votes
	}
	return votes
}

func TestResultsAreHiddenBeforeVoting(t *testing.T) {
	server, author, reader := startServer(t)
	poll := createPoll(t, author)

	castVote(t, server.CreateMember(t), poll, 1)

	for _, seen := range []api.Topic{getTopic(t, reader, poll), listTopics(t, reader, "").Items[0]} {
		require.Equal(t, []int{0, 0}, getVotes(seen))
		require.Equal(t, api.Poll{VoteCount: 1}, *seen.Poll)
	}
}

func TestVoteRevealsResults(t *testing.T) {
	_, author, reader := startServer(t)
	poll := createPoll(t, author)

	voted := testserver.Decode[api.Topic](t, castVote(t, reader, poll, 1).Body)

	require.Equal(t, []int{0, 1}, getVotes(voted))
	require.Equal(t, api.Poll{VoteCount: 1, VotedOptionID: &poll.Options[1].ID, AreResultsVisible: true}, *voted.Poll)
}

func TestAuthorSeesResultsWithoutVoting(t *testing.T) {
	_, author, reader := startServer(t)
	poll := createPoll(t, author)

	castVote(t, reader, poll, 0)

	require.Equal(t, []int{1, 0}, getVotes(getTopic(t, author, poll)))
}

func TestClosedPollRejectsVoteAndShowsResults(t *testing.T) {
	server, author, reader := startServer(t)
	poll := createPoll(t, author)
	castVote(t, author, poll, 0)

	server.Advance(t, time.Hour)

	require.Equal(t, api.ErrorCodePollClosed, castVote(t, reader, poll, 1).ErrorCode)
	require.Equal(t, []int{1, 0}, getVotes(getTopic(t, reader, poll)))
}

func TestPollClosesAfterThreeDaysByDefault(t *testing.T) {
	_, author, _ := startServer(t)

	poll := createTopic(t, author, object{"kind": "poll", "title": "رأيكم", "options": []string{"نعم", "لا"}})

	require.WithinDuration(t, poll.CreatedAt.Add(72*time.Hour), *poll.ClosesAt, time.Minute)
}

func TestVoteRejectsOptionOfAnotherPoll(t *testing.T) {
	_, author, reader := startServer(t)
	poll := createPoll(t, author)
	poll.Options = createPoll(t, author).Options

	require.Equal(t, api.ErrorCodePollOptionUnknown, castVote(t, reader, poll, 0).ErrorCode)
}

func TestVoteRejectsTopicThatIsNotPoll(t *testing.T) {
	_, author, reader := startServer(t)

	response := reader.Request(t, http.MethodPost, getTopicPath(createDiscussion(t, author))+"/votes", object{"optionId": uuid.New()})

	require.Equal(t, api.ErrorCodeTopicKindMismatch, response.ErrorCode)
}

func TestRetriedVoteSucceedsAndCountsOnce(t *testing.T) {
	_, author, reader := startServer(t)
	poll, retrying := createPoll(t, author), reader.WithHeader("Idempotency-Key", "vote-1")
	castVote(t, retrying, poll, 0)

	retried := testserver.Decode[api.Topic](t, castVote(t, retrying, poll, 0).Body)

	require.Equal(t, []int{1, 0}, getVotes(retried))
}

func TestConcurrentVotesCountOnceEach(t *testing.T) {
	server, author, _ := startServer(t)
	poll := createPoll(t, author)
	var requests []request
	for _, voter := range createMembers(t, server, 15) {
		for _, option := range slices.Repeat(poll.Options, 2) {
			requests = append(requests, request{voter, http.MethodPost, getTopicPath(poll) + "/votes", object{"optionId": option.ID}})
		}
	}

	codes := sendConcurrently(t, requests)

	require.Equal(t, map[api.ErrorCode]int{"": 15, api.ErrorCodeAlreadyVoted: 45}, codes)
	require.Equal(t, 15, getTopic(t, author, poll).Poll.VoteCount)
}
