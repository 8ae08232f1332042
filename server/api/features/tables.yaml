paths:
  /tables:
    get:
      operationId: listOpenTables
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Public tables that wait for players and have an empty seat, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameTablePage' } } }
    post:
      operationId: createTable
      summary: Creates a table and seats the member as its host. The member leaves any other table.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GameTableInput' } } }
      responses:
        '201':
          description: The table.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameTable' } } }
  /me/table:
    get:
      operationId: getMyTable
      responses:
        '200':
          description: The table at which the member has a seat, if any.
          content: { application/json: { schema: { $ref: '#/components/schemas/CurrentGameTable' } } }
    put:
      operationId: joinTable
      summary: Takes an empty seat, or else a bot's, at the table of an invite code, unless it is playing. The member leaves any other table.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GameTableInvite' } } }
      responses:
        '200':
          description: The table.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameTable' } } }
    delete:
      operationId: leaveTable
      summary: Gives up the member's seat. During a match a bot takes it.
      responses:
        '204': { description: The member has no seat. }
  /users/{id}/game-records:
    get:
      operationId: listGameRecords
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: One record for each game of which the member has finished a match.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameRecords' } } }
components:
  schemas:
    ErrorCode:
      enum:
        - table_closed
        - table_full
        - table_blocked
        - table_not_ready
        - table_wrong_status
        - table_seat_taken
        - table_removed
        - illegal_move
        - stale_move
    ServerEvents:
      properties:
        table.state: { $ref: '#/components/schemas/GameTableState' }
        table.phrase: { $ref: '#/components/schemas/GameSeatPhrase' }
        tables.changed: { $ref: '#/components/schemas/ResourceReference' }
    ClientCommands:
      properties:
        table.join: { type: object }
        table.sit: { $ref: '#/components/schemas/GameSeatCommand' }
        table.addBot: { $ref: '#/components/schemas/GameSeatCommand' }
        table.clearSeat: { $ref: '#/components/schemas/GameSeatCommand' }
        table.setVisibility: { $ref: '#/components/schemas/GameVisibilityCommand' }
        table.start: { type: object }
        table.move: { $ref: '#/components/schemas/GameMoveCommand' }
        table.rematch: { type: object }
        table.setMuted: { $ref: '#/components/schemas/GameMuteCommand' }
        table.say: { $ref: '#/components/schemas/GamePhraseCommand' }
    TableGame: { type: string, description: A turn-based game. Each game's fragment adds its name. }
    GameTableStatus: { type: string, enum: [waiting, playing, finished] }
    GameTableVisibility: { type: string, enum: [public, private] }
    GameBotLevel: { type: string, enum: [easy, hard] }
    GameTablePhrase: { type: string, enum: [greeting, welcome, wellPlayed, hurry, sorry, luck, thanks, goodGame] }
    GameView:
      description: What one seat may see, with its legal moves. Each game's fragment adds its view.
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
    GameMove:
      description: Each game's fragment adds its move.
      x-go-type: json.RawMessage
    PlayingCard: { type: string, pattern: '^((10|[2-9JQKA])[SHCD]|JK)$', description: 'Rank and suit, such as 10H. JK is a joker.' }
    PlayingCardSuit: { type: string, enum: [S, H, C, D] }
    GameTableInput:
      type: object
      required: [game]
      properties:
        game: { $ref: '#/components/schemas/TableGame' }
        visibility: { $ref: '#/components/schemas/GameTableVisibility' }
        botLevel: { $ref: '#/components/schemas/GameBotLevel' }
        startsWithBots: { type: boolean, description: Fills the other seats with bots and starts the match. }
    GameTableInvite:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { type: string, pattern: '^[A-Za-z0-9]{1,32}$' }
    GameSeatCommand:
      type: object
      required: [seat]
      properties:
        seat: { type: integer }
    GameVisibilityCommand:
      type: object
      required: [visibility]
      properties:
        visibility: { $ref: '#/components/schemas/GameTableVisibility' }
    GameMoveCommand:
      type: object
      required: [moveCount, move]
      properties:
        moveCount: { type: integer, description: That of the state which the move answers. Any other value is a `stale_move`. }
        move: { $ref: '#/components/schemas/GameMove' }
    GameMuteCommand:
      type: object
      required: [isMuted]
      properties:
        isMuted: { type: boolean }
    GamePhraseCommand:
      type: object
      required: [phrase]
      properties:
        phrase: { $ref: '#/components/schemas/GameTablePhrase' }
    GameSeatPhrase:
      type: object
      required: [seat, phrase]
      properties:
        seat: { type: integer }
        phrase: { $ref: '#/components/schemas/GameTablePhrase' }
    GameSeat:
      type: object
      description: A seat with a member and `isBot` is played by a bot until the member rejoins.
      required: [index, isBot, isConnected, isMuted, winCount, isReadyForRematch]
      properties:
        index: { type: integer, description: Seats are numbered counter-clockwise. }
        userId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Member' }
        isBot: { type: boolean }
        isConnected: { type: boolean }
        isMuted: { type: boolean }
        winCount: { type: integer, description: Matches won at this table. }
        isReadyForRematch: { type: boolean }
    GameTable:
      type: object
      required: [id, game, hostId, inviteCode, visibility, status, botLevel, seats, score, winnerSeats]
      properties:
        id: { type: string, format: uuid }
        game: { $ref: '#/components/schemas/TableGame' }
        hostId: { type: string, format: uuid }
        inviteCode: { type: string }
        visibility: { $ref: '#/components/schemas/GameTableVisibility' }
        status: { $ref: '#/components/schemas/GameTableStatus' }
        botLevel: { $ref: '#/components/schemas/GameBotLevel' }
        seats: { type: array, items: { $ref: '#/components/schemas/GameSeat' } }
        score: { type: array, items: { type: integer }, description: The final score of each seat. Empty until the match ends. }
        winnerSeats: { type: array, items: { type: integer } }
    GameTurn:
      type: object
      required: [seat, number, remainingMs, durationMs]
      properties:
        seat: { type: integer }
        number: { type: integer }
        remainingMs: { type: integer, description: Until the turn times out. It exceeds `durationMs` while the previous move is shown. }
        durationMs: { type: integer }
    GameTableState:
      type: object
      description: The table as one seat sees it. It is also the snapshot of `table:<id>`.
      required: [table, version, ownSeat, matchIndex, moveCount]
      properties:
        table: { $ref: '#/components/schemas/GameTable' }
        version: { type: integer, format: int64 }
        ownSeat: { type: integer }
        matchIndex: { type: integer }
        moveCount: { type: integer }
        turn: { $ref: '#/components/schemas/GameTurn' }
        view: { $ref: '#/components/schemas/GameView' }
    CurrentGameTable:
      type: object
      properties:
        table: { $ref: '#/components/schemas/GameTable' }
    GameTablePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GameTable' } }
        nextCursor: { type: string, nullable: true }
    GameRecord:
      type: object
      required: [game, matchCount, winCount]
      properties:
        game: { $ref: '#/components/schemas/TableGame' }
        matchCount: { type: integer }
        winCount: { type: integer }
    GameRecords:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GameRecord' } }
