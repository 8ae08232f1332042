package tables

import (
	"ezwa/server/api"
	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/balootbot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/hand"
	"ezwa/server/internal/games/handbot"
	"ezwa/server/internal/games/tictactoe"
)

// engines holds every game of the contract's TableGame enum.
var engines = map[api.TableGame]game.Engine{
	api.TableGameBaloot:    game.NewEngine(baloot.Rules{}, balootbot.Bot{}),
	api.TableGameHand:      game.NewEngine(hand.Rules{}, handbot.Bot{}),
	api.TableGameTictactoe: game.NewEngine(tictactoe.Rules{}, tictactoe.Bot{}),
}
