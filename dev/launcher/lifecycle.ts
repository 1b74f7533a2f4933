import {LaunchError} from './prerequisites';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run before the process exits. The last one registered runs first. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

export async function exitLauncher(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (const runCleanup of cleanups) {
    await Promise.resolve().then(runCleanup).catch(console.error);
  }
  process.exit(exitCode);
}

export function exitWithError(error: unknown): void {
  if (!isExiting) {
    console.error(error instanceof LaunchError ? error.message : error);
    void exitLauncher(1);
  }
}

/** Runs `launch`, and runs the registered cleanups after a failure or a signal. */
export function runLauncher(
  launch: () => Promise<void>,
  signalExitCode: number,
): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitLauncher(signalExitCode));
  }
  process.on('uncaughtException', exitWithError);
  launch().catch(exitWithError);
}
