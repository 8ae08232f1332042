CREATE TABLE occasions (
    id               uuid PRIMARY KEY,
    type             text NOT NULL CHECK (type IN ('wedding', 'engagement', 'condolence', 'party', 'gathering')),
    title            text NOT NULL,
    date             date NOT NULL,
    city             text NOT NULL,
    hosts            text NOT NULL,
    time             text NOT NULL DEFAULT '',
    after_prayer     text,
    venue            text NOT NULL DEFAULT '',
    note             text NOT NULL DEFAULT '',
    status           text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
    rejection_reason text NOT NULL DEFAULT '',
    created_by       uuid NOT NULL REFERENCES users,
    created_at       timestamptz NOT NULL,
    remind_at        timestamptz,
    going_count      integer NOT NULL DEFAULT 0,
    message_count    integer NOT NULL DEFAULT 0
);
CREATE INDEX occasions_by_date ON occasions (date, id) WHERE status = 'approved';
CREATE INDEX occasions_by_type ON occasions (type, date, id) WHERE status = 'approved';
CREATE INDEX occasions_pending ON occasions (created_at, id) WHERE status = 'pending';
CREATE INDEX occasions_by_submitter ON occasions (created_by, created_at, id);
CREATE INDEX occasions_by_reminder ON occasions (remind_at) WHERE remind_at IS NOT NULL;

CREATE TABLE attendances (
    occasion_id uuid NOT NULL REFERENCES occasions ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users,
    attendance  text NOT NULL CHECK (attendance IN ('going', 'declined', 'undecided')),
    PRIMARY KEY (occasion_id, user_id)
);
CREATE INDEX attendances_by_user ON attendances (user_id);

CREATE FUNCTION count_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE occasions
    SET going_count = going_count
        + (NEW.attendance IS NOT DISTINCT FROM 'going')::integer
        - (OLD.attendance IS NOT DISTINCT FROM 'going')::integer
    WHERE id = coalesce(NEW.occasion_id, OLD.occasion_id);
    RETURN NULL;
END $$;
CREATE TRIGGER count_attendance AFTER INSERT OR UPDATE OR DELETE ON attendances
    FOR EACH ROW EXECUTE FUNCTION count_attendance();

-- Congratulations on an occasion, and condolence messages on a notice.
CREATE TABLE thread_messages (
    id          uuid PRIMARY KEY,
    occasion_id uuid REFERENCES occasions ON DELETE CASCADE,
    news_id     uuid REFERENCES news_items ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users,
    text        text NOT NULL,
    created_at  timestamptz NOT NULL,
    CHECK (num_nonnulls(occasion_id, news_id) = 1)
);
CREATE INDEX thread_messages_by_occasion ON thread_messages (occasion_id, created_at, id) WHERE occasion_id IS NOT NULL;
CREATE INDEX thread_messages_by_news ON thread_messages (news_id, created_at, id) WHERE news_id IS NOT NULL;
CREATE INDEX thread_messages_by_user ON thread_messages (user_id);

CREATE FUNCTION count_thread_message() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
    IF coalesce(NEW.news_id, OLD.news_id) IS NULL THEN
        UPDATE occasions SET message_count = message_count + change WHERE id = coalesce(NEW.occasion_id, OLD.occasion_id);
    ELSE
        UPDATE news_items SET message_count = message_count + change WHERE id = coalesce(NEW.news_id, OLD.news_id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER count_thread_message AFTER INSERT OR DELETE ON thread_messages
    FOR EACH ROW EXECUTE FUNCTION count_thread_message();
