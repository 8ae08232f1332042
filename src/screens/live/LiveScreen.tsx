import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacing } from '../../theme/tokens';
import { useIsOnline } from '../../utils/useIsOnline';
import { useLiveStreams } from './queries';
import { COLUMN_COUNT, StreamCard, StreamCardSkeletons } from './StreamCard';

export function LiveScreen(): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const streams = useLiveStreams(useIsFocused());
  const goLiveAction = {
    label: t('list.goLive'),
    icon: 'video-plus-outline',
    isDisabled: !useIsOnline(),
    onPress: () => navigation.navigate('GoLive'),
  } as const;

  return (
    <Screen header={<TabHeader title={t('title')} trailing={<Button {...goLiveAction} size="small" />} />}>
      <PagedList
        query={streams}
        numColumns={COLUMN_COUNT}
        columnWrapperStyle={styles.row}
        getKey={(stream) => stream.id}
        renderItem={(stream) => (
          <StreamCard
            stream={stream}
            onPress={() => navigation.navigate('LiveRoom', { streamId: stream.id })}
          />
        )}
        skeleton={<StreamCardSkeletons />}
        empty={{
          icon: 'video-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: goLiveAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.listGap } });
