import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {doc, getDoc} from 'firebase/firestore';
import {canViewProfile} from '../../domain/visibility';
import {
  ACTIVE_ACTORS,
  ACTORS,
  createRulesFixture,
  exceptActors,
} from './fixture';

const UNBLOCKED_ACTIVE_ACTORS = exceptActors(ACTIVE_ACTORS, 'blocked');

const SUBJECTS = [
  ['an adult', {}, exceptActors(ACTORS, 'blocked')],
  [
    'an adult who is closed to visitors',
    {openToVisitors: false},
    UNBLOCKED_ACTIVE_ACTORS,
  ],
  ['a minor', {isMinor: true}, UNBLOCKED_ACTIVE_ACTORS],
  ['a hidden profile', {hidden: true}, ['owner']],
  ['a pending account', {accountState: 'pending_consent'}, ['owner']],
  ['a suspended account', {accountState: 'suspended'}, ['owner']],
  ['a deleted account', {accountState: 'deleted'}, ['owner']],
];

describe('canViewProfile', () => {
  const {actorDocuments, assertAllowedActors} = createRulesFixture();

  for (const [description, overrides, expectedActors] of SUBJECTS) {
    const profile = {...actorDocuments['profiles/owner'], ...overrides};

    it(`in the rules, limits the viewers of ${description}`, () =>
      assertAllowedActors(
        db => getDoc(doc(db, 'profiles/owner')),
        expectedActors,
        {'profiles/owner': profile},
      ));

    it(`in the domain, limits the viewers of ${description}`, () => {
      const viewers = ACTORS.filter(id =>
        canViewProfile(
          {id, isActive: ACTIVE_ACTORS.includes(id)},
          profile,
          id === 'blocked',
        ),
      );
      assert.deepEqual(viewers, expectedActors);
    });
  }

  it('denies a missing profile as it denies a hidden one', () =>
    assertAllowedActors(db => getDoc(doc(db, 'profiles/missing')), []));
});
