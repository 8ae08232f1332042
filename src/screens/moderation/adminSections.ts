import { i18n } from '../../i18n/i18n';
import type { AdminQueue, AdminTool } from '../admin/sections';
import { AdmissionQueue } from './AdmissionQueue';
import { ReportQueue } from './ReportQueue';

export const MODERATION_QUEUES: AdminQueue[] = [
  { name: 'reports', getLabel: () => i18n.t('reports.queue', { ns: 'moderation' }), Queue: ReportQueue },
  {
    name: 'members',
    getLabel: () => i18n.t('admission.queue', { ns: 'moderation' }),
    Queue: AdmissionQueue,
    // Only a tribe in `approval` mode ever has a member to admit.
    isHiddenWhenEmpty: true,
  },
];

const TOOLS = [
  { section: 'members', icon: 'account-group-outline', tint: 'green', screen: 'AdminMembers' },
  { section: 'words', icon: 'message-off-outline', tint: 'clay', screen: 'BlockedWords' },
  { section: 'tribe', icon: 'flag-variant-outline', tint: 'gold', screen: 'TribeSettings' },
  { section: 'audit', icon: 'history', tint: 'slate', screen: 'AuditLog' },
] as const;

export const MODERATION_TOOLS: AdminTool[] = TOOLS.map(({ section, ...tool }) => ({
  ...tool,
  getTitle: () => i18n.t(`${section}.title`, { ns: 'moderation' }),
  getSubtitle: () => i18n.t(`${section}.subtitle`, { ns: 'moderation' }),
}));
