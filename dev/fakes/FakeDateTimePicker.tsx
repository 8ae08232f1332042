import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/native/dateTimePicker';

/** A test picks a value with `fireEvent.changeText`. */
export function FakeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID={`${mode}-picker`}
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
