//go:build faults

package faults

import (
	"bytes"
	"image/color"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/devdatabase"
)

func (c *cluster) publishPhoto(t *testing.T, admin *api.Session) api.NewsItem {
	t.Helper()
	var photo bytes.Buffer
	require.NoError(t, imaging.Encode(&photo, imaging.New(64, 48, color.Black), imaging.JPEG))
	upload := client.Upload{Fields: map[string]string{"kind": "image"}, FileName: "photo.jpg", Content: photo.Bytes()}
	return c.publishCondolence(t, admin, call[api.Media](t, c.getClient(admin, 0), http.MethodPost, "/media", upload).ID)
}

func (c *cluster) download(t *testing.T, serverIndex int, fileURL string) []byte {
	t.Helper()
	response, err := c.getClient(nil, serverIndex).Send(t.Context(), http.MethodGet, fileURL, nil)
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.Status)
	return response.Body
}

// digestTables returns one line for each table, with a digest of its rows.
func (c *cluster) digestTables(t *testing.T) []string {
	t.Helper()
	return queryRows[string](t, c, `
		SELECT tablename || ' ' || md5(query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), true, false, '')::text)
		FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`)
}

func TestImageUploadedToOneServerIsServedByTheOther(t *testing.T) {
	c := startCluster(t)

	notice := c.publishPhoto(t, c.createMembers(t, 1, api.RoleAdmin)[0])

	picture, err := imaging.Decode(bytes.NewReader(c.download(t, 1, notice.ImageUrls[0])))
	require.NoError(t, err)
	require.Equal(t, 64, picture.Bounds().Dx())
}

func TestBackupRestoresIntoAnEmptySystem(t *testing.T) {
	original := startCluster(t)
	admin := original.createMembers(t, 1, api.RoleAdmin)[0]
	notice := original.publishPhoto(t, admin)
	photo := original.download(t, 0, notice.ImageUrls[0])
	original.servers[0].stopWith(t, os.Interrupt)
	original.servers[1].stopWith(t, os.Interrupt)
	demo := original.servers[0].newCommand()
	demo.Args = append(demo.Args, "demo")
	runCommand(t, demo)
	dumpFile, restored := filepath.Join(t.TempDir(), "ezwa.dump"), startStores(t)

	runCommand(t, exec.Command(getPostgreSQLPath(t, "pg_dump"), "--format=custom", "--file="+dumpFile, original.databaseURL))
	require.NoError(t, devdatabase.CreateIfMissing(t.Context(), restored.databaseURL))
	runCommand(t, exec.Command(getPostgreSQLPath(t, "pg_restore"), "--no-owner", "--dbname="+restored.databaseURL, dumpFile))
	require.NoError(t, os.CopyFS(restored.filesDirectory, os.DirFS(original.filesDirectory)))

	require.Equal(t, original.digestTables(t), restored.digestTables(t))
	restored.startServers(t)
	restoredNotice := call[api.NewsItem](t, restored.getClient(admin, 0), http.MethodGet, "/news/"+notice.ID.String(), nil)
	require.Equal(t, photo, restored.download(t, 1, restoredNotice.ImageUrls[0]))
}
