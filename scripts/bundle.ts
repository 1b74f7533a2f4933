/** Builds the Android and iOS release bundles and their Hermes bytecode under build/. */
import {
  buildPhoneBundle,
  compileBytecode,
  readMegabytes,
  type PhonePlatform,
} from './phoneBundle';
import {runScript} from './runScript';
import {allowExampleSettings} from './settings';

async function buildPlatform(platform: PhonePlatform): Promise<void> {
  const bundlePath = await buildPhoneBundle(platform, `build/${platform}`);
  for (const filePath of [bundlePath, await compileBytecode(bundlePath)]) {
    console.log(
      `${filePath}: ${(await readMegabytes(filePath)).toFixed(2)} MB`,
    );
  }
}

void runScript(() => {
  allowExampleSettings();
  return Promise.all([buildPlatform('android'), buildPlatform('ios')]);
});
