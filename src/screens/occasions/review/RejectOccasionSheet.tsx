import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectionSheet } from '../../../components/form/RejectionSheet';
import { showToast } from '../../../components/ui/overlays';
import type { SheetProps } from '../../../components/ui/Sheet';
import type { Occasion } from '../occasion';
import { useRejectOccasion } from '../queries';

interface RejectOccasionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  occasion: Occasion;
}

export function RejectOccasionSheet({ occasion, ...sheetProps }: RejectOccasionSheetProps): ReactElement {
  const { t } = useTranslation('occasions');
  const rejectOccasion = useRejectOccasion(occasion.id, () => {
    sheetProps.onClose();
    showToast(t('review.rejected'));
  });
  return (
    <RejectionSheet
      {...sheetProps}
      mutation={rejectOccasion}
      title={t('review.rejectTitle')}
      subtitle={occasion.title}
      confirmLabel={t('review.confirmRejection')}
      reasonLabel={t('review.reason')}
      reasonHint={t('review.reasonHint')}
      suggestedReasons={t('review.reasons', { returnObjects: true })}
    />
  );
}
