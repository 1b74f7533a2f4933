import type {Express} from 'express';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {REGION} from '../../domain/deployment';
import {
  createContext,
  type Context,
  type ServerDependencies,
} from './core/context';
import {runJob} from './core/jobs';
import {createApiFunction} from './runtime/callable';
import {jobDefinitions, runSweep} from './runtime/sweep';
import {runTriggers, TRIGGER_COLLECTIONS} from './runtime/triggers';
import {createWebApp} from './runtime/webApp';

export type ServerFunctions = Record<
  'api' | 'web' | 'sweep' | 'jobs' | 'triggers',
  unknown
>;

/**
 * Declares the Cloud Functions. `createDependencies` runs at the first request,
 * because secrets have no value while a deployment loads this module.
 */
export function createFunctions(
  createDependencies: () => ServerDependencies,
  secrets: string[] = [],
): ServerFunctions {
  let dependencies: ServerDependencies | undefined;
  let webApp: Express | undefined;
  const getDependencies = (): ServerDependencies =>
    (dependencies ??= createDependencies());
  const getContext = (): Context => createContext(getDependencies());

  const options = {region: REGION, secrets, memory: '512MiB'} as const;
  const backgroundOptions = {...options, timeoutSeconds: 540};

  const createTrigger = (collection: string): unknown =>
    onDocumentWritten(
      {...backgroundOptions, document: `${collection}/{id}`, retry: true},
      ({data}) =>
        data &&
        runTriggers(getContext(), collection, {
          documentId: data.after.id,
          before: data.before.data(),
          after: data.after.data(),
        }),
    );

  return {
    api: createApiFunction(options, getDependencies),
    // An upload is held in memory several times over while it is checked and rewritten.
    web: onRequest(
      {...options, memory: '2GiB', concurrency: 8, timeoutSeconds: 120},
      (request, response) => {
        webApp ??= createWebApp(getDependencies());
        webApp(request, response);
      },
    ),
    sweep: onSchedule({...backgroundOptions, schedule: '* * * * *'}, () =>
      runSweep(getContext()),
    ),
    jobs: onDocumentCreated(
      {...backgroundOptions, document: 'jobs/{id}', retry: true},
      ({params}) => runJob(getContext(), jobDefinitions, params.id),
    ),
    triggers: Object.fromEntries(
      TRIGGER_COLLECTIONS.map(name => [name, createTrigger(name)]),
    ),
  };
}
