import type { ReactElement } from 'react';

import { EmptyTabScreen } from '../../navigation/EmptyTabScreen';

export function RoomsScreen(): ReactElement {
  return <EmptyTabScreen tabName="Rooms" icon="microphone-outline" />;
}
