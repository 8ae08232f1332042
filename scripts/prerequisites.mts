import { spawnSync } from 'node:child_process';
import { connect, createServer } from 'node:net';

const CONNECT_TIMEOUT_MS = 3000;

/** Each check returns one line that names the problem, or null. */
type Problem = string | null;

export function checkCommand(command: string, versionArgument: string, description: string): Problem {
  const { error } = spawnSync(command, [versionArgument]);
  return error ? `${description} is missing: \`${command}\` is not on PATH.` : null;
}

/** Checks the TCP address in the environment variable `variableName`, or else the local default. */
export async function checkService(
  name: string,
  variableName: string,
  defaultPort: number,
): Promise<Problem> {
  const address = process.env[variableName] ?? 'tcp://127.0.0.1';
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url?.hostname) {
    // A Unix socket or a keyword string: the server reports its own failure to connect.
    return null;
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port || defaultPort);
  const problem = `${name} is not reachable at ${host}:${port}: start it, or set ${variableName}.`;
  return new Promise((resolve) => {
    const socket = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    const finishCheck = (result: Problem): void => {
      socket.destroy();
      resolve(result);
    };
    socket.on('connect', () => finishCheck(null));
    socket.on('error', () => finishCheck(problem));
    socket.on('timeout', () => finishCheck(problem));
  });
}

export function checkPortIsFree(host: string, port: number, variableName: string): Promise<Problem> {
  return new Promise((resolve) => {
    const server = createServer();
    server.on('error', ({ message }) =>
      resolve(`Cannot listen on port ${port} (${message}): free it, or set ${variableName}.`),
    );
    server.listen(port, host, () => server.close(() => resolve(null)));
  });
}
