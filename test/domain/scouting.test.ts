import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  EMPTY_SCOUTING_FILTER,
  FULL_AGE_RANGE,
  listAges,
  selectAge,
} from '../../domain/scouting/filter';
import {getQueryKeys} from '../../domain/scouting/filterKeys';

it("keeps every age range within Firestore's 30 disjunctions", () => {
  const ranges = listAges(FULL_AGE_RANGE).flatMap(minAge =>
    listAges({...FULL_AGE_RANGE, minAge}).map(maxAge => ({minAge, maxAge})),
  );
  const keyCounts = ranges.map(
    range => getQueryKeys('club', {...EMPTY_SCOUTING_FILTER, ...range}).length,
  );
  assert.ok(Math.max(...keyCounts) <= 30);
});

describe('selectAge', () => {
  it('starts a new range when one is complete', () =>
    assert.deepEqual(selectAge({minAge: 17, maxAge: 24}, 20), {
      minAge: 20,
      maxAge: 20,
    }));

  it('extends a single age upwards', () =>
    assert.deepEqual(selectAge({minAge: 20, maxAge: 20}, 24), {
      minAge: 20,
      maxAge: 24,
    }));

  it('extends a single age downwards', () =>
    assert.deepEqual(selectAge({minAge: 20, maxAge: 20}, 17), {
      minAge: 17,
      maxAge: 20,
    }));
});
