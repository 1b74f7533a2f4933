import {generateId} from '../../dev/server/localServer';
import {createClub, postAnnouncement} from './clubs';
import {postMatch} from './matches';
import {postComment, postShare} from './media';
import {openDirectChat, sendText} from './messages';

export const REPORTED_TEXT = 'You are useless. Stay at home.';
export const DECISION_REASON = 'Insults are not allowed.';

/** Each creates content with REPORTED_TEXT that `viewer` can see, and returns its id and document path. */
const TARGET_FACTORIES = {
  async profile(server, author) {
    const path = `profiles/${author.id}`;
    await server.db.doc(path).update({bio: REPORTED_TEXT});
    return [author.id, path];
  },
  club: (server, author) => TARGET_FACTORIES.profile(server, author),
  async share(server, author) {
    const {shareId} = await postShare(server, author, {text: REPORTED_TEXT});
    return [shareId, `shares/${shareId}`];
  },
  async comment(server, author, viewer) {
    const {shareId} = await postShare(server, viewer);
    const commentId = await postComment(author, shareId, REPORTED_TEXT);
    return [commentId, `comments/${commentId}`];
  },
  async message(_server, author, viewer) {
    const conversationId = await openDirectChat(author, viewer);
    const {id} = await sendText(author, conversationId, REPORTED_TEXT);
    return [
      `${conversationId}_${id}`,
      `conversations/${conversationId}/messages/${id}`,
    ];
  },
  async match(server, author) {
    const {matchId} = await postMatch(server, author, {note: REPORTED_TEXT});
    return [matchId, `matches/${matchId}`];
  },
  async announcement(_server, author) {
    const announcementId = await postAnnouncement(author, {
      description: REPORTED_TEXT,
    });
    return [announcementId, `announcements/${announcementId}`];
  },
};

/** Creates reportable content and, unless they are given, its author and a reporter. */
export async function createTarget(server, targetType, users = {}) {
  const isClubContent = ['club', 'announcement'].includes(targetType);
  const [author, reporter] = await Promise.all([
    users.author ?? (isClubContent ? createClub(server) : server.createUser()),
    users.reporter ?? server.createUser(),
  ]);
  const [targetId, path] = await TARGET_FACTORIES[targetType](
    server,
    author,
    reporter,
  );
  return {author, reporter, path, target: {targetType, targetId}};
}

export function toMessageTarget({conversationId, id}) {
  return {targetType: 'message', targetId: `${conversationId}_${id}`};
}

export function submitReport(reporter, target, overrides = {}) {
  return reporter.call('submitReport', {
    ...target,
    reportId: generateId(),
    reason: 'harassment',
    ...overrides,
  });
}

/** Returns the stored reports on `target`, oldest first. */
export async function readReports(server, {targetId}) {
  const {docs} = await server.db
    .collection('reports')
    .where('targetId', '==', targetId)
    .get();
  return docs
    .map(document => document.data())
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Reports `target` and returns the id of the report's case. */
export async function openCase(server, reporter, target, overrides = {}) {
  await submitReport(reporter, target, overrides);
  return (await readReports(server, target)).at(-1).caseId;
}

export async function createReportedTarget(server, targetType, users = {}) {
  const fixture = await createTarget(server, targetType, users);
  return {
    ...fixture,
    caseId: await openCase(server, fixture.reporter, fixture.target),
  };
}

export function decideCase(moderator, caseId, action, overrides = {}) {
  return moderator.call('decideReportCase', {
    caseId,
    action,
    actionId: generateId(),
    reason: DECISION_REASON,
    seenReportCount: 1,
    ...overrides,
  });
}
