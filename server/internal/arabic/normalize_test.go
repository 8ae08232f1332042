package arabic_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/arabic"
)

func TestNormalizeUnifiesSpellings(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ input, expected string }{
		"hamza on alef":         {"أحمد إبراهيم آمنة", "احمد ابراهيم امنه"},
		"hamza on waw and yeh":  {"لؤي عائشة", "لوي عايشه"},
		"decomposed hamza":      {"ا\u0654حمد", "احمد"},
		"alef maqsura":          {"مصطفى", "مصطفي"},
		"diacritics":            {"مُحَمَّد", "محمد"},
		"tatweel":               {"محـــمد", "محمد"},
		"Persian letters":       {"ترکی", "تركي"},
		"presentation forms":    {"\uFEE7\uFEA0\uFEAA", "نجد"},
		"digits":                {"١٤٤٨ ۱۲", "1448 12"},
		"letter case":           {"Al-Nasser", "al nasser"},
		"format characters":     {"\u200Fنج\u200Cد\uFEFF", "نجد"},
		"punctuation and emoji": {"«مبروك»،🎉يا\u00A0 فهد!", "مبروك يا فهد"},
		"compound name":         {"عبد الله بن عبد  العزيز", "عبدالله بن عبدالعزيز"},
		"compound teknonym":     {"أبو عبد الله", "ابوعبدالله"},
		"no letters":            {" ؟! ", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, testCase.expected, arabic.Normalize(testCase.input))
		})
	}
}

func TestNormalizeKeepsDifferentNamesDistinct(t *testing.T) {
	t.Parallel()
	require.NotEqual(t, arabic.Normalize("سعد"), arabic.Normalize("سعود"))
}

func TestNormalizeJoinsOnlyWholeCompoundWords(t *testing.T) {
	t.Parallel()
	require.Equal(t, "معبد قديم", arabic.Normalize("معبد قديم"))
}
