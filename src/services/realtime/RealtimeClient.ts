import { ApiError, NETWORK_UNAVAILABLE, TIMEOUT, UNKNOWN } from '../api/ApiError';
import type { Unsubscribe } from '../native/subscription';
import type { Transport } from '../native/transport';
import { Channel } from './Channel';
import type { ChannelListener } from './Channel';
import { Connection } from './Connection';
import { SUBPROTOCOL } from './protocol';
import type { ClientCommands, ClientMessage, ServerMessage } from './protocol';

export const COMMAND_TIMEOUT_MS = 10_000;

interface RealtimeClientOptions {
  transport: Pick<Transport, 'createWebSocket'>;
  serverUrl: string;
  token: string;
  onSessionRevoked: () => void;
}

interface PendingCommand {
  resolve: (payload: unknown) => void;
  reject: (error: ApiError) => void;
  timer: ReturnType<typeof setTimeout>;
}

function createDisconnectedError(): ApiError {
  return new ApiError({ code: NETWORK_UNAVAILABLE, detail: 'the WebSocket is not connected' });
}

/** The session's one WebSocket: channel subscriptions that survive a reconnection, and commands. */
export class RealtimeClient {
  isConnected = false;
  private readonly connection: Connection;
  private readonly channels = new Map<string, Channel>();
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private readonly connectionListeners = new Set<() => void>();
  private commandCount = 0;

  constructor({ transport, serverUrl, token, onSessionRevoked }: RealtimeClientOptions) {
    const url = `${serverUrl.replace(/^http/, 'ws')}/ws`;
    this.connection = new Connection({
      createSocket: () => transport.createWebSocket(url, [SUBPROTOCOL, `bearer.${token}`]),
      onOpen: () => this.handleOpen(),
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.handleClose(),
      onSessionRevoked,
    });
  }

  connect(): void {
    this.connection.start();
  }

  disconnect(): void {
    this.connection.stop();
  }

  onConnectionChange(listener: () => void): Unsubscribe {
    this.connectionListeners.add(listener);
    return () => this.connectionListeners.delete(listener);
  }

  /** Joins `channelName` for its first listener, and leaves it after its last. */
  subscribe(channelName: string, listener: ChannelListener, joinPayload?: unknown): Unsubscribe {
    const channel =
      this.channels.get(channelName) ?? new Channel(channelName, (command) => this.sendMessage(command));
    this.channels.set(channelName, channel);
    channel.addListener(listener, joinPayload);
    return () => {
      if (channel.listeners.delete(listener) && channel.listeners.size === 0) {
        this.channels.delete(channelName);
        // A leave that fails needs no retry: it fails when the socket is gone, and the subscription with it.
        Promise.allSettled([channel.leave()]);
      }
    };
  }

  /** Requests a new snapshot of a subscribed channel, also after the server has closed it. */
  rejoin(channelName: string): void {
    this.channels.get(channelName)?.rejoin();
  }

  /**
   * Resolves to the acknowledgement's payload, or rejects with an ApiError.
   * Commands are never queued: while disconnected they reject at once.
   */
  sendCommand<Type extends keyof ClientCommands>(
    channel: string,
    type: Type,
    payload?: ClientCommands[Type],
  ): Promise<unknown> {
    return this.sendMessage({ type, channel, payload });
  }

  private sendMessage(command: Omit<ClientMessage, 'id'>): Promise<unknown> {
    if (!this.isConnected) {
      return Promise.reject(createDisconnectedError());
    }
    this.commandCount += 1;
    const id = String(this.commandCount);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const detail = `no answer to ${command.type} within ${COMMAND_TIMEOUT_MS} ms`;
        this.removePendingCommand(id)?.reject(new ApiError({ code: TIMEOUT, detail }));
        this.connection.restart();
      }, COMMAND_TIMEOUT_MS);
      this.pendingCommands.set(id, { resolve, reject, timer });
      this.connection.sendMessage({ id, ...command });
    });
  }

  private removePendingCommand(id: string): PendingCommand | undefined {
    const command = this.pendingCommands.get(id);
    this.pendingCommands.delete(id);
    clearTimeout(command?.timer);
    return command;
  }

  private handleOpen(): void {
    this.isConnected = true;
    this.channels.forEach((channel) => channel.resume());
    this.connectionListeners.forEach((listener) => listener());
  }

  private handleClose(): void {
    this.isConnected = false;
    this.channels.forEach((channel) => channel.suspend());
    [...this.pendingCommands.keys()].forEach((id) =>
      this.removePendingCommand(id)?.reject(createDisconnectedError()),
    );
    this.connectionListeners.forEach((listener) => listener());
  }

  private handleMessage(message: ServerMessage): void {
    const { type, id = '', code = UNKNOWN, detail = '', channel, payload } = message;
    if (type === 'ack') {
      this.removePendingCommand(id)?.resolve(payload);
    } else if (type === 'error') {
      this.removePendingCommand(id)?.reject(new ApiError({ code, detail }));
    } else if (channel !== undefined) {
      this.channels.get(channel)?.handleMessage(message);
    }
  }
}
