import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import { GameRulesScreen } from './GameRulesScreen';
import { GamesScreen } from './GamesScreen';
import { JoinTableScreen } from './JoinTableScreen';
import { TableScreen } from './TableScreen';
import type { TableGame } from './types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Games: undefined;
    GameRules: { game: TableGame };
    JoinTable: { inviteCode: string };
    Table: { tableId: string };
  }
}

export const gamesRoutes: FeatureRoutes = {
  screens: {
    Games: { getComponent: () => GamesScreen, path: 'games' },
    GameRules: { getComponent: () => GameRulesScreen },
    JoinTable: { getComponent: () => JoinTableScreen, path: 't/:inviteCode' },
    // A swipe from the edge would conflict with handling the cards.
    Table: { getComponent: () => TableScreen, path: 'tables/:tableId', options: { gestureEnabled: false } },
  },
  moreTiles: [
    {
      order: 50,
      icon: 'cards-playing-outline',
      tint: 'clay',
      getLabel: () => i18n.t('title', { ns: 'games' }),
      path: 'games',
    },
  ],
};
