package site_test

import (
	"testing"

	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) {
	testserver.Main(m)
}
