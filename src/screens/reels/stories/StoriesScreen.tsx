import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { getAvailableData, QueryPlaceholder, type QueryState } from '../../../components/ui/QueryView';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { DarkThemeProvider } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';
import { useClip } from '../queries';
import { StoryGroupPlayer } from './StoryGroupPlayer';
import { useActiveStories } from './useActiveStories';

/** The next page is requested this many authors before the end. */
const PREFETCH_DISTANCE = 3;

/** Plays the stories of one author after another, in the order of the Home row. */
export function StoriesScreen({ navigation, route }: ScreenProps<'Stories'>): ReactElement {
  const { query, groups, loadNextPage } = useActiveStories();
  const [authorId, setAuthorId] = useState(route.params.authorId);
  const groupIndex = groups.findIndex(({ author }) => author.id === authorId);
  const group = groups[groupIndex];
  const isGone = query.data !== undefined && !group;

  useEffect(() => {
    if (isGone && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isGone, navigation]);

  // A refetch that overlapped a view can have marked that story unseen again.
  const { refetch } = query;
  useEffect(() => navigation.addListener('beforeRemove', () => refetch()), [navigation, refetch]);

  const showGroup = (index: number): void => {
    const nextGroup = groups[Math.max(0, index)];
    if (!nextGroup) {
      navigation.goBack();
      return;
    }
    setAuthorId(nextGroup.author.id);
    if (index >= groups.length - PREFETCH_DISTANCE) {
      loadNextPage();
    }
  };

  return (
    <StoryFrame query={query}>
      {group && (
        <StoryGroupPlayer
          key={authorId}
          stories={group.stories}
          onNextGroup={() => showGroup(groupIndex + 1)}
          onPreviousGroup={() => showGroup(groupIndex - 1)}
          onClose={navigation.goBack}
        />
      )}
    </StoryFrame>
  );
}

/** Plays the one story that a report points at. */
export function StoryScreen({ navigation, route }: ScreenProps<'Story'>): ReactElement {
  const query = useClip(route.params.storyId);
  const story = getAvailableData(query);
  return (
    <StoryFrame query={query}>
      {story && (
        <StoryGroupPlayer stories={[story]} onNextGroup={navigation.goBack} onClose={navigation.goBack} />
      )}
    </StoryFrame>
  );
}

function StoryFrame({ query, children }: { query: QueryState<unknown>; children: ReactNode }): ReactElement {
  return (
    <DarkThemeProvider>
      <Screen isAvoidingKeyboard={false}>
        {children ?? (
          <>
            <StackHeader variant="transparent" />
            <ScrollContent>
              <QueryPlaceholder query={query} skeleton={<Skeleton height={600} radius={radii.sheet} />} />
            </ScrollContent>
          </>
        )}
      </Screen>
    </DarkThemeProvider>
  );
}
