import type { Schemas } from '../../src/services/api/types';
import { createMember } from './accounts';

const AUTHOR = createMember({ id: 'author-1', displayName: 'ماجد بن فهد' });

export function createTopic(overrides: Partial<Schemas['Topic']> = {}): Schemas['Topic'] {
  return {
    id: 'topic-1',
    authorId: AUTHOR.id,
    author: AUTHOR,
    kind: 'discussion',
    title: 'مجلس الجمعة',
    body: '',
    score: 0,
    isUpvoted: false,
    replyCount: 0,
    isPinned: false,
    isLocked: false,
    isClosed: false,
    isEdited: false,
    options: [],
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function createReply(overrides: Partial<Schemas['Reply']> = {}): Schemas['Reply'] {
  return {
    id: 'reply-1',
    topicId: 'topic-1',
    position: 1,
    userId: AUTHOR.id,
    author: AUTHOR,
    body: 'الجمعة أنسب',
    upvotes: 0,
    isUpvoted: false,
    isEdited: false,
    createdAt: '2027-01-01T10:00:00Z',
    ...overrides,
  };
}

export function createReplyPage(
  items: Schemas['Reply'][],
  cursors: Partial<Schemas['ReplyPage']> = {},
): Schemas['ReplyPage'] {
  return { items, nextCursor: null, previousCursor: null, ...cursors };
}
