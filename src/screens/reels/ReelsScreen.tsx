import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { ReelFeed } from './feed/ReelFeed';
import { useReels } from './queries';
import { useDraftStore } from './uploads/draftStore';

const MIN_WIDTH_FOR_TITLE = 360;

type Scope = 'latest' | 'following';

export function ReelsScreen(): ReactElement {
  const { t } = useTranslation('reels');
  const navigation = useNavigation();
  const [scope, setScope] = useState<Scope>('latest');
  const reels = useReels({ following: scope === 'following' || undefined });
  const hasSpaceForTitle = useWindowDimensions().width >= MIN_WIDTH_FOR_TITLE;
  // Publishing returns the pager to the top, where the member's new reel is.
  const publishedReelId = useDraftStore((state) => state.publishedReelId);
  const { refetch } = reels;
  const openCamera = (): void => navigation.navigate('ClipCapture', { kind: 'reel' });

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  const header = (
    <>
      <View style={styles.title}>
        {hasSpaceForTitle && (
          <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {t('title')}
          </Text>
        )}
      </View>
      <SegmentedControl
        options={[
          { value: 'latest', label: t('scopes.latest') },
          { value: 'following', label: t('scopes.following') },
        ]}
        value={scope}
        onChange={setScope}
        style={styles.scopes}
      />
      <IconButton icon="camera-plus-outline" variant="scrim" label={t('reel.create')} onPress={openCamera} />
    </>
  );

  return (
    <ReelFeed
      pagerKey={`${scope}:${publishedReelId}`}
      query={reels}
      header={header}
      empty={
        scope === 'latest'
          ? {
              icon: 'play-box-multiple-outline',
              title: t('empty.title'),
              message: t('empty.message'),
              action: { label: t('reel.record'), icon: 'camera-outline', onPress: openCamera },
            }
          : {
              icon: 'account-heart-outline',
              title: t('empty.followingTitle'),
              message: t('empty.followingMessage'),
              action: { label: t('empty.showLatest'), onPress: () => setScope('latest') },
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  scopes: { width: 176 },
});
