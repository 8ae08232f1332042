DROP INDEX users_name_key_idx, tree_nodes_name_key_idx;
DROP FUNCTION build_search_query, build_search_vector CASCADE;
DROP FUNCTION strip_word_prefix, get_consonant_lexeme, split_search_words;
