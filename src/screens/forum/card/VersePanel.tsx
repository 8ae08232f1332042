import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SaduSides } from '../../../components/ui/Sadu';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { formatLetter } from '../topic';

export function Verse({ text }: { text: string }): ReactElement {
  return (
    <Text variant="reading" weight="medium" align="center">
      {text}
    </Text>
  );
}

/** The letter with which a chain's next verse starts. */
export function NextLetter({ letter }: { letter: string }): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${t('poetry.nextLetter')} ${formatLetter(letter)}`}
      style={styles.nextLetter}
    >
      <Text variant="bodySmall" weight="medium" color="goldText" style={styles.caption}>
        {t('poetry.nextLetter')}
      </Text>
      <View style={styles.disc}>
        <Text weight="bold" color="onGold" align="center" maxFontSizeMultiplier={1.2}>
          {formatLetter(letter)}
        </Text>
      </View>
    </View>
  );
}

export function VersePanel({ verse, nextLetter }: { verse: string; nextLetter: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      <SaduSides size={120} top={0} color={colors.goldAccent} opacity={0.14} />
      <Verse text={verse} />
      <NextLetter letter={nextLetter} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.warningSoft,
    overflow: 'hidden',
  },
  nextLetter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
  disc: {
    width: 32,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldAccent,
  },
}));
