//go:build faults

package faults

import (
	"bytes"
	"net"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// process is a program that a test can kill and start again.
type process struct {
	newCommand func() *exec.Cmd
	isReady    func() bool
	// stopSignal ends the program without leaving children behind.
	stopSignal os.Signal
	command    *exec.Cmd
}

func (p *process) start(t *testing.T) {
	t.Helper()
	p.command = p.newCommand()
	require.NoError(t, p.command.Start())
	waitUntil(t, p.command.Path+" is ready", p.isReady)
}

func (p *process) stopWith(t *testing.T, signal os.Signal) {
	t.Helper()
	if p.command != nil {
		require.NoError(t, p.command.Process.Signal(signal))
		_ = p.command.Wait() // A signal is the expected cause of the exit.
		p.command = nil
	}
}

func (p *process) startForTest(t *testing.T) *process {
	t.Helper()
	t.Cleanup(func() { p.stopWith(t, p.stopSignal) })
	p.start(t)
	return p
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for timeoutAt := time.Now().Add(2 * time.Minute); !condition(); time.Sleep(50 * time.Millisecond) {
		require.True(t, time.Now().Before(timeoutAt), "timed out waiting until %s", description)
	}
}

func findFreePort(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func isListening(port string) bool {
	connection, err := net.Dial("tcp", "127.0.0.1:"+port)
	return err == nil && connection.Close() == nil
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	var errorOutput bytes.Buffer
	command.Stderr = &errorOutput
	output, err := command.Output()
	require.NoError(t, err, "%s\n%s", command, &errorOutput)
	return strings.TrimSpace(string(output))
}
