import applause from '../../../assets/sounds/rooms/applause.mp3';
import bell from '../../../assets/sounds/rooms/bell.mp3';
import clapping from '../../../assets/sounds/rooms/clapping.mp3';
import correct from '../../../assets/sounds/rooms/correct.mp3';
import cups from '../../../assets/sounds/rooms/cups.mp3';
import drumroll from '../../../assets/sounds/rooms/drumroll.mp3';
import drums from '../../../assets/sounds/rooms/drums.mp3';
import fanfare from '../../../assets/sounds/rooms/fanfare.mp3';
import gong from '../../../assets/sounds/rooms/gong.mp3';
import mortar from '../../../assets/sounds/rooms/mortar.mp3';
import oud from '../../../assets/sounds/rooms/oud.mp3';
import wrong from '../../../assets/sounds/rooms/wrong.mp3';
import type { IconName } from '../../components/ui/Icon';
import type { Schemas } from '../../services/api/types';

export type SoundName = Schemas['RoomSound'];
export type SoundPackName = Schemas['RoomSoundPack'];

export const sounds: Record<SoundName, { source: number; icon: IconName }> = {
  drums: { source: drums, icon: 'circle-double' },
  mortar: { source: mortar, icon: 'mortar-pestle' },
  cups: { source: cups, icon: 'coffee-outline' },
  oud: { source: oud, icon: 'guitar-acoustic' },
  clapping: { source: clapping, icon: 'hand-clap' },
  bell: { source: bell, icon: 'bell-outline' },
  applause: { source: applause, icon: 'hand-clap' },
  drumroll: { source: drumroll, icon: 'timer-sand' },
  fanfare: { source: fanfare, icon: 'trumpet' },
  correct: { source: correct, icon: 'check-circle-outline' },
  wrong: { source: wrong, icon: 'close-circle-outline' },
  gong: { source: gong, icon: 'alarm' },
};

export const soundPacks: Record<SoundPackName, readonly SoundName[]> = {
  heritage: ['drums', 'mortar', 'cups', 'oud', 'clapping', 'bell'],
  stage: ['applause', 'drumroll', 'fanfare', 'correct', 'wrong', 'gong'],
};

export const SOUND_PACK_NAMES = Object.keys(soundPacks) as SoundPackName[];
