import type { ReactElement } from 'react';

import {
  useModerationActions,
  type ModerationOptions,
} from '../../../components/moderation/useModerationActions';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useRoomStore } from '../../../store/room';
import { getRoomChannel } from '../session/hooks';
import type { SheetAction } from './RoomSheet';
import { closeSheet } from './sheetStore';

interface ModerationRows {
  reportRow: SheetAction | false;
  blockRow: SheetAction | false;
  reportSheet: ReactElement | null;
}

/** The shared report and block actions as rows of a room's sheet, which stays open beneath their own modals. */
export function useModerationRows(options: Omit<ModerationOptions, 'onBlocked'>): ModerationRows {
  const realtime = useRealtime();
  const roomId = useRoomStore((state) => state.roomId);
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    ...options,
    onBlocked: () => {
      closeSheet();
      // The new snapshot leaves out the blocked member's messages.
      if (roomId !== null) {
        realtime.rejoin(getRoomChannel(roomId));
      }
    },
  });
  return {
    reportRow: reportAction && { ...reportAction, title: reportAction.label, timing: 'whileOpen' },
    blockRow: blockAction && { ...blockAction, title: blockAction.label, timing: 'whileOpen' },
    reportSheet,
  };
}
