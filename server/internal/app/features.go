package app

import (
	"ezwa/server/internal/account"
	"ezwa/server/internal/apple"
	"ezwa/server/internal/arcade"
	"ezwa/server/internal/billing"
	"ezwa/server/internal/chat"
	"ezwa/server/internal/clip"
	"ezwa/server/internal/forum"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/home"
	"ezwa/server/internal/inbox"
	"ezwa/server/internal/live"
	"ezwa/server/internal/media"
	"ezwa/server/internal/moderation"
	"ezwa/server/internal/news"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/occasion"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/profile"
	"ezwa/server/internal/rooms"
	"ezwa/server/internal/rtc"
	"ezwa/server/internal/search"
	"ezwa/server/internal/site"
	"ezwa/server/internal/sound"
	"ezwa/server/internal/tables"
	"ezwa/server/internal/thread"
	"ezwa/server/internal/transcode"
	"ezwa/server/internal/tree"
	"ezwa/server/internal/tribe"
	"ezwa/server/internal/wallet"
)

// Config is every setting that the release server and the dev server share.
type Config struct {
	Host     string `env:"HOST" envDefault:"127.0.0.1"`
	Port     int    `env:"PORT" envDefault:"8080"`
	Platform platform.Config
	Accounts account.Config
	Site     site.Config
}

// Adapters reach the outside world. Each entry point passes its own.
type Adapters struct {
	SMS    account.SMSSender
	Pushes notification.PushSender
	Stores billing.Stores
	// Apple and Mailer are nil when they are not configured.
	Apple  *apple.Client
	Mailer moderation.Mailer
	// LiveKit has no URL when no media server runs.
	LiveKit rtc.Config
}

// The aliases give each embedded service its own field name.
type (
	Accounts   = account.Service
	Arcade     = arcade.Service
	Clips      = clip.Service
	Billing    = billing.Service
	Gifts      = gift.Service
	Forum      = forum.Service
	Home       = home.Service
	Inbox      = inbox.Service
	Live       = live.Service
	Media      = media.Service
	Moderation = moderation.Service
	News       = news.Service
	Occasions  = occasion.Service
	Rooms      = rooms.Service
	RTC        = rtc.Service
	Tables     = tables.Service
	Sounds     = sound.Service
	Profiles   = profile.Service
	Searches   = search.Service
	Threads    = thread.Service
	Tree       = tree.Service
	Tribe      = tribe.Service
	Wallets    = wallet.Service
)

// Features is the services whose methods together implement api.StrictServerInterface.
type Features struct {
	healthCheck
	*Accounts
	*Arcade
	*Clips
	*Billing
	*Gifts
	*Forum
	*Home
	*Inbox
	*Live
	*Media
	*Moderation
	*News
	*Occasions
	*Rooms
	*RTC
	*Tables
	*Sounds
	*Profiles
	*Searches
	*Threads
	*Tree
	*Tribe
	*Wallets
}

func buildFeatures(p *platform.Platform, config Config, adapters Adapters, transcoder *transcode.Transcoder) *Features {
	f := &Features{healthCheck: healthCheck{db: p.DB}}
	f.Accounts = account.NewService(p, config.Accounts, adapters.SMS, adapters.Apple)
	f.Tribe = tribe.NewService(p)
	f.Arcade = arcade.NewService(p)
	f.Tree = tree.NewService(p)
	f.Profiles = profile.NewService(p)
	f.Searches = search.NewService(p)
	site.Mount(p, config.Site, f.Tribe, f.Accounts)
	f.Inbox = inbox.NewService(p)
	f.Moderation = moderation.NewService(p, adapters.Mailer)
	f.Gifts = gift.NewService(p)
	f.Wallets = wallet.NewService(p, f.Gifts)
	f.Billing = billing.NewService(p, adapters.Stores)
	f.Threads = thread.NewService(p)
	f.News = news.NewService(p, f.Threads)
	f.Forum = forum.NewService(p)
	f.Occasions = occasion.NewService(p, f.Threads)
	f.RTC = rtc.NewService(p, adapters.LiveKit)
	chatService := chat.NewService(p)
	f.Live = live.NewService(p, f.RTC, chatService, f.Gifts)
	f.Rooms = rooms.NewService(p, f.RTC, chatService, f.Gifts)
	f.Tables = tables.NewService(p, f.RTC)
	f.Sounds = sound.NewService(p, transcoder)
	f.Clips = clip.NewService(p, transcoder, f.Sounds, f.Gifts)
	f.Media = media.NewService(p, f.Clips)
	f.Home = &home.Service{
		Clips:     f.Clips,
		Forum:     f.Forum,
		News:      f.News,
		Occasions: f.Occasions,
	}
	return f
}
