import type {Account} from '../../../domain/accounts/types';
import type {Profile} from '../../../domain/profiles/types';
import {createDocumentResource, type LiveResource} from '../core/resources';

export function getAccountResource(
  userId: string,
): LiveResource<Account | null> {
  return createDocumentResource(['users', userId], {isMirrored: true});
}

export function getProfileResource(
  userId: string,
): LiveResource<Profile | null> {
  return createDocumentResource(['profiles', userId], {isMirrored: true});
}
