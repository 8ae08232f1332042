import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { showToast } from '../../../components/ui/overlays';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { NEXT_EFFECT } from '../canvas/textStyles';
import { MAX_LAYER_COUNT } from '../limits';
import type { LayerEditor } from './useLayerEditor';

/** A shorter screen shows no labels, and no sound tool, which the header also offers. */
const MIN_HEIGHT_FOR_LABELS = 720;

function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_HEIGHT_FOR_LABELS;
}

interface ComposerToolsProps {
  editor: LayerEditor;
  layerCount: number;
  onOpenStickers: () => void;
  onOpenSounds: () => void;
}

/** The column of tools beside the canvas. */
export function ComposerTools({
  editor,
  layerCount,
  onOpenStickers,
  onOpenSounds,
}: ComposerToolsProps): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const selectedText = editor.selectedLayer?.text;
  const showLayerLimit = (): void => showToast(t('composer.layerLimit', { limit: MAX_LAYER_COUNT }), 'info');
  const isFull = layerCount >= MAX_LAYER_COUNT;
  return (
    <View style={styles.tools}>
      <Tool
        icon="format-text"
        label={t('composer.text')}
        isActive={!!selectedText}
        onPress={isFull ? showLayerLimit : editor.addText}
      />
      <Tool
        icon="sticker-outline"
        label={t('composer.sticker')}
        onPress={isFull ? showLayerLimit : onOpenStickers}
      />
      {!isCompact && <Tool icon="music-note" label={t('composer.sound')} onPress={onOpenSounds} />}
      {selectedText && (
        <Tool
          icon="auto-fix"
          label={t('composer.effect')}
          onPress={() => editor.saveText({ ...selectedText, effect: NEXT_EFFECT[selectedText.effect] })}
        />
      )}
    </View>
  );
}

interface ToolProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, isActive = false, onPress }: ToolProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tool}>
      <View style={[styles.disc, isActive && styles.activeDisc]}>
        <Icon name={icon} size={22} color={isActive ? 'onAction' : 'onHero'} />
      </View>
      {!isCompact && (
        <Text variant="micro" color="onHero" maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tools: { alignSelf: 'flex-end', gap: spacing.sm, marginTop: spacing.md, marginEnd: spacing.gutter },
  tool: { alignItems: 'center', gap: spacing.xxs },
  disc: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  activeDisc: { backgroundColor: colors.action },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.tag,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
