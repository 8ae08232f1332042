import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../../components/ui/Gradient';
import { Logo } from '../../components/ui/Logo';
import { SaduBand, SaduSides } from '../../components/ui/Sadu';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTribe } from '../../services/api/useTribe';
import { useSettingsStore } from '../../store/settings';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

/** On a shorter screen the logo would push the form's button out of view. */
const MIN_FULL_HERO_HEIGHT = 700;

export function SignInHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_HEIGHT;
  const tribeName = useTribe().data?.name;
  const { language, setLanguage } = useSettingsStore();

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top }]}>
      <SaduSides size={260} top={insets.top} />
      <View style={styles.content}>
        {!isCompact && <Logo />}
        <Text
          role="heading"
          weight="calligraphy"
          color="onHero"
          maxFontSizeMultiplier={1}
          style={styles.wordmark}
        >
          {t('common:appName')}
        </Text>
        {!!tribeName && (
          <Text variant="subtitle" color="onHeroGold" align="center">
            {tribeName}
          </Text>
        )}
        <Text color="onHeroSecondary" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      <SaduBand height={40} opacity={0.45} />
      <Touchable
        onPress={() => setLanguage(language === 'ar' ? 'en' : 'ar')}
        style={[styles.languageButton, { top: insets.top + 6 }]}
      >
        <Text variant="bodySmall" weight="bold" color="onHero" maxFontSizeMultiplier={1.3}>
          {t('signIn.otherLanguage')}
        </Text>
      </Touchable>
    </Gradient>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The form's rounded corners overlap the bottom padding.
  hero: { flexGrow: 1, overflow: 'hidden', paddingBottom: radii.sheet + spacing.sm },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  wordmark: { fontSize: 60, lineHeight: 104, paddingHorizontal: spacing.md },
  languageButton: {
    position: 'absolute',
    end: spacing.gutter,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
  },
}));
