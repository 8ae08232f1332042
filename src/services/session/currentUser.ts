import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';

import { getQueryKey } from '../api/queryKeys';
import type { Schemas } from '../api/types';

export type User = Schemas['User'];

/** Null while nobody is signed in. */
export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in member. Invalidating `/me` refreshes it. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (user === null) {
    throw new Error('useCurrentUser requires a session');
  }
  return user;
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}

/** Returns a function that replaces the current user with the one that a write returned. */
export function useSetCurrentUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (user) => {
      // A refetch in flight may have been answered before the write.
      queryClient.cancelQueries({ queryKey: getQueryKey('/me') });
      queryClient.setQueriesData({ queryKey: getQueryKey('/me') }, user);
    },
    [queryClient],
  );
}
