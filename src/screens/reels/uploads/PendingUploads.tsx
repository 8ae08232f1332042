import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacing } from '../../../theme/tokens';
import type { ClipKind } from '../types';
import { DraftCard } from './DraftCard';
import { useDraftStore } from './draftStore';

interface PendingUploadsProps {
  /** Defaults to both kinds. */
  kind?: ClipKind;
  style?: StyleProp<ViewStyle>;
}

/** Shows the newest post that is uploading, processing or has failed, and links to any others. */
export function PendingUploads({ kind, style }: PendingUploadsProps): ReactElement | null {
  const { t } = useTranslation('reels');
  const navigation = useNavigation();
  const drafts = useDraftStore((state) => state.drafts).filter(
    (draft) => draft.state.status !== 'editing' && (kind === undefined || draft.kind === kind),
  );
  const newestDraft = drafts[drafts.length - 1];
  if (!newestDraft) {
    return null;
  }
  return (
    <View style={[{ gap: spacing.sm }, style]}>
      <DraftCard draft={newestDraft} />
      {drafts.length > 1 && (
        <Button
          size="small"
          variant="soft"
          label={t('uploads.showAll', { total: drafts.length })}
          onPress={() => navigation.navigate('ClipDrafts')}
        />
      )}
    </View>
  );
}
