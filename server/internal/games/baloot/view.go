package baloot

import (
	"slices"

	"ezwa/server/internal/games/playingcard"
)

// View is what one seat may see. Its JSON form is the BalootView schema of the OpenAPI file.
type View struct {
	Game         string `json:"game"`
	Seat         int    `json:"seat"`
	Phase        Phase  `json:"phase"`
	Dealer       int    `json:"dealer"`
	BiddingRound int    `json:"biddingRound"`
	FaceUpCard   Card   `json:"faceUpCard"`
	// Hand is sorted for display.
	Hand       []Card         `json:"hand"`
	HandCounts [SeatCount]int `json:"handCounts"`
	Calls      []Call         `json:"calls"`
	Contract   Contract       `json:"contract,omitzero"`

	LegalCalls []Move  `json:"legalCalls"`
	LegalCards CardSet `json:"legalCards"`
	// EkkaCards omits aces, which need no call.
	EkkaCards CardSet `json:"ekkaCards"`
	// OwnProjects are declared with the seat's first card unless it opts out.
	OwnProjects []Project `json:"ownProjects"`

	Declarations []Declaration `json:"declarations"`
	Trick        TrickView     `json:"trick"`
	LastTrick    *TrickView    `json:"lastTrick,omitempty"`
	TrickCounts  [2]int        `json:"trickCounts"`
	Reveal       *Reveal       `json:"reveal,omitempty"`
	Scores       [2]int        `json:"scores"`
	Sheet        []RoundResult `json:"sheet"`

	// Tricks holds the completed tricks and then the current one. It is the bot's memory; players get only the last trick.
	Tricks []Trick `json:"-"`
}

// TrickView is a trick with its cards in play order.
type TrickView struct {
	Leader int    `json:"leader"`
	Cards  []Card `json:"cards"`
	Winner int    `json:"winner"`
	IsEkka bool   `json:"isEkka"`
}

// Declaration is an announced project. Cards is empty until the project is shown, and stays empty for a void one.
type Declaration struct {
	Seat  int         `json:"seat"`
	Type  ProjectType `json:"type"`
	Cards CardSet     `json:"cards"`
}

// GetView returns what seat may see.
func (Rules) GetView(state State, seat int) View {
	round := &state.Round
	view := View{
		Game: "baloot", Seat: seat, Phase: round.Phase, Dealer: round.Dealer, BiddingRound: round.BiddingRound,
		FaceUpCard: round.FaceUpCard, Contract: round.Contract, Reveal: round.Reveal, Scores: state.Scores,
		Hand:         round.getRanking().SortCards(round.Hands[seat]),
		Calls:        append([]Call{}, round.Calls...),
		LegalCalls:   round.listLegalCalls(seat),
		OwnProjects:  []Project{},
		Declarations: round.listDeclarations(),
		Trick:        newTrickView(round.Trick),
		Sheet:        append([]RoundResult{}, state.Sheet...),
		Tricks:       append(slices.Clone(round.Tricks), round.Trick),
	}
	for handSeat, hand := range round.Hands {
		view.HandCounts[handSeat] = hand.Count()
	}
	for _, trick := range round.Tricks {
		view.TrickCounts[GetTeam(trick.GetWinner())]++
	}
	if len(round.Tricks) > 0 {
		view.LastTrick = new(newTrickView(round.Tricks[len(round.Tricks)-1]))
	}
	if len(view.Hand) == TrickCount {
		view.OwnProjects = FindProjects(round.Hands[seat], round.Contract.TrumpSuit)
	}
	if round.Phase == PhasePlaying && seat == round.getTurnSeat() {
		view.LegalCards = round.getLegalCards()
		view.EkkaCards = round.getEkkaCards() &^ GetRankCards(playingcard.Ace)
	}
	return view
}

func newTrickView(trick Trick) TrickView {
	return TrickView{Leader: trick.Leader, Cards: trick.Cards[:trick.CardCount], Winner: trick.GetWinner(), IsEkka: trick.IsEkka}
}

func (r *Round) listDeclarations() []Declaration {
	declarations := []Declaration{}
	scoring := KeepScoringProjects(r.Declared, r.Dealer)
	for seat, playedCards := range r.getCardsPlayed() {
		hasReachedSecondTurn := playedCards.Count() >= 2 || (len(r.Tricks) == 1 && seat == r.getTurnSeat())
		for _, project := range r.Declared[seat] {
			declaration := Declaration{Seat: seat, Type: project.Type}
			if hasReachedSecondTurn && len(scoring[seat]) > 0 {
				declaration.Cards = project.Cards
			}
			declarations = append(declarations, declaration)
		}
		if HasBaloot(playedCards, r.Contract.TrumpSuit, scoring[seat]) {
			declarations = append(declarations, Declaration{Seat: seat, Type: Baloot, Cards: GetBalootCards(r.Contract.TrumpSuit)})
		}
	}
	return declarations
}
