import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import type { IconName } from '../../../components/ui/Icon';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { TintName } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { useNow } from '../../../utils/useNow';
import { formatNodePath, formatNodeTitle } from '../nodeNames';
import { getChildLevel, type TreeRequest } from '../types';

const KIND_TINTS: Record<TreeRequest['kind'], TintName> = {
  link: 'green',
  addition: 'blue',
  correction: 'plum',
};

function formatRequestTitle({ kind, name, path }: TreeRequest): string {
  const node = path.at(-1);
  if (!node) {
    return name;
  }
  if (kind === 'addition') {
    return formatNodeTitle({ name, level: getChildLevel(node.level) ?? node.level });
  }
  return formatNodeTitle(node);
}

/** What a request asks for, above `children`, which hold its status or its review buttons. */
export function RequestCard({
  request,
  children,
}: {
  request: TreeRequest;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { kind, name, note, path, newParentPath } = request;
  const ancestors = kind === 'addition' ? path : path.slice(0, -1);
  const isRenamed = kind === 'correction' && name !== path.at(-1)?.name;
  const details: [IconName, string | false][] = [
    ['family-tree', formatNodePath(ancestors.map((node) => node.name))],
    ['pencil-outline', isRenamed && t('requests.newName', { name })],
    [
      'swap-horizontal',
      newParentPath.length > 0 &&
        t('requests.newParent', { path: formatNodePath(newParentPath.slice(1).map((node) => node.name)) }),
    ],
    ['text', note],
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Tree', { nodeId: request.nodeId })}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <Tag label={t(`requests.kinds.${kind}`)} tone={KIND_TINTS[kind]} />
          <IconLabel
            icon="clock-outline"
            color="textTertiary"
            label={formatTimeAgo(request.createdAt, now)}
          />
        </View>
        <Text variant="subtitle">{formatRequestTitle(request)}</Text>
        {details.map(
          ([icon, label]) =>
            !!label && (
              <IconLabel key={icon} variant="bodySmall" color="textSecondary" icon={icon} label={label} />
            ),
        )}
      </Touchable>
      <Divider />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
