import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileUrl } from '../../services/api/useFileUrl';

interface GiftAnimationProps {
  url: string;
  size: number;
  isLooping?: boolean;
  onFinish?: () => void;
  onFailure?: () => void;
}

export function GiftAnimation({
  url,
  size,
  isLooping = false,
  onFinish,
  onFailure,
}: GiftAnimationProps): ReactElement {
  const getFileUrl = useFileUrl();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LottieView
        testID="gift-animation"
        source={{ uri: getFileUrl(url) }}
        autoPlay
        loop={isLooping}
        onAnimationFinish={onFinish}
        onAnimationFailure={onFailure}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
