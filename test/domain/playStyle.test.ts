import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getBadge, getNextBadge} from '../../domain/endorsements/playStyle';
import {
  getAccountAgeDays,
  getVoidReason,
} from '../../domain/endorsements/voiding';
import {DAY_MS} from '../../domain/time';

describe('badges', () => {
  for (const [points, badge, nextBadge] of [
    [4.5, 'none', 'bronze'],
    [5, 'bronze', 'silver'],
    [14.5, 'bronze', 'silver'],
    [15, 'silver', 'gold'],
    [39.5, 'silver', 'gold'],
    [40, 'gold', null],
  ]) {
    it(`at ${points} points the badge is ${badge} and the next is ${nextBadge}`, () =>
      assert.deepEqual(
        [getBadge(points), getNextBadge(points)],
        [badge, nextBadge],
      ));
  }
});

describe('getVoidReason', () => {
  const now = 100 * DAY_MS;

  it('voids an endorsement from an account just under 7 days old', () =>
    assert.equal(
      getVoidReason(getAccountAgeDays(now - 7 * DAY_MS + 1, now), [], now),
      'newAccount',
    ));

  it('accepts an endorsement from an account exactly 7 days old', () =>
    assert.equal(
      getVoidReason(getAccountAgeDays(now - 7 * DAY_MS, now), [], now),
      null,
    ));

  it('accepts the 20th endorsement in 24 hours', () =>
    assert.equal(getVoidReason(30, Array(19).fill(now), now), null));

  it('voids the 21st endorsement in 24 hours', () =>
    assert.equal(
      getVoidReason(30, Array(20).fill(now - DAY_MS + 1), now),
      'burst',
    ));

  it('ignores endorsements that are 24 hours old', () =>
    assert.equal(getVoidReason(30, Array(20).fill(now - DAY_MS), now), null));
});
