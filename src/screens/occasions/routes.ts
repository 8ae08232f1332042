import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import { MyOccasionsScreen } from './MyOccasionsScreen';
import { OccasionDetailScreen } from './OccasionDetailScreen';
import { OccasionsScreen } from './OccasionsScreen';
import { OccasionCreateScreen } from './form/OccasionCreateScreen';
import { OccasionEditScreen } from './form/OccasionEditScreen';
import { getOccasionPath } from './occasion';

declare module '../../navigation/types' {
  interface ScreenParams {
    Occasions: undefined;
    MyOccasions: undefined;
    OccasionDetail: { occasionId: string };
    OccasionCreate: undefined;
    OccasionEdit: { occasionId: string };
  }
}

export const occasionRoutes: FeatureRoutes = {
  screens: {
    Occasions: { getComponent: () => OccasionsScreen, path: 'occasions' },
    MyOccasions: { getComponent: () => MyOccasionsScreen, path: 'my-occasions' },
    OccasionDetail: { getComponent: () => OccasionDetailScreen, path: 'occasions/:occasionId' },
    OccasionCreate: { getComponent: () => OccasionCreateScreen, path: 'new-occasion' },
    OccasionEdit: { getComponent: () => OccasionEditScreen },
  },
  targets: { occasion: ({ targetId }) => getOccasionPath(targetId) },
  moreTiles: [
    {
      order: 20,
      icon: 'calendar-star-outline',
      tint: 'gold',
      getLabel: () => i18n.t('title', { ns: 'occasions' }),
      path: 'occasions',
    },
  ],
};
