import {execFile} from 'node:child_process';
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {assertFirebaseBuilds, assertNoStandIns} from './bundleChecks';

export type PhonePlatform = 'android' | 'ios';

const BYTES_PER_MEGABYTE = 1_000_000;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = promisify(execFile);

async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    source
      .replace(process.cwd(), '')
      .replaceAll(path.sep, '/')
      .replace(/^\//, ''),
  );
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(
      `${sourceMapPath} does not list App.tsx among its sources.`,
    );
  }
  return modulePaths;
}

/** Builds and checks the minified release bundle of `platform`, and returns its path. */
export async function buildPhoneBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = `${outputDirectory}/index.${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory, {recursive: true});
  await runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...['--config', 'metro.release.config.js'],
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'true'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  const modulePaths = await readModulePaths(sourceMapPath);
  assertNoStandIns(modulePaths);
  assertFirebaseBuilds(modulePaths);
  return bundlePath;
}

/** Compiles `bundlePath` with Gradle's Hermes options, and returns the bytecode's path. */
export async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = bundlePath.replace(/\.bundle$/, '.hbc');
  await runProgram(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return bytecodePath;
}

export async function readMegabytes(filePath: string): Promise<number> {
  return (await stat(filePath)).size / BYTES_PER_MEGABYTE;
}
