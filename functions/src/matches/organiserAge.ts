import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/firestore';
import {getMatches} from './store';

/** Lists the coming matches of an organiser who has turned 18 to adults as well. */
export async function handleOrganiserBirthday(
  {db, now}: Context,
  {documentId, before, after}: DocumentEvent,
): Promise<void> {
  if (before?.isMinor === true && after?.isMinor === false) {
    await forEachDocument(
      getMatches(db)
        .where('creatorId', '==', documentId)
        .where('startsAt', '>', now)
        .orderBy('startsAt', 'desc'),
      ({ref}) => ref.update({isCreatorMinor: false}),
    );
  }
}
