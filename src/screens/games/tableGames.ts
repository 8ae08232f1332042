import { BalootTable } from '../baloot/BalootTable';
import { HandTable } from '../hand/HandTable';
import { TicTacToeTable } from '../tictactoe/TicTacToeTable';
import type { TableGame, TableGameDefinition } from './types';

/** Every game that is played at a table, in the hub's order. */
export const tableGames: Record<TableGame, TableGameDefinition> = {
  baloot: {
    getTable: () => BalootTable,
    hasPartners: true,
    showcase: { gradient: 'hero', cards: ['JC', 'KH', 'AS'] },
  },
  hand: {
    getTable: () => HandTable,
    hasPartners: false,
    showcase: { gradient: 'clay', cards: ['QH', 'JK', 'KD'] },
  },
  tictactoe: { getTable: () => TicTacToeTable, hasPartners: false },
};
