DROP TABLE tree_requests, tree_visible_members;
DROP FUNCTION replace_tree_member, add_inserted_tree_members CASCADE;
DROP FUNCTION apply_tree_members, lock_tree, get_tree_path, get_tree_path_ids;
DROP INDEX users_branch_node_idx;
ALTER TABLE tree_nodes
    DROP COLUMN parent_level,
    DROP COLUMN name_key,
    DROP COLUMN member_count,
    DROP COLUMN visible_member_count;
ALTER TABLE tree_nodes DROP CONSTRAINT tree_nodes_id_level_key;
DROP FUNCTION normalize_arabic;
