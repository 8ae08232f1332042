package forum

import (
	"slices"
	"strings"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/arabic"
)

const maxVerseLength = 200

// No word starts with these forms. A verse that ends with one is answered with alef.
var alefReplacer = strings.NewReplacer("ى", "ا", "ء", "ا")

// verseLetters are a verse's first and last Arabic letters, normalised. Both are empty if it has none.
type verseLetters struct {
	first, last string
}

func getVerseLetters(verse string) verseLetters {
	letters := slices.DeleteFunc([]rune(arabic.Normalize(alefReplacer.Replace(verse))), func(character rune) bool {
		return character < 'ا' || character > 'ي'
	})
	if len(letters) == 0 {
		return verseLetters{}
	}
	return verseLetters{first: string(letters[0]), last: string(letters[len(letters)-1])}
}

func requireArabicVerse(verse string) error {
	if getVerseLetters(verse).last == "" {
		return apperror.Invalid("body", api.ErrorCodeVerseNotArabic, "body has no Arabic letter")
	}
	return nil
}

func checkNextVerse(chain api.Topic, verse string) error {
	if first := getVerseLetters(verse).first; first != *chain.NextLetter {
		return apperror.Invalid("body", api.ErrorCodeVerseWrongLetter, "body starts with %q; expected %q", first, *chain.NextLetter)
	}
	return nil
}

// checkVerseEdit keeps a verse linked to its neighbours.
func checkVerseEdit(verse, editedVerse string) error {
	if letters := getVerseLetters(verse); letters != getVerseLetters(editedVerse) {
		return apperror.Invalid("body", api.ErrorCodeVerseLettersChanged, "body must start with %q and end with %q", letters.first, letters.last)
	}
	return nil
}

func checkOpeningVerseEdit(chain api.Topic, editedVerse string) error {
	if chain.ReplyCount == 0 {
		return requireArabicVerse(editedVerse)
	}
	return checkVerseEdit(chain.Body, editedVerse)
}
