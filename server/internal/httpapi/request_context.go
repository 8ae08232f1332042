package httpapi

import (
	"context"
	"crypto/rand"
	"net/http"
	"net/netip"
	"strings"
)

const (
	requestIDHeader = "X-Request-Id"
	// ipv6SubscriberBits is the prefix that a carrier gives to one subscriber.
	ipv6SubscriberBits = 64
)

type clientAddressKey struct{}

// AddRequestContext gives each request an id, its client's address and safe response headers.
// trustedProxyCount is the number of reverse proxies that append to X-Forwarded-For.
func AddRequestContext(next http.Handler, trustedProxyCount int) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set(requestIDHeader, rand.Text())
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Cache-Control", "no-store")
		ctx := context.WithValue(r.Context(), clientAddressKey{}, findClientAddress(r, trustedProxyCount))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// GetClientAddress returns the request's IPv4 address or IPv6 /64 network.
func GetClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	return address
}

func findClientAddress(r *http.Request, trustedProxyCount int) netip.Addr {
	var address netip.Addr
	if peer, err := netip.ParseAddrPort(r.RemoteAddr); err == nil {
		address = peer.Addr()
	}
	if trustedProxyCount > 0 {
		hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
		if forwarded, err := netip.ParseAddr(strings.TrimSpace(hops[max(len(hops)-trustedProxyCount, 0)])); err == nil {
			address = forwarded
		}
	}
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().Addr()
	}
	return address
}
