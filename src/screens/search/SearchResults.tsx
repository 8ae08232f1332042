import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Banner } from '../../components/ui/Banner';
import { IconDisc } from '../../components/ui/IconDisc';
import { MemberName } from '../../components/ui/MemberName';
import { MenuGroup, MenuLink } from '../../components/ui/Menu';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { openTarget } from '../../navigation/links';
import type { Schemas } from '../../services/api/types';
import { formatFullDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatNodeTitle } from '../tree/nodeNames';
import { TREE_LEVELS } from '../tree/types';
import { SEARCH_TYPES, type SearchResult, type SearchType } from './searchTypes';

const RESULTS_PER_SECTION = 4;
/** The server's limit for a search of one type. */
const MAX_RESULT_COUNT = 50;

interface SearchResultsProps {
  results: Schemas['SearchResults'];
  isFiltered: boolean;
  onSelectType: (type: Schemas['TargetType']) => void;
}

export function SearchResults({ results, isFiltered, onSelectType }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const sections = SEARCH_TYPES.map((type) => ({
    type,
    items: results.items.filter((item) => item.targetType === type.targetType),
  })).filter(({ items }) => items.length > 0);

  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {results.isApproximate && <Banner icon="spellcheck" title={t('approximate')} />}
      {sections.map(({ type, items }) => {
        const shownItems = isFiltered ? items : items.slice(0, RESULTS_PER_SECTION);
        return (
          <Fragment key={type.targetType}>
            {!isFiltered && (
              <SectionHeader
                title={type.getLabel()}
                onSeeAll={shownItems.length < items.length ? () => onSelectType(type.targetType) : undefined}
              />
            )}
            <MenuGroup>
              {shownItems.map((item) => (
                <ResultRow key={item.targetId} result={item} type={type} />
              ))}
            </MenuGroup>
          </Fragment>
        );
      })}
      {results.items.length >= MAX_RESULT_COUNT && (
        <Text variant="bodySmall" color="textTertiary" align="center">
          {t('truncated')}
        </Text>
      )}
    </ScrollContent>
  );
}

function ResultRow({ result, type }: { result: SearchResult; type: SearchType }): ReactElement {
  const { member, date, kind } = result;
  const level = TREE_LEVELS.find((candidate) => candidate === kind);
  const title = level ? formatNodeTitle({ name: result.title, level }) : result.title;
  const details = joinDetails([date && formatFullDate(date), result.subtitle]);
  const isCondolence = kind === 'condolence';
  return (
    <MenuLink
      leading={
        member ? (
          <Avatar member={member} size={44} />
        ) : (
          <IconDisc
            icon={isCondolence ? 'mosque-outline' : type.icon}
            tint={isCondolence ? 'slate' : type.tint}
            size={44}
          />
        )
      }
      onPress={() => openTarget(result)}
    >
      {member ? (
        <MemberName member={member} variant="body" />
      ) : (
        <Text weight="bold" numberOfLines={2}>
          {title}
        </Text>
      )}
      {!!details && (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {details}
        </Text>
      )}
    </MenuLink>
  );
}
