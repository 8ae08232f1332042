import { fillInput } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { OtpInput } from './OtpInput';

test('F5: reads a pasted code in Arabic-Indic digits', async () => {
  const onChangeText = jest.fn();
  await renderScreen(<OtpInput label="الرمز" value="" onChangeText={onChangeText} />);

  await fillInput('الرمز', '٤٨٢ ٧١٩');

  expect(onChangeText).toHaveBeenLastCalledWith('482719');
});
