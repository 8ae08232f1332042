// Package arabic compares Arabic text regardless of common spelling differences.
package arabic

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	// Diacritics, tatweel, Quranic annotations and invisible format characters.
	ignoredPattern = regexp.MustCompile(`[\x{0610}-\x{061A}\x{061C}\x{0640}\x{064B}-\x{065F}\x{0670}\x{06D6}-\x{06ED}` +
		`\x{200B}-\x{200F}\x{202A}-\x{202E}\x{2060}-\x{2069}\x{FE00}-\x{FE0F}\x{FEFF}]`)

	// White space, punctuation, symbols and emoji.
	separatorPattern = regexp.MustCompile(`[\x{0001}-\x{002F}\x{003A}-\x{0040}\x{005B}-\x{0060}\x{007B}-\x{00BF}` +
		`\x{0600}-\x{061F}\x{066A}-\x{066D}\x{06D4}\x{2000}-\x{2BFF}\x{FD3E}\x{FD3F}\x{1F000}-\x{1FAFF}]+`)

	letterReplacer = newCharacterReplacer(
		"أإآٱىئیةۀہھؤک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹",
		"اااايييههههوك01234567890123456789",
	)
)

// Normalize returns a comparison key for text: two spellings of one word or name share a key.
// It removes diacritics and tatweel, unifies hamza, alef maqsura, ta marbuta, Persian letters,
// digits and letter case, turns punctuation into single spaces, and joins compound names.
// The key is not for display.
//
// The SQL function normalize_arabic computes the same key for indexes.
func Normalize(text string) string {
	key := strings.ToLower(norm.NFKC.String(text))
	key = ignoredPattern.ReplaceAllString(key, "")
	key = letterReplacer.Replace(key)
	key = separatorPattern.ReplaceAllString(" "+key, " ")
	// Compound names are written both with and without a space.
	key = strings.ReplaceAll(key, " عبد ", " عبد")
	key = strings.ReplaceAll(key, " ابو ", " ابو")
	key = strings.ReplaceAll(key, " ابوعبد ", " ابوعبد")
	return strings.Trim(key, " ")
}

// newCharacterReplacer maps each character of source to the character of target at the same index.
func newCharacterReplacer(source, target string) *strings.Replacer {
	targetRunes := []rune(target)
	pairs := make([]string, 0, 2*len(targetRunes))
	for index, sourceRune := range []rune(source) {
		pairs = append(pairs, string(sourceRune), string(targetRunes[index]))
	}
	return strings.NewReplacer(pairs...)
}
