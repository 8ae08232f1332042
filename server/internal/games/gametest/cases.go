// Package gametest holds the test helpers that the games share.
package gametest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// RunCases runs one subtest per id for the cases under section in every testdata/*-cases.json.
func RunCases[Case any](t *testing.T, section string, check func(t *testing.T, testCase Case)) {
	t.Helper()
	paths, err := filepath.Glob("testdata/*-cases.json")
	require.NoError(t, err)
	caseCount := 0
	for _, path := range paths {
		for _, encodedCase := range readSection(t, path, section) {
			var header struct{ ID string }
			var testCase Case
			require.NoError(t, json.Unmarshal(encodedCase, &header))
			require.NoError(t, json.Unmarshal(encodedCase, &testCase), "case %s of %s", header.ID, path)
			caseCount++
			t.Run(header.ID, func(t *testing.T) { check(t, testCase) })
		}
	}
	require.Positive(t, caseCount, "section %q has no cases", section)
}

func readSection(t *testing.T, path, section string) []json.RawMessage {
	t.Helper()
	content, err := os.ReadFile(filepath.Clean(path))
	require.NoError(t, err)
	var sections map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &sections))
	var cases []json.RawMessage
	if encodedCases, hasSection := sections[section]; hasSection {
		require.NoError(t, json.Unmarshal(encodedCases, &cases))
	}
	return cases
}
