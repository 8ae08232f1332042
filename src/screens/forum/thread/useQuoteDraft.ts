import { useState } from 'react';
import type { Schemas } from '../../../services/api/types';
import { useDraftStorage } from '../../../services/drafts/useDraftStorage';

export type Quote = Schemas['ReplyExcerpt'] | null;

/** `useState` for the reply that the composer quotes, kept as long as the composer's text. */
export function useQuoteDraft(topicId: string): [Quote, (quote: Quote) => void] {
  const [quote, setQuote] = useState<Quote>(null);
  const { saveDraft, clearDraft } = useDraftStorage<Quote>(`quote.${topicId}`, setQuote);
  const changeQuote = (newQuote: Quote): void => {
    setQuote(newQuote);
    if (newQuote) {
      saveDraft(newQuote);
    } else {
      clearDraft();
    }
  };
  return [quote, changeQuote];
}
