import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SearchBar } from '../../components/ui/SearchBar';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { countCharacters } from '../../utils/text';
import { MIN_QUERY_LENGTH, useSearch } from './queries';
import { SearchResults } from './SearchResults';
import { SEARCH_TYPES } from './searchTypes';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const type = route.params?.type;
  const results = useSearch(text, type);
  const selectType = (selectedType: typeof type): void => navigation.setParams({ type: selectedType });

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SearchBar
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={t('placeholder')}
        style={styles.searchBar}
      />
      <ChipSelect
        options={[
          { value: undefined, label: t('common:all') },
          ...SEARCH_TYPES.map(({ targetType, getLabel }) => ({ value: targetType, label: getLabel() })),
        ]}
        value={type}
        onChange={selectType}
      />
      {countCharacters(text) < MIN_QUERY_LENGTH ? (
        <ScrollContent>
          <EmptyState icon="magnify" title={t('start.title')} message={t('start.message')} />
        </ScrollContent>
      ) : (
        <QueryView
          query={results}
          isEmpty={({ items }) => items.length === 0}
          empty={{
            icon: 'text-search',
            tint: 'slate',
            title: t('empty.title'),
            message: t('empty.message'),
            action: type && { label: t('empty.searchAll'), onPress: () => selectType(undefined) },
          }}
        >
          {(loaded) => (
            <SearchResults results={loaded} isFiltered={type !== undefined} onSelectType={selectType} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchBar: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.sm },
}));
