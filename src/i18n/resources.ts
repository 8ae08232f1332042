import arApi from './ar/api';
import arCommon from './ar/common';
import enApi from './en/api';
import enCommon from './en/common';

/** Every namespace of both languages. The Arabic files define the key types. */
export const resources = {
  ar: {
    api: arApi,
    common: arCommon,
  },
  en: {
    api: enApi,
    common: enCommon,
  },
};
