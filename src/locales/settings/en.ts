import type {SettingsRefusalCode} from '../../../domain/settings/refusals';
import type tr from './tr';

export default {
  title: 'Settings',
  moderation: 'Moderation',
  preferences: 'Preferences',
  account: 'Account',
  privacy: {
    title: 'Privacy',
    visitors: 'Open to visitors',
    visitorsDescription:
      'People without an account and search engines can see your profile and shares.',
    scouting: 'Show me in scouting',
    scoutingDescription: 'Clubs can find you by city, position and age.',
    requests: 'Who can send message requests',
    audiences: {
      everyone: 'Everyone',
      following: 'People I follow',
      nobody: 'No one',
    },
    minorFootnote:
      'Until you are 18, your profile is closed to visitors and search engines. In scouting, only clubs that you follow see you. An adult can send you a request only if you follow each other.',
  },
  language: {
    title: 'Language',
    device: "Phone's language",
    tr: 'Türkçe',
    en: 'English',
  },
  legal: {title: 'Rules and safety', version: 'Last updated: {{date}}'},
  export: {
    action: 'Download my data',
    description: 'What we hold about you, in one file.',
    pending: 'Preparing the file…',
  },
  deletion: {
    title: 'Delete account',
    warning: "This can't be undone",
    hidden: {
      title: 'Your profile disappears at once',
      message:
        'You are signed out on every device. No one can find your profile or shares.',
    },
    player: {
      title: 'Your matches and applications end',
      message:
        'Upcoming matches that you organise are cancelled. You leave the squads and club rosters that you are in.',
    },
    club: {
      title: 'Your club closes',
      message:
        'Its openings, roster and verification documents are removed. Open applications end.',
    },
    erased: {
      title: 'Your data is erased within 30 days',
      message:
        'Photos, videos, comments, follows and endorsements go. Your messages will read “deleted”.',
    },
    exportFirst: 'Download my data first',
    confirmation: 'Type {{word}} to confirm',
    submit: 'Delete my account for good',
    done: 'Your account is deleted.',
  },
} satisfies typeof tr;

export const refusals: Record<SettingsRefusalCode, string> = {
  deletionNotConfirmed: 'Type DELETE to delete your account.',
};
