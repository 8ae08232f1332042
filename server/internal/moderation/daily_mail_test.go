package moderation_test

import (
	"net"
	"net/netip"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ezwa/server/internal/moderation"
)

// startSMTPServer accepts one session without TLS, and sends its transcript when it ends.
func startSMTPServer(t *testing.T) (port int, transcript <-chan string) {
	t.Helper()
	listener, err := net.ListenTCP("tcp", net.TCPAddrFromAddrPort(netip.MustParseAddrPort("127.0.0.1:0")))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			received <- answerSMTP(textproto.NewConn(connection))
		}
	}()
	return listener.Addr().(*net.TCPAddr).Port, received
}

func answerSMTP(connection *textproto.Conn) string {
	var lines []string
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			break
		}
		lines, reply = append(lines, line), "250 ok"
		switch line {
		case "DATA":
			_ = connection.PrintfLine("354 continue")
			message, _ := connection.ReadDotLines()
			lines = append(lines, message...)
		case "QUIT":
			reply = "221 bye"
		}
	}
	_ = connection.Close()
	return strings.Join(lines, "\n")
}

func newMailer(port int, options ...mail.Option) moderation.SMTPMailer {
	return moderation.SMTPMailer{Host: "127.0.0.1", Port: port, From: "ezwa@example.org", Recipients: []string{"admins@example.org"}, Options: options}
}

func TestSMTPMailerDeliversToItsRecipients(t *testing.T) {
	t.Parallel()
	port, transcript := startSMTPServer(t)

	err := newMailer(port, mail.WithTLSPolicy(mail.NoTLS)).SendMail(t.Context(), "Queues", "reports: 2")

	require.NoError(t, err)
	require.Regexp(t, `(?s)RCPT TO:<admins@example.org>.*reports: 2`, <-transcript)
}
