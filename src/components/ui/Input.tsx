import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { useDirection } from '../../i18n/direction';
import { useTextScale } from '../../store/settings';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { fonts, typography } from '../../theme/tokens';
import type { Direction } from '../../utils/bidi';
import { countCharacters } from '../../utils/text';
import { DirectionView } from './DirectionView';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps
  extends
    Omit<TextInputProps, 'maxLength' | 'style'>,
    Pick<FieldProps, 'label' | 'isOptional' | 'hint' | 'error' | 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  /** Shows a grapheme count. It never truncates, because the native limit cuts emoji sequences. */
  characterLimit?: number;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pass `ltr` for phone numbers, addresses and codes. */
  direction?: Direction;
  inputStyle?: StyleProp<TextStyle>;
}

export function Input({
  label,
  isOptional,
  hint,
  error,
  characterLimit,
  icon,
  leading,
  trailing,
  direction: fixedDirection,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const layoutDirection = useDirection();
  const textScale = useTextScale();
  const [isFocused, setIsFocused] = useState(false);

  const direction = fixedDirection ?? layoutDirection;
  const scaledTextStyle: TextStyle = {
    fontSize: typography.body.fontSize * textScale,
    // Unlike Text, TextInput aligns to physical sides.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
  };
  const counter =
    characterLimit === undefined ? undefined : `${countCharacters(inputProps.value ?? '')}/${characterLimit}`;

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} counter={counter} style={style}>
      <DirectionView
        direction={direction}
        style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}
      >
        {icon && <Icon name={icon} size={22} color="textTertiary" />}
        {leading}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.action}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, scaledTextStyle, inputProps.multiline && styles.multilineInput, inputStyle]}
        />
        {trailing}
      </DirectionView>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  // An inset shadow thickens the border without moving the content.
  focusedBox: { borderColor: colors.action, boxShadow: `inset 0 0 0 1px ${colors.action}` },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 10,
    color: colors.text,
    fontFamily: fonts.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
}));
