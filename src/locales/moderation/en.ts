import type {ModerationRefusalCode} from '../../../domain/moderation/refusals';
import type tr from './tr';

export default {
  targets: {
    profile: {
      name: 'Profile',
      report: 'Report profile',
      hide: 'Hide profile',
      hidden: 'Your profile was hidden',
      restored: 'Your profile is visible again',
    },
    share: {
      name: 'Share',
      report: 'Report share',
      hide: 'Hide share',
      hidden: 'Your share was hidden',
      restored: 'Your share is visible again',
    },
    comment: {
      name: 'Comment',
      report: 'Report comment',
      hide: 'Hide comment',
      hidden: 'Your comment was hidden',
      restored: 'Your comment is visible again',
    },
    message: {
      name: 'Message',
      report: 'Report message',
      hide: 'Hide message',
      hidden: 'Your message was hidden',
      restored: 'Your message is visible again',
    },
    match: {
      name: 'Match',
      report: 'Report match',
      hide: 'Hide match',
      hidden: 'Your match was hidden',
      restored: 'Your match is visible again',
    },
    club: {
      name: 'Club',
      report: 'Report club',
      hide: 'Hide club',
      hidden: 'Your club was hidden',
      restored: 'Your club is visible again',
    },
    announcement: {
      name: 'Announcement',
      report: 'Report announcement',
      hide: 'Hide announcement',
      hidden: 'Your announcement was hidden',
      restored: 'Your announcement is visible again',
    },
  },
  reasons: {
    childSafety: 'Someone under 18 is at risk',
    contactDetails: 'Sharing contact details',
    harassment: 'Insults or harassment',
    inappropriate: 'Inappropriate content',
    fakeAccount: 'Fake account',
    misleading: 'Misleading or a scam',
    spam: 'Advertising or spam',
    other: 'Something else',
  },
  report: {
    anonymity: 'We never tell the person you report who you are.',
    reason: 'What is wrong?',
    emergency: 'If the danger is immediate, call 112 now.',
    note: 'Note (optional)',
    submit: 'Send report',
    sent: 'Report received. Moderators will review it within 24 hours.',
  },
  hidden: {
    title: 'Hidden by a moderator. Only you can see it.',
    reason: 'Reason: {{reason}}',
  },
} satisfies typeof tr;

export const refusals: Record<ModerationRefusalCode, string> = {
  moderationActionUnavailable:
    'This action is no longer possible. Another moderator may have decided.',
  reportAlreadyOpen:
    'You have already reported this. Moderators will review it.',
  reportCaseChanged: 'A new report has arrived. Read it before you decide.',
  reportCaseNotAvailable: "This report isn't available.",
  reportReasonRequired: 'Choose a reason.',
  reportTargetIsOwn: "You can't report your own content.",
  reportTargetNotAvailable:
    "This is no longer available, so it can't be reported.",
};
