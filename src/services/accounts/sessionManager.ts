import {onAuthStateChanged, signOut} from 'firebase/auth';
import type {Platform} from '../../platform/types';
import {eraseLocalData, openSession, type Session} from './session';

const STORAGE_KEY = 'session/v1';

interface StoredSession {
  /** The user whose data is on this device. It outlasts an involuntary sign-out. */
  ownerId: string;
  isSignedIn: boolean;
}

/**
 * Opens the stored session without a network call, then follows Firebase Auth,
 * whose own restore can take a minute on a stalled connection.
 */
export class SessionManager {
  private session: Session | null = null;
  private lastTransition: Promise<void> = Promise.resolve();

  constructor(
    private readonly platform: Platform,
    private readonly onChange: (session: Session) => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Starts following the signed-in user, and returns a function that stops. */
  start(): () => void {
    void this.enqueueTransition(async () => {
      const stored = await this.readStoredSession();
      await this.switchUser(stored?.isSignedIn ? stored.ownerId : null);
    });
    const unsubscribe = onAuthStateChanged(this.platform.firebase.auth, user =>
      this.enqueueTransition(() => this.switchUser(user?.uid ?? null)),
    );
    return () => {
      unsubscribe();
      void this.enqueueTransition(async () => this.closeSession());
    };
  }

  /** Signs out by the user's choice, and erases their data from the device. */
  signOutAndErase = (): Promise<void> =>
    this.enqueueTransition(async () => {
      const stored = await this.readStoredSession();
      this.closeSession();
      await signOut(this.platform.firebase.auth);
      if (stored) {
        await eraseLocalData(this.platform, stored.ownerId);
      }
      await this.platform.storage.removeItem(STORAGE_KEY);
      await this.switchUser(null);
    });

  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition
      .then(runTransition)
      .catch(this.onError);
    return this.lastTransition;
  }

  private async readStoredSession(): Promise<StoredSession | null> {
    const text = await this.platform.storage.getItem(STORAGE_KEY);
    return text === null ? null : (JSON.parse(text) as StoredSession);
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  private async switchUser(userId: string | null): Promise<void> {
    if (this.session?.userId === userId) {
      return;
    }
    this.closeSession();
    const previousOwnerId = (await this.readStoredSession())?.ownerId;
    const ownerId = userId ?? previousOwnerId;
    if (previousOwnerId !== undefined && previousOwnerId !== ownerId) {
      await eraseLocalData(this.platform, previousOwnerId);
    }
    if (ownerId !== undefined) {
      const stored: StoredSession = {ownerId, isSignedIn: userId !== null};
      await this.platform.storage.setItem(STORAGE_KEY, JSON.stringify(stored));
    }
    this.session = await openSession(this.platform, userId);
    this.onChange(this.session);
  }
}
