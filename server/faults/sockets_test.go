//go:build faults

package faults

import (
	"net"
	"os"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

const crowdSize = 5000

func TestCrowdRecoversAfterItsServerIsKilled(t *testing.T) {
	c := startCluster(t)
	members := c.createMembers(t, 100, api.RoleAdmin)
	var receivedCount atomic.Int32
	crowd := make([]*subscriber, crowdSize)
	for index := range crowd {
		crowd[index] = c.subscribe(t, members[index%len(members)], 1, "feed", func(message client.Message) {
			if message.Type == "news.changed" {
				receivedCount.Add(1)
			}
		})
	}
	isAway := func(member *subscriber) bool { return !member.hasJoined() }
	waitUntil(t, "the crowd has joined", func() bool { return !slices.ContainsFunc(crowd, isAway) })

	c.servers[1].stopWith(t, os.Kill)
	c.publishCondolence(t, members[0])

	waitUntil(t, "everyone has the notice", func() bool { return receivedCount.Load() >= crowdSize && !slices.ContainsFunc(crowd, isAway) })
	require.EqualValues(t, crowdSize, receivedCount.Load())
}

func TestClientThatNeverReadsDelaysNobody(t *testing.T) {
	const messageCount = 400
	c := startCluster(t)
	members := c.createMembers(t, messageCount/8, api.RoleMember)
	room := c.createRoom(t, members[0])
	channel := "room:" + room.ID.String()
	stalled, err := c.getClient(members[0], 0).Dial(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, stalled.Close()) })
	require.NoError(t, stalled.NetConn().(*net.TCPConn).SetReadBuffer(1))
	require.NoError(t, stalled.WriteJSON(client.Command{Type: "room.join", Channel: channel}))
	var receivedCount atomic.Int32
	reader := c.subscribe(t, members[1], 0, channel, func(message client.Message) {
		if message.Type == "chat.message" {
			receivedCount.Add(1)
		}
	})
	waitUntil(t, "the reader has joined", reader.hasJoined)

	for _, member := range members {
		sender := c.watchRoom(t, member, 0, room)
		for range messageCount / len(members) {
			sender.trySend("chat.send", api.ChatMessageInput{Text: strings.Repeat("👨‍👩‍👧‍👦", 150)})
		}
	}

	waitUntil(t, "the reader has every message", func() bool { return receivedCount.Load() == messageCount })
}
