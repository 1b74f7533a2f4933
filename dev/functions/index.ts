import './disableMetadataProbe';
import './extendKeepAlive';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createFunctions} from '../../functions/src/createFunctions';
import {PROJECT_ID} from '../environment';
import {createMailboxMailer} from '../server/mailbox';
import {createLocalMediaDependencies} from '../server/media';
import {createLocalConfig, readStack} from '../server/stack';

const app = initializeApp({projectId: PROJECT_ID});

export const {api, web, sweep, jobs, triggers} = createFunctions(() => {
  const stack = readStack();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createMailboxMailer(stack),
    media: createLocalMediaDependencies(stack),
    config: createLocalConfig(stack),
    getTime: Date.now,
  };
});
