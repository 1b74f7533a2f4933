import type {QueryClient} from '@tanstack/react-query';
import type {Platform} from '../../platform/types';
import {Mirror} from '../offline/mirror';
import {Outbox} from '../offline/outbox';
import {outboxOperations} from '../offline/outboxOperations';
import {createQueryClient} from '../offline/queryClient';
import {getAccountResource, getProfileResource} from './resources';

/** The data layer of one user, or of a visitor. */
export interface Session {
  userId: string | null;
  queryClient: QueryClient;
  /** A visitor's outbox stays empty and never starts. */
  outbox: Outbox;
  /** Resolves after the last write to the device's storage. */
  close(): Promise<void>;
}

export async function openSession(
  platform: Platform,
  userId: string | null,
): Promise<Session> {
  const queryClient = createQueryClient();
  const outbox = new Outbox(
    {platform, queryClient, userId: userId ?? 'visitor'},
    outboxOperations,
  );
  if (userId === null) {
    return {
      userId,
      queryClient,
      outbox,
      close: async () => queryClient.clear(),
    };
  }
  const mirror = new Mirror(platform, queryClient, userId, [
    getAccountResource(userId).key,
    getProfileResource(userId).key,
  ]);
  await Promise.all([
    mirror.restore().catch(platform.crashReporter.reportError),
    outbox.restore(),
  ]);
  const stopMirror = mirror.start();
  const stopOutbox = outbox.start();
  const close = async (): Promise<void> => {
    await Promise.all([stopMirror(), stopOutbox()]);
    queryClient.clear();
  };
  return {userId, queryClient, outbox, close};
}
