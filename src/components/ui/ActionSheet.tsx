import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { IconName } from './Icon';
import { MenuGroup, MenuRow, type MenuRowProps } from './Menu';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<MenuRowProps, 'subtitle' | 'isDestructive' | 'isDisabled'> {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'subtitle'> {
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: readonly (SheetAction | false)[];
}

/** The chosen action runs after the sheet has closed, so it may open another modal. Keep the sheet mounted until then. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const chosenAction = useRef<(() => void) | null>(null);

  const chooseAction = (action: () => void): void => {
    chosenAction.current = action;
    sheetProps.onClose();
  };
  const runChosenAction = (): void => {
    chosenAction.current?.();
    chosenAction.current = null;
  };

  return (
    <Sheet
      {...sheetProps}
      onHidden={runChosenAction}
      footer={
        !sheetProps.title && (
          <Button label={t('actions.cancel')} variant="soft" onPress={sheetProps.onClose} />
        )
      }
    >
      <MenuGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <MenuRow
              key={label}
              {...rowProps}
              title={label}
              trailing={false}
              onPress={() => chooseAction(onPress)}
            />
          ))}
      </MenuGroup>
    </Sheet>
  );
}
