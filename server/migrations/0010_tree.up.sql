-- The comparison key of arabic.Normalize in Go. A test keeps the two equal.
CREATE FUNCTION normalize_arabic(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(replace(replace(replace(
    regexp_replace(
        ' ' || translate(
            regexp_replace(
                lower(normalize(input, NFKC)),
                '[\u0610-\u061A\u061C\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]',
                '', 'g'),
            'أإآٱىئیةۀہھؤک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
            'اااايييههههوك01234567890123456789'),
        '[\u0001-\u002F\u003A-\u0040\u005B-\u0060\u007B-\u00BF\u0600-\u061F\u066A-\u066D\u06D4\u2000-\u2BFF\uFD3E\uFD3F\U0001F000-\U0001FAFF]+',
        ' ', 'g'),
    ' عبد ', ' عبد'), ' ابو ', ' ابو'), ' ابوعبد ', ' ابوعبد'));

-- A parent is always exactly one level above its child, so the tree cannot contain a cycle.
ALTER TABLE tree_nodes
    ADD COLUMN parent_level text GENERATED ALWAYS AS (
        CASE level WHEN 'branch' THEN 'tribe' WHEN 'subclan' THEN 'branch' WHEN 'family' THEN 'subclan' END
    ) STORED,
    ADD COLUMN name_key text COLLATE "C" GENERATED ALWAYS AS (normalize_arabic(name)) STORED,
    ADD COLUMN member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
    ADD COLUMN visible_member_count integer NOT NULL DEFAULT 0 CHECK (visible_member_count >= 0),
    ADD CONSTRAINT tree_nodes_id_level_key UNIQUE (id, level),
    ADD CONSTRAINT tree_nodes_sibling_name_key UNIQUE (parent_id, name_key);
ALTER TABLE tree_nodes
    ADD CONSTRAINT tree_nodes_parent_level_fkey FOREIGN KEY (parent_id, parent_level) REFERENCES tree_nodes (id, level);

CREATE INDEX users_branch_node_idx ON users (branch_node_id) WHERE branch_node_id IS NOT NULL;

-- The IDs from the root to the node, which are at most four.
CREATE FUNCTION get_tree_path_ids(node_id uuid) RETURNS uuid[]
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN (
    SELECT array_remove(ARRAY[grandparent.parent_id, parent.parent_id, node.parent_id, node.id], NULL)
    FROM tree_nodes node
    LEFT JOIN tree_nodes parent ON parent.id = node.parent_id
    LEFT JOIN tree_nodes grandparent ON grandparent.id = parent.parent_id
    WHERE node.id = node_id
);

-- The API's TreePath. It is empty for a null node_id.
CREATE FUNCTION get_tree_path(node_id uuid) RETURNS jsonb
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
    SELECT coalesce(jsonb_agg(
        (SELECT jsonb_build_object('id', node.id, 'name', node.name, 'level', node.level) FROM tree_nodes node WHERE node.id = path.id)
        ORDER BY path.depth), '[]')
    FROM unnest(get_tree_path_ids(node_id)) WITH ORDINALITY path (id, depth)
);

-- Each member who chose to appear, once for their node and once for each ancestor, so that any
-- node's members are one index range.
CREATE TABLE tree_visible_members (
    node_id uuid NOT NULL,
    display_name text NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (node_id, display_name, user_id)
);
CREATE INDEX tree_visible_members_user_idx ON tree_visible_members (user_id);

-- Serialises changes to the tree's shape and to its member counts.
CREATE FUNCTION lock_tree() RETURNS void
LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtext('tree_nodes'));

-- Adds (delta 1) or removes (delta -1) members in the counts and lists along their paths.
CREATE FUNCTION apply_tree_members(members users[], delta integer) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
    PERFORM lock_tree();
    IF delta < 0 THEN
        DELETE FROM tree_visible_members WHERE user_id = ANY (ARRAY(SELECT id FROM unnest(members)));
    END IF;

    WITH memberships AS (
        SELECT unnest(get_tree_path_ids(branch_node_id)) AS node_id, id AS user_id, display_name, show_in_tree
        FROM unnest(members)
        WHERE status = 'active'
    ), listed AS (
        INSERT INTO tree_visible_members (node_id, display_name, user_id)
        SELECT node_id, display_name, user_id FROM memberships WHERE show_in_tree AND delta > 0
    )
    UPDATE tree_nodes
    SET member_count = member_count + delta * totals.linked_count,
        visible_member_count = visible_member_count + delta * totals.visible_count
    FROM (
        SELECT node_id, count(*) AS linked_count, count(*) FILTER (WHERE show_in_tree) AS visible_count
        FROM memberships
        GROUP BY node_id
    ) totals
    WHERE tree_nodes.id = totals.node_id;
END $$;

-- Statement-level, so that a bulk insert updates each count once.
CREATE FUNCTION add_inserted_tree_members() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM apply_tree_members(array_agg(inserted::users), 1) FROM inserted WHERE branch_node_id IS NOT NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER users_add_tree_members AFTER INSERT ON users
REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION add_inserted_tree_members();

CREATE FUNCTION replace_tree_member() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM apply_tree_members(ARRAY[OLD], -1);
    PERFORM apply_tree_members(ARRAY[NEW], 1);
    RETURN NULL;
END $$;

-- Account deletion changes status and keeps the row, so no DELETE trigger is needed.
CREATE TRIGGER users_replace_tree_member AFTER UPDATE ON users
FOR EACH ROW
WHEN (coalesce(OLD.branch_node_id, NEW.branch_node_id) IS NOT NULL
    AND (OLD.branch_node_id, OLD.status, OLD.show_in_tree, OLD.display_name)
        IS DISTINCT FROM (NEW.branch_node_id, NEW.status, NEW.show_in_tree, NEW.display_name))
EXECUTE FUNCTION replace_tree_member();

CREATE TABLE tree_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users (id),
    kind text NOT NULL CHECK (kind IN ('link', 'addition', 'correction')),
    -- The node to link to, the parent of an addition, or the node to correct.
    node_id uuid NOT NULL REFERENCES tree_nodes (id) ON DELETE CASCADE,
    name text NOT NULL DEFAULT '',
    new_parent_id uuid REFERENCES tree_nodes (id) ON DELETE CASCADE,
    note text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
    rejection_reason text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX tree_requests_pending_link_key ON tree_requests (user_id) WHERE kind = 'link' AND status = 'pending';
CREATE INDEX tree_requests_queue_idx ON tree_requests (created_at, id) WHERE status = 'pending';
CREATE INDEX tree_requests_user_idx ON tree_requests (user_id, created_at, id);
CREATE INDEX tree_requests_node_idx ON tree_requests (node_id);
CREATE INDEX tree_requests_new_parent_idx ON tree_requests (new_parent_id) WHERE new_parent_id IS NOT NULL;
