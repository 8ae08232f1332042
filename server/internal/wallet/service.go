// Package wallet shows balances and ledgers to their members and to admins.
package wallet

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/ledger"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// Service implements the wallet routes.
type Service struct {
	*platform.Platform
	gifts *gift.Service
}

// NewService returns a service that presents the gifts in a ledger with gifts.
func NewService(p *platform.Platform, gifts *gift.Service) *Service {
	return &Service{Platform: p, gifts: gifts}
}

// GetWallet returns the viewer's balances.
func (s *Service) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	wallet, err := ledger.GetWallet(ctx, s.DB, session.GetUserID(ctx))
	return api.GetWallet200JSONResponse(wallet), err
}

// ListWalletTransactions returns a page of the viewer's ledger.
func (s *Service) ListWalletTransactions(ctx context.Context, request api.ListWalletTransactionsRequestObject) (api.ListWalletTransactionsResponseObject, error) {
	filter := historyFilter{userID: session.GetUserID(ctx), kind: request.Params.Kind}
	result, err := s.loadHistory(ctx, filter, request.Params.Cursor)
	return api.ListWalletTransactions200JSONResponse(result), err
}

// GetMemberWallet returns any member's balances to an admin.
func (s *Service) GetMemberWallet(ctx context.Context, request api.GetMemberWalletRequestObject) (api.GetMemberWalletResponseObject, error) {
	owner, err := s.Members.Get(ctx, s.DB, request.ID)
	if err != nil {
		return nil, err
	}
	wallet, err := ledger.GetWallet(ctx, s.DB, request.ID)
	return api.GetMemberWallet200JSONResponse{Member: owner, Wallet: wallet}, err
}

// ListMemberWalletTransactions returns a page of any member's ledger to an admin.
func (s *Service) ListMemberWalletTransactions(ctx context.Context, request api.ListMemberWalletTransactionsRequestObject) (api.ListMemberWalletTransactionsResponseObject, error) {
	result, err := s.loadHistory(ctx, historyFilter{userID: request.ID, ignoresBlocks: true}, request.Params.Cursor)
	return api.ListMemberWalletTransactions200JSONResponse(result), err
}
