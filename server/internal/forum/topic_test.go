package forum_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestCreateTopicRejectsInvalidInput(t *testing.T) {
	_, author, _ := startServer(t)
	twoOptions := []string{"نعم", "لا"}
	for name, test := range map[string]struct {
		input    object
		expected api.ErrorCode
	}{
		"blank title":        {object{"kind": "discussion", "title": " "}, api.ErrorCodeTextRequired},
		"long title":         {object{"kind": "discussion", "title": strings.Repeat("س", 121)}, api.ErrorCodeTextTooLong},
		"unknown kind":       {object{"kind": "blog"}, api.ErrorCodeInvalidRequest},
		"no options":         {object{"kind": "poll"}, api.ErrorCodePollOptionCount},
		"one option":         {object{"kind": "poll", "options": []string{"نعم"}}, api.ErrorCodePollOptionCount},
		"seven options":      {object{"kind": "poll", "options": strings.Split("1234567", "")}, api.ErrorCodePollOptionCount},
		"blank option":       {object{"kind": "poll", "options": []string{"نعم", " "}}, api.ErrorCodeTextRequired},
		"repeated option":    {object{"kind": "poll", "options": []string{"نعم", " نعم "}}, api.ErrorCodePollOptionRepeated},
		"past closing":       {object{"kind": "poll", "options": twoOptions, "closesAt": "2020-01-01T00:00:00Z"}, api.ErrorCodeClosingTimeInvalid},
		"distant closing":    {object{"kind": "poll", "options": twoOptions, "closesAt": "9999-12-31T23:59:59-12:00"}, api.ErrorCodeClosingTimeInvalid},
		"no answer":          {object{"kind": "riddle"}, api.ErrorCodeTextRequired},
		"punctuation answer": {object{"kind": "riddle", "answer": "؟!"}, api.ErrorCodeRiddleAnswerInvalid},
		"no opening verse":   {object{"kind": "poetry"}, api.ErrorCodeTextRequired},
		"latin verse":        {object{"kind": "poetry", "body": "roses are red"}, api.ErrorCodeVerseNotArabic},
	} {
		t.Run(name, func(t *testing.T) {
			if test.input["title"] == nil {
				test.input["title"] = "عنوان"
			}
			require.Equal(t, test.expected, author.Request(t, http.MethodPost, "/topics", test.input).ErrorCode)
		})
	}
}

func TestCreateTopicIgnoresFieldsOfOtherKinds(t *testing.T) {
	_, author, _ := startServer(t)

	topic := createTopic(t, author, object{"kind": "question", "title": "سؤال", "options": []string{"أ"}, "answer": "ب", "closesAt": time.Now()})

	require.Empty(t, topic.Options)
	require.Nil(t, topic.Riddle)
	require.Nil(t, topic.ClosesAt)
}

func TestBlockedWordInPollOptionIsRejected(t *testing.T) {
	server, author, _ := startServer(t)
	server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/blocked-words", object{"word": "ممنوع"})

	response := author.Request(t, http.MethodPost, "/topics", object{"kind": "poll", "title": "رأيكم", "options": []string{"نعم", "ممنوع"}})

	require.Equal(t, api.ErrorCodeBlockedWord, response.ErrorCode)
}

func TestRetriedTopicIsCreatedOnce(t *testing.T) {
	_, author, _ := startServer(t)
	retrying := author.WithHeader("Idempotency-Key", "draft-1")

	first, second := createDiscussion(t, retrying), createDiscussion(t, retrying)

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, 2, getReputation(t, author))
}

func TestTopicsAreRateLimited(t *testing.T) {
	_, author, _ := startServer(t)
	createDiscussions(t, author, 60)

	response := author.Request(t, http.MethodPost, "/topics", object{"kind": "discussion", "title": "زيادة"})

	require.Equal(t, api.ErrorCodeRateLimited, response.ErrorCode)
}

