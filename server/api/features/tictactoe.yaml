components:
  schemas:
    TableGame:
      enum: [tictactoe]
    GameView:
      anyOf: [{ $ref: '#/components/schemas/TicTacToeView' }]
    GameMove:
      anyOf: [{ $ref: '#/components/schemas/TicTacToeMove' }]
    TicTacToeMove:
      type: object
      required: [cell]
      properties:
        cell: { type: integer, minimum: 0, maximum: 8 }
    TicTacToeView:
      type: object
      required: [game, seat, cells, legalCells, winningLine]
      properties:
        game: { type: string, enum: [tictactoe] }
        seat: { type: integer, description: Seat 0 plays X and seat 1 plays O. }
        cells: { type: array, items: { type: integer }, description: 'Row by row, the seat that marked each cell, or -1.' }
        legalCells: { type: array, items: { type: integer } }
        winningLine: { type: array, items: { type: integer }, description: Empty until a seat has three in a row. }
