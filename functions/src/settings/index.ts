import {Router} from 'express';
import type {settingsCommands} from '../../../domain/settings/commands';
import type {ServerArea} from '../core/area';
import {deleteAccount, deleteUnconsentedAccounts} from './deleteAccount';
import {createDeletionRouter} from './deletionRouter';
import {erasureJob, logOverdueErasure} from './erasure';
import {exportPersonalData} from './exportPersonalData';
import {createGuardianRouter} from './guardianRouter';
import {createLegalRouter} from './legalRouter';
import {getOperator} from './operator';

export const settingsArea: ServerArea<typeof settingsCommands> = {
  handlers: {getOperator, exportPersonalData, deleteAccount},
  jobs: [erasureJob],
  sweepTasks: [deleteUnconsentedAccounts, logOverdueErasure],
  createRouter: dependencies =>
    Router().use(
      createLegalRouter(dependencies),
      createDeletionRouter(dependencies),
      createGuardianRouter(dependencies),
    ),
};
