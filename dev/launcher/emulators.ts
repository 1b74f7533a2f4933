import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, mkdtempSync, openSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '../../domain/time';
import {getFunctionUrl, HOST, PROJECT_ID} from '../environment';
import type {Stack} from '../server/stack';
import {writeEmulatorProject} from './emulatorProject';
import {exitWithError, registerCleanup} from './lifecycle';
import {LaunchError} from './prerequisites';

const STARTUP_TIMEOUT_MS = 3 * MINUTE_MS;
const POLL_DELAY_MS = 250;

export interface EmulatorOptions {
  hasFunctions: boolean;
  /** Imports and exports the data, and rebuilds the functions when their source changes. */
  isPersistent: boolean;
  functionsEntryPath?: string;
}

async function waitUntilOk(url: string, logPath: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      ({ok}) => ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline) {
      throw new LaunchError(`${url} did not answer. See ${logPath}.`);
    }
    await sleep(POLL_DELAY_MS);
  }
}

function getPersistenceArguments({dataDirectory}: Stack): string[] {
  const exportDirectory = path.join(dataDirectory, 'emulators');
  return [
    `--export-on-exit=${exportDirectory}`,
    ...(existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
  ];
}

/** Starts the emulators, and resolves when each of them answers. */
export async function startEmulators(
  stack: Stack,
  {hasFunctions, isPersistent, functionsEntryPath}: EmulatorOptions,
): Promise<void> {
  const directory = await writeEmulatorProject(
    stack,
    isPersistent,
    functionsEntryPath,
  );
  const logPath = path.relative('.', path.join(directory, 'emulators.log'));
  const logFile = openSync(logPath, 'w');
  // The CLI finds its hub through a temporary file, which two stacks must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'vk-'));
  mkdirSync(stack.dataDirectory, {recursive: true});

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--only=auth,firestore${hasFunctions ? ',functions' : ''}`,
      ...(isPersistent ? getPersistenceArguments(stack) : []),
    ],
    {
      cwd: directory,
      // In its own process group, the CLI gets exactly one SIGINT. A second one would skip the export.
      detached: true,
      stdio: ['ignore', logFile, logFile],
      env: {
        ...process.env,
        VERKAC_PORT_OFFSET: String(stack.portOffset),
        VERKAC_DATA_DIRECTORY: stack.dataDirectory,
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: directory,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        VSCODE_WEBHOOK_PORT: String(stack.ports.hub),
        npm_config_offline: 'true',
      },
    },
  );
  const exit = once(cli, 'exit');
  registerCleanup(async () => {
    cli.kill('SIGINT');
    await exit;
    rmSync(temporaryDirectory, {recursive: true, force: true});
  });
  cli.once('exit', () =>
    exitWithError(new LaunchError(`The emulators stopped. See ${logPath}.`)),
  );

  await waitUntilOk(`http://${HOST}:${stack.ports.firestore}`, logPath);
  await waitUntilOk(`http://${HOST}:${stack.ports.auth}`, logPath);
  if (hasFunctions) {
    await waitUntilOk(`${getFunctionUrl(stack.ports, 'web')}/health`, logPath);
  }
}

export async function setTriggersEnabled(
  {ports}: Stack,
  isEnabled: boolean,
): Promise<void> {
  const action = isEnabled ? 'enable' : 'disable';
  await fetch(
    `http://${HOST}:${ports.hub}/functions/${action}BackgroundTriggers`,
    {method: 'PUT'},
  );
}

/** Starts the workers of `api` and `web`, so that their first requests are not slow. */
export async function startHttpWorkers({ports}: Stack): Promise<void> {
  await Promise.all(
    ['api', 'web'].map(name =>
      fetch(getFunctionUrl(ports, name), {method: 'OPTIONS'}),
    ),
  );
}
