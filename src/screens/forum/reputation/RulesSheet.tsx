import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { Points, REASON_STYLES } from './ReputationEventRow';

const RULES = [
  { reason: 'topic_created', points: 2 },
  { reason: 'reply_created', points: 1 },
  { reason: 'upvote_received', points: 1 },
  { reason: 'report_upheld', points: -5 },
] as const;

export function RulesSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('reputation.rulesTitle')}>
      <MenuGroup>
        {RULES.map(({ reason, points }) => (
          <MenuRow
            key={reason}
            {...REASON_STYLES[reason]}
            title={t(`reputation.reasons.${reason}`)}
            trailing={<Points points={points} />}
          />
        ))}
      </MenuGroup>
      <Text variant="bodySmall" color="textSecondary">
        {t('reputation.rulesNote')}
      </Text>
    </Sheet>
  );
}
