import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { useTheme } from '../../../theme/theme';
import { formatDuration } from '../../../utils/numbers';
import { useSecondsUntil } from '../session/hooks';

const STROKE_WIDTH = 5;
const WARNING_SECONDS = 10;
const MIN_SIZE_FOR_CAPTION = 72;

export function TurnTimer({ turn, size }: { turn: Schemas['RoomTurn']; size: number }): ReactElement {
  const { t } = useTranslation('rooms');
  const { colors } = useTheme();
  const remainingSeconds = Math.min(useSecondsUntil(turn.endsAt), turn.durationSeconds);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const hasCaption = size >= MIN_SIZE_FOR_CAPTION;

  return (
    <View accessible role="timer" style={[styles.timer, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.translucent} />
        <Circle
          {...circle}
          stroke={remainingSeconds > WARNING_SECONDS ? colors.goldAccent : colors.error}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - remainingSeconds / turn.durationSeconds)}
        />
      </Svg>
      <Text variant={hasCaption ? 'subtitle' : 'bodySmall'} weight="bold" maxFontSizeMultiplier={1.2}>
        {formatDuration(remainingSeconds)}
      </Text>
      {hasCaption && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.caption}>
          {t('turn.remaining')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -6 },
});
