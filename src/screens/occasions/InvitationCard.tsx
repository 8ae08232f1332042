import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { SaduBand, SaduSides } from '../../components/ui/Sadu';
import { Text } from '../../components/ui/Text';
import { gold } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { formatGregorianDate, formatHijriDate, formatWeekday } from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import { listTimeLabels, type Occasion } from './occasion';

/** Longer titles are set in the text face, because calligraphy is hard to read at length. */
const MAX_CALLIGRAPHY_LENGTH = 48;
/** Three columns break words apart above this scale. */
const MAX_FACT_FONT_SCALE = 1.5;

export function InvitationCard({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const isCondolence = occasion.type === 'condolence';
  const accent = isCondolence ? 'onHero' : 'onHeroGold';
  const isTitleCalligraphy = !isCondolence && countCharacters(occasion.title) <= MAX_CALLIGRAPHY_LENGTH;
  const [timeLabel, secondTimeLabel] = listTimeLabels(occasion);
  const band = !isCondolence && <SaduBand height={28} opacity={0.85} />;
  const hosts = (
    <View>
      <Text variant="bodySmall" color="onHeroSecondary" align="center">
        {t(isCondolence ? 'invitation.condolenceFrom' : 'invitation.from')}
      </Text>
      <Text weight="bold" color="onHero" align="center">
        {occasion.hosts}
      </Text>
      {!isCondolence && (
        <Text variant="bodySmall" color="onHeroSecondary" align="center">
          {t('invitation.request')}
        </Text>
      )}
    </View>
  );

  return (
    <Gradient name={isCondolence ? 'condolence' : 'hero'} style={styles.card}>
      {!isCondolence && <SaduSides size={190} top={90} />}
      <View style={[styles.frame, isCondolence && styles.plainBorder]}>
        {band}
        <View style={styles.content}>
          <Text variant="reading" weight="calligraphy" color={accent} align="center">
            {t(`invitation.openings.${occasion.type}`)}
          </Text>
          {!isCondolence && hosts}
          <Text
            role="heading"
            variant="headline"
            weight={isTitleCalligraphy ? 'calligraphy' : 'bold'}
            color={accent}
            align="center"
            style={isTitleCalligraphy && styles.calligraphyTitle}
          >
            {occasion.title}
          </Text>
          {isCondolence && hosts}
          {!!occasion.note && (
            <Text variant="bodySmall" color="onHero" align="center">
              {occasion.note}
            </Text>
          )}
          <View style={styles.ornament}>
            <View style={[styles.rule, isCondolence && styles.plainBorder]} />
            <Icon name="rhombus" size={12} color={accent} />
            <View style={[styles.rule, isCondolence && styles.plainBorder]} />
          </View>
          <View style={styles.facts}>
            <InvitationFact
              value={formatHijriDate(occasion.date, { hasYear: true })}
              detail={`${formatWeekday(occasion.date)} ${formatGregorianDate(occasion.date)}`}
              isFirst
            />
            {!!timeLabel && <InvitationFact value={timeLabel} detail={secondTimeLabel} />}
            <InvitationFact
              value={occasion.venue || occasion.city}
              detail={occasion.venue && occasion.city}
            />
          </View>
        </View>
        {band}
      </View>
    </Gradient>
  );
}

function InvitationFact({
  value,
  detail,
  isFirst = false,
}: {
  value: string;
  detail?: string;
  isFirst?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.fact, !isFirst && styles.separatedFact]}>
      <Text
        variant="bodySmall"
        weight="bold"
        color="onHero"
        align="center"
        maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}
      >
        {value}
      </Text>
      {!!detail && (
        <Text
          variant="caption"
          color="onHeroSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { padding: spacing.sm, borderRadius: radii.card, overflow: 'hidden', boxShadow: shadows.lg },
  frame: { borderRadius: 14, borderWidth: 1, borderColor: gold[600], overflow: 'hidden' },
  plainBorder: { borderColor: colors.translucent },
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  calligraphyTitle: { fontSize: 34, lineHeight: 60, paddingHorizontal: spacing.lg },
  ornament: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  rule: { width: 64, borderTopWidth: 1, borderColor: gold[600] },
  facts: { flexDirection: 'row' },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  separatedFact: { borderStartWidth: 1, borderColor: colors.translucent },
}));
