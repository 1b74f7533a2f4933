import type {Block, BlockedUser} from '../../../domain/blocks/types';
import {toPairId} from '../../../domain/schemas';
import {
  createDocumentResource,
  createPagedCommandResource,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getBlockResource(
  blockerId: string,
  blockedId: string,
): Resource<Block | null> {
  return createDocumentResource(['blocks', toPairId(blockerId, blockedId)]);
}

export function getBlockedUsersResource(): PagedResource<BlockedUser> {
  return createPagedCommandResource('listBlockedUsers', {});
}
