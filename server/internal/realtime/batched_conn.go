package realtime

import (
	"bufio"
	"bytes"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"
)

var batchBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// batchedConn sends the frames written between startBatch and flush in one system call. In a busy
// room those calls are most of the server's work.
type batchedConn struct {
	net.Conn
	mutex sync.Mutex
	batch *bytes.Buffer
}

func (c *batchedConn) startBatch() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.batch, _ = batchBuffers.Get().(*bytes.Buffer)
}

func (c *batchedConn) Write(frame []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.batch != nil {
		return c.batch.Write(frame)
	}
	return c.writeWithTimeout(frame)
}

// SetWriteDeadline ignores the deadline that is set for each frame. Each system call has its own.
func (c *batchedConn) SetWriteDeadline(time.Time) error {
	return nil
}

func (c *batchedConn) writeWithTimeout(data []byte) (int, error) {
	if err := c.Conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, err
	}
	return c.Conn.Write(data)
}

func (c *batchedConn) flush() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.batch == nil {
		return nil
	}
	_, err := c.writeWithTimeout(c.batch.Bytes())
	c.batch.Reset()
	batchBuffers.Put(c.batch)
	c.batch = nil
	return err
}

// Close flushes first, since the batch may hold the close frame.
func (c *batchedConn) Close() error {
	return errors.Join(c.flush(), c.Conn.Close())
}

// batchingHijacker gives the upgrader a batchedConn in place of the plain connection.
type batchingHijacker struct {
	http.ResponseWriter
	conn *batchedConn
}

func (h batchingHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	plain, buffered, err := http.NewResponseController(h.ResponseWriter).Hijack()
	h.conn.Conn = plain
	return h.conn, buffered, err
}
