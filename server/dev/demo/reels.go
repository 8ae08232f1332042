package demo

import (
	"bytes"
	"context"
	"embed"
	"encoding/json"
	"fmt"
	"net/http"
	"os/exec"
	"strings"
	"time"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

//go:embed scenes/*.jpg
var scenes embed.FS

// panArguments turn a picture on standard input into five seconds of video that pans across it.
const panArguments = "-loglevel error -f jpeg_pipe -framerate 24 -i - -t 5 -preset ultrafast -movflags frag_keyframe -f mp4 " +
	"-vf scale=612:1088,format=yuv420p,loop=-1:1,crop=540:960:36+36*sin(t*2*PI/5):64:exact=1 -"

type demoClip struct {
	kind        api.MediaKind
	authorIndex int
	scene       string
	caption     string
	soundIndex  int
	layers      []api.ClipLayer
}

// demoClips are posted in order, so the last reel is the newest.
var demoClips = []demoClip{
	{api.MediaKindReel, 1, "palms", "نخل الديرة بعد المطر", 4, []api.ClipLayer{newSticker(api.ClipStickerRain, 0.72, 0.5)}},
	{api.MediaKindReel, 1, "fort", "ديرة الأجداد", 3, []api.ClipLayer{newText("من ديرة الأجداد", api.ClipFontKufi, api.ClipTextEffectLabel)}},
	{api.MediaKindReel, 1, "wedding", "عرضة آل غانم", 1, []api.ClipLayer{newText("ألف مبروك", api.ClipFontRakkas, api.ClipTextEffectGlow)}},
	{api.MediaKindReel, 3, "camp", "سمرة المخيم", 0, []api.ClipLayer{}},
	{api.MediaKindReel, 2, "coffee", "قهوة الصبح", 3, []api.ClipLayer{newText("صباح الخير", api.ClipFontRuqaa, api.ClipTextEffectShadow)}},
	{api.MediaKindReel, 10, "caravan", "مرواح الإبل مع المغيب في نفود الدهناء", 0, []api.ClipLayer{}},
	{api.MediaKindStory, 3, "camp", "", 0, []api.ClipLayer{newText("كشتة الليلة", api.ClipFontMarhey, api.ClipTextEffectOutline)}},
	{api.MediaKindStory, 2, "coffee", "", 3, []api.ClipLayer{newSticker(api.ClipStickerFinjan, 0.3, 0.26)}},
	{api.MediaKindStory, 1, "fort", "", 1, []api.ClipLayer{newText("يا هلا بالربع", api.ClipFontRuqaa, api.ClipTextEffectShadow), newSticker(api.ClipStickerDallah, 0.72, 0.7)}},
	{api.MediaKindStory, 1, "palms", "", 4, []api.ClipLayer{newSticker(api.ClipStickerOasis, 0.5, 0.76)}},
}

func newText(content string, font api.ClipFont, effect api.ClipTextEffect) api.ClipLayer {
	return api.ClipLayer{
		Text:      &api.ClipText{Content: content, Font: font, Color: api.ClipTextColorCream, Effect: effect},
		Transform: api.ClipTransform{X: 0.5, Y: 0.22, Scale: 1, RotationDegrees: -4},
	}
}

func newSticker(sticker api.ClipSticker, x, y float32) api.ClipLayer {
	return api.ClipLayer{Sticker: &sticker, Transform: api.ClipTransform{X: x, Y: y, Scale: 1, RotationDegrees: 8}}
}

func loadReels(ctx context.Context, tribe *Tribe) error {
	sounds, err := client.Call[api.SoundPage](ctx, tribe.Admin.Client, http.MethodGet, "/sounds", nil)
	if err != nil {
		return err
	}
	for index, clip := range demoClips {
		author := tribe.Members[clip.authorIndex]
		media, err := publishClip(ctx, author, clip, sounds.Items[clip.soundIndex])
		if err != nil {
			return fmt.Errorf("publish %s %q: %w", clip.kind, clip.scene, err)
		}
		if clip.kind == api.MediaKindStory {
			err = addFollowers(ctx, tribe, author)
		} else {
			err = addReactions(ctx, tribe, media, 2*index+2)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func publishClip(ctx context.Context, author Member, clip demoClip, sound api.Sound) (api.Media, error) {
	content, err := scenes.ReadFile("scenes/" + clip.scene + ".jpg")
	if err == nil && clip.kind == api.MediaKindReel {
		command := exec.CommandContext(ctx, "ffmpeg", strings.Fields(panArguments)...)
		command.Stdin = bytes.NewReader(content)
		content, err = command.Output()
	}
	if err != nil {
		return api.Media{}, err
	}
	overlay, err := json.Marshal(api.ClipOverlay{Filter: api.ClipFilterOriginal, Layers: clip.layers})
	if err != nil {
		return api.Media{}, err
	}
	media, err := client.Call[api.Media](ctx, author.Client, http.MethodPost, "/media", client.Upload{
		Fields:   map[string]string{"kind": string(clip.kind), "caption": clip.caption, "overlay": string(overlay), "soundId": sound.ID.String()},
		FileName: clip.scene, Content: content,
	})
	for err == nil && media.Status == api.MediaStatusProcessing {
		time.Sleep(100 * time.Millisecond)
		media, err = client.Call[api.Media](ctx, author.Client, http.MethodGet, "/media/"+media.ID.String(), nil)
	}
	return media, err
}

// addFollowers makes the two members named in the sign-in hint follow author, so that they see the stories.
func addFollowers(ctx context.Context, tribe *Tribe, author Member) error {
	_, err := tribe.Server.Platform.DB.Exec(ctx, `INSERT INTO follows (follower_id, followee_id) VALUES ($1, $3), ($2, $3) ON CONFLICT DO NOTHING`,
		tribe.Admin.User.ID, tribe.Members[0].User.ID, author.User.ID)
	return err
}

func addReactions(ctx context.Context, tribe *Tribe, reel api.Media, likeCount int) error {
	for _, member := range tribe.Members[:likeCount] {
		for _, path := range []string{"/clips/%s/view", "/reels/%s/like"} {
			if _, err := client.Call[any](ctx, member.Client, http.MethodPut, fmt.Sprintf(path, reel.ID), nil); err != nil {
				return err
			}
		}
	}
	return postMessages(ctx, tribe, "/reels/"+reel.ID.String()+"/comments", "وين هالمكان؟", "تصوير يرد الروح", "ما شاء الله، الله يبارك لكم")
}
