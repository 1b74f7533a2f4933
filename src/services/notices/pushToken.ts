import {onlineManager} from '@tanstack/react-query';
import {doc, serverTimestamp, type DocumentReference} from 'firebase/firestore';
import {Refusal} from '../../../domain/refusal';
import {toPairId} from '../../../domain/schemas';
import {SECOND_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {generateId} from '../core/commands';
import {sendOwnerWrite} from '../core/ownerWrite';
import {sendRequest} from '../core/request';
import {getUserKeyPrefix} from '../offline/storage';

const REMOVAL_TIMEOUT_MS = 5 * SECOND_MS;

function getDeviceIdKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}deviceId/v1`;
}

function getTokenRef(
  {firebase}: Platform,
  userId: string,
  deviceId: string,
): DocumentReference {
  return doc(firebase.db, 'pushTokens', toPairId(userId, deviceId));
}

/** Stores the gateway's token for this device, if the gateway has one. */
export async function registerPushToken(
  platform: Platform,
  userId: string,
): Promise<void> {
  const token = await platform.notices.pushGateway.register();
  if (token === null) {
    return;
  }
  const {storage} = platform;
  const deviceId =
    (await storage.getItem(getDeviceIdKey(userId))) ?? generateId(platform);
  await storage.setItem(getDeviceIdKey(userId), deviceId);
  await sendOwnerWrite(platform, transaction =>
    transaction.set(getTokenRef(platform, userId, deviceId), {
      userId,
      token,
      updatedAt: serverTimestamp(),
    }),
  );
}

/** A refusal does not stop the sign-out: the server's sweep deletes a token that is not renewed. */
export async function removePushToken(
  platform: Platform,
  userId: string,
): Promise<void> {
  const deviceId = await platform.storage.getItem(getDeviceIdKey(userId));
  if (deviceId === null || !onlineManager.isOnline()) {
    return;
  }
  const deleteToken = (): Promise<void> =>
    sendOwnerWrite(platform, transaction =>
      transaction.delete(getTokenRef(platform, userId, deviceId)),
    );
  await sendRequest(platform, deleteToken, REMOVAL_TIMEOUT_MS).catch(error => {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  });
}
