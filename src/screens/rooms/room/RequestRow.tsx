import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme/tokens';
import { useIsJoined, useRoomCommand } from '../session/hooks';

/** A listener's request, as a host answers it. */
export function RequestRow({ request }: { request: Schemas['SeatRequest'] }): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const { member, userId, index } = request;
  return (
    <View style={styles.row}>
      <Avatar member={member} size={44} />
      <View style={styles.fill}>
        <MemberName member={member} />
        <Text variant="caption" color="textSecondary">
          {index === undefined ? t('requests.asksForAny') : t('requests.asksForSeat', { number: index + 1 })}
        </Text>
      </View>
      <AnswerButtons
        onDecline={() => sendCommand('seat.decline', { userId })}
        onAccept={() => sendCommand('seat.accept', { userId })}
      />
    </View>
  );
}

export function AnswerButtons({
  onDecline,
  onAccept,
}: {
  onDecline: () => void;
  onAccept: () => void;
}): ReactElement {
  const { t } = useTranslation('rooms');
  const isDisabled = !useIsJoined();
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant="outlined"
        label={t('requests.decline')}
        isDisabled={isDisabled}
        onPress={onDecline}
      />
      <Button size="small" label={t('requests.accept')} isDisabled={isDisabled} onPress={onAccept} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
