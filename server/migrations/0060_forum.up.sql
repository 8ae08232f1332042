CREATE TABLE topics (
    id                  uuid PRIMARY KEY,
    author_id           uuid NOT NULL REFERENCES users,
    kind                text NOT NULL CHECK (kind IN ('discussion', 'question', 'poll', 'riddle', 'poetry')),
    title               text NOT NULL,
    body                text NOT NULL,
    score               integer NOT NULL DEFAULT 0 CHECK (score >= 0),
    reply_count         integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
    last_reply_position integer NOT NULL DEFAULT 0,
    is_pinned           boolean NOT NULL DEFAULT false,
    is_locked           boolean NOT NULL DEFAULT false,
    -- When a poll closes, or a riddle's answer is revealed.
    closes_at           timestamptz CHECK ((closes_at IS NOT NULL) = (kind IN ('poll', 'riddle'))),
    riddle_answer       text CHECK ((riddle_answer IS NOT NULL) = (kind = 'riddle')),
    first_solver_id     uuid REFERENCES users,
    accepted_reply_id   uuid,
    created_at          timestamptz NOT NULL,
    edited_at           timestamptz
);
CREATE INDEX topics_by_creation ON topics (created_at, id);
CREATE INDEX topics_by_pin ON topics (is_pinned, created_at, id);
CREATE INDEX topics_by_kind_and_pin ON topics (kind, is_pinned, created_at, id);
CREATE INDEX topics_by_score ON topics (score, created_at, id);
CREATE INDEX topics_by_kind_and_score ON topics (kind, score, created_at, id);
CREATE INDEX topics_by_author ON topics (author_id, created_at, id);
CREATE INDEX topics_by_accepted_reply ON topics (accepted_reply_id) WHERE accepted_reply_id IS NOT NULL;
CREATE INDEX topics_search_idx ON topics
    USING gin (build_search_vector(title || ' ' || body)) WITH (fastupdate = off);

CREATE TABLE replies (
    id              uuid PRIMARY KEY,
    topic_id        uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    -- Assigned under the topic's row lock, so the order of positions is the order of commits.
    position        integer NOT NULL,
    user_id         uuid NOT NULL REFERENCES users,
    body            text NOT NULL,
    quoted_reply_id uuid REFERENCES replies ON DELETE SET NULL,
    upvotes         integer NOT NULL DEFAULT 0 CHECK (upvotes >= 0),
    created_at      timestamptz NOT NULL,
    edited_at       timestamptz,
    UNIQUE (topic_id, position)
);
CREATE INDEX replies_by_user ON replies (user_id);
CREATE INDEX replies_by_quote ON replies (quoted_reply_id) WHERE quoted_reply_id IS NOT NULL;
ALTER TABLE topics ADD FOREIGN KEY (accepted_reply_id) REFERENCES replies ON DELETE SET NULL;

CREATE TABLE poll_options (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    topic_id uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    position integer NOT NULL,
    label    text NOT NULL,
    votes    integer NOT NULL DEFAULT 0,
    UNIQUE (topic_id, id)
);

CREATE TABLE poll_votes (
    topic_id  uuid NOT NULL,
    user_id   uuid NOT NULL REFERENCES users,
    option_id uuid NOT NULL,
    PRIMARY KEY (topic_id, user_id),
    FOREIGN KEY (topic_id, option_id) REFERENCES poll_options (topic_id, id) ON DELETE CASCADE
);
CREATE INDEX poll_votes_by_user ON poll_votes (user_id);

-- One row for each member who has guessed. The text of a guess is not stored.
CREATE TABLE riddle_guesses (
    topic_id   uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    is_correct boolean NOT NULL,
    PRIMARY KEY (topic_id, user_id)
);
CREATE INDEX riddle_guesses_by_user ON riddle_guesses (user_id);

CREATE TABLE topic_upvotes (
    topic_id uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users,
    PRIMARY KEY (topic_id, user_id)
);
CREATE INDEX topic_upvotes_by_user ON topic_upvotes (user_id);

CREATE TABLE reply_upvotes (
    reply_id uuid NOT NULL REFERENCES replies ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users,
    PRIMARY KEY (reply_id, user_id)
);
CREATE INDEX reply_upvotes_by_user ON reply_upvotes (user_id);

-- Recent changes of topics.score, from which the top list restores the ranking of its first page.
CREATE TABLE topic_score_changes (
    version    bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    topic_id   uuid NOT NULL,
    delta      integer NOT NULL,
    created_at timestamptz NOT NULL
);
