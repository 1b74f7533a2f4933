import {DAY_MS} from '../../domain/time';

export const CAREER_DETAILS = {
  clubName: 'Fikirtepe Gençlik',
  clubId: null,
  season: '2024/25',
  matches: 19,
  goals: 4,
  assists: 7,
};

/** Creates users whose accounts are old enough for their endorsements to count. Do not call it concurrently. */
export async function createEstablishedUsers(server, count, options = {}) {
  server.advanceTime(-30 * DAY_MS);
  const users = await Promise.all(
    Array.from({length: count}, () => server.createUser(options)),
  );
  server.advanceTime(30 * DAY_MS);
  return users;
}

/** Puts the account in the state that erasure starts from, then erases one area's data. */
export async function eraseAreaData(server, personalData, user) {
  await server.db.doc(`users/${user.id}`).update({accountState: 'deleted'});
  await server.db.doc(`profiles/${user.id}`).update({accountState: 'deleted'});
  await personalData.eraseData(server.createContext(), user.id);
}

/** Follows a paged command's cursors and returns every item. */
export async function readAllItems(user, commandName, input) {
  const items = [];
  let cursor = null;
  do {
    const page = await user.call(commandName, {...input, cursor});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
