package livekit

import (
	"encoding/json"
	"fmt"
	"net/netip"
)

// departureTimeoutSeconds keeps an empty media room for longer than a voice room outlives its owner.
const departureTimeoutSeconds = 330

// encodeConfig returns LiveKit's configuration as JSON, which its YAML parser accepts.
//
// LiveKit contacts public STUN servers unless node_ip and stun_servers are both set, so the
// STUN entry names a local address on which nothing listens.
func (s *Server) encodeConfig() (string, error) {
	mediaAddress := s.options.MediaAddress
	config, err := json.Marshal(map[string]any{
		"port":           s.httpPort,
		"bind_addresses": []string{loopbackAddress.String()},
		"rtc": map[string]any{
			"udp_port":                  s.udpPort,
			"tcp_port":                  0,
			"node_ip":                   s.options.AdvertisedAddress.String(),
			"use_external_ip":           false,
			"use_ice_lite":              true,
			"enable_loopback_candidate": mediaAddress.IsLoopback(),
			"ips":                       map[string]any{"includes": []string{netip.PrefixFrom(mediaAddress, mediaAddress.BitLen()).String()}},
			"stun_servers":              []string{netip.AddrPortFrom(mediaAddress, 3478).String()},
		},
		"room":    map[string]any{"departure_timeout": departureTimeoutSeconds},
		"keys":    map[string]string{apiKey: s.apiSecret},
		"webhook": map[string]any{"api_key": apiKey, "urls": []string{s.options.WebhookURL}},
		"logging": map[string]any{"level": "error"},
	})
	if err != nil {
		return "", fmt.Errorf("encode LiveKit configuration: %w", err)
	}
	return string(config), nil
}
