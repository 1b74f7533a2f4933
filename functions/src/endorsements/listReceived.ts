import {toViewer} from '../../../domain/accounts/access';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import type {ReceivedEndorsement} from '../../../domain/endorsements/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {CallerContext} from '../core/context';
import {readPage} from '../core/pagination';
import {readVisibleProfiles} from '../profiles/visibility';
import {getEndorsements} from './store';

export async function listReceivedEndorsements(
  {db, caller}: CallerContext,
  {cursor}: ParsedInput<'listReceivedEndorsements'>,
): Promise<Page<ReceivedEndorsement>> {
  const page = await readPage(getEndorsements(db, caller.id), {
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
  });
  const endorsers = await readVisibleProfiles(
    db,
    toViewer(caller),
    page.items.map(({fromId}) => fromId),
  );
  const items = page.items.flatMap(
    ({fromId, attributes, weight, voided, createdAt}) => {
      const endorser = endorsers.get(fromId);
      return endorser
        ? {
            endorser: toProfileSummary(endorser),
            attributes,
            weight,
            voided,
            createdAt,
          }
        : [];
    },
  );
  return {items, nextCursor: page.nextCursor};
}
