import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipSelect } from '../../components/ui/ChipRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { StackHeader } from '../../components/ui/StackHeader';
import { createStyles } from '../../theme/createStyles';
import { cleanText } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { AdminGate } from '../admin/AdminGate';
import { ManagedMemberCard } from './ManagedMemberCard';
import { useManagedMembers } from './queries';
import type { MemberFilter } from './queries';

const FILTERS: MemberFilter[] = ['admins', 'pending', 'banned'];
const MAX_SEARCH_LENGTH = 200;

function MemberList(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const styles = useStyles();
  const [filter, setFilter] = useState<MemberFilter | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const members = useManagedMembers(
    filter === 'all' ? undefined : filter,
    useDebouncedValue([...cleanText(searchText)].slice(0, MAX_SEARCH_LENGTH).join('')),
  );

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
          title: t('members.emptyTitle'),
          message: t('members.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function MembersScreen(): ReactElement {
  return (
    <AdminGate>
      <MemberList />
    </AdminGate>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
