DROP TABLE audit_entries, blocked_words, reports;
