import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSettingsStore } from '../../store/settings';
import { DirectionView } from './DirectionView';
import { Text } from './Text';

test('F2: aligns Arabic text to the start of a right-to-left line', async () => {
  await renderScreen(<Text>مجلس الجمعة</Text>);

  expect(await screen.findByText('مجلس الجمعة')).toHaveStyle({ textAlign: 'start', writingDirection: 'rtl' });
});

test('changes the layout direction with the language', async () => {
  await renderScreen(<DirectionView testID="root" />);

  await act(() => useSettingsStore.getState().setLanguage('en'));

  expect(await screen.findByTestId('root')).toHaveStyle({ direction: 'ltr' });
});

test('applies the text size setting', async () => {
  useSettingsStore.getState().setTextSize('largest');

  await renderScreen(<Text variant="title">خبر</Text>);

  expect(await screen.findByText('خبر')).toHaveStyle({ fontSize: 26 });
});
