import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import { ForumScreen } from './ForumScreen';
import { TopicCreateScreen } from './form/TopicCreateScreen';
import { TopicEditScreen } from './form/TopicEditScreen';
import { ReputationScreen } from './reputation/ReputationScreen';
import { TopicScreen } from './thread/TopicScreen';
import { getTopicPath, type TopicKind } from './topic';

declare module '../../navigation/types' {
  interface ScreenParams {
    Forum: undefined;
    Topic: { topicId: string; replyId?: string };
    TopicCreate: { kind?: TopicKind } | undefined;
    TopicEdit: { topicId: string };
    Reputation: undefined;
  }
}

export const forumRoutes: FeatureRoutes = {
  screens: {
    Forum: { getComponent: () => ForumScreen, path: 'topics' },
    Topic: { getComponent: () => TopicScreen, path: 'topics/:topicId' },
    TopicCreate: { getComponent: () => TopicCreateScreen },
    TopicEdit: { getComponent: () => TopicEditScreen },
    Reputation: { getComponent: () => ReputationScreen, path: 'reputation' },
  },
  targets: { topic: ({ targetId, itemId }) => getTopicPath(targetId, itemId) },
  moreTiles: [
    {
      order: 40,
      icon: 'forum-outline',
      tint: 'plum',
      getLabel: () => i18n.t('title', { ns: 'forum' }),
      path: 'topics',
    },
  ],
};
