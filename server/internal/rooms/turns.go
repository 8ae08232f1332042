package rooms

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const finalVotingSeconds = 30

type contest struct {
	ID            uuid.UUID        `json:"id"`
	Phase         api.ContestPhase `json:"phase"`
	ContestantIDs []uuid.UUID      `json:"contestantIds"`
	VoteCounts    []int            `json:"voteCounts"`
	RoundCount    int              `json:"roundCount"`
	TurnSeconds   int              `json:"turnSeconds"`
	// TurnIndex counts turns across rounds.
	TurnIndex int `json:"turnIndex"`
}

func (c *contest) isRunning() bool {
	return c != nil && c.Phase != api.ContestPhaseFinished
}

func (c *contest) hasContestant(userID uuid.UUID) bool {
	return c != nil && slices.Contains(c.ContestantIDs, userID)
}

func (c *contest) getRound() int {
	return min(c.TurnIndex/len(c.ContestantIDs)+1, c.RoundCount)
}

func (c *contest) getWinnerIDs() []uuid.UUID {
	winnerIDs := []uuid.UUID{}
	highestCount := slices.Max(c.VoteCounts)
	if c.isRunning() || highestCount == 0 {
		return winnerIDs
	}
	for index, voteCount := range c.VoteCounts {
		if voteCount == highestCount {
			winnerIDs = append(winnerIDs, c.ContestantIDs[index])
		}
	}
	return winnerIDs
}

func newTurn(userID *uuid.UUID, durationSeconds int, now time.Time) *api.RoomTurn {
	endsAt := now.Add(time.Duration(durationSeconds) * time.Second)
	return &api.RoomTurn{UserID: userID, DurationSeconds: durationSeconds, EndsAt: endsAt}
}

func (r *room) isTurnOf(userID uuid.UUID) bool {
	return r.Turn != nil && r.Turn.UserID != nil && *r.Turn.UserID == userID
}

func (r *room) requireHostInMode(actorID uuid.UUID, mode api.RoomMode) error {
	if r.Mode != mode {
		return apperror.Conflict(api.ErrorCodeRoomModeMismatch, "room %s has mode %q, expected %q", r.ID, r.Mode, mode)
	}
	return r.requireHost(actorID)
}

func (r *room) requireNoRunningContest() error {
	if r.Contest.isRunning() {
		return apperror.Conflict(api.ErrorCodeContestInProgress, "contest %s is running", r.Contest.ID)
	}
	return nil
}

func (r *room) startDiscussionTurn(actorID uuid.UUID, input api.RoomTurnInput, now time.Time) error {
	if err := r.requireHostInMode(actorID, api.RoomModeDiscussion); err != nil {
		return err
	}
	if _, err := r.requireSeat(input.UserID); err != nil {
		return err
	}
	r.Turn = newTurn(&input.UserID, input.DurationSeconds, now)
	return nil
}

// endTurn lets a host, or the member whose turn it is, end the turn early.
func (r *room) endTurn(actorID uuid.UUID, now time.Time) error {
	if !r.isTurnOf(actorID) {
		if err := r.requireHost(actorID); err != nil {
			return err
		}
	}
	r.advanceTurn(now)
	return nil
}

// advanceTurn ends the running timer. A contest then goes on to the next contestant who is still
// seated, from the last turn to the final voting period, and from there to its result.
func (r *room) advanceTurn(now time.Time) {
	r.Turn = nil
	contest := r.Contest
	if !contest.isRunning() {
		return
	}
	if contest.Phase == api.ContestPhaseVoting {
		contest.Phase = api.ContestPhaseFinished
		return
	}
	contestantCount := len(contest.ContestantIDs)
	for contest.TurnIndex++; contest.TurnIndex < contestantCount*contest.RoundCount; contest.TurnIndex++ {
		if userID := contest.ContestantIDs[contest.TurnIndex%contestantCount]; r.findSeat(userID) != nil {
			r.Turn = newTurn(&userID, contest.TurnSeconds, now)
			return
		}
	}
	contest.Phase = api.ContestPhaseVoting
	r.Turn = newTurn(nil, finalVotingSeconds, now)
}

func (r *room) startContest(actorID uuid.UUID, input api.ContestInput, now time.Time) error {
	if err := r.requireHostInMode(actorID, api.RoomModeContest); err != nil {
		return err
	}
	if err := r.requireNoRunningContest(); err != nil {
		return err
	}
	for _, userID := range input.ContestantIds {
		if _, err := r.requireSeat(userID); err != nil {
			return err
		}
	}
	r.Contest = &contest{
		ID:            uuid.New(),
		Phase:         api.ContestPhaseTurns,
		ContestantIDs: input.ContestantIds,
		VoteCounts:    make([]int, len(input.ContestantIds)),
		RoundCount:    input.RoundCount,
		TurnSeconds:   input.TurnSeconds,
	}
	r.Turn = newTurn(&input.ContestantIds[0], input.TurnSeconds, now)
	return nil
}

func (r *room) clearContest(actorID uuid.UUID) error {
	if err := r.requireHostInMode(actorID, api.RoomModeContest); err != nil {
		return err
	}
	r.Contest, r.Turn = nil, nil
	return nil
}

// countVote leaves the rule of one vote a member to the primary key of contest_votes.
func (r *room) countVote(voterID, contestantID uuid.UUID) error {
	if !r.Contest.isRunning() || !r.Contest.hasContestant(contestantID) {
		return apperror.Conflict(api.ErrorCodeContestNotOpen, "user %s is in no running contest of room %s", contestantID, r.ID)
	}
	if r.Contest.hasContestant(voterID) {
		return apperror.Forbidden(api.ErrorCodeContestantCannotVote, "user %s competes in contest %s", voterID, r.Contest.ID)
	}
	r.Contest.VoteCounts[slices.Index(r.Contest.ContestantIDs, contestantID)]++
	return nil
}
