package moderation

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/account"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/phone"
	"ezwa/server/internal/text"
)

var selectManagedMembers = `SELECT ` + member.Select("u") + `, u.lineage, u.role, u.status, u.created_at FROM users u `

var filterConditions = map[api.ListManagedMembersParamsFilter]string{
	api.ListManagedMembersParamsFilterPending: `u.status = 'pending'`,
	api.ListManagedMembersParamsFilterBanned:  `u.status = 'banned'`,
	api.ListManagedMembersParamsFilterAdmins:  `u.role = 'admin'`,
}

func (s *Service) scanManagedMember(row pgx.CollectableRow) (api.ManagedMember, error) {
	var managed api.ManagedMember
	var summary member.Row
	err := row.Scan(&summary, &managed.Lineage, &managed.Role, &managed.Status, &managed.CreatedAt)
	managed.Member = s.Members.Present(summary)
	return managed, err
}

// ListManagedMembers returns a page of members of any status. It never returns a phone number.
func (s *Service) ListManagedMembers(ctx context.Context, request api.ListManagedMembersRequestObject) (api.ListManagedMembersResponseObject, error) {
	conditions := []string{`u.display_name <> ''`, `(u.created_at, u.id) < (@time, @id)`}
	args := pgx.NamedArgs{"limit": page.QueryLimit}
	if filter := request.Params.Filter; filter != nil {
		conditions = append(conditions, filterConditions[*filter])
	}
	if query := request.Params.Q; query != nil {
		if number, err := phone.Parse("q", *query); err == nil {
			conditions, args["phone"] = append(conditions, `u.phone = @phone`), number.E164
		} else if name := arabic.Normalize(text.CleanLine(*query)); name != "" {
			// Normalize has removed LIKE's wildcards along with all other punctuation.
			conditions, args["pattern"] = append(conditions, `normalize_arabic(u.display_name) LIKE @pattern`), "%"+name+"%"
		}
	}
	getKey := func(managed api.ManagedMember) page.TimeKey {
		return page.TimeKey{Time: managed.CreatedAt, ID: managed.Member.ID}
	}
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.ManagedMember, error) {
		args["time"], args["id"] = key.Time, key.ID
		return database.QueryRows(ctx, s.DB, s.scanManagedMember,
			selectManagedMembers+`WHERE `+strings.Join(conditions, " AND ")+` ORDER BY u.created_at DESC, u.id DESC LIMIT @limit`,
			// The best index depends on the pattern, so the statement is planned each time.
			pgx.QueryExecModeCacheDescribe, args)
	})
	return api.ListManagedMembers200JSONResponse(result), err
}

// changeMember calls change with the locked member, audits action, and tells the member and the admins.
func (s *Service) changeMember(ctx context.Context, userID uuid.UUID, action api.AuditAction, change func(*database.Tx, api.ManagedMember) error) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		managed, err := database.QueryOne(ctx, tx, s.scanManagedMember,
			selectManagedMembers+`WHERE u.id = $1 AND u.status <> 'deleted' FOR NO KEY UPDATE`, userID)
		if err != nil {
			return apperror.ReplaceNoRows(err, "user %s does not exist", userID)
		}
		if err := change(tx, managed); err != nil {
			return err
		}
		if err := s.Audit.Record(ctx, tx, action, userID, managed.Member.DisplayName); err != nil {
			return err
		}
		if err := s.Hub.PublishOnCommit(ctx, tx, account.NewChangedEvent(userID)); err != nil {
			return err
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
}

// AdmitMember lets a pending member in.
func (s *Service) AdmitMember(ctx context.Context, request api.AdmitMemberRequestObject) (api.AdmitMemberResponseObject, error) {
	return api.AdmitMember204Response{}, s.changeMember(ctx, request.ID, api.AuditActionMemberAdmitted, func(tx *database.Tx, managed api.ManagedMember) error {
		if managed.Status != api.UserStatusPending {
			return apperror.Conflict(api.ErrorCodeMemberNotPending, "user %s has status %q", request.ID, managed.Status)
		}
		_, err := tx.Exec(ctx, `UPDATE users SET is_admitted = true WHERE id = $1`, request.ID)
		return err
	})
}

// BanMember closes the member's sockets and refuses their later requests.
func (s *Service) BanMember(ctx context.Context, request api.BanMemberRequestObject) (api.BanMemberResponseObject, error) {
	return api.BanMember204Response{}, s.changeMember(ctx, request.ID, api.AuditActionMemberBanned, func(tx *database.Tx, managed api.ManagedMember) error {
		if managed.Role == api.RoleAdmin {
			return apperror.Conflict(api.ErrorCodeCannotBanAdmin, "user %s is an admin; remove the role first", request.ID)
		}
		if _, err := tx.Exec(ctx, `UPDATE users SET is_banned = true WHERE id = $1`, request.ID); err != nil {
			return err
		}
		if err := s.Hub.DisconnectUser(ctx, tx, request.ID); err != nil {
			return err
		}
		return s.OnBan.Run(ctx, tx, request.ID)
	})
}

// UnbanMember returns the member to the status that they had.
func (s *Service) UnbanMember(ctx context.Context, request api.UnbanMemberRequestObject) (api.UnbanMemberResponseObject, error) {
	return api.UnbanMember204Response{}, s.changeMember(ctx, request.ID, api.AuditActionMemberUnbanned, func(tx *database.Tx, _ api.ManagedMember) error {
		_, err := tx.Exec(ctx, `UPDATE users SET is_banned = false WHERE id = $1`, request.ID)
		return err
	})
}

// SetMemberRole appoints or removes an admin.
func (s *Service) SetMemberRole(ctx context.Context, request api.SetMemberRoleRequestObject) (api.SetMemberRoleResponseObject, error) {
	role, action := request.Body.Role, api.AuditActionAdminAppointed
	if role == api.RoleMember {
		action = api.AuditActionAdminRemoved
	}
	return api.SetMemberRole204Response{}, s.changeMember(ctx, request.ID, action, func(tx *database.Tx, managed api.ManagedMember) error {
		if role == api.RoleAdmin && managed.Status != api.UserStatusActive {
			return apperror.Conflict(api.ErrorCodeMemberNotActive, "user %s has status %q", request.ID, managed.Status)
		}
		if role == api.RoleMember {
			if err := account.RequireAnotherAdmin(ctx, tx, request.ID); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `UPDATE users SET role = $2 WHERE id = $1`, request.ID, role)
		return err
	})
}
