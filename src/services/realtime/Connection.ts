import type { Socket } from '../native/transport';
import { SESSION_REVOKED_CLOSE_CODE } from './protocol';
import type { ClientMessage, ServerMessage } from './protocol';

const MIN_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 10_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;
/** More than two of the server's 15 s heartbeat intervals. */
export const IDLE_TIMEOUT_MS = 35_000;

export interface ConnectionOptions {
  createSocket: () => Socket;
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  onClose: () => void;
  onSessionRevoked: () => void;
}

/** Exponential with jitter, so that phones do not all return at once after a server restart. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Keeps one WebSocket open between `start` and `stop`. */
export class Connection {
  private readonly options: ConnectionOptions;
  private socket: Socket | null = null;
  private failureCount = 0;
  /** Runs the pending reconnection while there is no socket, and detects silence while there is one. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectionOptions) {
    this.options = options;
  }

  /** Connects now, skipping any pending backoff. Does nothing if a socket exists. */
  start(): void {
    if (this.socket !== null) {
      return;
    }
    const socket = this.options.createSocket();
    this.socket = socket;
    this.setTimer(() => this.restart(), HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => {
      this.setTimer(() => this.restart(), IDLE_TIMEOUT_MS);
      this.options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      // A message, unlike a handshake, shows that the server is able to serve this connection.
      this.failureCount = 0;
      this.setTimer(() => this.restart(), IDLE_TIMEOUT_MS);
      this.options.onMessage(JSON.parse(String(data)));
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_REVOKED_CLOSE_CODE) {
        this.stop();
        this.options.onSessionRevoked();
      } else {
        this.restart();
      }
    };
  }

  stop(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (socket === null) {
      return;
    }
    this.socket = null;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    this.options.onClose();
  }

  /** Drops the socket and connects again after the backoff. */
  restart(): void {
    this.stop();
    this.setTimer(() => this.start(), getBackoffMs(this.failureCount));
    this.failureCount += 1;
  }

  sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
