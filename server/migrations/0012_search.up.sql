-- Search uses expression indexes on the searched tables, so there is no copy to keep current.
-- The lexemes are built without a text search parser, and so do not depend on the locale.

-- Normalised words, with the letters unified that speakers do not distinguish.
CREATE FUNCTION split_search_words(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN string_to_array(
    replace(replace(translate(normalize_arabic(input), 'ظء', 'ض'), 'وو', 'و'), 'رحمان', 'رحمن'),
    ' ');

-- A word's consonants, which are equal for نورة and نورا, or for إسماعيل and إسمعيل.
CREATE FUNCTION get_consonant_lexeme(word text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '~' || left(word, 1) || translate(rtrim(substr(word, 2), 'ه'), 'اويaeiouy', '');

-- A word without its article, conjunction or compound-name prefix.
CREATE FUNCTION strip_word_prefix(word text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(word, '^(?:[وب]?ال|لل|ابو|عبد(?:ال)?|و)(?=..)', '');

-- The high cost keeps the planner from computing this for each row in place of using an index.
-- PARALLEL RESTRICTED keeps that cost from starting workers, which take longer than the search.
CREATE FUNCTION build_search_vector(input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL RESTRICTED COST 100000
RETURN array_to_tsvector(ARRAY(
    SELECT unnest(ARRAY[word, stem, get_consonant_lexeme(word), get_consonant_lexeme(stem)])
    FROM unnest(split_search_words(input)) raw_word, left(raw_word, 60) word, strip_word_prefix(word) stem
    WHERE word <> ''
));

-- Requires each word as a prefix, with or without its article, or with is_approximate its
-- consonants. Lineage words such as بن are optional. Returns null when no word remains.
CREATE FUNCTION build_search_query(input text, is_approximate boolean) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT string_agg(
        CASE
            WHEN is_approximate THEN quote_literal(get_consonant_lexeme(stem))
            WHEN word = stem THEN quote_literal(word) || ':*'
            ELSE '(' || quote_literal(word) || ':* | ' || quote_literal(stem) || ':*)'
        END, ' & ')::tsquery
    FROM unnest(split_search_words(input)) raw_word,
        left(raw_word, 60) word,
        regexp_replace(word, '^ال(?=...)', '') stem
    WHERE word NOT IN ('', 'ال', 'بن', 'ابن', 'بنت')
);

CREATE INDEX users_name_key_idx ON users ((normalize_arabic(display_name) COLLATE "C")) WHERE status = 'active';
CREATE INDEX tree_nodes_name_key_idx ON tree_nodes (name_key);

-- Without fastupdate, a search never scans a pending list.
CREATE INDEX users_search_idx ON users
    USING gin (build_search_vector(display_name || ' ' || lineage)) WITH (fastupdate = off);
CREATE INDEX tree_nodes_search_idx ON tree_nodes
    USING gin (build_search_vector(name)) WITH (fastupdate = off);
CREATE INDEX news_items_search_idx ON news_items
    USING gin (build_search_vector(title || ' ' || body || ' ' || coalesce(condolence ->> 'deceasedName', ''))) WITH (fastupdate = off);
CREATE INDEX occasions_search_idx ON occasions
    USING gin (build_search_vector(title || ' ' || hosts || ' ' || city)) WITH (fastupdate = off);
