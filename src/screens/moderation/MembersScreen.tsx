import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipSelect } from '../../components/ui/ChipRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { cleanText } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { AdminGate } from '../admin/AdminGate';
import { ManagedMemberCard } from './ManagedMemberCard';
import { useManagedMembers } from './queries';
import type { MemberFilter } from './queries';

const FILTERS: MemberFilter[] = ['admins', 'pending', 'banned'];
const MAX_SEARCH_LENGTH = 200;

function MemberList({ initialFilter }: { initialFilter: MemberFilter | 'all' }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const styles = useStyles();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const members = useManagedMembers(
    filter === 'all' ? undefined : filter,
    useDebouncedValue([...cleanText(searchText)].slice(0, MAX_SEARCH_LENGTH).join('')),
  );
  const isAdmissionQueue = filter === 'pending' && searchText === '';

  return (
    <Screen header={<StackHeader title={t('members.title')} />}>
      <View style={styles.search}>
        <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('members.search')} />
      </View>
      <ChipSelect<MemberFilter | 'all'>
        options={[
          { value: 'all', label: t('common:all') },
          ...FILTERS.map((value) => ({ value, label: t(`members.filters.${value}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={members}
        getKey={({ member }) => member.id}
        renderItem={(managedMember) => <ManagedMemberCard {...managedMember} />}
        empty={{
          icon: 'account-search-outline',
          title: t(isAdmissionQueue ? 'admission.emptyTitle' : 'members.emptyTitle'),
          message: t(isAdmissionQueue ? 'admission.emptyMessage' : 'members.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'AdminMembers'>): ReactElement {
  return (
    <AdminGate>
      <MemberList initialFilter={FILTERS.find((filter) => filter === route.params?.filter) ?? 'all'} />
    </AdminGate>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
