ALTER TABLE users ADD COLUMN muted_categories text[] NOT NULL DEFAULT '{}';

-- The content is stored once, however many members receive it.
CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    type        text NOT NULL,
    category    text NOT NULL,
    title_ar    text NOT NULL,
    title_en    text NOT NULL,
    body        text NOT NULL,
    actor_id    uuid REFERENCES users,
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    item_id     uuid,
    created_at  timestamptz NOT NULL,
    -- The audience that the delivery job has yet to expand into recipients.
    audience    text CHECK (audience IN ('everyone', 'followers')),
    -- The last recipient whose push was handed over. NULL once all are.
    push_cursor uuid DEFAULT '00000000-0000-0000-0000-000000000000'
);
CREATE INDEX notifications_pending ON notifications (id) WHERE push_cursor IS NOT NULL;
CREATE INDEX notifications_by_target ON notifications (target_id);
CREATE INDEX notifications_by_item ON notifications (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;

-- No foreign keys: checking them would triple the time to address 100,000 members. A trigger cascades.
CREATE TABLE notification_recipients (
    notification_id uuid NOT NULL,
    user_id         uuid NOT NULL,
    created_at      timestamptz NOT NULL,
    is_read         boolean NOT NULL DEFAULT false,
    PRIMARY KEY (notification_id, user_id)
);
CREATE INDEX notification_recipients_by_user ON notification_recipients (user_id, created_at, notification_id);

CREATE FUNCTION delete_notification_recipients() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM notification_recipients WHERE notification_id = OLD.id;
    RETURN NULL;
END $$;
CREATE TRIGGER delete_notification_recipients AFTER DELETE ON notifications
    FOR EACH ROW EXECUTE FUNCTION delete_notification_recipients();
