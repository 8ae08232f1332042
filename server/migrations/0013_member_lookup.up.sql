-- Admins search members of every status by any part of the name.
CREATE INDEX users_by_name_trigrams ON users USING gin (normalize_arabic(display_name) gin_trgm_ops);
