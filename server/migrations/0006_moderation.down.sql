DROP INDEX users_by_name;
DROP TABLE audit_entries, blocked_words, reports;
