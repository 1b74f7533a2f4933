import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {after, describe, it} from 'node:test';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
} from 'firebase/auth';
import {SMTPServer} from 'smtp-server';
import {generateId, LocalServer} from '../../../dev/server/localServer';
import {readMailbox} from '../../../dev/server/mailbox';
import {readStack} from '../../../dev/server/stack';
import {DAY_MS, MINUTE_MS} from '../../../domain/time';
import {getIpAddress} from '../../../functions/src/core/ipAddress';
import {createSmtpMailer} from '../../../functions/src/mail/smtpMailer';
import {countOutcomes} from '../../support/outcomes';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

const EMAIL = 'ali@example.com';

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function requestCode(
  server,
  {email = EMAIL, challengeId = generateId(), ipAddress} = {},
) {
  await server.createCaller(null, ipAddress)('requestSignInCode', {
    challengeId,
    email,
    language: 'tr',
  });
  return {challengeId, code: server.mails.at(-1).text.match(/\d{6}/)[0]};
}

function redeemCode(server, attempt) {
  return server.createCaller(null)('redeemSignInCode', attempt);
}

describe('a sign-in code', () => {
  it('works once', async testContext => {
    const server = createTestServer(testContext);
    const attempt = await requestCode(server);

    await redeemCode(server, attempt);

    assert.equal((await server.auth.getUserByEmail(EMAIL)).emailVerified, true);
    await assert.rejects(redeemCode(server, attempt), {code: 'codeExpired'});
  });

  it('expires after 10 minutes', async testContext => {
    const server = createTestServer(testContext);
    const attempt = await requestCode(server);

    server.advanceTime(10 * MINUTE_MS);

    await assert.rejects(redeemCode(server, attempt), {code: 'codeExpired'});
  });

  it('works only with its own challenge id', async testContext => {
    const server = createTestServer(testContext);
    const {code} = await requestCode(server);

    await assert.rejects(
      redeemCode(server, {challengeId: generateId(), code}),
      {code: 'codeExpired'},
    );
  });

  it('is stored only as a hash', async testContext => {
    const server = createTestServer(testContext);
    const {code, challengeId} = await requestCode(server);

    const {docs} = await server.db.collection('challenges').get();

    assert.doesNotMatch(
      JSON.stringify([docs[0].id, docs[0].data()]),
      new RegExp(`\\b${code}\\b|${challengeId}`),
    );
  });

  it('stays valid when its request is retried', async testContext => {
    const server = createTestServer(testContext);
    const attempt = await requestCode(server);

    await requestCode(server, attempt);

    assert.ok((await redeemCode(server, attempt)).customToken);
  });

  it('gets no new tries when its request is retried', async testContext => {
    const server = createTestServer(testContext);
    const {challengeId, code} = await requestCode(server);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await assert.rejects(
        redeemCode(server, {challengeId, code: getIncorrectCode(code)}),
        {code: 'codeIncorrect'},
      );
    }

    const retry = await requestCode(server, {challengeId});

    await assert.rejects(redeemCode(server, retry), {
      code: 'codeAttemptsExceeded',
    });
  });

  it('is limited to 10 a day from one IP address, which leaves other addresses working', async testContext => {
    const server = createTestServer(testContext);
    for (let requestIndex = 0; requestIndex < 10; requestIndex += 1) {
      await requestCode(server);
    }

    await assert.rejects(requestCode(server), {code: 'rateLimited'});
    assert.match(
      (await requestCode(server, {ipAddress: '127.0.0.2'})).code,
      /^\d{6}$/,
    );
  });

  it('leaves no Auth record 30 days after an abandoned sign-up', async testContext => {
    const server = createTestServer(testContext);
    await redeemCode(server, await requestCode(server));

    server.advanceTime(30 * DAY_MS);
    await server.runSweep();

    assert.deepEqual((await server.auth.listUsers()).users, []);
  });
});

