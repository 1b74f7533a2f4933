import {connectAuthEmulator, type Auth} from 'firebase/auth';
import {connectFirestoreEmulator, type Firestore} from 'firebase/firestore';
import {connectFunctionsEmulator, type Functions} from 'firebase/functions';
import {HOST, PROJECT_ID, type Ports} from './environment';

export const FIREBASE_OPTIONS = {projectId: PROJECT_ID, apiKey: 'emulator'};

export function connectEmulators(
  clients: {auth: Auth; db: Firestore; functions: Functions},
  ports: Ports,
  host: string = HOST,
): void {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.db, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
