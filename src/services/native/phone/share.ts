import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type { Sharing } from '../share';

export const share: Sharing = {
  shareText: async (text) => {
    await Share.open({ message: text, failOnCancel: false });
  },
  copyText: async (text) => Clipboard.setString(text),
};
