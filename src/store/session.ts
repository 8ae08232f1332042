import { create } from 'zustand';

import type { Schemas } from '../services/api/types';

export interface Session {
  token: string;
  /** The account as it was when the session started or was restored. `useCurrentUser` is up to date. */
  user: Schemas['User'];
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

/** Changed only by the functions in services/session/session.ts, which also persist it. */
export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

/** Calls `listener` after each sign-out. A store that holds account data resets itself here. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session !== null && state.session !== previousState.session) {
      listener();
    }
  });
}
