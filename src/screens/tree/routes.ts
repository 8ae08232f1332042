import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { TreeImportScreen } from './import/TreeImportScreen';
import { NodeFormScreen } from './node/NodeFormScreen';
import { TreeMembersScreen } from './node/TreeMembersScreen';
import { MyTreeRequestsScreen } from './requests/MyTreeRequestsScreen';
import { TreeScreen } from './TreeScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** Opens on `nodeId`, or else on the member's own line. */
    Tree: { nodeId?: string } | undefined;
    TreeMembers: { nodeId: string };
    /** An addition creates a child of `nodeId`; a correction changes `nodeId` itself. */
    TreeNodeForm: { nodeId: string; kind: Schemas['TreeProposalKind'] };
    TreeRequests: undefined;
    TreeImport: undefined;
  }
}

export const treeRoutes: FeatureRoutes = {
  screens: {
    Tree: { getComponent: () => TreeScreen, path: 'tree' },
    TreeMembers: { getComponent: () => TreeMembersScreen },
    TreeNodeForm: { getComponent: () => NodeFormScreen },
    TreeRequests: { getComponent: () => MyTreeRequestsScreen, path: 'tree/requests' },
    TreeImport: { getComponent: () => TreeImportScreen, path: 'admin/tree-import' },
  },
  targets: { treeNode: ({ targetId }) => `tree?nodeId=${targetId}` },
  moreTiles: [
    {
      order: 30,
      icon: 'family-tree',
      tint: 'green',
      getLabel: () => i18n.t('title', { ns: 'tree' }),
      path: 'tree',
    },
  ],
};
