import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  query,
} from 'firebase/firestore';
import {
  MAX_CAREER_ENTRIES,
  requireFreeSlot,
  sortCareerRows,
  type CareerDetails,
  type CareerRow,
} from '../../../domain/profiles/career';
import {sendOwnerWrite} from '../core/ownerWrite';
import {sendRequest} from '../core/request';
import type {OutboxContext, OutboxOperation} from '../offline/outboxTypes';
import {getCareerResource} from './resources';

export interface CareerChange {
  id: string;
  /** Null deletes the entry. */
  details: CareerDetails | null;
}

/** Returns `rows` as they are after `change`. Only the server can confirm a newly linked club. */
export function applyCareerChange(
  rows: CareerRow[],
  userId: string,
  {id, details}: CareerChange,
): CareerRow[] {
  const otherRows = rows.filter(row => row.id !== id);
  if (!details) {
    return otherRows;
  }
  const isConfirmed = rows.some(
    row => row.isConfirmed && row.clubId === details.clubId,
  );
  return sortCareerRows([...otherRows, {...details, id, userId, isConfirmed}]);
}

/** The slot is chosen when the change is sent, so that it overwrites no row from another device. */
async function writeCareerChange(
  {platform, userId}: OutboxContext,
  {id, details}: CareerChange,
): Promise<void> {
  const career = collection(platform.firebase.db, 'profiles', userId, 'career');
  const {docs} = await sendRequest(platform, () =>
    getDocsFromServer(query(career, limit(MAX_CAREER_ENTRIES))),
  );
  const existingRef = docs.find(document => document.get('id') === id)?.ref;
  if (details) {
    const reference =
      existingRef ??
      doc(career, requireFreeSlot(docs.map(document => document.id)));
    await sendOwnerWrite(platform, transaction =>
      transaction.set(reference, {...details, id, userId}),
    );
  } else if (existingRef) {
    await sendOwnerWrite(platform, transaction =>
      transaction.delete(existingRef),
    );
  }
}

export const careerOperation: OutboxOperation<CareerChange> = {
  kind: 'careerEntry',
  async send(context, change) {
    const {queryClient, userId} = context;
    await writeCareerChange(context, change);
    const queryKey = getCareerResource(userId).key;
    queryClient.setQueryData<CareerRow[]>(
      queryKey,
      rows => rows && applyCareerChange(rows, userId, change),
    );
    void queryClient.invalidateQueries({queryKey});
  },
};
