import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import { useNow } from '../../../utils/useNow';
import type { Clip, StoryGroup } from '../types';

export interface ActiveStories {
  query: CursorList<StoryGroup>;
  groups: StoryGroup[];
  loadNextPage: () => void;
}

/** The story groups without any story that has expired since it was cached. */
export function useActiveStories(): ActiveStories {
  const query = useCursorList('/stories');
  const now = useNow();
  const isActive = ({ expiresAt }: Clip): boolean => expiresAt !== null && new Date(expiresAt) > now;
  return {
    query,
    groups: (query.data ?? [])
      .map((group) => ({ ...group, stories: group.stories.filter(isActive) }))
      .filter((group) => group.stories.length > 0),
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
