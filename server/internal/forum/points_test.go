package forum_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestContentAndUpvotesEarnPoints(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	reply := createReply(t, reader, topic, "رد")

	addUpvote(t, reader, getTopicPath(topic))
	addUpvote(t, author, getReplyPath(reply))

	require.Equal(t, []int{3, 2}, []int{getReputation(t, author), getReputation(t, reader)})
}

func TestOwnContentCannotBeUpvoted(t *testing.T) {
	_, author, _ := startServer(t)
	topic := createDiscussion(t, author)

	for _, path := range []string{getTopicPath(topic), getReplyPath(createReply(t, author, topic, "رد"))} {
		require.Equal(t, api.ErrorCodeOwnUpvote, author.Request(t, http.MethodPut, path+"/upvote", nil).ErrorCode)
	}
}

func TestWithdrawnUpvoteTakesItsPointBackOnce(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	addUpvote(t, reader, getTopicPath(topic))

	for range 2 {
		reader.RequireSuccess(t, http.MethodDelete, getTopicPath(topic)+"/upvote", nil)
	}

	require.Equal(t, 2, getReputation(t, author))
	require.Zero(t, getTopic(t, reader, topic).Score)
}

func TestDeletedTopicTakesBackPointsOfWholeThread(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	addUpvote(t, reader, getTopicPath(topic))
	addUpvote(t, author, getReplyPath(createReply(t, reader, topic, "رد")))
	reader.RequireSuccess(t, http.MethodDelete, getReplyPath(createReply(t, reader, topic, "محذوف")), nil)

	author.RequireSuccess(t, http.MethodDelete, getTopicPath(topic), nil)

	require.Equal(t, []int{0, 0}, []int{getReputation(t, author), getReputation(t, reader)})
}

func TestUpheldReportRemovesContentAndCostsFivePoints(t *testing.T) {
	server, author, reader := startServer(t)
	admin, topic := server.CreateAdmin(t), createDiscussion(t, author)
	reply := createReply(t, author, createDiscussion(t, reader), "رد")

	for targetType, targetID := range map[string]uuid.UUID{"topic": topic.ID, "reply": reply.ID} {
		report := testserver.Post[api.ResourceReference](t, reader, "/reports", object{"targetType": targetType, "targetId": targetID, "reason": "spam"})
		admin.RequireSuccess(t, http.MethodPost, fmt.Sprintf("/admin/reports/%s/uphold", report.ID), nil)
	}

	require.Equal(t, -10, getReputation(t, author))
	require.Equal(t, http.StatusNotFound, reader.Request(t, http.MethodGet, getReplyPath(reply), nil).Status)
}

func TestHistoryListsOwnEventsNewestFirst(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	reply := createReply(t, reader, topic, "رد")
	addUpvote(t, author, getReplyPath(reply))

	events := testserver.Get[api.ReputationEventPage](t, reader, "/me/reputation-events").Items

	require.Len(t, events, 2)
	require.Equal(t, api.ReputationEvent{
		ID: events[0].ID, CreatedAt: events[0].CreatedAt,
		Reason: api.ReputationReasonUpvoteReceived, Points: 1, TopicID: &topic.ID, TopicTitle: &topic.Title, ReplyID: &reply.ID,
	}, events[0])
}

func TestConcurrentUpvotesCountOnceEach(t *testing.T) {
	server, author, reader := startServer(t)
	topic := createDiscussion(t, author)
	reply := createReply(t, author, topic, "رد")
	var requests []request
	for _, voter := range createMembers(t, server, 10) {
		for _, path := range slices.Repeat([]string{getTopicPath(topic), getReplyPath(reply)}, 3) {
			requests = append(requests, request{voter, http.MethodPut, path + "/upvote", nil})
		}
	}

	require.Equal(t, map[api.ErrorCode]int{"": 60}, sendConcurrently(t, requests))

	require.Equal(t, 10, getTopic(t, reader, topic).Score)
	require.Equal(t, 10, listReplies(t, reader, topic, "").Items[0].Upvotes)
	require.Equal(t, 2+1+20, getReputation(t, author))
}

func TestReputationEqualsItsEventsAfterConcurrentChanges(t *testing.T) {
	server, _, _ := startServer(t)
	members := createMembers(t, server, 6)
	var requests []request
	for index, owner := range members {
		topic := createDiscussion(t, owner)
		replier := members[(index+1)%len(members)]
		reply := createReply(t, replier, topic, "رد")
		for _, actor := range members {
			requests = append(requests,
				request{actor, http.MethodPut, getTopicPath(topic) + "/upvote", nil},
				request{actor, http.MethodDelete, getTopicPath(topic) + "/upvote", nil},
				request{actor, http.MethodPut, getReplyPath(reply) + "/upvote", nil},
				request{actor, http.MethodPost, getTopicPath(topic) + "/replies", object{"body": "رد"}})
		}
		if index%2 == 0 {
			requests = append(requests, request{owner, http.MethodDelete, getTopicPath(topic), nil})
		} else {
			requests = append(requests, request{replier, http.MethodDelete, getReplyPath(reply), nil})
		}
	}

	require.NotContains(t, sendConcurrently(t, requests), api.ErrorCodeInternalError)

	for _, m := range members {
		eventSum := testserver.QueryValue[int](t, server, `SELECT sum(points) FROM reputation_events WHERE user_id = $1`, m.ID)
		contentSum := testserver.QueryValue[int](t, server, `
			SELECT (SELECT coalesce(sum(2 + score), 0) FROM topics WHERE author_id = $1)
				+ (SELECT coalesce(sum(1 + upvotes), 0) FROM replies WHERE user_id = $1)`, m.ID)
		require.Equal(t, []int{eventSum, eventSum}, []int{getReputation(t, m), contentSum})
	}
}
