import desertNightThumbnail from '../../../assets/rooms/desert-night-thumbnail.webp';
import desertNight from '../../../assets/rooms/desert-night.webp';
import diriyahThumbnail from '../../../assets/rooms/diriyah-thumbnail.webp';
import diriyah from '../../../assets/rooms/diriyah.webp';
import majlisThumbnail from '../../../assets/rooms/majlis-thumbnail.webp';
import majlis from '../../../assets/rooms/majlis.webp';
import palmGroveThumbnail from '../../../assets/rooms/palm-grove-thumbnail.webp';
import palmGrove from '../../../assets/rooms/palm-grove.webp';
import type { Schemas } from '../../services/api/types';

export type BackgroundName = Schemas['RoomBackground'];

interface Background {
  /** From the top of the screen to the horizon. */
  sky: readonly [zenith: string, middle: string, horizon: string];
  scenery: number;
  thumbnail: number;
}

export const backgrounds: Record<BackgroundName, Background> = {
  desertNight: {
    sky: ['#081412', '#12332B', '#2A6551'],
    scenery: desertNight,
    thumbnail: desertNightThumbnail,
  },
  majlis: { sky: ['#14100B', '#2B2117', '#3F2E1C'], scenery: majlis, thumbnail: majlisThumbnail },
  diriyah: { sky: ['#0D0C1C', '#241C3C', '#5F3F6B'], scenery: diriyah, thumbnail: diriyahThumbnail },
  palmGrove: { sky: ['#0A1714', '#1A3F34', '#5E7A4A'], scenery: palmGrove, thumbnail: palmGroveThumbnail },
};

export const BACKGROUND_NAMES = Object.keys(backgrounds) as BackgroundName[];
