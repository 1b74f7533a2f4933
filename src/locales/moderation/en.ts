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
      name: 'Opening',
      report: 'Report opening',
      hide: 'Hide opening',
      hidden: 'Your opening was hidden',
      restored: 'Your opening is visible again',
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
  title: 'Moderation',
  reason: 'Reason',
  deletedAccount: 'Deleted account',
  tabs: {
    reports: 'Reports',
    verifications: 'Verification',
    endorsements: 'Endorsements',
  },
  sources: {
    player: 'Reported by a player',
    club: 'Reported by a club',
    automatic: 'Automatic report',
  },
  masks: {
    phone: 'phone hidden',
    email: 'e-mail hidden',
    handle: 'handle hidden',
  },
  deadline: {
    minutes: '{{count}} min',
    hours: '{{count}} h',
    left: '{{duration}} left',
    overdue: '{{duration}} overdue',
  },
  queue: {
    overdue: 'Over 24 hours',
    upcoming: 'Up next',
    order: 'Oldest first',
    reportCount: '{{count}} reports',
    mixedAge: 'Adult and under-18',
    emptyTitle: 'No reports are waiting',
    emptyMessage:
      'We e-mail you when a report is close to the end of its 24 hours.',
  },
  case: {
    title: 'Report',
    states: {actioned: 'Action taken', dismissed: 'Dismissed'},
    reportedContent: 'Reported',
    adult: 'Adult',
    suspended: 'Suspended',
    otherViolations: 'Other violations: {{count}}',
    noText: 'Hidden or empty content',
    copyErased: 'The copy of this content was erased with its account.',
    targetHidden: 'Hidden now. Only its author can see it.',
    targetDeleted: 'The content was deleted after it was reported.',
    targetEdited: 'The content changed after it was reported. It now reads:',
    reportLimit: 'The first {{count}} reports are shown.',
    decisions: 'Decisions',
  },
  actions: {
    dismiss: 'Dismiss',
    restore: 'Restore',
    suspend: 'Suspend account',
    reinstate: 'Reinstate account',
  },
  outcomes: {
    dismiss: 'Report dismissed',
    hide: 'Content hidden',
    restore: 'Content restored',
    suspend: 'Account suspended',
    reinstate: 'Account reinstated',
    approveVerification: 'Club verified',
    rejectVerification: 'Verification rejected',
    releaseEndorsement: 'Endorsement released',
    discardEndorsement: 'Endorsement discarded',
    grantModerator: 'Moderator role granted',
    revokeModerator: 'Moderator role removed',
  },
  decision: {
    effects: {
      dismiss: "Every report on this content is closed. Its author isn't told.",
      hide: 'Nobody but its author can see it. Every report on this content is closed.',
      restore: 'The content is visible again, and its author is told.',
      suspend:
        "Until a moderator reinstates them, this person can't use the app and their profile is not shown.",
      reinstate:
        'This person can use the app again. Their hidden content stays hidden.',
    },
    presets: 'Standard reasons',
    authorHint:
      'The author will read this. Write nothing that points to the reporter.',
    logHint: 'Only moderators can read this.',
    noViolation: 'No rule is broken.',
    reversal: 'We reviewed the decision and reversed it.',
  },
  rules: {
    childSafety: {
      name: 'Child safety',
      text: "We don't allow behaviour that puts under-18s at risk.",
    },
    contactDetails: {
      name: 'Contact details',
      text: "For safety, contact details can't be shared here.",
    },
    harassment: {
      name: 'Harassment',
      text: "We don't allow insults, threats or harassment.",
    },
    inappropriate: {
      name: 'Inappropriate',
      text: "We don't allow sexual, violent or hateful content.",
    },
    fakeAccount: {
      name: 'Fake account',
      text: "An account can't pose as another person or club.",
    },
    misleading: {
      name: 'Misleading',
      text: "We don't allow misleading information or scams.",
    },
    spam: {name: 'Spam', text: "We don't allow advertising or spam."},
  },
  history: {
    title: 'Past decisions',
    search: 'Player or club name',
    filters: {all: 'All', hide: 'Still hidden', suspend: 'Still suspended'},
    operator: 'Operator',
    emptyTitle: 'No decisions found',
    emptyMessage:
      "Every moderator's decision is listed here. Try another name or filter.",
  },
  action: {
    title: "Moderator's decision",
    content: 'Your content',
    reinstatedTitle: 'Your account is open again',
    messages: {
      hide: 'A moderator found that it breaks the rules and hid it from everyone else.',
      restore: 'A moderator reversed the decision to hide it.',
      reinstate: 'A moderator lifted the suspension. Welcome back.',
    },
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      "Until a moderator reinstates it, you can't use the app and nobody can see your profile.",
  },
  appeal: {
    title: 'Is this a mistake?',
    message:
      'To appeal, write to us from the e-mail address that you sign in with.',
    action: 'Write an e-mail',
    subject: "Verkaç: appeal against a moderator's decision",
    noMailApp: 'No e-mail app could be opened. Copy the address instead.',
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
