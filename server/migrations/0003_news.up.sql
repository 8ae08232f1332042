CREATE TABLE news_items (
    id            uuid PRIMARY KEY,
    type          text NOT NULL CHECK (type IN ('news', 'condolence')),
    title         text NOT NULL,
    body          text NOT NULL,
    image_ids     uuid[] NOT NULL DEFAULT '{}',
    condolence    jsonb CHECK (condolence IS NULL OR type = 'condolence'),
    author_id     uuid NOT NULL REFERENCES users,
    published_at  timestamptz NOT NULL,
    edited_at     timestamptz,
    message_count integer NOT NULL DEFAULT 0
);
CREATE INDEX news_items_by_time ON news_items (published_at, id);
CREATE INDEX news_items_by_type ON news_items (type, published_at, id);
