/** Loosens each `allow` of firestore.rules in turn, and fails if the rules tests still pass. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {startEmulators} from '../../dev/launcher/emulators';
import {exitLauncher, runLauncher} from '../../dev/launcher/lifecycle';
import {
  checkPrerequisites,
  LaunchError,
} from '../../dev/launcher/prerequisites';
import {createStack, readStack, toEnvironment} from '../../dev/server/stack';

const portOffset = readStack().portOffset + 30;
const stack = createStack(portOffset, `build/test-data/${portOffset}`);
const rules = readFileSync('firestore.rules', 'utf8');
const rulesPath = path.join(stack.dataDirectory, 'mutated.rules');

/** Returns the test files, those that mention `collectionName` most often first. */
function listTestFiles(collectionName) {
  const countMentions = file =>
    readFileSync(file, 'utf8').split(collectionName).length;
  return readdirSync('test/rules')
    .filter(name => name.endsWith('.test.ts'))
    .map(name => `test/rules/${name}`)
    .sort((first, second) => countMentions(second) - countMentions(first));
}

/** Runs `file` against the mutated rules, until its first failed assertion. */
async function hasFailedAssertion(file) {
  const child = spawn(
    process.execPath,
    ['--import=tsx', '--test-reporter=tap', file],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...toEnvironment(stack),
        VERKAC_RULES_PATH: rulesPath,
      },
    },
  );
  let hasFailed = false;
  child.stdout.on('data', output => {
    if (output.includes('ERR_ASSERTION')) {
      hasFailed = true;
      child.kill();
    }
  });
  await once(child, 'close');
  return hasFailed;
}

async function isMutationDetected(statement) {
  const precedingText = rules.slice(0, statement.index);
  const followingText = rules.slice(statement.index + statement[0].length);
  writeFileSync(
    rulesPath,
    `${precedingText}${statement[1]} true;${followingText}`,
  );
  const collectionName = [
    ...precedingText.matchAll(/match \S*\/(\w+)\/\S+ {/g),
  ].at(-1)[1];
  for (const file of listTestFiles(collectionName)) {
    if (await hasFailedAssertion(file)) {
      return true;
    }
  }
  return false;
}

runLauncher(async () => {
  await checkPrerequisites(stack);
  mkdirSync(stack.dataDirectory, {recursive: true});
  await startEmulators(stack, {hasFunctions: false, isPersistent: false});
  writeFileSync(rulesPath, rules);
  for (const file of listTestFiles('match')) {
    if (await hasFailedAssertion(file)) {
      throw new LaunchError(`${file} fails on the unchanged rules.`);
    }
  }
  let undetectedCount = 0;
  for (const statement of rules.matchAll(/(allow [a-z, ]+: if)[^;]+;/g)) {
    const isDetected = await isMutationDetected(statement);
    const lineNumber = rules.slice(0, statement.index).split('\n').length;
    console.log(
      `${isDetected ? 'detected' : 'UNDETECTED'} firestore.rules:${lineNumber}`,
    );
    undetectedCount += isDetected ? 0 : 1;
  }
  if (undetectedCount > 0) {
    throw new LaunchError(
      `${undetectedCount} loosened rules passed every test.`,
    );
  }
  await exitLauncher(0);
}, 130);
