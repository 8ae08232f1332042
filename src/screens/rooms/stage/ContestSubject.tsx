import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconLabel } from '../../../components/ui/IconLabel';
import { Text } from '../../../components/ui/Text';
import { StageCard } from './StageCard';

/** The pinned subject during a contest, set like the verse that it usually is. */
export function ContestSubject({ subject }: { subject: string }): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <StageCard style={styles.card}>
      <IconLabel icon="pin-outline" label={t('contest.subject')} />
      <Text variant="reading" weight="calligraphy" color="goldText" align="center">
        {subject}
      </Text>
    </StageCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'column', gap: 0, paddingVertical: 8 } });
