CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users (id),
    followee_id uuid NOT NULL REFERENCES users (id),
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followers_idx ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_following_idx ON follows (follower_id, created_at, followee_id);
