CREATE TABLE tree_nodes (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    parent_id uuid REFERENCES tree_nodes,
    name      text NOT NULL,
    level     text NOT NULL CHECK (level IN ('tribe', 'branch', 'subclan', 'family')),
    CHECK ((level = 'tribe') = (parent_id IS NULL))
);
CREATE UNIQUE INDEX tree_nodes_one_root ON tree_nodes (level) WHERE level = 'tribe';

-- The root carries the tribe's name. It reads "the tribe" until an admin names it.
INSERT INTO tree_nodes (name, level) VALUES ('القبيلة', 'tribe');

CREATE TABLE tribe_contact (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    email        text NOT NULL DEFAULT '',
    phone        text NOT NULL DEFAULT ''
);
INSERT INTO tribe_contact DEFAULT VALUES;

-- A deleted account keeps an anonymous row, so that ledgers and logs stay whole.
CREATE TABLE users (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    phone               text UNIQUE,
    apple_subject       text UNIQUE,
    apple_refresh_token text,
    display_name        text NOT NULL DEFAULT '',
    avatar_key          text,
    lineage             text NOT NULL DEFAULT '',
    role                text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
    branch_node_id      uuid REFERENCES tree_nodes,
    show_in_tree        boolean NOT NULL DEFAULT false,
    reputation          integer NOT NULL DEFAULT 0,
    plus_expires_at     timestamptz,
    language            text NOT NULL DEFAULT 'ar' CHECK (language IN ('ar', 'en')),
    app_version         text NOT NULL DEFAULT '',
    is_admitted         boolean NOT NULL DEFAULT true,
    is_banned           boolean NOT NULL DEFAULT false,
    terms_accepted_at   timestamptz,
    created_at          timestamptz NOT NULL DEFAULT now(),
    deleted_at          timestamptz,
    status              text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN deleted_at IS NOT NULL THEN 'deleted'
            WHEN is_banned THEN 'banned'
            WHEN display_name = '' THEN 'incomplete'
            WHEN NOT is_admitted THEN 'pending'
            ELSE 'active'
        END) STORED
);
CREATE INDEX users_by_creation ON users (created_at, id);
CREATE INDEX users_not_active ON users (status, created_at, id) WHERE status <> 'active';
CREATE INDEX users_admins ON users (created_at, id) WHERE role = 'admin';

CREATE TABLE sessions (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users,
    last_active_at timestamptz NOT NULL,
    push_token     text UNIQUE,
    push_platform  text CHECK (push_platform IN ('ios', 'android'))
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE otp_codes (
    phone      text PRIMARY KEY,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Sends and verification attempts, counted per subject: a phone number or a client address.
CREATE TABLE otp_events (
    action     text NOT NULL CHECK (action IN ('send', 'verify')),
    subject    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX otp_events_by_subject ON otp_events (subject, action, created_at);

CREATE TABLE apple_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE apple_revocations (
    id            uuid PRIMARY KEY,
    refresh_token text NOT NULL
);

-- Keyed digests of the identities of banned members who deleted their accounts.
CREATE TABLE banned_identities (
    digest bytea PRIMARY KEY
);

CREATE TABLE reputation_events (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users,
    reason     text NOT NULL,
    points     integer NOT NULL,
    source_id  uuid NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX reputation_events_by_user ON reputation_events (user_id, created_at, id);
CREATE INDEX reputation_events_by_source ON reputation_events (source_id);

CREATE TABLE images (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    width      integer NOT NULL,
    height     integer NOT NULL,
    -- Set while nothing refers to the image.
    expires_at timestamptz
);
CREATE INDEX images_by_deadline ON images (expires_at) WHERE expires_at IS NOT NULL;
