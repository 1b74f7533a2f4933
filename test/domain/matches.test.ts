import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {getTimeRange} from '../../domain/matches/alerts';
import {createFormValues, parseFee} from '../../domain/matches/form';
import {applyEdit, buildMatch} from '../../domain/matches/lifecycle';
import {
  applyApproval,
  applyDeparture,
  applyResponse,
} from '../../domain/matches/responses';
import {getNextWeeklyStart, WEEK_MS} from '../../domain/matches/schedule';
import {listSlots} from '../../domain/matches/slots';
import {Refusal} from '../../domain/refusal';
import {HOUR_MS, toTimestamp} from '../../domain/time';
import {assertProperty} from '../support/property';

const NOW = toTimestamp('2027-01-08', '12:00');
const DETAILS = {
  startsAt: toTimestamp('2027-01-08', '21:00'),
  city: 'İstanbul',
  district: 'Kadıköy',
  neighbourhood: 'Moda',
  missingCount: 2,
  keeperCount: 1,
  note: '',
  teamSize: null,
  level: null,
  fee: null,
};

function createMatch(overrides = {}) {
  return buildMatch(
    {id: 'm', creatorId: 'organiser', isCreatorMinor: false},
    {...DETAILS, ...overrides},
    NOW,
  );
}

function approveNewPlayer(match, playerId, isKeeper) {
  return applyApproval(
    applyResponse(match, undefined, {playerId, isKeeper}, NOW),
    NOW,
  ).match;
}

function applyStep(
  match,
  response,
  {action, playerId, isKeeper, missingCount},
) {
  if (action === 'edit') {
    return {match: applyEdit(match, {...DETAILS, missingCount}, NOW), response};
  }
  if (action === 'respond' || !response) {
    return applyResponse(match, response, {playerId, isKeeper}, NOW);
  }
  return action === 'approve'
    ? applyApproval({match, response}, NOW)
    : applyDeparture({match, response}, action, NOW);
}

describe('slots', () => {
  it('agree with the approved responses after any sequence of actions', () => {
    const step = fc.record({
      action: fc.constantFrom(
        'respond',
        'approve',
        'approve',
        'declined',
        'withdrawn',
        'edit',
      ),
      playerId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      isKeeper: fc.boolean(),
      missingCount: fc.integer({min: 1, max: 4}),
    });
    assertProperty(
      fc.property(fc.array(step, {minLength: 20, maxLength: 60}), steps => {
        let match = createMatch();
        const responses = {};
        for (const current of steps) {
          try {
            const result = applyStep(
              match,
              responses[current.playerId],
              current,
            );
            match = result.match;
            responses[current.playerId] = result.response;
          } catch (error) {
            assert.ok(error instanceof Refusal, error);
          }
          const approvedCount = Object.values(responses).filter(
            response => response?.state === 'approved',
          ).length;
          assert.equal(match.approvedCount, approvedCount);
          assert.ok(approvedCount <= match.missingCount);
          assert.equal(
            match.state,
            approvedCount === match.missingCount ? 'full' : 'open',
          );
        }
      }),
    );
  });

  it('reserve the last slot for a keeper', () => {
    const match = approveNewPlayer(createMatch(), 'a', false);

    assert.deepEqual(listSlots(match), ['taken', 'keeper']);
    assert.throws(() => approveNewPlayer(match, 'b', false), {
      code: 'onlyKeeperSlotsOpen',
    });
  });

  it('cannot be fewer than the approved players', () => {
    const match = approveNewPlayer(
      approveNewPlayer(createMatch(), 'a', false),
      'b',
      true,
    );

    assert.throws(() => applyEdit(match, {...DETAILS, missingCount: 1}, NOW), {
      code: 'missingCountBelowApproved',
    });
  });
});

describe('buildMatch', () => {
  it('accepts the 90th day and refuses the 91st', () => {
    assert.equal(
      createMatch({startsAt: toTimestamp('2027-04-08', '23:00')}).state,
      'open',
    );
    assert.throws(() => createMatch({startsAt: toTimestamp('2027-04-09')}), {
      code: 'matchTooFarAhead',
    });
  });

  it('refuses a district of another city', () => {
    assert.throws(() => createMatch({city: 'Ankara'}), {
      code: 'districtRequired',
    });
  });
});

describe('parseFee', () => {
  const cases = {
    ' ': null,
    '0': 0,
    '150 TL': 150,
    '₺150': 150,
    '150,00': 150,
    '1.500': 1500,
    '1.000': 1000,
    '1 500': 1500,
    '150,5': NaN,
    '150-200': NaN,
    TL: NaN,
  };
  for (const [text, expected] of Object.entries(cases)) {
    it(`parses "${text}" as ${expected}`, () =>
      assert.equal(parseFee(text), expected));
  }
});

describe('createFormValues', () => {
  it('starts on the next day when the usual time has passed', () => {
    assert.equal(
      createFormValues('İzmir', null, toTimestamp('2027-01-08', '22:00')).date,
      '2027-01-09',
    );
  });
});

describe('getTimeRange', () => {
  const cases = [
    ['2027-01-08', '17:59', 'weekday_day'],
    ['2027-01-08', '18:00', 'weekday_evening'],
    ['2027-01-09', '00:30', 'weekday_evening'],
    ['2027-01-09', '09:00', 'weekend_day'],
    ['2027-01-10', '23:00', 'weekend_evening'],
  ];
  for (const [date, time, expected] of cases) {
    it(`maps ${date} ${time} to ${expected}`, () =>
      assert.equal(getTimeRange(toTimestamp(date, time)), expected));
  }
});

describe('getNextWeeklyStart', () => {
  it('skips the weeks that have passed', () => {
    assert.equal(
      getNextWeeklyStart(NOW, NOW + WEEK_MS + HOUR_MS),
      NOW + 2 * WEEK_MS,
    );
  });
});
