import type {blocksCommands} from '../../../domain/blocks/commands';
import type {ServerArea} from '../core/area';
import {blockUser, unblockUser} from './blockUser';
import {listBlockedUsers} from './listBlockedUsers';

export const blocksArea: ServerArea<typeof blocksCommands> = {
  handlers: {blockUser, unblockUser, listBlockedUsers},
};
