import {deleteApp, initializeApp} from 'firebase/app';
import {initializeAuth, signInWithCustomToken} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions, httpsCallable} from 'firebase/functions';
import {connectEmulators, FIREBASE_OPTIONS} from '../../dev/connectEmulators';
import {generateId} from '../../dev/server/localServer';
import {REGION} from '../../domain/deployment';
import {Refusal} from '../../domain/refusal';

/**
 * The client SDK on the shared project, where `call` goes through the real
 * callable and the Functions emulator runs the triggers. `server` is a LocalServer.
 */
export async function createSdkClient(server, userId) {
  const app = initializeApp(FIREBASE_OPTIONS, generateId());
  const clients = {
    auth: initializeAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
  connectEmulators(clients, server.stack.ports);
  if (userId) {
    await signInWithCustomToken(
      clients.auth,
      await server.auth.createCustomToken(userId),
    );
  }
  const api = httpsCallable(clients.functions, 'api', {timeout: 120_000});
  return {
    ...clients,
    call: (name, input) =>
      api({name, input}).then(
        ({data}) => data,
        error =>
          Promise.reject(
            error.details ? Refusal.fromData(error.details) : error,
          ),
      ),
    close: () => deleteApp(app),
  };
}
