/** Reads the release settings. It is CommonJS because Metro and Gradle load it without tsx. */
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const PROJECT_ROOT = path.join(__dirname, '..');
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+$/;

/** Returns the settings file's values. An environment variable overrides the file. */
function loadSettings() {
  const {VERKAC_SETTINGS_FILE = '.env'} = process.env;
  const filePath = path.resolve(PROJECT_ROOT, VERKAC_SETTINGS_FILE);
  return {
    ...(existsSync(filePath) && parseEnv(readFileSync(filePath, 'utf8'))),
    ...process.env,
  };
}

/** Returns the settings in `names`, or throws an error that lists the missing ones. */
function requireSettings(names, settings = loadSettings()) {
  const missingNames = names.filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing setting ${missingNames.join(', ')}. See .env.example.`,
    );
  }
  if (
    names.includes('PUBLIC_URL') &&
    !HTTPS_ORIGIN_PATTERN.test(settings.PUBLIC_URL)
  ) {
    throw new Error(
      `PUBLIC_URL must be an https origin without a port, path or trailing slash, not "${settings.PUBLIC_URL}".`,
    );
  }
  return Object.fromEntries(names.map(name => [name, settings[name]]));
}

/** Selects .env.example for this process and its children if there is no settings file. */
function allowExampleSettings() {
  if (
    !process.env.VERKAC_SETTINGS_FILE &&
    !existsSync(path.join(PROJECT_ROOT, '.env'))
  ) {
    process.env.VERKAC_SETTINGS_FILE = '.env.example';
    console.log(
      'There is no .env, so this build uses .env.example. Do not ship it.',
    );
  }
}

module.exports = {allowExampleSettings, loadSettings, requireSettings};
