import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TileGrid } from '../../../components/ui/TileGrid';
import { useRoomCommand } from '../session/hooks';
import { SOUND_PACK_NAMES, soundPacks, sounds, type SoundPackName } from '../sounds';
import { RoomSheet } from './RoomSheet';

export function SoundsSheet({ soundPack }: { soundPack: SoundPackName }): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  return (
    <RoomSheet title={t('form.soundPack')} subtitle={t('room.soundsHint')}>
      <SegmentedControl
        options={SOUND_PACK_NAMES.map((name) => ({ value: name, label: t(`soundPacks.${name}`) }))}
        value={soundPack}
        onChange={(name) => sendCommand('room.update', { soundPack: name })}
      />
      <TileGrid
        tiles={soundPacks[soundPack].map((sound) => ({
          label: t(`sounds.${sound}`),
          icon: sounds[sound].icon,
          tint: soundPack === 'heritage' ? 'gold' : 'plum',
          onPress: () => sendCommand('room.playSound', { sound }),
        }))}
      />
    </RoomSheet>
  );
}
