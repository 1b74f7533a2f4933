import path from 'node:path';
import type {ServerConfig} from '../../functions/src/core/config';
import {getFunctionUrl, getPorts, HOST, type Ports} from '../environment';

/** One set of local servers and the directory of its stored data. */
export interface Stack {
  portOffset: number;
  ports: Ports;
  dataDirectory: string;
}

export function createStack(portOffset: number, dataDirectory: string): Stack {
  return {
    portOffset,
    ports: getPorts(portOffset),
    dataDirectory: path.resolve(dataDirectory),
  };
}

export function readStack(): Stack {
  const {VERKAC_PORT_OFFSET = '0', VERKAC_DATA_DIRECTORY = '.dev'} =
    process.env;
  return createStack(Number(VERKAC_PORT_OFFSET), VERKAC_DATA_DIRECTORY);
}

/** The variables that point a process, and the Admin SDK in it, at `stack`. */
export function toEnvironment({
  portOffset,
  ports,
  dataDirectory,
}: Stack): Record<string, string> {
  return {
    VERKAC_PORT_OFFSET: String(portOffset),
    VERKAC_DATA_DIRECTORY: dataDirectory,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function createLocalConfig({ports}: Stack): ServerConfig {
  return {
    publicUrl: getFunctionUrl(ports, 'web'),
    signingSecret: 'local-signing-secret',
    operatorName: 'Örnek İşletmeci Ltd. Şti.',
    operatorAddress: 'Örnek Mah. Saha Sk. 1, İstanbul',
    operatorEmail: 'destek@verkac.example',
    appleTeamId: 'EXAMPLE123',
    androidCertificateSha256: Array(32).fill('00').join(':'),
    trustedProxyCount: 1,
  };
}
