// Starts the dev server, which starts LiveKit, and Metro. Ctrl-C, or the exit of either, stops all of them.
import concurrently from 'concurrently';

import { DEV_SERVER_PORT } from '../dev/devServer.ts';
import { checkCommand, checkPortIsFree, checkService } from './prerequisites.mts';

const host = process.env.HOST ?? '127.0.0.1';
const serverPort = Number(process.env.PORT ?? DEV_SERVER_PORT);
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);
// Metro refuses a browser whose origin names another host than --host, even localhost for 127.0.0.1.
const serverUrl = `http://${host}:${serverPort}`;
const metroUrl = `http://${host}:${metroPort}`;

const checkResults = await Promise.all([
  checkCommand('go', 'version', 'Go 1.26'),
  checkCommand('ffmpeg', '-version', 'ffmpeg'),
  checkService('PostgreSQL', 'DATABASE_URL', 5432),
  checkService('Redis', 'REDIS_URL', 6379),
  checkPortIsFree(host, serverPort, 'PORT'),
  checkPortIsFree(host, metroPort, 'RCT_METRO_PORT'),
]);
const problems = checkResults.filter((problem) => problem !== null);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}

console.log(`
  Server   ${serverUrl}
  Metro    ${metroUrl}   (for \`npm run ios\` and \`npm run android\`)
  Preview  ${metroUrl}/dev/index.html${serverPort === DEV_SERVER_PORT ? '' : `?server=${serverUrl}`}

  Sign in with any Saudi mobile number; the code appears in this log.
  The first start compiles the server and the app, which takes a few minutes.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev -livekit', env: { PREVIEW_ORIGIN: metroUrl } },
    { name: 'metro', command: `react-native start --no-interactive --host ${host} --port ${metroPort}` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'cyan'] },
);
// concurrently has already logged which command failed.
await result.catch(() => process.exit(1));
