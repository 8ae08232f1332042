package demo

import (
	"context"
	"net/http"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

// loadTables opens a Baloot lobby with one empty seat, and gives some members a record.
// Nobody is connected to the lobby, so it closes as abandoned unless someone joins it soon.
func loadTables(ctx context.Context, tribe *Tribe) error {
	table, err := client.Call[api.GameTable](ctx, tribe.Members[3].Client, http.MethodPost, "/tables", api.GameTableInput{Game: api.TableGameBaloot})
	if err != nil {
		return err
	}
	for _, guest := range tribe.Members[4:6] {
		if _, err := client.Call[any](ctx, guest.Client, http.MethodPut, "/me/table", api.GameTableInvite{InviteCode: table.InviteCode}); err != nil {
			return err
		}
	}
	for index, member := range tribe.Members[:6] {
		_, err := tribe.Server.Platform.DB.Exec(ctx, `INSERT INTO game_records (user_id, game, match_count, win_count) VALUES ($1, $2, $3, $4)`,
			member.User.ID, api.TableGameBaloot, 31-4*index, 18-3*index)
		if err != nil {
			return err
		}
	}
	return nil
}
