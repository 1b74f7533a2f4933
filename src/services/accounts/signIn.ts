import {signInWithCustomToken} from 'firebase/auth';
import type {Language} from '../../../domain/language';
import type {Platform} from '../../platform/types';
import {callCommand} from '../core/commands';
import {sendRequest} from '../core/request';

interface Challenge {
  challengeId: string;
  email: string;
}

/** Holds the state that lets each step of sign-in be retried after a timeout. */
export class SignInFlow {
  /** The request that has had no answer yet. A retry reuses its challenge id. */
  private pendingChallenge: Challenge | null = null;
  private challenge: Challenge | null = null;
  /** Kept because the code is single-use and the token exchange can time out. */
  private customToken: string | null = null;

  constructor(private readonly platform: Platform) {}

  async requestCode(email: string, language: Language): Promise<void> {
    const challenge =
      this.pendingChallenge?.email === email
        ? this.pendingChallenge
        : {
            challengeId: this.platform.generateUuid().replaceAll('-', ''),
            email,
          };
    this.pendingChallenge = challenge;
    await callCommand(this.platform, 'requestSignInCode', {
      ...challenge,
      language,
    });
    this.challenge = challenge;
    this.pendingChallenge = null;
    this.customToken = null;
  }

  resendCode(language: Language): Promise<void> {
    return this.requestCode(this.getChallenge().email, language);
  }

  async submitCode(code: string): Promise<void> {
    const {platform} = this;
    const {challengeId} = this.getChallenge();
    await sendRequest(platform, async () => {
      this.customToken ??= (
        await callCommand(platform, 'redeemSignInCode', {challengeId, code})
      ).customToken;
      await signInWithCustomToken(platform.firebase.auth, this.customToken);
    });
  }

  private getChallenge(): Challenge {
    if (!this.challenge) {
      throw new Error('requestCode has not succeeded yet');
    }
    return this.challenge;
  }
}
