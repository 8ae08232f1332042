import { createContext, useContext } from 'react';
import type { Schemas } from '../../../services/api/types';
import type { TableConnection } from './useTableConnection';
import type { TableVoice } from './useTableVoice';

export interface TableSession extends TableConnection {
  state: Schemas['GameTableState'];
  voice: TableVoice;
  /** Gives up the seat, after a confirmation during a match, and closes the screen. */
  leaveTable: () => void;
}

export const TableContext = createContext<TableSession | null>(null);

export function useTable(): TableSession {
  const session = useContext(TableContext);
  if (session === null) {
    throw new Error('useTable needs a TableContext provider');
  }
  return session;
}
