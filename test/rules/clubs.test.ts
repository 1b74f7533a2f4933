import {describe, it} from 'node:test';
import {doc, getDoc, updateDoc} from 'firebase/firestore';
import {ACTORS, createRulesFixture, exceptActors} from './fixture';

describe('club and announcement rules', () => {
  const {assertAllowedActors, describeDocumentAccess} = createRulesFixture();
  const clubViewers = exceptActors(ACTORS, 'blocked');
  const pair = {clubId: 'owner', playerId: 'member'};
  const assertReaders = (path, data, expectedActors) =>
    assertAllowedActors(db => getDoc(doc(db, path)), expectedActors, {
      [path]: data,
    });

  describeDocumentAccess(
    'clubs/owner',
    {id: 'owner', managerId: 'owner', verification: 'verified'},
    {get: clubViewers},
  );
  describeDocumentAccess(
    'verificationRequests/owner',
    {clubId: 'owner', state: 'pending'},
    {get: ['owner']},
  );
  describeDocumentAccess('rosterLinks/owner_member', {
    ...pair,
    isCurrent: true,
  });
  describeDocumentAccess('rosterInvitations/owner_member', {
    ...pair,
    state: 'pending',
  });
  describeDocumentAccess(
    'announcements/open',
    {clubId: 'owner', hidden: false},
    {get: clubViewers},
  );
  describeDocumentAccess(
    'applications/offered',
    {...pair, state: 'offered'},
    {get: ['owner', 'member']},
  );
  describeDocumentAccess('applicationCounts/open', {submitted: 1});

  it("opens a suspended manager's club to nobody else", () =>
    assertReaders('clubs/suspended', {id: 'suspended'}, ['suspended']));

  it("closes a suspended manager's verification request", () =>
    assertReaders('verificationRequests/suspended', {clubId: 'suspended'}, []));

  it('opens a hidden announcement to its club only', () =>
    assertReaders('announcements/hidden', {clubId: 'owner', hidden: true}, [
      'owner',
    ]));

  it("opens a suspended club's announcement to nobody else", () =>
    assertReaders(
      'announcements/suspended',
      {clubId: 'suspended', hidden: false},
      ['suspended'],
    ));

  it('closes an application to a club that the player has blocked', () =>
    assertReaders(
      'applications/blocked',
      {clubId: 'blocked', playerId: 'owner'},
      ['owner'],
    ));

  it('closes an application to a suspended club', () =>
    assertReaders(
      'applications/suspended',
      {clubId: 'suspended', playerId: 'member'},
      ['member'],
    ));

  it('closes the application of a minor without consent to both sides', () =>
    assertReaders(
      'applications/pending',
      {clubId: 'owner', playerId: 'pending'},
      [],
    ));

  for (const changes of [{isVerified: true}, {displayName: 'Another Club'}]) {
    it(`denies a direct write of ${Object.keys(changes)} to a club's profile`, () =>
      assertAllowedActors(
        db => updateDoc(doc(db, 'profiles/manager'), changes),
        [],
      ));
  }
});
