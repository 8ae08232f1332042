package gift

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
)

// Select is the SQL expression that selects the gifts row named g as one Row value.
const Select = `CASE WHEN g.id IS NOT NULL THEN
	ROW(g.id, g.name, g.english_name, g.tier, g.price_coins, g.animation_key, g.icon_key, g.is_retired) END`

// Row is the scan target of Select. Scan into *Row after an outer join.
type Row struct {
	ID           string
	Name         string
	EnglishName  string
	Tier         string
	PriceCoins   int
	AnimationKey string
	IconKey      string
	IsRetired    bool
}

// Present returns row with the URLs of its files.
func (s *Service) Present(row Row) api.Gift {
	return api.Gift{
		ID:           row.ID,
		Name:         row.Name,
		EnglishName:  row.EnglishName,
		Tier:         api.GiftTier(row.Tier),
		PriceCoins:   row.PriceCoins,
		AnimationURL: s.getAssetURL(row.AnimationKey),
		IconURL:      s.getAssetURL(row.IconKey),
		IsRetired:    row.IsRetired,
	}
}

func (s *Service) getAssetURL(key string) string {
	if strings.HasPrefix(key, builtInKeyPrefix) {
		return "/" + key
	}
	return s.Files.SignURL(key)
}

func (s *Service) scanGift(result pgx.CollectableRow) (api.Gift, error) {
	var row Row
	err := result.Scan(&row)
	return s.Present(row), err
}

// ListGifts returns the gifts that can be sent.
func (s *Service) ListGifts(ctx context.Context, _ api.ListGiftsRequestObject) (api.ListGiftsResponseObject, error) {
	gifts, err := s.queryGifts(ctx, false)
	return api.ListGifts200JSONResponse{Items: gifts}, err
}

func (s *Service) queryGifts(ctx context.Context, includesRetired bool) ([]api.Gift, error) {
	return database.QueryRows(ctx, s.DB, s.scanGift,
		`SELECT `+Select+` FROM gifts g WHERE $1 OR NOT g.is_retired ORDER BY g.price_coins, g.id`, includesRetired)
}
