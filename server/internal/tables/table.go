package tables

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/member"
)

// seat is empty when it has neither a member nor a bot. With both, the bot plays until the member rejoins.
type seat struct {
	userID *uuid.UUID
	member *member.Row
	isBot  bool
	// disconnectedAt is nil while the member has a socket in the table's channel.
	disconnectedAt    *time.Time
	isMicrophoneOn    bool
	winCount          int
	isReadyForRematch bool
}

func (s seat) isEmpty() bool     { return s.userID == nil && !s.isBot }
func (s seat) hasMember() bool   { return s.userID != nil }
func (s seat) isConnected() bool { return s.userID != nil && s.disconnectedAt == nil }

// table is a game table in memory. Its methods apply the table's rules and do no I/O.
type table struct {
	id             uuid.UUID
	game           api.TableGame
	hostID         uuid.UUID
	inviteCode     string
	visibility     api.GameTableVisibility
	status         api.GameTableStatus
	botLevel       api.GameBotLevel
	removedUserIDs []uuid.UUID
	score          []int
	winnerSeats    []int
	version        int64
	matchIndex     int
	moveCount      int
	// match is nil in the lobby.
	match        game.Match
	turnStartsAt time.Time
	movedAt      time.Time
	createdAt    time.Time
	seats        []seat
}

// findSeat returns the index of userID's seat, or -1.
func (t *table) findSeat(userID uuid.UUID) int {
	return slices.IndexFunc(t.seats, func(s seat) bool { return s.hasMember() && *s.userID == userID })
}

func (t *table) listMemberIDs() []uuid.UUID {
	var userIDs []uuid.UUID
	for _, s := range t.seats {
		if s.hasMember() {
			userIDs = append(userIDs, *s.userID)
		}
	}
	return userIDs
}

func (t *table) requireStatus(expected api.GameTableStatus) error {
	if t.status != expected {
		return apperror.Conflict(api.ErrorCodeTableWrongStatus, "table %s has status %q; expected %q", t.id, t.status, expected)
	}
	return nil
}

// requireLobbyHost refuses unless the table is waiting and the member in seatIndex is its host.
func (t *table) requireLobbyHost(seatIndex int) error {
	if t.findSeat(t.hostID) != seatIndex {
		return apperror.Forbidden(api.ErrorCodeForbidden, "seat %d is not the host of table %s", seatIndex, t.id)
	}
	return t.requireStatus(api.GameTableStatusWaiting)
}

func (t *table) requireSeatIndex(seatIndex int) error {
	if seatIndex < 0 || seatIndex >= len(t.seats) {
		return apperror.BadRequest("seat is %d; expected 0 to %d", seatIndex, len(t.seats)-1)
	}
	return nil
}

func (t *table) requireEmptySeat(seatIndex int) error {
	if err := t.requireSeatIndex(seatIndex); err != nil {
		return err
	}
	if !t.seats[seatIndex].isEmpty() {
		return apperror.Conflict(api.ErrorCodeTableSeatTaken, "seat %d of table %s is taken", seatIndex, t.id)
	}
	return nil
}

// seatMember gives userID an empty seat, or else a bot's. Nobody joins during a match, because a player
// who left and took another seat would have seen two hands.
func (t *table) seatMember(userID uuid.UUID, now time.Time) error {
	if slices.Contains(t.removedUserIDs, userID) {
		return apperror.Forbidden(api.ErrorCodeTableRemoved, "the host removed user %s from table %s", userID, t.id)
	}
	seatIndex := slices.IndexFunc(t.seats, seat.isEmpty)
	if seatIndex < 0 {
		seatIndex = slices.IndexFunc(t.seats, func(s seat) bool { return !s.hasMember() })
	}
	if seatIndex < 0 || t.status == api.GameTableStatusPlaying {
		return apperror.Conflict(api.ErrorCodeTableFull, "table %s has no seat to take", t.id)
	}
	t.seats[seatIndex] = seat{userID: &userID, disconnectedAt: &now}
	return nil
}

// vacateSeat empties a seat in the lobby and gives it to a bot afterwards. A departing host is replaced.
func (t *table) vacateSeat(seatIndex int) {
	t.seats[seatIndex] = seat{isBot: t.status != api.GameTableStatusWaiting}
	if memberIDs := t.listMemberIDs(); len(memberIDs) > 0 && t.findSeat(t.hostID) < 0 {
		t.hostID = memberIDs[0]
	}
}

func (t *table) changeSeat(fromIndex, toIndex int) error {
	if err := t.requireStatus(api.GameTableStatusWaiting); err != nil {
		return err
	}
	if err := t.requireEmptySeat(toIndex); err != nil {
		return err
	}
	t.seats[fromIndex], t.seats[toIndex] = seat{}, t.seats[fromIndex]
	return nil
}

func (t *table) addBot(actorIndex, seatIndex int) error {
	if err := t.requireLobbyHost(actorIndex); err != nil {
		return err
	}
	if err := t.requireEmptySeat(seatIndex); err != nil {
		return err
	}
	t.seats[seatIndex].isBot = true
	return nil
}

// clearSeat removes a bot, or a member, who then cannot return.
func (t *table) clearSeat(actorIndex, seatIndex int) error {
	if err := t.requireLobbyHost(actorIndex); err != nil {
		return err
	}
	if err := t.requireSeatIndex(seatIndex); err != nil {
		return err
	}
	if userID := t.seats[seatIndex].userID; userID != nil && seatIndex != actorIndex {
		t.removedUserIDs = append(t.removedUserIDs, *userID)
	}
	t.vacateSeat(seatIndex)
	return nil
}
