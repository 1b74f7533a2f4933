import {copyFile, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import * as esbuild from 'esbuild';
import {HOST} from '../environment';
import type {Stack} from '../server/stack';
import {registerCleanup} from './lifecycle';

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

async function buildFunctions(
  entryPath: string,
  outputDirectory: string,
  isWatching: boolean,
): Promise<void> {
  await writeJson(path.join(outputDirectory, 'package.json'), {
    main: 'index.js',
    dependencies: {'firebase-admin': '*', 'firebase-functions': '*'},
  });
  const builder = await esbuild.context({
    entryPoints: [entryPath],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  registerCleanup(() => builder.dispose());
  await builder.rebuild();
  if (isWatching) {
    await builder.watch();
  }
}

/** Writes the Firebase project that the emulators run, and returns its directory. */
export async function writeEmulatorProject(
  {ports}: Stack,
  isWatching: boolean,
  functionsEntryPath: string = 'dev/functions/index.ts',
): Promise<string> {
  const directory = path.resolve('build/emulators', String(ports.app));
  const toAddress = (port: number): object => ({host: HOST, port});
  await writeJson(path.join(directory, 'firebase.json'), {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions', runtime: 'nodejs22'},
    emulators: {
      auth: toAddress(ports.auth),
      firestore: {
        ...toAddress(ports.firestore),
        websocketPort: ports.firestoreWebSocket,
      },
      functions: toAddress(ports.functions),
      hub: toAddress(ports.hub),
      logging: toAddress(ports.logging),
      eventarc: toAddress(ports.eventarc),
      tasks: toAddress(ports.tasks),
      ui: {enabled: false},
      singleProjectMode: false,
    },
  });
  // A private CLI configuration that turns off the message of the day and analytics.
  await writeJson(path.join(directory, 'configstore/firebase-tools.json'), {
    motd: {fetched: Date.now()},
    usage: false,
  });
  await copyFile('firestore.rules', path.join(directory, 'firestore.rules'));
  await buildFunctions(
    functionsEntryPath,
    path.join(directory, 'functions'),
    isWatching,
  );
  return directory;
}
