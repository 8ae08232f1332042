import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '../../components/ui/ChipRow';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import type { Schemas } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { TopicCard } from './card/TopicCard';
import { useTopics } from './queries';
import { KIND_STYLES, TOPIC_KINDS, type TopicKind } from './topic';

const SORTS = ['newest', 'top'] as const;

export function ForumScreen(): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const [sort, setSort] = useState<Schemas['TopicSort']>('newest');
  const [kind, setKind] = useState<TopicKind>();
  const topics = useTopics(sort, kind);
  const openForm = (): void => navigation.navigate('TopicCreate', { kind });

  const filters = (
    <View style={styles.filters}>
      <SegmentedControl
        options={SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
      />
      <ChipSelect
        options={[
          { value: undefined, label: t('common:all') },
          ...TOPIC_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
        ]}
        value={kind}
        onChange={setKind}
        style={styles.kinds}
      />
    </View>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          trailing={
            <>
              <IconButton
                icon="star-four-points-outline"
                label={t('reputation.title')}
                onPress={() => navigation.navigate('Reputation')}
              />
              <IconButton icon="square-edit-outline" label={t('form.createTitle')} onPress={openForm} />
            </>
          }
        />
      }
    >
      <PagedList
        query={topics}
        header={filters}
        getKey={(topic) => topic.id}
        renderItem={(topic) => <TopicCard topic={topic} />}
        empty={{
          ...KIND_STYLES[kind ?? 'discussion'],
          title: t(kind ? 'empty.filteredTitle' : 'empty.title'),
          message: kind ? t(`form.descriptions.${kind}`) : t('empty.message'),
          action: { label: t('empty.action'), icon: 'pencil-outline', onPress: openForm },
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { gap: spacing.sm },
  kinds: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
}));
