import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS, MINUTE_MS} from '../../../domain/time';
import {mailUrgentNotices} from '../../../functions/src/notices/mailUrgentNotices';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {postMatch} from '../../support/matches';
import {createNotice, findInboxItem} from '../../support/notices';
import {createTestServer} from '../../support/testServer';

export function describeUrgentMail() {
  describe('mail for urgent notices', () => {
    const server = createTestServer();

    async function approvePlayer(playerOptions?) {
      const [organiser, player] = await Promise.all([
        server.createUser(),
        server.createUser(playerOptions),
      ]);
      const {matchId} = await postMatch(server, organiser, {
        approved: [player],
      });
      return {organiser, player, matchId};
    }

    async function sendMailAfter(durationMs) {
      server.advanceTime(durationMs);
      await mailUrgentNotices(server.createContext());
      await runDueJobs(server.createContext());
    }

    const getSubjects = user =>
      server.getMailsTo(user.email).map(({subject}) => subject);

    it('is sent by the sweep, with the time, neighbourhood and link but not the address', async () => {
      const {player, matchId} = await approvePlayer();
      server.advanceTime(5 * MINUTE_MS);

      await server.runSweep();

      const [{text}] = server.getMailsTo(player.email);
      assert.match(
        text,
        new RegExp(`21:00 · Fikirtepe, Kadıköy, İstanbul\nhttp.*/m/${matchId}`),
      );
      assert.doesNotMatch(text, /Yıldıztepe|Çınarlı/);
    });

    it('is not sent before five minutes', async () => {
      const {player} = await approvePlayer();

      await sendMailAfter(4 * MINUTE_MS);

      assert.deepEqual(getSubjects(player), []);
    });

    it('is sent once', async () => {
      const {player} = await approvePlayer();

      await sendMailAfter(5 * MINUTE_MS);
      await sendMailAfter(5 * MINUTE_MS);

      assert.deepEqual(getSubjects(player), ["Verkaç: You're in the squad"]);
    });

    it("is written in the recipient's language", async () => {
      const user = await server.createUser({language: 'tr'});
      await createNotice(server, user, {kind: 'applicationOffered'});

      await sendMailAfter(5 * MINUTE_MS);

      assert.deepEqual(getSubjects(user), [
        'Verkaç: Bir kulüpten teklif aldın',
      ]);
    });

    it('combines several answers into one mail', async () => {
      const [organiser, ...players] = await server.createUsers(4);
      await postMatch(server, organiser, {pending: players});

      await sendMailAfter(5 * MINUTE_MS);

      assert.deepEqual(getSubjects(organiser), [
        'Verkaç: Someone wants to join your match',
      ]);
    });

    it('mentions only the cancellation of a cancelled match', async () => {
      const {organiser, player, matchId} = await approvePlayer();
      await organiser.call('cancelMatch', {matchId});

      await sendMailAfter(5 * MINUTE_MS);

      assert.deepEqual(getSubjects(player), [
        'Verkaç: Your match was cancelled',
      ]);
      assert.doesNotMatch(server.getMailsTo(player.email)[0].text, /squad/);
    });

    const suppressions = {
      async 'the notice was read'({player}) {
        const {notice} = await findInboxItem(player, 'responseApproved');
        await player.call('markNoticesRead', {noticeIds: [notice.id]});
      },
      'the topic is muted': ({player}) =>
        server.db
          .doc(`settings/${player.id}`)
          .update({mutedMailTopics: ['matches']}),
      'the recipient is suspended': ({player}) =>
        server.db.doc(`users/${player.id}`).update({accountState: 'suspended'}),
      'the actor is blocked': ({player, organiser}) =>
        player.call('blockUser', {userId: organiser.id}),
      'the match has started': () => server.advanceTime(2 * DAY_MS),
    };
    for (const [title, suppressMail] of Object.entries(suppressions)) {
      it(`is not sent if ${title}`, async () => {
        const scenario = await approvePlayer();
        await suppressMail(scenario);

        await sendMailAfter(5 * MINUTE_MS);

        assert.deepEqual(getSubjects(scenario.player), []);
      });
    }

    it('is not sent for a notice that is not urgent', async () => {
      const user = await server.createUser();
      await createNotice(server, user, {kind: 'commentReceived'});

      await sendMailAfter(5 * MINUTE_MS);

      assert.deepEqual(getSubjects(user), []);
    });
  });
}
