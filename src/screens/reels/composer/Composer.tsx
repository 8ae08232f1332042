import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/overlays';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { createStyles } from '../../../theme/createStyles';
import { MAX_CLIP_SECONDS } from '../limits';
import type { ClipKind, ClipOverlay } from '../types';
import { deleteDraft, updateDraft, type Draft } from '../uploads/draftStore';
import { CaptionSheet } from './CaptionSheet';
import { ComposerHeader } from './ComposerHeader';
import { ComposerTools } from './ComposerTools';
import { DraftPreview } from './DraftPreview';
import { EditorCanvas } from './EditorCanvas';
import { FilterStrip } from './FilterStrip';
import { SoundSheet } from './SoundSheet';
import { StickerSheet } from './StickerSheet';
import { TextEditor } from './TextEditor';
import { TextStyleBar } from './TextStyleBar';
import { TrimBar } from './TrimBar';
import { useLayerEditor } from './useLayerEditor';

/** A full-length recording can run slightly over the limit, which is not worth a choice. */
const MIN_TRIMMED_SECONDS = 1;

/** Every change is written to the draft, so leaving the screen by any means loses nothing. */
export function Composer({ draft, uri }: { draft: Draft; uri: string }): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { draftFiles } = useAdapters();
  const [openSheet, setOpenSheet] = useState<'stickers' | 'sounds' | 'caption' | 'exit'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { media, overlay } = draft;

  const updateOverlay = (change: Partial<ClipOverlay>): void =>
    updateDraft(draft.id, { overlay: { ...overlay, ...change } });
  const editor = useLayerEditor(overlay.layers, (layers) => updateOverlay({ layers }));
  const selectedText = editor.selectedLayer?.text;
  const needsTrim = media.kind === 'video' && media.durationSeconds >= MAX_CLIP_SECONDS + MIN_TRIMMED_SECONDS;

  const publishDraft = (): void => {
    closeSheet();
    updateDraft(draft.id, { state: { status: 'queued' } });
    navigation.navigate('Tabs', { screen: draft.kind === 'reel' ? 'Reels' : 'Home' }, { pop: true });
  };
  const saveDraft = (): void => {
    updateDraft(draft.id, { state: { status: 'editing' } });
    showToast(t('drafts.saved'));
    navigation.goBack();
  };
  const discardDraft = (): void => {
    navigation.goBack();
    deleteDraft(draftFiles, draft);
  };

  return (
    <>
      <View style={styles.stage}>
        <EditorCanvas overlay={overlay} editor={editor}>
          <DraftPreview draft={draft} uri={uri} />
        </EditorCanvas>
        {!editor.editedText && (
          <>
            <ComposerHeader
              draft={draft}
              onClose={() => setOpenSheet('exit')}
              onSaveDraft={saveDraft}
              onOpenSounds={() => setOpenSheet('sounds')}
            />
            <ComposerTools
              editor={editor}
              layerCount={overlay.layers.length}
              onOpenStickers={() => setOpenSheet('stickers')}
              onOpenSounds={() => setOpenSheet('sounds')}
            />
            <View style={styles.stageFooter}>
              {selectedText && <TextStyleBar text={selectedText} onChange={editor.saveText} />}
              {!selectedText && needsTrim && (
                <TrimBar
                  durationSeconds={media.durationSeconds}
                  startSeconds={draft.trimStartSeconds}
                  onChange={(trimStartSeconds) => updateDraft(draft.id, { trimStartSeconds })}
                />
              )}
            </View>
          </>
        )}
      </View>
      <View
        style={[
          styles.panel,
          editor.editedText && styles.hidden,
          { paddingBottom: Math.max(insets.bottom, 12) },
        ]}
      >
        <FilterStrip
          value={overlay.filter}
          onChange={(filter) => updateOverlay({ filter })}
          photoUri={media.kind === 'image' ? uri : undefined}
        />
        <View style={styles.actions}>
          {media.kind === 'video' && (
            <SegmentedControl<ClipKind>
              options={[
                { value: 'reel', label: t('reel.name') },
                { value: 'story', label: t('story.name') },
              ]}
              value={draft.kind}
              onChange={(kind) => updateDraft(draft.id, { kind })}
              style={styles.action}
            />
          )}
          <Button
            label={t(media.kind === 'video' ? 'composer.publish' : 'composer.publishStory')}
            icon="send"
            onPress={draft.kind === 'reel' ? () => setOpenSheet('caption') : publishDraft}
            style={styles.action}
          />
        </View>
      </View>

      {editor.editedText && <TextEditor initialText={editor.editedText} onSave={editor.saveText} />}
      <StickerSheet isVisible={openSheet === 'stickers'} onClose={closeSheet} onSelect={editor.addSticker} />
      <SoundSheet draft={draft} isVisible={openSheet === 'sounds'} onClose={closeSheet} />
      <CaptionSheet
        draft={draft}
        isVisible={openSheet === 'caption'}
        onClose={closeSheet}
        onPublish={publishDraft}
      />
      <ActionSheet
        isVisible={openSheet === 'exit'}
        onClose={closeSheet}
        title={t('composer.exitTitle')}
        actions={[
          { label: t('drafts.save'), icon: 'tray-arrow-down', onPress: saveDraft },
          {
            label: t('composer.discard'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: discardDraft,
          },
        ]}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stage: { flex: 1, marginBottom: -radii.sheet },
  stageFooter: { position: 'absolute', start: 0, end: 0, bottom: radii.sheet },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter },
  action: { flex: 1 },
  hidden: { opacity: 0 },
}));
