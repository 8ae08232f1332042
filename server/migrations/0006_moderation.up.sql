CREATE TABLE reports (
    id                uuid PRIMARY KEY,
    reporter_id       uuid NOT NULL REFERENCES users,
    author_id         uuid NOT NULL REFERENCES users,
    target_type       text NOT NULL,
    target_id         uuid NOT NULL,
    reason            text NOT NULL,
    note              text NOT NULL,
    -- A copy, because the author may edit the content and room chat is not kept.
    content_text      text NOT NULL,
    content_image_key text,
    status            text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'dismissed')),
    created_at        timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, reporter_id) WHERE status = 'open';
CREATE INDEX reports_open ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE blocked_words (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    word       text NOT NULL,
    normalized text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    admin_id   uuid NOT NULL REFERENCES users,
    action     text NOT NULL,
    subject_id uuid NOT NULL,
    subject    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);
CREATE INDEX audit_entries_by_subject ON audit_entries (subject_id);
