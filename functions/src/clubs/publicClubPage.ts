import type {Router} from 'express';
import type {AnnouncementItem} from '../../../domain/announcements/types';
import type {RosterMember} from '../../../domain/clubs/types';
import type {Language} from '../../../domain/language';
import {getLinkPath} from '../../../domain/links';
import {PROFILE_LABELS} from '../../../domain/profiles/labels';
import type {Profile} from '../../../domain/profiles/types';
import {VISITOR} from '../../../domain/visibility';
import {readClubAnnouncements} from '../announcements/listAnnouncements';
import type {Context, ServerDependencies} from '../core/context';
import {createPublicPageRouter} from '../profiles/publicPage';
import {html, type Html} from '../web/html';
import {readRoster} from './listRoster';

const HEADINGS = {
  tr: {announcements: 'Açık ilanlar', roster: 'Kadro'},
  en: {announcements: 'Open positions', roster: 'Roster'},
};

function renderAnnouncement(
  {announcement}: AnnouncementItem,
  language: Language,
): Html {
  return html`<article class="card">
    <b>${PROFILE_LABELS[language].positions[announcement.position]}</b>
    <span class="muted">· ${announcement.city}</span>
    <div class="text">${announcement.description}</div>
  </article>`;
}

function renderMember(
  {config}: Context,
  {profile}: RosterMember,
  language: Language,
): Html {
  const [mainPosition] = profile.positions;
  const url = `${config.publicUrl}/${getLinkPath('profile', profile.userId)}`;
  const positionName =
    mainPosition && PROFILE_LABELS[language].positions[mainPosition];
  return html`<li>
    <a href="${url}">${profile.displayName}</a>
    <span class="muted">${positionName}</span>
  </li>`;
}

async function renderSections(
  context: Context,
  {userId: clubId}: Profile,
  language: Language,
): Promise<Html> {
  const [{items}, roster] = await Promise.all([
    readClubAnnouncements(context.db, VISITOR, {clubId, state: 'open'}),
    readRoster(context.db, VISITOR, clubId),
  ]);
  const announcementSection = html`<h2>${HEADINGS[language].announcements}</h2>
    ${items.map(item => renderAnnouncement(item, language))}`;
  const rosterSection = html`<h2>${HEADINGS[language].roster}</h2>
    <ul class="card">
      ${roster.map(member => renderMember(context, member, language))}
    </ul>`;
  return html`${items.length > 0 && announcementSection}
  ${roster.length > 0 && rosterSection}`;
}

export function createClubPageRouter(dependencies: ServerDependencies): Router {
  return createPublicPageRouter(dependencies, {kind: 'club', renderSections});
}
