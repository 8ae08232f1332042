package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	pingInterval = 3 * time.Second
	// pingsPerHeartbeat spaces the text heartbeat, by which JavaScript notices a dead connection.
	pingsPerHeartbeat = 5
	readTimeout       = 8 * time.Second
	writeTimeout      = 8 * time.Second
	maxMessageBytes   = 16 << 10
	maxWaitingFrames  = 4096
	maxWaitingTasks   = 128
)

var heartbeatFrame = []byte(`{"type":"heartbeat"}`)

// connection is one socket. Its commands run one at a time, in order.
type connection struct {
	hub       *Hub
	socket    *websocket.Conn
	transport *batchedConn
	id        uuid.UUID
	userID    uuid.UUID
	sessionID uuid.UUID

	// frames holds text frames. A nil frame is a ping.
	frames      serialQueue[[]byte]
	tasks       serialQueue[func()]
	isClosed    atomic.Bool
	lastFrameAt atomic.Int64
	// subscriptions is used by tasks only.
	subscriptions []*subscription

	hiddenMutex sync.RWMutex
	hiddenIDs   map[uuid.UUID]bool
}

func (c *connection) readMessages() {
	c.socket.SetReadLimit(maxMessageBytes)
	c.socket.SetPongHandler(func(string) error { return c.recordFrame() })
	for c.recordFrame() == nil {
		_, data, err := c.socket.ReadMessage()
		if err != nil {
			break
		}
		if c.runTask(func() { c.handleMessage(data) }) > maxWaitingTasks {
			break
		}
	}
	c.close(websocket.CloseGoingAway)
	c.hub.connections.remove(c.userID, c)
	c.runTask(func() {
		defer c.hub.openSockets.Done()
		for len(c.subscriptions) > 0 {
			c.removeSubscription(c.subscriptions[0], false)
		}
	})
}

func (c *connection) recordFrame() error {
	now := time.Now()
	c.lastFrameAt.Store(now.UnixNano())
	return c.socket.SetReadDeadline(now.Add(readTimeout))
}

// runTask runs task after the connection's earlier tasks, and returns how many are waiting.
func (c *connection) runTask(task func()) int {
	waitingCount, shouldStart := c.tasks.push(task)
	if shouldStart {
		go func() {
			for batch := c.tasks.takeBatch(); batch != nil; batch = c.tasks.takeBatch() {
				for _, task := range batch {
					task()
				}
			}
		}()
	}
	return waitingCount
}

func (c *connection) sendMessage(message serverMessage) {
	frame, err := json.Marshal(message)
	if err != nil {
		c.hub.logger.Error("message not encoded", "type", message.Type, "error", err)
		c.close(websocket.CloseInternalServerErr)
		return
	}
	c.sendFrame(frame)
}

// sendFrame never blocks: a client that reads too slowly is disconnected.
func (c *connection) sendFrame(frame []byte) {
	if c.isClosed.Load() {
		return
	}
	waitingCount, shouldStart := c.frames.push(frame)
	if shouldStart {
		go c.writeFrames()
	}
	if waitingCount > maxWaitingFrames {
		c.close(websocket.CloseTryAgainLater)
	}
}

func (c *connection) writeFrames() {
	for batch := c.frames.takeBatch(); batch != nil; batch = c.frames.takeBatch() {
		if err := c.writeBatch(batch); err != nil {
			c.close(websocket.CloseGoingAway)
		}
	}
}

func (c *connection) writeBatch(batch [][]byte) error {
	c.transport.startBatch()
	for _, frame := range batch {
		messageType := websocket.TextMessage
		if frame == nil {
			messageType = websocket.PingMessage
		}
		if err := c.socket.WriteMessage(messageType, frame); err != nil {
			return errors.Join(err, c.transport.flush())
		}
	}
	return c.transport.flush()
}

// close stops delivery at once, and ends the socket in the background.
func (c *connection) close(code int) {
	if c.isClosed.Swap(true) {
		return
	}
	go func() {
		err := c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
		if err := errors.Join(err, c.socket.Close()); err != nil {
			c.hub.logger.Debug("socket closed uncleanly", "error", err)
		}
	}()
}

func (c *connection) setHidden(userID uuid.UUID, isHidden bool) {
	c.hiddenMutex.Lock()
	defer c.hiddenMutex.Unlock()
	if c.hiddenIDs == nil {
		c.hiddenIDs = map[uuid.UUID]bool{}
	}
	c.hiddenIDs[userID] = isHidden
}

func (c *connection) canReceive(event *delivery) bool {
	if event.RecipientID != uuid.Nil && event.RecipientID != c.userID {
		return false
	}
	c.hiddenMutex.RLock()
	defer c.hiddenMutex.RUnlock()
	return !c.hiddenIDs[event.AuthorID]
}

// pingConnections uses ping frames because Android pauses JavaScript timers in the background.
func (h *Hub) pingConnections(ctx context.Context) {
	for pingCount := 1; ; pingCount++ {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pingInterval):
		}
		for _, socket := range h.connections.listAll() {
			socket.sendFrame(nil)
			if pingCount%pingsPerHeartbeat == 0 {
				socket.sendFrame(heartbeatFrame)
			}
		}
	}
}
