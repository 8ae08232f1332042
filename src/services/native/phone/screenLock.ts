import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { ScreenLock } from '../screenLock';

/** The system has one flag, and a stream can be open above a table. */
let holderCount = 0;

export const screenLock: ScreenLock = {
  preventLock() {
    holderCount += 1;
    activateKeepAwake();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
