import type { ScreenLock } from '../../src/services/native/screenLock';

/** Neither Jest nor the preview has a screen that locks. */
export const fakeScreenLock: ScreenLock = { preventLock: () => () => undefined };
