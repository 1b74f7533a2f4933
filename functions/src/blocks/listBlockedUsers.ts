import type {BlockedUser} from '../../../domain/blocks/types';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import type {CallerContext} from '../core/context';
import {readPage} from '../core/pagination';
import {readKnownProfiles} from './knownProfiles';
import {getBlocks} from './store';

export async function listBlockedUsers(
  context: CallerContext,
  {cursor}: ParsedInput<'listBlockedUsers'>,
): Promise<Page<BlockedUser>> {
  const {items: blocks, nextCursor} = await readPage(
    getBlocks(context.db).where('blockerId', '==', context.callerId),
    {orderBy: 'createdAt', direction: 'desc', cursor},
  );
  const profiles = await readKnownProfiles(
    context,
    blocks.map(({blockedId}) => blockedId),
  );
  const items = blocks.map(({blockedId, createdAt}) => ({
    userId: blockedId,
    profile: profiles.get(blockedId) ?? null,
    blockedAt: createdAt,
  }));
  return {items, nextCursor};
}
