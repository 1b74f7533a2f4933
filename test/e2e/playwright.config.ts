import {defineConfig} from '@playwright/test';
import {getAppUrl} from '../../dev/environment';
import {findChromium} from '../../dev/launcher/prerequisites';
import {readStack} from '../../dev/server/stack';

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  workers: Number(process.env.VERKAC_TEST_WORKERS ?? 2),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Under load the Firestore emulator can deliver a change out of order, which the SDK drops.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: getAppUrl(readStack().ports),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Far from Turkey, so that any use of the device's clock zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--disable-quic',
      ],
    },
  },
});
