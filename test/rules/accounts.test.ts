import {describe, it} from 'node:test';
import {doc, updateDoc} from 'firebase/firestore';
import {createRulesFixture} from './fixture';

describe('account rules', () => {
  const {actorDocuments, assertAllowedActors, describeDocumentAccess} =
    createRulesFixture();

  for (const userId of ['owner', 'pending', 'suspended']) {
    describeDocumentAccess(
      `users/${userId}`,
      actorDocuments[`users/${userId}`],
      {get: [userId]},
    );
  }
  describeDocumentAccess(
    'users/pending/private/guardian',
    {guardianContact: 'veli@example.com'},
    {get: ['pending']},
  );
  for (const name of [
    'challenges',
    'guardianLinks',
    'rateCounters',
    'jobs',
    'unknownCollection',
  ]) {
    describeDocumentAccess(`${name}/owner`, {userId: 'owner'});
  }

  for (const changes of [
    {role: 'moderator'},
    {accountState: 'active'},
    {birthDate: '1990-01-01'},
  ]) {
    it(`denies every user a write of their own ${Object.keys(changes)}`, () =>
      assertAllowedActors(
        (db, actor) => updateDoc(doc(db, 'users', actor), changes),
        [],
      ));
  }
});
