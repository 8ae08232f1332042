import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectionSheet } from '../../../components/form/RejectionSheet';
import { showToast } from '../../../components/ui/overlays';
import type { SheetProps } from '../../../components/ui/Sheet';
import type { TreeRequest } from '../types';
import { useRejectRequest } from './queries';

interface RejectRequestSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  request: TreeRequest;
}

export function RejectRequestSheet({ request, ...sheetProps }: RejectRequestSheetProps): ReactElement {
  const { t } = useTranslation('tree');
  const rejectRequest = useRejectRequest(request.id, () => {
    sheetProps.onClose();
    showToast(t('review.rejected'));
  });
  return (
    <RejectionSheet
      {...sheetProps}
      mutation={rejectRequest}
      title={t('review.rejectTitle')}
      subtitle={request.member.displayName}
      confirmLabel={t('review.confirmRejection')}
      reasonLabel={t('review.reason')}
      reasonHint={t('review.reasonHint')}
      isReasonOptional
    />
  );
}
