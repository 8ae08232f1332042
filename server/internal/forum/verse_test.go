package forum_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
)

const (
	verseEndingInMeem  = "على قدر أهل العزم تأتي العزائمُ"
	verseFromMeemToBeh = "«مَن جدّ في الدرب ما يخيب»"
)

func createChain(t *testing.T, author *member, openingVerse string) api.Topic {
	t.Helper()
	return createTopic(t, author, object{"kind": "poetry", "title": "مساجلة", "body": openingVerse})
}

func TestNextLetterIsLastArabicLetter(t *testing.T) {
	_, author, _ := startServer(t)
	for verse, expected := range map[string]string{
		"تأتي العزائمُ":    "م",
		"يا هلا بالضيف! 🌹": "ف",
		"على درب الهدى":    "ا",
		"نجوم السماء":      "ا",
		"دار الكرامة":      "ه",
		"في ديرتي 2027":    "ي",
		"زمــــــانــ":     "ن",
	} {
		require.Equal(t, expected, *createChain(t, author, verse).NextLetter, verse)
	}
}

func TestVerseWithRequiredLetterContinuesChain(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, verseEndingInMeem)

	createReply(t, reader, chain, verseFromMeemToBeh)

	require.Equal(t, "ب", *getTopic(t, author, chain).NextLetter)
}

func TestVerseMayStartWithAnyFormOfAlef(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, "على درب الهدى")

	createReply(t, reader, chain, "إذا غامرت في شرف مروم")

	require.Equal(t, 1, getTopic(t, author, chain).ReplyCount)
}

func TestVerseWithOtherLetterIsRejected(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, verseEndingInMeem)

	response := reader.Request(t, http.MethodPost, getTopicPath(chain)+"/replies", object{"body": "سلام يا أهل الدار"})

	require.Equal(t, api.ErrorCodeVerseWrongLetter, response.ErrorCode)
}

func TestOnlyOneOfConcurrentVersesIsAccepted(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, verseEndingInMeem)
	verse := request{reader, http.MethodPost, getTopicPath(chain) + "/replies", object{"body": verseFromMeemToBeh}}

	codes := sendConcurrently(t, slices.Repeat([]request{verse}, 8))

	require.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeVerseWrongLetter: 7}, codes)
}

func TestDeletingLastVerseRestoresPreviousLetter(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, verseEndingInMeem)

	reader.RequireSuccess(t, http.MethodDelete, getReplyPath(createReply(t, reader, chain, verseFromMeemToBeh)), nil)

	require.Equal(t, "م", *getTopic(t, author, chain).NextLetter)
}

func TestEditCannotBreakChain(t *testing.T) {
	_, author, reader := startServer(t)
	chain := createChain(t, author, verseEndingInMeem)
	verse := createReply(t, reader, chain, verseFromMeemToBeh)

	codes := sendConcurrently(t, []request{
		{reader, http.MethodPut, getReplyPath(verse), object{"body": "من جد وجد"}},
		{author, http.MethodPut, getTopicPath(chain), object{"title": "مساجلة", "body": "على قدر أهل الدار"}},
	})

	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeVerseLettersChanged: 2}, codes)
}
