package gift

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/ledger"
	"ezwa/server/internal/member"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

// SendGift sends a gift over HTTP.
func (s *Service) SendGift(ctx context.Context, request api.SendGiftRequestObject) (api.SendGiftResponseObject, error) {
	send, err := s.sendOnce(ctx, *request.Body)
	return api.SendGift201JSONResponse(send), err
}

// sendOnce looks for an earlier result only after a failure. A repeated requestId always fails, on the
// unique index if nothing refuses it sooner, so a new gift pays for no lookup.
func (s *Service) sendOnce(ctx context.Context, input api.GiftSendInput) (api.GiftSend, error) {
	if input.Quantity == nil {
		input.Quantity = new(1)
	}
	send, sendErr := s.createSend(ctx, input)
	if sendErr == nil {
		return send, nil
	}
	first, err := s.findSend(ctx, input.RequestID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GiftSend{}, sendErr
	}
	if err != nil {
		return api.GiftSend{}, err
	}
	isSameRequest := first.GiftID == input.GiftID && first.Quantity == *input.Quantity && first.ReceiverID == input.ReceiverID &&
		first.ContextType == input.ContextType && first.ContextID == input.ContextID
	if !isSameRequest {
		return api.GiftSend{}, apperror.Conflict(api.ErrorCodeRequestIDReused, "requestId %q was used for a different gift", input.RequestID)
	}
	return first, nil
}

func (s *Service) createSend(ctx context.Context, input api.GiftSendInput) (api.GiftSend, error) {
	giftContext, isRegistered := s.contexts[input.ContextType]
	if !isRegistered {
		return api.GiftSend{}, apperror.NotFound("%s %s does not exist", input.ContextType, input.ContextID)
	}
	senderID := session.GetUserID(ctx)
	facts, err := s.loadFacts(ctx, senderID, input)
	if err != nil {
		return api.GiftSend{}, err
	}
	if err := facts.checkParties(input); err != nil {
		return api.GiftSend{}, err
	}
	if err := giftContext.Authorize(ctx, Target{ContextID: input.ContextID, SenderID: senderID, ReceiverID: input.ReceiverID}); err != nil {
		return api.GiftSend{}, err
	}
	id, err := uuid.NewV7()
	if err != nil {
		return api.GiftSend{}, err
	}
	send := api.GiftSend{
		ID: id, GiftID: input.GiftID, SenderID: senderID, ReceiverID: input.ReceiverID,
		ContextType: input.ContextType, ContextID: input.ContextID,
		Quantity: *input.Quantity, Coins: facts.gift.PriceCoins * *input.Quantity,
		// PostgreSQL keeps microseconds, and a repeated request must return the same value.
		CreatedAt: s.Clock.Now().UTC().Truncate(time.Microsecond),
		Gift:      s.Present(*facts.gift), Sender: s.Members.Present(facts.sender), Receiver: s.Members.Present(*facts.receiver),
	}
	if err := checkPayment(send, input.ExpectedCoins, facts.coinBalance); err != nil {
		return api.GiftSend{}, err
	}
	return send, s.commitSend(ctx, giftContext, input.RequestID, send)
}

// commitSend writes the gift as one batch, which PostgreSQL runs as one transaction. No lock is
// held across a network round trip.
func (s *Service) commitSend(ctx context.Context, giftContext Context, requestID string, send api.GiftSend) error {
	var batch pgx.Batch
	batch.Queue(`
		INSERT INTO gift_sends (id, request_id, gift_id, sender_id, receiver_id, context_type, context_id, quantity, coins, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		send.ID, requestID, send.GiftID, send.SenderID, send.ReceiverID, send.ContextType, send.ContextID,
		send.Quantity, send.Coins, send.CreatedAt)
	publish, err := s.queueAnnouncement(&batch, giftContext.ChannelKind, send)
	if err != nil {
		return err
	}
	ledger.QueueGift(&batch, send)
	if giftContext.QueueStatements != nil {
		giftContext.QueueStatements(&batch, send)
	}
	err = s.DB.SendBatch(ctx, &batch).Close()
	if ledger.IsOverdraft(err) {
		return newInsufficientCoinsError(send.Coins)
	}
	if err != nil {
		return err
	}
	ctx = context.WithoutCancel(ctx)
	publish(ctx)
	if giftContext.AfterCommit != nil {
		giftContext.AfterCommit(ctx, send)
	}
	return nil
}

func (s *Service) queueAnnouncement(batch *pgx.Batch, channelKind string, send api.GiftSend) (func(context.Context), error) {
	if channelKind == "" {
		return func(context.Context) {}, nil
	}
	return s.Hub.QueueEvents(batch, realtime.Event{
		Channel: realtime.Channel{Kind: channelKind, ID: send.ContextID}, Type: "gift.sent", Payload: send, AuthorID: send.SenderID,
	})
}

func (s *Service) findSend(ctx context.Context, requestID string) (api.GiftSend, error) {
	var send api.GiftSend
	var gift Row
	var sender, receiver member.Row
	err := s.DB.QueryRow(ctx, `
		SELECT gs.id, gs.context_type, gs.context_id, gs.quantity, gs.coins, gs.created_at,
			`+Select+`, `+member.Select("sender")+`, `+member.Select("receiver")+`
		FROM gift_sends gs
		JOIN gifts g ON g.id = gs.gift_id
		JOIN users sender ON sender.id = gs.sender_id
		JOIN users receiver ON receiver.id = gs.receiver_id
		WHERE gs.sender_id = $1 AND gs.request_id = $2`, session.GetUserID(ctx), requestID,
	).Scan(&send.ID, &send.ContextType, &send.ContextID, &send.Quantity, &send.Coins, &send.CreatedAt, &gift, &sender, &receiver)
	send.GiftID, send.SenderID, send.ReceiverID = gift.ID, sender.ID, receiver.ID
	send.Gift, send.Sender, send.Receiver = s.Present(gift), s.Members.Present(sender), s.Members.Present(receiver)
	return send, err
}
