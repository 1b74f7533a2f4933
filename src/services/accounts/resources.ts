import type {Account} from '../../../domain/accounts/types';
import type {Profile} from '../../../domain/profiles/types';
import {
  createDocumentResource,
  MIRRORED,
  type LiveResource,
} from '../core/resources';

export function getAccountResource(
  userId: string,
): LiveResource<Account | null> {
  return createDocumentResource(['users', userId], MIRRORED);
}

export function getProfileResource(
  userId: string,
): LiveResource<Profile | null> {
  return createDocumentResource(['profiles', userId], MIRRORED);
}
