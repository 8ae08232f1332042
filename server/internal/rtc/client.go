package rtc

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/livekit/protocol/auth"
	"github.com/livekit/protocol/livekit"
	"github.com/twitchtv/twirp"
)

const (
	requestTimeout     = 3 * time.Second
	adminTokenLifetime = time.Minute
)

// ErrUnavailable wraps every failed call to LiveKit.
var ErrUnavailable = errors.New("media server is unavailable")

// client calls LiveKit's RoomService. An absent room or participant is not an error: the member
// may have left at any moment, and the desired state then already holds.
type client struct {
	config      Config
	roomService livekit.RoomService
}

func newClient(config Config) *client {
	httpClient := &http.Client{Timeout: requestTimeout}
	return &client{config: config, roomService: livekit.NewRoomServiceProtobufClient(config.URL.String(), httpClient)}
}

func (c *client) listRoomNames(ctx context.Context) ([]string, error) {
	response, err := callRoomService(ctx, c, "", c.roomService.ListRooms, &livekit.ListRoomsRequest{})
	names := make([]string, 0, len(response.GetRooms()))
	for _, room := range response.GetRooms() {
		names = append(names, room.GetName())
	}
	return names, err
}

func (c *client) listParticipants(ctx context.Context, roomName string) ([]*livekit.ParticipantInfo, error) {
	request := &livekit.ListParticipantsRequest{Room: roomName}
	response, err := callRoomService(ctx, c, roomName, c.roomService.ListParticipants, request)
	return response.GetParticipants(), err
}

// getParticipant returns nil when identity is not in the room.
func (c *client) getParticipant(ctx context.Context, roomName, identity string) (*livekit.ParticipantInfo, error) {
	request := &livekit.RoomParticipantIdentity{Room: roomName, Identity: identity}
	return callRoomService(ctx, c, roomName, c.roomService.GetParticipant, request)
}

func (c *client) updatePermissions(ctx context.Context, roomName, identity string, permissions Permissions) error {
	request := &livekit.UpdateParticipantRequest{Room: roomName, Identity: identity, Permission: permissions.toLiveKit()}
	_, err := callRoomService(ctx, c, roomName, c.roomService.UpdateParticipant, request)
	return err
}

func (c *client) removeParticipant(ctx context.Context, roomName, identity string) error {
	request := &livekit.RoomParticipantIdentity{Room: roomName, Identity: identity}
	_, err := callRoomService(ctx, c, roomName, c.roomService.RemoveParticipant, request)
	return err
}

func (c *client) deleteRoom(ctx context.Context, roomName string) error {
	_, err := callRoomService(ctx, c, roomName, c.roomService.DeleteRoom, &livekit.DeleteRoomRequest{Room: roomName})
	return err
}

func callRoomService[Request, Response any](
	ctx context.Context, c *client, roomName string,
	method func(context.Context, *Request) (*Response, error), request *Request,
) (*Response, error) {
	if !c.config.isSet() {
		return nil, ErrUnavailable
	}
	token, err := auth.NewAccessToken(c.config.APIKey, c.config.APISecret).
		SetVideoGrant(&auth.VideoGrant{RoomAdmin: true, RoomList: true, RoomCreate: true, Room: roomName}).
		SetValidFor(adminTokenLifetime).
		ToJWT()
	if err != nil {
		return nil, fmt.Errorf("%w: sign admin token: %w", ErrUnavailable, err)
	}
	ctx, err = twirp.WithHTTPRequestHeaders(ctx, http.Header{"Authorization": {"Bearer " + token}})
	if err != nil {
		return nil, err
	}
	response, err := method(ctx, request)
	if err != nil && !isNotFound(err) {
		return nil, fmt.Errorf("%w: %T for room %q: %w", ErrUnavailable, request, roomName, err)
	}
	return response, nil
}

func isNotFound(err error) bool {
	var twirpError twirp.Error
	return errors.As(err, &twirpError) && twirpError.Code() == twirp.NotFound
}
