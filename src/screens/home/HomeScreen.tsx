import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { FirstPostPrompt } from './FirstPostPrompt';
import { HomeHeader } from './HomeHeader';
import { NewsSection } from './NewsSection';
import { OccasionsSection } from './OccasionsSection';
import { ReelsSection } from './ReelsSection';
import { TopicsSection } from './TopicsSection';
import { useHome, type Home } from './queries';

export function HomeScreen(): ReactElement {
  const query = useHome();
  return (
    <Screen header={<HomeHeader />}>
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(home) => (
          <ScrollContent onRefresh={query.refetch}>
            {hasPosts(home) ? <NewsSection news={home.news} /> : <FirstPostPrompt />}
            <OccasionsSection occasions={home.occasions} />
            <ReelsSection />
            <TopicsSection />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function hasPosts({ news, occasions, reels, topics }: Home): boolean {
  return [news, occasions, reels, topics].some((items) => items.length > 0);
}
