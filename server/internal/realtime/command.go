package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime/debug"
	"slices"
	"strings"
	"time"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/session"
)

const commandTimeout = 15 * time.Second

type commandHandler func(ctx context.Context, channel Channel, payload json.RawMessage) (any, error)

// HandleCommand registers a command that a member sends on a channel which they have joined and
// whose kind is one of kinds. The result of handle is the acknowledgement's payload.
func HandleCommand[P any](
	hub *Hub, commandType string, kinds []string,
	handle func(ctx context.Context, channel Channel, payload P) (any, error),
) {
	hub.commands[commandType] = func(ctx context.Context, channel Channel, encoded json.RawMessage) (any, error) {
		if !slices.Contains(kinds, channel.Kind) {
			return nil, apperror.BadRequest("command %s does not apply to channel %s", commandType, channel)
		}
		var payload P
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return nil, apperror.BadRequest("payload of %s: %v", commandType, err)
		}
		return handle(ctx, channel, payload)
	}
}

func (c *connection) handleMessage(data []byte) {
	if c.isClosed.Load() {
		return
	}
	var result any
	message, err := decodeClientMessage(data)
	if err == nil {
		err = c.runAsViewer(func(ctx context.Context) error {
			result, err = c.runCommand(ctx, message)
			return err
		})
	}
	if err == nil {
		c.sendMessage(serverMessage{Type: "ack", ID: message.ID, Payload: result})
		return
	}
	problem := apperror.ToProblem(err)
	if problem.Code == api.ErrorCodeInternalError {
		c.hub.logger.Error("command failed", "type", message.Type, "error", err)
	}
	c.sendMessage(serverMessage{Type: "error", ID: message.ID, Code: problem.Code, Detail: problem.Detail})
}

func decodeClientMessage(data []byte) (clientMessage, error) {
	var message clientMessage
	if err := json.Unmarshal(data, &message); err != nil {
		return message, apperror.BadRequest("the message is not a command: %v", err)
	}
	if len(message.Payload) == 0 || string(message.Payload) == "null" {
		message.Payload = json.RawMessage("{}")
	}
	return message, nil
}

// runAsViewer reloads the session first, so that a ban holds even if its control message was lost.
func (c *connection) runAsViewer(run func(ctx context.Context) error) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	viewer, err := c.hub.sessions.LoadViewer(ctx, c.sessionID)
	if err == nil {
		err = viewer.RequireActive()
	}
	if apperror.HasCode(err, api.ErrorCodeUnauthenticated) || apperror.HasCode(err, api.ErrorCodeAccountBanned) {
		c.close(closeSessionRevoked)
	}
	if err != nil {
		return err
	}
	return run(session.WithViewer(ctx, viewer))
}

func (c *connection) runCommand(ctx context.Context, message clientMessage) (any, error) {
	channel, err := parseChannel(message.Channel)
	if err != nil {
		return nil, err
	}
	if err := c.hub.validateCommand(message.Type, message.Payload); err != nil {
		return nil, err
	}
	joined := c.findSubscription(channel)
	kind, isKnownKind := c.hub.kinds[channel.Kind]
	handle, isKnownCommand := c.hub.commands[message.Type]
	switch action := strings.TrimPrefix(message.Type, channel.Kind); {
	case isKnownKind && action == ".join":
		return nil, c.joinChannel(ctx, channel, kind, message)
	case isKnownKind && action == ".leave":
		if joined != nil {
			c.removeSubscription(joined, true)
		}
		return nil, nil
	case !isKnownCommand:
		return nil, apperror.BadRequest("command %q is unknown for channel %s", message.Type, channel)
	case joined == nil:
		return nil, apperror.Conflict(api.ErrorCodeNotJoined, "command %s needs a join of channel %s first", message.Type, channel)
	default:
		return handle(ctx, channel, message.Payload)
	}
}
