-- A turn-based table is deleted when it closes; game_records outlives it.
CREATE TABLE game_tables (
    id               uuid PRIMARY KEY,
    game             text NOT NULL,
    host_id          uuid NOT NULL REFERENCES users,
    invite_code      text UNIQUE,
    visibility       text NOT NULL DEFAULT 'private' CHECK (visibility IN ('public', 'private')),
    status           text NOT NULL CHECK (status IN ('waiting', 'playing', 'finished')),
    bot_level        text NOT NULL DEFAULT 'hard' CHECK (bot_level IN ('easy', 'hard')),
    removed_user_ids uuid[] NOT NULL DEFAULT '{}',
    score            integer[] NOT NULL DEFAULT '{}',
    winner_seats     integer[] NOT NULL DEFAULT '{}',
    version          bigint NOT NULL DEFAULT 0,
    match_index      integer NOT NULL DEFAULT 0,
    move_count       integer NOT NULL DEFAULT 0,
    -- The game's own state, with every hidden card. It never leaves the server.
    match_state      json,
    turn_starts_at   timestamptz NOT NULL DEFAULT now(),
    moved_at         timestamptz NOT NULL DEFAULT now(),
    -- The earliest of the table's timeouts.
    due_at           timestamptz,
    created_at       timestamptz NOT NULL
);
CREATE INDEX game_tables_by_deadline ON game_tables (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX game_tables_open ON game_tables (created_at, id) WHERE status = 'waiting' AND visibility = 'public';

CREATE TABLE game_seats (
    table_id             uuid NOT NULL REFERENCES game_tables ON DELETE CASCADE,
    seat_index           integer NOT NULL,
    -- Deferred, because changing seats updates two rows.
    user_id              uuid REFERENCES users UNIQUE DEFERRABLE INITIALLY DEFERRED,
    is_bot               boolean NOT NULL DEFAULT false,
    disconnected_at      timestamptz,
    is_microphone_on     boolean NOT NULL DEFAULT false,
    win_count            integer NOT NULL DEFAULT 0,
    is_ready_for_rematch boolean NOT NULL DEFAULT false,
    PRIMARY KEY (table_id, seat_index)
);

CREATE TABLE game_records (
    user_id     uuid NOT NULL REFERENCES users,
    game        text NOT NULL,
    match_count integer NOT NULL,
    win_count   integer NOT NULL CHECK (win_count <= match_count),
    PRIMARY KEY (user_id, game)
);
