-- An arcade run is a finished game_tables row without an invite code. Its host is its only player.
CREATE INDEX game_tables_runs_by_host ON game_tables (host_id) WHERE invite_code IS NULL;

CREATE TABLE arcade_weekly_bests (
    user_id     uuid NOT NULL REFERENCES users,
    game        text NOT NULL CHECK (game IN ('cells', 'snake')),
    week_start  date NOT NULL,
    score       integer NOT NULL CHECK (score > 0),
    achieved_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, game, week_start)
);
CREATE INDEX arcade_weekly_bests_ranking ON arcade_weekly_bests (game, week_start, score DESC, achieved_at);
