package gift

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/member"
)

// sendFacts is what the rules of a gift depend on, apart from its context.
type sendFacts struct {
	gift              *Row
	sender            member.Row
	receiver          *member.Row
	isReceiverVisible bool
	coinBalance       int
}

var selectSendFacts = `
	SELECT ` + Select + `, ` + member.Select("sender") + `, ` + member.Select("receiver") + `,
		coalesce(` + member.IsVisible("receiver", "$1") + `, false),
		coalesce((SELECT coins FROM wallets WHERE user_id = $1), 0)
	FROM users sender
	LEFT JOIN users receiver ON receiver.id = $2
	LEFT JOIN gifts g ON g.id = $3 AND NOT g.is_retired
	WHERE sender.id = $1`

func (s *Service) loadFacts(ctx context.Context, senderID uuid.UUID, input api.GiftSendInput) (sendFacts, error) {
	var facts sendFacts
	err := s.DB.QueryRow(ctx, selectSendFacts, senderID, input.ReceiverID, input.GiftID).
		Scan(&facts.gift, &facts.sender, &facts.receiver, &facts.isReceiverVisible, &facts.coinBalance)
	return facts, err
}

func (f sendFacts) checkParties(input api.GiftSendInput) error {
	switch {
	case f.gift == nil:
		return apperror.Invalid("giftId", api.ErrorCodeGiftUnavailable, "gift %q does not exist or is retired", input.GiftID)
	case f.receiver == nil:
		return ErrInvalidReceiver
	case f.receiver.ID == f.sender.ID:
		return apperror.Invalid("receiverId", api.ErrorCodeGiftToSelf, "receiverId is the sender")
	case !f.isReceiverVisible:
		return apperror.Forbidden(api.ErrorCodeGiftReceiverBlocked, "user %s is blocked or not active", input.ReceiverID)
	default:
		return nil
	}
}

// checkPayment refuses early. The balance's constraint decides between concurrent gifts.
func checkPayment(send api.GiftSend, expectedCoins *int, coinBalance int) error {
	switch {
	case send.Gift.Tier == api.GiftTierVip && !send.Sender.IsPlus:
		return apperror.Forbidden(api.ErrorCodePlusRequired, "gift %q needs a Plus subscription", send.GiftID)
	case expectedCoins != nil && *expectedCoins != send.Coins:
		return apperror.Conflict(api.ErrorCodeGiftPriceChanged, "expectedCoins is %d, but the total is %d", *expectedCoins, send.Coins)
	case coinBalance < send.Coins:
		return newInsufficientCoinsError(send.Coins)
	default:
		return nil
	}
}

func newInsufficientCoinsError(coins int) error {
	return apperror.Conflict(api.ErrorCodeInsufficientCoins, "the balance is below %d coins", coins)
}
