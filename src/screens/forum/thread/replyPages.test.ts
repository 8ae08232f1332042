import { createReply, createReplyPage } from '../../../../dev/testing/forum';
import type { Schemas } from '../../../services/api/types';
import type { Reply } from '../topic';
import { mergeReply } from './replyPages';

function createReplyAt(position: number): Reply {
  return createReply({ id: `reply-${position}`, position });
}

function mergeIntoPage(
  positions: number[],
  cursors: Partial<Schemas['ReplyPage']>,
  position: number,
): number[] {
  const data = { pages: [createReplyPage(positions.map(createReplyAt), cursors)], pageParams: [null] };
  return mergeReply(data, createReplyAt(position)).pages.flatMap((page) =>
    page.items.map((reply) => reply.position),
  );
}

test('adds the first reply to an empty thread', () => {
  expect(mergeIntoPage([], {}, 1)).toEqual([1]);
});

test('orders a reply whose event arrived late', () => {
  expect(mergeIntoPage([1, 3], {}, 2)).toEqual([1, 2, 3]);
});

test('does not repeat a loaded reply', () => {
  expect(mergeIntoPage([1, 2], {}, 2)).toEqual([1, 2]);
});

test('leaves out a reply while later pages are not loaded', () => {
  expect(mergeIntoPage([1, 2], { nextCursor: 'next' }, 50)).toEqual([1, 2]);
});

test('leaves out a reply of an earlier page', () => {
  expect(mergeIntoPage([41, 42], { previousCursor: 'previous' }, 5)).toEqual([41, 42]);
});
