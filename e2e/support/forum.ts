import type { Schemas } from '../../src/services/api/types';
import type { DevServer, Member } from './DevServer';

export function createTopic(
  author: Member,
  fields: Partial<Schemas['TopicInput']> = {},
): Promise<Schemas['Topic']> {
  return author.api.request('post', '/topics', {
    body: { kind: 'discussion', title: 'مجلس الجمعة', ...fields },
  });
}

export function createReply(author: Member, topic: { id: string }, body: string): Promise<Schemas['Reply']> {
  return author.api.request('post', '/topics/{id}/replies', {
    params: { path: { id: topic.id } },
    body: { body },
  });
}

/** Writes "رد رقم 1" to "رد رقم `count`", as a new member for every 25, to stay under the rate limit. */
export async function fillThread(
  server: DevServer,
  topic: { id: string },
  count: number,
): Promise<Schemas['Reply'][]> {
  const replies: Schemas['Reply'][] = [];
  let author = await server.createMember();
  for (let number = 1; number <= count; number += 1) {
    replies.push(await createReply(author, topic, `رد رقم ${number}`));
    if (number % 25 === 0) {
      author = await server.createMember();
    }
  }
  return replies;
}
