//go:build faults

package faults

import (
	"cmp"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

const initialCoins = 1_000_000

// traffic runs members' actions until it is stopped.
type traffic struct {
	cluster   *cluster
	isStopped atomic.Bool
	workers   sync.WaitGroup

	mutex sync.Mutex
	// acknowledged holds the request ids of gifts and the texts of messages.
	acknowledged map[string][]string
}

func newTraffic(t *testing.T, c *cluster) *traffic {
	t.Helper()
	running := &traffic{cluster: c, acknowledged: map[string][]string{}}
	t.Cleanup(running.stop)
	return running
}

func (r *traffic) stop() {
	r.isStopped.Store(true)
	r.workers.Wait()
}

func (r *traffic) repeat(interval time.Duration, act func(step int)) {
	r.workers.Go(func() {
		for step := 0; !r.isStopped.Load(); step++ {
			act(step)
			time.Sleep(interval)
		}
	})
}

// postUntilAcknowledged retries with the same key, on each server in turn, and records the key under kind.
func (r *traffic) postUntilAcknowledged(t *testing.T, member *api.Session, step int, kind, key, path string, body any) {
	for attempt := step; t.Context().Err() == nil; attempt++ {
		sender := r.cluster.getClient(member, attempt)
		sender.Header = http.Header{"Idempotency-Key": {key}}
		response, err := sender.Send(t.Context(), http.MethodPost, path, body)
		if err == nil && response.Status < http.StatusInternalServerError {
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", path, response.Body)
			r.mutex.Lock()
			r.acknowledged[kind] = append(r.acknowledged[kind], key)
			r.mutex.Unlock()
			return
		}
		time.Sleep(100 * time.Millisecond)
	}
}

func (r *traffic) countAcknowledged(kind string) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.acknowledged[kind])
}

func (r *traffic) sendGifts(t *testing.T, sender *api.Session, room api.Room) {
	r.repeat(20*time.Millisecond, func(step int) {
		input := api.GiftSendInput{RequestID: uuid.NewString(), GiftID: "dates", ReceiverID: room.OwnerID, ContextType: "room", ContextID: room.ID}
		r.postUntilAcknowledged(t, sender, step, "gifts", input.RequestID, "/gift-sends", input)
	})
}

func (r *traffic) sendMessages(t *testing.T, author *api.Session, notice api.NewsItem) {
	r.repeat(2*time.Second, func(step int) {
		key := uuid.NewString()
		r.postUntilAcknowledged(t, author, step, "messages", key, "/news/"+notice.ID.String()+"/condolences", api.ThreadMessageInput{Text: key})
	})
}

// roomView is the seats as one member's app shows them.
type roomView struct {
	*subscriber
	seats []api.RoomSeat
}

func (c *cluster) watchRoom(t *testing.T, member *api.Session, serverIndex int, room api.Room) *roomView {
	t.Helper()
	view := &roomView{}
	view.subscriber = c.subscribe(t, member, serverIndex, "room:"+room.ID.String(), func(message client.Message) {
		switch message.Type {
		case "snapshot":
			view.seats = decodePayload[api.RoomSnapshot](message).Seats
		case "seat.updated":
			if seat := decodePayload[api.RoomSeat](message); seat.Version > view.seats[seat.Index].Version {
				view.seats[seat.Index] = seat
			}
		}
	})
	waitUntil(t, "the member has joined the room", view.hasJoined)
	return view
}

func (v *roomView) listOccupants() (occupants []string) {
	v.runLocked(func() {
		for _, seat := range v.seats {
			occupants = append(occupants, cmp.Or(seat.UserID, &uuid.Nil).String())
		}
	})
	return occupants
}

func (r *traffic) changeSeats(owner, guest *roomView, guestID uuid.UUID, random *rand.Rand) {
	r.repeat(400*time.Millisecond, func(int) {
		switch random.IntN(3) {
		case 0:
			guest.trySend("seat.request", nil)
		case 1:
			owner.trySend("seat.accept", api.RoomMemberInput{UserID: guestID})
		default:
			guest.trySend("seat.leave", nil)
		}
	})
}

// tableView is a Baloot table as one player's app shows it.
type tableView struct {
	*subscriber
	state api.GameTableState
}

func (c *cluster) watchTable(t *testing.T, member *api.Session, serverIndex int, table api.GameTable) *tableView {
	t.Helper()
	view := &tableView{}
	view.subscriber = c.subscribe(t, member, serverIndex, "table:"+table.ID.String(), func(message client.Message) {
		if message.Type == "snapshot" || message.Type == "table.state" {
			if state := decodePayload[api.GameTableState](message); state.Version >= view.state.Version {
				view.state = state
			}
		}
	})
	waitUntil(t, "the player has joined the table", view.hasJoined)
	return view
}

func (v *tableView) getState() (state api.GameTableState) {
	v.runLocked(func() { state = v.state })
	return state
}

func (r *traffic) playCards(player *tableView, random *rand.Rand) {
	r.repeat(100*time.Millisecond, func(int) {
		state := player.getState()
		if state.Turn == nil || state.Turn.Seat != state.OwnSeat {
			return
		}
		view := decodePayload[api.BalootView](client.Message{Type: "view", Payload: state.View})
		var move any
		if len(view.LegalCards) > 0 {
			move = map[string]any{"type": "play", "card": view.LegalCards[random.IntN(len(view.LegalCards))]}
		} else {
			move = view.LegalCalls[random.IntN(len(view.LegalCalls))]
		}
		player.trySend("table.move", map[string]any{"moveCount": state.MoveCount, "move": move})
	})
}
