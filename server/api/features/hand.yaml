components:
  schemas:
    TableGame:
      enum: [hand]
    GameView:
      anyOf: [{ $ref: '#/components/schemas/HandView' }]
    GameMove:
      anyOf: [{ $ref: '#/components/schemas/HandMove' }]
    HandCard:
      type: string
      pattern: '^((10|[2-9JQKA])[SHCD]|JK):[01]$'
      description: 'One physical card: its face and its copy, such as 10H:0.'
    HandCards: { type: array, maxItems: 15, items: { $ref: '#/components/schemas/HandCard' } }
    HandMelds:
      type: array
      description: Each run is in ascending order.
      maxItems: 5
      items: { $ref: '#/components/schemas/HandCards' }
    HandMeldKind: { type: string, enum: [set, run] }
    HandMove:
      type: object
      description: >-
        `meld` takes `melds`; before the draw it also takes the top of the discard pile, which must be among them.
        `layOff` takes `card`, `meldIndex` and `position`. `discard` takes `card`.
      required: [type]
      properties:
        type: { type: string, enum: [draw, meld, layOff, discard] }
        melds: { $ref: '#/components/schemas/HandMelds' }
        card: { $ref: '#/components/schemas/HandCard' }
        meldIndex: { type: integer }
        position: { type: string, enum: [low, high, joker], description: '`joker` replaces a joker. A set grows at `high`.' }
    HandPossibleMeld:
      type: object
      required: [kind, faces, value]
      properties:
        kind: { $ref: '#/components/schemas/HandMeldKind' }
        faces: { type: array, items: { $ref: '#/components/schemas/PlayingCard' } }
        value: { type: integer }
    HandTableMeld:
      type: object
      required: [seat, kind, cards]
      properties:
        seat: { type: integer }
        kind: { $ref: '#/components/schemas/HandMeldKind' }
        cards: { $ref: '#/components/schemas/HandCards' }
    HandPlayer:
      type: object
      required: [cardCount, openingValue, totalScore]
      properties:
        cardCount: { type: integer }
        openingValue: { type: integer, description: 0 until the player opens. }
        totalScore: { type: integer }
    HandRoundResult:
      type: object
      required: [finish, scores]
      properties:
        finish: { type: string, enum: [normal, hand, noWinner] }
        winnerSeat: { type: integer }
        scores: { type: array, items: { type: integer } }
    HandView:
      type: object
      additionalProperties: false
      required:
        [game, seat, phase, roundNumber, roundCount, hand, players, melds, stockCount, requiredValue, sheet, possibleMelds, bestMelds, legalMelds, legalLayOffs]
      properties:
        game: { type: string, enum: [hand] }
        seat: { type: integer }
        phase: { type: string, enum: [draw, play, discard, roundOver], description: '`play` allows table actions and the discard.' }
        roundNumber: { type: integer }
        roundCount: { type: integer }
        hand: { $ref: '#/components/schemas/HandCards' }
        players: { type: array, items: { $ref: '#/components/schemas/HandPlayer' } }
        melds: { type: array, items: { $ref: '#/components/schemas/HandTableMeld' } }
        stockCount: { type: integer }
        topDiscard: { $ref: '#/components/schemas/HandCard' }
        requiredValue: { type: integer, description: 'The threshold, or 0 once the seat has opened.' }
        sheet: { type: array, items: { $ref: '#/components/schemas/HandRoundResult' } }
        possibleMelds:
          type: array
          description: Every meld that the hand can form, with the top discard while the seat may draw.
          items: { $ref: '#/components/schemas/HandPossibleMeld' }
        bestMelds: { $ref: '#/components/schemas/HandMelds' }
        legalMelds: { $ref: '#/components/schemas/HandMelds' }
        legalLayOffs: { type: array, items: { $ref: '#/components/schemas/HandMove' } }
