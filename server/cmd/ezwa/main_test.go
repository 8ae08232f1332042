package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestServeNamesEveryMissingSetting(t *testing.T) {
	names := []string{"DATABASE_URL", "REDIS_URL", "STORAGE_URL", "SECRET_KEY", "MEMBERSHIP_MODE", "SMS_GATEWAY_URL", "PUSH_GATEWAY_URL"}
	for _, name := range names {
		t.Setenv(name, "")
	}

	err := runCommand([]string{"serve"})

	for _, name := range names {
		require.ErrorContains(t, err, name)
	}
}
