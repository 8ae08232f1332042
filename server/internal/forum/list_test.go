package forum_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

// listRemainingTopics follows firstPage to the end of the list.
func listRemainingTopics(t *testing.T, viewer *member, query string, firstPage api.TopicPage) []api.Topic {
	t.Helper()
	topics := firstPage.Items
	for current := firstPage; current.NextCursor != nil; {
		current = listTopics(t, viewer, query+"&cursor="+*current.NextCursor)
		topics = append(topics, current.Items...)
	}
	return topics
}

func TestNewestPagesIgnoreTopicsCreatedMeanwhile(t *testing.T) {
	_, author, reader := startServer(t)
	topics := createDiscussions(t, author, 25)
	slices.Reverse(topics)
	firstPage := listTopics(t, reader, "")

	createDiscussions(t, author, 3)

	require.Equal(t, getTopicIDs(topics...), getTopicIDs(listRemainingTopics(t, reader, "", firstPage)...))
}

func TestTopListOrdersByScoreAndThenByAge(t *testing.T) {
	_, author, reader := startServer(t)
	topics := createDiscussions(t, author, 3)

	addUpvote(t, reader, getTopicPath(topics[0]))

	require.Equal(t, getTopicIDs(topics[0], topics[2], topics[1]), getTopicIDs(listTopics(t, reader, "sort=top").Items...))
}

func TestTopPagesKeepTheirRankingWhileUpvotesChange(t *testing.T) {
	server, author, reader := startServer(t)
	topics := createDiscussions(t, author, 45)
	for _, topic := range topics[15:] {
		addUpvote(t, reader, getTopicPath(topic))
	}
	slices.Reverse(topics)
	firstPage := listTopics(t, reader, "sort=top")

	reader.RequireSuccess(t, http.MethodDelete, getTopicPath(topics[0])+"/upvote", nil)
	for _, voter := range createMembers(t, server, 2) {
		addUpvote(t, voter, getTopicPath(topics[25]))
		addUpvote(t, voter, getTopicPath(topics[44]))
	}

	require.Equal(t, getTopicIDs(topics...), getTopicIDs(listRemainingTopics(t, reader, "sort=top", firstPage)...))
}

func TestListsFilterByKind(t *testing.T) {
	_, author, reader := startServer(t)
	poll := createPoll(t, author)
	createDiscussion(t, author)

	for _, query := range []string{"kind=poll", "kind=poll&sort=top"} {
		require.Equal(t, getTopicIDs(poll), getTopicIDs(listTopics(t, reader, query).Items...), query)
	}
}

func TestPinnedTopicIsListedFirstAndOnce(t *testing.T) {
	server, author, reader := startServer(t)
	topics := createDiscussions(t, author, 22)

	moderateTopic(t, server.CreateAdmin(t), topics[0], object{"isPinned": true})

	listed := listRemainingTopics(t, reader, "", listTopics(t, reader, ""))
	require.Equal(t, topics[0].ID, listed[0].ID)
	require.Len(t, listed, len(topics))
}

func TestListsOmitBlockedAuthors(t *testing.T) {
	_, author, reader := startServer(t)
	createDiscussion(t, author)

	reader.Block(t, author)

	for _, path := range []string{"/topics", "/topics?sort=top", fmt.Sprintf("/users/%s/topics", author.ID)} {
		require.Empty(t, testserver.Get[api.TopicPage](t, reader, path).Items, path)
	}
	require.Empty(t, testserver.Get[api.Home](t, reader, "/home").Topics)
}

func TestMemberListHasOnlyTheirTopics(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	createDiscussion(t, reader)

	listed := testserver.Get[api.TopicPage](t, reader, fmt.Sprintf("/users/%s/topics", author.ID))

	require.Equal(t, getTopicIDs(topic), getTopicIDs(listed.Items...))
}

func TestHomeHasLatestFiveTopics(t *testing.T) {
	_, author, reader := startServer(t)
	topics := createDiscussions(t, author, 6)
	slices.Reverse(topics)

	home := testserver.Get[api.Home](t, reader, "/home")

	require.Equal(t, getTopicIDs(topics[:5]...), getTopicIDs(home.Topics...))
}

func TestMalformedCursorIsRejected(t *testing.T) {
	_, author, _ := startServer(t)
	topic := createDiscussion(t, author)

	for _, path := range []string{"/topics?", "/topics?sort=top&", getTopicPath(topic) + "/replies?"} {
		require.Equal(t, http.StatusBadRequest, author.Request(t, http.MethodGet, path+"cursor=abc", nil).Status, path)
	}
}

func TestSearchFindsTopicInAnotherSpelling(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)

	results := testserver.Get[api.SearchResults](t, reader, "/search?q="+url.QueryEscape("جمعه")).Items

	require.Len(t, results, 1)
	require.Equal(t, []any{api.TargetTypeTopic, topic.ID}, []any{results[0].TargetType, results[0].TargetID})
}

func TestSearchDoesNotRevealRiddleAnswer(t *testing.T) {
	_, author, reader := startServer(t)
	createRiddle(t, author, "المشط")

	require.Empty(t, testserver.Get[api.SearchResults](t, reader, "/search?q="+url.QueryEscape("المشط")).Items)
}
