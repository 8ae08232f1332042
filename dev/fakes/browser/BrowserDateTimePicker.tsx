import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/services/native/dateTimePicker';

const INPUT_STYLE: CSSProperties = {
  font: '20px Tajawal-Medium',
  padding: 16,
  border: '1px solid #7D9378',
  borderRadius: 12,
  background: 'none',
};

/** Inline, as on iOS. Playwright picks a value with `fill`. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      data-testid={`${mode}-picker`}
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      style={{ ...INPUT_STYLE, colorScheme }}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
    />
  );
}
