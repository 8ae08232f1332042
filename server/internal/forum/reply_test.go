package forum_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

// insertReplies bypasses the rate limit, and returns the first page.
func insertReplies(t *testing.T, server *testserver.Server, author *member, topic api.Topic, count int) []api.Reply {
	t.Helper()
	server.Exec(t, `
		WITH topic AS (UPDATE topics SET reply_count = $3, last_reply_position = $3 WHERE id = $1)
		INSERT INTO replies (id, topic_id, position, user_id, body, created_at)
		SELECT gen_random_uuid(), $1, position, $2, 'رد', now() FROM generate_series(1, $3::integer) position`, topic.ID, author.ID, count)
	return listReplies(t, author, topic, "").Items
}

// getBounds returns the first and last positions of a page.
func getBounds(replies api.ReplyPage) [2]int {
	return [2]int{replies.Items[0].Position, replies.Items[len(replies.Items)-1].Position}
}

func TestThreadPagesForwardToReplyThatArrivedMeanwhile(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	insertReplies(t, server, author, topic, 25)
	first := listReplies(t, reader, topic, "")
	createReply(t, reader, topic, "جديد")

	second := listReplies(t, reader, topic, "cursor="+*first.NextCursor)

	require.Equal(t, [][2]int{{1, 20}, {21, 26}}, [][2]int{getBounds(first), getBounds(second)})
	require.Nil(t, first.PreviousCursor)
	require.Nil(t, second.NextCursor)
}

func TestThreadPagesBackwardFromLastPage(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	insertReplies(t, server, author, topic, 25)

	last := listReplies(t, reader, topic, "isLastPage=true")
	previous := listReplies(t, reader, topic, "cursor="+*last.PreviousCursor)

	require.Equal(t, [][2]int{{1, 5}, {6, 25}}, [][2]int{getBounds(previous), getBounds(last)})
	require.Nil(t, last.NextCursor)
	require.Nil(t, previous.PreviousCursor)
	require.Equal(t, last.Items, listReplies(t, reader, topic, "cursor="+*previous.NextCursor).Items)
}

func TestThreadOpensJustBeforeRequestedReply(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	tenth := insertReplies(t, server, author, topic, 50)[9]

	opened := listReplies(t, reader, topic, "replyId="+tenth.ID.String())

	require.Equal(t, [2]int{7, 26}, getBounds(opened))
	require.Equal(t, [2]int{1, 6}, getBounds(listReplies(t, reader, topic, "cursor="+*opened.PreviousCursor)))
}

func TestThreadOpensAtStartWhenRequestedReplyIsGone(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	insertReplies(t, server, author, topic, 2)

	require.Equal(t, [2]int{1, 2}, getBounds(listReplies(t, reader, topic, "replyId="+uuid.NewString())))
}

func TestReplyCarriesItsQuote(t *testing.T) {
	_, author, reader := startServer(t)
	quoted := createReply(t, author, createDiscussion(t, author), "الجمعة أنسب")

	reply := quoteReply(t, reader, quoted)

	require.Equal(t, api.ReplyExcerpt{ID: quoted.ID, Author: quoted.Author, Body: "الجمعة أنسب"}, *reply.Quote)
}

func TestQuoteOfAnotherTopicIsRejected(t *testing.T) {
	_, author, reader := startServer(t)
	quoted := createReply(t, author, createDiscussion(t, author), "رد")

	response := reader.Request(t, http.MethodPost, getTopicPath(createDiscussion(t, author))+"/replies", object{"body": "رد", "quotedReplyId": quoted.ID})

	require.Equal(t, api.ErrorCodeReplyUnavailable, response.ErrorCode)
}

func TestBlockHidesReplyAndQuotesOfIt(t *testing.T) {
	server, author, reader := startServer(t)
	topic, blocked := createDiscussion(t, author), server.CreateMember(t)
	quoteReply(t, author, createReply(t, blocked, topic, "رد"))

	reader.Block(t, blocked)

	replies := listReplies(t, reader, topic, "").Items
	require.Len(t, replies, 1)
	require.Nil(t, replies[0].Quote)
}

func TestRepliesAreRateLimited(t *testing.T) {
	_, author, reader := startServer(t)
	reply := request{reader, http.MethodPost, getTopicPath(createDiscussion(t, author)) + "/replies", object{"body": "رد"}}

	codes := sendConcurrently(t, slices.Repeat([]request{reply}, 31))

	require.Equal(t, map[api.ErrorCode]int{"": 30, api.ErrorCodeRateLimited: 1}, codes)
}

func TestNewReplyReachesOpenThread(t *testing.T) {
	_, author, reader := startServer(t)
	topic, socket := createDiscussion(t, author), author.OpenSocket(t)
	socket.Join(t, "topic:"+topic.ID.String(), nil)

	reply := createReply(t, reader, topic, "رد")

	require.Equal(t, reply.ID, testserver.Decode[api.ResourceReference](t, socket.TakeEvent(t, "reply.changed").Payload).ID)
}

func createAnsweredQuestion(t *testing.T, author, answerer *member) (api.Topic, api.Reply) {
	t.Helper()
	question := createTopic(t, author, object{"kind": "question", "title": "وين البئر؟"})
	answer := createReply(t, answerer, question, "شمال الديرة")
	author.RequireSuccess(t, http.MethodPut, getTopicPath(question)+"/accepted-reply", object{"id": answer.ID})
	return question, answer
}

func TestAuthorAcceptsAnswer(t *testing.T) {
	_, author, reader := startServer(t)

	question, answer := createAnsweredQuestion(t, author, reader)

	require.Equal(t, answer.ID, getTopic(t, reader, question).AcceptedReply.ID)
}

func TestAuthorClearsAcceptedAnswer(t *testing.T) {
	_, author, reader := startServer(t)
	question, _ := createAnsweredQuestion(t, author, reader)

	author.RequireSuccess(t, http.MethodDelete, getTopicPath(question)+"/accepted-reply", nil)

	require.Nil(t, getTopic(t, reader, question).AcceptedReply)
}

func TestDeletedAnswerIsNoLongerAccepted(t *testing.T) {
	_, author, reader := startServer(t)
	question, answer := createAnsweredQuestion(t, author, reader)

	reader.RequireSuccess(t, http.MethodDelete, getReplyPath(answer), nil)

	require.Nil(t, getTopic(t, reader, question).AcceptedReply)
}

func TestAnsweredQuestionCanBeDeleted(t *testing.T) {
	_, author, reader := startServer(t)
	question, answer := createAnsweredQuestion(t, author, reader)
	quoteReply(t, author, answer)

	author.RequireSuccess(t, http.MethodDelete, getTopicPath(question), nil)

	require.Empty(t, listTopics(t, reader, "").Items)
}
