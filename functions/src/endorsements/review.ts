import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import type {EndorsementReview} from '../../../domain/endorsements/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readEncryptedPage} from '../core/encryptedPagination';
import {readDocuments, readQuery} from '../core/firestore';
import {writeAuditEntry} from '../moderation/auditLog';
import {writeNotice} from '../notices/writeNotice';
import {getProfileRef} from '../profiles/store';
import {
  getEndorsementRef,
  getQueuedEndorsements,
  getRecordRef,
  getRecords,
  readPairDocuments,
  writeEndorsement,
} from './store';

/** Lists voided endorsements, oldest first. A record's id holds the endorser's, so the cursor is encrypted. */
export async function listEndorsementReviews(
  {db, config}: CallerContext,
  {cursor}: ParsedInput<'listEndorsementReviews'>,
): Promise<Page<EndorsementReview>> {
  const page = await readEncryptedPage(config, getQueuedEndorsements(db), {
    orderBy: 'endorsedAt',
    cursor,
  });
  const [endorsements, players] = await Promise.all([
    readDocuments(
      db,
      page.items.map(record => getEndorsementRef(db, record)),
    ),
    readDocuments(
      db,
      page.items.map(({toId}) => getProfileRef(db, toId)),
    ),
  ]);
  const items = page.items.flatMap(({voidReason, accountAgeDays}, index) => {
    const endorsement = endorsements[index];
    const player = players[index];
    if (!endorsement || !player || !voidReason) {
      return [];
    }
    const {id, attributes, weight, createdAt} = endorsement;
    return {
      id,
      attributes,
      weight,
      createdAt,
      voidReason,
      accountAgeDays,
      player: toProfileSummary(player),
    };
  });
  return {items, nextCursor: page.nextCursor};
}

export async function reviewEndorsement(
  context: CallerContext,
  {endorsementId, decision}: ParsedInput<'reviewEndorsement'>,
): Promise<void> {
  const {db, callerId} = context;
  const [record] = await readQuery(
    getRecords(db).where('endorsementId', '==', endorsementId).limit(1),
  );
  if (!record) {
    throw new Refusal('endorsementAlreadyReviewed');
  }
  const {fromId, toId} = record;
  if (callerId === fromId || callerId === toId) {
    throw new Refusal('endorsementReviewIsOwn');
  }
  const recordRef = getRecordRef(db, record);

  await db.runTransaction(async transaction => {
    const documents = await readPairDocuments(db, transaction, record);
    const {endorsement} = documents;
    if (endorsement?.id !== endorsementId || !endorsement.voided) {
      throw new Refusal('endorsementAlreadyReviewed');
    }
    if (decision === 'release') {
      writeEndorsement(db, transaction, documents, {
        ...endorsement,
        voided: false,
      });
      transaction.update(recordRef, {isQueued: false, voidReason: null});
      writeNotice(context, transaction, {
        recipientId: toId,
        kind: 'endorsementReceived',
        actorId: fromId,
        targetId: toId,
      });
    } else {
      writeEndorsement(db, transaction, documents, undefined);
      transaction.update(recordRef, {
        isQueued: false,
        voidReason: 'previouslyDiscarded',
      });
    }
    writeAuditEntry(context, transaction, {
      action: `${decision}Endorsement`,
      subjectId: toId,
    });
  });
}
