import {onAuthStateChanged, signOut} from 'firebase/auth';
import type {Platform} from '../../platform/types';
import {removePushToken} from '../notices/pushToken';
import {eraseCachedData, eraseLocalData} from './localData';
import {openSession, type Session} from './session';

const STORAGE_KEY = 'session/v1';

interface StoredSession {
  /** The user whose drafts are on this device. It outlasts an involuntary sign-out. */
  ownerId: string;
  isSignedIn: boolean;
  /** Set while a chosen sign-out runs, so that the next launch completes an interrupted one. */
  isSigningOut?: boolean;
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
    const {auth} = this.platform.firebase;
    void this.enqueueTransition(() => this.restoreSession());
    // An event can be out of date when its transition runs, so the transition reads `currentUser`.
    const unsubscribe = onAuthStateChanged(auth, () =>
      this.enqueueTransition(() =>
        this.switchUser(auth.currentUser?.uid ?? null),
      ),
    );
    return () => {
      unsubscribe();
      void this.enqueueTransition(() => this.closeSession());
    };
  }

  /** Signs out by the user's choice, and erases their data from the device. */
  signOutAndErase = (): Promise<void> =>
    this.enqueueTransition(async () => {
      const stored = await this.readStoredSession();
      if (stored) {
        await this.signOutOwner(stored.ownerId);
      }
    });

  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition
      .then(runTransition)
      .catch(this.onError);
    return this.lastTransition;
  }

  private async restoreSession(): Promise<void> {
    const stored = await this.readStoredSession();
    await (stored?.isSigningOut
      ? this.signOutOwner(stored.ownerId)
      : this.replaceSession(stored?.isSignedIn ? stored.ownerId : null));
  }

  /** The visitor's session opens first, because the later steps can wait for the network. */
  private async signOutOwner(ownerId: string): Promise<void> {
    const {platform} = this;
    const {auth} = platform.firebase;
    await this.writeStoredSession({
      ownerId,
      isSignedIn: false,
      isSigningOut: true,
    });
    await this.replaceSession(null);
    await removePushToken(platform, ownerId);
    await eraseLocalData(platform, ownerId);
    await auth.authStateReady();
    if (auth.currentUser?.uid === ownerId) {
      await signOut(auth);
    }
    await platform.storage.removeItem(STORAGE_KEY);
  }

  private async switchUser(userId: string | null): Promise<void> {
    if (this.session?.userId === userId) {
      return;
    }
    await this.closeSession();
    const previousOwnerId = (await this.readStoredSession())?.ownerId;
    const ownerId = userId ?? previousOwnerId;
    if (previousOwnerId !== undefined && previousOwnerId !== ownerId) {
      await eraseLocalData(this.platform, previousOwnerId);
    } else if (previousOwnerId !== undefined && userId === null) {
      // Auth reports a deleted account and a server error alike, so only the drafts are kept.
      await eraseCachedData(this.platform, previousOwnerId);
    }
    if (ownerId !== undefined) {
      await this.writeStoredSession({ownerId, isSignedIn: userId !== null});
    }
    await this.replaceSession(userId);
  }

  private async replaceSession(userId: string | null): Promise<void> {
    if (this.session?.userId !== userId) {
      await this.closeSession();
      this.session = await openSession(this.platform, userId);
      this.onChange(this.session);
    }
  }

  private async closeSession(): Promise<void> {
    await this.session?.close();
    this.session = null;
  }

  private async readStoredSession(): Promise<StoredSession | null> {
    const text = await this.platform.storage.getItem(STORAGE_KEY);
    return text === null ? null : (JSON.parse(text) as StoredSession);
  }

  private writeStoredSession(stored: StoredSession): Promise<void> {
    return this.platform.storage.setItem(STORAGE_KEY, JSON.stringify(stored));
  }
}
