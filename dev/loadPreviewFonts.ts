import materialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { Image } from 'react-native';

import arefRuqaaBold from '../assets/fonts/ArefRuqaa-Bold.ttf';
import marheyBold from '../assets/fonts/Marhey-Bold.ttf';
import rakkasRegular from '../assets/fonts/Rakkas-Regular.ttf';
import reemKufiBold from '../assets/fonts/ReemKufi-Bold.ttf';
import tajawalBold from '../assets/fonts/Tajawal-Bold.ttf';
import tajawalMedium from '../assets/fonts/Tajawal-Medium.ttf';
import tajawalRegular from '../assets/fonts/Tajawal-Regular.ttf';

const FONT_ASSETS = {
  'ArefRuqaa-Bold': arefRuqaaBold,
  'Marhey-Bold': marheyBold,
  MaterialDesignIcons: materialDesignIcons,
  'Rakkas-Regular': rakkasRegular,
  'ReemKufi-Bold': reemKufiBold,
  'Tajawal-Bold': tajawalBold,
  'Tajawal-Medium': tajawalMedium,
  'Tajawal-Regular': tajawalRegular,
};

/** Registers the fonts that the phone links natively, under the same family names. */
export async function loadPreviewFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetId]) => {
      const font = new FontFace(family, `url("${Image.resolveAssetSource(assetId)?.uri}")`);
      document.fonts.add(await font.load());
    }),
  );
}
