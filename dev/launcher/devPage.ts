import {readFile} from 'node:fs/promises';
import express, {type Express} from 'express';
import {SAMPLE_ACCOUNTS} from '../samples/accounts';
import {createBlobRouter} from '../server/blobRouter';
import {readMailbox} from '../server/mailbox';
import type {Stack} from '../server/stack';

/** Serves the dev page at every app path, and the data of its side panel. */
export function createDevPageApp(stack: Stack, bundlePath: string): Express {
  return express()
    .get('/status', (_request, response) => {
      response.type('text').send('packager-status:running');
    })
    .get('/dev/mailbox', async (_request, response) => {
      response.json(await readMailbox(stack));
    })
    .get('/dev/accounts', (_request, response) => {
      response.json(Object.values(SAMPLE_ACCOUNTS));
    })
    .use(createBlobRouter(stack))
    .use(async (request, response, next) => {
      if (
        request.path !== '/' &&
        !request.headers.accept?.includes('text/html')
      ) {
        return next();
      }
      const page = await readFile('dev/web/page.html', 'utf8');
      response.type('html').send(page.replace('%BUNDLE_PATH%', bundlePath));
    });
}
