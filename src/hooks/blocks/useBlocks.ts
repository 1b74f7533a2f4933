import {useTranslation} from 'react-i18next';
import type {BlockedUser} from '../../../domain/blocks/types';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {
  getBlockedUsersResource,
  getBlockResource,
} from '../../services/blocks/resources';
import {useOptionalAccount} from '../accounts/useAccount';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
} from '../core/useResource';

export type BlockTarget = Pick<ProfileSummary, 'userId' | 'displayName'>;

/** The empty prefix matches every query: a block can change any list. */
const ALL_QUERY_KEYS = [[]];

export function useBlockedUsers(): PagedResourceState<BlockedUser> {
  return usePagedResource(getBlockedUsersResource());
}

/** Whether the signed-in user has blocked `userId`. False until that is known. */
export function useHasBlocked(userId: string | null): boolean {
  const account = useOptionalAccount();
  const resource =
    userId !== null && account?.accountState === 'active'
      ? getBlockResource(account.id, userId)
      : null;
  return Boolean(useResource(resource).data);
}

/** Returns a function that asks for confirmation, then blocks or unblocks. */
export function useBlockAction(
  action: 'block' | 'unblock',
): (target: BlockTarget) => Promise<void> {
  const {t} = useTranslation();
  const {requestConfirmation, showRefusal, showToast} = useFeedback();
  const {run} = useCommand(`${action}User`, {
    invalidates: ALL_QUERY_KEYS,
    onSuccess: () => showToast(t(`blocks.done.${action}`)),
    onRefusal: showRefusal,
  });
  return async ({userId, displayName: name}) => {
    const isConfirmed = await requestConfirmation({
      title: t(`blocks.confirm.${action}.title`, {name}),
      message: t(`blocks.confirm.${action}.message`, {name}),
      confirmLabel: t(`blocks.${action}`),
      isDestructive: action === 'block',
    });
    if (isConfirmed) {
      run({userId});
    }
  };
}
