import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {syncFollowCounts} from '../../../functions/src/profiles/follows';
import {profilesPersonalData} from '../../../functions/src/profiles/personalData';
import {writeCareer} from '../../../dev/server/profiles';
import {createClub} from '../../support/clubs';
import {CAREER_DETAILS, eraseAreaData} from '../../support/profiles';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();

function deliverFollowEvent(follower, followee) {
  return syncFollowCounts(server.createContext(), {
    followerId: follower.id,
    followeeId: followee.id,
  });
}

async function followUser(follower, followee) {
  await server.createFollow(follower, followee);
  await deliverFollowEvent(follower, followee);
}

async function unfollowUser(follower, followee) {
  await server.db.doc(`follows/${follower.id}_${followee.id}`).delete();
  await deliverFollowEvent(follower, followee);
}

async function readCounts(user, source = server) {
  const {followerCount, followingCount} = await source.readData(
    `profiles/${user.id}`,
  );
  return {followerCount, followingCount};
}

async function listIds(viewer, subject, direction = 'followers') {
  const {items} = await viewer.call('listFollows', {
    userId: subject.id,
    direction,
  });
  return items.map(({userId}) => userId);
}

describe('follow counts', () => {
  it('rise for the follower and the followed club when the trigger runs', async testContext => {
    const triggerServer = createTestServer(testContext);
    const [player, club] = await Promise.all([
      triggerServer.createUser(),
      createClub(triggerServer),
    ]);
    await triggerServer.createFollow(player, club);
    await triggerServer.runBackgroundWork();

    assert.deepEqual(await readCounts(player, triggerServer), {
      followerCount: 0,
      followingCount: 1,
    });
    assert.deepEqual(await readCounts(club, triggerServer), {
      followerCount: 1,
      followingCount: 0,
    });
  });

  it('count a follow once when its event is delivered twice', async () => {
    const [follower, followee] = await server.createUsers(2);
    await followUser(follower, followee);
    await deliverFollowEvent(follower, followee);

    assert.equal((await readCounts(followee)).followerCount, 1);
  });

  it('stay at zero when the follow event arrives after the unfollow event', async () => {
    const [follower, followee] = await server.createUsers(2);
    await server.createFollow(follower, followee);
    await unfollowUser(follower, followee);
    await deliverFollowEvent(follower, followee);

    assert.equal((await readCounts(followee)).followerCount, 0);
  });

  it('fall after an unfollow', async () => {
    const [follower, followee] = await server.createUsers(2);
    await followUser(follower, followee);
    await unfollowUser(follower, followee);

    assert.equal((await readCounts(followee)).followerCount, 0);
    assert.equal((await readCounts(follower)).followingCount, 0);
  });
});

it('notifies once per pair, however often the follow is toggled', async () => {
  const [follower, followee] = await server.createUsers(2);
  const unreadNotices = server.db
    .collection('notices')
    .where('recipientId', '==', followee.id)
    .where('isRead', '==', false);
  await followUser(follower, followee);
  const {docs} = await unreadNotices.get();
  await followee.call('markNoticesRead', {noticeIds: [docs[0].id]});
  await unfollowUser(follower, followee);
  await followUser(follower, followee);

  assert.deepEqual(await server.readNoticeKinds(followee), ['followReceived']);
  assert.equal((await unreadNotices.get()).size, 0);
});

describe('listFollows', () => {
  it('lists whom a user follows, newest first, without ended follows', async () => {
    const [user, first, second, unfollowed] = await server.createUsers(4);
    for (const followee of [first, second, unfollowed]) {
      await followUser(user, followee);
    }
    await unfollowUser(user, unfollowed);

    assert.deepEqual(await listIds(first, user, 'following'), [
      second.id,
      first.id,
    ]);
  });

  it('shows a minor follower to the followed adult but to no other adult', async () => {
    const [followee, stranger] = await server.createUsers(2);
    const minor = await server.createUser({age: 16});
    await followUser(minor, followee);

    assert.deepEqual(await listIds(followee, followee), [minor.id]);
    assert.deepEqual(await listIds(stranger, followee), []);
  });

  it('pages 21 simultaneous followers with a cursor that names none of them', async () => {
    const [followee, ...followers] = await server.createUsers(22);
    await Promise.all(
      followers.map(follower => followUser(follower, followee)),
    );
    const input = {userId: followee.id, direction: 'followers'};

    const {items, nextCursor: cursor} = await followee.call(
      'listFollows',
      input,
    );
    const lastPage = await followee.call('listFollows', {...input, cursor});

    assert.equal(
      new Set([...items, ...lastPage.items].map(({userId}) => userId)).size,
      21,
    );
    const readableCursor = cursor + Buffer.from(cursor, 'base64url').toString();
    assert.ok(followers.every(({id}) => !readableCursor.includes(id)));
  });

  it('refuses a cursor that it did not issue', async () => {
    const user = await server.createUser();
    await assert.rejects(
      user.call('listFollows', {
        userId: user.id,
        direction: 'followers',
        cursor: '[1,"abc"]',
      }),
      {code: 'invalidInput'},
    );
  });

  it('refuses a visitor', async () => {
    const visitor = {call: server.createCaller(null)};
    await assert.rejects(listIds(visitor, await server.createUser()), {
      code: 'unauthenticated',
    });
  });

  it('refuses a user whom the subject has blocked', async () => {
    const [subject, viewer] = await server.createUsers(2);
    await subject.call('blockUser', {userId: viewer.id});

    await assert.rejects(listIds(viewer, subject), {
      code: 'profileNotAvailable',
    });
  });
});

describe('profilesPersonalData', () => {
  async function createFriends() {
    const [user, friend] = await server.createUsers(2);
    await writeCareer(server, user, [CAREER_DETAILS]);
    await followUser(user, friend);
    await followUser(friend, user);
    return {user, friend};
  }

  it('exports the profile, career and follows', async () => {
    const {user, friend} = await createFriends();
    const {profile, career, followedUserIds} =
      await profilesPersonalData.exportData(server.createContext(), user.id);

    assert.deepEqual(
      [profile.userId, career[0].season, followedUserIds],
      [user.id, '2024/25', [friend.id]],
    );
  });

  it('erases the profile, career and follows', async () => {
    const {user, friend} = await createFriends();
    await eraseAreaData(server, profilesPersonalData, user);

    const pairIds = [`${user.id}_${friend.id}`, `${friend.id}_${user.id}`];
    for (const path of [
      `profiles/${user.id}`,
      `profiles/${user.id}/career/0`,
      ...pairIds.flatMap(id => [`follows/${id}`, `followRecords/${id}`]),
    ]) {
      assert.equal(await server.readData(path), undefined, path);
    }
  });

  it("lowers other users' counts once, despite a second run and late events", async () => {
    const {user, friend} = await createFriends();
    await eraseAreaData(server, profilesPersonalData, user);
    await profilesPersonalData.eraseData(server.createContext(), user.id);
    await deliverFollowEvent(user, friend);

    assert.deepEqual(await readCounts(friend), {
      followerCount: 0,
      followingCount: 0,
    });
  });
});
