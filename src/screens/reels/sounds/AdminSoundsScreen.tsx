import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../../components/form/showErrors';
import { BottomBar } from '../../../components/ui/BottomBar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { askConfirmation, showToast } from '../../../components/ui/overlays';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Text } from '../../../components/ui/Text';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation } from '../../../services/api/mutations';
import { spacing } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/numbers';
import { useIsOnline } from '../../../utils/useIsOnline';
import { AdminGate } from '../../admin/AdminGate';
import type { Sound } from '../types';
import { AddSoundSheet } from './AddSoundSheet';
import { useSoundLoop, useSoundName, useSounds } from './queries';

export function AdminSoundsScreen(): ReactElement {
  return (
    <AdminGate>
      <SoundLibrary />
    </AdminGate>
  );
}

function SoundLibrary(): ReactElement {
  const { t } = useTranslation('reels');
  const api = useApi();
  const sounds = useSounds();
  const getName = useSoundName();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [playingId, setPlayingId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  useSoundLoop(sounds.data?.find(({ id }) => id === playingId && isFocused && !isAdding));

  const withdrawal = useApiMutation({
    mutationFn: (id: string) => api.request('delete', '/admin/sounds/{id}', { params: { path: { id } } }),
    invalidates: ['/sounds'],
    onSuccess: () => showToast(t('sounds.withdrawn')),
    onError: showErrorToast,
  });
  const confirmWithdrawal = async (sound: Sound): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('sounds.withdrawTitle', { name: getName(sound.name) }),
      message: t('sounds.withdrawMessage'),
      confirmLabel: t('sounds.withdrawConfirm'),
      icon: 'music-note-off',
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate(sound.id);
    }
  };

  const renderSound = (sound: Sound): ReactElement => {
    const name = getName(sound.name);
    const isPlaying = sound.id === playingId;
    return (
      <Card style={styles.row}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          variant={isPlaying ? 'primary' : 'raised'}
          label={t(isPlaying ? 'sounds.stop' : 'sounds.play', { name })}
          onPress={() => setPlayingId(isPlaying ? undefined : sound.id)}
        />
        <View style={styles.fill}>
          <Text weight="bold">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDuration(sound.durationSeconds)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('sounds.withdraw', { name })}
          isDisabled={!isOnline}
          onPress={() => confirmWithdrawal(sound)}
        />
      </Card>
    );
  };

  return (
    <Screen
      header={<StackHeader title={t('sounds.title')} subtitle={t('sounds.subtitle')} />}
      footer={
        <BottomBar>
          <Button
            label={t('sounds.add')}
            icon="plus"
            isDisabled={!isOnline}
            onPress={() => setIsAdding(true)}
          />
        </BottomBar>
      }
    >
      <PagedList
        query={sounds}
        getKey={(sound) => sound.id}
        renderItem={renderSound}
        empty={{ icon: 'music-note', title: t('sounds.emptyTitle'), message: t('sounds.emptyAdminMessage') }}
      />
      <AddSoundSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
});
