import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {Timestamp} from 'firebase-admin/firestore';
import {getDocsFromServer} from 'firebase/firestore';
import {DAY_MS} from '../../../domain/time';
import {
  createListenerGateway,
  createUnreadNoticesQuery,
} from '../../../src/platform/listenerGateway';
import {createAuthDouble} from '../../support/device';
import {postMatch} from '../../support/matches';
import {createNotice, findInboxItem, readInbox} from '../../support/notices';
import {waitUntil} from '../../support/outcomes';
import {createTestServer} from '../../support/testServer';
import {describeUrgentMail} from './urgentMail';

describe('the inbox', () => {
  const server = createTestServer();

  async function createFollowNotice() {
    const [recipient, actor] = await server.createUsers(2);
    await createNotice(server, recipient, {actorId: actor.id});
    const [{notice}] = await readInbox(recipient);
    return {recipient, actor, noticeId: notice.id};
  }

  it('lists notices newest first, a page at a time', async () => {
    const user = await server.createUser();
    const targetIds = Array.from(
      {length: 22},
      (_item, index) => `target${index}`,
    );
    for (const targetId of targetIds) {
      server.advanceTime(1);
      await createNotice(server, user, {targetId});
    }

    const firstPage = await user.call('listNotices', {});
    const secondPage = await user.call('listNotices', {
      cursor: firstPage.nextCursor,
    });

    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(
        ({notice}) => notice.targetId,
      ),
      targetIds.reverse(),
    );
  });

  it("shows the actor's current name", async () => {
    const {recipient, actor} = await createFollowNotice();

    await server.db
      .doc(`profiles/${actor.id}`)
      .update({displayName: 'Yeni Ad'});

    assert.equal((await readInbox(recipient))[0].actor.displayName, 'Yeni Ad');
  });

  const omissions = {
    'the recipient has blocked': ({recipient, actor}) =>
      recipient.call('blockUser', {userId: actor.id}),
    'has blocked the recipient': ({recipient, actor}) =>
      actor.call('blockUser', {userId: recipient.id}),
    'has deleted their account': ({actor}) =>
      actor.call('deleteAccount', {confirmation: 'DELETE'}),
  };
  for (const [title, hideActor] of Object.entries(omissions)) {
    it(`omits the notice of an actor who ${title}`, async () => {
      const scenario = await createFollowNotice();

      await hideActor(scenario);

      assert.deepEqual(await readInbox(scenario.recipient), []);
      assert.equal(
        await scenario.recipient.call('getNotice', {
          noticeId: scenario.noticeId,
        }),
        null,
      );
    });
  }

  it('takes an omitted notice out of the badge count', async () => {
    const {recipient, actor, noticeId} = await createFollowNotice();
    await recipient.call('blockUser', {userId: actor.id});

    await readInbox(recipient);

    assert.equal((await server.readData(`notices/${noticeId}`)).isRead, true);
  });

  it('names a match by its time and neighbourhood only', async () => {
    const [organiser, player] = await server.createUsers(2);
    const {startsAt, neighbourhood} = await postMatch(server, organiser, {
      approved: [player],
    });

    assert.deepEqual((await findInboxItem(player, 'responseApproved')).match, {
      startsAt,
      neighbourhood,
    });
  });

  it('tells a blocked player which match they are out of, but not who removed them', async () => {
    const [organiser, player] = await server.createUsers(2);
    const {startsAt} = await postMatch(server, organiser, {approved: [player]});

    await organiser.call('blockUser', {userId: player.id});

    const {actor, match} = await findInboxItem(player, 'playerRemoved');
    assert.deepEqual([actor, match.startsAt], [null, startsAt]);
  });

  it("does not tell a blocked player where a minor's match is", async () => {
    const [organiser, player] = await server.createUsers(2, {age: 16});
    await postMatch(server, organiser, {approved: [player]});

    await organiser.call('blockUser', {userId: player.id});

    assert.equal((await findInboxItem(player, 'playerRemoved')).match, null);
  });

  it("does not return another user's notice", async () => {
    const {actor, noticeId} = await createFollowNotice();

    assert.equal(await actor.call('getNotice', {noticeId}), null);
  });

  it("does not mark another user's notice as read", async () => {
    const {actor, noticeId} = await createFollowNotice();

    await actor.call('markNoticesRead', {noticeIds: [noticeId]});

    assert.equal((await server.readData(`notices/${noticeId}`)).isRead, false);
  });

  it('reaches the listener gateway only with notices written after the subscription', async testContext => {
    const {recipient} = await createFollowNotice();
    const [auth, db] = [
      createAuthDouble(),
      server.createClientDb(recipient.id),
    ];
    const messages = [];
    testContext.after(
      createListenerGateway({auth, db}, {}).onMessage(message =>
        messages.push(message),
      ),
    );
    auth.setUser(recipient.id);
    await getDocsFromServer(createUnreadNoticesQuery(db, recipient.id));

    await createNotice(server, recipient, {kind: 'contentHidden'});

    await waitUntil(() => messages.length > 0);
    const {notice} = await findInboxItem(recipient, 'contentHidden');
    assert.deepEqual(messages, [
      {noticeId: notice.id, recipientId: recipient.id},
    ]);
  });
});

describe('notice retention', () => {
  const server = createTestServer();

  it('deletes notices after 60 days', async () => {
    const user = await server.createUser();
    await createNotice(server, user, {kind: 'likeReceived'});
    server.advanceTime(DAY_MS);
    await createNotice(server, user, {kind: 'commentReceived'});
    server.advanceTime(59 * DAY_MS);

    await server.runSweep();

    assert.deepEqual(await server.readNoticeKinds(user), ['commentReceived']);
  });

  it('deletes a push token that was not renewed for 60 days', async () => {
    const tokens = server.db.collection('pushTokens');
    await tokens
      .doc('ali_old')
      .set({updatedAt: Timestamp.fromMillis(server.getTime() - 60 * DAY_MS)});
    await tokens
      .doc('ali_new')
      .set({updatedAt: Timestamp.fromMillis(server.getTime() - 59 * DAY_MS)});

    await server.runSweep();

    assert.deepEqual(
      (await tokens.get()).docs.map(({id}) => id),
      ['ali_new'],
    );
  });
});

describeUrgentMail();
