import arCommon from './ar/common';
import enCommon from './en/common';

/** Every namespace of both languages. The Arabic files define the key types. */
export const resources = {
  ar: {
    common: arCommon,
  },
  en: {
    common: enCommon,
  },
};
