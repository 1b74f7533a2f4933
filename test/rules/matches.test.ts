import {before, describe, it} from 'node:test';
import {collection, doc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {
  ACTIVE_ACTORS,
  ACTORS,
  createRulesFixture,
  exceptActors,
} from './fixture';

const ADDRESS = {addressPrivate: 'Çınarlı Sk. 14'};
const SUBSCRIPTION = {
  userId: 'owner',
  city: 'İstanbul',
  districts: ['Kadıköy'],
  timeRanges: ['weekday_evening'],
  isKeeperOnly: false,
  sendsEmail: false,
};

function createMatchDocuments(matchId, match, stateByPlayer = {}) {
  const responses = Object.entries(stateByPlayer).map(([playerId, state]) => [
    `matches/${matchId}/responses/${playerId}`,
    {playerId, state},
  ]);
  return {
    [`matches/${matchId}`]: {hidden: false, ...match},
    [`matches/${matchId}/private/address`]: ADDRESS,
    ...Object.fromEntries(responses),
  };
}

describe('match rules', () => {
  const {seedDocuments, assertAllowedActors, describeDocumentAccess} =
    createRulesFixture();
  const assertReaders = (path, expectedActors, documents?) =>
    assertAllowedActors(db => getDoc(doc(db, path)), expectedActors, documents);
  const documents = createMatchDocuments(
    'm',
    {creatorId: 'owner'},
    {
      member: 'approved',
      suspended: 'approved',
      pending: 'approved',
      blocked: 'approved',
      minor: 'pending',
      moderator: 'declined',
    },
  );
  before(() => seedDocuments(documents));

  describeDocumentAccess('matches/m', documents['matches/m'], {
    get: exceptActors(ACTIVE_ACTORS, 'blocked'),
  });
  describeDocumentAccess('matches/m/private/address', ADDRESS, {
    get: ['owner', 'member'],
  });
  describeDocumentAccess(
    'matches/m/responses/minor',
    documents['matches/m/responses/minor'],
    {
      get: ['owner', 'minor'],
      list: ['owner'],
    },
  );

  it('denies a suspended player their own response', () =>
    assertReaders('matches/m/responses/suspended', ['owner']));

  it('denies a response query without a limit', () =>
    assertAllowedActors(
      db => getDocs(collection(db, 'matches/m/responses')),
      [],
    ));

  for (const path of ['', '/private/address']) {
    it(`opens matches/{hidden}${path} to its organiser only`, () =>
      assertReaders(
        `matches/hidden${path}`,
        ['owner'],
        createMatchDocuments(
          'hidden',
          {creatorId: 'owner', hidden: true},
          {member: 'approved'},
        ),
      ));

    it(`closes matches/{of a suspended organiser}${path}`, () =>
      assertReaders(
        `matches/closed${path}`,
        [],
        createMatchDocuments(
          'closed',
          {creatorId: 'suspended'},
          {member: 'approved'},
        ),
      ));
  }

  it("opens a minor's match to an adult only with mutual following", () =>
    assertReaders('matches/youth', ['minor', 'member'], {
      ...createMatchDocuments('youth', {creatorId: 'minor'}),
      'follows/minor_member': {},
      'follows/member_minor': {},
      'follows/stranger_minor': {},
      'follows/minor_owner': {},
    }));

  describeDocumentAccess('matchAlerts/owner', SUBSCRIPTION, {
    get: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  });
  for (const path of [
    'matchEntries/owner_m',
    'teammates/member_owner',
    'matchAlertLogs/owner',
  ]) {
    describeDocumentAccess(path, {userId: 'owner'});
  }

  it('lets only active accounts subscribe to alerts', () =>
    assertAllowedActors(
      (db, userId) =>
        setDoc(doc(db, 'matchAlerts', userId), {...SUBSCRIPTION, userId}),
      ACTIVE_ACTORS,
    ));

  const invalidChanges = {
    "another user's id": {userId: 'member'},
    'an unknown field': {alertCount: 0},
    'a long city': {city: 'a'.repeat(41)},
    'more than 10 districts': {districts: ACTORS},
    'a long district': {districts: ['a'.repeat(401)]},
    'an unknown time range': {timeRanges: ['always']},
    'a non-boolean isKeeperOnly': {isKeeperOnly: 'yes'},
    'a non-boolean sendsEmail': {sendsEmail: 1},
  };
  for (const [description, changes] of Object.entries(invalidChanges)) {
    it(`denies a subscription with ${description}`, () =>
      assertAllowedActors(
        db =>
          setDoc(doc(db, 'matchAlerts/owner'), {...SUBSCRIPTION, ...changes}),
        [],
      ));
  }
});
