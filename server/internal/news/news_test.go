package news_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/page"
	"ezwa/server/internal/testserver"
)

func publishNews(t *testing.T, admin *testserver.Member, title string) api.NewsItem {
	t.Helper()
	return testserver.Post[api.NewsItem](t, admin, "/news", testserver.Object{"type": "news", "title": title, "body": "التفاصيل"})
}

func getPath(item api.NewsItem) string {
	return "/news/" + item.ID.String()
}

func TestPublishedCondolenceReachesAnOpenFeed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateMember(t).OpenSocket(t)
	socket.Join(t, "feed", nil)

	notice := server.CreateAdmin(t).PublishCondolence(t)

	require.Equal(t, notice.ID, testserver.Decode[api.ResourceReference](t, socket.TakeEvent(t, "news.changed").Payload).ID)
}

func TestCondolenceKeepsItsDetails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	details := testserver.Object{"deceasedName": " عبدالله بن حمد ", "prayerDate": "2027-03-05", "afterPrayer": "asr", "womenVenue": "منزل الفقيد"}

	notice := testserver.Post[api.NewsItem](t, server.CreateAdmin(t), "/news", testserver.Object{"type": "condolence", "title": "وفاة", "body": "", "condolence": details})

	stored := testserver.Get[testserver.Object](t, server.CreateMember(t), getPath(notice))["condolence"]
	details["deceasedName"] = "عبدالله بن حمد"
	require.Equal(t, details, stored)
}

func TestCorrectionReachesAnOpenDetailScreen(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	notice := admin.PublishCondolence(t)
	socket := server.CreateMember(t).OpenSocket(t)
	socket.Join(t, "news:"+notice.ID.String(), nil)

	admin.RequireSuccess(t, http.MethodPut, getPath(notice), testserver.Object{"type": "condolence", "title": "تصحيح", "body": ""})

	require.Equal(t, "news:"+notice.ID.String(), socket.TakeEvent(t, "news.changed").Channel)
}

func TestListFiltersByType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	publishNews(t, admin, "خبر")
	notice := admin.PublishCondolence(t)

	listed := testserver.Get[api.NewsPage](t, admin, "/news?type=condolence").Items

	require.Len(t, listed, 1)
	require.Equal(t, notice.ID, listed[0].ID)
}

func TestNextPageContinuesWhileNewItemsArrive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	for index := range page.Size + 1 {
		publishNews(t, admin, strconv.Itoa(index))
	}
	first := testserver.Get[api.NewsPage](t, admin, "/news")
	publishNews(t, admin, "late")

	second := testserver.Get[api.NewsPage](t, admin, "/news?cursor="+*first.NextCursor)

	require.Len(t, second.Items, 1)
	require.Equal(t, "0", second.Items[0].Title)
	require.Nil(t, second.NextCursor)
}

func TestHomeShowsTheLatestThree(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	for _, title := range []string{"1", "2", "3", "4"} {
		publishNews(t, admin, title)
	}

	latest := testserver.Get[api.Home](t, admin, "/home").News

	require.Len(t, latest, 3)
	require.Equal(t, "4", latest[0].Title)
}

func TestTitleOver120CharactersIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAdmin(t).Request(t, http.MethodPost, "/news", testserver.Object{"type": "news", "title": strings.Repeat("م", 121), "body": "نص"})

	require.Equal(t, api.ErrorCodeTextTooLong, response.ErrorCode)
}

func TestDeletedItemIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	item := publishNews(t, admin, "خبر")

	admin.RequireSuccess(t, http.MethodDelete, getPath(item), nil)

	require.Equal(t, http.StatusNotFound, admin.Request(t, http.MethodGet, getPath(item), nil).Status)
}

func TestCondolenceMessageIsListedAndCounted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	notice, member := server.CreateAdmin(t).PublishCondolence(t), server.CreateMember(t)

	member.RequireSuccess(t, http.MethodPost, getPath(notice)+"/condolences", testserver.Object{"text": "عظّم الله أجركم"})

	require.Equal(t, "عظّم الله أجركم", testserver.Get[api.ThreadMessagePage](t, member, getPath(notice)+"/condolences").Items[0].Text)
	require.Equal(t, 1, testserver.Get[api.NewsItem](t, member, getPath(notice)).MessageCount)
}

func TestOrdinaryNewsTakesNoCondolenceMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	response := admin.Request(t, http.MethodPost, getPath(publishNews(t, admin, "خبر"))+"/condolences", testserver.Object{"text": "نص"})

	require.Equal(t, api.ErrorCodeNotACondolence, response.ErrorCode)
}

func TestNewsIsVisibleAcrossABlock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, member := server.CreateAdmin(t), server.CreateMember(t)
	admin.PublishCondolence(t)

	member.Block(t, admin)

	require.Len(t, testserver.Get[api.NewsPage](t, member, "/news").Items, 1)
}
