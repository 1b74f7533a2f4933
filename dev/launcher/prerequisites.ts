import {spawnSync} from 'node:child_process';
import {createServer} from 'node:net';
import which from 'which';
import {HOST} from '../environment';
import type {Stack} from '../server/stack';

/** A failure that the launcher prints as one line, without a stack trace. */
export class LaunchError extends Error {}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAX_PORT_OFFSET = 50_000;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new LaunchError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites({
  portOffset,
  ports,
}: Stack): Promise<void> {
  if (
    !Number.isInteger(portOffset) ||
    portOffset < 0 ||
    portOffset > MAX_PORT_OFFSET
  ) {
    throw new LaunchError(
      `VERKAC_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}.`,
    );
  }
  if (!which.sync('firebase', {nothrow: true})) {
    throw new LaunchError(
      'The Firebase CLI ("firebase") is not on PATH. See the README.',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new LaunchError(
      'Java is not on PATH. The Firestore emulator needs it. See the README.',
    );
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new LaunchError(
        `Port ${port} (${name}) is in use. Free it, or shift all ports with VERKAC_PORT_OFFSET.`,
      );
    }
  }
}
