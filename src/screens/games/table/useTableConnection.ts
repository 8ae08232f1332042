import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import type { ChannelState } from '../../../services/realtime/Channel';
import type { ClientCommands } from '../../../services/realtime/protocol';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useChannel } from '../../../services/realtime/useChannel';
import { showGameError } from '../queries';
import type { TableState } from '../types';

const PHRASE_DURATION_MS = 4000;

type TableCommand = Extract<keyof ClientCommands, `table.${string}`>;
type Phrase = Schemas['GameSeatPhrase'];

export interface TableConnection {
  /** Null until the first snapshot. */
  state: TableState | null;
  channelState: ChannelState;
  /** When the current turn times out, by this device's clock. */
  turnEndsAtMs: number;
  /** The quick phrase that is being shown. */
  phrase: Phrase | null;
  /** False while disconnected and while a move awaits its answer. */
  canAct: boolean;
  /** Resolves to whether the server accepted the command; a refusal has been shown to the member. */
  sendCommand: <Type extends TableCommand>(type: Type, payload: ClientCommands[Type]) => Promise<boolean>;
  playMove: (move: Schemas['GameMove']) => Promise<boolean>;
}

export function useTableConnection(tableId: string): TableConnection {
  const realtime = useRealtime();
  const channel = `table:${tableId}`;
  const [received, setReceived] = useState<{ state: TableState; timeMs: number } | null>(null);
  const [phrase, setPhrase] = useState<Phrase | null>(null);
  const [isMovePending, setIsMovePending] = useState(false);

  function receiveState(state: TableState): void {
    const timeMs = Date.now();
    // Events of concurrent transactions can arrive out of order.
    setReceived((current) =>
      current && current.state.version > state.version ? current : { state, timeMs },
    );
  }

  const channelState = useChannel<TableState>(channel, {
    snapshot: receiveState,
    'table.state': receiveState,
    'table.phrase': setPhrase,
  });

  useEffect(() => {
    const timer = phrase ? setTimeout(() => setPhrase(null), PHRASE_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [phrase]);

  const sendCommand: TableConnection['sendCommand'] = async (type, payload) => {
    try {
      await realtime.sendCommand(channel, type, payload);
      return true;
    } catch (error) {
      // A stale move lost a race with the timer or a double tap, and the newer state shows the outcome.
      if (!hasErrorCode(error, 'stale_move')) {
        showGameError(error);
      }
      return false;
    }
  };

  async function playMove(move: Schemas['GameMove']): Promise<boolean> {
    setIsMovePending(true);
    const isAccepted = await sendCommand('table.move', { moveCount: received?.state.moveCount ?? 0, move });
    setIsMovePending(false);
    return isAccepted;
  }

  return {
    state: received?.state ?? null,
    channelState,
    turnEndsAtMs: (received?.timeMs ?? 0) + (received?.state.turn?.remainingMs ?? 0),
    phrase,
    canAct: channelState.status === 'joined' && !isMovePending,
    sendCommand,
    playMove,
  };
}
