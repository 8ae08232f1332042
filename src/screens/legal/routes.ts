import type { FeatureRoutes } from '../../navigation/types';
import { PrivacyPolicyScreen, TermsScreen } from './LegalScreens';

declare module '../../navigation/types' {
  interface ScreenParams {
    Terms: undefined;
    PrivacyPolicy: undefined;
  }
}

export const legalRoutes: FeatureRoutes = {
  screens: {
    Terms: { getComponent: () => TermsScreen, path: 'terms' },
    PrivacyPolicy: { getComponent: () => PrivacyPolicyScreen, path: 'privacy-policy' },
  },
};
