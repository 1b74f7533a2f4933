import {describe, it} from 'node:test';
import {doc, updateDoc} from 'firebase/firestore';
import {createRulesFixture} from './fixture';

describe('moderation rules', () => {
  const {actorDocuments, assertAllowedActors, describeDocumentAccess} =
    createRulesFixture();

  // Moderators use commands, which mask contact details and omit the reporter.
  for (const name of ['reports', 'reportCases', 'auditLog', 'sanctions']) {
    describeDocumentAccess(`${name}/first`, {
      reporterId: 'member',
      authorId: 'owner',
      subjectId: 'owner',
      moderatorId: 'moderator',
    });
  }

  it('lets nobody lift a suspension', () =>
    assertAllowedActors(
      db => updateDoc(doc(db, 'users/suspended'), {suspension: null}),
      [],
    ));

  it('lets nobody restore a hidden profile', () =>
    assertAllowedActors(
      db => updateDoc(doc(db, 'profiles/owner'), {hidden: false}),
      [],
      {
        'profiles/owner': {...actorDocuments['profiles/owner'], hidden: true},
      },
    ));
});
