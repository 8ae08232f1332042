// Package tribe keeps the deployment's public name and contact details.
package tribe

import (
	"context"
	"net/mail"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/phone"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/text"
)

// Service handles /tribe.
type Service struct {
	*platform.Platform
}

// NewService returns the service.
func NewService(p *platform.Platform) *Service {
	return &Service{Platform: p}
}

// LoadTribe returns the public settings. The root node's initial name counts as no name.
func (s *Service) LoadTribe(ctx context.Context) (api.Tribe, error) {
	tribe := api.Tribe{TimeZone: s.Config.TimeZone, LinkBaseURL: s.Config.PublicURL, MembershipMode: s.Config.MembershipMode}
	err := s.DB.QueryRow(ctx, `
		SELECT coalesce(nullif(root.name, 'القبيلة'), ''), contact.email, contact.phone
		FROM tree_nodes root, tribe_contact contact WHERE root.level = 'tribe'`,
	).Scan(&tribe.Name, &tribe.ContactEmail, &tribe.ContactPhone)
	return tribe, err
}

// GetTribe is public, because the sign-in screen names the tribe.
func (s *Service) GetTribe(ctx context.Context, _ api.GetTribeRequestObject) (api.GetTribeResponseObject, error) {
	tribe, err := s.LoadTribe(ctx)
	return api.GetTribe200JSONResponse(tribe), err
}

// UpdateTribe renames the tree's root and replaces the contact details.
func (s *Service) UpdateTribe(ctx context.Context, request api.UpdateTribeRequestObject) (api.UpdateTribeResponseObject, error) {
	input := request.Body
	if err := cleanInput(input); err != nil {
		return nil, err
	}
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		var rootID uuid.UUID
		if err := tx.QueryRow(ctx, `UPDATE tree_nodes SET name = $1 WHERE level = 'tribe' RETURNING id`, input.Name).Scan(&rootID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE tribe_contact SET email = $1, phone = $2`, input.ContactEmail, input.ContactPhone); err != nil {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionTribeEdited, rootID, input.Name)
	})
	if err != nil {
		return nil, err
	}
	tribe, err := s.LoadTribe(ctx)
	return api.UpdateTribe200JSONResponse(tribe), err
}

func cleanInput(input *api.TribeUpdate) error {
	var form text.Form
	form.CleanLine("name", &input.Name, 2, 60)
	form.CleanLine("contactEmail", &input.ContactEmail, 0, 254)
	form.CleanLine("contactPhone", &input.ContactPhone, 0, 64)
	if err := form.Err(); err != nil {
		return err
	}
	if input.ContactEmail != "" {
		address, err := mail.ParseAddress(input.ContactEmail)
		if err != nil {
			return apperror.Invalid("contactEmail", api.ErrorCodeInvalidEmail, "contactEmail %q is not a mail address", input.ContactEmail)
		}
		input.ContactEmail = address.Address
	}
	if input.ContactPhone == "" {
		return nil
	}
	number, err := phone.Parse("contactPhone", input.ContactPhone)
	input.ContactPhone = number.E164
	return err
}
