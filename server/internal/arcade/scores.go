package arcade

import (
	"context"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/session"
)

const leaderboardSize = 20

// GetArcadeBests returns the viewer's best score of all weeks in each game.
func (s *Service) GetArcadeBests(ctx context.Context, _ api.GetArcadeBestsRequestObject) (api.GetArcadeBestsResponseObject, error) {
	var bests api.GetArcadeBests200JSONResponse
	err := s.DB.QueryRow(ctx, `
		SELECT coalesce(max(score) FILTER (WHERE game = 'cells'), 0), coalesce(max(score) FILTER (WHERE game = 'snake'), 0)
		FROM arcade_weekly_bests WHERE user_id = $1`, session.GetUserID(ctx)).Scan(&bests.Cells, &bests.Snake)
	return bests, err
}

// GetArcadeLeaderboard ranks this week's scores of the members whom the viewer can see.
func (s *Service) GetArcadeLeaderboard(ctx context.Context, request api.GetArcadeLeaderboardRequestObject) (api.GetArcadeLeaderboardResponseObject, error) {
	viewerID, game, weekStart := session.GetUserID(ctx), request.Params.Game, s.getWeekStart(s.Clock.Now())
	entries, err := database.QueryRows(ctx, s.DB, s.scanEntry, `
		SELECT `+member.Select("u")+`, b.score
		FROM arcade_weekly_bests b JOIN users u ON u.id = b.user_id
		WHERE b.game = $2 AND b.week_start = $3 AND `+member.IsVisible("u", "$1")+`
		ORDER BY b.score DESC, b.achieved_at LIMIT $4`, viewerID, game, weekStart, leaderboardSize)
	if err != nil {
		return nil, err
	}
	ownScore, err := database.QueryOne(ctx, s.DB, pgx.RowTo[int], `
		SELECT coalesce(max(score), 0) FROM arcade_weekly_bests WHERE user_id = $1 AND game = $2 AND week_start = $3`,
		viewerID, game, weekStart)
	return api.GetArcadeLeaderboard200JSONResponse{Entries: entries, OwnScore: ownScore}, err
}

func (s *Service) scanEntry(result pgx.CollectableRow) (api.ArcadeLeaderboardEntry, error) {
	var player member.Row
	var score int
	err := result.Scan(&player, &score)
	return api.ArcadeLeaderboardEntry{Member: s.Members.Present(player), Score: score}, err
}
