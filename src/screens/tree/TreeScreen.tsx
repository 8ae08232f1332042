import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { QueryView, getAvailableData } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { invalidateQueries } from '../../services/api/queryKeys';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { SearchButton } from '../search/SearchButton';
import { NodePanel } from './node/NodePanel';
import { TREE_QUERIES, useNodeDetail, useRootNode } from './queries';
import { TreeList } from './TreeList';

export function TreeScreen({ route, navigation }: ScreenProps<'Tree'>): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { id: userId, branchNodeId } = useCurrentUser();
  const focusedId = route.params?.nodeId;
  const [selectedId, setSelectedId] = useState(focusedId);
  const root = useRootNode();
  const ownNode = getAvailableData(useNodeDetail(branchNodeId));
  const focusedNode = useNodeDetail(focusedId ?? branchNodeId);
  // An approved link changes the counts and the member's own line.
  useChannelInvalidation(`user:${userId}`, { 'me.changed': TREE_QUERIES });

  const ownLineIds = ownNode && [...ownNode.ancestors, ownNode.node].map((node) => node.id);
  const clearSelection = (): void => setSelectedId(undefined);

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          subtitle={t(branchNodeId ? 'subtitleLinked' : 'subtitleUnlinked')}
          trailing={<SearchButton type="treeNode" />}
        />
      }
      footer={selectedId && <NodePanel key={selectedId} nodeId={selectedId} onClose={clearSelection} />}
    >
      <QueryView query={root}>
        {(rootNode) =>
          rootNode && (
            <TreeList
              root={rootNode}
              initiallyExpandedIds={focusedNode.data?.ancestors.map((node) => node.id)}
              ownLineIds={ownLineIds}
              selectedId={selectedId}
              onSelect={(node) => setSelectedId(node.id)}
              onRefresh={() => invalidateQueries(queryClient, TREE_QUERIES)}
              footer={
                <View style={styles.footer}>
                  {!rootNode.hasChildren && <EmptyTree rootId={rootNode.id} />}
                  <MenuGroup>
                    <MenuRow
                      icon="history"
                      title={t('requests.title')}
                      subtitle={t('requests.subtitle')}
                      onPress={() => navigation.navigate('TreeRequests')}
                    />
                  </MenuGroup>
                </View>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function EmptyTree({ rootId }: { rootId: string }): ReactElement {
  const { t } = useTranslation('tree');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const importAction = { label: t('import.title'), onPress: () => navigation.navigate('TreeImport') };
  const proposeAction = {
    label: t('form.propose.branch'),
    onPress: () => navigation.navigate('TreeNodeForm', { nodeId: rootId, kind: 'addition' }),
  };
  return (
    <EmptyState
      icon="family-tree"
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.memberMessage')}
      action={isAdmin ? importAction : proposeAction}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { gap: spacing.listGap, marginTop: spacing.sectionGap },
}));
