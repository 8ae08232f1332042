import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { extractDigits } from '../../utils/numbers';
import { DirectionView } from './DirectionView';
import { Text } from './Text';

export const OTP_LENGTH = 6;

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 55;

interface OtpInputProps {
  label: string;
  value: string;
  /** Receives up to six Western digits, whichever digits were typed or pasted. */
  onChangeText: (code: string) => void;
  /** The boxes shake each time this becomes true. */
  hasError?: boolean;
  isDisabled?: boolean;
}

/** Six boxes under one transparent input, so that paste and SMS autofill work. */
export function OtpInput({
  label,
  value,
  onChangeText,
  hasError = false,
  isDisabled = false,
}: OtpInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (hasError) {
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))));
    }
  }, [hasError, offset]);

  const activeIndex = isFocused ? Math.min(value.length, OTP_LENGTH - 1) : -1;
  return (
    <Animated.View style={shakeStyle}>
      <DirectionView aria-hidden direction="ltr" style={styles.row}>
        {Array.from({ length: OTP_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filledBox,
              index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            {index === activeIndex && index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="headline" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            )}
          </View>
        ))}
      </DirectionView>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(extractDigits(text).slice(0, OTP_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!isDisabled}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filledBox: { backgroundColor: colors.surfaceRaised },
  activeBox: { borderWidth: 2, borderColor: colors.action },
  invalidBox: { borderColor: colors.error },
  caret: { width: 2, height: 24, backgroundColor: colors.action },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
