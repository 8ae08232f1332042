import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useRoomStore } from '../../../store/room';
import { useIsHost, useIsJoined, useOwnRequest, useRoomCommand } from '../session/hooks';
import { StageCard } from '../stage/StageCard';
import { AnswerButtons, RequestRow } from './RequestRow';

/** Shows the member their own request or invitation, and a host the oldest request. */
export function RequestCard(): ReactElement | null {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isHost = useIsHost();
  const isJoined = useIsJoined();
  const ownRequest = useOwnRequest();
  const oldestRequest = useRoomStore((state) => state.requests.find(({ kind }) => kind === 'request'));

  if (ownRequest) {
    const isInvited = ownRequest.kind === 'invitation';
    const cancel = (): Promise<boolean> => sendCommand('seat.cancel');
    return (
      <StageCard>
        <IconDisc icon={isInvited ? 'microphone' : 'hand-back-right'} tint="gold" size={44} />
        <Text role="alert" variant="bodySmall" weight="bold" style={styles.fill}>
          {t(isInvited ? 'requests.invited' : 'requests.pending')}
        </Text>
        {isInvited ? (
          <AnswerButtons onDecline={cancel} onAccept={() => sendCommand('seat.take')} />
        ) : (
          <Button
            size="small"
            variant="outlined"
            label={t('requests.cancel')}
            isDisabled={!isJoined}
            onPress={cancel}
          />
        )}
      </StageCard>
    );
  }
  if (!isHost || !oldestRequest) {
    return null;
  }
  return (
    <StageCard aria-live="polite">
      <View style={styles.fill}>
        <RequestRow request={oldestRequest} />
      </View>
    </StageCard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
