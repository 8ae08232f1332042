package forum_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

type (
	member = testserver.Member
	object = testserver.Object
)

func TestMain(m *testing.M) { testserver.Main(m) }

// startServer returns a server with two members.
func startServer(t *testing.T) (server *testserver.Server, author, reader *member) {
	t.Helper()
	t.Parallel()
	server = testserver.Start(t)
	return server, server.CreateMember(t, testserver.WithName("ماجد")), server.CreateMember(t, testserver.WithName("نورة"))
}

func createMembers(t *testing.T, server *testserver.Server, count int) []*member {
	t.Helper()
	members := make([]*member, count)
	for index := range members {
		members[index] = server.CreateMember(t)
	}
	return members
}

func getTopicPath(topic api.Topic) string { return "/topics/" + topic.ID.String() }
func getReplyPath(reply api.Reply) string { return "/replies/" + reply.ID.String() }

func createTopic(t *testing.T, author *member, input object) api.Topic {
	t.Helper()
	return testserver.Post[api.Topic](t, author, "/topics", input)
}

func createDiscussion(t *testing.T, author *member) api.Topic {
	t.Helper()
	return createTopic(t, author, object{"kind": "discussion", "title": "مجلس الجمعة", "body": "وش رايكم؟"})
}

func createDiscussions(t *testing.T, author *member, count int) []api.Topic {
	t.Helper()
	topics := make([]api.Topic, count)
	for index := range topics {
		topics[index] = createDiscussion(t, author)
	}
	return topics
}

func getTopic(t *testing.T, viewer *member, topic api.Topic) api.Topic {
	t.Helper()
	return testserver.Get[api.Topic](t, viewer, getTopicPath(topic))
}

func listTopics(t *testing.T, viewer *member, query string) api.TopicPage {
	t.Helper()
	return testserver.Get[api.TopicPage](t, viewer, "/topics?"+query)
}

func getTopicIDs(topics ...api.Topic) []uuid.UUID {
	ids := make([]uuid.UUID, len(topics))
	for index, topic := range topics {
		ids[index] = topic.ID
	}
	return ids
}

func createReply(t *testing.T, author *member, topic api.Topic, body string) api.Reply {
	t.Helper()
	return testserver.Post[api.Reply](t, author, getTopicPath(topic)+"/replies", object{"body": body})
}

func quoteReply(t *testing.T, author *member, quoted api.Reply) api.Reply {
	t.Helper()
	return testserver.Post[api.Reply](t, author, fmt.Sprintf("/topics/%s/replies", quoted.TopicID), object{"body": "صدقت", "quotedReplyId": quoted.ID})
}

func listReplies(t *testing.T, viewer *member, topic api.Topic, query string) api.ReplyPage {
	t.Helper()
	return testserver.Get[api.ReplyPage](t, viewer, getTopicPath(topic)+"/replies?"+query)
}

func addUpvote(t *testing.T, voter *member, contentPath string) {
	t.Helper()
	voter.RequireSuccess(t, http.MethodPut, contentPath+"/upvote", nil)
}

func moderateTopic(t *testing.T, admin *member, topic api.Topic, change object) {
	t.Helper()
	admin.RequireSuccess(t, http.MethodPatch, "/admin"+getTopicPath(topic), change)
}

func getReputation(t *testing.T, viewer *member) int {
	t.Helper()
	return testserver.Get[api.User](t, viewer, "/me").Reputation
}

type request struct {
	sender       *member
	method, path string
	body         any
}

// sendConcurrently sends all requests at once, and counts the responses by error code. "" is success.
func sendConcurrently(t *testing.T, requests []request) map[api.ErrorCode]int {
	t.Helper()
	codes, errs := make([]api.ErrorCode, len(requests)), make([]error, len(requests))
	var senders sync.WaitGroup
	for index, r := range requests {
		senders.Go(func() {
			response, err := r.sender.Send(t.Context(), r.method, r.path, r.body)
			codes[index], errs[index] = response.ErrorCode, err
		})
	}
	senders.Wait()
	counts := map[api.ErrorCode]int{}
	for index, code := range codes {
		require.NoError(t, errs[index])
		counts[code]++
	}
	return counts
}
