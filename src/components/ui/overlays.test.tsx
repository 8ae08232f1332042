import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { askConfirmation, showToast } from './overlays';

const DIALOG = { title: 'تحذف؟', confirmLabel: 'حذف' };

test.each([
  ['حذف', true],
  ['إلغاء', false],
])('pressing %s resolves the confirmation to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  await renderScreen(<Button label="افتح" onPress={() => askConfirmation(DIALOG).then(onAnswer)} />);

  await pressButton('افتح');
  await pressButton(buttonName);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

test('a second confirmation cancels the first', async () => {
  const firstAnswer = askConfirmation(DIALOG);

  askConfirmation(DIALOG);

  expect(await firstAnswer).toBe(false);
});

test('shows a toast once while a sheet is open', async () => {
  await renderScreen(
    <Sheet isVisible onClose={jest.fn()}>
      <Button label="انسخ" onPress={() => showToast('تم النسخ')} />
    </Sheet>,
  );

  await pressButton('انسخ');

  expect(screen.getAllByText('تم النسخ', { includeHiddenElements: true })).toHaveLength(1);
});
