/** `npm run dev`: starts the API with the admin, Metro for a phone, and the browser preview. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEFAULT_API_PORT, METRO_PORT_OFFSET, PREVIEW_PORT_OFFSET } from './preview/ports';

const DEV_SERVER_COMMAND = 'poetry -P server run python -m dev.server';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address.');
  return address.address;
}

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = lan ? findLanAddress() : 'localhost';
const apiPort = Number(process.env.DEV_PORT ?? DEFAULT_API_PORT);
const metroPort = apiPort + METRO_PORT_OFFSET;
const previewPort = apiPort + PREVIEW_PORT_OFFSET;
const apiUrl = `http://${host}:${apiPort}`;
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_API_URL: apiUrl,
  BROWSER: 'none',
};

const preparation = spawnSync(`${DEV_SERVER_COMMAND} --prepare-only`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
  Browser preview  http://localhost:${previewPort}
  Curia admin      http://localhost:${apiPort}/admin
  API              ${apiUrl}
  Metro (phone)    http://${host}:${metroPort}
  Test logins and fault switches: dev/README.md
`);

concurrently(
  [
    {
      name: 'api',
      command: `${DEV_SERVER_COMMAND} --host ${lan ? '0.0.0.0' : '127.0.0.1'} --port ${apiPort}`,
    },
    {
      name: 'metro',
      command: `expo start --dev-client --host ${lan ? 'lan' : 'localhost'} --port ${metroPort}`,
      env,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --host localhost --port ${previewPort}`,
      env,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => (process.exitCode = 1));
