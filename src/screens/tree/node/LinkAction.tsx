import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { MenuGroup } from '../../../components/ui/Menu';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { useCurrentUser } from '../../../services/session/currentUser';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useSetShowInTree } from '../queries';
import { useRequestLink, useWithdrawRequest } from '../requests/queries';
import type { TreeNodeDetail } from '../types';

/** Requests a link to the node, shows that request while it waits, or manages the member's own link. */
export function LinkAction({ detail }: { detail: TreeNodeDetail }): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { branchNodeId, showInTree } = useCurrentUser();
  const requestLink = useRequestLink();
  const withdrawRequest = useWithdrawRequest();
  const setShowInTree = useSetShowInTree();
  const { node, pendingLinkRequestId } = detail;

  if (node.id === branchNodeId) {
    return (
      <MenuGroup>
        <SwitchRow
          icon="eye-outline"
          title={t('link.showMe')}
          subtitle={t('link.showMeHint')}
          value={setShowInTree.isPending ? setShowInTree.variables : showInTree}
          isDisabled={!isOnline}
          onValueChange={(value) => setShowInTree.mutate(value)}
        />
      </MenuGroup>
    );
  }
  if (pendingLinkRequestId !== null) {
    return (
      <Banner
        icon="clock-outline"
        title={t('link.pending')}
        action={
          isOnline
            ? { label: t('requests.withdraw'), onPress: () => withdrawRequest(pendingLinkRequestId) }
            : undefined
        }
      />
    );
  }
  return (
    <View style={styles.action}>
      <Button
        icon="link-variant"
        label={t('link.request')}
        isDisabled={!isOnline}
        isLoading={requestLink.isPending}
        onPress={() => requestLink.mutate(node.id)}
      />
      <Text variant="caption" color="textTertiary" align="center">
        {t(branchNodeId ? 'link.hintLinked' : 'link.hintUnlinked')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: { gap: spacing.xs },
}));
