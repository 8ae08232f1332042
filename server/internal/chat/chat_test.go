package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// testChat is the chat of a voice room, which an author and a reader have joined.
type testChat struct {
	server                     *testserver.Server
	channel                    string
	author, reader             *testserver.Member
	authorSocket, readerSocket *testserver.Socket
}

func openChat(t *testing.T) testChat {
	t.Helper()
	server := testserver.Start(t)
	room := testserver.Post[api.Room](t, server.CreateMember(t), "/rooms", testserver.Object{"name": "مجلس", "visibility": "public", "seatCount": 4})
	chat := testChat{server: server, channel: "room:" + room.ID.String(), author: server.CreateMember(t), reader: server.CreateMember(t)}
	chat.authorSocket, chat.readerSocket = chat.author.OpenSocket(t), chat.reader.OpenSocket(t)
	chat.authorSocket.Join(t, chat.channel, nil)
	chat.readerSocket.Join(t, chat.channel, nil)
	return chat
}

func (c testChat) sendText(t *testing.T, text string) api.ErrorCode {
	t.Helper()
	return c.authorSocket.SendCommand(t, "chat.send", c.channel, api.ChatMessageInput{Text: text}).Code
}

func (c testChat) takeMessage(t *testing.T) api.ChatMessage {
	t.Helper()
	return testserver.Decode[api.ChatMessage](t, c.readerSocket.TakeEvent(t, "chat.message").Payload)
}

func (c testChat) getHistory(t *testing.T) []string {
	t.Helper()
	var texts []string
	for _, message := range testserver.Decode[api.RoomSnapshot](t, c.readerSocket.Join(t, c.channel, nil).Payload).Messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func TestMessageArrivesCleanedWithItsAuthor(t *testing.T) {
	t.Parallel()
	chat := openChat(t)

	chat.sendText(t, " مساكم\u202e الله\nبالخير ")

	message := chat.takeMessage(t)
	require.Equal(t, "مساكم الله بالخير", message.Text)
	require.Equal(t, chat.author.ID, message.Author.ID)
}

func TestMessageLengthIsLimitedTo200Graphemes(t *testing.T) {
	t.Parallel()
	chat := openChat(t)

	require.Empty(t, chat.sendText(t, strings.Repeat("مُ", 200)))
	require.Equal(t, api.ErrorCodeTextTooLong, chat.sendText(t, strings.Repeat("م", 201)))
	require.Equal(t, api.ErrorCodeTextRequired, chat.sendText(t, " "))
}

func TestRateLimitRefusesABurstAndThenExpires(t *testing.T) {
	t.Parallel()
	chat := openChat(t)
	var codes []api.ErrorCode

	for range 20 {
		codes = append(codes, chat.sendText(t, "هلا"))
	}
	chat.server.Advance(t, 10*time.Second)

	require.Contains(t, codes, api.ErrorCodeRateLimited)
	require.Empty(t, chat.sendText(t, "هلا"))
}

func TestBlockedWordIsRefused(t *testing.T) {
	t.Parallel()
	chat := openChat(t)
	chat.server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/blocked-words", testserver.Object{"word": "ممنوع"})

	require.Equal(t, api.ErrorCodeBlockedWord, chat.sendText(t, "كلام ممنوع"))
}

func TestSendingNeedsAJoin(t *testing.T) {
	t.Parallel()
	chat := openChat(t)
	chat.authorSocket.RequireCommand(t, "room.leave", chat.channel, nil)

	require.Equal(t, api.ErrorCodeNotJoined, chat.sendText(t, "هلا"))
}

func TestHistoryHoldsTheLatest30MessagesInOrder(t *testing.T) {
	t.Parallel()
	chat := openChat(t)

	for number := 1; number <= 32; number++ {
		if number%8 == 0 {
			chat.server.Clock.Advance(10 * time.Second)
		}
		chat.sendText(t, fmt.Sprint(number))
	}

	history := chat.getHistory(t)
	require.Len(t, history, 30)
	require.Equal(t, []string{"3", "32"}, []string{history[0], history[29]})
}

func TestBlockHidesLiveMessagesAndHistory(t *testing.T) {
	t.Parallel()
	chat := openChat(t)
	chat.reader.Block(t, chat.author)

	chat.sendText(t, "مخفية")
	chat.readerSocket.RequireCommand(t, "chat.send", chat.channel, api.ChatMessageInput{Text: "ظاهرة"})

	require.Equal(t, "ظاهرة", chat.takeMessage(t).Text)
	require.Equal(t, []string{"ظاهرة"}, chat.getHistory(t))
}

func TestUpheldReportDeletesTheMessage(t *testing.T) {
	t.Parallel()
	chat := openChat(t)
	chat.sendText(t, "إعلان")
	message := chat.takeMessage(t)
	report := testserver.Post[api.ResourceReference](t, chat.reader, "/reports",
		testserver.Object{"targetType": "chatMessage", "targetId": message.ID, "reason": "spam"})

	chat.server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/reports/"+report.ID.String()+"/uphold", nil)

	deleted := testserver.Decode[api.ResourceReference](t, chat.readerSocket.TakeEvent(t, "chat.deleted").Payload)
	require.Equal(t, message.ID, deleted.ID)
	require.Empty(t, chat.getHistory(t))
}
