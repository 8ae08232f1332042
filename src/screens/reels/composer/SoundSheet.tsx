import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { QueryView } from '../../../components/ui/QueryView';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { formatDuration } from '../../../utils/numbers';
import { useSoundName, useSounds } from '../sounds/queries';
import type { ClipSoundMode } from '../types';
import { updateDraft, type Draft } from '../uploads/draftStore';

interface SoundSheetProps {
  draft: Draft;
  isVisible: boolean;
  onClose: () => void;
}

/** A choice applies at once, so the member hears it with the video behind the sheet. */
export function SoundSheet({ draft, isVisible, onClose }: SoundSheetProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const sounds = useSounds();
  const getName = useSoundName();

  const footer = (
    <>
      {draft.sound && draft.media.kind === 'video' && (
        <SegmentedControl<ClipSoundMode>
          options={[
            { value: 'mix', label: t('sounds.mix') },
            { value: 'replace', label: t('sounds.replace') },
          ]}
          value={draft.soundMode}
          onChange={(soundMode) => updateDraft(draft.id, { soundMode })}
        />
      )}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('sounds.choose')} footer={footer}>
      <QueryView
        isInline
        query={sounds}
        isEmpty={(items) => items.length === 0}
        empty={{ icon: 'music-note', title: t('sounds.emptyTitle') }}
      >
        {(items) => (
          <MenuGroup>
            {items.map((sound) => {
              const isSelected = sound.id === draft.sound?.id;
              return (
                <MenuRow
                  key={sound.id}
                  icon={isSelected ? 'volume-high' : 'music-note'}
                  tint={isSelected ? 'gold' : 'green'}
                  title={getName(sound.name)}
                  value={formatDuration(sound.durationSeconds)}
                  trailing={
                    <Icon
                      name={isSelected ? 'check-circle' : 'circle-outline'}
                      color={isSelected ? 'action' : 'outline'}
                    />
                  }
                  onPress={() => updateDraft(draft.id, { sound: isSelected ? null : sound })}
                />
              );
            })}
          </MenuGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
