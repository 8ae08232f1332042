import type { ReactElement } from 'react';

import { MenuGroup, MenuRow, type MenuRowProps } from '../../../components/ui/Menu';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { closeSheet, removeSheet, useSheetStore } from './sheetStore';

/** The frame of whichever sheet `openSheet` opened. */
export function RoomSheet(props: Omit<SheetProps, 'isVisible' | 'onClose' | 'onHidden'>): ReactElement {
  const isVisible = useSheetStore((state) => state.isVisible);
  return <Sheet {...props} isVisible={isVisible} onClose={() => closeSheet()} onHidden={removeSheet} />;
}

export interface SheetAction extends MenuRowProps {
  onPress: () => void;
  /** By default the action runs as the sheet starts to close. One that opens a modal or a screen cannot. */
  timing?: 'afterClosing' | 'whileOpen';
}

/** A `false` entry is skipped, so that an action can be conditional. */
export function SheetActions({
  actions,
}: {
  actions: readonly (SheetAction | false)[];
}): ReactElement | null {
  const availableActions = actions.filter((action) => action !== false);
  const runAction = ({ onPress, timing }: SheetAction): void => {
    if (timing === 'afterClosing') {
      closeSheet(onPress);
      return;
    }
    if (timing !== 'whileOpen') {
      closeSheet();
    }
    onPress();
  };
  return availableActions.length === 0 ? null : (
    <MenuGroup>
      {availableActions.map((action) => (
        <MenuRow key={action.title} trailing={false} {...action} onPress={() => runAction(action)} />
      ))}
    </MenuGroup>
  );
}
