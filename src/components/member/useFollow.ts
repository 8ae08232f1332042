import { useApi } from '../../services/api/ApiProvider';
import { createListUpdate, createQueryUpdate, type CacheUpdate } from '../../services/api/cacheUpdates';
import { useOptimisticMutation, type Mutation } from '../../services/api/mutations';
import { getQueryKey } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { showErrorToast } from '../form/showErrors';

const MEMBER_LISTS = ['/users/{id}/followers', '/users/{id}/following', '/tree/nodes/{id}/members'] as const;

function getFollowUpdates(userId: string, isFollowing: boolean): CacheUpdate[] {
  const updateProfile = (profile: Schemas['Profile']): Schemas['Profile'] => ({
    ...profile,
    isFollowing,
    followerCount: profile.followerCount + Number(isFollowing) - Number(profile.isFollowing),
  });
  const updateMembers = (items: Schemas['ListedMember'][]): Schemas['ListedMember'][] =>
    items.map((item) => (item.member.id === userId ? { ...item, isFollowing } : item));
  return [
    createQueryUpdate(getQueryKey('/users/{id}', { id: userId }), updateProfile),
    ...MEMBER_LISTS.map((path) => createListUpdate(path, updateMembers)),
  ];
}

/** Follows (true) or unfollows (false) a member. Lists keep their rows, so that a mistap can be undone. */
export function useFollow(userId: string): Mutation<void, boolean> {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: (isFollowing: boolean) =>
      api.request(isFollowing ? 'put' : 'delete', '/users/{id}/follow', { params: { path: { id: userId } } }),
    getUpdates: (isFollowing) => getFollowUpdates(userId, isFollowing),
    invalidates: ['/users/{id}', '/home', '/stories'],
    onError: showErrorToast,
  });
}
