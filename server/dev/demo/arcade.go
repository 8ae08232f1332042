package demo

import (
	"context"
	"net/http"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

func loadArcadeRuns(ctx context.Context, tribe *Tribe) error {
	scoresByGame := map[api.ArcadeGame][]int{
		api.ArcadeGameCells: {2150, 640, 3480, 1275, 905},
		api.ArcadeGameSnake: {720, 1610, 455, 2390, 1340, 980},
	}
	for game, scores := range scoresByGame {
		for index, score := range scores {
			run := api.ArcadeRunInput{Game: game, Score: score, DurationMs: 180_000, EndedAt: tribe.Server.Platform.Clock.Now()}
			if _, err := client.Call[any](ctx, tribe.Members[index+1].Client, http.MethodPost, "/arcade/runs", run); err != nil {
				return err
			}
		}
	}
	return nil
}
