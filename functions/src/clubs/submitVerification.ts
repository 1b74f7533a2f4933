import {isDeepStrictEqual} from 'node:util';
import {createVerificationRequest} from '../../../domain/clubs/verification';
import type {ParsedInput} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {
  attachUpload,
  readAttachableUpload,
  releaseUpload,
} from '../media/attachments';
import {readClubAndRequest, writeClub} from './clubStore';
import {getVerificationRequestRef} from './store';

export async function submitVerification(
  context: CallerContext,
  {docUrls}: ParsedInput<'submitVerification'>,
): Promise<void> {
  const {db, callerId, now} = context;
  await db.runTransaction(async transaction => {
    const {club, request: previous} = await readClubAndRequest(
      db,
      transaction,
      callerId,
    );
    if (club.verification === 'verified') {
      throw new Refusal('clubAlreadyVerified');
    }
    if (previous?.state === 'pending') {
      if (isDeepStrictEqual(previous.docUrls, docUrls)) {
        return;
      }
      throw new Refusal('verificationAlreadyPending');
    }
    const uploads = await Promise.all(
      docUrls.map(url =>
        readAttachableUpload(context, transaction, {
          url,
          kind: 'document',
          usage: {type: 'verificationDocument'},
        }),
      ),
    );
    uploads.forEach(upload => attachUpload(context, transaction, upload));
    previous?.docUrls
      .filter(url => !docUrls.includes(url))
      .forEach(url => releaseUpload(context, transaction, url));
    transaction.set(
      getVerificationRequestRef(db, callerId),
      createVerificationRequest(callerId, docUrls, now),
    );
    writeClub(db, transaction, {...club, verification: 'pending'});
  });
}
