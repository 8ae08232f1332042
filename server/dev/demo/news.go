package demo

import (
	"context"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

var newsItems = []api.NewsInput{
	{Type: api.NewsTypeNews, Title: "المخيم الشتوي يستقبل العوائل كل خميس وجمعة", Body: "يفتح المخيم أبوابه من بعد العصر إلى منتصف الليل، وفيه قسم للعوائل وألعاب للصغار."},
	{Type: api.NewsTypeNews, Title: "فتح التسجيل في جائزة التفوق العلمي لأبناء وبنات القبيلة", Body: "تستقبل لجنة التعليم الشهادات حتى نهاية الشهر، ويُكرَّم الفائزون في الاجتماع السنوي."},
	{Type: api.NewsTypeNews, Title: "افتتاح ديوانية بني سالم بعد اكتمال ترميمها", Body: "اكتمل ترميم الديوانية بفضل الله ثم بتبرعاتكم، وتستقبلكم كل ليلة بعد صلاة العشاء."},
}

func loadNews(ctx context.Context, tribe *Tribe) error {
	for _, item := range newsItems {
		if _, err := client.Call[api.NewsItem](ctx, tribe.Admin.Client, http.MethodPost, "/news", item); err != nil {
			return err
		}
	}
	notice, err := client.Call[api.NewsItem](ctx, tribe.Admin.Client, http.MethodPost, "/news", api.NewsInput{
		Type: api.NewsTypeCondolence, Title: "عبدالله بن حمد آل مبارك في ذمة الله",
		Condolence: &api.CondolenceDetails{
			DeceasedName: new("عبدالله بن حمد آل مبارك"), Relatives: new("والد حمد وخالد وسعود"),
			PrayerDate: &types.Date{Time: tribe.Server.Platform.GetToday()}, AfterPrayer: new(api.PrayerAsr),
			Mosque: new("جامع الرحمة"), Cemetery: new("مقبرة الروضة، الرياض"),
			MenVenue: new("ديوانية آل مبارك، حي الريان"), WomenVenue: new("منزل الفقيد، حي الروابي"),
			Days: new("ثلاثة أيام، من العصر للعشاء"),
		},
	})
	if err != nil {
		return err
	}
	return postMessages(ctx, tribe, "/news/"+notice.ID.String()+"/condolences",
		"عظّم الله أجركم، وغفر لأبي حمد وأسكنه الجنة", "أحسن الله عزاءكم وجبر مصابكم")
}
