import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {doc, getDoc} from 'firebase/firestore';
import {blocksPersonalData} from '../../functions/src/blocks/personalData';
import {addToRoster, createClub} from '../support/clubs';
import {postMatch} from '../support/matches';
import {
  createMutualFollow,
  openDirectChat,
  readTextsAs,
  sendRequest,
  sendText,
} from '../support/messages';
import {createTestServer} from '../support/testServer';

const server = createTestServer();

function blockUser(blocker, blocked) {
  return blocker.call('blockUser', {userId: blocked.id});
}

async function listBlockedIds(user) {
  return (await user.call('listBlockedUsers', {})).items.map(
    ({userId}) => userId,
  );
}

describe('a block', () => {
  let blocker, blocked, teammate, conversationId, ownMatchId, sharedMatchId;
  before(async () => {
    [blocker, blocked, teammate] = await server.createUsers(3, {
      displayName: 'Selin Aydoğan',
    });
    await createMutualFollow(server, blocker, blocked);
    conversationId = await openDirectChat(blocker, blocked);
    await sendText(blocker, conversationId, 'Kaba söz', 'abuse');
    ownMatchId = (
      await postMatch(server, blocker, {approved: [blocked, teammate]})
    ).matchId;
    sharedMatchId = (
      await postMatch(server, teammate, {approved: [blocker, blocked]})
    ).matchId;
    await blockUser(blocker, blocked);
    await blockUser(blocker, blocked);
  });

  it("appears once in the blocker's list and not in the other's", async () => {
    assert.deepEqual(await listBlockedIds(blocker), [blocked.id]);
    assert.deepEqual(await listBlockedIds(blocked), []);
  });

  it("closes the blocker's profile to the blocked user", async () => {
    await assert.rejects(
      getDoc(doc(server.createClientDb(blocked.id), 'profiles', blocker.id)),
      {code: 'permission-denied'},
    );
  });

  it('ends both follows', async () => {
    assert.equal(
      await server.readData(`follows/${blocker.id}_${blocked.id}`),
      undefined,
    );
    assert.equal(
      await server.readData(`follows/${blocked.id}_${blocker.id}`),
      undefined,
    );
  });

  it('leaves the direct chat readable but closed to both', async () => {
    for (const user of [blocker, blocked]) {
      assert.equal(
        (await readTextsAs(server, user, conversationId)).at(-1),
        'Kaba söz',
      );
      await assert.rejects(sendText(user, conversationId), {
        code: 'chatClosed',
      });
    }
  });

  it("shows the blocked user the blocker's name without other details", async () => {
    const {
      others: [{profile}],
    } = await blocked.call('getConversation', {conversationId});

    assert.deepEqual(
      [profile.displayName, profile.city, profile.positions],
      ['Selin Aydoğan', '', []],
    );
  });

  it('still lets the blocked user report a message', async () => {
    const targetId = `${conversationId}_abuse`;
    await blocked.call('submitReport', {
      reportId: 'frozenChat',
      targetType: 'message',
      targetId,
      reason: 'harassment',
      note: '',
    });

    assert.equal(
      (
        await server.db
          .collection('reports')
          .where('targetId', '==', targetId)
          .get()
      ).size,
      1,
    );
  });

  it("removes the blocked player from the blocker's coming match and its chat", async () => {
    assert.equal(
      (await server.readData(`matches/${ownMatchId}`)).approvedCount,
      1,
    );
    await assert.rejects(readTextsAs(server, blocked, ownMatchId), {
      code: 'permission-denied',
    });
  });

  it("refuses an answer to the blocker's next match", async () => {
    const {matchId} = await postMatch(server, blocker);

    await assert.rejects(blocked.call('respondToMatch', {matchId}), {
      code: 'matchNotAvailable',
    });
  });

  it('marks the sender to fold in a group, for the blocker alone', async () => {
    const listFoldedIds = async user => {
      const {others} = await user.call('getConversation', {
        conversationId: sharedMatchId,
      });
      return others
        .filter(({isBlockedByViewer}) => isBlockedByViewer)
        .map(({userId}) => userId);
    };

    assert.deepEqual(await listFoldedIds(blocker), [blocked.id]);
    assert.deepEqual(await listFoldedIds(blocked), []);
  });

  it("sends the blocker no notice of the blocked user's group message", async () => {
    await sendText(blocked, sharedMatchId);

    assert.ok(
      (await server.readNoticeKinds(teammate)).includes('messageReceived'),
    );
    assert.ok(
      !(await server.readNoticeKinds(blocker)).includes('messageReceived'),
    );
  });

  it('refuses a request as if the profile did not exist', async () => {
    await assert.rejects(sendRequest(blocked, blocker), {
      code: 'profileNotAvailable',
    });
    await assert.rejects(sendRequest(blocked, {id: 'unknown'}), {
      code: 'profileNotAvailable',
    });
  });
});

describe('blockUser', () => {
  it('ends pending requests in both directions', async () => {
    const [blocker, sender, recipient] = await server.createUsers(3);
    await sendRequest(sender, blocker);
    await sendRequest(blocker, recipient);
    await blockUser(blocker, sender);
    await blockUser(blocker, recipient);

    assert.equal(
      await server.readData(`messageRequests/${sender.id}_${blocker.id}`),
      undefined,
    );
    assert.equal(
      await server.readData(`messageRequests/${blocker.id}_${recipient.id}`),
      undefined,
    );
  });

  it('freezes a match chat whose only other member is the blocked organiser', async () => {
    const [organiser, player] = await server.createUsers(2);
    const {matchId} = await postMatch(server, organiser, {approved: [player]});
    await blockUser(player, organiser);

    await assert.rejects(sendText(organiser, matchId), {code: 'chatClosed'});
  });

  it('ends the roster link between a player and a club', async () => {
    const [club, player] = await Promise.all([
      createClub(server),
      server.createUser(),
    ]);
    await addToRoster(club, player);
    await blockUser(player, club);

    assert.equal(
      (await server.readData(`rosterLinks/${club.id}_${player.id}`)).isCurrent,
      false,
    );
  });

  it("refuses the caller's own id and an unknown id", async () => {
    const user = await server.createUser();

    await assert.rejects(blockUser(user, user), {code: 'invalidInput'});
    await assert.rejects(blockUser(user, {id: 'unknown'}), {
      code: 'profileNotAvailable',
    });
  });
});

describe('unblockUser', () => {
  it('reopens the chat only when neither block remains', async () => {
    const [first, second] = await server.createUsers(2);
    const conversationId = await openDirectChat(first, second);
    await blockUser(first, second);
    await blockUser(second, first);

    await first.call('unblockUser', {userId: second.id});
    await assert.rejects(sendText(first, conversationId), {code: 'chatClosed'});
    await second.call('unblockUser', {userId: first.id});
    await assert.doesNotReject(sendText(first, conversationId));
  });
});

describe('personal data of blocks', () => {
  async function createMutualBlock() {
    const [user, other] = await server.createUsers(2);
    await blockUser(user, other);
    await blockUser(other, user);
    return {user, other};
  }

  it('is exported without revealing who blocked the user', async () => {
    const {user} = await createMutualBlock();

    const {blocks} = await blocksPersonalData.exportData(
      server.createContext(),
      user.id,
    );

    assert.deepEqual(
      blocks.map(({blockerId}) => blockerId),
      [user.id],
    );
  });

  it('is erased in both directions', async () => {
    const {user, other} = await createMutualBlock();

    await blocksPersonalData.eraseData(server.createContext(), user.id);

    assert.deepEqual(await Promise.all([user, other].map(listBlockedIds)), [
      [],
      [],
    ]);
  });
});
