import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface NativePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Converts in the phone's time zone, which is the one that the native pickers display. */
function toNativeOptions({ mode, value, minimumDate, onChange }: DateTimePickerProps): NativePickerOptions {
  const now = new Date();
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], now),
    minimumDate: minimumDate === undefined ? undefined : parse(minimumDate, VALUE_FORMATS.date, now),
    onValueChange: (_event, date) => onChange(format(date, VALUE_FORMATS[mode])),
  };
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...toNativeOptions(props)}
      display="spinner"
      // Saudi phones default to the Hijri calendar and Arabic-Indic digits.
      locale={`${props.language}@calendar=gregorian;numbers=latn`}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.wheel}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog on each render. */
function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onClose } = props;
  const openDialog = useEffectEvent(() => {
    const options = toNativeOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => {
        options.onValueChange(event, date);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(console.warn);
    };
  }, [mode]);

  return null;
}

export const DateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
