package sound_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testclip"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

func listSounds(t *testing.T, member *testserver.Member) []api.Sound {
	t.Helper()
	return testserver.Get[api.SoundPage](t, member, "/sounds").Items
}

func newSoundUpload(content []byte) client.Upload {
	return client.Upload{Fields: map[string]string{"arabicName": "هجيني"}, FileName: "sound.wav", Content: content}
}

func TestLibraryStartsWithSixPlayableSounds(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	sounds := listSounds(t, member)

	require.Len(t, sounds, 6)
	for _, sound := range sounds {
		path := testclip.WriteFile(t, "sound.m4a", member.Request(t, http.MethodGet, sound.URL, nil).Body)
		require.InDelta(t, sound.DurationSeconds, testclip.ProbeStreams(t, path)[0].DurationSeconds, 0.1, sound.Name.En)
	}
}

func TestAdminAddsSound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tone := testclip.ReadFile(t, testclip.Generate(t, "tone.wav", "-f lavfi -i sine -t 2"))

	sound := testserver.Post[api.Sound](t, server.CreateAdmin(t), "/admin/sounds", newSoundUpload(tone))

	require.Equal(t, api.SoundName{Ar: "هجيني", En: "هجيني"}, sound.Name)
	require.Equal(t, sound.ID, listSounds(t, server.CreateMember(t))[0].ID)
}

func TestFileThatIsNotAudioIsRefused(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)

	response := admin.Request(t, http.MethodPost, "/admin/sounds", newSoundUpload([]byte("plain text")))

	require.Equal(t, api.ErrorCodeUnsupportedSound, response.ErrorCode)
}

func TestWithdrawnSoundLeavesTheLibrary(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)
	sounds := listSounds(t, admin)

	admin.RequireSuccess(t, http.MethodDelete, "/admin/sounds/"+sounds[0].ID.String(), nil)

	require.Equal(t, sounds[1:], listSounds(t, admin))
}
