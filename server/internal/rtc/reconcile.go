package rtc

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"ezwa/server/internal/realtime"
)

// Reconcile compares every media room with the rules, because webhooks and updates can be lost.
func (s *Service) Reconcile(ctx context.Context) error {
	roomNames, err := s.client.listRoomNames(ctx)
	isAvailable := err == nil
	if isAvailable && s.isUnavailable.Swap(false) {
		s.Logger.InfoContext(ctx, "LiveKit is reachable")
	}
	failures := []error{s.ignoreOutage(ctx, err)}

	for _, name := range roomNames {
		if channel, err := s.parseRoomName(name); err == nil {
			failures = append(failures, s.ignoreOutage(ctx, s.syncRoom(ctx, channel)))
		}
	}
	for kindName, kind := range s.kinds {
		if kind.ListWatchedIDs == nil {
			continue
		}
		roomIDs, err := kind.ListWatchedIDs(ctx)
		if err != nil {
			failures = append(failures, fmt.Errorf("list the watched rooms of kind %q: %w", kindName, err))
		}
		for _, roomID := range roomIDs {
			if channel := (realtime.Channel{Kind: kindName, ID: roomID}); !slices.Contains(roomNames, channel.String()) {
				failures = append(failures, s.reportPresence(ctx, channel, Presence{IsKnown: isAvailable}))
			}
		}
	}
	return errors.Join(failures...)
}
