import type {Firestore, Query} from 'firebase-admin/firestore';
import type {CommandResult, ParsedInput} from '../../../domain/commands';
import {PAGE_SIZE} from '../../../domain/limits';
import type {AuditEntry} from '../../../domain/moderation/types';
import {searchKey} from '../../../domain/text';
import type {CallerContext} from '../core/context';
import {readPage} from '../core/pagination';
import {getAuditLog, getSanctions} from './store';
import {readDecisionViews} from './views';

type Input = ParsedInput<'listModerationDecisions'>;

/** Entries hold no names, so a search by name filters pages of this size. */
const SEARCH_PAGE_SIZE = 200;

function buildDecisionQuery(
  db: Firestore,
  {filter, subjectId}: Input,
): Query<AuditEntry> {
  const query =
    filter === 'all'
      ? getAuditLog(db)
      : getSanctions(db).where('action', '==', filter);
  return subjectId ? query.where('subjectId', '==', subjectId) : query;
}

export async function listModerationDecisions(
  {db, callerId}: CallerContext,
  input: Input,
): Promise<CommandResult<'listModerationDecisions'>> {
  const nameKey = searchKey(input.subjectName);
  const page = await readPage(buildDecisionQuery(db, input), {
    orderBy: 'createdAt',
    direction: 'desc',
    cursor: input.cursor,
    pageSize: nameKey ? SEARCH_PAGE_SIZE : PAGE_SIZE,
  });
  const decisions = await readDecisionViews(
    db,
    page.items.filter(({subjectId}) => subjectId !== callerId),
  );
  return {
    items: decisions.filter(({subject}) =>
      searchKey(subject?.displayName ?? '').includes(nameKey),
    ),
    nextCursor: page.nextCursor,
  };
}
