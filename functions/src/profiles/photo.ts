import type {ParsedInput} from '../../../domain/commands';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {
  attachUpload,
  readAttachableUpload,
  releaseUpload,
} from '../media/attachments';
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
    if (photoUrl === previousUrl) {
      return;
    }
    if (photoUrl !== null) {
      const upload = await readAttachableUpload(context, transaction, {
        url: photoUrl,
        kind: 'photo',
        usage: {type: 'profilePhoto'},
      });
      attachUpload(context, transaction, upload);
    }
    releaseUpload(context, transaction, previousUrl);
    transaction.update(profileRef, {photoUrl});
  });
}
