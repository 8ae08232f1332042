import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';

export type Transaction = Schemas['WalletTransaction'];
export type TransactionKind = Schemas['WalletTransactionKind'];

export function useTransactions(kind?: TransactionKind): CursorList<Transaction> {
  return useCursorList('/wallet/transactions', { params: { query: { kind } } });
}
