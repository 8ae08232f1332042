import type { ReactElement } from 'react';
import { QueryPlaceholder, type QueryState } from './QueryView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

interface PlaceholderScreenProps {
  query: QueryState<unknown>;
  title?: string;
}

/** Shows in place of a form until `query` has the data for its default values. */
export function PlaceholderScreen({ query, title }: PlaceholderScreenProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
