import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { MenuRow, type MenuRowProps } from '../../../components/ui/Menu';
import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { joinDetails, truncateText } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { formatPoints } from './levels';

const MAX_TITLE_LENGTH = 40;

export const REASON_STYLES: Record<Schemas['ReputationReason'], Pick<MenuRowProps, 'icon' | 'tint'>> = {
  topic_created: { icon: 'square-edit-outline', tint: 'plum' },
  reply_created: { icon: 'message-outline', tint: 'blue' },
  upvote_received: { icon: 'arrow-up-bold', tint: 'green' },
  upvote_withdrawn: { icon: 'arrow-down-bold-outline', tint: 'slate' },
  content_deleted: { icon: 'trash-can-outline', tint: 'slate' },
  report_upheld: { icon: 'flag-outline', tint: 'clay' },
};

export function Points({ points }: { points: number }): ReactElement {
  return (
    <Text weight="bold" color={points > 0 ? 'success' : 'error'}>
      {formatPoints(points, { hasPlusSign: true })}
    </Text>
  );
}

export function ReputationEventRow({ event }: { event: Schemas['ReputationEvent'] }): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const { topicId, topicTitle, replyId } = event;
  return (
    <Card isPadded={false}>
      <MenuRow
        {...REASON_STYLES[event.reason]}
        title={t(`reputation.reasons.${event.reason}`)}
        subtitle={joinDetails([
          topicTitle && truncateText(topicTitle, MAX_TITLE_LENGTH),
          formatTimeAgo(event.createdAt, useNow()),
        ])}
        trailing={<Points points={event.points} />}
        onPress={topicId === undefined ? undefined : () => navigation.navigate('Topic', { topicId, replyId })}
      />
    </Card>
  );
}
