import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { green } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import { formatNodeTitle } from './nodeNames';
import { ROW_HEIGHT } from './TreeConnectors';
import type { NodeRow } from './treeRows';
import type { TreeNode } from './types';

interface NodeCardProps {
  row: NodeRow;
  isSelected: boolean;
  isOwnNode: boolean;
  onSelect: (node: TreeNode) => void;
  onSetExpanded: (nodeId: string, isExpanded: boolean) => void;
}

export function NodeCard({
  row,
  isSelected,
  isOwnNode,
  onSelect,
  onSetExpanded,
}: NodeCardProps): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const styles = useStyles();
  const { node, isExpandable, isExpanded, isOnOwnLine } = row;
  const isRoot = node.level === 'tribe';
  const levelName = t(`levels.${node.level}`);
  const textColor = isRoot ? 'onHero' : 'text';
  const detailColor = isRoot ? 'onHeroSecondary' : 'textSecondary';
  const markerColor = isOnOwnLine ? 'action' : 'outline';
  const label = [formatNodeTitle(node), t('common:counts.members', { count: node.memberCount })]
    .concat(isOwnNode ? t('youAreHere') : [])
    .join(t('common:listSeparator'));

  return (
    <View
      style={[
        styles.card,
        isOnOwnLine && styles.ownLine,
        isRoot && styles.root,
        isSelected && styles.selected,
      ]}
    >
      {isRoot && <Gradient style={StyleSheet.absoluteFill} />}
      <Touchable
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => onSelect(node)}
        style={styles.body}
      >
        <Icon
          name={isRoot || isOnOwnLine ? 'rhombus' : 'rhombus-outline'}
          size={16}
          color={isRoot ? 'onHeroGold' : markerColor}
        />
        <View style={styles.names}>
          <Text weight="bold" color={textColor} numberOfLines={2} style={styles.name}>
            {node.name}
          </Text>
          <Text variant="caption" color={detailColor} maxFontSizeMultiplier={1.4}>
            {levelName !== node.name && levelName}
          </Text>
          {isOwnNode && <Tag tone="action" label={t('youAreHere')} />}
        </View>
        <Text variant="bodySmall" weight="medium" color={textColor} maxFontSizeMultiplier={1.4}>
          {formatNumber(node.memberCount)}
        </Text>
        <Icon name="account-multiple-outline" size={18} color={detailColor} />
      </Touchable>
      {isExpandable && (
        <IconButton
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={textColor}
          label={t(isExpanded ? 'collapse' : 'expand', { name: node.name })}
          onPress={() => onSetExpanded(node.id, !isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  ownLine: { backgroundColor: colors.actionSoft, borderColor: isDark ? green[600] : green[300] },
  root: { borderColor: green[700], backgroundColor: green[700] },
  selected: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginStart: spacing.xs,
  },
  name: { flexShrink: 1 },
  toggle: { marginStart: -spacing.md },
}));
