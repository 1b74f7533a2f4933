import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {QueryClient} from '@tanstack/react-query';
import {writeCareer} from '../../../dev/server/profiles';
import {careerOperation} from '../../../src/services/profiles/career';
import {profileDetailsOperation} from '../../../src/services/profiles/details';
import {followOperation} from '../../../src/services/profiles/follows';
import {addToRoster, createClub} from '../../support/clubs';
import {storePhoto} from '../../support/media';
import {CAREER_DETAILS} from '../../support/profiles';
import {createTestServer} from '../../support/testServer';

/** Sends an outbox operation as the app of `user` does, under the rules. */
function sendOperation(server, user, operation, payload) {
  const platform = {
    firebase: {
      auth: {authStateReady: async () => {}},
      db: server.createClientDb(user.id),
    },
    crashReporter: {reportError: assert.ifError},
  };
  return operation.send(
    {platform, queryClient: new QueryClient(), userId: user.id},
    payload,
  );
}

describe('a profile that is written directly', () => {
  const server = createTestServer();

  async function saveAndRead(options, details) {
    const user = await server.createUser(options);
    await sendOperation(server, user, profileDetailsOperation, details);
    await server.runBackgroundWork();
    return server.readData(`profiles/${user.id}`);
  }

  it('has a disguised phone number in its name masked', async () =>
    assert.equal(
      (await saveAndRead({}, {displayName: 'Deniz O532 123 45 67'}))
        .displayName,
      'Deniz •••',
    ));

  it('has a disguised e-mail address in its bio masked', async () =>
    assert.equal(
      (await saveAndRead({}, {bio: 'Yaz: deniz et gmail nokta com'})).bio,
      'Yaz: •••',
    ));

  it("has a minor's social handle masked", async () =>
    assert.doesNotMatch(
      (await saveAndRead({age: 16}, {bio: 'Kanat. @deniz_10'})).bio,
      /deniz_10/,
    ));

  it("keeps an adult's social handle", async () =>
    assert.equal(
      (await saveAndRead({}, {bio: 'Kanat. @deniz_10'})).bio,
      'Kanat. @deniz_10',
    ));
});

describe('a career', () => {
  const server = createTestServer();
  const readOwnCareer = user => user.call('getCareer', {userId: user.id});
  const saveEntry = (user, id, details) =>
    sendOperation(server, user, careerOperation, {id, details});

  it('lists the latest season first', async () => {
    const user = await server.createUser();
    await saveEntry(user, 'first', CAREER_DETAILS);
    await saveEntry(user, 'second', {...CAREER_DETAILS, season: '2025/26'});

    assert.deepEqual(
      (await readOwnCareer(user)).map(({season}) => season),
      ['2025/26', '2024/25'],
    );
  });

  it('gains one row when a save is replayed', async () => {
    const user = await server.createUser();
    await saveEntry(user, 'entry', CAREER_DETAILS);
    await saveEntry(user, 'entry', CAREER_DETAILS);

    assert.equal((await readOwnCareer(user)).length, 1);
  });

  it('keeps a row that reused the slot when a deletion is replayed', async () => {
    const user = await server.createUser();
    await saveEntry(user, 'deleted', CAREER_DETAILS);
    await saveEntry(user, 'deleted', null);
    await saveEntry(user, 'kept', CAREER_DETAILS);
    await saveEntry(user, 'deleted', null);

    assert.deepEqual(
      (await readOwnCareer(user)).map(({id}) => id),
      ['kept'],
    );
  });

  it('refuses a 61st row', async () => {
    const user = await server.createUser();
    await writeCareer(server, user, Array(60).fill(CAREER_DETAILS));

    await assert.rejects(saveEntry(user, 'extra', CAREER_DETAILS), {
      code: 'careerLimitReached',
    });
  });

  it('masks a phone number in a club name', async () => {
    const user = await server.createUser();
    await saveEntry(user, 'entry', {
      ...CAREER_DETAILS,
      clubName: 'Moda 0532 123 45 67',
    });

    assert.equal((await readOwnCareer(user))[0].clubName, 'Moda •••');
  });

  async function createLinkedRow() {
    const [player, club] = await Promise.all([
      server.createUser(),
      createClub(server),
    ]);
    await writeCareer(server, player, [
      {...CAREER_DETAILS, clubName: 'Süper Lig Kulübü', clubId: club.id},
    ]);
    return {player, club};
  }

  it('shows a linked club under its own name', async () => {
    const {player, club} = await createLinkedRow();
    assert.equal((await readOwnCareer(player))[0].clubName, club.displayName);
  });

  it('does not confirm a club whose roster the player was never on', async () => {
    const {player} = await createLinkedRow();
    assert.equal((await readOwnCareer(player))[0].isConfirmed, false);
  });

  it('confirms a club whose roster the player has left', async () => {
    const {player, club} = await createLinkedRow();
    await addToRoster(club, player);
    await player.call('leaveRoster', {clubId: club.id});

    assert.equal((await readOwnCareer(player))[0].isConfirmed, true);
  });

  it('is closed to a blocked user', async () => {
    const [player, viewer] = await server.createUsers(2);
    await player.call('blockUser', {userId: viewer.id});

    await assert.rejects(viewer.call('getCareer', {userId: player.id}), {
      code: 'profileNotAvailable',
    });
  });
});

