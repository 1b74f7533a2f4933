import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {
  appendMessage,
  createConversation,
  updateParticipants,
} from '../../domain/messages/conversation';
import {mergeMessages} from '../../domain/messages/history';
import {buildTimeline, getTextForMinor} from '../../domain/messages/timeline';
import {toTimestamp} from '../../domain/time';
import {assertProperty} from '../support/property';

function createRun(firstSequence, lastSequence, text = 'Selam') {
  return Array.from(
    {length: lastSequence - firstSequence + 1},
    (_item, index) => ({sequence: firstSequence + index, text}),
  );
}

function createMatchChat(playerJoinedAt) {
  const conversation = createConversation(
    {id: 'match', kind: 'match', memberIds: ['organiser', 'player']},
    0,
  );
  return updateParticipants(conversation, ['player'], {
    joinedAt: playerJoinedAt,
  });
}

describe('mergeMessages', () => {
  it('keeps the messages that have left the newer window', () => {
    assert.deepEqual(
      mergeMessages(createRun(1, 50), createRun(4, 53)),
      createRun(1, 53),
    );
  });

  it('takes overlapping messages from the newer run', () => {
    const merged = mergeMessages(
      createRun(1, 2, 'old'),
      createRun(2, 2, 'new'),
    );

    assert.deepEqual(
      merged.map(({text}) => text),
      ['old', 'new'],
    );
  });

  it('never leaves a gap, however far the window moves', () => {
    assertProperty(
      fc.property(
        fc.array(fc.integer({min: 1, max: 70}), {minLength: 1}),
        arrivalCounts => {
          let messages = [];
          let lastSequence = 0;
          for (const arrivalCount of arrivalCounts) {
            lastSequence += arrivalCount;
            messages = mergeMessages(
              messages,
              createRun(Math.max(1, lastSequence - 49), lastSequence),
            );
          }
          assert.deepEqual(
            messages,
            createRun(messages[0].sequence, lastSequence),
          );
        },
      ),
    );
  });
});

describe('appendMessage', () => {
  it('keeps createdAt increasing when a request that started earlier commits later', () => {
    const first = appendMessage(
      createMatchChat(0),
      {id: 'first', senderId: 'player'},
      2000,
    );
    const second = appendMessage(
      first.conversation,
      {id: 'second', senderId: 'organiser'},
      1000,
    );

    assert.equal(second.message.createdAt, 2001);
  });
});

describe('buildTimeline', () => {
  const conversation = createMatchChat(toTimestamp('2027-01-07', '20:00'));
  const messages = [
    {id: 'first', sequence: 1, createdAt: toTimestamp('2027-01-07', '23:59')},
    {id: 'second', sequence: 2, createdAt: toTimestamp('2027-01-08', '00:01')},
  ];
  const listKinds = loadedMessages =>
    buildTimeline(conversation, loadedMessages).map(({kind}) => kind);

  it('separates days at midnight in Turkey', () => {
    assert.deepEqual(listKinds(messages), [
      'day',
      'join',
      'message',
      'day',
      'message',
    ]);
  });

  it('starts with a message while older ones remain to be loaded', () => {
    assert.deepEqual(listKinds(messages.slice(1)), ['message']);
  });
});

describe('getTextForMinor', () => {
  const text = 'Ara: 0532 000 11 22';

  it('masks contact details from before the minor joined', () => {
    assert.equal(
      getTextForMinor(createMatchChat(1000), {text, createdAt: 999}, 'player'),
      'Ara: •••',
    );
  });

  it('delivers a later message unchanged', () => {
    assert.equal(
      getTextForMinor(createMatchChat(1000), {text, createdAt: 1001}, 'player'),
      text,
    );
  });
});
