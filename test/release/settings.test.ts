import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import {parseEnv} from 'node:util';
import {REGION} from '../../domain/deployment';
import {
  assertFirebaseBuilds,
  assertNoStandIns,
} from '../../scripts/bundleChecks';
import {SERVER_SETTINGS} from '../../scripts/serverSettings';
import {requireSettings} from '../../scripts/settings';
import '../../dev/functions/disableMetadataProbe';
import {api, jobs, sweep, triggers, web} from '../../functions/src';

const exampleText = readFileSync('.env.example', 'utf8');
const eventFunctions = [jobs, ...Object.values(triggers)];
const secretNames = api.__endpoint.secretEnvironmentVariables.map(
  ({key}) => key,
);

/** Runs Node with every example setting except `missingName`. */
function runWithoutSetting(missingName, nodeArguments) {
  return spawnSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      VERKAC_SETTINGS_FILE: '.env.example',
      [missingName]: '',
    },
  });
}

function listSettingsReadByServer() {
  const source = readdirSync('functions/src', {recursive: true})
    .filter(name => name.endsWith('.ts'))
    .map(name => readFileSync(`functions/src/${name}`, 'utf8'))
    .join('\n');
  return new Set(source.match(/(?<=readSetting\(')\w+/g));
}

describe('release settings', () => {
  it('stops a phone bundle with the name of a missing setting', () => {
    const {status, stderr} = runWithoutSetting('SENTRY_DSN', [
      'metro.release.config.js',
    ]);
    assert.equal(status, 1);
    assert.match(stderr, /Missing setting SENTRY_DSN\./);
  });

  it('stops a deployment with the name of a missing setting', () => {
    const {status, stderr} = runWithoutSetting('MAIL_FROM', [
      '--import=tsx',
      'scripts/buildFunctions.ts',
      '--deploy',
    ]);
    assert.equal(status, 1);
    assert.match(stderr, /Missing setting MAIL_FROM\./);
  });

  for (const url of [
    'http://verkac.example',
    'https://verkac.example/',
    'https://verkac.example/web',
  ]) {
    it(`refuses ${url} as PUBLIC_URL`, () => {
      assert.throws(
        () => requireSettings(['PUBLIC_URL'], {PUBLIC_URL: url}),
        /https origin/,
      );
    });
  }

  it('deploys every setting that the server reads, as a variable or a declared secret', () => {
    assert.deepEqual(
      new Set([...SERVER_SETTINGS, ...secretNames]),
      listSettingsReadByServer(),
    );
  });

  it('has an example value for every server variable', () => {
    const examples = parseEnv(exampleText);
    assert.deepEqual(
      SERVER_SETTINGS.filter(name => !examples[name]),
      [],
    );
  });

  it('lists every secret in .env.example', () => {
    assert.deepEqual(
      secretNames.filter(name => !exampleText.includes(`# ${name}=`)),
      [],
    );
  });
});

describe('release functions', () => {
  it("run in the database's region", () => {
    const {firestore} = JSON.parse(readFileSync('firebase.json', 'utf8'));
    const regions = [api, web, sweep, ...eventFunctions].flatMap(
      ({__endpoint}) => __endpoint.region,
    );
    assert.deepEqual(
      new Set([firestore.location, ...regions]),
      new Set([REGION]),
    );
  });

  it('retry every failed event', () => {
    for (const {__endpoint} of eventFunctions) {
      assert.equal(__endpoint.eventTrigger.retry, true);
    }
  });
});

describe('bundle checks', () => {
  const app = 'node_modules/@firebase/app/dist/index.cjs.js';
  const auth = 'node_modules/@firebase/auth/dist/rn/index.js';

  it('name the modules from dev/ and test/', () => {
    assert.throws(
      () =>
        assertNoStandIns([
          'node_modules/a/test/b.js',
          'dev/environment.ts',
          'test/app/setup.js',
        ]),
      {message: 'The release contains dev/environment.ts, test/app/setup.js.'},
    );
  });

  it('refuse a second build of @firebase/app', () => {
    assert.throws(
      () =>
        assertFirebaseBuilds([
          app,
          auth,
          'node_modules/@firebase/app/dist/esm/index.esm.js',
        ]),
      /one build of @firebase\/app/,
    );
  });

  it("refuse Auth's browser build", () => {
    assert.throws(
      () =>
        assertFirebaseBuilds([
          app,
          'node_modules/@firebase/auth/dist/esm/index.js',
        ]),
      /React Native build/,
    );
  });
});
