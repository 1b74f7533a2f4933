import {readDocument} from '../../core/firestore';
import {readAccessibleOrganisers} from '../../matches/access';
import {getMatchRef} from '../../matches/store';
import type {TargetLoader} from './types';

/** The content omits the pitch address, which only the organiser and approved players may read. */
export const loadMatch: TargetLoader = async (
  context,
  transaction,
  matchId,
) => {
  const reference = getMatchRef(context.db, matchId);
  const match = await readDocument(transaction, reference);
  if (!match) {
    return null;
  }
  const {creatorId, neighbourhood, district, city, note, createdAt} = match;
  return {
    content: {
      authorId: creatorId,
      text: `${neighbourhood}, ${district}, ${city}\n${note}`.trim(),
      media: null,
      createdAt,
    },
    isHidden: match.hidden,
    async checkCallerAccess() {
      const organisers = await readAccessibleOrganisers(context, [creatorId], {
        reader: transaction,
        ignoresOwnBlocks: true,
      });
      return organisers.has(creatorId);
    },
    writeHidden: hidden => transaction.update(reference, {hidden}),
  };
};
