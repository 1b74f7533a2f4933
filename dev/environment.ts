import {REGION} from '../domain/deployment';

/** The "demo-" prefix keeps the Firebase CLI from contacting any real project. */
export const PROJECT_ID = 'demo-verkac';
export const HOST = '127.0.0.1';

/** Metro's default port, which a phone's debug build expects. */
export const DEFAULT_APP_PORT = 8081;

const PORT_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'firestoreWebSocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** Returns nine consecutive ports that start at 8081 + `offset`. */
export function getPorts(offset: number): Ports {
  return Object.fromEntries(
    PORT_NAMES.map((name, index) => [name, DEFAULT_APP_PORT + offset + index]),
  ) as Ports;
}

export function getAppUrl(ports: Ports): string {
  return `http://${HOST}:${ports.app}`;
}

export function getFunctionUrl(
  ports: Ports,
  name: string,
  host: string = HOST,
): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`;
}
