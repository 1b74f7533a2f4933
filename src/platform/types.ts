import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType} from 'react';
import type {MediaPlatform} from './media';
import type {NoticesPlatform} from './notices';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface DateInputOptions {
  mode: 'date' | 'time';
  /** YYYY-MM-DD in `date` mode and HH:mm in `time` mode. It has no time zone. */
  value: string;
}

export interface DateWheelProps extends DateInputOptions {
  language: string;
  onChange(value: string): void;
}

/** iOS draws its picker inline. Android opens it as a dialog. */
export type DateInput =
  | {kind: 'wheel'; Wheel: ComponentType<DateWheelProps>}
  | {
      kind: 'dialog';
      openDialog(options: DateInputOptions): Promise<string | null>;
    };

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Offers a UTF-8 text file for saving or sending. */
  shareFile(file: {name: string; type: string; text: string}): Promise<void>;
  /** Deletes the app's copies of the files that `shareFile` has offered. */
  removeSharedFiles(): Promise<void>;
}

/** Everything that an entry point hands to the app. */
export interface Platform {
  firebase: FirebaseClients;
  /** Where the `web` function answers, without a trailing slash. */
  publicUrl: string;
  /** Base URLs whose links open in the app, besides the app's own scheme. */
  linkOrigins: string[];
  storage: AsyncStorage;
  /** The device's BCP 47 locale. */
  locale: string;
  /** Cryptographically random, unlike Firestore's ids on Hermes. */
  generateUuid(): string;
  crashReporter: CrashReporter;
  dateInput: DateInput;
  shareSheet: ShareSheet;
  media: MediaPlatform;
  notices: NoticesPlatform;
}
