import type { IconName } from '../../components/ui/Icon';
import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';
import type { TintName } from '../../theme/colors';
import { formatTimeUntil } from '../../utils/relativeTime';
import { joinDetails } from '../../utils/text';

export type Topic = Schemas['Topic'];
export type TopicKind = Schemas['TopicKind'];
export type Reply = Schemas['Reply'];

export const TOPIC_KINDS = ['discussion', 'question', 'poll', 'riddle', 'poetry'] as const;

export const KIND_STYLES: Record<TopicKind, { icon: IconName; tint: TintName }> = {
  discussion: { icon: 'forum-outline', tint: 'clay' },
  question: { icon: 'help-circle-outline', tint: 'blue' },
  poll: { icon: 'poll', tint: 'green' },
  riddle: { icon: 'lightbulb-on-outline', tint: 'plum' },
  poetry: { icon: 'feather', tint: 'gold' },
};

export const FORUM_LIMITS = { title: 120, body: 5000, option: 60, answer: 60, reply: 2000, verse: 200 };

export function getReplyLimit(topic: Topic): number {
  return topic.kind === 'poetry' ? FORUM_LIMITS.verse : FORUM_LIMITS.reply;
}

/** On their own, a bare alef and a bare heh read as the digits 1 and 5. */
const LETTER_FORMS: Record<string, string> = { ا: 'أ', ه: 'هـ' };

export function formatLetter(letter: string): string {
  return LETTER_FORMS[letter] ?? letter;
}

export function getTopicPath(topicId: string, replyId?: string): string {
  return `topics/${topicId}${replyId ? `?replyId=${replyId}` : ''}`;
}

/** Counts the votes of a poll, the guessers of a riddle, the verses of a chain, or else the replies. */
export function formatParticipation({ kind, poll, riddle, replyCount }: Topic): string {
  const t = i18n.getFixedT(null, 'forum');
  if (poll) {
    return t('counts.votes', { count: poll.voteCount });
  }
  if (riddle) {
    return t('counts.guessers', { count: riddle.guesserCount });
  }
  return kind === 'poetry'
    ? t('counts.verses', { count: replyCount + 1 })
    : t('counts.replies', { count: replyCount });
}

/** Says when a poll closes or a riddle is revealed. It is empty for the other kinds. */
export function formatClosing(topic: Topic, now: Date): string {
  if (topic.closesAt === undefined) {
    return '';
  }
  const t = i18n.getFixedT(null, 'forum');
  const isClosed = topic.isClosed || new Date(topic.closesAt) <= now;
  const time = formatTimeUntil(topic.closesAt, now);
  if (topic.kind === 'riddle') {
    return isClosed ? t('riddle.revealed') : t('riddle.revealsAt', { time });
  }
  return joinDetails([
    formatParticipation(topic),
    isClosed ? t('poll.closed') : t('poll.closesAt', { time }),
  ]);
}

/** Rounds to whole percentages that add up to 100: the largest remainders are rounded up. */
export function getPercentages(votes: readonly number[]): number[] {
  const total = votes.reduce((sum, count) => sum + count, 0);
  if (total === 0) {
    return votes.map(() => 0);
  }
  const shares = votes.map((count) => ({
    percentage: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const missingCount = 100 - shares.reduce((sum, share) => sum + share.percentage, 0);
  const roundedUp = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, missingCount);
  return shares.map((share) => share.percentage + Number(roundedUp.includes(share)));
}
