package search

import (
	"ezwa/server/api"
	"ezwa/server/internal/member"
)

// source is a kind of searchable row. Its fields are SQL, in which $1 is the viewer's id.
type source struct {
	targetType api.TargetType
	// columns selects the id, title, subtitle, kind, date and member of a result.
	columns string
	// tables repeats order in a subquery. PostgreSQL then finds the matches by index and joins only the
	// first; otherwise it may read the table in that order and compute every row's search vector.
	tables string
	// text must equal the argument of build_search_vector in the table's index.
	text string
	// visibility holds for the rows that the viewer may see.
	visibility string
	// nameKey, if set, is an indexed normalize_arabic value. Rows whose name starts with the query come first.
	nameKey string
	// order sorts the other matches. Without it, a query stops at the first rows that match.
	order string
}

// sources are in the order of the results.
var sources = []source{
	{
		targetType: api.TargetTypeUser,
		columns:    `u.id, u.display_name, u.lineage, '', NULL::date, ` + member.Select("u"),
		tables:     `users u`,
		text:       `u.display_name || ' ' || u.lineage`,
		visibility: member.IsVisible("u", "$1"),
		nameKey:    `normalize_arabic(u.display_name) COLLATE "C"`,
	},
	{
		targetType: api.TargetTypeTreeNode,
		columns: `n.id, n.name, coalesce((
				SELECT concat_ws(' · ', grandparent.name, parent.name)
				FROM tree_nodes parent
				LEFT JOIN tree_nodes grandparent ON grandparent.id = parent.parent_id AND grandparent.level <> 'tribe'
				WHERE parent.id = n.parent_id), ''),
			n.level, NULL::date, NULL::record`,
		tables:     `tree_nodes n`,
		text:       `n.name`,
		visibility: `true`,
		nameKey:    `n.name_key`,
	},
	{
		targetType: api.TargetTypeNews,
		columns:    `n.id, n.title, left(n.body, 160), n.type, NULL::date, NULL::record`,
		tables:     `(SELECT * FROM news_items ORDER BY published_at DESC) n`,
		text:       `n.title || ' ' || n.body || ' ' || coalesce(n.condolence ->> 'deceasedName', '')`,
		visibility: `true`,
		order:      `n.published_at DESC`,
	},
	{
		targetType: api.TargetTypeOccasion,
		columns:    `o.id, o.title, o.city, o.type, o.date, NULL::record`,
		tables:     `(SELECT * FROM occasions ORDER BY date DESC) o JOIN users u ON u.id = o.created_by`,
		text:       `o.title || ' ' || o.hosts || ' ' || o.city`,
		visibility: `o.status = 'approved' AND ` + member.IsVisible("u", "$1"),
		order:      `o.date DESC`,
	},
	{
		targetType: api.TargetTypeTopic,
		columns:    `t.id, t.title, left(t.body, 160), t.kind, NULL::date, NULL::record`,
		tables:     `(SELECT * FROM topics ORDER BY created_at DESC) t JOIN users u ON u.id = t.author_id`,
		text:       `t.title || ' ' || t.body`,
		visibility: member.IsVisible("u", "$1"),
		order:      `t.created_at DESC`,
	},
}

// buildSelect selects the visible rows. The viewer is referred to even where visibility ignores them,
// because PostgreSQL must infer the type of every parameter.
func (s source) buildSelect() string {
	return `SELECT ` + s.columns + ` FROM ` + s.tables + ` WHERE $1::uuid IS NOT NULL AND ` + s.visibility
}

// buildNameQuery selects at most $3 rows whose name starts with the query $2, an equal name first.
func (s source) buildNameQuery() string {
	return s.buildSelect() + `
		AND ` + s.nameKey + ` >= normalize_arabic($2) AND ` + s.nameKey + ` < normalize_arabic($2) || chr(1114111)
		ORDER BY ` + s.nameKey + ` LIMIT $3`
}

// buildWordQuery selects at most $3 rows that contain the words of the query $2, approximately if $4.
func (s source) buildWordQuery() string {
	query := s.buildSelect() + ` AND build_search_vector(` + s.text + `) @@ build_search_query($2, $4)`
	if s.order != "" {
		query += ` ORDER BY ` + s.order
	}
	return query + ` LIMIT $3`
}
