CREATE TABLE sounds (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    arabic_name      text NOT NULL,
    english_name     text NOT NULL,
    file_key         text NOT NULL UNIQUE,
    duration_seconds double precision NOT NULL,
    -- A withdrawn sound keeps its row, because clips show its name.
    is_withdrawn     boolean NOT NULL DEFAULT false,
    position         bigint GENERATED ALWAYS AS IDENTITY
);

-- The server embeds these files and copies them to storage.
INSERT INTO sounds (arabic_name, english_name, file_key, duration_seconds) VALUES
    ('فرحة العيد', 'Eid joy', 'sounds/builtin/eid.m4a', 24),
    ('ناي الصحراء', 'Desert nay', 'sounds/builtin/desert.m4a', 24),
    ('عود المجلس', 'Majlis oud', 'sounds/builtin/majlis.m4a', 24),
    ('زفة الفرح', 'Wedding zaffah', 'sounds/builtin/zaffah.m4a', 24),
    ('طبول العرضة', 'Ardah drums', 'sounds/builtin/ardah.m4a', 24),
    ('سامري نجد', 'Najdi samri', 'sounds/builtin/samri.m4a', 24);

-- Reels and stories. Removing a clip deletes its row.
CREATE TABLE clips (
    id                 uuid PRIMARY KEY,
    author_id          uuid NOT NULL REFERENCES users,
    kind               text NOT NULL CHECK (kind IN ('reel', 'story')),
    status             text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'ready', 'failed')),
    error_code         text,
    attempt_count      integer NOT NULL DEFAULT 0,
    -- The upload, which is deleted once it has been processed.
    source_key         text NOT NULL,
    is_photo           boolean NOT NULL DEFAULT false,
    trim_start_seconds double precision NOT NULL DEFAULT 0,
    sound_id           uuid REFERENCES sounds,
    sound_mode         text NOT NULL DEFAULT 'mix' CHECK (sound_mode IN ('mix', 'replace')),
    caption            text NOT NULL DEFAULT '',
    overlay            jsonb NOT NULL,
    duration_seconds   double precision NOT NULL DEFAULT 0,
    like_count         integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    comment_count      integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
    view_count         integer NOT NULL DEFAULT 0 CHECK (view_count >= 0),
    created_at         timestamptz NOT NULL,
    -- Set for a story, and for a reel that failed.
    expires_at         timestamptz,
    CHECK (kind = 'reel' OR expires_at IS NOT NULL),
    CHECK ((status = 'failed') = (error_code IS NOT NULL))
);
CREATE INDEX clips_ready_reels ON clips (created_at, id) WHERE kind = 'reel' AND status = 'ready';
CREATE INDEX clips_by_author ON clips (author_id, kind, created_at, id);
CREATE INDEX clips_by_deadline ON clips (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX clips_processing ON clips (created_at) WHERE status = 'processing';

CREATE TABLE clip_views (
    clip_id    uuid NOT NULL REFERENCES clips ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (clip_id, user_id)
);
CREATE INDEX clip_views_by_time ON clip_views (clip_id, created_at, user_id);
CREATE INDEX clip_views_by_user ON clip_views (user_id);

CREATE TABLE reel_likes (
    clip_id uuid NOT NULL REFERENCES clips ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (clip_id, user_id)
);
CREATE INDEX reel_likes_by_user ON reel_likes (user_id);

CREATE TABLE reel_comments (
    id         uuid PRIMARY KEY,
    clip_id    uuid NOT NULL REFERENCES clips ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    text       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX reel_comments_by_time ON reel_comments (clip_id, created_at, id);
CREATE INDEX reel_comments_by_user ON reel_comments (user_id);
