import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {countRuleLookups} from './ruleLookups';

/** Production's limit. The emulator allows a query 20. */
const MAX_LOOKUPS = 10;

describe('rule lookups', () => {
  it('counts each distinct document once, through nested functions', () => {
    const source = `service cloud.firestore {
      function readUser(id) { return get(/users/$(id)).data; }
      match /items/{itemId} {
        function isPair(first, second) {
          let user = readUser(first);
          return exists(/users/$(first)) && readUser(user.friendId).get('id', '') == readUser(second).id;
        }
        allow get: if isPair('a', 'b') || isPair('a', 'c');
      }
    }`;
    assert.deepEqual(countRuleLookups(source), [
      {rule: 'get /items/{itemId}', lookupCount: 4},
    ]);
  });

  it('analyses every allow statement of the rules', async () => {
    const source = await readFile('firestore.rules', 'utf8');
    assert.equal(
      countRuleLookups(source).length,
      source.match(/^\s*allow /gm).length,
    );
  });

  it('finds no rule that needs more than 10', async () => {
    const rules = countRuleLookups(await readFile('firestore.rules', 'utf8'));
    assert.deepEqual(
      rules.filter(({lookupCount}) => lookupCount > MAX_LOOKUPS),
      [],
    );
  });
});
