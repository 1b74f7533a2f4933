import {SECOND_MS} from '../../domain/time';
import {getAccounts} from '../../functions/src/accounts/store';
import {getAppUrl} from '../environment';
import {seedSampleWorld} from '../samples';
import {LocalServer} from '../server/localServer';
import {readStack, type Stack} from '../server/stack';
import {
  setTriggersEnabled,
  startEmulators,
  startHttpWorkers,
} from './emulators';
import {registerCleanup, runLauncher} from './lifecycle';
import {startMetro, WEB_BUNDLE_PATH} from './metro';
import {checkPrerequisites, LaunchError} from './prerequisites';

const SWEEP_INTERVAL_MS = 20 * SECOND_MS;

async function startBackend(stack: Stack): Promise<void> {
  await startEmulators(stack, {hasFunctions: true, isPersistent: true});
  const server = new LocalServer(stack);
  if ((await getAccounts(server.db).limit(1).get()).empty) {
    console.log('Creating the sample data…');
    // Triggers run in this process while seeding, which is faster and follows its clock.
    await setTriggersEnabled(stack, false);
    await seedSampleWorld(server);
    await setTriggersEnabled(stack, true);
  }
  await startHttpWorkers(stack);

  // The emulator runs no schedules.
  const interval = setInterval(
    () => server.runSweep().catch(console.error),
    SWEEP_INTERVAL_MS,
  );
  registerCleanup(() => clearInterval(interval));
}

async function startFrontend(stack: Stack): Promise<void> {
  await startMetro(stack);
  const response = await fetch(getAppUrl(stack.ports) + WEB_BUNDLE_PATH);
  await response.arrayBuffer();
  if (!response.ok) {
    throw new LaunchError('The app did not compile.');
  }
}

runLauncher(async () => {
  const stack = readStack();
  await checkPrerequisites(stack);
  console.log('Starting the emulators and Metro…');
  await Promise.all([startBackend(stack), startFrontend(stack)]);
  console.log(`Verkaç is ready: ${getAppUrl(stack.ports)}`);
}, 0);
