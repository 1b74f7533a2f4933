import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {readServerConfig, readSetting} from './core/config';
import {createFunctions} from './createFunctions';
import {createSmtpMailer} from './mail/smtpMailer';
import {createMediaDependencies, MEDIA_SECRETS} from './media/dependencies';

const app = initializeApp();

export const {api, web, sweep, jobs, triggers} = createFunctions(
  () => ({
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(readSetting('SMTP_URL'), readSetting('MAIL_FROM')),
    media: createMediaDependencies(),
    config: readServerConfig(),
    getTime: Date.now,
  }),
  ['SIGNING_SECRET', 'SMTP_URL', ...MEDIA_SECRETS],
);
