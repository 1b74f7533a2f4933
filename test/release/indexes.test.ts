import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {assertIndexesDeclared, toCompositeIndex} from '../runner/indexes';

const createAscendingField = fieldPath => ({fieldPath, order: 'ASCENDING'});
const createDescendingField = fieldPath => ({fieldPath, order: 'DESCENDING'});

function convertReport(...fields) {
  return toCompositeIndex({
    name: 'projects/demo/databases/(default)/collectionGroups/matches/indexes/_',
    queryScope: 'COLLECTION',
    fields: [...fields, createAscendingField('__name__')],
  });
}

describe('the index check', () => {
  it('requires an index for a filtered and sorted query', () => {
    assert.deepEqual(
      convertReport(
        createAscendingField('city'),
        createAscendingField('startsAt'),
      ),
      {
        collectionGroup: 'matches',
        queryScope: 'COLLECTION',
        fields: [
          createAscendingField('city'),
          createAscendingField('startsAt'),
        ],
      },
    );
  });

  it('requires no index for equality filters alone', () => {
    assert.equal(
      convertReport(
        createAscendingField('city'),
        createAscendingField('state'),
      ),
      null,
    );
  });

  it('keeps the document id when its direction is not the implicit one', () => {
    assert.deepEqual(convertReport(createDescendingField('startsAt')).fields, [
      createDescendingField('startsAt'),
      createAscendingField('__name__'),
    ]);
  });

  it('names a used index that is declared only in the other direction', () => {
    const used = convertReport(
      createAscendingField('city'),
      createAscendingField('startsAt'),
    );
    const declared = {
      ...used,
      fields: [createAscendingField('city'), createDescendingField('startsAt')],
    };
    assert.throws(
      () => assertIndexesDeclared([used], [declared]),
      /matches \(city ASCENDING, startsAt ASCENDING\)/,
    );
  });

  it('refuses more than 200 indexes', () => {
    const declared = Array.from({length: 201}, (_, index) =>
      convertReport(
        createAscendingField('city'),
        createAscendingField(`field${index}`),
      ),
    );
    assert.throws(() => assertIndexesDeclared([], declared), /declares 201/);
  });
});
