import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { useSoundName } from '../sounds/queries';
import { updateDraft, type Draft } from '../uploads/draftStore';

interface ComposerHeaderProps {
  draft: Draft;
  onClose: () => void;
  onSaveDraft: () => void;
  onOpenSounds: () => void;
}

export function ComposerHeader({
  draft,
  onClose,
  onSaveDraft,
  onOpenSounds,
}: ComposerHeaderProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getSoundName = useSoundName();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton icon="close" variant="scrim" label={t('common:actions.close')} onPress={onClose} />
      <View style={styles.sound}>
        <Touchable onPress={onOpenSounds} style={styles.soundName}>
          <IconLabel
            icon="music-note"
            color="onHero"
            weight="bold"
            variant="bodySmall"
            numberOfLines={1}
            label={draft.sound ? getSoundName(draft.sound.name) : t('composer.addSound')}
          />
        </Touchable>
        {draft.sound && (
          <IconButton
            icon="close"
            variant="plain"
            size={32}
            label={t('composer.removeSound')}
            onPress={() => updateDraft(draft.id, { sound: null })}
            style={styles.removeSound}
          />
        )}
      </View>
      <IconButton icon="tray-arrow-down" variant="scrim" label={t('drafts.save')} onPress={onSaveDraft} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  sound: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  soundName: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  removeSound: { marginStart: -spacing.sm, marginEnd: spacing.xs },
}));
