DROP INDEX users_by_name_trigrams;
