import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {onlineManager} from '@tanstack/react-query';
import fc from 'fast-check';
import {Refusal} from '../../../domain/refusal';
import {sendRequest} from '../../../src/services/core/request';
import {Outbox} from '../../../src/services/offline/outbox';
import {
  createDeferred,
  createDevice,
  createMemoryStorage,
} from '../../support/device';
import {postShare} from '../../support/media';
import {openDirectChat} from '../../support/messages';
import {createTestServer} from '../../support/testServer';

const WRITE_COUNT = 200;
const SEED = 20270108;
const FAULTS = [
  'cutConnection',
  'lostReply',
  'silentHang',
  'lateDelivery',
  'restartBeforeDelivery',
  'restartAfterDelivery',
];

/** Keeps 200 writes under the server's per-minute limits. */
const WRITE_INTERVAL_MS = 3000;

/** Runs the real Outbox against the real commands, through a connection that fails as `faults` dictates. */
class UnreliablePhone {
  injectedFaults = [];
  lateRequests = [];
  needsRestart = false;
  device = createDevice();
  operation = {
    kind: 'command',
    send: (_context, request) => this.sendAttempt(request),
  };

  constructor(
    readonly deliverRequest,
    readonly faults,
  ) {}

  /** The new process gets a copy of the storage, so nothing that the old one does later has an effect. */
  async restartApp() {
    this.device = createDevice(
      createMemoryStorage(Object.fromEntries(this.device.storage.values)),
    );
    await this.stopOutbox?.();
    this.needsRestart = false;
    this.outbox = new Outbox({platform: this.device, userId: 'ali'}, [
      this.operation,
    ]);
    await this.outbox.restore();
    this.stopOutbox = this.outbox.start();
  }

  async sendAttempt(request) {
    const fault = this.faults.shift();
    this.injectedFaults.push(fault);
    const waitForTimeout = () =>
      sendRequest(this.device, () => createDeferred().promise, 1);
    if (['none', 'lostReply', 'restartAfterDelivery'].includes(fault)) {
      await this.deliverRequest(request);
    }
    if (fault === 'cutConnection' || fault === 'lostReply') {
      await sendRequest(this.device, () =>
        Promise.reject(new Refusal('offline')),
      );
    } else if (fault === 'silentHang') {
      await waitForTimeout();
    } else if (fault === 'lateDelivery') {
      this.lateRequests.push(request);
      await waitForTimeout();
    } else if (fault !== 'none') {
      this.needsRestart = true;
      await createDeferred().promise;
    }
  }

  async drainOutbox() {
    while (
      this.outbox.getState().entries.some(({refusal}) => refusal === null)
    ) {
      await sleep(1);
      if (this.needsRestart) {
        await this.restartApp();
      }
      onlineManager.setOnline(true);
    }
    for (const request of this.lateRequests.splice(0)) {
      await this.deliverRequest(request);
    }
  }
}

describe('outbox replay', () => {
  const server = createTestServer();

  it('delivers 200 writes once each and in order, through cuts, lost replies, hangs and restarts', async testContext => {
    const [sender, recipient] = await server.createUsers(2);
    const conversationId = await openDirectChat(recipient, sender);
    const {shareId} = await postShare(server, recipient);
    const requests = Array.from({length: WRITE_COUNT}, (_item, index) =>
      index % 4 === 0
        ? {
            name: 'addComment',
            input: {
              shareId,
              commentId: `comment${index}`,
              text: `Comment ${index}`,
            },
          }
        : {
            name: 'sendMessage',
            input: {
              conversationId,
              messageId: `message${index}`,
              text: `Message ${index}`,
            },
          },
    );
    const faults = fc.sample(
      fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)),
      {seed: SEED, numRuns: 5 * WRITE_COUNT},
    );
    const phone = new UnreliablePhone(({name, input}) => {
      server.advanceTime(WRITE_INTERVAL_MS);
      return sender.call(name, input);
    }, faults);
    await phone.restartApp();
    testContext.after(() => phone.stopOutbox());

    for (const [index, request] of requests.entries()) {
      await phone.outbox.enqueue(phone.operation, request);
      if (index % 25 === 24) {
        await phone.drainOutbox();
      }
    }

    const snapshots = await Promise.all([
      server.db
        .collection(`conversations/${conversationId}/messages`)
        .where('senderId', '==', sender.id)
        .get(),
      server.db.collection('comments').get(),
    ]);
    const storedTexts = snapshots
      .flatMap(({docs}) => docs.map(document => document.data()))
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(({text}) => text);
    assert.deepEqual(
      storedTexts,
      requests.map(({input}) => input.text),
    );
    assert.equal(
      (await server.readData(`shares/${shareId}`)).commentCount,
      WRITE_COUNT / 4,
    );
    assert.deepEqual(
      new Set(phone.injectedFaults),
      new Set(['none', ...FAULTS]),
    );
    testContext.diagnostic(`${phone.injectedFaults.length} attempts`);
  });
});
