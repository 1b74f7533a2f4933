import {writeNotice} from '../../functions/src/notices/writeNotice';

/** Writes a notice as a command would. The default is a new follower. */
export function createNotice(
  server,
  recipient,
  {kind = 'followReceived', actorId = null, targetId = 'target'} = {},
) {
  const batch = server.db.batch();
  writeNotice(server.createContext(), batch, {
    recipientId: recipient.id,
    kind,
    actorId,
    targetId,
  });
  return batch.commit();
}

export async function readInbox(user) {
  return (await user.call('listNotices', {})).items;
}

export async function findInboxItem(user, kind) {
  return (await readInbox(user)).find(({notice}) => notice.kind === kind);
}
