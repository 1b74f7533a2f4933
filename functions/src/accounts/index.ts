import type {accountsCommands} from '../../../domain/accounts/commands';
import type {ServerArea} from '../core/area';
import {abandonedSignUpJob} from './abandonedSignUps';
import {processEighteenthBirthdays} from './birthdays';
import {deleteExpiredChallenges} from './challenges';
import {resendConsentLink} from './consent';
import {createConsentRouter} from './consentRouter';
import {guardianMailJob} from './guardianMail';
import {checkBirthDate, registerAccount} from './registration';
import {redeemSignInCode, requestSignInCode} from './signIn';

export const accountsArea: ServerArea<typeof accountsCommands> = {
  handlers: {
    requestSignInCode,
    redeemSignInCode,
    checkBirthDate,
    registerAccount,
    resendConsentLink,
  },
  jobs: [guardianMailJob, abandonedSignUpJob],
  sweepTasks: [processEighteenthBirthdays, deleteExpiredChallenges],
  createRouter: createConsentRouter,
};
