import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/overlays';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { Occasion } from '../occasion';
import { useApproveOccasion } from '../queries';
import { RejectOccasionSheet } from './RejectOccasionSheet';

export function OccasionReviewButtons({
  occasion,
  size,
}: {
  occasion: Occasion;
  size: ButtonProps['size'];
}): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isRejecting, setIsRejecting] = useState(false);
  const approveOccasion = useApproveOccasion(occasion.id, () => showToast(t('review.approved')));
  return (
    <View style={styles.row}>
      <Button
        size={size}
        variant="dangerOutlined"
        label={t('review.reject')}
        isDisabled={!isOnline || approveOccasion.isPending}
        onPress={() => setIsRejecting(true)}
        style={styles.button}
      />
      <Button
        size={size}
        icon="check"
        label={t('review.approve')}
        isDisabled={!isOnline}
        isLoading={approveOccasion.isPending}
        onPress={approveOccasion.mutate}
        style={styles.button}
      />
      <RejectOccasionSheet
        occasion={occasion}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 72 },
}));
