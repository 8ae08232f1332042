import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { MemberName } from '../../../components/ui/MemberName';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SearchBar } from '../../../components/ui/SearchBar';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { createStyles } from '../../../theme/createStyles';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { AdminGate } from '../../admin/AdminGate';
import { useMemberSearch } from './queries';

export function AdminLedgerSearchScreen({ navigation }: ScreenProps<'AdminLedgerSearch'>): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const members = useMemberSearch(useDebouncedValue(searchText.trim()));
  return (
    <AdminGate>
      <Screen header={<StackHeader title={t('admin.ledgers.title')} />}>
        <View style={styles.search}>
          <SearchBar
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('admin.ledgers.search')}
          />
        </View>
        <PagedList
          query={members}
          getKey={({ member }) => member.id}
          empty={{
            icon: 'account-search-outline',
            title: t('admin.ledgers.noMatch.title'),
            message: t('admin.ledgers.noMatch.message'),
          }}
          renderItem={({ member, lineage }) => (
            <Card
              onPress={() => navigation.navigate('AdminLedger', { userId: member.id })}
              style={styles.row}
            >
              <Avatar member={member} />
              <View style={styles.texts}>
                <MemberName member={member} variant="body" />
                {!!lineage && (
                  <Text variant="caption" color="textTertiary" numberOfLines={1}>
                    {lineage}
                  </Text>
                )}
              </View>
              <Icon name="chevron-right" size={22} color="textTertiary" />
            </Card>
          )}
        />
      </Screen>
    </AdminGate>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
}));
