// Package migrations embeds the schema migrations. A released migration is never edited.
package migrations

import "embed"

// Files holds every migration in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
