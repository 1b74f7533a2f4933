import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {getFunctionUrl} from '../../dev/environment';
import {generateId, LocalServer} from '../../dev/server/localServer';
import {readStack} from '../../dev/server/stack';
import {commands} from '../../domain/commands';
import {isTransientRefusal, Refusal} from '../../domain/refusal';
import {createClub, createModerator} from '../support/clubs';
import {
  createInvalidInputs,
  createNestedValue,
  MUTATORS,
} from '../support/inputMutations';
import {getTomorrow} from '../support/matches';
import {postShare} from '../support/media';
import {generateValidValues} from '../support/schemaSamples';
import {createSdkClient} from '../support/sdkClient';
import {createTestServer} from '../support/testServer';

const SAMPLES_PER_COMMAND = 8;

/** A cursor is opaque to its schema, so a random string would stop at the cursor's parser. */
const CURSORS = [
  null,
  '[0,"unknown"]',
  '["text","first_second"]',
  '[1e308,"unknown"]',
  'not JSON',
];

/** Every other `token` command checks the account in its handler, and must refuse like an `active` one. */
const ACCOUNTLESS_COMMANDS = [
  'checkBirthDate',
  'registerAccount',
  'listNeighbourhoods',
  'deleteAccount',
];

const server = createTestServer();
const USER_FACTORIES = {
  player: () => server.createUser(),
  club_manager: () => createClub(server),
  moderator: () => createModerator(server),
};
const ROLES = Object.keys(USER_FACTORIES);

function isDeliberateRefusal(error) {
  return error instanceof Refusal && !isTransientRefusal(error);
}

function generateInputs(schema) {
  return generateValidValues(schema)
    .slice(0, SAMPLES_PER_COMMAND)
    .map((input, index) =>
      'cursor' in input
        ? {...input, cursor: CURSORS[index % CURSORS.length]}
        : input,
    );
}

describe('malformed input', () => {
  const usersByRole = {};
  before(async () => {
    for (const role of ROLES) {
      usersByRole[role] = await USER_FACTORIES[role]();
    }
  });

  for (const [name, {input: schema, roles = ROLES}] of Object.entries(
    commands,
  )) {
    for (const [description, mutate] of Object.entries(MUTATORS)) {
      const invalidInputs = createInvalidInputs(
        generateValidValues(schema),
        mutate,
      );
      if (invalidInputs.length === 0) {
        continue;
      }
      it(`${name} refuses ${description}`, async () => {
        for (const {path, input} of invalidInputs) {
          // The handler would also refuse the unknown ids, so the schema is checked as well.
          assert.equal(schema.safeParse(input).success, false, path);
          await assert.rejects(
            usersByRole[roles[0]].call(name, input),
            isDeliberateRefusal,
            path,
          );
        }
      });
    }
  }
});

describe('well-formed input with unknown ids', () => {
  for (const [name, {input: schema, roles = ROLES}] of Object.entries(
    commands,
  )) {
    it(`${name} succeeds or refuses`, async () => {
      const user = await USER_FACTORIES[roles[0]]();
      const internalErrors = [];
      for (const input of generateInputs(schema)) {
        await user.call(name, input).catch(error => {
          if (!isDeliberateRefusal(error)) {
            internalErrors.push(`${JSON.stringify(input)}: ${error.message}`);
          }
        });
      }
      assert.deepEqual(internalErrors, []);
    });
  }
});

describe('a lone surrogate, which Firestore rejects as invalid UTF-8,', () => {
  it('is removed from stored text', async () => {
    const {shareId} = await postShare(server, await server.createUser(), {
      text: 'Gol\ud83d',
    });
    assert.equal((await server.readData(`shares/${shareId}`)).text, 'Gol');
  });

  it('is refused as a query filter', async () => {
    const {call} = await server.createUser();
    await assert.rejects(
      call('listMatches', {
        date: getTomorrow(server),
        city: 'İstanbul',
        districts: ['\ud83d'],
      }),
      isDeliberateRefusal,
    );
  });
});

describe('access', () => {
  const INACTIVE_STATES = ['pending_consent', 'suspended', 'deleted'];
  const callers = {
    visitor: server.createCaller(null),
    unregistered: server.createCaller(generateId()),
  };
  before(async () => {
    for (const role of ROLES) {
      for (const accountState of ['active', ...INACTIVE_STATES]) {
        const {id, call} = await USER_FACTORIES[role]();
        await server.db.doc(`users/${id}`).update({accountState});
        callers[`${accountState} ${role}`] = call;
      }
    }
  });

  /** Returns the expected refusal code by caller. */
  function getExpectedRefusals(name, {access, roles = ROLES}) {
    const expected = {visitor: 'unauthenticated'};
    if (ACCOUNTLESS_COMMANDS.includes(name)) {
      return expected;
    }
    expected.unregistered = 'accountMissing';
    expected[`deleted ${roles[0]}`] = 'accountMissing';
    if (access === 'account') {
      return expected;
    }
    expected[`pending_consent ${roles[0]}`] = 'accountPending';
    expected[`suspended ${roles[0]}`] = 'accountSuspended';
    for (const role of ROLES.filter(candidate => !roles.includes(candidate))) {
      expected[`active ${role}`] = 'permissionDenied';
    }
    return expected;
  }

  for (const [name, contract] of Object.entries(commands).filter(
    ([, {access}]) => access !== 'public',
  )) {
    const expected = getExpectedRefusals(name, contract);
    it(`${name} refuses: ${Object.keys(expected).join(', ')}`, async () => {
      const [input] = generateInputs(contract.input);
      const outcomes = await Promise.all(
        Object.keys(expected).map(async caller => [
          caller,
          await callers[caller](name, input).then(
            () => 'success',
            error => error.code,
          ),
        ]),
      );
      assert.deepEqual(Object.fromEntries(outcomes), expected);
    });
  }
});

describe('the callable', () => {
  const sharedServer = new LocalServer(readStack());
  let client;
  before(async () => {
    const {id} = await sharedServer.createUser({city: 'Bayburt'});
    client = await createSdkClient(sharedServer, id);
  });
  after(() => Promise.all([client.close(), sharedServer.close()]));

  for (const [description, name, input, code] of [
    ['an unknown command', 'unknownCommand', {}, 'invalidInput'],
    ['an inherited property as a command', 'constructor', {}, 'invalidInput'],
    ['null as input', 'blockUser', null, 'invalidInput'],
    ['a wrong type', 'blockUser', {userId: 7}, 'invalidInput'],
    ['a path as an id', 'blockUser', {userId: 'first/second'}, 'invalidInput'],
    [
      'an unknown field',
      'blockUser',
      {userId: 'unknown', role: 'moderator'},
      'invalidInput',
    ],
    [
      '1,000 levels of nesting',
      'blockUser',
      {userId: createNestedValue(1000)},
      'invalidInput',
    ],
    [
      'a request of 1 MB',
      'blockUser',
      {userId: 'a'.repeat(2 ** 20)},
      'requestTooLarge',
    ],
  ]) {
    it(`answers ${description} with ${code}`, () =>
      assert.rejects(client.call(name, input), {code}));
  }

  // The client SDK encodes recursively, so this request bypasses it.
  it('answers 5,000 levels of nesting with invalidInput', async () => {
    const input = '['.repeat(5000) + ']'.repeat(5000);
    const response = await fetch(
      getFunctionUrl(sharedServer.stack.ports, 'api'),
      {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: `{"data":{"name":"getOperator","input":${input}}}`,
      },
    );
    const {error} = await response.json();
    assert.equal(error.details?.code, 'invalidInput');
  });
});
