import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { IconDisc } from '../../../components/ui/IconDisc';
import { askConfirmation } from '../../../components/ui/overlays';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { ApiError } from '../../../services/api/ApiError';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/numbers';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { joinDetails } from '../../../utils/text';
import { useIsOnline } from '../../../utils/useIsOnline';
import { deleteDraft, updateDraft, useDraftStore, type Draft } from './draftStore';

const STATUS_ICONS = {
  editing: 'file-video-outline',
  queued: 'cloud-upload-outline',
  processing: 'movie-open-cog-outline',
  failed: 'alert-circle-outline',
} as const;

/** Shows where a draft stands, with the actions that apply to it. */
export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('reels');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { state, kind, media } = draft;
  const progress = useDraftStore(({ activeUpload }) =>
    activeUpload?.draftId === draft.id ? activeUpload.progress : null,
  );

  const getMessage = (): string => {
    switch (state.status) {
      case 'editing':
        return joinDetails([
          media.kind === 'video' ? formatDuration(Math.round(media.durationSeconds)) : t('capture.photo'),
          formatTimeAgo(draft.createdAt),
          draft.caption,
        ]);
      case 'queued':
        if (progress !== null) {
          return t('uploads.progress', { percent: Math.floor(progress * 100) });
        }
        return t(isOnline ? 'uploads.waitingForTurn' : 'uploads.waitingForNetwork');
      case 'processing':
        return t('uploads.processingMessage');
      case 'failed':
        return getErrorMessage(
          new ApiError({ code: state.errorCode, detail: 'stored upload error' }),
          'reels',
        );
    }
  };
  // Once the whole file is sent, the server may publish it whatever the phone does.
  const canCancel = state.status === 'queued' && progress !== 1;
  const isFailed = state.status === 'failed';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconDisc icon={STATUS_ICONS[state.status]} tint={isFailed ? 'clay' : 'green'} size={44} />
        <View role={isFailed ? 'alert' : undefined} style={styles.fill}>
          <Text variant="bodySmall" weight="bold">
            {t(`${kind}.${state.status}`)}
          </Text>
          <Text variant="caption" color={isFailed ? 'error' : 'textSecondary'} numberOfLines={3}>
            {getMessage()}
          </Text>
        </View>
        {canCancel && (
          <IconButton
            icon="close"
            variant="raised"
            label={t('uploads.cancel')}
            onPress={() => updateDraft(draft.id, { state: { status: 'editing' } })}
          />
        )}
        {state.status === 'processing' && <ActivityIndicator color={colors.action} />}
      </View>
      {progress !== null && <ProgressBar progress={progress} label={t(`${kind}.queued`)} />}
      {(isFailed || state.status === 'editing') && <DraftActions draft={draft} />}
    </Card>
  );
}

function DraftActions({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const navigation = useNavigation();
  const { draftFiles } = useAdapters();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('drafts.deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft(draftFiles, draft);
    }
  };

  return (
    <View style={styles.row}>
      {draft.state.status === 'failed' && (
        <Button
          size="small"
          label={t('common:actions.retry')}
          onPress={() => updateDraft(draft.id, { state: { status: 'queued' } })}
          style={styles.fill}
        />
      )}
      <Button
        size="small"
        variant="soft"
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('ClipComposer', { draftId: draft.id })}
        style={styles.fill}
      />
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        label={t('drafts.delete')}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
