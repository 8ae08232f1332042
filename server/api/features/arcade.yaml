paths:
  /arcade/runs:
    post:
      operationId: createArcadeRun
      description: Records a finished run. A score earns neither coins nor reputation.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeRunInput' } } }
      responses:
        '201':
          description: The run's one-seat table.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResourceReference' } } }
  /arcade/leaderboard:
    get:
      operationId: getArcadeLeaderboard
      parameters:
        - { name: game, in: query, required: true, schema: { $ref: '#/components/schemas/ArcadeGame' } }
      responses:
        '200':
          description: The best scores of this week, which starts on Sunday.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeLeaderboard' } } }
  /me/arcade-bests:
    get:
      operationId: getArcadeBests
      responses:
        '200':
          description: The viewer's best score in each game, or 0.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeBests' } } }
components:
  schemas:
    ErrorCode:
      enum: [impossible_score]
    ArcadeGame: { type: string, enum: [cells, snake] }
    ArcadeRunInput:
      type: object
      required: [game, score, durationMs, endedAt]
      properties:
        game: { $ref: '#/components/schemas/ArcadeGame' }
        score: { type: integer, minimum: 1, maximum: 100000000 }
        durationMs: { type: integer, minimum: 1, maximum: 86400000, description: Time in play without pauses. }
        endedAt: { type: string, format: date-time, description: Selects the week. A future time counts as now. }
    ArcadeBests:
      type: object
      required: [cells, snake]
      properties:
        cells: { type: integer }
        snake: { type: integer }
    ArcadeLeaderboardEntry:
      type: object
      required: [member, score]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        score: { type: integer }
    ArcadeLeaderboard:
      type: object
      required: [entries, ownScore]
      properties:
        entries:
          type: array
          description: The top 20, best first. The earlier of two equal scores ranks higher.
          items: { $ref: '#/components/schemas/ArcadeLeaderboardEntry' }
        ownScore: { type: integer, description: The viewer's best score of this week or 0. }
