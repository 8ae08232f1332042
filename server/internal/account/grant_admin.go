package account

import (
	"context"

	"ezwa/server/internal/database"
	"ezwa/server/internal/phone"
)

// GrantAdmin makes the member with typedPhone an admin, whether or not they have signed in yet.
func GrantAdmin(ctx context.Context, q database.Querier, typedPhone string) error {
	number, err := phone.ParseMobile("phone", typedPhone)
	if err != nil {
		return err
	}
	_, err = q.Exec(ctx, `
		INSERT INTO users (phone, role) VALUES ($1, 'admin')
		ON CONFLICT (phone) DO UPDATE SET role = 'admin', is_admitted = true, is_banned = false`, number.E164)
	return err
}
