import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ui/ActionSheet';
import { OverflowMenu } from '../../../components/ui/OverflowMenu';
import { askConfirmation } from '../../../components/ui/overlays';
import { useCurrentUser, useIsAdmin } from '../../../services/session/currentUser';
import { useIsOnline } from '../../../utils/useIsOnline';

import { formatNodeTitle } from '../nodeNames';
import { useUnlink } from '../queries';
import { getChildLevel, type TreeNode } from '../types';
import { useDeleteNode } from './queries';

interface NodeMenuProps {
  node: TreeNode;
  onDeleted: () => void;
}

/** An admin edits the node; another member proposes the same changes. */
export function NodeMenu({ node, onDeleted }: NodeMenuProps): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const isOwnNode = useCurrentUser().branchNodeId === node.id;
  const unlink = useUnlink();
  const deleteNode = useDeleteNode(node.id, onDeleted);
  const childLevel = getChildLevel(node.level);
  const isRoot = node.level === 'tribe';
  const title = formatNodeTitle(node);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title', { name: title }),
      message: t(node.hasChildren ? 'deletion.messageWithChildren' : 'deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteNode.mutate();
    }
  };
  const confirmUnlink = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      icon: 'link-variant-off',
      title: t('unlink.title'),
      message: t('unlink.message'),
      confirmLabel: t('unlink.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlink.mutate();
    }
  };

  const actions: (SheetAction | false)[] = [
    childLevel !== undefined && {
      icon: 'plus',
      label: t(`form.${isAdmin ? 'add' : 'propose'}.${childLevel}`),
      onPress: () => navigation.navigate('TreeNodeForm', { nodeId: node.id, kind: 'addition' }),
    },
    {
      icon: 'pencil-outline',
      label: t(isAdmin ? 'form.edit' : 'form.correct'),
      onPress: () => navigation.navigate('TreeNodeForm', { nodeId: node.id, kind: 'correction' }),
    },
    isAdmin &&
      isRoot && {
        icon: 'file-excel-outline',
        label: t('import.title'),
        onPress: () => navigation.navigate('TreeImport'),
      },
    !isAdmin && {
      icon: 'history',
      label: t('requests.title'),
      onPress: () => navigation.navigate('TreeRequests'),
    },
    isOwnNode && {
      icon: 'link-variant-off',
      label: t('unlink.action'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: confirmUnlink,
    },
    isAdmin &&
      !isRoot && {
        icon: 'trash-can-outline',
        label: t('common:actions.delete'),
        subtitle: node.memberCount > 0 ? t('errors.tree_node_has_members') : undefined,
        isDestructive: true,
        isDisabled: !isOnline || node.memberCount > 0,
        onPress: confirmDeletion,
      },
  ];
  return <OverflowMenu variant="raised" actions={actions} />;
}
