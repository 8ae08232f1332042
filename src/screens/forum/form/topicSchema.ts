import { z } from 'zod';
import { i18n } from '../../../i18n/i18n';
import type { Schemas } from '../../../services/api/types';
import { addDays, getLocalDate, type IsoDate } from '../../../utils/dates';
import { cleanText, createTextSchema } from '../../../utils/text';
import { FORUM_LIMITS, TOPIC_KINDS, type TopicKind } from '../topic';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const DEFAULT_CLOSING_TIME = '21:00';
const DEFAULT_OPEN_DAY_COUNT = 3;

/** The fields of every kind, so that switching the kind loses no text. The closing time is the device's local time. */
export interface TopicValues {
  kind: TopicKind;
  title: string;
  body: string;
  options: { label: string }[];
  answer: string;
  closingDate: IsoDate;
  closingTime: string;
}

export function createEmptyTopic(kind: TopicKind): TopicValues {
  return {
    kind,
    title: '',
    body: '',
    options: [{ label: '' }, { label: '' }],
    answer: '',
    closingDate: addDays(getLocalDate(new Date()), DEFAULT_OPEN_DAY_COUNT),
    closingTime: DEFAULT_CLOSING_TIME,
  };
}

export function hasClosingTime(kind: TopicKind): kind is 'poll' | 'riddle' {
  return kind === 'poll' || kind === 'riddle';
}

export function getBodyLimit(kind: TopicKind): number {
  return kind === 'poetry' ? FORUM_LIMITS.verse : FORUM_LIMITS.body;
}

function getClosingInstant({ closingDate, closingTime }: TopicValues): Date {
  return new Date(`${closingDate}T${closingTime}:00`);
}

type Context = z.RefinementCtx<TopicValues>;

function checkText(
  context: Context,
  path: (string | number)[],
  text: string,
  maxLength: number,
  minLength = 1,
): void {
  const issue = createTextSchema({ minLength, maxLength }).safeParse(text).error?.issues[0];
  if (issue) {
    context.addIssue({ code: 'custom', path, message: issue.message });
  }
}

function checkTitleAndBody({ kind, title, body }: TopicValues, context: Context): void {
  checkText(context, ['title'], title, FORUM_LIMITS.title);
  checkText(context, ['body'], body, getBodyLimit(kind), kind === 'poetry' ? 1 : 0);
}

function checkOptions({ options }: TopicValues, context: Context): void {
  const labels = options.map(({ label }) => cleanText(label));
  labels.forEach((label, index) => {
    const path = ['options', index, 'label'];
    checkText(context, path, label, FORUM_LIMITS.option);
    if (label !== '' && labels.indexOf(label) < index) {
      context.addIssue({
        code: 'custom',
        path,
        message: i18n.t('errors.poll_option_repeated', { ns: 'forum' }),
      });
    }
  });
}

function checkFieldsOfKind(values: TopicValues, context: Context): void {
  if (values.kind === 'poll') {
    checkOptions(values, context);
  }
  if (values.kind === 'riddle') {
    checkText(context, ['answer'], values.answer, FORUM_LIMITS.answer);
  }
  if (hasClosingTime(values.kind) && getClosingInstant(values) <= new Date()) {
    context.addIssue({
      code: 'custom',
      path: ['closingDate'],
      message: i18n.t('errors.closing_time_invalid', { ns: 'forum' }),
    });
  }
}

/** An edit changes only the title and the body. */
export const topicEditSchema: z.ZodType<TopicValues, TopicValues> = z
  .object({
    kind: z.enum(TOPIC_KINDS),
    title: z.string(),
    body: z.string(),
    options: z.array(z.object({ label: z.string() })),
    answer: z.string(),
    closingDate: z.string(),
    closingTime: z.string(),
  })
  .superRefine(checkTitleAndBody);

export const newTopicSchema: z.ZodType<TopicValues, TopicValues> =
  topicEditSchema.superRefine(checkFieldsOfKind);

export function buildTopicInput(values: TopicValues): Schemas['TopicInput'] {
  const { kind, title, body } = values;
  return {
    kind,
    title,
    body,
    options: kind === 'poll' ? values.options.map(({ label }) => label) : undefined,
    answer: kind === 'riddle' ? values.answer : undefined,
    closesAt: hasClosingTime(kind) ? getClosingInstant(values).toISOString() : undefined,
  };
}
