import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../../services/api/types';
import type { Reply } from '../topic';

export type ReplyPages = InfiniteData<Schemas['ReplyPage'], string | null>;

/**
 * Replaces a loaded reply, or adds a new one to the thread's last page. A reply outside the loaded
 * pages is left out, because it arrives with its own page.
 */
export function mergeReply(data: ReplyPages, reply: Reply): ReplyPages {
  const isLoaded = data.pages.some((page) => page.items.some((item) => item.id === reply.id));
  const pages = data.pages.map((page) => {
    if (isLoaded) {
      return { ...page, items: page.items.map((item) => (item.id === reply.id ? reply : item)) };
    }
    const isAfterPageStart = page.previousCursor === null || reply.position > (page.items[0]?.position ?? 0);
    // Events of concurrent replies can arrive in either order.
    return page.nextCursor === null && isAfterPageStart
      ? { ...page, items: [...page.items, reply].sort((first, second) => first.position - second.position) }
      : page;
  });
  return { ...data, pages };
}
