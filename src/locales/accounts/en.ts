import type {AccountsRefusalCode} from '../../../domain/accounts/refusals';
import type tr from './tr';

export default {
  progress: 'Sign-up steps',
  underageMessage:
    'We have kept none of your details. See you on the pitch when you turn 15.',
  welcome: {
    title: 'Never a player short.',
    message: 'Find a match nearby, show your game\nand get seen by clubs.',
    email: 'E-mail',
    emailPlaceholder: 'Type your e-mail address',
    emailPrivacy: 'Your e-mail address is shown to no one.',
  },
  code: {
    title: 'Check your e-mail',
    message:
      'We sent a 6-digit code to the address you typed. It works for 10 minutes.',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    spamHint:
      'No code? Look in your spam folder, or go back and check the address.',
  },
  birthDate: {
    title: 'When were you born?',
    message:
      "Verkaç is for ages 15 and up. Your birth date isn't shown on your profile.",
    label: 'Birth date',
    minorTitle: "You're {{age}}, so a guardian must consent",
    minorMessage:
      "We'll send your guardian a link. Your account opens when they confirm.",
    confirmMessage:
      "That makes you {{age}}. You can't change your birth date later.",
    confirm: "Yes, that's right",
    correct: 'Change it',
  },
  accountType: {
    title: 'Account type',
    player: 'Find matches and clubs',
    club: 'Scout players',
    adultsOnly: 'Ages 18 and up',
  },
  identity: {
    player: {
      title: 'Tell us about you',
      message: 'This is what organisers and clubs see.',
      name: 'Full name',
    },
    club: {
      title: 'Introduce your club',
      message: 'Players find your club by this name and city.',
      name: 'Club name',
    },
    positions: 'Your positions',
    positionsHint: 'The first one you pick is your main position.',
  },
  agreement: {
    adult: {
      title: 'One last step',
      message: 'See how we use your data, and accept the terms.',
    },
    minor: {
      title: "Let's ask your guardian",
      message:
        "Type a parent's or guardian's address. We'll send them the consent link.",
    },
    guardianEmail: "Guardian's e-mail",
    privacyTitle: 'About your data',
    privacySummary:
      'We use your e-mail for sign-in and notifications, and your birth date for the age rules; neither is shown to anyone. Your data is stored on servers outside Turkey. You can download it or delete your account in Settings.',
    acceptTerms: 'I accept the Terms of Use',
    submit: 'Create my account',
  },
  consent: {
    title: 'Over to your guardian',
    message:
      'We sent the consent link. The feed, matches and messages open when they confirm.',
    sent: 'Link sent',
    waiting: 'Waiting for consent',
    validUntil: 'The link works for 7 days · last day {{day}}',
    expired: 'The link has expired',
    refused: "Your guardian didn't consent",
    withdrawn: 'Your guardian withdrew consent',
    canResend: 'Talk to them, then send a new link',
    opens: 'Your account opens',
    opensHint: 'This screen updates by itself',
    privacyHint:
      'Until you are 18, your profile and shares are closed to visitors and search engines.',
    resend: 'Send the link again',
    resent: 'A new link is on its way.',
    changeGuardian: "Change guardian's address",
    sendToNewAddress: 'Send to this address',
    oldLinkEnds: 'The earlier link stops working.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign in again at any time with an e-mailed code.',
    unsentDrafts_one:
      'You have {{count}} unsent draft. Signing out deletes it.',
    unsentDrafts_other:
      'You have {{count}} unsent drafts. Signing out deletes them.',
  },
} satisfies typeof tr;

export const refusals: Record<AccountsRefusalCode, string> = {
  birthDateInvalid: "That can't be your birth date. Check the year.",
  codeAttemptsExceeded: 'You have used all 5 tries. Ask for a new code.',
  codeExpired: 'That code has expired or been used. Ask for a new one.',
  codeIncorrect: 'Wrong code. Tries left: {{remainingCount}}.',
  codeMalformed: 'The code is 6 digits.',
  consentLinkInvalid: 'This link no longer works.',
  consentNotPending: "Your account isn't waiting for consent.",
  guardianEmailIsOwn: "That's your own address. Type your guardian's.",
  guardianEmailLocked:
    'Only the guardian who first consented can consent again.',
  guardianEmailRequired: "Type your guardian's e-mail address.",
  mailFailed: "We couldn't send the e-mail. Check the address and try again.",
  managerUnderage: 'You must be at least 18 to manage a club.',
  termsRequired: 'Accept the Terms of Use to continue.',
  underage: 'You must be at least 15 to join Verkaç.',
  emailInvalid:
    'Type a valid e-mail address, without the letters ç, ğ, ı, ö, ş and ü.',
  positionRequired: 'Choose at least one position.',
};
