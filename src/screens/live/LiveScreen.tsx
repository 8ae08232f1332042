import type { ReactElement } from 'react';

import { EmptyTabScreen } from '../../navigation/EmptyTabScreen';

export function LiveScreen(): ReactElement {
  return <EmptyTabScreen tabName="Live" icon="video-outline" />;
}
