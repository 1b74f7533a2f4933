import {toUnorderedPairId} from '../../../../domain/schemas';
import {readDocument} from '../../core/firestore';
import {getConversationRef} from '../../messages/store';
import {getProfileRef, readCareerEntries} from '../../profiles/store';
import {canViewAuthors} from './authorAccess';
import type {TargetLoader} from './types';

/** Also loads a club, whose name, logo and text are in its profile. */
export const loadProfile: TargetLoader = async (
  context,
  transaction,
  userId,
) => {
  const reference = getProfileRef(context.db, userId);
  const profile = await readDocument(transaction, reference);
  if (!profile || profile.accountState === 'deleted') {
    return null;
  }
  const careerEntries = await readCareerEntries(context.db, userId);
  const clubNames = new Set(careerEntries.map(({clubName}) => clubName));
  return {
    content: {
      authorId: userId,
      text: [profile.displayName, profile.bio, ...clubNames]
        .filter(Boolean)
        .join('\n'),
      media: profile.photoUrl ? {kind: 'photo', url: profile.photoUrl} : null,
      createdAt: null,
    },
    isHidden: profile.hidden,
    async checkCallerAccess() {
      // A chat that a block has frozen still shows the blocker's name.
      const chatRef = getConversationRef(
        context.db,
        toUnorderedPairId(userId, context.callerId),
      );
      const hasDirectChat =
        (await readDocument(transaction, chatRef)) !== undefined;
      return (
        (hasDirectChat && profile.accountState === 'active') ||
        canViewAuthors(context, transaction, [userId])
      );
    },
    writeHidden: hidden => transaction.update(reference, {hidden}),
  };
};
