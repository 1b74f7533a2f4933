/** Writes the settings that Xcode needs before its first build phase. */
import {writeFileSync} from 'node:fs';
import {runScript} from './runScript';
import {requireSettings} from './settings';

const OUTPUT_PATH = 'ios/Settings.xcconfig';

void runScript(() => {
  const settings = requireSettings(['PUBLIC_URL', 'APPLE_TEAM_ID']);
  writeFileSync(
    OUTPUT_PATH,
    `PUBLIC_HOST = ${new URL(settings.PUBLIC_URL).host}\n` +
      `DEVELOPMENT_TEAM = ${settings.APPLE_TEAM_ID}\n`,
  );
  console.log(`Wrote ${OUTPUT_PATH}.`);
});
