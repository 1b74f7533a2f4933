import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {CITIES} from '../../domain/locations';
import {profileFormSchema} from '../../domain/profiles/details';
import {POSITIONS} from '../../domain/profiles/positions';
import {CAREER_DETAILS} from '../support/profiles';
import {
  ACTIVE_ACTORS,
  ACTORS,
  createRulesFixture,
  exceptActors,
} from './fixture';

describe('profile rules', () => {
  const {
    actorDocuments,
    assertAllowedActors,
    describeDocumentAccess,
    isAllowed,
  } = createRulesFixture();

  describeDocumentAccess('profiles/owner', actorDocuments['profiles/owner'], {
    get: exceptActors(ACTORS, 'blocked'),
    update: ['owner'],
  });

  describe('a profile update', () => {
    const updateOwnProfile = changes => (db, actor) =>
      updateDoc(doc(db, 'profiles', actor), changes);

    it('is open to active players only', () =>
      assertAllowedActors(
        updateOwnProfile({bio: 'Sol bek.'}),
        exceptActors(ACTIVE_ACTORS, 'manager'),
      ));

    it('lets active adults and clubs close their profile to visitors', () =>
      assertAllowedActors(
        updateOwnProfile({openToVisitors: false}),
        exceptActors(ACTIVE_ACTORS, 'minor'),
        {
          'profiles/minor': {
            ...actorDocuments['profiles/minor'],
            openToVisitors: true,
          },
        },
      ));

    it('does not let a minor open their profile to visitors', () =>
      assertAllowedActors(
        db => updateDoc(doc(db, 'profiles/minor'), {openToVisitors: true}),
        [],
        {'profiles/minor': actorDocuments['profiles/minor']},
      ));

    for (const [description, changes] of [
      [
        'lower',
        {
          displayName: 'A',
          heightCm: 120,
          weightKg: 30,
          bio: '',
          foot: null,
          availability: [],
        },
      ],
      [
        'upper',
        {
          displayName: 'ş'.repeat(80),
          heightCm: 230,
          weightKg: 200,
          bio: 'ğ'.repeat(500),
          foot: 'both',
          positions: POSITIONS,
          availability: ['weekday_evening', 'weekend'],
        },
      ],
    ]) {
      it(`accepts every field at its ${description} bound`, async () =>
        assert.equal(
          await isAllowed('owner', updateOwnProfile(changes)),
          true,
        ));
    }

    for (const bio of [
      'Lisans no 5320001122, 2023-2024-2025',
      'Forma: 05 32 10 11 22, maç@21.00',
      '@ornek.kaptan',
    ]) {
      it(`accepts the bio "${bio}", as the editor does`, async () => {
        assert.ok(profileFormSchema.shape.bio.safeParse(bio).success);
        assert.equal(await isAllowed('owner', updateOwnProfile({bio})), true);
      });
    }

    it('accepts all 81 cities', async () => {
      const outcomes = await Promise.all(
        CITIES.map(city => isAllowed('owner', updateOwnProfile({city}))),
      );
      assert.deepEqual(outcomes, Array(81).fill(true));
    });

    for (const [description, changes] of [
      ['a blank name', {displayName: '  '}],
      ['a name of 81 characters', {displayName: 'a'.repeat(81)}],
      ['an unknown city', {city: '0532 123 45 67'}],
      ['no position', {positions: []}],
      ['an unknown position', {positions: ['LIBERO']}],
      ['a repeated position', {positions: ['W', 'W']}],
      ['an unknown foot', {foot: 'neither'}],
      ['a height of 119', {heightCm: 119}],
      ['a height of 231', {heightCm: 231}],
      ['a fractional height', {heightCm: 180.5}],
      ['a weight of 29', {weightKg: 29}],
      ['a weight of 201', {weightKg: 201}],
      ['an unknown availability', {availability: ['always']}],
      ['a bio of 501 characters', {bio: 'a'.repeat(501)}],
      ['an e-mail address in the name', {displayName: 'Efe@Example.com'}],
      [
        'an e-mail address in the bio',
        {bio: 'Sol bek.\nefe.k@example.com.tr, yaz'},
      ],
      ['a mobile number in the name', {displayName: 'Efe 05320001122'}],
      ['a mobile number in the bio', {bio: 'Tel:+90 532 000 11 22.\nSol bek'}],
      ['a bio that is not a string', {bio: ['text']}],
      ['a removed field', {bio: deleteField()}],
      ['an extra field', {phone: '0532 123 45 67'}],
      ['an openToVisitors that is not a boolean', {openToVisitors: 'yes'}],
    ]) {
      it(`denies ${description}`, async () =>
        assert.equal(
          await isAllowed('owner', updateOwnProfile(changes)),
          false,
        ));
    }

    for (const [field, value] of Object.entries({
      userId: 'member',
      kind: 'club',
      photoUrl: '/media/abc',
      isMinor: true,
      accountState: 'suspended',
      hidden: true,
      isVerified: true,
      followerCount: 1000,
      followingCount: 1000,
      playedMatchCount: 1000,
      playStyle: {speed: {points: 40, badge: 'gold'}},
    })) {
      it(`denies the server's field ${field}`, async () =>
        assert.equal(
          await isAllowed('owner', updateOwnProfile({[field]: value})),
          false,
        ));
    }
  });

  const careerEntry = {...CAREER_DETAILS, id: 'entry', userId: 'owner'};
  describeDocumentAccess('profiles/owner/career/59', careerEntry, {
    list: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  });
  describeDocumentAccess('profiles/suspended/career/0', {
    ...careerEntry,
    userId: 'suspended',
  });

  describe('a career entry', () => {
    const canWriteEntry = (slot, changes = {}) =>
      isAllowed('owner', db =>
        setDoc(doc(db, 'profiles/owner/career', slot), {
          ...careerEntry,
          ...changes,
        }),
      );

    for (const slot of ['60', '100', '07', '-1', 'entry']) {
      it(`denies the slot "${slot}"`, async () =>
        assert.equal(await canWriteEntry(slot), false));
    }

    for (const [description, changes] of [
      ['an invalid id', {id: 'a/b'}],
      ["another user's id", {userId: 'member'}],
      ['a club name of 81 characters', {clubName: 'a'.repeat(81)}],
      ['an invalid club id', {clubId: 'a/b'}],
      ['an invalid season', {season: '2024-2025'}],
      ['1,000 matches', {matches: 1000}],
      ['negative goals', {goals: -1}],
      ['fractional assists', {assists: 1.5}],
      ['a self-made confirmation', {isConfirmed: true}],
    ]) {
      it(`denies ${description}`, async () =>
        assert.equal(await canWriteEntry('0', changes), false));
    }
  });

  describeDocumentAccess(
    'follows/owner_member',
    {followerId: 'owner', followeeId: 'member'},
    {get: ['owner', 'member'], delete: ['owner']},
  );
  describeDocumentAccess('follows/suspended_pending', {
    followerId: 'suspended',
    followeeId: 'pending',
  });

  describe('a follow', () => {
    const writeFollow = (db, followerId, followeeId, changes = {}) =>
      setDoc(doc(db, `follows/${followerId}_${followeeId}`), {
        followerId,
        followeeId,
        createdAt: serverTimestamp(),
        ...changes,
      });

    it('is open to other active users whom the followee has not blocked', () =>
      assertAllowedActors(
        (db, actor) => writeFollow(db, actor, 'owner'),
        exceptActors(ACTIVE_ACTORS, 'owner', 'blocked'),
      ));

    it('is written only by the follower', () =>
      assertAllowedActors(
        db => writeFollow(db, 'owner', 'stranger'),
        ['owner'],
      ));

    it('can be looked up by the two users when it does not exist', () =>
      assertAllowedActors(
        db => getDoc(doc(db, 'follows/minor_manager')),
        ['minor', 'manager'],
      ));

    for (const followeeId of [
      'blocked',
      'pending',
      'suspended',
      'deleted',
      'missing',
    ]) {
      it(`is denied towards a ${followeeId} user`, async () =>
        assert.equal(
          await isAllowed('owner', db => writeFollow(db, 'owner', followeeId)),
          false,
        ));
    }

    for (const [description, changes] of [
      ['a followee that differs from its id', {followeeId: 'member'}],
      ["the client's own time", {createdAt: new Date(0)}],
      ['an extra field', {note: 'hello'}],
    ]) {
      it(`is denied with ${description}`, async () =>
        assert.equal(
          await isAllowed('owner', db =>
            writeFollow(db, 'owner', 'manager', changes),
          ),
          false,
        ));
    }
  });

  describeDocumentAccess(
    'profiles/owner/endorsements/member',
    {fromId: 'member', toId: 'owner'},
    {get: ['owner'], list: ['owner']},
  );
  describeDocumentAccess('profiles/suspended/endorsements/member', {
    fromId: 'member',
    toId: 'suspended',
  });

  it('denies a list of endorsements without a limit', () =>
    assertAllowedActors(
      db => getDocs(collection(db, 'profiles/owner/endorsements')),
      [],
    ));

  for (const path of [
    'followRecords/owner_member',
    'searchCards/owner',
    'endorsementRecords/member_owner',
    'endorsementReceipts/owner',
    'scoutingCards/owner_all',
  ]) {
    describeDocumentAccess(path, {userId: 'owner'});
  }
});
