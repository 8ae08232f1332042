import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { invalidateQueries } from '../../services/api/queryKeys';
import { LatestReels } from '../reels/LatestReels';
import { StoriesRow } from '../reels/stories/StoriesRow';
import { LatestTopics } from '../forum/LatestTopics';
import { FirstPostPrompt } from './FirstPostPrompt';
import { HomeHeader } from './HomeHeader';
import { NewsSection } from './NewsSection';
import { OccasionsSection } from './OccasionsSection';
import { useHome, type Home } from './queries';

export function HomeScreen(): ReactElement {
  const query = useHome();
  const queryClient = useQueryClient();
  return (
    <Screen header={<HomeHeader />}>
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(home) => (
          <ScrollContent onRefresh={() => invalidateQueries(queryClient, ['/home', '/stories'])}>
            <StoriesRow />
            {hasPosts(home) ? <NewsSection news={home.news} /> : <FirstPostPrompt />}
            <OccasionsSection occasions={home.occasions} />
            <LatestReels reels={home.reels} />
            <LatestTopics topics={home.topics} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function hasPosts({ news, occasions, reels, topics }: Home): boolean {
  return [news, occasions, reels, topics].some((items) => items.length > 0);
}
