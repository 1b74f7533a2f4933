import {onAuthStateChanged} from 'firebase/auth';
import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import {MAX_UNREAD_NOTICES, type Notice} from '../../domain/notices/types';
import {SECOND_MS} from '../../domain/time';
import type {PushGateway, PushMessage, PushPermission} from './notices';
import type {FirebaseClients} from './types';

const RESUBSCRIBE_DELAY_MS = 30 * SECOND_MS;

interface PermissionPrompt {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<unknown>;
}

/** The SDK serves equal queries from one server stream, so the badges and the gateway share their reads. */
export function createUnreadNoticesQuery(db: Firestore, userId: string): Query {
  return query(
    collection(db, 'notices'),
    where('recipientId', '==', userId),
    where('isRead', '==', false),
    orderBy('createdAt', 'desc'),
    limit(MAX_UNREAD_NOTICES),
  );
}

/** Reports each notice that is written after the first snapshot from the server. */
function subscribeToNewNotices(
  db: Firestore,
  recipientId: string,
  handler: (message: PushMessage) => void,
): () => void {
  let previousNotices: Notice[] | null = null;
  let baselineTime = 0;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let unsubscribe: () => void;

  const isNew = ({id, createdAt}: Notice): boolean =>
    createdAt > baselineTime &&
    !previousNotices?.some(
      notice => notice.id === id && notice.createdAt === createdAt,
    );

  function handleSnapshot({docs, metadata}: QuerySnapshot): void {
    if (metadata.fromCache) {
      return;
    }
    const notices = docs.map(document => document.data() as Notice);
    if (previousNotices === null) {
      baselineTime = notices[0]?.createdAt ?? 0;
    }
    notices
      .filter(isNew)
      .forEach(({id}) => handler({noticeId: id, recipientId}));
    previousNotices = notices;
  }

  function subscribeToQuery(): void {
    unsubscribe = onSnapshot(
      createUnreadNoticesQuery(db, recipientId),
      {includeMetadataChanges: true},
      handleSnapshot,
      () => {
        timer = setTimeout(subscribeToQuery, RESUBSCRIBE_DELAY_MS);
      },
    );
  }

  subscribeToQuery();
  return () => {
    if (timer !== null) {
      clearTimeout(timer);
    }
    unsubscribe();
  };
}

/** A gateway without a push vendor: it has no token, and delivers only while the app is running. */
export function createListenerGateway(
  {auth, db}: Pick<FirebaseClients, 'auth' | 'db'>,
  {getPermission, requestPermission}: PermissionPrompt,
): PushGateway {
  return {
    permission: getPermission,
    async register() {
      await requestPermission();
      return null;
    },
    onMessage(handler) {
      let unsubscribeFromNotices: (() => void) | null = null;
      const unsubscribeFromAuth = onAuthStateChanged(auth, user => {
        unsubscribeFromNotices?.();
        unsubscribeFromNotices =
          user && subscribeToNewNotices(db, user.uid, handler);
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromNotices?.();
      };
    },
  };
}
