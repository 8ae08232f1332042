package chat

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

const (
	historyLength   = 30
	retentionPeriod = 6 * time.Hour
	redisTimeout    = time.Second
)

// storedMessage names its author by id, so that a ban, a block or a deletion hides it at once.
type storedMessage struct {
	ID        uuid.UUID        `json:"id"`
	Channel   realtime.Channel `json:"channel"`
	AuthorID  uuid.UUID        `json:"authorId"`
	Text      string           `json:"text"`
	CreatedAt time.Time        `json:"createdAt"`
}

func (m storedMessage) present(author api.Member) api.ChatMessage {
	return api.ChatMessage{ID: m.ID, Author: author, Text: m.Text, CreatedAt: m.CreatedAt}
}

func (s *Service) getMessageKey(id uuid.UUID) string {
	return s.RedisKeyPrefix + "chat:message:" + id.String()
}

func (s *Service) getHistoryKey(channel realtime.Channel) string {
	return s.RedisKeyPrefix + "chat:history:" + channel.String()
}

// storeMessage keeps a message in its channel's history, and for longer under its id for reports.
func (s *Service) storeMessage(ctx context.Context, message storedMessage) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	historyKey := s.getHistoryKey(message.Channel)
	_, err = s.Redis.TxPipelined(ctx, func(pipeline redis.Pipeliner) error {
		pipeline.Set(ctx, s.getMessageKey(message.ID), encoded, retentionPeriod)
		pipeline.RPush(ctx, historyKey, encoded)
		pipeline.LTrim(ctx, historyKey, -historyLength, -1)
		pipeline.Expire(ctx, historyKey, retentionPeriod)
		return nil
	})
	if err != nil {
		s.Logger.WarnContext(ctx, "chat message not stored", "error", err)
		return apperror.Unavailable(api.ErrorCodeServiceUnavailable, "the chat store is unreachable")
	}
	return nil
}

// GetHistory returns the channel's latest messages that the viewer may see, oldest first.
// While Redis is down it returns none, so that a snapshot still succeeds.
func (s *Service) GetHistory(ctx context.Context, channel realtime.Channel) ([]api.ChatMessage, error) {
	redisContext, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	entries, err := s.Redis.LRange(redisContext, s.getHistoryKey(channel), 0, -1).Result()
	if err != nil {
		s.Logger.WarnContext(ctx, "chat history not read", "error", err)
	}
	messages := []api.ChatMessage{}
	if len(entries) == 0 {
		return messages, nil
	}

	stored, authorIDs := make([]storedMessage, len(entries)), make([]uuid.UUID, len(entries))
	for index, entry := range entries {
		if err := json.Unmarshal([]byte(entry), &stored[index]); err != nil {
			return nil, err
		}
		authorIDs[index] = stored[index].AuthorID
	}
	authors, err := database.QueryRows(ctx, s.DB, s.Members.Scan, `
		SELECT `+member.Select("u")+` FROM users u WHERE u.id = ANY($2) AND `+member.IsVisible("u", "$1"),
		session.GetUserID(ctx), authorIDs)
	for _, message := range stored {
		for _, author := range authors {
			if author.ID == message.AuthorID {
				messages = append(messages, message.present(author))
			}
		}
	}
	return messages, err
}

// readMessage also returns the message's encoding, by which its history entry is found.
func (s *Service) readMessage(ctx context.Context, id uuid.UUID) (message storedMessage, encoded []byte, err error) {
	encoded, err = s.Redis.Get(ctx, s.getMessageKey(id)).Bytes()
	if errors.Is(err, redis.Nil) {
		return message, nil, apperror.NotFound("chat message %s has expired or does not exist", id)
	}
	if err == nil {
		err = json.Unmarshal(encoded, &message)
	}
	return message, encoded, err
}

func (s *Service) loadReportedMessage(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	message, _, err := s.readMessage(ctx, id)
	return platform.ReportedContent{AuthorID: message.AuthorID, Text: message.Text}, err
}

func (s *Service) removeMessage(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	message, encoded, err := s.readMessage(ctx, id)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.Redis.LRem(ctx, s.getHistoryKey(message.Channel), 0, encoded).Err(); err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{
		Channel: message.Channel, Type: "chat.deleted", Payload: api.ResourceReference{ID: id},
	})
}
