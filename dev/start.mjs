// `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = '.venv/bin/python';
const POLL_INTERVAL_MS = 250;
const KILL_TIMEOUT_MS = 10_000;

const apiHost = process.env.API_HOST || '127.0.0.1';
const apiPort = process.env.API_PORT || '8000';
const metroPort = process.env.METRO_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '5173';
const apiUrl = `http://127.0.0.1:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;

function createServerCommand(name, moduleArguments) {
  return {
    name,
    command: `${PYTHON_PATH} -m ${moduleArguments.join(' ')}`,
    cwd: SERVER_DIRECTORY,
  };
}

const apiCommand = createServerCommand('api', [
  `uvicorn dev.main:app --host ${apiHost} --port ${apiPort}`,
  '--ws websockets-sansio --ws-per-message-deflate false --ws-max-size 1024',
  '--log-level warning --timeout-graceful-shutdown 2',
]);
const workerCommand = createServerCommand('worker', [
  'celery --app dev.worker --quiet worker --concurrency 2 --loglevel warning',
  `--beat --schedule .state/beat-schedule-${apiPort}`,
  '--without-gossip --without-mingle --without-heartbeat',
]);
const metroCommand = {
  name: 'metro',
  command: `node_modules/.bin/react-native start --port ${metroPort} --no-interactive`,
};
const previewCommand = {
  name: 'preview',
  command:
    'node_modules/.bin/vite --config dev/preview/vite.config.mjs --logLevel warn',
};

/** Runs `commands` until the user interrupts or one exits, and resolves to an exit code. */
function runCommands(commands) {
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    prefixColors: 'auto',
    killOthersOn: ['failure', 'success'],
    killTimeout: KILL_TIMEOUT_MS,
  });
  return result.then(
    () => 0,
    () => 1,
  );
}

async function waitUntilReachable(url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS);
  }
}

async function printAddresses() {
  await Promise.all([`${apiUrl}/health`, previewUrl].map(waitUntilReachable));
  console.log(`\n  Naklen is running. Press Ctrl-C to stop it.\n`);
  console.log(`  Preview  ${previewUrl}\n  API      ${apiUrl}/docs\n`);
}

async function main() {
  const { values } = parseArgs({
    options: { 'no-metro': { type: 'boolean' } },
  });
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH))) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    return 1;
  }
  mkdirSync(path.join(SERVER_DIRECTORY, '.state'), { recursive: true });

  console.log('Preparing the database…');
  const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) {
    return 1;
  }

  const commands = [apiCommand, workerCommand, previewCommand];
  printAddresses();
  return runCommands(
    values['no-metro'] ? commands : [...commands, metroCommand],
  );
}

process.exit(await main());
