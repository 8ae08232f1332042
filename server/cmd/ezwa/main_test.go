package main

import (
	"os/exec"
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

func TestReleaseBinaryImportsNothingFromDev(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "ezwa/server/internal/app")
	require.NotContains(t, string(dependencies), "ezwa/server/dev")
}
