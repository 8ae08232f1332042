import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { getAvailableData } from '../../../components/ui/QueryView';
import type { ScreenProps } from '../../../navigation/types';
import { useClip, useReels } from '../queries';
import { ReelFeed } from './ReelFeed';

/** Opens one reel: among its author's when reached from a profile, or else followed by the latest ones. */
export function ReelScreen({ navigation, route }: ScreenProps<'Reel'>): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { reelId, authorId } = route.params;
  const insets = useSafeAreaInsets();
  const reels = useReels({ authorId });
  const opened = useClip(reelId);
  const openedReel = getAvailableData(opened);
  const otherReels = reels.data?.filter(({ id }) => id !== reelId) ?? [];
  const openedFirst = {
    ...reels,
    data: openedReel && [openedReel, ...otherReels],
    error: opened.error,
    isFetching: opened.isFetching || reels.isFetching,
    refetch: () => Promise.all([opened.refetch(), reels.refetch()]),
  };

  return (
    <ReelFeed
      pagerKey={reelId}
      query={authorId ? reels : openedFirst}
      initialReelId={reelId}
      bottomInset={insets.bottom}
      header={
        <IconButton
          icon="arrow-left"
          variant="scrim"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
      }
      empty={{ icon: 'play-box-multiple-outline', title: t('empty.title') }}
    />
  );
}
