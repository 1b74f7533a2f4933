import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {LEGAL_DOCUMENTS} from '../../../domain/legal/documents';
import {DAY_MS} from '../../../domain/time';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {createTestServer} from '../../support/testServer';

describe('web pages for data rights', () => {
  const server = createTestServer();
  let webUrl;
  before(async () => {
    webUrl = await server.startWeb();
  });

  /** Sends a GET, or a POST of `fields`. */
  async function requestPage(url, fields?) {
    const response = await fetch(url, {
      method: fields ? 'POST' : 'GET',
      headers: {'Accept-Language': 'en'},
      body: fields && new URLSearchParams(fields),
    });
    return {status: response.status, text: await response.text()};
  }

  const readAccountState = async ({id}) =>
    (await server.readData(`users/${id}`)).accountState;
  const findInLatestMail = (address, pattern) =>
    server
      .getMailsTo(address)
      .findLast(({text}) => pattern.test(text))
      .text.match(pattern)[0];

  describe('legal documents', () => {
    for (const [name, legalDocument] of Object.entries(LEGAL_DOCUMENTS)) {
      for (const language of ['tr', 'en']) {
        it(`serves ${name} in ${language} with the operator from the settings`, async () => {
          const {operatorName, operatorEmail} = server.dependencies.config;

          const {text} = await requestPage(
            `${webUrl}/legal/${name}?lang=${language}`,
          );

          const expectedTexts = [
            legalDocument[language].title,
            legalDocument[language].sections.at(-1).heading,
            operatorName,
            operatorEmail,
          ];
          assert.deepEqual(
            expectedTexts.filter(expected => !text.includes(expected)),
            [],
          );
        });
      }
    }

    it('answers 404 for an unknown document', async () => {
      assert.equal((await requestPage(`${webUrl}/legal/cookies`)).status, 404);
    });
  });

  describe('deletion by an e-mailed code', () => {
    const submitForm = fields =>
      requestPage(`${webUrl}/account/delete`, fields);

    async function requestCode(email) {
      const {text} = await submitForm({email});
      return {
        challengeId: text.match(/[0-9a-f]{40}/)[0],
        code: findInLatestMail(email, /\d{6}/),
      };
    }

    it('deletes the account for the right code', async () => {
      const user = await server.createUser();

      const {text} = await submitForm(await requestCode(user.email));

      assert.match(text, /Your account is deleted/);
      assert.equal(await readAccountState(user), 'deleted');
    });

    it('keeps the account after five wrong codes, even for the right one', async () => {
      const user = await server.createUser();
      const attempt = await requestCode(user.email);
      for (let index = 0; index < 5; index += 1) {
        await submitForm({
          ...attempt,
          code: attempt.code === '111111' ? '222222' : '111111',
        });
      }

      assert.match((await submitForm(attempt)).text, /all 5 tries/);
      assert.equal(await readAccountState(user), 'active');
    });

    it('answers the same for a known and an unknown address', async () => {
      const user = await server.createUser();
      const readPage = async email =>
        (await submitForm({email})).text.replace(/[0-9a-f]{40}/, '');

      assert.equal(
        await readPage(user.email),
        await readPage('nobody@example.com'),
      );
    });

    it('tells the proven owner of an unknown address that it has no account', async () => {
      assert.match(
        (await submitForm(await requestCode('unknown@example.com'))).text,
        /No account has this address/,
      );
    });

    it('deletes the Auth record of a user who never registered', async () => {
      const {email} = await server.auth.createUser({
        email: 'unregistered@example.com',
        emailVerified: true,
      });

      await submitForm(await requestCode(email));

      assert.deepEqual((await server.auth.getUsers([{email}])).users, []);
    });

    it('does not accept a deletion code for signing in', async () => {
      const attempt = await requestCode((await server.createUser()).email);

      await assert.rejects(
        server.createCaller(null)('redeemSignInCode', attempt),
        {code: 'codeExpired'},
      );
    });

    it('names an invalid address', async () => {
      assert.match(
        (await submitForm({email: 'ali@'})).text,
        /Type a valid e-mail address/,
      );
    });

    it('says when to try again after ten codes', async () => {
      for (let index = 0; index < 10; index += 1) {
        await submitForm({email: 'limited@example.com'});
      }

      assert.match(
        (await submitForm({email: 'limited@example.com'})).text,
        /Try again at: \d\d\.\d\d\.\d{4}/,
      );
    });
  });

  describe("the guardian's page", () => {
    const WITHDRAWAL = {action: 'withdraw', confirmation: 'geri cek'};

    async function readGuardianLink(child, purpose) {
      await runDueJobs(server.createContext());
      return findInLatestMail(
        `veli.${child.email}`,
        new RegExp(`http\\S+/${purpose}/\\S+`),
      );
    }

    async function createChild(age = 16) {
      const child = await server.createUser({age, displayName: 'Ayşe <Güneş>'});
      return {child, url: await readGuardianLink(child, 'manage')};
    }

    it("shows the child's escaped name and changes nothing when opened", async () => {
      const {child, url} = await createChild();

      assert.match((await requestPage(url)).text, /Ayşe &lt;Güneş&gt;/);
      assert.equal(await readAccountState(child), 'active');
    });

    for (const action of ['withdraw', 'delete']) {
      it(`does not ${action} without the typed word`, async () => {
        const {child, url} = await createChild();

        assert.equal(
          (await requestPage(url, {action, confirmation: ''})).status,
          400,
        );
        assert.equal(await readAccountState(child), 'active');
      });
    }

    it('locks the account and hides the profile on withdrawal', async () => {
      const {child, url} = await createChild();

      await requestPage(url, WITHDRAWAL);

      await assert.rejects(child.call('listNotices', {}), {
        code: 'accountPending',
      });
      assert.equal(
        (await server.readData(`profiles/${child.id}`)).accountState,
        'pending_consent',
      );
    });

    it('does not let the child name another guardian after a withdrawal', async () => {
      const {child, url} = await createChild();
      await requestPage(url, WITHDRAWAL);

      await assert.rejects(
        child.call('resendConsentLink', {guardianEmail: 'friend@example.com'}),
        {code: 'guardianEmailLocked'},
      );
    });

    it('lets the same guardian consent again', async () => {
      const {child, url} = await createChild();
      await requestPage(url, WITHDRAWAL);
      await child.call('resendConsentLink', {guardianEmail: null});

      await requestPage(await readGuardianLink(child, 'consent'), {
        decision: 'grant',
        guardianName: 'Nermin Güneş',
      });

      assert.equal(await readAccountState(child), 'active');
    });

    it('deletes the account, which ends the link', async () => {
      const {child, url} = await createChild();

      await requestPage(url, {action: 'delete', confirmation: 'DELETE'});

      assert.equal(await readAccountState(child), 'deleted');
      assert.equal((await requestPage(url)).status, 410);
    });

    it('stops working when the child turns 18', async () => {
      const {child, url} = await createChild(17);
      server.advanceTime(300 * DAY_MS);

      assert.equal(
        (await requestPage(url, {action: 'delete', confirmation: 'DELETE'}))
          .status,
        410,
      );
      assert.equal(await readAccountState(child), 'active');
    });
  });
});
