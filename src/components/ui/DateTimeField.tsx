import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useSettingsStore } from '../../store/settings';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { formatClockTime, formatFullDate, type IsoDate } from '../../utils/dates';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends Pick<FieldProps, 'isOptional' | 'error' | 'style'> {
  mode: 'date' | 'time';
  label: string;
  placeholder: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  /** What the picker shows while `value` is empty. */
  initialValue: string;
  minimumDate?: IsoDate;
  onChange: (value: string) => void;
}

/** Opens the platform's picker. A chosen date shows in both calendars. */
export function DateTimeField({
  mode,
  label,
  placeholder,
  value,
  initialValue,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { DateTimePicker } = useAdapters();
  const language = useSettingsStore((state) => state.language);
  const [isOpen, setIsOpen] = useState(false);

  const formatValue = (chosenValue: string): string =>
    mode === 'date' ? formatFullDate(chosenValue, { hasYear: true }) : formatClockTime(chosenValue);
  const valueText = value ? formatValue(value) : placeholder;
  const pickerValue = value || initialValue;
  const closePicker = (): void => setIsOpen(false);
  const confirmPicker = (): void => {
    onChange(pickerValue);
    closePicker();
  };
  const picker = (
    <DateTimePicker
      mode={mode}
      value={pickerValue}
      minimumDate={minimumDate}
      language={language}
      colorScheme={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onChange={onChange}
      onClose={closePicker}
    />
  );

  return (
    <Field label={label} {...fieldProps}>
      <View style={[styles.box, !!fieldProps.error && styles.invalidBox]}>
        <Touchable
          aria-label={label + t('listSeparator') + valueText}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Icon
            name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            size={22}
            color="textTertiary"
          />
          <Text color={value ? 'text' : 'textTertiary'} style={styles.value}>
            {valueText}
          </Text>
        </Touchable>
        {fieldProps.isOptional && value !== '' && (
          <IconButton icon="close" variant="plain" label={t('actions.clear')} onPress={() => onChange('')} />
        )}
      </View>
      {/* Android's picker is a dialog of its own; iOS draws an inline wheel. */}
      {Platform.OS === 'android' ? (
        isOpen && picker
      ) : (
        <Sheet
          isVisible={isOpen}
          onClose={closePicker}
          title={label}
          subtitle={formatValue(pickerValue)}
          footer={<Button label={t('actions.done')} onPress={confirmPicker} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
}));
