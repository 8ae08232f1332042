import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Input } from './Input';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test('announces its error to VoiceOver', async () => {
  await renderScreen(<Input label="الاسم" error="اكتب اسمك" />);

  expect(announce).toHaveBeenCalledWith('اكتب اسمك', { queue: true });
});

test('does not announce its hint', async () => {
  await renderScreen(<Input label="الاسم" hint="كما يعرفك الناس" />);

  expect(announce).not.toHaveBeenCalled();
});

test('repeats its error as the accessibility hint', async () => {
  await renderScreen(<Input label="الاسم" hint="كما يعرفك الناس" error="اكتب اسمك" />);

  expect(screen.getByHintText('اكتب اسمك')).toBeOnTheScreen();
});
