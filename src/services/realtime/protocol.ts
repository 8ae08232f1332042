import type { Schemas } from '../api/types';

export const SUBPROTOCOL = 'ezwa.v1';
export const SESSION_REVOKED_CLOSE_CODE = 4401;

/** Maps each event type to its payload. */
export type ServerEvents = Required<Schemas['ServerEvents']>;
/** Maps each command type to its payload. */
export type ClientCommands = Required<Schemas['ClientCommands']>;

/** A command from the app. The server answers each `id` with an `ack` or an `error` message. */
export interface ClientMessage {
  id: string;
  type: string;
  channel: string;
  lastEventId?: string;
  payload?: unknown;
}

/** An answer to a command (`id`), a heartbeat, or an event of a channel (`channel`). */
export interface ServerMessage {
  type: string;
  id?: string;
  code?: string;
  detail?: string;
  channel?: string;
  eventId?: string;
  payload?: unknown;
}

/** Returns `room` for `room:<id>`, and `feed` for `feed`. */
export function getChannelKind(channel: string): string {
  return channel.replace(/:.*/, '');
}