describe('sign-in through the callable', () => {
  const server = new LocalServer(readStack());
  after(() => server.close());

  async function startSignIn(
    testContext,
    email = `${generateId()}@example.com`,
  ) {
    const client = await createSdkClient(server, null);
    testContext.after(client.close);
    const challengeId = generateId();
    await client.call('requestSignInCode', {
      challengeId,
      email,
      language: 'en',
    });
    const mail = (await readMailbox(server.stack)).find(({to}) => to === email);
    return {client, email, challengeId, code: mail.text.match(/\d{6}/)[0]};
  }

  it('gives 20 simultaneous guesses only 5 tries', async testContext => {
    const {client, challengeId, code} = await startSignIn(testContext);

    const outcomes = await countOutcomes(
      Array.from({length: 20}, () =>
        client.call('redeemSignInCode', {
          challengeId,
          code: getIncorrectCode(code),
        }),
      ),
    );

    assert.deepEqual(outcomes, {codeIncorrect: 5, codeAttemptsExceeded: 15});
    await assert.rejects(client.call('redeemSignInCode', {challengeId, code}), {
      code: 'codeAttemptsExceeded',
    });
  });

  it('refuses a user who never proved their address', async testContext => {
    const {client, email} = await startSignIn(testContext);

    await createUserWithEmailAndPassword(client.auth, email, generateId());

    await assert.rejects(
      client.call('checkBirthDate', {birthDate: '1990-01-01'}),
      {code: 'unauthenticated'},
    );
  });

  it('gives the real owner another uid than the user who never proved the address', async testContext => {
    const {client, email, challengeId, code} = await startSignIn(testContext);
    const unverified = await createUserWithEmailAndPassword(
      client.auth,
      email,
      generateId(),
    );

    const {customToken} = await client.call('redeemSignInCode', {
      challengeId,
      code,
    });

    const owner = await signInWithCustomToken(client.auth, customToken);
    assert.notEqual(owner.user.uid, unverified.user.uid);
  });
});

describe('getIpAddress', () => {
  it('ignores X-Forwarded-For entries that the client supplied', () => {
    const request = {
      headers: {'x-forwarded-for': '127.0.0.9, 127.0.0.2'},
      socket: {},
    };

    assert.equal(getIpAddress(request, 1), '127.0.0.2');
  });
});

describe('the SMTP mailer', () => {
  async function connectSmtpServer(testContext, server, options) {
    const smtpServer = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth: ({username}, _session, callback) =>
        callback(null, {user: username}),
      ...options,
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    testContext.after(() => new Promise(resolve => smtpServer.close(resolve)));
    const url = `smtp://verkac:secret@127.0.0.1:${listener.address().port}`;
    server.dependencies.mailer = createSmtpMailer(
      url,
      'Verkaç <giris@verkac.example>',
    );
  }

  const input = {challengeId: generateId(), email: EMAIL, language: 'en'};

  it('delivers a code that signs in', async testContext => {
    const server = createTestServer(testContext);
    const deliveries = [];
    await connectSmtpServer(testContext, server, {
      async onData(stream, {envelope, user}, callback) {
        deliveries.push({
          user,
          recipients: envelope.rcptTo.map(({address}) => address),
          body: await readText(stream),
        });
        callback();
      },
    });

    await server.createCaller(null)('requestSignInCode', input);

    const [{user, recipients, body}] = deliveries;
    assert.deepEqual({user, recipients}, {user: 'verkac', recipients: [EMAIL]});
    const code = body.match(/code: (\d{6})/)[1];
    assert.ok(
      (await redeemCode(server, {challengeId: input.challengeId, code}))
        .customToken,
    );
  });

  it('reports a rejected recipient', async testContext => {
    const server = createTestServer(testContext);
    await connectSmtpServer(testContext, server, {
      onRcptTo: (_address, _session, callback) =>
        callback(new Error('No such mailbox')),
    });

    await assert.rejects(
      server.createCaller(null)('requestSignInCode', input),
      {code: 'mailFailed'},
    );
  });
});
