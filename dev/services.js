// Starts and stops the emulators and Expo for `npm run dev`, the tests, screenshots and benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { EMULATOR_ENVIRONMENT, FUNCTIONS_URL, PORTS, PROJECT_ID } from './config.js';

const START_TIMEOUT_MS = 180_000;
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const EMULATOR_PROBE_URL = `${FUNCTIONS_URL}/getServerTime`;

export const PREVIEW_URL = `http://127.0.0.1:${PORTS.expo}`;

const SERVICE_ENVIRONMENT = {
  ...process.env,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The Functions emulator starts a process for each concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
};

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const runningChildren = new Set();

/** Interrupts every started process and waits for it, which lets the emulators save their data. */
export async function stopServices() {
  await Promise.all(
    [...runningChildren].map((child) => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
}

let exitPromise;

/** Stops every started process, then exits. Later calls have no further effect. */
export function exitAfterStopping(exitCode) {
  exitPromise ??= stopServices().then(() => process.exit(exitCode));
  return exitPromise;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => exitAfterStopping(1));

function spawnChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: SERVICE_ENVIRONMENT,
    ...options,
  });
  runningChildren.add(child);
  child.on('close', () => runningChildren.delete(child));
  child.on('error', (error) =>
    console.error(`Cannot run ${command}: ${error.message}. The README lists what to install.`),
  );
  return child;
}

async function isResponding(url, request) {
  const response = await fetch(url, request).catch(() => null);
  return Boolean(response?.ok);
}

function areEmulatorsRunning() {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  };
  return isResponding(EMULATOR_PROBE_URL, request);
}

const isExpoRunning = () => isResponding(`${PREVIEW_URL}/status`);

async function waitUntilReady(child, isReady) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!runningChildren.has(child))
      throw new Error(`Exited during start-up: ${child.spawnargs.join(' ')}`);
    if (Date.now() > deadline)
      throw new Error(`Not ready after ${START_TIMEOUT_MS} ms: ${child.spawnargs.join(' ')}`);
    await sleep(300);
  }
  return child;
}

/** Detached, so that Ctrl+C reaches it once, from `stopServices`: a second signal skips the export. */
export function startEmulators({ configFile, extraArguments = [], output }) {
  const commandArguments = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
    '--config',
    configFile,
    ...extraArguments,
  ];
  const child = spawnChild('firebase', commandArguments, {
    detached: true,
    stdio: ['ignore', output, 'inherit'],
  });
  return waitUntilReady(child, areEmulatorsRunning);
}

export function startExpo({ extraArguments, stdio }) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo');
  const child = spawnChild(
    cliPath,
    ['start', 'dev', '--port', String(PORTS.expo), ...extraArguments],
    { stdio },
  );
  return waitUntilReady(child, isExpoRunning);
}

/** Starts the emulators on loopback, unless `npm run dev` is already running them. */
export async function ensureEmulators() {
  if (!(await areEmulatorsRunning()))
    await startEmulators({ configFile: 'firebase.test.json', output: 'ignore' });
}

/** Starts the browser preview, unless `npm run dev` is already serving it. */
export async function ensurePreview() {
  if (!(await isExpoRunning()))
    await startExpo({ extraArguments: ['--localhost'], stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Runs a command to its end and resolves to its exit code. */
export async function runCommand(command, commandArguments, environment) {
  const options = { stdio: 'inherit', env: { ...SERVICE_ENVIRONMENT, ...environment } };
  const [exitCode] = await once(spawnChild(command, commandArguments, options), 'close');
  return exitCode ?? 1;
}

/** Runs `task`, then stops every started process and exits with the code that `task` resolves to. */
export async function runThenExit(task) {
  const exitCode = await task().catch((error) => {
    console.error(error);
    return 1;
  });
  await exitAfterStopping(exitCode ?? 0);
}
