import { expect } from '@playwright/test';
import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import type { Schemas } from '../../src/services/api/types';
import { createClient } from './createClient';
import type { Client } from './createClient';
import { SERVER_BINARY, SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432';
const START_TIMEOUT_MS = 90_000;

export interface ServerOptions {
  hasLiveKit?: boolean;
  /** Further variables, such as MEMBERSHIP_MODE. */
  environment?: Record<string, string>;
}

export interface MemberOptions {
  displayName?: string;
  role?: Schemas['Role'];
  coins?: number;
  isPlus?: boolean;
}

export interface Member {
  token: string;
  user: Schemas['User'];
  id: string;
  /** Calls the API as this member. */
  api: Client;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** One dev server process with its own database, Redis keys and file storage. */
export class DevServer {
  /** Everything that the process has printed. */
  log = '';
  readonly url: string;
  private process: ChildProcess | null = null;

  private constructor(
    private readonly environment: NodeJS.ProcessEnv,
    private readonly commandArguments: string[],
    private readonly storageDirectory: string,
  ) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
  }

  static async create({ hasLiveKit = false, environment }: ServerOptions = {}): Promise<DevServer> {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    databaseUrl.pathname = `ezwa_e2e_${randomBytes(6).toString('hex')}`;
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'ezwa-e2e-'));
    const server = new DevServer(
      {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(await findFreePort()),
        DATABASE_URL: databaseUrl.href,
        STORAGE_URL: pathToFileURL(storageDirectory).href,
        ...environment,
      },
      hasLiveKit ? ['-livekit'] : [],
      storageDirectory,
    );
    await server.start();
    return server;
  }

  async start(): Promise<void> {
    const child = spawn(SERVER_BINARY, this.commandArguments, {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
    });
    this.process = child;
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (this.log += chunk)));
    const isSettled = async () => child.exitCode !== null || (await this.isHealthy());
    await expect.poll(isSettled, { timeout: START_TIMEOUT_MS, intervals: [100] }).toBe(true);
    if (child.exitCode !== null) {
      throw new Error(`the dev server exited with code ${child.exitCode}:\n${this.log}`);
    }
  }

  /** Ends the process and keeps its data, so that `start` can resume. SIGKILL simulates a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const child = this.process;
    if (child?.kill(signal)) {
      await once(child, 'exit');
    }
  }

  /** Stops the process and deletes its data. */
  async remove(): Promise<void> {
    await this.stop();
    await this.runCommand('drop');
    await rm(this.storageDirectory, { recursive: true });
  }

  /** Runs a subcommand of the dev server, such as `demo`, on this server's data. */
  async runCommand(...commandArguments: string[]): Promise<void> {
    await promisify(execFile)(SERVER_BINARY, commandArguments, {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
    });
  }

  /** Creates a member who has completed profile setup. */
  async createMember({ displayName = 'فيصل بن ناصر', ...options }: MemberOptions = {}): Promise<Member> {
    const response = await this.callDevRoute('/dev/sessions', { displayName, ...options });
    return this.wrapSession(await response.json());
  }

  /** Signs in by OTP, as the app does. A new number yields a member without a profile. */
  async signIn(phone: string): Promise<Member> {
    const client = createClient(this.url, null);
    await client.request('post', '/auth/otp', { body: { phone } });
    const body = { phone, code: await this.getOtp(phone) };
    return this.wrapSession(await client.request('post', '/auth/otp/verify', { body }));
  }

  /** Returns the last code sent to `phone`, which is in E.164 form. */
  async getOtp(phone: string): Promise<string> {
    const response = await this.callDevRoute(`/dev/otp?phone=${encodeURIComponent(phone)}`);
    return (await response.json()).code;
  }

  /** Resolves after the deadlines that fell due have run. Use it only on a `freshServer`. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.callDevRoute('/dev/clock', { advanceSeconds });
  }

  private wrapSession(session: Schemas['Session']): Member {
    return { ...session, id: session.user.id, api: createClient(this.url, session.token) };
  }

  private async callDevRoute(route: string, body?: object): Promise<Response> {
    const response = await fetch(
      this.url + route,
      body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) },
    );
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  private isHealthy(): Promise<boolean> {
    return fetch(`${this.url}/healthz`).then(
      (response) => response.ok,
      () => false,
    );
  }
}
