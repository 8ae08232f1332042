import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton, type IconButtonVariant } from './IconButton';

interface OverflowMenuProps {
  actions: readonly (SheetAction | false)[];
  variant?: IconButtonVariant;
}

/** A "more" button with its action sheet. It renders nothing when no action applies. */
export function OverflowMenu({ actions, variant }: OverflowMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        label={t('actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} onClose={() => setIsVisible(false)} actions={actions} />
    </>
  );
}
