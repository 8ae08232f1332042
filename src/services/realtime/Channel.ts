import { ApiError, NETWORK_UNAVAILABLE, TIMEOUT } from '../api/ApiError';
import { getBackoffMs } from './Connection';
import { getChannelKind } from './protocol';
import type { ClientMessage, ServerMessage } from './protocol';

/** Failures of the server itself, after which the same join can succeed. */
const TRANSIENT_ERROR_CODES = ['internal_error', 'service_unavailable', 'rate_limited'];

export type ChannelState =
  | { status: 'joining' | 'joined'; error: null }
  /** The server refused the join or ended the subscription; `error.code` gives the reason. */
  | { status: 'closed'; error: ApiError };

export const JOINING: ChannelState = { status: 'joining', error: null };

export interface ChannelListener {
  /** Receives events in order. A `snapshot` replaces local state; its null payload means refetch. */
  onEvent: (type: string, payload: unknown) => void;
  onStateChange?: (state: ChannelState) => void;
}

type SendCommand = (command: Omit<ClientMessage, 'id'>) => Promise<unknown>;

/** One subscription on the server, shared by all listeners of a channel. */
export class Channel {
  readonly listeners = new Set<ChannelListener>();
  private readonly name: string;
  private readonly sendCommand: SendCommand;
  private joinPayload: unknown;
  private state = JOINING;
  private lastEventId: string | undefined;
  private snapshotKind: 'none' | 'empty' | 'state' = 'none';
  /** Identifies the current join, so that the answer to a superseded one is ignored. */
  private joinSequence = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(name: string, sendCommand: SendCommand) {
    this.name = name;
    this.sendCommand = sendCommand;
  }

  addListener(listener: ChannelListener, joinPayload: unknown): void {
    const isFirstListener = this.listeners.size === 0;
    this.listeners.add(listener);
    this.joinPayload = joinPayload ?? this.joinPayload;
    // A listener that arrives after a snapshot with state needs a snapshot of its own.
    if (isFirstListener || this.snapshotKind === 'state' || this.state.status === 'closed') {
      this.rejoin();
    } else {
      listener.onStateChange?.(this.state);
    }
  }

  /** Joins from scratch, which yields a new snapshot. */
  rejoin(): void {
    this.lastEventId = undefined;
    this.snapshotKind = 'none';
    this.setState(JOINING);
    this.join();
  }

  /** Joins after the last received event, unless the server has closed the channel. */
  resume(): void {
    if (this.state.status !== 'closed') {
      this.join();
    }
  }

  suspend(): void {
    this.cancelJoin();
    if (this.state.status === 'joined') {
      this.setState(JOINING);
    }
  }

  leave(): Promise<unknown> {
    this.cancelJoin();
    return this.sendCommand({ type: `${getChannelKind(this.name)}.leave`, channel: this.name });
  }

  handleMessage({ type, eventId, payload = null }: ServerMessage): void {
    if (type === 'channel.closed') {
      const { code } = payload as { code: string };
      this.cancelJoin();
      const error = new ApiError({ code, detail: `the server closed channel ${this.name}` });
      this.setState({ status: 'closed', error });
      return;
    }
    if (type === 'snapshot') {
      this.snapshotKind = payload === null ? 'empty' : 'state';
    } else if (this.snapshotKind === 'none') {
      // The event belongs to an earlier subscription, and the pending snapshot includes it.
      return;
    }
    this.lastEventId = eventId ?? this.lastEventId;
    [...this.listeners].forEach((listener) => listener.onEvent(type, payload));
  }

  private async join(failureCount = 0): Promise<void> {
    this.cancelJoin();
    const sequence = this.joinSequence;
    try {
      await this.sendCommand({
        type: `${getChannelKind(this.name)}.join`,
        channel: this.name,
        lastEventId: this.lastEventId,
        payload: this.joinPayload,
      });
      if (sequence === this.joinSequence) {
        this.setState({ status: 'joined', error: null });
      }
    } catch (error) {
      if (sequence === this.joinSequence) {
        this.handleJoinError(error as ApiError, failureCount);
      }
    }
  }

  private handleJoinError(error: ApiError, failureCount: number): void {
    // After a connection failure, `resume` joins again when the next socket opens.
    const isConnectionFailure = [NETWORK_UNAVAILABLE, TIMEOUT].includes(error.code);
    if (TRANSIENT_ERROR_CODES.includes(error.code)) {
      this.retryTimer = setTimeout(() => this.join(failureCount + 1), getBackoffMs(failureCount));
    } else if (!isConnectionFailure) {
      this.setState({ status: 'closed', error });
    }
  }

  private cancelJoin(): void {
    this.joinSequence += 1;
    clearTimeout(this.retryTimer);
  }

  private setState(state: ChannelState): void {
    this.state = state;
    [...this.listeners].forEach((listener) => listener.onStateChange?.(state));
  }
}
