DROP TABLE notification_recipients, notifications;
DROP FUNCTION delete_notification_recipients;
ALTER TABLE users DROP COLUMN muted_categories;
