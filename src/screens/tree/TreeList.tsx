import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { useContentPadding, useRefreshControl } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { NodeCard } from './NodeCard';
import { useChildNodes } from './queries';
import { ROW_GAP, ROW_HEIGHT, TreeConnectors, getIndent } from './TreeConnectors';
import { buildTreeRows, type TreeRow } from './treeRows';
import type { TreeLevel, TreeNode } from './types';
import { useSelectionScroll } from './useSelectionScroll';

interface TreeListProps {
  root: TreeNode;
  /** Expanded, as the root is, until the member collapses them. */
  initiallyExpandedIds?: readonly string[];
  /** From the root to the member's own node. */
  ownLineIds?: readonly string[];
  deepestLevel?: TreeLevel;
  selectedId: string | undefined;
  onSelect: (node: TreeNode) => void;
  onRefresh?: () => Promise<unknown>;
  footer?: ReactElement;
}

/** The collapsible tree. It loads the children of expanded nodes only, and renders visible rows only. */
export function TreeList({
  root,
  initiallyExpandedIds = [],
  ownLineIds = [],
  deepestLevel = 'family',
  selectedId,
  onSelect,
  onRefresh,
  footer,
}: TreeListProps): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [expansions, setExpansions] = useState<Record<string, boolean>>({});
  const expandedIds = new Set(
    [root.id, ...initiallyExpandedIds, ...Object.keys(expansions)].filter((id) => expansions[id] !== false),
  );
  const childQueries = useChildNodes([...expandedIds]);
  const rows = buildTreeRows({
    root,
    childrenByParentId: new Map([...childQueries].map(([parentId, query]) => [parentId, query?.data])),
    expandedIds,
    ownLineIds: new Set(ownLineIds),
    deepestLevel,
  });
  const { listRef, revealSelection } = useSelectionScroll(rows, selectedId);

  const setExpanded = (nodeId: string, isExpanded: boolean): void =>
    setExpansions((previous) => ({ ...previous, [nodeId]: isExpanded }));
  const selectNode = (node: TreeNode): void => {
    // A node without children is expanded too, so that its first child shows when it is added.
    if (node.level !== deepestLevel) {
      setExpanded(node.id, true);
    }
    onSelect(node);
  };

  const renderRow = ({ item: row }: { item: TreeRow }): ReactElement => {
    const depth = row.hasNextSiblings.length;
    return (
      <View>
        {depth > 0 && (
          <TreeConnectors
            hasNextSiblings={row.hasNextSiblings}
            isHighlighted={row.type === 'node' && row.isOnOwnLine}
          />
        )}
        <View style={[styles.row, { marginStart: getIndent(depth) }]}>
          {row.type === 'node' ? (
            <NodeCard
              row={row}
              isSelected={row.node.id === selectedId}
              isOwnNode={row.node.id === ownLineIds.at(-1)}
              onSelect={selectNode}
              onSetExpanded={setExpanded}
            />
          ) : (
            <PendingChildren query={childQueries.get(row.parentId)} />
          )}
        </View>
      </View>
    );
  };

  return (
    <View style={styles.list} onLayout={revealSelection}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={revealSelection}
        refreshControl={refreshControl}
        ListFooterComponent={footer}
        contentContainerStyle={padding}
      />
    </View>
  );
}

function PendingChildren({ query }: { query: UseQueryResult | undefined }): ReactElement {
  const { t } = useTranslation();
  const { radii } = useTheme();
  if (query?.isPaused || (query?.isError && !query.isFetching)) {
    return (
      <Banner
        icon={query.isPaused ? 'cloud-off-outline' : 'alert-circle-outline'}
        title={t(query.isPaused ? 'states.offlineTitle' : 'states.errorTitle')}
        action={query.isPaused ? undefined : { label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <Skeleton height={ROW_HEIGHT} radius={radii.row} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  row: { marginTop: ROW_GAP },
}));
