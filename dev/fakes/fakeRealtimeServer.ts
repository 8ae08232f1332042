import type { Socket } from '../../src/services/native/transport';
import type { ClientMessage, ServerEvents, ServerMessage } from '../../src/services/realtime/protocol';

const ABNORMAL_CLOSE_CODE = 1006;

/** What a scripted command answers: an acknowledgement, an error, or nothing. */
export type CommandResult = { payload?: unknown } | { errorCode: string } | 'noAnswer';

/** An in-memory socket server that follows the realtime protocol and replays scripted events. */
export class FakeRealtimeServer {
  /** Every message received, joins and leaves included. */
  readonly commands: ClientMessage[] = [];
  readonly joinedChannels = new Set<string>();
  readonly handshakes: { url: string; protocols: string[] }[] = [];
  /** While false, each connection attempt fails. */
  isReachable = true;
  private socket: Socket | null = null;
  private events: ServerMessage[] = [];
  private lastEventNumber = 0;
  private oldestReplayableNumber = 0;
  private readonly snapshots = new Map<string, unknown>();
  private readonly handlers = new Map<string, (command: ClientMessage) => CommandResult>();

  createSocket(url: string, protocols: string[]): Socket {
    this.handshakes.push({ url, protocols });
    const socket: Socket = {
      onopen: null,
      onmessage: null,
      onerror: null,
      onclose: null,
      send: (data) => {
        Promise.resolve().then(() => this.socket === socket && this.handleCommand(JSON.parse(data)));
      },
      close: () => this.socket === socket && this.forgetSocket(),
    };
    this.socket = socket;
    Promise.resolve().then(() => (this.isReachable ? socket.onopen?.() : this.dropConnection()));
    return socket;
  }

  /** Sets the snapshot that a join of `channel` yields, and sends it if the channel is joined. */
  setSnapshot(channel: string, payload: unknown): void {
    this.snapshots.set(channel, payload);
    if (this.joinedChannels.has(channel)) {
      this.sendSnapshot(channel);
    }
  }

  /** Records an event for replay, and sends it if the channel is joined. */
  publish<Type extends keyof ServerEvents>(channel: string, type: Type, payload: ServerEvents[Type]): void {
    this.lastEventNumber += 1;
    const event = { type, channel, eventId: String(this.lastEventNumber), payload };
    this.events.push(event);
    if (this.joinedChannels.has(channel)) {
      this.sendMessage(event);
    }
  }

  /** Scripts the answer to commands of `type`. Without a script, each command is acknowledged. */
  onCommand(type: string, handler: (command: ClientMessage) => CommandResult): void {
    this.handlers.set(type, handler);
  }

  getCommands(type: string): ClientMessage[] {
    return this.commands.filter((command) => command.type === type);
  }

  closeChannel(channel: string, code: string): void {
    this.joinedChannels.delete(channel);
    this.sendMessage({ type: 'channel.closed', channel, payload: { code } });
  }

  dropConnection(code: number = ABNORMAL_CLOSE_CODE): void {
    const { socket } = this;
    this.forgetSocket();
    socket?.onclose?.({ code });
  }

  /** Simulates a broker restart, after which a rejoin yields a snapshot. */
  discardHistory(): void {
    this.events = [];
    this.oldestReplayableNumber = this.lastEventNumber;
  }

  sendMessage(message: ServerMessage): void {
    this.socket?.onmessage?.({ data: JSON.stringify(message) });
  }

  private forgetSocket(): void {
    this.socket = null;
    this.joinedChannels.clear();
  }

  private handleCommand(command: ClientMessage): void {
    const { id, type, channel } = command;
    this.commands.push(command);
    const result = this.handlers.get(type)?.(command) ?? {};
    if (result === 'noAnswer') {
      return;
    }
    if ('errorCode' in result) {
      this.sendMessage({ type: 'error', id, code: result.errorCode, detail: `scripted error for ${type}` });
      return;
    }
    if (type.endsWith('.join')) {
      this.joinChannel(command);
    } else if (type === `${channel.split(':')[0]}.leave`) {
      this.joinedChannels.delete(channel);
    }
    this.sendMessage({ type: 'ack', id, payload: result.payload });
  }

  private joinChannel({ channel, lastEventId }: ClientMessage): void {
    this.joinedChannels.add(channel);
    if (lastEventId === undefined || Number(lastEventId) < this.oldestReplayableNumber) {
      this.sendSnapshot(channel);
      return;
    }
    this.events
      .filter((event) => event.channel === channel && Number(event.eventId) > Number(lastEventId))
      .forEach((event) => this.sendMessage(event));
  }

  private sendSnapshot(channel: string): void {
    const payload = this.snapshots.get(channel) ?? null;
    this.sendMessage({ type: 'snapshot', channel, eventId: String(this.lastEventNumber), payload });
  }
}
