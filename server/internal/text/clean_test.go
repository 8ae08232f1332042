package text_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/text"
)

func TestCleanComposesCharacters(t *testing.T) {
	t.Parallel()
	require.Equal(t, "\u0623", text.Clean("\u0627\u0654"))
}

func TestCleanRemovesControlCharacters(t *testing.T) {
	t.Parallel()
	require.Equal(t, "ab", text.Clean("a\x00\u202D\u2066b"))
}

func TestCleanUnifiesLineEnds(t *testing.T) {
	t.Parallel()
	require.Equal(t, "a\nb\nc", text.Clean("a\r\nb\rc\n"))
}

func TestCleanEmptiesInvisibleText(t *testing.T) {
	t.Parallel()
	require.Empty(t, text.Clean(" \u200b\u200f\u00a0"))
}

func TestCleanLineCollapsesWhiteSpace(t *testing.T) {
	t.Parallel()
	require.Equal(t, "فيصل بن ناصر", text.CleanLine(" فيصل \n بن\tناصر "))
}

func TestTruncateCutsBetweenGraphemes(t *testing.T) {
	t.Parallel()
	require.Equal(t, "مم…", text.Truncate("مم👨‍👩‍👧‍👦", 20))
}
