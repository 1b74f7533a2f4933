import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {getHistory} from '../../domain/announcements/history';
import {
  applyOffer,
  createOfferFormValues,
  offerFormSchema,
} from '../../domain/announcements/offer';
import {
  applyTransition,
  resolveApplication,
  submitApplication,
} from '../../domain/announcements/stateMachine';
import {Refusal} from '../../domain/refusal';
import {assertProperty} from '../support/property';

const NOW = Date.parse('2027-01-08T12:00:00+03:00');
const ANNOUNCEMENT = {
  id: 'announcement',
  clubId: 'club',
  state: 'open',
  closedAt: null,
};
const SUBMITTED = submitApplication(
  ANNOUNCEMENT,
  undefined,
  {id: 'application', playerId: 'player'},
  NOW,
);
const EVENTS = [
  'shortlist',
  'offer',
  'reject',
  'close',
  'withdraw',
  'accept',
  'decline',
];

/** Every valid history, and the state in which it ends. */
const STATE_BY_HISTORY = {
  submit: 'submitted',
  'submit reject': 'rejected',
  'submit close': 'rejected',
  'submit withdraw': 'withdrawn',
  'submit offer': 'offered',
  'submit offer accept': 'accepted',
  'submit offer decline': 'rejected',
  'submit offer reject': 'rejected',
  'submit offer close': 'rejected',
  'submit shortlist': 'shortlisted',
  'submit shortlist reject': 'rejected',
  'submit shortlist close': 'rejected',
  'submit shortlist withdraw': 'withdrawn',
  'submit shortlist offer': 'offered',
  'submit shortlist offer accept': 'accepted',
  'submit shortlist offer decline': 'rejected',
  'submit shortlist offer reject': 'rejected',
  'submit shortlist offer close': 'rejected',
};

// Most events end an application, so the two that advance it are drawn more often.
const eventSequences = fc.array(
  fc.oneof(fc.constantFrom(...EVENTS), fc.constantFrom('shortlist', 'offer')),
  {maxLength: 8},
);

/** Applies `events` one millisecond apart, and skips those that are refused. */
function applyEvents(events) {
  return events.reduce((application, event, index) => {
    try {
      return applyTransition(application, event, NOW + index + 1);
    } catch (error) {
      assert.ok(error instanceof Refusal);
      return application;
    }
  }, SUBMITTED);
}

function getExpectedHistory(events) {
  return events.reduce(
    (history, event) =>
      `${history} ${event}` in STATE_BY_HISTORY
        ? `${history} ${event}`
        : history,
    'submit',
  );
}

describe('the application state machine', () => {
  it('follows exactly the valid histories under any order of events', () => {
    const reachedHistories = new Set();
    assertProperty(
      fc.property(eventSequences, events => {
        const application = applyEvents(events);
        const history = getHistory(application)
          .map(({event}) => event)
          .join(' ');
        assert.equal(history, getExpectedHistory(events));
        assert.equal(application.state, STATE_BY_HISTORY[history]);
        reachedHistories.add(history);
      }),
      1000,
    );
    assert.deepEqual(reachedHistories, new Set(Object.keys(STATE_BY_HISTORY)));
  });

  it('treats a repeat of the last event as a replay', () => {
    assertProperty(
      fc.property(eventSequences, events => {
        const application = applyEvents(events);
        fc.pre(application !== SUBMITTED);
        assert.equal(
          applyTransition(application, application.lastEvent, NOW + 100),
          application,
        );
      }),
    );
  });

  it('resolves an application of a closed announcement as the close event would', () => {
    assertProperty(
      fc.property(eventSequences, events => {
        const closed = {
          ...ANNOUNCEMENT,
          state: 'closed',
          closedAt: NOW + events.length + 1,
        };
        assert.deepEqual(
          resolveApplication(applyEvents(events), closed),
          applyEvents([...events, 'close']),
        );
      }),
    );
  });

  for (const [previousEvent, event, code] of [
    ['shortlist', 'accept', 'applicationNotOffered'],
    ['offer', 'withdraw', 'applicationAlreadyOffered'],
    ['withdraw', 'offer', 'applicationWithdrawn'],
    ['reject', 'offer', 'applicationEnded'],
    ['close', 'withdraw', 'announcementClosed'],
  ]) {
    it(`refuses ${event} after ${previousEvent} with ${code}`, () => {
      assert.throws(
        () => applyTransition(applyEvents([previousEvent]), event, NOW),
        {code},
      );
    });
  }
});

describe('an offer', () => {
  const createOffer = time => ({
    trialAt: Date.parse(`${time}:00+03:00`),
    trialPlace: '',
    note: '',
  });

  for (const time of ['2027-01-08T12:01', '2027-04-08T23:59']) {
    it(`accepts a trial at ${time}`, () => {
      assert.deepEqual(
        applyOffer(SUBMITTED, createOffer(time), NOW).offer,
        createOffer(time),
      );
    });
  }

  for (const time of ['2027-01-08T12:00', '2027-04-09T00:00']) {
    it(`refuses a trial at ${time}`, () => {
      assert.throws(() => applyOffer(SUBMITTED, createOffer(time), NOW), {
        code: 'trialDateOutOfRange',
      });
    });
  }

  it("reads the form's date and time on Turkey's clock", () => {
    const offer = offerFormSchema.parse({
      ...createOfferFormValues(NOW),
      hasTrialDate: true,
    });
    assert.deepEqual(offer, createOffer('2027-01-15T19:00'));
  });
});
