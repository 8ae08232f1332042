package realtime

import (
	"context"
	"net/http"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
)

const (
	// Subprotocol is offered by the client beside "bearer.<token>", which keeps the token out of the URL.
	Subprotocol = "ezwa.v1"
	// closeSessionRevoked tells the app not to reconnect with the same token.
	closeSessionRevoked = 4401
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{Subprotocol},
	ReadBufferSize:  512,
	WriteBufferPool: &sync.Pool{},
	// The token is not a cookie, so a page of another origin cannot borrow it.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeSocket upgrades the request of an active member.
func (h *Hub) ServeSocket(w http.ResponseWriter, r *http.Request) error {
	viewer, err := h.sessions.Authenticate(r.Context(), findToken(r))
	if err != nil {
		return err
	}
	if err := viewer.RequireActive(); err != nil {
		return err
	}
	if !websocket.IsWebSocketUpgrade(r) {
		return apperror.BadRequest("GET /ws needs a WebSocket handshake")
	}
	transport := &batchedConn{}
	socket, err := upgrader.Upgrade(batchingHijacker{ResponseWriter: w, conn: transport}, r, nil)
	if err != nil {
		// Upgrade has already answered.
		h.logger.DebugContext(r.Context(), "WebSocket handshake failed", "error", err)
		return nil
	}
	h.openConnection(r.Context(), &connection{
		hub: h, socket: socket, transport: transport, id: uuid.New(), userID: viewer.UserID, sessionID: viewer.SessionID,
	})
	return nil
}

func findToken(r *http.Request) string {
	for _, offered := range websocket.Subprotocols(r) {
		if token, isToken := strings.CutPrefix(offered, "bearer."); isToken {
			return token
		}
	}
	return ""
}

func (h *Hub) openConnection(ctx context.Context, opened *connection) {
	h.openSockets.Add(1)
	// The blocks are read after the connection is listed, so that none made meanwhile is missed.
	h.connections.add(opened.userID, opened)
	hiddenIDs, err := database.QueryRows(ctx, h.db, pgx.RowTo[uuid.UUID], `
		SELECT blocked_id FROM blocks WHERE blocker_id = $1
		UNION SELECT blocker_id FROM blocks WHERE blocked_id = $1`, opened.userID)
	if err != nil || h.isStopping.Load() {
		opened.close(websocket.CloseTryAgainLater)
	}
	for _, hiddenID := range hiddenIDs {
		opened.setHidden(hiddenID, true)
	}
	// Returning from the handler frees the HTTP server's goroutine and buffers.
	go opened.readMessages()
}
