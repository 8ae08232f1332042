import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { BottomBar } from '../../../components/ui/BottomBar';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryPlaceholder, getAvailableData } from '../../../components/ui/QueryView';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatNodePath, formatNodeTitle } from '../nodeNames';
import { useNodeDetail } from '../queries';
import { LinkAction } from './LinkAction';
import { NodeMemberStrip } from './NodeMemberStrip';
import { NodeMenu } from './NodeMenu';

const MAX_HEIGHT_FRACTION = 0.5;

interface NodePanelProps {
  nodeId: string;
  onClose: () => void;
}

/** The selected node's details. It is docked and not modal, so that the tree stays usable above it. */
export function NodePanel({ nodeId, onClose }: NodePanelProps): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const query = useNodeDetail(nodeId);
  const detail = getAvailableData(query);
  const closeButton = (
    <IconButton icon="close" variant="raised" label={t('common:actions.close')} onPress={onClose} />
  );

  if (!detail) {
    return (
      <BottomBar>
        <View style={styles.closeRow}>{closeButton}</View>
        <QueryPlaceholder isInline query={query} skeleton={<SkeletonRows rowCount={2} />} />
      </BottomBar>
    );
  }
  const { node, ancestors } = detail;
  return (
    <BottomBar>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
        <View>
          <View style={styles.row}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.fill}
            >
              {formatNodeTitle(node)}
            </Text>
            <NodeMenu node={node} onDeleted={onClose} />
            {closeButton}
          </View>
          <View style={[styles.row, styles.wrapping]}>
            <Tag
              icon="account-multiple-outline"
              label={t('common:counts.members', { count: node.memberCount })}
            />
            <Text variant="caption" color="textSecondary" style={styles.path}>
              {formatNodePath(ancestors.map(({ name }) => name))}
            </Text>
          </View>
        </View>
        <NodeMemberStrip detail={detail} />
        {node.level !== 'tribe' && <LinkAction detail={detail} />}
      </ScrollView>
    </BottomBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  closeRow: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  path: { flexShrink: 1 },
}));
