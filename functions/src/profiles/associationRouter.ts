import {Router} from 'express';
import {APP_ID} from '../../../domain/deployment';
import {LINK_PREFIXES} from '../../../domain/links';
import type {ServerDependencies} from '../core/context';

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export function createAssociationRouter({config}: ServerDependencies): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      const components = Object.values(LINK_PREFIXES).map(prefix => ({
        '/': `/${prefix}/*`,
      }));
      response.json({
        applinks: {
          details: [{appIDs: [`${config.appleTeamId}.${APP_ID}`], components}],
        },
      });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: [config.androidCertificateSha256],
          },
        },
      ]);
    });
}
