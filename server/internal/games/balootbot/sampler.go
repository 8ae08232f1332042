package balootbot

import (
	"math/rand/v2"
	"slices"

	"ezwa/server/internal/games/baloot"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/games/playingcard"
)

// maxDrawCount bounds the deals drawn for one sample, so that an improbable auction cannot stall the bot.
const maxDrawCount = 30

// sampler draws deals that are consistent with a view.
type sampler struct {
	view baloot.View
	// known holds the cards that each seat is known to hold or to have played.
	known [baloot.SeatCount]baloot.CardSet
	// excluded holds the cards that each seat cannot hold.
	excluded [baloot.SeatCount]baloot.CardSet
	unseen   []baloot.Card
	// announced holds the project types of each seat, and hasDeclared whether its chance to declare has passed.
	announced   [baloot.SeatCount][]baloot.ProjectType
	hasDeclared [baloot.SeatCount]bool
}

func newSampler(view baloot.View) *sampler {
	s := &sampler{view: view, known: baloot.GetCardsPlayed(view.Tricks)}
	for seat, played := range s.known {
		s.hasDeclared[seat] = played != 0
	}
	s.known[view.Seat] |= baloot.NewCardSet(view.Hand...)
	s.known[view.Contract.GetTaker()] |= view.FaceUpCard.Set()
	for _, declaration := range view.Declarations {
		s.known[declaration.Seat] |= declaration.Cards
		if declaration.Type != baloot.Baloot {
			s.announced[declaration.Seat] = append(s.announced[declaration.Seat], declaration.Type)
		}
	}
	s.unseen = (baloot.AllCards &^ (s.known[0] | s.known[1] | s.known[2] | s.known[3])).List()
	for _, trick := range view.Tricks {
		s.excludeCards(trick)
	}
	return s
}

// excludeCards records, for each card of trick, the cards whose possession would have made it illegal.
func (s *sampler) excludeCards(trick baloot.Trick) {
	ranking := baloot.GetRanking(s.view.Contract.TrumpSuit)
	replay := baloot.Trick{Leader: trick.Leader, IsEkka: trick.IsEkka}
	for index, played := range trick.Cards[:trick.CardCount] {
		for _, card := range s.unseen {
			if !replay.GetLegalCards(played.Set()|card.Set(), ranking, s.view.Contract.IsLocked).Has(played) {
				s.excluded[trick.GetSeat(index)] |= card.Set()
			}
		}
		replay.AddCard(played, ranking)
	}
}

// sampleDeal returns a deal by rejection sampling, or the most plausible one drawn if none was accepted.
func (s *sampler) sampleDeal(random *rand.Rand) deal {
	var best deal
	bestLikelihood := -1.0
	for range maxDrawCount {
		candidate := deal{hands: s.drawHands(random)}
		likelihood := s.getBiddingLikelihood(candidate.hands) * s.declareProjects(&candidate)
		if random.Float64() < likelihood {
			return candidate
		}
		if likelihood > bestLikelihood {
			best, bestLikelihood = candidate, likelihood
		}
	}
	return best
}

// drawHands deals each unseen card to a seat that may hold it, in proportion to the seats' vacancies.
func (s *sampler) drawHands(random *rand.Rand) [baloot.SeatCount]baloot.CardSet {
	hands := s.known
	game.Shuffle(s.unseen, random)
	remaining := baloot.NewCardSet(s.unseen...)
	for _, card := range s.unseen {
		remaining &^= card.Set()
		chosenSeat, vacancyTotal := 0, 0
		for seat := range hands {
			vacancyCount := baloot.TrickCount - hands[seat].Count()
			trial := hands
			trial[seat] |= card.Set()
			if vacancyCount == 0 || s.excluded[seat].Has(card) || !s.canComplete(trial, remaining) {
				continue
			}
			if vacancyTotal += vacancyCount; random.IntN(vacancyTotal) < vacancyCount {
				chosenSeat = seat
			}
		}
		hands[chosenSeat] |= card.Set()
	}
	return hands
}

// canComplete checks Hall's condition for the three hidden hands: each seat has enough cards that it may hold,
// and room for those that neither of the other two may hold.
func (s *sampler) canComplete(hands [baloot.SeatCount]baloot.CardSet, remaining baloot.CardSet) bool {
	for offset := range 3 {
		getSeat := func(step int) int { return (s.view.Seat + 1 + (offset+step)%3) % baloot.SeatCount }
		vacancyCount := baloot.TrickCount - hands[getSeat(0)].Count()
		forced := remaining & s.excluded[getSeat(1)] & s.excluded[getSeat(2)]
		if (remaining&^s.excluded[getSeat(0)]).Count() < vacancyCount || forced.Count() > vacancyCount {
			return false
		}
	}
	return true
}

// declareProjects fills candidate.declared, and returns how well it agrees with the announcements.
func (s *sampler) declareProjects(candidate *deal) float64 {
	likelihood := 1.0
	for seat, hand := range candidate.hands {
		projects := baloot.FindProjects(hand, s.view.Contract.TrumpSuit)
		isAsAnnounced := slices.EqualFunc(projects, s.announced[seat], func(project baloot.Project, announced baloot.ProjectType) bool {
			return project.Type == announced
		})
		if s.hasDeclared[seat] && !isAsAnnounced {
			likelihood *= 0.01
		}
		if !s.hasDeclared[seat] || len(s.announced[seat]) > 0 {
			candidate.declared[seat] = projects
		}
	}
	return likelihood
}

// getBiddingLikelihood returns the relative probability that the buyer bids the contract with the sampled hand.
func (s *sampler) getBiddingLikelihood(hands [baloot.SeatCount]baloot.CardSet) float64 {
	contract := s.view.Contract
	if contract.Buyer == s.view.Seat {
		return 1
	}
	hand := hands[contract.Buyer]
	aceCount := (hand & baloot.GetRankCards(playingcard.Ace)).Count()
	strength := 3*aceCount + (hand & baloot.GetRankCards(playingcard.Ten)).Count()
	if contract.Mode == baloot.Hokum {
		trumps := hand & baloot.GetSuitCards(contract.TrumpSuit)
		strength = aceCount + trumps.Count() + 3*(trumps&baloot.GetRankCards(playingcard.Jack)).Count() +
			2*(trumps&baloot.GetRankCards(playingcard.Nine)).Count()
	}
	likelihoods := [...]float64{0.01, 0.01, 0.02, 0.05, 0.1, 0.2, 0.4, 0.6, 0.8, 1}
	return likelihoods[min(strength, len(likelihoods)-1)]
}
