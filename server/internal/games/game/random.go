package game

import (
	cryptorand "crypto/rand"
	"encoding/binary"
	"math/rand/v2"
)

// NewSecureRandom returns a generator that reads every value from crypto/rand. Tables shuffle with it.
func NewSecureRandom() *rand.Rand {
	return rand.New(secureSource{})
}

// NewSeededRandom returns a reproducible generator, for bot sampling, tests and benchmarks.
func NewSeededRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, seed))
}

// Shuffle permutes items in place.
func Shuffle[Item any](items []Item, random *rand.Rand) {
	random.Shuffle(len(items), func(i, j int) { items[i], items[j] = items[j], items[i] })
}

type secureSource struct{}

func (secureSource) Uint64() uint64 {
	var buffer [8]byte
	// crypto/rand.Read never returns an error: it terminates the process instead.
	cryptorand.Read(buffer[:])
	return binary.LittleEndian.Uint64(buffer[:])
}
