// Package livekit runs the pinned LiveKit server for development and tests.
package livekit

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"time"

	"ezwa/server/internal/rtc"
)

const (
	apiKey                = "ezwa-dev"
	readinessPollInterval = 20 * time.Millisecond
)

var loopbackAddress = netip.MustParseAddr("127.0.0.1")

// Options configures a Server. The zero addresses mean loopback.
type Options struct {
	// WebhookURL receives LiveKit's events.
	WebhookURL string
	// MediaAddress is the address on which UDP media is received. The HTTP port stays on loopback.
	MediaAddress netip.Addr
	// AdvertisedAddress is the address to which clients send media. It defaults to MediaAddress.
	AdvertisedAddress netip.Addr
}

// Server is a LiveKit process that can be stopped and started again on the same ports.
type Server struct {
	options   Options
	httpPort  int
	udpPort   int
	apiSecret string

	mutex   sync.Mutex
	process *os.Process
	exited  chan struct{}
}

// NewServer chooses free ports and a random secret. It starts nothing.
func NewServer(options Options) (*Server, error) {
	if !options.MediaAddress.IsValid() {
		options.MediaAddress = loopbackAddress
	}
	if !options.AdvertisedAddress.IsValid() {
		options.AdvertisedAddress = options.MediaAddress
	}
	httpPort, udpPort, err := findFreePorts(options.MediaAddress)
	if err != nil {
		return nil, fmt.Errorf("find free ports on %s: %w", options.MediaAddress, err)
	}
	return &Server{options: options, httpPort: httpPort, udpPort: udpPort, apiSecret: rand.Text() + rand.Text()}, nil
}

// GetClientConfig returns the address and the keys with which the app server reaches this server.
func (s *Server) GetClientConfig() rtc.Config {
	return rtc.Config{URL: url.URL{Scheme: "http", Host: s.getHTTPAddress()}, APIKey: apiKey, APISecret: s.apiSecret}
}

// GetUDPPort returns the port that carries media.
func (s *Server) GetUDPPort() int { return s.udpPort }

// Start returns when LiveKit accepts connections. Its first call on a machine compiles LiveKit,
// which takes a minute or two. Starting a running server does nothing.
func (s *Server) Start(ctx context.Context) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.process != nil {
		return nil
	}
	executablePath, err := buildExecutable(ctx)
	if err != nil {
		return err
	}
	config, err := s.encodeConfig()
	if err != nil {
		return err
	}

	command := exec.CommandContext(context.WithoutCancel(ctx), executablePath)
	// LiveKit reads overrides from LIVEKIT_* and REDIS_* variables, so it inherits none.
	command.Env = []string{"LIVEKIT_CONFIG=" + config}
	command.Stdout, command.Stderr = os.Stderr, os.Stderr
	command.SysProcAttr = getProcessAttributes()
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", executablePath, err)
	}
	s.process, s.exited = command.Process, make(chan struct{})
	exitErrors := make(chan error, 1)
	go func(exited chan<- struct{}) {
		exitErrors <- command.Wait()
		close(exited)
	}(s.exited)

	if err := s.waitUntilReady(ctx, exitErrors); err != nil {
		return errors.Join(err, s.killProcess())
	}
	return nil
}

// Stop kills LiveKit, because on SIGTERM it would wait for its participants to leave.
func (s *Server) Stop() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.killProcess()
}

func (s *Server) killProcess() error {
	if s.process == nil {
		return nil
	}
	if err := s.process.Kill(); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return fmt.Errorf("kill LiveKit process %d: %w", s.process.Pid, err)
	}
	<-s.exited
	s.process = nil
	return nil
}

func (s *Server) getHTTPAddress() string {
	return fmt.Sprintf("%s:%d", loopbackAddress, s.httpPort)
}

func (s *Server) waitUntilReady(ctx context.Context, exitErrors <-chan error) error {
	var dialer net.Dialer
	for {
		if connection, err := dialer.DialContext(ctx, "tcp", s.getHTTPAddress()); err == nil {
			return connection.Close()
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case err := <-exitErrors:
			return errors.Join(errors.New("LiveKit exited during start-up"), err)
		case <-time.After(readinessPollInterval):
		}
	}
}

// buildExecutable returns the path of the tool in Go's build cache. Running that file directly
// leaves no `go tool` process between this one and LiveKit.
func buildExecutable(ctx context.Context) (string, error) {
	moduleFilePath, err := runGo(ctx, ".", "env", "GOMOD")
	if err != nil {
		return "", err
	}
	return runGo(ctx, filepath.Dir(moduleFilePath), "tool", "-modfile=tools/go.mod", "-n", "server")
}

func runGo(ctx context.Context, directory string, arguments ...string) (string, error) {
	var stderr bytes.Buffer
	command := exec.CommandContext(ctx, "go", arguments...)
	command.Dir, command.Stderr = directory, &stderr
	output, err := command.Output()
	if err != nil {
		return "", fmt.Errorf("go %s: %w: %s", strings.Join(arguments, " "), err, stderr.String())
	}
	return strings.TrimSpace(string(output)), nil
}

func findFreePorts(mediaAddress netip.Addr) (httpPort, udpPort int, err error) {
	listener, err := net.ListenTCP("tcp", net.TCPAddrFromAddrPort(netip.AddrPortFrom(loopbackAddress, 0)))
	if err != nil {
		return 0, 0, err
	}
	socket, err := net.ListenUDP("udp", net.UDPAddrFromAddrPort(netip.AddrPortFrom(mediaAddress, 0)))
	if err != nil {
		return 0, 0, errors.Join(err, listener.Close())
	}
	httpPort = int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	udpPort = int(netip.MustParseAddrPort(socket.LocalAddr().String()).Port())
	return httpPort, udpPort, errors.Join(listener.Close(), socket.Close())
}
