package profile

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

var (
	followLimit = ratelimit.Rule{Name: "follow", MaxCount: 300, Window: time.Hour}

	followedKind = notification.Kind{
		Type: "followed", Category: api.NotificationCategoryFollows, TargetType: api.TargetTypeUser,
		ArabicTitle: "متابعة جديدة من {actor}", EnglishTitle: "{actor} followed you",
	}
)

// FollowUser makes the viewer follow a member. Repeating it changes nothing.
func (s *Service) FollowUser(ctx context.Context, request api.FollowUserRequestObject) (api.FollowUserResponseObject, error) {
	followerID, followeeID := session.GetUserID(ctx), request.ID
	if followerID == followeeID {
		return nil, apperror.Invalid("id", api.ErrorCodeCannotTargetSelf, "user %s cannot follow themselves", followerID)
	}
	if err := s.Limiter.Check(ctx, followLimit, followerID); err != nil {
		return nil, err
	}
	return api.FollowUser204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := lockMemberPair(ctx, tx, followerID, followeeID); err != nil {
			return err
		}
		if err := requireVisibleMember(ctx, tx, followeeID); err != nil {
			return err
		}
		inserted, err := tx.Exec(ctx, `
			INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			followerID, followeeID, s.Clock.Now())
		if err != nil || inserted.RowsAffected() == 0 {
			return err
		}
		return s.notifyFollowee(ctx, tx, followerID, followeeID)
	})
}

// UnfollowUser ends the viewer's follow of a member, if there is one.
func (s *Service) UnfollowUser(ctx context.Context, request api.UnfollowUserRequestObject) (api.UnfollowUserResponseObject, error) {
	_, err := s.DB.Exec(ctx, `DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2`, session.GetUserID(ctx), request.ID)
	return api.UnfollowUser204Response{}, err
}

// notifyFollowee notifies once for each follower, so that following again cannot be used to harass.
func (s *Service) notifyFollowee(ctx context.Context, tx *database.Tx, followerID, followeeID uuid.UUID) error {
	wasNotified, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT EXISTS (
			SELECT FROM notifications n JOIN notification_recipients r ON r.notification_id = n.id
			WHERE n.type = $1 AND n.target_id = $2 AND r.user_id = $3)`,
		followedKind.Type, followerID, followeeID)
	if err != nil || wasNotified {
		return err
	}
	return s.Notifier.Notify(ctx, tx, notification.Notification{Kind: followedKind, TargetID: followerID, ActorID: &followerID}, followeeID)
}

func requireVisibleMember(ctx context.Context, q database.Querier, userID uuid.UUID) error {
	isVisible, err := member.CanSee(ctx, q, session.GetUserID(ctx), userID)
	if err == nil && !isVisible {
		return apperror.NotFound("user %s does not exist", userID)
	}
	return err
}

// lockMemberPair serialises a follow and a block between two members, so that neither misses the other.
func lockMemberPair(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) error {
	first, second := firstID.String(), secondID.String()
	return tx.Lock(ctx, "follow:"+min(first, second)+max(first, second))
}

func deleteFollowsAcrossBlock(ctx context.Context, tx *database.Tx, block platform.Block) error {
	if err := lockMemberPair(ctx, tx, block.BlockerID, block.BlockedID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1))`, block.BlockerID, block.BlockedID)
	return err
}

func deleteFollowsOfMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM follows WHERE follower_id = $1 OR followee_id = $1`, userID)
	return err
}
