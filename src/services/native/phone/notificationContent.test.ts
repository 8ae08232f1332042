import { escapeHtml, parsePushPayload } from './notificationContent';

test('keeps the string fields of a notification with a target', () => {
  const data = { targetType: 'topic', targetId: '1', notificationId: '2', aps: { badge: 3 } };

  expect(parsePushPayload(data)).toEqual({ targetType: 'topic', targetId: '1', notificationId: '2' });
});

test.each([undefined, { targetType: 'topic' }, { targetType: 'topic', targetId: 1 }])(
  'finds no target in %j',
  (data) => {
    expect(parsePushPayload(data)).toBeNull();
  },
);

test("escapes markup in a member's text", () => {
  expect(escapeHtml('<b>سعد</b> &amp;')).toBe('&lt;b&gt;سعد&lt;/b&gt; &amp;amp;');
});
