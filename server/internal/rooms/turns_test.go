package rooms_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

const turnDuration = time.Minute

type testContest struct {
	*testRoom
	first, second *attendee
}

func startContest(t *testing.T, roundCount int) testContest {
	t.Helper()
	room := openRoom(t, testserver.Start(t), object{"mode": "contest"})
	contest := testContest{testRoom: room, first: room.addSpeaker(t, 1), second: room.addSpeaker(t, 2)}
	room.owner.run(t, "contest.start", object{
		"contestantIds": []uuid.UUID{contest.first.ID, contest.second.ID}, "roundCount": roundCount, "turnSeconds": turnDuration.Seconds(),
	})
	return contest
}

// finish lets both turns of a one-round contest and its voting period expire.
func (c testContest) finish(t *testing.T) api.Contest {
	t.Helper()
	for range 3 {
		c.server.Advance(t, turnDuration)
	}
	return *c.owner.getSnapshot(t).Details.Contest
}

func startDiscussionTurn(t *testing.T) (room *testRoom, speaker *attendee) {
	t.Helper()
	room = openRoom(t, testserver.Start(t), object{"mode": "discussion"})
	room.owner.run(t, "seat.take", nil)
	speaker = room.addSpeaker(t, 1)
	room.addSpeaker(t, 2)
	room.owner.run(t, "turn.start", object{"userId": speaker.ID, "durationSeconds": turnDuration.Seconds()})
	return room, speaker
}

func TestDiscussionTurnSilencesOtherSpeakersButNotHosts(t *testing.T) {
	t.Parallel()
	room, _ := startDiscussionTurn(t)

	seats := room.owner.getSnapshot(t).Seats

	require.Equal(t, []bool{true, true, false}, []bool{seats[0].CanSpeak, seats[1].CanSpeak, seats[2].CanSpeak})
}

func TestDiscussionTurnEndsWhenItsTimerExpires(t *testing.T) {
	t.Parallel()
	room, _ := startDiscussionTurn(t)

	room.server.Advance(t, turnDuration)

	require.True(t, room.getSeat(t, 2).CanSpeak)
}

func TestSpeakerEndsTheirOwnTurn(t *testing.T) {
	t.Parallel()
	room, speaker := startDiscussionTurn(t)

	speaker.run(t, "turn.end", nil)

	require.Nil(t, room.owner.getSnapshot(t).Details.Turn)
}

func TestTurnNeedsDiscussionMode(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	code := room.owner.try(t, "turn.start", object{"userId": speaker.ID, "durationSeconds": 60})

	require.Equal(t, api.ErrorCodeRoomModeMismatch, code)
}

func TestPinnedSubjectReachesANewcomer(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)

	room.owner.run(t, "room.update", object{"subject": " علوم الربيع "})

	require.Equal(t, "علوم الربيع", room.addListener(t).getSnapshot(t).Details.Subject)
}

func TestContestAlternatesTurnsAcrossRounds(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 2)
	var speakerIDs []uuid.UUID
	var rounds []int

	for range 4 {
		details := contest.owner.getSnapshot(t).Details
		speakerIDs, rounds = append(speakerIDs, *details.Turn.UserID), append(rounds, details.Contest.Round)
		contest.server.Advance(t, turnDuration)
	}

	require.Equal(t, []uuid.UUID{contest.first.ID, contest.second.ID, contest.first.ID, contest.second.ID}, speakerIDs)
	require.Equal(t, []int{1, 1, 2, 2}, rounds)
	require.Equal(t, api.ContestPhaseVoting, contest.owner.getSnapshot(t).Details.Contest.Phase)
}

func TestContestantIsSilentUntilTheirTurn(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)

	require.True(t, contest.getSeat(t, 1).CanSpeak)
	require.False(t, contest.getSeat(t, 2).CanSpeak)
}

func TestContestSkipsAContestantWhoLeftTheSeat(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 2)

	contest.first.run(t, "seat.leave", nil)
	contest.server.Advance(t, turnDuration)

	require.Equal(t, &contest.second.ID, contest.owner.getSnapshot(t).Details.Turn.UserID)
}

func TestContestAnnouncesTheContestantWithMostVotes(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)
	for _, chosen := range []*attendee{contest.second, contest.first, contest.second} {
		contest.addListener(t).run(t, "contest.vote", createTarget(chosen))
	}

	result := contest.finish(t)

	require.Equal(t, []int{1, 2}, result.VoteCounts)
	require.Equal(t, []uuid.UUID{contest.second.ID}, result.WinnerIds)
}

func TestContestTieHasBothWinners(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)
	contest.addListener(t).run(t, "contest.vote", createTarget(contest.first))
	contest.addListener(t).run(t, "contest.vote", createTarget(contest.second))

	require.Len(t, contest.finish(t).WinnerIds, 2)
}

func TestContestWithoutVotesHasNoWinner(t *testing.T) {
	t.Parallel()
	require.Empty(t, startContest(t, 1).finish(t).WinnerIds)
}

func TestListenerVotesOnceEvenAfterRejoining(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)
	voter := contest.addListener(t)
	voter.run(t, "contest.vote", createTarget(contest.first))
	voter.run(t, "room.leave", nil)

	snapshot := voter.getSnapshot(t)

	require.Equal(t, &contest.first.ID, snapshot.VotedForID)
	require.Equal(t, api.ErrorCodeContestAlreadyVoted, voter.try(t, "contest.vote", createTarget(contest.second)))
	require.Equal(t, []int{1, 0}, voter.getSnapshot(t).Details.Contest.VoteCounts)
}

func TestContestantCannotVote(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)

	require.Equal(t, api.ErrorCodeContestantCannotVote, contest.first.try(t, "contest.vote", createTarget(contest.first)))
}

func TestVoteAfterTheResultIsRefused(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)
	contest.finish(t)

	require.Equal(t, api.ErrorCodeContestNotOpen, contest.owner.try(t, "contest.vote", createTarget(contest.first)))
}

func TestModeCannotChangeDuringAContest(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)

	require.Equal(t, api.ErrorCodeContestInProgress, contest.owner.try(t, "room.update", object{"mode": "chat"}))
}

func TestCancelledContestOpensEveryMicrophone(t *testing.T) {
	t.Parallel()
	contest := startContest(t, 1)

	contest.owner.run(t, "contest.clear", nil)

	require.True(t, contest.getSeat(t, 2).CanSpeak)
}
