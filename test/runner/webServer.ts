import {once} from 'node:events';
import path from 'node:path';
import express from 'express';
import {HOST} from '../../dev/environment';
import {createDevPageApp} from '../../dev/launcher/devPage';

/** Serves the dev page with a production bundle, which loads faster than Metro's debug bundle. */
export async function startWebServer(stack, {hasBundle}) {
  const bundlePath = path.join(stack.dataDirectory, 'bundle.js');
  if (hasBundle) {
    const {buildWebBundle} = await import('../../dev/launcher/metro');
    await buildWebBundle(bundlePath);
  }
  const server = createDevPageApp(stack, '/bundle.js')
    .get('/bundle.js', (_request, response) =>
      response.sendFile(bundlePath, {dotfiles: 'allow'}),
    )
    .use('/assets/src/assets', express.static('src/assets'))
    .listen(stack.ports.app, HOST);
  await once(server, 'listening');
}
