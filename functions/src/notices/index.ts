import type {noticesCommands} from '../../../domain/notices/commands';
import type {ServerArea} from '../core/area';
import {markNoticesRead} from './markNoticesRead';

export const noticesArea: ServerArea<typeof noticesCommands> = {
  handlers: {markNoticesRead},
};
