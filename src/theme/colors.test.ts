import { darkColors, darkTints, lightColors, lightTints, type ColorRole } from './colors';

const MIN_CONTRAST = 4.5;
const TEXT_ROLES: ColorRole[] = [
  'text',
  'textSecondary',
  'textTertiary',
  'action',
  'goldText',
  'error',
  'warning',
  'success',
];
const FILLED_PAIRS: [ColorRole, ColorRole][] = [
  ['onAction', 'action'],
  ['action', 'actionSoft'],
  ['onError', 'error'],
  ['error', 'errorSoft'],
  ['warning', 'warningSoft'],
  ['onGold', 'goldAccent'],
  ['onCondolence', 'condolence'],
  ['onHero', 'live'],
];

function measureLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(textColor: string, fillColor: string): boolean {
  const luminances = [measureLuminance(textColor), measureLuminance(fillColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_CONTRAST;
}

describe.each([
  ['light', lightColors, lightTints],
  ['dark', darkColors, darkTints],
])('the %s theme meets WCAG AA', (_scheme, colors, tints) => {
  test('for text on the canvas and on surfaces', () => {
    const unreadableRoles = TEXT_ROLES.filter(
      (role) => !isReadable(colors[role], colors.canvas) || !isReadable(colors[role], colors.surface),
    );

    expect(unreadableRoles).toEqual([]);
  });

  test('for text on filled controls', () => {
    expect(FILLED_PAIRS.filter(([text, fill]) => !isReadable(colors[text], colors[fill]))).toEqual([]);
  });

  test('for text on tints', () => {
    expect(Object.values(tints).filter(({ text, fill }) => !isReadable(text, fill))).toEqual([]);
  });
});
