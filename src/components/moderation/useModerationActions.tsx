import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import type { SheetAction } from '../ui/ActionSheet';
import { askConfirmation } from '../ui/overlays';
import { useSetBlocked } from './queries';
import type { ReportTarget } from './queries';
import { ReportSheet } from './ReportSheet';

export interface ModerationOptions {
  target: ReportTarget;
  author: { id: string; displayName: string };
  /** For what a refetch does not update, such as closing the author's screen or filtering a live chat. */
  onBlocked?: () => void;
}

export interface ModerationActions {
  /** Entries for an ActionSheet or OverflowMenu. Both are false for the member's own content. */
  reportAction: SheetAction | false;
  blockAction: SheetAction | false;
  /** Render this beside the menu: iOS presents a modal only from inside the modal that is already open. */
  reportSheet: ReactElement | null;
}

export function useModerationActions({ target, author, onBlocked }: ModerationOptions): ModerationActions {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const isByAnother = useCurrentUser().id !== author.id;
  const setBlocked = useSetBlocked(onBlocked);
  const [sheet, setSheet] = useState<{ target: ReportTarget; isVisible: boolean } | null>(null);

  const confirmBlock = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      icon: 'account-cancel-outline',
      title: t('block.title', { name: author.displayName }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setBlocked.mutate({ memberId: author.id, isBlocked: true });
    }
  };

  return {
    reportAction: isByAnother && {
      icon: 'flag-outline',
      label: t('report.action'),
      isDisabled: !isOnline,
      onPress: () => setSheet({ target, isVisible: true }),
    },
    blockAction: isByAnother && {
      icon: 'account-cancel-outline',
      label: t('block.action'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: confirmBlock,
    },
    reportSheet: sheet && (
      <ReportSheet
        key={sheet.target.targetId}
        {...sheet}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    ),
  };
}
