package demo

import (
	"context"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

var occasions = []struct {
	input      api.OccasionInput
	daysAhead  int
	isApproved bool
}{
	{api.OccasionInput{Type: api.OccasionTypeGathering, Title: "الاجتماع السنوي لآل راشد", City: "بريدة", Hosts: "آل راشد", AfterPrayer: new(api.PrayerMaghrib)}, 4, true},
	{api.OccasionInput{Type: api.OccasionTypeWedding, Title: "زواج سلطان بن ماجد آل غانم", City: "الرياض", Hosts: "ماجد بن فهد آل غانم", Venue: new("قاعة السدرة"), Time: new("20:30")}, 10, true},
	{api.OccasionInput{Type: api.OccasionTypeEngagement, Title: "مِلكة تركي بن سعود آل ثامر", City: "الخرج", Hosts: "سعود بن ناصر", AfterPrayer: new(api.PrayerIsha)}, 11, true},
	{api.OccasionInput{Type: api.OccasionTypeParty, Title: "حفل تخرّج عمر بن مطلق", City: "الرياض", Hosts: "مطلق بن علي"}, 18, false},
}

func loadOccasions(ctx context.Context, tribe *Tribe) error {
	for index, occasion := range occasions {
		occasion.input.Date = types.Date{Time: tribe.Server.Platform.GetToday().AddDate(0, 0, occasion.daysAhead)}
		created, err := client.Call[api.Occasion](ctx, tribe.Members[index].Client, http.MethodPost, "/occasions", occasion.input)
		if err != nil {
			return err
		}
		if !occasion.isApproved {
			continue
		}
		path := "/occasions/" + created.ID.String()
		if _, err := client.Call[any](ctx, tribe.Admin.Client, http.MethodPost, "/admin"+path+"/approve", nil); err != nil {
			return err
		}
		if err := postMessages(ctx, tribe, path+"/congratulations", "ألف مبروك، والله يتمّم على خير", "الله يديم أفراحكم"); err != nil {
			return err
		}
	}
	return nil
}
