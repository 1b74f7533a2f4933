import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS} from '../../../domain/time';
import {createTestServer} from '../../support/testServer';

const IDENTITY = {
  accountType: 'player',
  displayName: 'Ali Kaya',
  city: 'İzmir',
  positions: ['W'],
};

async function setUpRegistration(testContext, age) {
  const server = createTestServer(testContext);
  const {uid} = await server.auth.createUser({
    email: 'a.li@gmail.com',
    emailVerified: true,
  });
  const registerAccount = overrides =>
    server.createCaller(uid)('registerAccount', {
      birthDate: server.getBirthDate(age),
      identity: IDENTITY,
      guardianEmail: null,
      hasAcceptedTerms: true,
      language: 'tr',
      ...overrides,
    });
  return {server, uid, registerAccount};
}

describe('registerAccount', () => {
  it('keeps nothing of a 14-year-old', async testContext => {
    const {server, registerAccount} = await setUpRegistration(testContext, 14);

    await assert.rejects(registerAccount(), {code: 'underage'});

    assert.deepEqual((await server.auth.listUsers()).users, []);
    assert.deepEqual(await server.db.listCollections(), []);
  });

  it('keeps the first birth date', async testContext => {
    const {server, uid, registerAccount} = await setUpRegistration(
      testContext,
      16,
    );
    await registerAccount({guardianEmail: 'veli@example.com'});

    await registerAccount({birthDate: '1990-01-01'});

    assert.equal(
      (await server.readData(`users/${uid}`)).birthDate,
      server.getBirthDate(16),
    );
  });

  it("gives a club the manager's id", async testContext => {
    const {server, uid, registerAccount} = await setUpRegistration(
      testContext,
      40,
    );

    await registerAccount({identity: {...IDENTITY, accountType: 'club'}});

    assert.equal((await server.readData(`users/${uid}`)).role, 'club_manager');
    assert.equal((await server.readData(`clubs/${uid}`)).managerId, uid);
  });

  const refusedRegistrations = {
    guardianEmailRequired: {},
    guardianEmailIsOwn: {guardianEmail: 'Ali+veli@googlemail.com'},
    managerUnderage: {identity: {...IDENTITY, accountType: 'club'}},
    termsRequired: {hasAcceptedTerms: false},
    birthDateInvalid: {birthDate: '2999-01-01'},
    invalidInput: {role: 'moderator'},
  };
  for (const [code, overrides] of Object.entries(refusedRegistrations)) {
    it(`refuses a 16-year-old with ${code}`, async testContext => {
      const {registerAccount} = await setUpRegistration(testContext, 16);

      await assert.rejects(registerAccount(overrides), {code});
    });
  }
});

async function setUpConsent(testContext, options = {}) {
  const server = createTestServer(testContext);
  await server.startWeb();
  const child = await server.createUser({
    age: 17,
    isConsentPending: true,
    ...options,
  });
  const readLatestLink = async () => {
    await server.runBackgroundWork();
    return server.mails.at(-1).text.match(/http\S+/)[0];
  };
  const readState = async () =>
    (await server.readData(`users/${child.id}`)).accountState;
  return {
    server,
    child,
    link: await readLatestLink(),
    readLatestLink,
    readState,
  };
}

function postDecision(link, decision, guardianName = 'Nermin Güler') {
  return fetch(link, {
    method: 'POST',
    body: new URLSearchParams({decision, guardianName}),
  });
}

describe('the consent link', () => {
  it('changes nothing when it is opened', async testContext => {
    const {link, readState} = await setUpConsent(testContext);

    assert.equal((await fetch(link)).status, 200);

    assert.equal(await readState(), 'pending_consent');
  });

  it("needs the guardian's name", async testContext => {
    const {link, readState} = await setUpConsent(testContext);

    assert.equal((await postDecision(link, 'grant', ' ')).status, 400);

    assert.equal(await readState(), 'pending_consent');
  });

  it('activates the account once', async testContext => {
    const {link, readState} = await setUpConsent(testContext);

    await postDecision(link, 'grant');

    assert.equal((await postDecision(link, 'refuse')).status, 410);
    assert.equal(await readState(), 'active');
  });

  it('leaves the account pending after a refusal', async testContext => {
    const {link, readState} = await setUpConsent(testContext);

    await postDecision(link, 'refuse', '');

    assert.equal((await postDecision(link, 'grant')).status, 410);
    assert.equal(await readState(), 'pending_consent');
  });

  it('expires after 7 days', async testContext => {
    const {server, link} = await setUpConsent(testContext);

    server.advanceTime(7 * DAY_MS);

    assert.equal((await postDecision(link, 'grant')).status, 410);
  });

  it('is replaced by a resend to a corrected address', async testContext => {
    const {server, child, link, readLatestLink} =
      await setUpConsent(testContext);

    await child.call('resendConsentLink', {guardianEmail: 'anne@example.com'});

    assert.equal((await fetch(link)).status, 410);
    assert.equal((await fetch(await readLatestLink())).status, 200);
    assert.equal(server.mails.at(-1).to, 'anne@example.com');
  });

  it('is sent at most 5 times a day', async testContext => {
    const {child} = await setUpConsent(testContext);
    for (let resendIndex = 0; resendIndex < 4; resendIndex += 1) {
      await child.call('resendConsentLink', {guardianEmail: null});
    }

    await assert.rejects(
      child.call('resendConsentLink', {guardianEmail: null}),
      {code: 'rateLimited'},
    );
  });

  it("shows markup in the child's name as text", async testContext => {
    const {link} = await setUpConsent(testContext, {displayName: '<b>Ali</b>'});

    assert.match(
      await (await fetch(link)).text(),
      /<h2>&lt;b&gt;Ali&lt;\/b&gt;<\/h2>/,
    );
  });
});

describe('the 18th birthday', () => {
  it("ends the minor's limits but keeps the profile closed to visitors", async testContext => {
    const server = createTestServer(testContext);
    const {id} = await server.createUser({age: 17});

    server.advanceTime(300 * DAY_MS);
    await server.runSweep();

    const {isMinor, openToVisitors} = await server.readData(`profiles/${id}`);
    assert.deepEqual(
      {isMinor, openToVisitors},
      {isMinor: false, openToVisitors: false},
    );
    assert.equal(
      await server.readData(`users/${id}/private/guardian`),
      undefined,
    );
  });
});
