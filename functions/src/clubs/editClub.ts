import {endsVerification} from '../../../domain/clubs/club';
import type {ParsedInput} from '../../../domain/commands';
import type {CallerContext} from '../core/context';
import {releaseUpload, replaceProfilePhoto} from '../media/attachments';
import {readClubAndRequest, writeClub} from './clubStore';
import {getVerificationRequestRef} from './store';

export async function editClub(
  context: CallerContext,
  details: ParsedInput<'editClub'>,
): Promise<void> {
  const {db, callerId} = context;
  await db.runTransaction(async transaction => {
    const {club, request} = await readClubAndRequest(db, transaction, callerId);
    const edited = {...club, ...details};
    if (endsVerification(club, details)) {
      edited.verification = 'none';
      transaction.delete(getVerificationRequestRef(db, callerId));
      request?.docUrls.forEach(url => releaseUpload(context, transaction, url));
    }
    writeClub(db, transaction, edited);
  });
}

export async function setClubLogo(
  context: CallerContext,
  {logoUrl}: ParsedInput<'setClubLogo'>,
): Promise<void> {
  const {db, callerId} = context;
  await db.runTransaction(async transaction => {
    const {club} = await readClubAndRequest(db, transaction, callerId);
    await replaceProfilePhoto(context, transaction, club.logoUrl, logoUrl);
    writeClub(db, transaction, {...club, logoUrl});
  });
}
