import camel from '../../../../assets/stickers/camel.webp';
import crescent from '../../../../assets/stickers/crescent.webp';
import dallah from '../../../../assets/stickers/dallah.webp';
import dates from '../../../../assets/stickers/dates.webp';
import falcon from '../../../../assets/stickers/falcon.webp';
import finjan from '../../../../assets/stickers/finjan.webp';
import fort from '../../../../assets/stickers/fort.webp';
import heart from '../../../../assets/stickers/heart.webp';
import mabkhara from '../../../../assets/stickers/mabkhara.webp';
import misbaha from '../../../../assets/stickers/misbaha.webp';
import oasis from '../../../../assets/stickers/oasis.webp';
import oud from '../../../../assets/stickers/oud.webp';
import rain from '../../../../assets/stickers/rain.webp';
import rings from '../../../../assets/stickers/rings.webp';
import rose from '../../../../assets/stickers/rose.webp';
import sun from '../../../../assets/stickers/sun.webp';
import sword from '../../../../assets/stickers/sword.webp';
import tent from '../../../../assets/stickers/tent.webp';
import type { ClipSticker } from '../types';

const GREEN = '#21463C';
const CLAY = '#6B2E1E';
const NIGHT = '#1E2749';
const SKY = '#2F6389';

interface StickerDesign {
  image: number;
  /** Part of the artwork, so it is Arabic in every language. */
  phrase: string;
  backgroundColor: string;
}

export const STICKERS: Record<ClipSticker, StickerDesign> = {
  dallah: { image: dallah, phrase: 'اقلط تقهوَ', backgroundColor: GREEN },
  finjan: { image: finjan, phrase: 'يا هلا', backgroundColor: CLAY },
  dates: { image: dates, phrase: 'حيّاكم الله', backgroundColor: GREEN },
  rose: { image: rose, phrase: 'ما شاء الله', backgroundColor: NIGHT },
  misbaha: { image: misbaha, phrase: 'جمعة مباركة', backgroundColor: NIGHT },
  mabkhara: { image: mabkhara, phrase: 'نوّرتونا', backgroundColor: CLAY },
  oud: { image: oud, phrase: 'يا طيب الفال', backgroundColor: NIGHT },
  sword: { image: sword, phrase: 'كفو', backgroundColor: CLAY },
  tent: { image: tent, phrase: 'كشتة', backgroundColor: GREEN },
  oasis: { image: oasis, phrase: 'يا زين الجو', backgroundColor: GREEN },
  fort: { image: fort, phrase: 'ديرتي', backgroundColor: GREEN },
  falcon: { image: falcon, phrase: 'ونِعم', backgroundColor: NIGHT },
  camel: { image: camel, phrase: 'عطايا الله', backgroundColor: GREEN },
  crescent: { image: crescent, phrase: 'عيدكم مبارك', backgroundColor: NIGHT },
  sun: { image: sun, phrase: 'صباح الخير', backgroundColor: SKY },
  rings: { image: rings, phrase: 'ألف مبروك', backgroundColor: CLAY },
  heart: { image: heart, phrase: 'عزوتي', backgroundColor: NIGHT },
  rain: { image: rain, phrase: 'صيّبًا نافعًا', backgroundColor: SKY },
};

export const STICKER_NAMES = Object.keys(STICKERS) as ClipSticker[];
