import arApi from './ar/api';
import arCommon from './ar/common';
import arAdmin from './ar/admin';
import arHome from './ar/home';
import arNews from './ar/news';
import arOccasions from './ar/occasions';
import arThread from './ar/thread';
import enApi from './en/api';
import enCommon from './en/common';
import enAdmin from './en/admin';
import enHome from './en/home';
import enNews from './en/news';
import enOccasions from './en/occasions';
import enThread from './en/thread';

/** Every namespace of both languages. The Arabic files define the key types. */
export const resources = {
  ar: {
    api: arApi,
    common: arCommon,
    admin: arAdmin,
    home: arHome,
    news: arNews,
    occasions: arOccasions,
    thread: arThread,
  },
  en: {
    api: enApi,
    common: enCommon,
    admin: enAdmin,
    home: enHome,
    news: enNews,
    occasions: enOccasions,
    thread: enThread,
  },
};
