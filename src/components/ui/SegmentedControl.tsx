import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDirection } from '../../i18n/direction';
import { green, lightColors } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { durations, MIN_TOUCH_TARGET } from '../../theme/tokens';
import type { Option } from './ChipRow';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> extends Option<Value> {
  count?: number;
}

interface SegmentedControlProps<Value> {
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const TRACK_PADDING = 4;
const MAX_FULL_SIZE_SEGMENT_COUNT = 3;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const directionSign = useDirection() === 'rtl' ? -1 : 1;
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const thumbWidth = Math.max(0, trackWidth - 2 * TRACK_PADDING) / options.length;

  const thumbIndex = useSharedValue(selectedIndex);
  useEffect(
    () => thumbIndex.set(withTiming(selectedIndex, { duration: durations.normal })),
    [selectedIndex, thumbIndex],
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.get() * thumbWidth * directionSign }],
  }));

  return (
    <View
      role="tablist"
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.thumb, { width: thumbWidth }, thumbStyle]} />
      {options.map(({ label, icon, count = 0, value: optionValue }, index) => {
        const isSelected = index === selectedIndex;
        const labelStyle = isSelected ? styles.selectedLabel : styles.label;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('labelWithCount', { label, total: count }) : label}
            onPress={() => onChange(optionValue)}
            style={styles.segment}
          >
            {icon && <Icon name={icon} size={16} style={labelStyle} />}
            <Text
              variant={options.length > MAX_FULL_SIZE_SEGMENT_COUNT ? 'caption' : 'bodySmall'}
              weight={isSelected ? 'bold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={[styles.shrinking, labelStyle]}
            >
              {label}
            </Text>
            <CountBadge count={count} tone="action" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.actionSoft,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    start: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.text : colors.surface,
    boxShadow: shadows.sm,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    // The count moves under a label that needs the whole width.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xxs,
  },
  shrinking: { flexShrink: 1 },
  label: { color: isDark ? colors.textSecondary : green[700] },
  selectedLabel: { color: lightColors.text },
}));
