import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsListScreen } from './NewsListScreen';
import { NewsCreateScreen } from './form/NewsCreateScreen';
import { NewsEditScreen } from './form/NewsEditScreen';
import { getNewsPath, type NewsType } from './news';

declare module '../../navigation/types' {
  interface ScreenParams {
    NewsList: undefined;
    NewsDetail: { newsId: string };
    NewsCreate: { type?: NewsType } | undefined;
    NewsEdit: { newsId: string };
  }
}

export const newsRoutes: FeatureRoutes = {
  screens: {
    NewsList: { getComponent: () => NewsListScreen, path: 'news' },
    NewsDetail: { getComponent: () => NewsDetailScreen, path: 'news/:newsId' },
    NewsCreate: { getComponent: () => NewsCreateScreen },
    NewsEdit: { getComponent: () => NewsEditScreen },
  },
  targets: { news: ({ targetId }) => getNewsPath(targetId) },
  moreTiles: [
    {
      order: 10,
      icon: 'newspaper-variant-outline',
      tint: 'blue',
      getLabel: () => i18n.t('filters.news', { ns: 'news' }),
      path: 'news',
    },
  ],
};
