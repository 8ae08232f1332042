import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/api/ApiProvider';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';

export type Profile = Schemas['Profile'];
export type FollowListName = 'followers' | 'following';

export function getProfilePath(userId: string): string {
  return `members/${userId}`;
}

export function useProfile(userId: string): UseQueryResult<Profile> {
  return useApi().useQuery('get', '/users/{id}', { params: { path: { id: userId } } });
}

export function useFollowList(userId: string, list: FollowListName): CursorList<Schemas['ListedMember']> {
  return useCursorList(`/users/{id}/${list}`, { params: { path: { id: userId } } });
}
