import { i18n } from '../../i18n/i18n';
import type { AdminQueue, AdminTool } from '../admin/sections';
import { ReportQueue } from './ReportQueue';

export const REPORT_QUEUE: AdminQueue = {
  name: 'reports',
  getLabel: () => i18n.t('reports.queue', { ns: 'moderation' }),
  Queue: ReportQueue,
};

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
