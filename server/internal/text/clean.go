// Package text cleans and measures what members type.
package text

import (
	"strings"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/unicode/norm"
)

// invisibleMarks may stand inside text, but text that has only these is empty.
const invisibleMarks = "\u061c\u200b\u200c\u200d\u200e\u200f\u2060\ufeff"

// Clean returns value in NFC, trimmed, without control characters other than newline, and without
// the bidi controls that could reorder the text around it.
func Clean(value string) string {
	kept := strings.Map(mapCharacter, strings.ReplaceAll(value, "\r\n", "\n"))
	return strings.TrimFunc(norm.NFC.String(kept), func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(invisibleMarks, character)
	})
}

// CleanLine is Clean for a single line: each run of white space becomes one space.
func CleanLine(value string) string {
	return strings.Join(strings.Fields(Clean(value)), " ")
}

func mapCharacter(character rune) rune {
	switch {
	case character == '\n' || character == '\r':
		return '\n'
	case character == '\t':
		return ' '
	case unicode.IsControl(character),
		character >= '\u202a' && character <= '\u202e',
		character >= '\u2066' && character <= '\u2069':
		return -1
	}
	return character
}

// CountGraphemes returns the length of value as a reader counts it.
func CountGraphemes(value string) int {
	return uniseg.GraphemeClusterCount(value)
}

// Truncate cuts value between graphemes, so that with an ellipsis it takes at most maxBytes.
func Truncate(value string, maxBytes int) string {
	const ellipsis = "…"
	if len(value) <= maxBytes {
		return value
	}
	keptLength := 0
	for graphemes := uniseg.NewGraphemes(value); graphemes.Next(); {
		_, end := graphemes.Positions()
		if end > maxBytes-len(ellipsis) {
			break
		}
		keptLength = end
	}
	return value[:keptLength] + ellipsis
}

// Isolate wraps a name so that its direction cannot affect the sentence around it.
func Isolate(name string) string {
	return "\u2068" + name + "\u2069"
}

// ToASCIIDigits replaces Arabic-Indic and Persian digits.
func ToASCIIDigits(value string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		}
		return character
	}, value)
}
