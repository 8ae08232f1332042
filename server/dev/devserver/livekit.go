package devserver

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"strconv"

	"ezwa/server/dev/livekit"
	"ezwa/server/internal/rtc"
)

// LiveKitConfig decides whether and how the dev server runs LiveKit.
type LiveKitConfig struct {
	IsEnabled bool
	// AdvertisedAddress makes clients send media elsewhere, such as to a relay that adds delay.
	AdvertisedAddress netip.Addr `env:"LIVEKIT_ADVERTISED_ADDRESS"`
}

type mediaServerRequest struct {
	IsRunning bool `json:"isRunning"`
}

// prepareLiveKit returns a configuration without a URL, under which media is unavailable, unless LiveKit is enabled.
func (s *Server) prepareLiveKit() (rtc.Config, error) {
	if !s.Config.LiveKit.IsEnabled {
		return rtc.Config{APIKey: "unused", APISecret: rand.Text()}, nil
	}
	if s.Config.App.Port == 0 {
		return rtc.Config{}, errors.New("PORT is 0, but LiveKit's webhooks need a known port")
	}
	address, err := findMediaAddress(s.Config.App.Host)
	if err != nil {
		return rtc.Config{}, err
	}
	s.liveKit, err = livekit.NewServer(livekit.Options{
		WebhookURL:        "http://" + net.JoinHostPort(address.String(), strconv.Itoa(s.Config.App.Port)) + rtc.WebhookPath,
		MediaAddress:      address,
		AdvertisedAddress: s.Config.LiveKit.AdvertisedAddress,
	})
	if err != nil {
		return rtc.Config{}, err
	}
	return s.liveKit.GetClientConfig(), nil
}

// startLiveKit starts it in the background, because its first build takes minutes. It also adds
// POST /dev/media-server, which answers once LiveKit has started or stopped.
func (s *Server) startLiveKit(ctx context.Context) {
	if s.liveKit == nil {
		return
	}
	s.mountRoute("POST /dev/media-server", decodeBody(func(ctx context.Context, request mediaServerRequest) (map[string]int, error) {
		response := map[string]int{"udpPort": s.liveKit.GetUDPPort()}
		if request.IsRunning {
			return response, s.liveKit.Start(ctx)
		}
		return response, s.liveKit.Stop()
	}))
	go func() {
		if err := s.liveKit.Start(ctx); err == nil {
			s.Platform.Logger.InfoContext(ctx, "LiveKit is running")
		} else if ctx.Err() == nil {
			s.Platform.Logger.ErrorContext(ctx, "LiveKit did not start", "error", err)
		}
	}()
}

func (s *Server) stopLiveKit() error {
	if s.liveKit == nil {
		return nil
	}
	return s.liveKit.Stop()
}

// findMediaAddress returns the one address at which a phone reaches a server that listens on host.
func findMediaAddress(host string) (netip.Addr, error) {
	if host == "localhost" {
		host = "127.0.0.1"
	}
	address, err := netip.ParseAddr(host)
	if err != nil {
		return address, fmt.Errorf("LiveKit needs HOST to be an IP address: %w", err)
	}
	if !address.IsUnspecified() {
		return address, nil
	}
	interfaceAddresses, err := net.InterfaceAddrs()
	for _, interfaceAddress := range interfaceAddresses {
		if prefix, err := netip.ParsePrefix(interfaceAddress.String()); err == nil && prefix.Addr().Is4() && prefix.Addr().IsPrivate() {
			return prefix.Addr(), nil
		}
	}
	return address, errors.Join(errors.New("found no private IPv4 address for LiveKit; set HOST to this machine's address"), err)
}
