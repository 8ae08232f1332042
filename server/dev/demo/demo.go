// Package demo fills the dev database with an invented tribe, through the API.
package demo

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/devserver"
)

const (
	adminPhone  = "0500000001"
	memberPhone = "0500000002"
)

var memberNames = []string{
	"فيصل بن ناصر", "ماجد بن فهد", "نورة بنت عبدالعزيز", "تركي بن سعود", "بدر بن فهد", "سعود بن ناصر",
	"خالد بن سعد", "هيا بنت محمد", "متعب بن سلطان", "راكان بن طامي", "نايف بن حمد", "مشعل بن عايض",
}

// steps run in order. Each feature adds one.
var steps = []func(ctx context.Context, tribe *Tribe) error{
	loadTree,
	loadFollows,
	loadNews,
	loadArcadeRuns,
	loadOccasions,
	loadRooms,
	loadReels,
	loadWallets,
	loadTopics,
	loadTables,
}

// Member is a signed-in demo member.
type Member struct {
	client.Client
	User api.User
}

// Tribe is the demo's members and their server.
type Tribe struct {
	Server  *devserver.Server
	Admin   Member
	Members []Member
}

// Load refuses a database that already has the demo's members.
func Load(ctx context.Context, server *devserver.Server) error {
	listener := httptest.NewServer(server.Handler)
	defer listener.Close()
	tribe, err := createTribe(ctx, server, client.Client{HTTP: listener.Client(), BaseURL: listener.URL})
	if err != nil {
		return err
	}
	for _, step := range steps {
		if err := step(ctx, tribe); err != nil {
			return err
		}
	}
	fmt.Printf("Demo data loaded. Sign in as the admin, %s, or as a member, %s. The server's log shows the code.\n", adminPhone, memberPhone)
	return nil
}

func createTribe(ctx context.Context, server *devserver.Server, signedOut client.Client) (*Tribe, error) {
	var isLoaded bool
	err := server.Platform.DB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE phone = ANY($1))`,
		[]string{toE164(adminPhone), toE164(memberPhone)}).Scan(&isLoaded)
	if err != nil {
		return nil, err
	}
	if isLoaded {
		return nil, errors.New("the database already has the demo members; `go -C server run ./dev drop` removes it")
	}
	tribe := &Tribe{Server: server}
	if tribe.Admin, err = createMember(ctx, server, signedOut, "اللجنة الإعلامية", api.RoleAdmin, adminPhone); err != nil {
		return nil, err
	}
	for index, name := range memberNames {
		member, err := createMember(ctx, server, signedOut, name, api.RoleMember, fmt.Sprintf("05%08d", index+2))
		if err != nil {
			return nil, err
		}
		tribe.Members = append(tribe.Members, member)
	}
	_, err = client.Call[api.Tribe](ctx, tribe.Admin.Client, http.MethodPut, "/admin/tribe",
		api.TribeUpdate{Name: "قبيلة بني سالم", ContactEmail: "committee@ezwa.example"})
	return tribe, err
}

func createMember(ctx context.Context, server *devserver.Server, c client.Client, name string, role api.Role, phone string) (Member, error) {
	session, err := server.CreateSession(ctx, devserver.SessionRequest{DisplayName: name, Role: role, Coins: 1250})
	if err != nil {
		return Member{}, err
	}
	c.Token = session.Token
	_, err = server.Platform.DB.Exec(ctx, `UPDATE users SET phone = $2 WHERE id = $1`, session.User.ID, toE164(phone))
	return Member{Client: c, User: session.User}, err
}

func toE164(nationalPhone string) string {
	return "+966" + nationalPhone[1:]
}

// postMessages has the first members each write one of texts to path.
func postMessages(ctx context.Context, tribe *Tribe, path string, texts ...string) error {
	for index, text := range texts {
		if _, err := client.Call[any](ctx, tribe.Members[index+1].Client, http.MethodPost, path, api.ThreadMessageInput{Text: text}); err != nil {
			return err
		}
	}
	return nil
}
