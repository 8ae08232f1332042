import type { Schemas } from '../../src/services/api/types';

export const TRIBE: Schemas['Tribe'] = {
  name: 'قبيلة بني سالم',
  contactEmail: 'info@ezwa.test',
  contactPhone: '+966500000000',
  timeZone: 'Asia/Riyadh',
  linkBaseUrl: 'https://links.ezwa.test',
  membershipMode: 'open',
};

/** The signed-in member of a test. */
export function createUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'فيصل بن ناصر',
    avatarUrl: null,
    phone: '+966501234567',
    role: 'member',
    status: 'active',
    branchNodeId: null,
    showInTree: false,
    lineage: '',
    reputation: 0,
    isPlus: false,
    plusExpiresAt: null,
    banned: false,
    hasAcceptedTerms: true,
    language: 'ar',
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

/** Another member, as the signed-in member sees them. */
export function createMember(overrides: Partial<Schemas['Member']> = {}): Schemas['Member'] {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    displayName: 'ماجد بن فهد',
    avatarUrl: null,
    isPlus: false,
    reputation: 0,
    ...overrides,
  };
}
