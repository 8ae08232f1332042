import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '../../i18n/direction';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useRealtime } from '../../services/realtime/RealtimeProvider';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { fonts, MIN_TOUCH_TARGET, spacing, typography } from '../../theme/tokens';
import { cleanText, countCharacters } from '../../utils/text';
import { IconButton } from '../ui/IconButton';
import { MAX_FONT_SCALE, Text } from '../ui/Text';

const MAX_MESSAGE_LENGTH = 200;

interface ChatBarProps {
  channel: string;
  isDisabled: boolean;
  placeholder?: string;
  /** A button that stays while the member types, such as the microphone. */
  pinnedButton?: ReactNode;
  /** Buttons that give way to the input while the member types. */
  children?: ReactNode;
}

/** The bar at the bottom of a room or a stream. A message that fails stays in the input. */
export function ChatBar({
  channel,
  isDisabled,
  placeholder,
  pinnedButton,
  children,
}: ChatBarProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const realtime = useRealtime();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [sendError, setSendError] = useState<string | null>(null);

  const length = countCharacters(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = !isDisabled && length > 0 && !isTooLong;
  const error = isTooLong ? t('common:validation.tooLong', { count: MAX_MESSAGE_LENGTH }) : sendError;

  const changeText = (value: string): void => {
    setText(value);
    setSendError(null);
  };
  const sendMessage = async (): Promise<void> => {
    if (!canSend) {
      return;
    }
    changeText('');
    try {
      await realtime.sendCommand(channel, 'chat.send', { text: cleanText(text) });
    } catch (commandError) {
      setText((typedSince) => `${text} ${typedSince}`.trimEnd());
      setSendError(getErrorMessage(commandError));
    }
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {error !== null && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('write')}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={sendMessage}
          readOnly={isDisabled && text === ''}
          placeholder={placeholder ?? t('placeholder')}
          placeholderTextColor={colors.textTertiary}
          enterKeyHint="send"
          submitBehavior="submit"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, styles[direction], isDisabled && styles.disabled]}
        />
        {pinnedButton}
        {text !== '' || isFocused ? (
          <IconButton
            icon="send"
            variant="primary"
            label={t('common:actions.send')}
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    borderRadius: radii.pill,
    outlineWidth: 0,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  // TextInput does not mirror its alignment.
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  disabled: { opacity: 0.5 },
  error: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.errorSoft,
  },
}));
