import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, describe, it} from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
} from 'firebase/firestore';
import {HOST} from '../../dev/environment';
import {createProfile} from '../../domain/profiles/profile';
import {createTestServer} from '../support/testServer';

/** Each key is also the user id. `owner` has blocked `blocked`. */
const ACCOUNTS = {
  owner: {},
  member: {},
  stranger: {},
  blocked: {},
  minor: {adultAt: Number.MAX_SAFE_INTEGER},
  manager: {role: 'club_manager'},
  moderator: {role: 'moderator'},
  pending: {accountState: 'pending_consent', adultAt: Number.MAX_SAFE_INTEGER},
  suspended: {accountState: 'suspended'},
  deleted: {accountState: 'deleted'},
};

export const ACTIVE_ACTORS = Object.keys(ACCOUNTS).filter(
  id => !ACCOUNTS[id].accountState,
);
export const INACTIVE_ACCOUNTS = ['pending', 'suspended', 'deleted'];

/** `unregistered` has a token but no account. `unverified` has the owner's uid from a password sign-in. */
export const ACTORS = [
  ...Object.keys(ACCOUNTS),
  'unregistered',
  'unverified',
  'visitor',
];

export function exceptActors(actors, ...excludedActors) {
  return actors.filter(actor => !excludedActors.includes(actor));
}

function createActorDocuments() {
  const documents = {
    'blocks/owner_blocked': {
      blockerId: 'owner',
      blockedId: 'blocked',
      createdAt: 1,
    },
  };
  for (const [id, overrides] of Object.entries(ACCOUNTS)) {
    const account = {
      id,
      role: 'player',
      accountState: 'active',
      adultAt: null,
      ...overrides,
    };
    documents[`users/${id}`] = account;
    documents[`profiles/${id}`] = createProfile(account, {
      accountType: id === 'manager' ? 'club' : 'player',
      displayName: 'Deniz Kaya',
      city: 'İstanbul',
      positions: ['CM'],
    });
  }
  return documents;
}

/** Replaces the project's rules when `npm run test:mutations` runs this file. */
async function loadMutatedRules({stack, projectId}) {
  const rulesPath = process.env.VERKAC_RULES_PATH;
  if (rulesPath) {
    const content = await readFile(rulesPath, 'utf8');
    await fetch(
      `http://${HOST}:${stack.ports.firestore}/emulator/v1/projects/${projectId}:securityRules`,
      {
        method: 'PUT',
        body: JSON.stringify({rules: {files: [{content}]}}),
      },
    );
  }
}

export function createRulesFixture() {
  const server = createTestServer();
  const clients = Object.fromEntries(
    [...Object.keys(ACCOUNTS), 'unregistered'].map(id => [
      id,
      server.createClientDb(id),
    ]),
  );
  clients.unverified = server.createClientDb('owner', {
    firebase: {sign_in_provider: 'password'},
  });
  clients.visitor = server.createClientDb(null);

  /** Writes `{path: data}` as the server. Null deletes the document. */
  function seedDocuments(documents) {
    const batch = server.db.batch();
    for (const [path, data] of Object.entries(documents)) {
      if (data) {
        batch.set(server.db.doc(path), data);
      } else {
        batch.delete(server.db.doc(path));
      }
    }
    return batch.commit();
  }

  /** Runs `operation(db, actor)` as `actor`. Fails on any error but a denial. */
  function isAllowed(actor, operation) {
    return operation(clients[actor], actor).then(
      () => true,
      error =>
        error.code === 'permission-denied' ? false : Promise.reject(error),
    );
  }

  /** Asserts that exactly `expectedActors` may run `operation`. `documents` are restored after each success. */
  async function assertAllowedActors(
    operation,
    expectedActors,
    documents = {},
  ) {
    const allowedActors = [];
    await seedDocuments(documents);
    for (const actor of ACTORS) {
      if (await isAllowed(actor, operation)) {
        allowedActors.push(actor);
        await seedDocuments(documents);
      }
    }
    assert.deepEqual(allowedActors.sort(), [...expectedActors].sort());
  }

  /** Tests the five operations on `path` as every actor. An operation missing from `expected` is open to nobody. */
  function describeDocumentAccess(path, data, expected = {}) {
    const collectionPath = path.slice(0, path.lastIndexOf('/'));
    const operations = {
      get: db => getDoc(doc(db, path)),
      list: db => getDocs(query(collection(db, collectionPath), limit(10))),
      create: db => setDoc(doc(db, path), data),
      update: db => setDoc(doc(db, path), data),
      delete: db => deleteDoc(doc(db, path)),
    };
    describe(path, () => {
      for (const [name, operation] of Object.entries(operations)) {
        const actors = expected[name] ?? [];
        it(`allows ${name} to ${actors.join(', ') || 'nobody'}`, () =>
          assertAllowedActors(operation, actors, {
            [path]: name === 'create' ? null : data,
          }));
      }
    });
  }

  const actorDocuments = createActorDocuments();
  before(() =>
    Promise.all([seedDocuments(actorDocuments), loadMutatedRules(server)]),
  );
  return {
    server,
    actorDocuments,
    seedDocuments,
    isAllowed,
    assertAllowedActors,
    describeDocumentAccess,
  };
}
