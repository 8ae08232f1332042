import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { MemberName } from '../../../components/ui/MemberName';
import { PagedList } from '../../../components/ui/PagedList';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { spacing } from '../../../theme/tokens';
import { useLiveViewers } from '../queries';
import type { LiveSession } from './useLiveSession';
import { useConfirmedKick } from './useStreamActions';

interface ViewersSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  session: LiveSession;
}

export function ViewersSheet({ session, ...sheetProps }: ViewersSheetProps): ReactElement {
  const { t } = useTranslation('live');
  return (
    <Sheet {...sheetProps} title={t('viewers.title')} heightFraction={0.6}>
      <ViewerList session={session} />
    </Sheet>
  );
}

function ViewerList({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const viewers = useLiveViewers(session.streamId);
  const confirmKick = useConfirmedKick(session);
  return (
    <PagedList
      query={viewers}
      getKey={(viewer) => viewer.id}
      renderItem={(viewer) => (
        <View style={styles.row}>
          <Avatar member={viewer} size={44} />
          <MemberName member={viewer} variant="body" numberOfLines={2} style={styles.name} />
          {session.isHost && (
            <IconButton
              icon="account-remove-outline"
              variant="raised"
              color="error"
              label={`${t('host.kick')}: ${viewer.displayName}`}
              isDisabled={!session.isJoined}
              onPress={() => confirmKick(viewer).then(() => viewers.refetch())}
            />
          )}
        </View>
      )}
      empty={{ icon: 'eye-outline', title: t('viewers.emptyTitle'), message: t('viewers.emptyMessage') }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
