import type { Schemas } from '../../src/services/api/types';
import { createMember } from './accounts';

export function createNewsItem(overrides: Partial<Schemas['NewsItem']> = {}): Schemas['NewsItem'] {
  const author = createMember();
  return {
    id: 'news-1',
    type: 'news',
    title: 'افتتاح الديوانية',
    body: 'تفتح الديوانية أبوابها يوم الخميس.',
    imageUrls: [],
    images: [],
    authorId: author.id,
    author,
    publishedAt: new Date().toISOString(),
    editedAt: null,
    messageCount: 0,
    ...overrides,
  };
}

export function createCondolence(overrides: Partial<Schemas['NewsItem']> = {}): Schemas['NewsItem'] {
  return createNewsItem({
    type: 'condolence',
    title: 'عبدالله بن حمد في ذمة الله',
    body: '',
    condolence: {
      deceasedName: 'عبدالله بن حمد',
      prayerDate: '2027-01-11',
      afterPrayer: 'asr',
      mosque: 'جامع الرحمة',
      menVenue: 'ديوانية آل مبارك',
    },
    ...overrides,
  });
}

export function createOccasion(overrides: Partial<Schemas['Occasion']> = {}): Schemas['Occasion'] {
  const submitter = createMember();
  return {
    id: 'occasion-1',
    type: 'wedding',
    title: 'زواج سلطان',
    date: '2050-03-09',
    city: 'الرياض',
    hosts: 'ماجد بن فهد',
    time: '',
    venue: '',
    note: '',
    status: 'approved',
    rejectionReason: '',
    createdBy: submitter.id,
    submitter,
    createdAt: '2027-01-01T09:00:00Z',
    attendance: 'undecided',
    goingCount: 0,
    messageCount: 0,
    ...overrides,
  };
}

export function createThreadMessage(
  overrides: Partial<Schemas['ThreadMessage']> = {},
): Schemas['ThreadMessage'] {
  const author = createMember();
  return {
    id: 'message-1',
    userId: author.id,
    author,
    text: 'منك المال ومنها العيال',
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function createHome(overrides: Partial<Schemas['Home']> = {}): Schemas['Home'] {
  return { stories: [], news: [], occasions: [], reels: [], topics: [], ...overrides };
}
