CREATE TABLE voice_rooms (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
    seat_count integer NOT NULL CHECK (seat_count IN (4, 8, 12)),
    background text NOT NULL,
    sound_pack text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    mode text NOT NULL DEFAULT 'chat' CHECK (mode IN ('chat', 'discussion', 'contest')),
    subject text NOT NULL DEFAULT '',
    moderator_ids uuid[] NOT NULL DEFAULT '{}',
    -- The count that the room was last told.
    listener_count integer NOT NULL DEFAULT 0,
    version integer NOT NULL DEFAULT 1,
    turn jsonb,
    contest jsonb,
    -- Set while the owner is absent.
    closes_at timestamptz,
    -- The earliest of closes_at, the turn's end and the seats' deadlines.
    next_deadline timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX voice_rooms_open_idx ON voice_rooms (created_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX voice_rooms_owner_idx ON voice_rooms (owner_id);
CREATE INDEX voice_rooms_deadline_idx ON voice_rooms (next_deadline) WHERE next_deadline IS NOT NULL;

CREATE TABLE room_seats (
    room_id uuid NOT NULL REFERENCES voice_rooms ON DELETE CASCADE,
    seat_index integer NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    locked boolean NOT NULL DEFAULT false,
    muted boolean NOT NULL DEFAULT false,
    self_muted boolean NOT NULL DEFAULT false,
    -- Each is set while that connection of the speaker is absent.
    socket_deadline timestamptz,
    media_deadline timestamptz,
    PRIMARY KEY (room_id, seat_index),
    CHECK (NOT locked OR user_id IS NULL)
);
CREATE UNIQUE INDEX room_seats_one_per_user ON room_seats (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE seat_requests (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES voice_rooms ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('request', 'invitation')),
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled')),
    seat_index integer,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX seat_requests_one_pending ON seat_requests (room_id, user_id) WHERE status = 'pending';
CREATE INDEX seat_requests_user_idx ON seat_requests (user_id);

CREATE TABLE room_members (
    room_id uuid NOT NULL REFERENCES voice_rooms ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_invited boolean NOT NULL DEFAULT false,
    is_kicked boolean NOT NULL DEFAULT false,
    PRIMARY KEY (room_id, user_id)
);
CREATE INDEX room_members_user_idx ON room_members (user_id);

CREATE TABLE contest_votes (
    contest_id uuid NOT NULL,
    voter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contestant_id uuid NOT NULL,
    PRIMARY KEY (voter_id, contest_id)
);
