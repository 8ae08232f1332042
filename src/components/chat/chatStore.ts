import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import type { Schemas } from '../../services/api/types';
import type { IconName } from '../ui/Icon';

export const MAX_ENTRY_COUNT = 100;

export type ChatEntry =
  | ({ kind: 'message' } & Schemas['ChatMessage'])
  | { kind: 'notice'; id: string; icon: IconName; text: string }
  /** A gold line for something that `author` did, such as sending a gift. */
  | { kind: 'highlight'; id: string; author: Schemas['Member']; text: string; trailing?: ReactNode };

interface ChatState {
  /** Newest first. */
  entries: readonly ChatEntry[];
}

export interface Chat {
  store: StoreApi<ChatState>;
  addEntry(entry: ChatEntry): void;
  addNotice(icon: IconName, text: string): void;
  /** Replaces everything with a snapshot's messages, which are oldest first. */
  setHistory(messages: readonly Schemas['ChatMessage'][]): void;
  /** Spread these into the handlers of `useChannel`. */
  handlers: {
    'chat.message': (message: Schemas['ChatMessage']) => void;
    'chat.deleted': (message: Schemas['ResourceReference']) => void;
  };
}

/** Chat has a store of its own, so that a message renders nothing but the chat list. */
export function createChat(): Chat {
  const store = createStore<ChatState>(() => ({ entries: [] }));
  const getEntriesWithout = (id: string): ChatEntry[] =>
    store.getState().entries.filter((entry) => entry.id !== id);
  // A message can be both in a snapshot and in the events that follow it.
  const addEntry = (entry: ChatEntry): void =>
    store.setState({ entries: [entry, ...getEntriesWithout(entry.id)].slice(0, MAX_ENTRY_COUNT) });

  return {
    store,
    addEntry,
    addNotice: (icon, text) => addEntry({ kind: 'notice', id: createUuid(), icon, text }),
    setHistory: (messages) =>
      store.setState({
        entries: messages.map((message) => ({ kind: 'message' as const, ...message })).reverse(),
      }),
    handlers: {
      'chat.message': (message) => addEntry({ kind: 'message', ...message }),
      'chat.deleted': ({ id }) => store.setState({ entries: getEntriesWithout(id) }),
    },
  };
}
