// Package secret derives one key for each purpose from the server's single secret.
package secret

import "golang.org/x/crypto/blake2b"

// Key is the server's secret, or a key derived from it.
type Key [blake2b.Size256]byte

// NewKey returns the root key of the configured secret.
func NewKey(configured string) Key {
	return blake2b.Sum256([]byte(configured))
}

// Derive returns the key for one purpose.
func (k Key) Derive(purpose string) Key {
	return Key(k.Sign(purpose))
}

// Sign returns the keyed digest of message. BLAKE2 is not open to length extension, so a
// fixed-length key before the message makes a MAC.
func (k Key) Sign(message string) []byte {
	digest := blake2b.Sum256(append(k[:], message...))
	return digest[:]
}
