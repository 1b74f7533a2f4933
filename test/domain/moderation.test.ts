import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getAvailableActions,
  getStateAfterAction,
  isOverdue,
} from '../../domain/moderation/cases';
import {toMaskedSegments} from '../../domain/moderation/masking';
import {getMainReason} from '../../domain/moderation/reports';

describe('getAvailableActions', () => {
  for (const [caseState, targetState, authorState, expected] of [
    ['open', 'visible', 'unrestricted', ['dismiss', 'hide', 'suspend']],
    ['open', 'deleted', 'unrestricted', ['dismiss', 'suspend']],
    ['open', 'visible', 'suspended', ['dismiss', 'hide', 'reinstate']],
    ['open', 'visible', 'deleted', ['dismiss']],
    ['dismissed', 'visible', 'unrestricted', ['hide', 'suspend']],
    ['actioned', 'hidden', 'suspended', ['restore', 'reinstate']],
    ['actioned', 'hidden', 'deleted', []],
  ]) {
    it(`returns [${expected}] for case ${caseState}, target ${targetState}, author ${authorState}`, () => {
      assert.deepEqual(
        getAvailableActions({caseState, targetState, authorState}),
        expected,
      );
    });
  }
});

it('keeps a case open when its author is reinstated', () => {
  assert.equal(getStateAfterAction('open', 'reinstate'), 'open');
});

it('counts a case as overdue from the millisecond after dueAt', () => {
  assert.deepEqual(
    [1000, 1001].map(now => isOverdue({dueAt: 1000}, now)),
    [false, true],
  );
});

it('titles a case with its most severe reason', () => {
  assert.equal(
    getMainReason({reasons: ['spam', 'childSafety', 'harassment']}),
    'childSafety',
  );
});

describe('toMaskedSegments', () => {
  it('replaces each contact detail with its kind', () => {
    assert.deepEqual(toMaskedSegments('ali@example.com veya 0532 123 45 67'), [
      {maskedKind: 'email'},
      ' veya ',
      {maskedKind: 'phone'},
    ]);
  });

  it('keeps football notation', () => {
    assert.deepEqual(toMaskedSegments('4-4-2, 21.00-22.00'), [
      '4-4-2, 21.00-22.00',
    ]);
  });

  it('returns no segment for empty text', () => {
    assert.deepEqual(toMaskedSegments(''), []);
  });
});
