import {toViewer} from '../../../domain/accounts/access';
import type {Match} from '../../../domain/matches/types';
import {
  NOTICE_KINDS,
  type Notice,
  type NoticeKind,
} from '../../../domain/notices/types';
import type {Profile} from '../../../domain/profiles/types';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {readAccessibleOrganisers} from '../matches/access';
import {getMatchRef} from '../matches/store';
import {readVisibleProfiles} from '../profiles/visibility';

export interface ResolvedNotice {
  notice: Notice;
  actor: Profile | null;
  match: Match | null;
}

/** These end something that the recipient relies on, so they are shown even without their actor. */
export const TERMINATION_KINDS: NoticeKind[] = [
  'matchCancelled',
  'matchPaused',
  'playerRemoved',
  'playerWithdrew',
  'responseDeclined',
  'applicationRejected',
];

function isMatchNotice({kind}: Notice): boolean {
  return NOTICE_KINDS[kind].targetType === 'match';
}

/**
 * A player who has lost access still learns which match they are out of,
 * unless that would say where a minor will be.
 */
function canNameInaccessibleMatch({kind}: Notice, match: Match): boolean {
  return (
    TERMINATION_KINDS.includes(kind) &&
    (match.state === 'cancelled' ||
      (match.isPaused && kind === 'matchPaused') ||
      !match.isCreatorMinor)
  );
}

async function readTargetMatches(
  {db}: CallerContext,
  notices: Notice[],
): Promise<Match[]> {
  const matchIds = new Set(
    notices.filter(isMatchNotice).map(({targetId}) => targetId),
  );
  const matches = await readDocuments(
    db,
    [...matchIds].map(id => getMatchRef(db, id)),
  );
  return matches.filter(match => match !== undefined);
}

/**
 * Looks up the actors and matches of the caller's `notices` as the caller may
 * see them now. Omits notices whose actor is blocked, hidden or deleted.
 */
export async function resolveNotices(
  context: CallerContext,
  notices: Notice[],
): Promise<ResolvedNotice[]> {
  const [actors, matches] = await Promise.all([
    readVisibleProfiles(
      context.db,
      toViewer(context.caller),
      notices.flatMap(({actorId}) => actorId ?? []),
    ),
    readTargetMatches(context, notices),
  ]);
  const organisers = await readAccessibleOrganisers(
    context,
    matches.map(({creatorId}) => creatorId),
  );

  const findMatch = (notice: Notice): Match | null => {
    const match =
      isMatchNotice(notice) && matches.find(({id}) => id === notice.targetId);
    return match &&
      ((!match.hidden && organisers.has(match.creatorId)) ||
        canNameInaccessibleMatch(notice, match))
      ? match
      : null;
  };

  return notices
    .filter(
      ({actorId, kind}) =>
        actorId === null ||
        actors.has(actorId) ||
        TERMINATION_KINDS.includes(kind),
    )
    .map(notice => ({
      notice,
      actor:
        notice.actorId === null ? null : (actors.get(notice.actorId) ?? null),
      match: findMatch(notice),
    }));
}
