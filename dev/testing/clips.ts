import { fireEvent, screen } from '@testing-library/react-native';
import type { Clip, ReelComment, StoryGroup } from '../../src/screens/reels/types';
import { createMember } from './accounts';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createReel(fields: Partial<Clip> = {}): Clip {
  const { id = 'reel-1', author = createMember({ id: 'author-1', displayName: 'نايف بن حامد' }) } = fields;
  return {
    id,
    kind: 'reel',
    author,
    authorId: author.id,
    isAuthorFollowed: true,
    videoUrl: `/files/${id}.mp4`,
    thumbUrl: `/files/${id}.jpg`,
    durationSeconds: 10,
    caption: '',
    overlay: { filter: 'original', layers: [] },
    soundId: null,
    likeCount: 0,
    commentCount: 0,
    viewCount: 0,
    isLiked: false,
    isViewed: true,
    expiresAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createStoryGroup(author: Clip['author'], stories: Partial<Clip>[]): StoryGroup {
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString();
  return {
    id: `group-${author.id}`,
    author,
    stories: stories.map((fields) => createReel({ kind: 'story', author, expiresAt, ...fields })),
  };
}

export function createReelComment(text: string): ReelComment {
  const author = createMember({ id: 'commenter-1', displayName: 'بدر بن فهد' });
  return {
    id: text,
    mediaId: 'reel-1',
    userId: author.id,
    author,
    text,
    createdAt: new Date().toISOString(),
  };
}

/** Returns the file name of each mounted player, and whether it plays. */
export function listPlayers(): Record<string, 'playing' | 'paused'> {
  const players = screen.queryAllByTestId('clip-video', { includeHiddenElements: true });
  return Object.fromEntries(
    players.map(({ props }) => [props.src.uri.split('/').pop(), props.paused ? 'paused' : 'playing']),
  );
}

export const PAGE_HEIGHT = 760;

/** Jest performs no layout, and the pager renders nothing until it knows its height. */
export async function layOutPager(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: PAGE_HEIGHT };
  await fireEvent(await screen.findByTestId('reel-pager'), 'layout', { nativeEvent: { layout } });
}
