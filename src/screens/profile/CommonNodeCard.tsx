import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { formatNodeTitle } from '../tree/nodeNames';
import type { TreePathNode } from '../tree/types';

/** The nearest node at which the member and the viewer meet. */
export function CommonNodeCard({ node }: { node: TreePathNode }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="source-merge"
        title={t('commonNode.title', { name: formatNodeTitle(node) })}
        subtitle={t('commonNode.subtitle')}
        onPress={() => navigation.navigate('Tree', { nodeId: node.id })}
      />
    </MenuGroup>
  );
}
