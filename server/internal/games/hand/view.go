package hand

import "slices"

// openedCardBonus makes an opened player prefer melding more cards to melding higher ones.
const openedCardBonus = 20

// View is what one seat may see. Its JSON form is the HandView schema of the OpenAPI file.
type View struct {
	Game        string                `json:"game"`
	Seat        int                   `json:"seat"`
	Phase       Phase                 `json:"phase"`
	RoundNumber int                   `json:"roundNumber"`
	RoundCount  int                   `json:"roundCount"`
	Hand        []Card                `json:"hand"`
	Players     [SeatCount]PlayerView `json:"players"`
	Melds       []TableMeld           `json:"melds"`
	StockCount  int                   `json:"stockCount"`
	TopDiscard  *Card                 `json:"topDiscard,omitempty"`
	// RequiredValue is the threshold, or 0 once the seat has opened.
	RequiredValue int           `json:"requiredValue"`
	Sheet         []RoundResult `json:"sheet"`

	// PossibleMelds lets the app value the player's groups without knowing the rules.
	PossibleMelds []Meld `json:"possibleMelds"`
	// BestMelds is the best arrangement of Hand, whether or not it reaches RequiredValue.
	BestMelds [][]Card `json:"bestMelds"`
	// LegalMelds is the best meld move, or empty if there is none. In PhaseDraw it contains TopDiscard.
	LegalMelds   [][]Card `json:"legalMelds"`
	LegalLayOffs []Move   `json:"legalLayOffs"`

	// DiscardPile is the bot's memory; players get only its top card.
	DiscardPile []Card `json:"-"`
}

// PlayerView is what everyone knows about a seat.
type PlayerView struct {
	CardCount    int `json:"cardCount"`
	OpeningValue int `json:"openingValue"`
	TotalScore   int `json:"totalScore"`
}

// GetView returns what seat may see.
func (Rules) GetView(state State, seat int) View {
	round := &state.Round
	view := View{
		Game: "hand", Seat: seat, Phase: round.Phase, RoundNumber: len(state.Sheet), RoundCount: RoundCount,
		StockCount: len(round.Stock), RequiredValue: round.getRequiredValue(seat), DiscardPile: round.DiscardPile,
		Hand:         append([]Card{}, round.Players[seat].Cards...),
		Melds:        append([]TableMeld{}, round.Melds...),
		Sheet:        append([]RoundResult{}, state.Sheet...),
		LegalMelds:   [][]Card{},
		LegalLayOffs: []Move{},
	}
	if round.Phase != PhaseRoundOver {
		view.RoundNumber++
	}
	for playerSeat, totalScore := range state.sumScores() {
		player := round.Players[playerSeat]
		view.Players[playerSeat] = PlayerView{CardCount: len(player.Cards), OpeningValue: player.OpeningValue, TotalScore: totalScore}
	}
	if len(round.DiscardPile) > 0 {
		view.TopDiscard = new(round.DiscardPile[len(round.DiscardPile)-1])
	}
	view.addMeldOptions(seat == round.TurnSeat)
	if seat == round.TurnSeat {
		view.LegalLayOffs = round.listLayOffs()
	}
	return view
}

func (v *View) addMeldOptions(isOwnTurn bool) {
	goal, cards := MeldGoal{MaxCardCount: len(v.Hand)}, v.Hand
	if v.RequiredValue == 0 {
		goal.CardBonus = openedCardBonus
	}
	if isOwnTurn && v.Phase != PhaseDraw {
		goal.MaxCardCount--
	}
	melds, value := FindBestMelds(cards, goal)
	v.BestMelds = melds
	if isOwnTurn && v.Phase == PhaseDraw {
		cards, goal.RequiredCard = append(slices.Clip(cards), *v.TopDiscard), v.TopDiscard
		melds, value = FindBestMelds(cards, goal)
	}
	v.PossibleMelds = ListMelds(cards)
	canMeld := isOwnTurn && (v.Phase == PhaseDraw || v.Phase == PhasePlay)
	if canMeld && (value >= v.RequiredValue || len(slices.Concat(melds...)) == goal.MaxCardCount) {
		v.LegalMelds = melds
	}
}
