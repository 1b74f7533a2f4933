import {toViewer} from '../../../domain/accounts/access';
import {ageOn} from '../../../domain/age';
import {resolveApplication} from '../../../domain/announcements/stateMachine';
import type {
  Applicant,
  ApplicationItem,
} from '../../../domain/announcements/types';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {getAccountRef} from '../accounts/store';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {readVisibleProfiles} from '../profiles/visibility';
import {requireOwnAnnouncement} from './access';
import {getAnnouncementRef, getApplications} from './store';

export async function listMyApplications(
  {db, caller}: CallerContext,
  {cursor}: ParsedInput<'listMyApplications'>,
): Promise<Page<ApplicationItem>> {
  const page = await readPage(
    getApplications(db).where('playerId', '==', caller.id),
    {orderBy: 'updatedAt', direction: 'desc', cursor},
  );
  const [clubs, announcements] = await Promise.all([
    readVisibleProfiles(
      db,
      toViewer(caller),
      page.items.map(({clubId}) => clubId),
    ),
    readDocuments(
      db,
      page.items.map(({announcementId}) =>
        getAnnouncementRef(db, announcementId),
      ),
    ),
  ]);
  const items = page.items.flatMap((application, index) => {
    const club = clubs.get(application.clubId);
    const announcement = announcements[index];
    if (!club || !announcement) {
      return [];
    }
    return {
      application: resolveApplication(application, announcement),
      club: toProfileSummary(club),
      position: announcement.position,
      city: announcement.city,
    };
  });
  return {items, nextCursor: page.nextCursor};
}

export async function listApplicants(
  {db, caller, now}: CallerContext,
  {announcementId, state, cursor}: ParsedInput<'listApplicants'>,
): Promise<Page<Applicant>> {
  const announcement = requireOwnAnnouncement(
    await readDocument(db, getAnnouncementRef(db, announcementId)),
    caller.id,
  );
  const query = getApplications(db).where(
    'announcementId',
    '==',
    announcementId,
  );
  const page = await readPage(
    state ? query.where('state', '==', state) : query,
    {orderBy: 'submittedAt', direction: 'desc', cursor},
  );
  const playerIds = page.items.map(({playerId}) => playerId);
  const [profiles, accounts] = await Promise.all([
    readVisibleProfiles(db, toViewer(caller), playerIds),
    readDocuments(
      db,
      playerIds.map(id => getAccountRef(db, id)),
    ),
  ]);
  const items = page.items.flatMap((application, index) => {
    const profile = profiles.get(application.playerId);
    const account = accounts[index];
    if (!profile || !account) {
      return [];
    }
    return {
      application: resolveApplication(application, announcement),
      profile: toProfileSummary(profile),
      age: ageOn(account.birthDate, new Date(now)),
      foot: profile.foot,
      heightCm: profile.heightCm,
      playStyle: profile.playStyle,
    };
  });
  return {items, nextCursor: page.nextCursor};
}
