/**
 * Values are wall-clock strings, so that no date passes through UTC:
 * `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 *
 * Mount the picker to show it. iOS draws an inline wheel, so it belongs in a
 * sheet with a confirm button. Android opens a dialog and draws nothing inline.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  /** Earliest selectable date, as `YYYY-MM-DD`. */
  minimumDate?: string;
  language: 'ar' | 'en';
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** Called when Android's dialog closes, after `onChange` if it was confirmed. */
  onClose: () => void;
}
