import type {ParsedInput} from '../../../domain/commands';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {replaceProfilePhoto} from '../media/attachments';
import {getProfileRef} from './store';

export function setProfilePhoto(
  context: CallerContext,
  {photoUrl}: ParsedInput<'setProfilePhoto'>,
): Promise<void> {
  const {db, callerId} = context;
  const profileRef = getProfileRef(db, callerId);
  return db.runTransaction(async transaction => {
    const previousUrl =
      (await readDocument(transaction, profileRef))?.photoUrl ?? null;
    await replaceProfilePhoto(context, transaction, previousUrl, photoUrl);
    transaction.update(profileRef, {photoUrl});
  });
}
