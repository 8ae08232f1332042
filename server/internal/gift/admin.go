package gift

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/text"
)

const maxNameLength = 20

// ListManagedGifts returns the whole catalogue.
func (s *Service) ListManagedGifts(ctx context.Context, _ api.ListManagedGiftsRequestObject) (api.ListManagedGiftsResponseObject, error) {
	gifts, err := s.queryGifts(ctx, true)
	return api.ListManagedGifts200JSONResponse{Items: gifts}, err
}

// CreateGift adds a gift whose animation and icon have been uploaded.
func (s *Service) CreateGift(ctx context.Context, request api.CreateGiftRequestObject) (api.CreateGiftResponseObject, error) {
	input := request.Body
	if err := cleanNames(&input.Name, &input.EnglishName); err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := s.keepAssets(ctx, tx, input.AnimationKey, input.IconKey); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO gifts (id, name, english_name, tier, price_coins, animation_key, icon_key) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			id.String(), input.Name, input.EnglishName, input.Tier, input.PriceCoins, input.AnimationKey, input.IconKey)
		if err != nil {
			return err
		}
		return s.recordAction(ctx, tx, api.AuditActionGiftAdded, id.String(), input.Name)
	})
	if err != nil {
		return nil, replaceSharedAssetError(err)
	}
	gift, err := database.QueryOne(ctx, s.DB, s.scanGift, `SELECT `+Select+` FROM gifts g WHERE g.id = $1`, id.String())
	return api.CreateGift201JSONResponse(gift), err
}

// UpdateGift renames, prices, retires or restores a gift, or replaces its files.
func (s *Service) UpdateGift(ctx context.Context, request api.UpdateGiftRequestObject) (api.UpdateGiftResponseObject, error) {
	update := request.Body
	if err := cleanNames(update.Name, update.EnglishName); err != nil {
		return nil, err
	}
	var previous, current Row
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := tx.QueryRow(ctx, `SELECT `+Select+` FROM gifts g WHERE g.id = $1 FOR UPDATE`, request.GiftID).Scan(&previous); err != nil {
			return apperror.ReplaceNoRows(err, "gift %q does not exist", request.GiftID)
		}
		err := tx.QueryRow(ctx, `
			UPDATE gifts g SET name = coalesce($2, name), english_name = coalesce($3, english_name), tier = coalesce($4, tier),
				price_coins = coalesce($5, price_coins), animation_key = coalesce($6, animation_key),
				icon_key = coalesce($7, icon_key), is_retired = coalesce($8, is_retired)
			WHERE g.id = $1 RETURNING `+Select,
			request.GiftID, update.Name, update.EnglishName, update.Tier, update.PriceCoins, update.AnimationKey, update.IconKey, update.IsRetired,
		).Scan(&current)
		if err != nil {
			return err
		}
		if err := s.replaceAsset(ctx, tx, previous.AnimationKey, current.AnimationKey); err != nil {
			return err
		}
		if err := s.replaceAsset(ctx, tx, previous.IconKey, current.IconKey); err != nil {
			return err
		}
		action := api.AuditActionGiftEdited
		if current.IsRetired && !previous.IsRetired {
			action = api.AuditActionGiftRetired
		}
		return s.recordAction(ctx, tx, action, current.ID, current.Name)
	})
	return api.UpdateGift200JSONResponse(s.Present(current)), replaceSharedAssetError(err)
}

func cleanNames(name, englishName *string) error {
	var form text.Form
	form.CleanLine("name", name, 1, maxNameLength)
	form.CleanLine("englishName", englishName, 1, maxNameLength)
	return form.Err()
}

// recordAction derives the audit log's UUID from giftID, which is a word for a built-in gift.
func (s *Service) recordAction(ctx context.Context, tx *database.Tx, action api.AuditAction, giftID, name string) error {
	return s.Audit.Record(ctx, tx, action, uuid.NewSHA1(uuid.Nil, []byte(giftID)), name)
}

func replaceSharedAssetError(err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.Conflict(api.ErrorCodeUnknownGiftAsset, "animationKey or iconKey belongs to another gift")
	}
	return err
}
