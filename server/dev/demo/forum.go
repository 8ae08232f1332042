package demo

import (
	"context"
	"net/http"
	"slices"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

// demoTopic is written by Members[authorIndex]. The members after the author reply and upvote in turn.
type demoTopic struct {
	input       api.TopicInput
	authorIndex int
	upvoteCount int
	replies     []string
	// play, if set, takes the part that is special to the kind.
	play func(ctx context.Context, tribe *Tribe, topic api.Topic, replies []api.Reply) error
}

var topics = []demoTopic{
	{
		input: api.TopicInput{
			Kind: api.TopicKindPoetry, Title: "مساجلة الشتاء",
			Body: new("يا مرحبا بالضيف في كل الأوقات\nوالنار شبّت والدلال تفوح"),
		},
		authorIndex: 3, upvoteCount: 6,
		replies: []string{
			"حيّ الوجوه اللي لها بالقلب مقام\nربعٍ على الشدّات دايم سند",
			"دارٍ جمعنا حبّها من قديم\nنشتاق لارضها ليا هبّ الشمال",
		},
	},
	{
		input: api.TopicInput{
			Kind: api.TopicKindDiscussion, Title: "مقترح: صندوق لدعم المتزوجين",
			Body: new("وش رايكم نسوي صندوق باشتراك شهري بسيط، يساعد شباب القبيلة في تكاليف الزواج؟ تديره لجنة من كل فرع وتعرض حسابه كل سنة."),
		},
		authorIndex: 5, upvoteCount: 9,
		replies: []string{"فكرة طيبة، وأنا أول المشتركين", "المهم تكون الشروط واضحة من البداية", "أقترح نعرضها في الاجتماع السنوي"},
	},
	{
		input: api.TopicInput{
			Kind: api.TopicKindQuestion, Title: "من يعرف قصة بئر الجد راشد؟",
			Body: new("سمعت من الوالد طرفًا منها وودّي أوثّقها كاملة، اللي عنده رواية عن كبار السن يفيدنا."),
		},
		authorIndex: 4, upvoteCount: 5,
		replies: []string{"اسأل العم أبو متعب، يحفظها زين", "حفرها راشد وعياله سنة القحط، وجعلها سبيلًا لكل من يمرّ بالديرة، وما زال طيّها قائمًا شمال المزرعة."},
		play:    acceptLastReply,
	},
	{
		input:       api.TopicInput{Kind: api.TopicKindRiddle, Title: "له أسنان وما يعض، وش هو؟", Answer: new("المشط")},
		authorIndex: 2, upvoteCount: 7,
		replies: []string{"سهلة، تستعمله كل صباح", "غلبتينا يا أم فهد"},
		play:    sendGuesses,
	},
	{
		input: api.TopicInput{
			Kind: api.TopicKindPoll, Title: "وين نسوي اجتماع العيد هالسنة؟",
			Options: &[]string{"ديوانية القبيلة", "استراحة في الرياض", "مخيم في البر"},
		},
		authorIndex: 1, upvoteCount: 8,
		replies: []string{"الديوانية أوسع وأريح لكبار السن", "الجو هالأيام جو مخيم"},
		play:    castVotes,
	},
}

func loadTopics(ctx context.Context, tribe *Tribe) error {
	for _, topic := range topics {
		if err := loadTopic(ctx, tribe, topic); err != nil {
			return err
		}
	}
	return nil
}

func loadTopic(ctx context.Context, tribe *Tribe, content demoTopic) error {
	getClient := func(offset int) client.Client {
		return tribe.Members[(content.authorIndex+offset)%len(tribe.Members)].Client
	}
	topic, err := client.Call[api.Topic](ctx, getClient(0), http.MethodPost, "/topics", content.input)
	if err != nil {
		return err
	}
	for index := range content.upvoteCount {
		if _, err := client.Call[any](ctx, getClient(index+1), http.MethodPut, getTopicPath(topic)+"/upvote", nil); err != nil {
			return err
		}
	}
	replies := make([]api.Reply, len(content.replies))
	for index, body := range content.replies {
		replies[index], err = client.Call[api.Reply](ctx, getClient(index+1), http.MethodPost, getTopicPath(topic)+"/replies", api.ReplyInput{Body: body})
		if err != nil {
			return err
		}
	}
	if content.play == nil {
		return nil
	}
	return content.play(ctx, tribe, topic, replies)
}

func getTopicPath(topic api.Topic) string {
	return "/topics/" + topic.ID.String()
}

func acceptLastReply(ctx context.Context, tribe *Tribe, question api.Topic, replies []api.Reply) error {
	authorIndex := slices.IndexFunc(tribe.Members, func(member Member) bool { return member.User.ID == question.AuthorID })
	_, err := client.Call[any](ctx, tribe.Members[authorIndex].Client, http.MethodPut, getTopicPath(question)+"/accepted-reply",
		api.ResourceReference{ID: replies[len(replies)-1].ID})
	return err
}

func sendGuesses(ctx context.Context, tribe *Tribe, riddle api.Topic, _ []api.Reply) error {
	for index, guess := range []string{"المنشار", "مشط", "المفتاح"} {
		_, err := client.Call[any](ctx, tribe.Members[index+6].Client, http.MethodPost, getTopicPath(riddle)+"/guesses", api.RiddleGuessInput{Text: guess})
		if err != nil {
			return err
		}
	}
	return nil
}

// castVotes leaves the first member, as whom the demo is opened, to vote.
func castVotes(ctx context.Context, tribe *Tribe, poll api.Topic, _ []api.Reply) error {
	for index, optionIndex := range []int{0, 0, 1, 0, 2, 0, 1, 0, 1, 2, 0} {
		_, err := client.Call[any](ctx, tribe.Members[index+1].Client, http.MethodPost, getTopicPath(poll)+"/votes",
			api.PollVoteInput{OptionID: poll.Options[optionIndex].ID})
		if err != nil {
			return err
		}
	}
	return nil
}