func TestAuthorEditsTopic(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)

	author.RequireSuccess(t, http.MethodPut, getTopicPath(topic), object{"title": "مجلس السبت", "body": ""})

	edited := getTopic(t, reader, topic)
	require.Equal(t, "مجلس السبت", edited.Title)
	require.True(t, edited.IsEdited)
}

func TestMemberCannotChangeContentOfAnother(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createTopic(t, author, object{"kind": "question", "title": "سؤال"})
	reply := createReply(t, author, topic, "توضيح")

	codes := sendConcurrently(t, []request{
		{reader, http.MethodPut, getTopicPath(topic), object{"title": "غيره", "body": ""}},
		{reader, http.MethodDelete, getTopicPath(topic), nil},
		{reader, http.MethodPatch, "/admin" + getTopicPath(topic), object{"isPinned": true}},
		{reader, http.MethodPut, getTopicPath(topic) + "/accepted-reply", object{"id": reply.ID}},
		{reader, http.MethodPut, getReplyPath(reply), object{"body": "غيره"}},
		{reader, http.MethodDelete, getReplyPath(reply), nil},
	})

	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeForbidden: 6}, codes)
}

func TestLockedTopicTakesNoRepliesOrEdits(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	reply := createReply(t, reader, topic, "رد")
	moderateTopic(t, server.CreateAdmin(t), topic, object{"isLocked": true})

	codes := sendConcurrently(t, []request{
		{reader, http.MethodPost, getTopicPath(topic) + "/replies", object{"body": "رد"}},
		{reader, http.MethodPut, getReplyPath(reply), object{"body": "غيره"}},
		{author, http.MethodPut, getTopicPath(topic), object{"title": "غيره", "body": ""}},
	})

	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeTopicLocked: 3}, codes)
}

func TestAdminActionsAreAudited(t *testing.T) {
	server, author, _ := startServer(t)
	admin, topic := server.CreateAdmin(t), createDiscussion(t, author)

	moderateTopic(t, admin, topic, object{"isPinned": true})
	moderateTopic(t, admin, topic, object{"isPinned": true, "isLocked": true})
	admin.RequireSuccess(t, http.MethodDelete, getReplyPath(insertReplies(t, server, author, topic, 1)[0]), nil)
	admin.RequireSuccess(t, http.MethodDelete, getTopicPath(topic), nil)

	require.ElementsMatch(t, []string{"topic_pinned", "topic_locked", "reply_deleted", "topic_deleted"},
		testserver.QueryValue[[]string](t, server, `SELECT array_agg(action) FROM audit_entries`))
}

func TestBlockHidesTopicAndItsThread(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	reply := createReply(t, server.CreateMember(t), topic, "رد")
	author.Block(t, reader)

	codes := sendConcurrently(t, []request{
		{reader, http.MethodGet, getTopicPath(topic), nil},
		{reader, http.MethodGet, getTopicPath(topic) + "/replies", nil},
		{reader, http.MethodPost, getTopicPath(topic) + "/replies", object{"body": "رد"}},
		{reader, http.MethodPut, getTopicPath(topic) + "/upvote", nil},
		{reader, http.MethodGet, getReplyPath(reply), nil},
	})

	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeNotFound: 5}, codes)
	require.Equal(t, api.ErrorCodeNotFound, reader.OpenSocket(t).SendCommand(t, "topic.join", "topic:"+topic.ID.String(), nil).Code)
}

func TestAccountDeletionErasesContentAndKeepsResults(t *testing.T) {
	server, author, reader := startServer(t)
	poll := createPoll(t, author)
	createDiscussion(t, reader)
	createReply(t, reader, poll, "رد")
	castVote(t, reader, poll, 0)

	reader.RequireSuccess(t, http.MethodDelete, "/me", nil)

	remaining := listTopics(t, author, "").Items
	require.Equal(t, getTopicIDs(poll), getTopicIDs(remaining...))
	require.Zero(t, remaining[0].ReplyCount)
	require.Equal(t, []int{1, 0}, getVotes(remaining[0]))
	require.Zero(t, testserver.QueryValue[int](t, server, `SELECT count(*) FROM poll_votes`))
}
