import type {AnnouncementsRefusalCode} from '../../../domain/announcements/refusals';
import type tr from './tr';

export default {
  title: 'Opening',
  open: 'Open positions',
  closed: 'Closed',
  closedTag: 'Closed',
  hiddenTag: 'Hidden',
  myApplications: 'My applications',
  yourApplication: 'Your application',
  create: 'New opening',
  post: 'Post opening',
  edit: 'Edit opening',
  wanted: '{{position}} wanted',
  apply: 'Apply',
  applied: 'Application sent.',
  applyHint:
    'The club sees your profile and age. Your contact details stay private.',
  unverifiedHint: "This club hasn't been verified with documents yet.",
  fields: {
    description: 'Description',
    descriptionHint:
      'Describe the league, the training days and the player you need. No phone numbers or e-mail addresses.',
  },
  filters: {
    allCities: 'All cities',
    allPositions: 'All positions',
    clear: 'Show all openings',
  },
  counts: {
    total_one: '{{count}} application',
    total_other: '{{count}} applications',
    submitted: '{{count}} new',
    shortlisted: '{{count}}\u00a0shortlisted',
    offered: '{{count}}\u00a0offered',
    accepted: '{{count}}\u00a0accepted',
  },
  close: {
    action: 'Close opening',
    title: 'Close this opening?',
    noApplications:
      "It has no open applications. A closed opening can't be reopened.",
    message_one:
      "{{count}} open application will be rejected, even if it has an offer. A closed opening can't be reopened.",
    message_other:
      "{{count}} open applications will be rejected, unanswered offers included. A closed opening can't be reopened.",
    done: 'Opening closed.',
  },
  states: {
    submitted: 'Submitted',
    shortlisted: 'Shortlisted',
    offered: 'Offered',
    accepted: 'Accepted',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  events: {
    submit: 'You applied',
    shortlist: 'You were shortlisted',
    offer: 'The club made an offer',
    reject: 'The club said no',
    close: 'Opening closed',
    withdraw: 'You withdrew',
    accept: 'You accepted the offer',
    decline: 'You declined the offer',
  },
  stages: {
    application: 'Applied',
    shortlist: 'Shortlist',
    offer: 'Offer',
    result: 'Result',
  },
  yourDecision: 'Your decision',
  updated: 'Updated {{time}}',
  actions: {
    withdraw: 'Withdraw application',
    accept: 'Accept offer',
    decline: 'Decline',
    shortlist: 'Shortlist',
    offer: 'Make offer',
    reject: 'Reject',
  },
  confirm: {
    withdraw: {
      title: 'Withdraw your application?',
      message: "You can't apply to this opening again.",
    },
    decline: {
      title: 'Decline the offer?',
      message: "The club is told. This can't be undone.",
    },
    reject: {
      title: 'Reject this application?',
      message: "The player is told. This can't be undone.",
    },
  },
  applicants: {
    title: 'Applicants',
    new: 'New',
    declined: 'Declined the offer',
  },
  offer: {
    send: 'Send offer',
    hasTrialDate: 'Set a trial date',
    date: 'Date',
    time: 'Time',
    trialPlace: 'Trial place (optional)',
    note: 'Note (optional)',
    trial: 'Trial: {{time}}',
    hint: "If the player accepts, they join your roster. A sent offer can't be changed.",
    minorHint:
      'This player is under 18. The offer and its note are also e-mailed to their guardian.',
    guardianTold:
      "We also sent this offer to your guardian. Don't go to a trial alone.",
  },
  empty: {
    open: {
      title: 'No matching openings',
      message: 'Try another city or position.',
    },
    club: 'No openings right now.',
    ownOpen: {
      title: 'You have no openings',
      message: 'Post the position you need, and applications collect here.',
    },
    ownClosed: {
      title: 'No closed openings',
      message: 'Openings that you close stay here with their applicants.',
    },
    applications: {
      title: 'No applications yet',
      message: 'Apply to an opening and follow each step here.',
      action: 'Browse openings',
    },
    applicants: {
      title: 'No applicants here',
      message: "We'll tell you when a player applies.",
    },
  },
} satisfies typeof tr;

export const refusals: Record<AnnouncementsRefusalCode, string> = {
  alreadyApplied: 'You can apply to an opening only once.',
  announcementClosed: 'This opening is closed.',
  announcementNotAvailable: "This opening isn't available.",
  announcementPositionLocked:
    "The position can't change once players have applied. Post a new opening.",
  announcementPositionRequired: 'Choose a position.',
  applicationAlreadyOffered: 'This application already has an offer.',
  applicationEnded: 'This application has already been decided.',
  applicationNotAvailable: "This application isn't available.",
  applicationNotOffered: 'This application has no offer yet.',
  applicationWithdrawn: 'This application was withdrawn.',
  trialDateOutOfRange: 'Choose a time within the next {{maxDays}} days.',
};