describe('setProfilePhoto', () => {
  const server = createTestServer();

  it("refuses another user's upload", async () => {
    const [user, uploader] = await server.createUsers(2);
    await assert.rejects(
      user.call('setProfilePhoto', {
        photoUrl: await storePhoto(server, uploader),
      }),
      {code: 'uploadNotFound'},
    );
  });

  it('releases a removed photo', async () => {
    const user = await server.createUser();
    const photoUrl = await storePhoto(server, user);
    await user.call('setProfilePhoto', {photoUrl});
    await user.call('setProfilePhoto', {photoUrl: null});

    assert.equal((await server.readData(`profiles/${user.id}`)).photoUrl, null);
    await assert.rejects(user.call('setProfilePhoto', {photoUrl}), {
      code: 'uploadNotFound',
    });
  });
});

it('accepts a replayed follow', async testContext => {
  const server = createTestServer(testContext);
  const [follower, followee] = await server.createUsers(2);
  const change = {followeeId: followee.id, isFollowing: true};
  await sendOperation(server, follower, followOperation, change);
  await sendOperation(server, follower, followOperation, change);

  assert.equal(
    (await server.readData(`follows/${follower.id}_${followee.id}`)).followeeId,
    followee.id,
  );
});

describe('finding people', () => {
  const server = createTestServer();
  let adult, minor, peer, club;
  before(async () => {
    [adult, minor, peer, club] = await Promise.all([
      server.createUser({displayName: 'Tolga Işık', city: 'Bolu'}),
      server.createUser({displayName: 'Arda Gündüz', city: 'Bolu', age: 16}),
      server.createUser({displayName: 'Mert Çakır', city: 'Bolu', age: 17}),
      createClub(server, {displayName: 'Işıkspor', city: 'Bolu'}),
    ]);
    await server.runBackgroundWork();
  });

  const toNames = profiles => profiles.map(({displayName}) => displayName);
  const searchNames = async (user, query, kind = null) =>
    toNames((await user.call('searchProfiles', {query, kind})).items);
  const listSuggestedNames = async user =>
    toNames(await user.call('listSuggestedPlayers', {}));

  it('finds players and clubs whatever the case and diacritics', async () =>
    assert.deepEqual(await searchNames(peer, 'ISIK'), [
      'Işıkspor',
      'Tolga Işık',
    ]));

  it('limits a search to clubs', async () =>
    assert.deepEqual(await searchNames(peer, 'ışık', 'club'), ['Işıkspor']));

  it('does not show a minor to an adult', async () =>
    assert.deepEqual(await searchNames(adult, 'Arda Gündüz'), []));

  it('shows a minor to another minor', async () =>
    assert.deepEqual(await searchNames(peer, 'arda'), ['Arda Gündüz']));

  it('does not show a minor to an adult who merely follows them', async () => {
    const follower = await server.createUser();
    await server.createFollow(follower, minor);
    assert.deepEqual(await searchNames(follower, 'arda'), []);
  });

  it('shows a minor to an adult whom they follow', async () => {
    const followee = await server.createUser();
    await server.createFollow(minor, followee);
    assert.deepEqual(await searchNames(followee, 'arda'), ['Arda Gündüz']);
  });

  it('shows a minor to an adult on the same roster', async () => {
    const teammate = await server.createUser();
    await server.createFollow(minor, club);
    await addToRoster(club, minor);
    await addToRoster(club, teammate);
    assert.deepEqual(await searchNames(teammate, 'arda'), ['Arda Gündüz']);
  });

  it('does not show a user who has blocked the searcher', async () => {
    const searcher = await server.createUser();
    await adult.call('blockUser', {userId: searcher.id});
    assert.deepEqual(await searchNames(searcher, 'tolga'), []);
  });

  it('finds a renamed player by the new name', async () => {
    const user = await server.createUser({displayName: 'Eski Ad'});
    await server.runBackgroundWork();
    await sendOperation(server, user, profileDetailsOperation, {
      displayName: 'Yeni Ad',
    });
    await server.runBackgroundWork();
    assert.deepEqual(await searchNames(adult, 'yeni'), ['Yeni Ad']);
  });

  it('does not show a hidden profile whose card is still indexed', async () => {
    const user = await server.createUser({displayName: 'Gizli Oyuncu'});
    await server.runBackgroundWork();
    await server.db.doc(`profiles/${user.id}`).update({hidden: true});
    assert.deepEqual(await searchNames(adult, 'gizli'), []);
  });

  it("suggests only the city's adults to an adult", async () =>
    assert.deepEqual(await listSuggestedNames(club), ['Tolga Işık']));

  it("suggests only the city's other minors to a minor", async () =>
    assert.deepEqual(await listSuggestedNames(minor), ['Mert Çakır']));

  it('does not suggest a player who is already followed', async () => {
    await server.createFollow(peer, minor);
    assert.deepEqual(await listSuggestedNames(peer), []);
  });
});
