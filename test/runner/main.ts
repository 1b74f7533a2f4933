/** Usage: main.ts <part>[,<part>…] [test files] [--update-indexes] [runner arguments] */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, readdirSync, rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {startEmulators, startHttpWorkers} from '../../dev/launcher/emulators';
import {
  exitLauncher,
  registerCleanup,
  runLauncher,
} from '../../dev/launcher/lifecycle';
import {
  checkPrerequisites,
  findChromium,
  LaunchError,
} from '../../dev/launcher/prerequisites';
import {createStack, readStack, toEnvironment} from '../../dev/server/stack';
import {checkIndexes, updateIndexes} from './indexes';
import {startWebServer} from './webServer';

/** Tests use the ports after those of `npm run dev`, so both can run at once. */
const TEST_PORT_OFFSET = 10;
const UPDATE_INDEXES_FLAG = '--update-indexes';

const [partList = '', ...userArguments] = process.argv
  .slice(2)
  .filter(argument => argument !== UPDATE_INDEXES_FLAG);
const parts = partList.split(',');
const hasEmulators = parts.some(part => part !== 'unit');
const isPath = argument => /^(\.\/)?test\//.test(argument);
const pathFilters = userArguments
  .filter(isPath)
  .map(text => text.replace(/^\.\//, ''));
const runnerArguments = userArguments.filter(argument => !isPath(argument));
const portOffset = readStack().portOffset + TEST_PORT_OFFSET;
const stack = createStack(portOffset, `build/test-data/${portOffset}`);

function listTestFiles(directory) {
  return readdirSync(directory, {recursive: true})
    .map(name => `${directory}/${name}`)
    .filter(file => /\.(test|spec)\.tsx?$/.test(file))
    .filter(
      file =>
        pathFilters.length === 0 ||
        pathFilters.some(filter => file.startsWith(filter)),
    )
    .sort();
}

function createNodeTestCommand(files) {
  return [
    process.execPath,
    '--import=tsx',
    '--test',
    // One more than the cores, because a test of a race mostly waits for locks.
    `--test-concurrency=${process.env.VERKAC_TEST_WORKERS ?? availableParallelism() + 1}`,
    '--test-reporter=spec',
    '--test-reporter-destination=stdout',
    '--test-reporter=./test/runner/requireTestsReporter.js',
    '--test-reporter-destination=stderr',
    ...runnerArguments,
    ...files,
  ];
}

function createJestCommand(files) {
  const jestArguments = runnerArguments.map(argument =>
    argument.replace('--test-name-pattern', '--testNamePattern'),
  );
  return ['node_modules/.bin/jest', ...files, ...jestArguments];
}

function createPlaywrightCommand() {
  return [
    'node_modules/.bin/playwright',
    'test',
    '--config=test/e2e',
    ...userArguments,
  ];
}

const SUITES = [
  {
    part: 'unit',
    directory: 'test/domain',
    createCommand: createNodeTestCommand,
  },
  {
    part: 'unit',
    directory: 'test/release',
    createCommand: createNodeTestCommand,
  },
  {part: 'unit', directory: 'test/app', createCommand: createJestCommand},
  {
    part: 'rules',
    directory: 'test/rules',
    createCommand: createNodeTestCommand,
  },
  {
    part: 'server',
    directory: 'test/server',
    createCommand: createNodeTestCommand,
  },
  {part: 'e2e', directory: 'test/e2e', createCommand: createPlaywrightCommand},
];

async function runCommand([command, ...commandArguments]) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: {...process.env, ...toEnvironment(stack)},
  });
  registerCleanup(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

async function runStaticChecks() {
  const results = await Promise.all(
    ['lint', 'typecheck'].map(script => runCommand(['npm', 'run', script])),
  );
  if (results.includes(false)) {
    throw new LaunchError('Lint or the type check failed.');
  }
}

async function startServices() {
  if (!hasEmulators) {
    return;
  }
  const hasBrowser = parts.includes('e2e') && findChromium();
  await checkPrerequisites(stack);
  rmSync(stack.dataDirectory, {recursive: true, force: true});
  mkdirSync(stack.dataDirectory, {recursive: true});
  const hasFunctions = parts.some(part => part === 'server' || part === 'e2e');
  await Promise.all([
    startEmulators(stack, {hasFunctions, isPersistent: false}),
    startWebServer(stack, {hasBundle: Boolean(hasBrowser)}),
  ]);
  if (hasFunctions) {
    await startHttpWorkers(stack);
  }
}

runLauncher(async () => {
  const suites = SUITES.filter(({part}) => parts.includes(part))
    .map(suite => ({...suite, files: listTestFiles(suite.directory)}))
    .filter(({files}) => files.length > 0);
  if (suites.length === 0) {
    throw new LaunchError(`No test files found for "${partList}".`);
  }
  if (parts.includes('static')) {
    await runStaticChecks();
  }
  await startServices();
  const failedDirectories = [];
  for (const {directory, files, createCommand} of suites) {
    if (!(await runCommand(createCommand(files)))) {
      failedDirectories.push(directory);
    }
  }
  if (process.argv.includes(UPDATE_INDEXES_FLAG)) {
    const hasRunEveryQuery =
      ['rules', 'server', 'e2e'].every(part => parts.includes(part)) &&
      userArguments.length === 0 &&
      failedDirectories.length === 0;
    await updateIndexes(stack, {removesUnused: hasRunEveryQuery});
  }
  if (failedDirectories.length > 0) {
    throw new LaunchError(`Tests failed in ${failedDirectories.join(', ')}.`);
  }
  if (hasEmulators && pathFilters.length === 0) {
    await checkIndexes(stack);
  }
  await exitLauncher(0);
}, 130);
