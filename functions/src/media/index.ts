import type {mediaCommands} from '../../../domain/media/commands';
import type {ServerArea} from '../core/area';
import {getSignedMediaUrl} from './access';
import {deleteUnusedUploads} from './cleanup';
import {createMediaRouter} from './mediaRouter';
import {getMediaTicket} from './tickets';

export const mediaArea: ServerArea<typeof mediaCommands> = {
  handlers: {getMediaTicket, getSignedMediaUrl},
  sweepTasks: [deleteUnusedUploads],
  createRouter: createMediaRouter,
};
