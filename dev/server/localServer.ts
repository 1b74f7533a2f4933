import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp, type App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {
  getFirestore,
  Timestamp,
  type DocumentData,
  type Firestore,
} from 'firebase-admin/firestore';
import type {Identity} from '../../domain/accounts/registration';
import {isMinorAt} from '../../domain/age';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '../../domain/commands';
import type {Language} from '../../domain/language';
import {toTurkeyClock} from '../../domain/time';
import {grantConsent} from '../../functions/src/accounts/consent';
import {createGuardianLink} from '../../functions/src/accounts/guardianLinks';
import {
  createContext,
  type Context,
  type ServerDependencies,
} from '../../functions/src/core/context';
import type {Mailer} from '../../functions/src/mail/mailer';
import {routeCommand} from '../../functions/src/runtime/commandRouter';
import {runSweep} from '../../functions/src/runtime/sweep';
import {PROJECT_ID} from '../environment';
import {createMailboxMailer} from './mailbox';
import {createLocalMediaDependencies} from './media';
import {createLocalConfig, toEnvironment, type Stack} from './stack';
import {TriggerRunner} from './triggerRunner';

export type CommandCaller = <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
) => Promise<CommandResult<Name>>;

export interface LocalUser {
  id: string;
  email: string;
  displayName: string;
  call: CommandCaller;
}

export interface UserOptions extends Partial<Identity> {
  email?: string;
  age?: number;
  birthDate?: string;
  language?: Language;
  /** Leaves a minor in `pending_consent`. */
  isConsentPending?: boolean;
}

export function generateId(): string {
  return randomUUID().replaceAll('-', '');
}

/** Runs the server's own commands in this process, against the emulators, on a movable clock. */
export class LocalServer {
  readonly db: Firestore;
  readonly auth: Auth;
  readonly dependencies: ServerDependencies;
  private readonly app: App;
  private readonly triggerRunner = new TriggerRunner(this);
  private clockOffsetMs = 0;

  constructor(
    readonly stack: Stack,
    readonly projectId: string = PROJECT_ID,
    mailer: Mailer = createMailboxMailer(stack),
  ) {
    Object.assign(process.env, toEnvironment(stack));
    this.app = initializeApp({projectId}, generateId());
    this.db = getFirestore(this.app);
    this.auth = getAuth(this.app);
    this.dependencies = {
      db: this.db,
      auth: this.auth,
      mailer,
      media: createLocalMediaDependencies(stack),
      config: createLocalConfig(stack),
      getTime: () => this.getTime(),
    };
  }

  getTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** Moves the clock to `timestamp`, from where it keeps running. */
  setTime(timestamp: number): void {
    this.clockOffsetMs = timestamp - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  createContext(): Context {
    return createContext(this.dependencies);
  }

  createCaller(
    callerId: string | null,
    ipAddress: string = '127.0.0.1',
  ): CommandCaller {
    return (name, input) =>
      routeCommand(
        {...this.createContext(), callerId, ipAddress},
        {name, input},
      ) as Promise<never>;
  }

  /** Registers an account. The default is an active 25-year-old player in İstanbul. */
  async createUser({
    email = `${generateId()}@example.com`,
    age = 25,
    birthDate = this.getBirthDate(age),
    language = 'en',
    isConsentPending = false,
    accountType = 'player',
    displayName = 'Deniz Kaya',
    city = 'İstanbul',
    positions = ['CM'],
  }: UserOptions = {}): Promise<LocalUser> {
    const {uid} = await this.auth.createUser({email, emailVerified: true});
    const call = this.createCaller(uid);
    const isMinor = isMinorAt(birthDate, this.getTime());
    await call('registerAccount', {
      birthDate,
      identity: {accountType, displayName, city, positions},
      guardianEmail: isMinor ? `veli.${email}` : null,
      hasAcceptedTerms: true,
      language,
    });
    if (isMinor && !isConsentPending) {
      await this.grantConsent(uid);
    }
    return {id: uid, email, displayName, call};
  }

  /** Returns the birth date of someone who turned `age` 100 days ago. */
  getBirthDate(age: number): string {
    return toTurkeyClock(this.getTime())
      .subtract(age, 'year')
      .subtract(100, 'day')
      .format('YYYY-MM-DD');
  }

  /** Writes the follow document as the follower's app would. */
  async createFollow(follower: LocalUser, followee: LocalUser): Promise<void> {
    await this.db.doc(`follows/${follower.id}_${followee.id}`).set({
      followerId: follower.id,
      followeeId: followee.id,
      createdAt: Timestamp.fromMillis(this.getTime()),
    });
  }

  async readData(documentPath: string): Promise<DocumentData | undefined> {
    return (await this.db.doc(documentPath).get()).data();
  }

  /** Runs pending triggers and due jobs in this process. */
  runBackgroundWork(): Promise<void> {
    return this.triggerRunner.runUntilIdle();
  }

  runSweep(): Promise<void> {
    return runSweep(this.createContext());
  }

  async close(): Promise<void> {
    await this.db.terminate();
    await deleteApp(this.app);
  }

  private async grantConsent(userId: string): Promise<void> {
    const context = this.createContext();
    const batch = this.db.batch();
    const url = createGuardianLink(context, batch, 'consent', {
      userId,
      expiresAt: null,
    });
    await batch.commit();
    await grantConsent(
      context,
      url.slice(url.lastIndexOf('/') + 1),
      'Nermin Güler',
    );
  }
}
