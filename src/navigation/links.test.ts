import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { buildShareLink, parseLinkPath } from './links';
import { resolveDestination } from './resolveDestination';

const OCCASION_ROUTE = { name: 'OccasionDetail', params: { occasionId: '42' } };
const TARGET_TYPES: string[] = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components.schemas
  .TargetType.enum;

test.each([
  ['ezwa://occasions/42', 'occasions/42'],
  ['https://ezwa.test/app/occasions/42?code=a', 'occasions/42?code=a'],
  ['https://ezwa.test/terms', null],
  ['tel:0501234567', null],
])('the link path of %s is %s', (url, expectedPath) => {
  expect(parseLinkPath(url)).toBe(expectedPath);
});

test.each(['https://ezwa.test', undefined])(
  'a link shared with base %s leads back to its path',
  (linkBaseUrl) => {
    expect(parseLinkPath(buildShareLink(linkBaseUrl, 'news/42'))).toBe('news/42');
  },
);

test("a target pushes its feature's screen", () => {
  const action = resolveDestination({ target: { targetType: 'occasion', targetId: '42' } }, undefined);

  expect(action).toEqual({ type: 'PUSH', payload: OCCASION_ROUTE });
});

test.each(TARGET_TYPES)('the target type %s has a screen', (targetType) => {
  const action = resolveDestination({ target: { targetType, targetId: '42' } }, undefined);

  expect(action?.payload).not.toMatchObject({ name: 'LinkUnavailable' });
});

test('the screen that is already shown is not pushed again', () => {
  expect(resolveDestination({ path: 'occasions/42' }, OCCASION_ROUTE)).toBeNull();
});

test("a tab's path returns to that tab", () => {
  expect(resolveDestination({ path: 'more' }, OCCASION_ROUTE)?.payload).toMatchObject({
    name: 'Tabs',
    params: { screen: 'More' },
    pop: true,
  });
});

test.each([
  { path: 'no-such-screen/42' },
  { path: 'occasions/%D8' },
  { target: { targetType: 'constructor', targetId: '42' } },
])('%j opens the unavailable screen', (destination) => {
  expect(resolveDestination(destination, undefined)?.payload).toMatchObject({ name: 'LinkUnavailable' });
});
