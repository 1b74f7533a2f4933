import type {IncomingMessage, ServerResponse} from 'node:http';
import {loadConfig, mergeConfig, runBuild, runServer} from 'metro';
import {WebSocketServer} from 'ws';
import {HOST} from '../environment';
import type {Stack} from '../server/stack';
import {createDevPageApp} from './devPage';

type MetroConfig = Awaited<ReturnType<typeof loadConfig>>;
type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

export const WEB_BUNDLE_PATH = '/dev/web/main.bundle?platform=web&dev=true';

/** Adds the web platform, whose only mapping is the renderer. */
async function loadWebConfig(port?: number): Promise<MetroConfig> {
  const config = await loadConfig({port});
  return mergeConfig(config, {
    // With one worker Metro compiles in this process, which delays the emulators and the seeding.
    maxWorkers: Math.max(2, config.maxWorkers),
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
    resolver: {
      platforms: ['android', 'ios', 'web'],
      resolveRequest: (context, name, platform) =>
        platform === 'web'
          ? context.resolveRequest(
              {
                ...context,
                preferNativePlatform: false,
                mainFields: ['browser', 'module', 'main'],
              },
              name === 'react-native' ? 'react-native-web' : name,
              platform,
            )
          : context.resolveRequest(context, name, platform),
    },
  });
}

/** Serves the browser's and the phones' debug bundles, and the dev page. */
export async function startMetro(stack: Stack): Promise<void> {
  const serveDevPage = createDevPageApp(stack, WEB_BUNDLE_PATH) as Middleware;
  const config = mergeConfig(await loadWebConfig(stack.ports.app), {
    server: {
      enhanceMiddleware:
        (serveBundle): Middleware =>
        (request, response, next) =>
          serveDevPage(request, response, () =>
            (serveBundle as Middleware)(request, response, next),
          ),
    },
  });
  await runServer(config, {
    host: HOST,
    websocketEndpoints: {'/message': new WebSocketServer({noServer: true})},
  });
}

export async function buildWebBundle(outputPath: string): Promise<void> {
  await runBuild(await loadWebConfig(), {
    entry: 'dev/web/main.tsx',
    platform: 'web',
    dev: false,
    minify: false,
    out: outputPath,
  });
}
