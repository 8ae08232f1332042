components:
  schemas:
    ErrorCode:
      enum: [sawa_rejected]
    TableGame:
      enum: [baloot]
    GameView:
      anyOf: [{ $ref: '#/components/schemas/BalootView' }]
    GameMove:
      anyOf: [{ $ref: '#/components/schemas/BalootMove' }]
    BalootCards: { type: array, items: { $ref: '#/components/schemas/PlayingCard' } }
    BalootTeamCounts: { type: array, items: { type: integer }, description: By team. Seats 0 and 2 are team 0. }
    BalootPhase: { type: string, enum: [opening, overcall, confirm, claim, doubling, playing, roundOver] }
    BalootProjectType: { type: string, enum: [sira, fifty, hundred, fourHundred, baloot] }
    BalootMove:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pass, hokum, sun, ashkal, kawesh, double, triple, four, qahwa, sawa, play] }
        suit: { $ref: '#/components/schemas/PlayingCardSuit' }
        isLocked: { type: boolean }
        card: { $ref: '#/components/schemas/PlayingCard' }
        isEkka: { type: boolean }
        skipsProjects: { type: boolean }
    BalootCall:
      type: object
      required: [seat, move, phase, biddingRound]
      properties:
        seat: { type: integer }
        move: { $ref: '#/components/schemas/BalootMove' }
        phase: { $ref: '#/components/schemas/BalootPhase' }
        biddingRound: { type: integer }
    BalootContract:
      type: object
      description: During the bidding, the standing bid.
      required: [mode, buyer, isAshkal, level, isLocked]
      properties:
        mode: { type: string, enum: [sun, hokum] }
        trumpSuit: { $ref: '#/components/schemas/PlayingCardSuit' }
        buyer: { type: integer }
        isAshkal: { type: boolean }
        level: { type: integer, description: '1 is undoubled; 2 to 5 are Double, Triple, Four and Qahwa.' }
        isLocked: { type: boolean }
    BalootProject:
      type: object
      required: [type, cards]
      properties:
        type: { $ref: '#/components/schemas/BalootProjectType' }
        cards: { $ref: '#/components/schemas/BalootCards' }
    BalootDeclaration:
      type: object
      description: '`cards` is empty until the project is shown, and stays empty for a void one.'
      required: [seat, type, cards]
      properties:
        seat: { type: integer }
        type: { $ref: '#/components/schemas/BalootProjectType' }
        cards: { $ref: '#/components/schemas/BalootCards' }
    BalootTrick:
      type: object
      required: [leader, cards, winner, isEkka]
      properties:
        leader: { type: integer }
        cards: { $ref: '#/components/schemas/BalootCards' }
        winner: { type: integer }
        isEkka: { type: boolean }
    BalootReveal:
      type: object
      description: The cards shown to claim Kawesh or Sawa.
      required: [seat, cards]
      properties:
        seat: { type: integer }
        cards: { $ref: '#/components/schemas/BalootCards' }
    BalootTeamResult:
      type: object
      required: [cardPoints, score]
      properties:
        cardPoints: { type: integer }
        projects: { type: array, items: { $ref: '#/components/schemas/BalootProjectType' } }
        score: { type: integer }
    BalootRoundResult:
      type: object
      required: [outcome, teams]
      properties:
        outcome: { type: string, enum: [made, khasrana, kaboot, reverseKaboot, allPassed, kawesh] }
        contract: { $ref: '#/components/schemas/BalootContract' }
        teams: { type: array, items: { $ref: '#/components/schemas/BalootTeamResult' } }
    BalootView:
      type: object
      additionalProperties: false
      required:
        [game, seat, phase, dealer, biddingRound, faceUpCard, hand, handCounts, calls, legalCalls, legalCards, ekkaCards, ownProjects, declarations, trick, trickCounts, scores, sheet]
      properties:
        game: { type: string, enum: [baloot] }
        seat: { type: integer }
        phase: { $ref: '#/components/schemas/BalootPhase' }
        dealer: { type: integer }
        biddingRound: { type: integer }
        faceUpCard: { $ref: '#/components/schemas/PlayingCard' }
        hand: { $ref: '#/components/schemas/BalootCards' }
        handCounts: { type: array, items: { type: integer } }
        calls: { type: array, items: { $ref: '#/components/schemas/BalootCall' } }
        contract: { $ref: '#/components/schemas/BalootContract' }
        legalCalls: { type: array, items: { $ref: '#/components/schemas/BalootMove' } }
        legalCards: { $ref: '#/components/schemas/BalootCards' }
        ekkaCards: { $ref: '#/components/schemas/BalootCards' }
        ownProjects: { type: array, items: { $ref: '#/components/schemas/BalootProject' } }
        declarations: { type: array, items: { $ref: '#/components/schemas/BalootDeclaration' } }
        trick: { $ref: '#/components/schemas/BalootTrick' }
        lastTrick: { $ref: '#/components/schemas/BalootTrick' }
        trickCounts: { $ref: '#/components/schemas/BalootTeamCounts' }
        reveal: { $ref: '#/components/schemas/BalootReveal' }
        scores: { $ref: '#/components/schemas/BalootTeamCounts' }
        sheet: { type: array, items: { $ref: '#/components/schemas/BalootRoundResult' } }
