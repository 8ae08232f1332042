CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Realtime events that a transaction committed and that Redis may not have received yet.
CREATE TABLE pending_events (
    id         uuid PRIMARY KEY,
    position   bigint GENERATED ALWAYS AS IDENTITY,
    envelope   bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE server_processes (
    id           uuid PRIMARY KEY,
    heartbeat_at timestamptz NOT NULL
);

-- One row for each socket that has joined a channel whose kind tracks presence.
CREATE TABLE channel_presence (
    channel_id    uuid NOT NULL,
    user_id       uuid NOT NULL,
    connection_id uuid NOT NULL,
    channel_kind  text NOT NULL,
    process_id    uuid NOT NULL,
    joined_at     timestamptz NOT NULL,
    PRIMARY KEY (channel_id, user_id, connection_id)
);
CREATE INDEX channel_presence_by_process ON channel_presence (process_id);

CREATE TABLE schedules (
    name        text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);

CREATE TABLE file_deletions (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    key       text NOT NULL,
    delete_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX file_deletions_by_deadline ON file_deletions (delete_at);
CREATE INDEX file_deletions_by_key ON file_deletions (key);

CREATE TABLE idempotency_keys (
    user_id     uuid NOT NULL,
    key         text NOT NULL,
    fingerprint bytea NOT NULL,
    resource_id uuid NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);
