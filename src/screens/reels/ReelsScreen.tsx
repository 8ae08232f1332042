import type { ReactElement } from 'react';

import { EmptyTabScreen } from '../../navigation/EmptyTabScreen';

export function ReelsScreen(): ReactElement {
  return <EmptyTabScreen tabName="Reels" icon="play-box-multiple-outline" />;
}
