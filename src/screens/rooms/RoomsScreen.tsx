import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ChipSelect, type Option } from '../../components/ui/ChipRow';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TabHeader } from '../../components/ui/TabHeader';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { FeaturedRoom } from './list/FeaturedRoom';
import { InviteLinkSheet } from './list/InviteLinkSheet';
import { RoomCard } from './list/RoomCard';
import { MODE_NAMES } from './modes';
import { useRooms, type RoomFilter } from './queries';

const MIN_WIDTH_FOR_CREATE_LABEL = 350;

function countAttendees(room: Schemas['Room']): number {
  return room.listenerCount + room.speakers.length;
}

function findBusiestRoom(rooms: readonly Schemas['Room'][]): Schemas['Room'] | undefined {
  const [busiest] = [...rooms].sort((first, second) => countAttendees(second) - countAttendees(first));
  return busiest && countAttendees(busiest) > 0 ? busiest : undefined;
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<RoomFilter>('all');
  const [isLinkSheetVisible, setIsLinkSheetVisible] = useState(false);
  const rooms = useRooms(filter, useIsFocused());

  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_CREATE_LABEL;
  const canFeature = filter === 'all' && rooms.data !== undefined && rooms.data.length > 1;
  const featuredRoom = canFeature ? findBusiestRoom(rooms.data) : undefined;
  const filters: Option<RoomFilter>[] = [
    { value: 'all', label: t('common:all') },
    ...MODE_NAMES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) })),
    { value: 'mine', label: t('list.mine') },
  ];
  const openRoom = (roomId: string): void => navigation.navigate('Room', { roomId });
  const createAction = {
    label: t('list.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('CreateRoom'),
  } as const;

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t('title')}
            trailing={
              <>
                <IconButton
                  icon="link-variant"
                  label={t('invite.joinByLink')}
                  onPress={() => setIsLinkSheetVisible(true)}
                />
                {isNarrow ? (
                  <IconButton {...createAction} variant="primary" />
                ) : (
                  <Button {...createAction} size="small" />
                )}
              </>
            }
          />
          <ChipSelect options={filters} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        query={{ ...rooms, data: rooms.data?.filter((room) => room !== featuredRoom) }}
        getKey={(room) => room.id}
        renderItem={(room) => <RoomCard room={room} onPress={() => openRoom(room.id)} />}
        header={
          featuredRoom && (
            <View style={styles.header}>
              <FeaturedRoom room={featuredRoom} onEnter={() => openRoom(featuredRoom.id)} />
              <SectionHeader title={t('list.openNow')} />
            </View>
          )
        }
        empty={{
          icon: 'microphone-outline',
          title: t(filter === 'mine' ? 'list.emptyMineTitle' : 'list.emptyTitle'),
          message: t(filter === 'mine' ? 'list.emptyMineMessage' : 'list.emptyMessage'),
          action: createAction,
        }}
      />
      <InviteLinkSheet
        isVisible={isLinkSheetVisible}
        onClose={() => setIsLinkSheetVisible(false)}
        onAdmitted={openRoom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
