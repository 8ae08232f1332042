package realtime

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/httpapi"
)

func FuzzCommandIsValidOrABadRequest(f *testing.F) {
	contract, err := httpapi.LoadContract()
	require.NoError(f, err)
	f.Add([]byte(`{"id":"1","type":"feed.join","channel":"feed","lastEventId":"AB-1"}`))
	f.Add([]byte(`{"type":"chat.send","channel":"room:00000000-0000-0000-0000-000000000001","payload":{"text":"هلا"}}`))
	f.Add([]byte(`{"type":"table.move","channel":"table:","payload":[null]}`))

	f.Fuzz(func(t *testing.T, data []byte) {
		message, err := decodeClientMessage(data)
		if err == nil {
			_, err = parseChannel(message.Channel)
		}
		if err == nil {
			err = contract.ValidateCommand(message.Type, message.Payload)
		}

		require.True(t, err == nil || apperror.HasCode(err, api.ErrorCodeInvalidRequest), "%v", err)
		require.GreaterOrEqual(t, parsePosition(message.LastEventID).sequence, int64(0))
	})
}
