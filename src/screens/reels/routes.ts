import type { FeatureRoutes } from '../../navigation/types';
import { CaptureScreen } from './composer/CaptureScreen';
import { ComposerScreen } from './composer/ComposerScreen';
import { ReelScreen } from './feed/ReelScreen';
import { AdminSoundsScreen } from './sounds/AdminSoundsScreen';
import { StoriesScreen, StoryScreen } from './stories/StoriesScreen';
import type { ClipKind } from './types';
import { DraftsScreen } from './uploads/DraftsScreen';
import { UploadWorker } from './uploads/UploadWorker';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** With `authorId`, swiping stays within that member's reels. */
    Reel: { reelId: string; authorId?: string };
    Stories: { authorId: string };
    Story: { storyId: string };
    ClipCapture: { kind: ClipKind };
    ClipComposer: { draftId: string };
    ClipDrafts: undefined;
    AdminSounds: undefined;
  }
}

/** These screens use horizontal drags themselves, so the back swipe is off. */
const IMMERSIVE_OPTIONS = { animation: 'fade_from_bottom', gestureEnabled: false } as const;

export const reelsRoutes: FeatureRoutes = {
  screens: {
    Reel: { getComponent: () => ReelScreen, path: 'reels/:reelId' },
    Stories: { getComponent: () => StoriesScreen, options: IMMERSIVE_OPTIONS },
    Story: { getComponent: () => StoryScreen, path: 'stories/:storyId', options: IMMERSIVE_OPTIONS },
    ClipCapture: { getComponent: () => CaptureScreen, options: IMMERSIVE_OPTIONS },
    ClipComposer: { getComponent: () => ComposerScreen, options: IMMERSIVE_OPTIONS },
    ClipDrafts: { getComponent: () => DraftsScreen },
    AdminSounds: { getComponent: () => AdminSoundsScreen, path: 'admin/sounds' },
  },
  targets: {
    reel: ({ targetId }) => `reels/${targetId}`,
    story: ({ targetId }) => `stories/${targetId}`,
  },
  overlays: [UploadWorker],
};
