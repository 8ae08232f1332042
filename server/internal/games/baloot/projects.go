package baloot

import "ezwa/server/internal/games/playingcard"

// ProjectType is the kind of a project.
type ProjectType string

// The projects.
const (
	Sira        ProjectType = "sira"
	Fifty       ProjectType = "fifty"
	Hundred     ProjectType = "hundred"
	FourHundred ProjectType = "fourHundred"
	Baloot      ProjectType = "baloot"
)

var rawProjectPoints = map[ProjectType]int{Sira: 20, Fifty: 50, Hundred: 100, FourHundred: 200, Baloot: 20}

// Project is a project and the cards that form it.
type Project struct {
	Type  ProjectType `json:"type"`
	Cards CardSet     `json:"cards"`
}

// getStrength orders projects: by type, then a sequence above four of a kind, then by top card.
func (p Project) getStrength() int {
	cards := p.Cards.List()
	topCard := cards[len(cards)-1]
	strength := rawProjectPoints[p.Type]*100 + int(topCard.Rank())
	if p.Cards&^topCard.SuitSet() == 0 {
		strength += int(playingcard.Ace)
	}
	return strength
}

// FindProjects returns the highest-scoring combination of at most two projects in hand, strongest first.
// Baloot is not among them, because it is announced during play.
func FindProjects(hand CardSet, trumpSuit playingcard.Suit) []Project {
	candidates := append(listSequences(hand), listFoursOfAKind(hand, trumpSuit)...)
	best, bestValue := []Project{}, 0
	consider := func(projects ...Project) {
		points := 0
		for _, project := range projects {
			points += rawProjectPoints[project.Type]
		}
		if HasBaloot(hand, trumpSuit, projects) {
			points += rawProjectPoints[Baloot]
		}
		// Strength breaks ties between combinations with equal points.
		if value := points<<16 + projects[0].getStrength(); value > bestValue {
			best, bestValue = projects, value
		}
	}
	for _, first := range candidates {
		consider(first)
		for _, second := range candidates {
			if first.Cards&second.Cards == 0 {
				consider(first, second)
			}
		}
	}
	return best
}

func listSequences(hand CardSet) []Project {
	var sequences []Project
	for lowest := range hand.All {
		for index, projectType := range [...]ProjectType{Sira, Fifty, Hundred} {
			length := Card(index + 3)
			cards := (CardSet(1)<<length - 1) << lowest
			if lowest%suitSize+length > suitSize || cards&^hand != 0 {
				break
			}
			continuesUpward := hand&lowest.SuitSet()&(lowest+length).Set() != 0
			if projectType != Hundred || !continuesUpward {
				sequences = append(sequences, Project{Type: projectType, Cards: cards})
			}
		}
	}
	return sequences
}

func listFoursOfAKind(hand CardSet, trumpSuit playingcard.Suit) []Project {
	var projects []Project
	for rank := playingcard.Ten; rank <= playingcard.Ace; rank++ {
		cards := GetRankCards(rank)
		switch {
		case cards&^hand != 0:
		case rank == playingcard.Ace && trumpSuit == playingcard.NoSuit:
			projects = append(projects, Project{Type: FourHundred, Cards: cards})
		default:
			projects = append(projects, Project{Type: Hundred, Cards: cards})
		}
	}
	return projects
}

// GetBalootCards returns the king and queen of trumpSuit, or the empty set in Sun.
func GetBalootCards(trumpSuit playingcard.Suit) CardSet {
	return GetSuitCards(trumpSuit) & (GetRankCards(playingcard.King) | GetRankCards(playingcard.Queen))
}

// HasBaloot reports whether cards hold the king and queen of trump outside a Hundred of scoringProjects.
func HasBaloot(cards CardSet, trumpSuit playingcard.Suit, scoringProjects []Project) bool {
	for _, project := range scoringProjects {
		if project.Type == Hundred {
			cards &^= project.Cards
		}
	}
	return (cards & GetBalootCards(trumpSuit)).Count() == 2
}

// KeepScoringProjects returns the declared projects of the team with the strongest one, by seat.
func KeepScoringProjects(declared [SeatCount][]Project, dealer int) [SeatCount][]Project {
	bestSeat, bestStrength := 0, 0
	for _, seat := range listSeatsByPriority(dealer) {
		for _, project := range declared[seat] {
			if strength := project.getStrength(); strength > bestStrength {
				bestSeat, bestStrength = seat, strength
			}
		}
	}
	var scoring [SeatCount][]Project
	scoring[bestSeat], scoring[GetPartner(bestSeat)] = declared[bestSeat], declared[GetPartner(bestSeat)]
	return scoring
}
