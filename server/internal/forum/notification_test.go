package forum_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
)

func TestReplyNotifiesTopicAuthorWithItsID(t *testing.T) {
	_, author, reader := startServer(t)
	topic := createDiscussion(t, author)

	reply := createReply(t, reader, topic, "تم")

	notifications := author.ListNotifications(t)
	require.Len(t, notifications, 1)
	require.Equal(t, []any{api.TargetTypeTopic, topic.ID, reply.ID}, []any{notifications[0].TargetType, notifications[0].TargetID, *notifications[0].ItemID})
}

func TestQuoteNotifiesQuotedMemberAndAuthor(t *testing.T) {
	server, author, reader := startServer(t)
	quoted := createReply(t, reader, createDiscussion(t, author), "رد")

	quoteReply(t, server.CreateMember(t), quoted)

	require.Equal(t, "reply_quoted", reader.ListNotifications(t)[0].Type)
	require.Len(t, author.ListNotifications(t), 2)
}

func TestQuotedAuthorIsNotifiedOnce(t *testing.T) {
	_, author, reader := startServer(t)
	ownReply := createReply(t, author, createDiscussion(t, author), "توضيح")

	quoteReply(t, reader, ownReply)

	require.Len(t, author.ListNotifications(t), 1)
}

func TestEditedReplyCorrectsItsNotification(t *testing.T) {
	_, author, reader := startServer(t)
	reply := createReply(t, reader, createDiscussion(t, author), "الخميس")

	reader.RequireSuccess(t, http.MethodPut, getReplyPath(reply), object{"body": "الجمعة"})

	require.Equal(t, "الجمعة", author.ListNotifications(t)[0].Body)
}

func TestDeletedReplyWithdrawsItsNotification(t *testing.T) {
	_, author, reader := startServer(t)
	reply := createReply(t, reader, createDiscussion(t, author), "رد")

	reader.RequireSuccess(t, http.MethodDelete, getReplyPath(reply), nil)

	require.Empty(t, author.ListNotifications(t))
}

func TestBidiOverrideInNameCannotReverseNotification(t *testing.T) {
	server, author, _ := startServer(t)
	topic := createDiscussion(t, author)
	for _, name := range []string{"زائر\u202Dabc", "زائر\u202Eabc"} {
		replier := server.CreateMember(t)
		replier.RequireSuccess(t, http.MethodPatch, "/me", object{"displayName": name})

		createReply(t, replier, topic, "رد")

		require.Equal(t, "ردّ جديد من \u2068زائرabc\u2069 على موضوعك", author.ListNotifications(t)[0].Title)
	}
}
