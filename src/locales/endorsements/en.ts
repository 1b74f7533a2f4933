import type {EndorsementsRefusalCode} from '../../../domain/endorsements/refusals';
import type tr from './tr';

export default {
  endorse: 'Endorse',
  endorsed: 'Endorsed',
  points_one: '{{points}} point',
  points_other: '{{points}} points',
  inReview: 'In review',
  badges: {
    title: 'PlayStyle badges',
    empty: 'No endorsements yet.',
    ownEmpty:
      'Ask your teammates to endorse you. {{bronze}} points in an attribute earn bronze, {{silver}} silver and {{gold}} gold.',
    nextBadge: '{{points}} to {{badge}}',
    topBadge: 'Top badge',
  },
  sheet: {
    title: 'What is {{name}} good at?',
    selectedCount: '{{selectedCount}} / {{maxCount}} chosen',
    relations: {
      player: "You haven't played together yet",
      teammate: 'You played together',
      verifiedClub: 'Verified club',
    },
    weight: 'Each attribute you choose gains {{points}}.',
    privacy: 'Only {{name}} sees your name',
    replacement: 'A new choice replaces your earlier one.',
    update: 'Update endorsement',
    withdraw: 'Take it back',
    saved: 'Endorsement saved.',
    pendingReview:
      'Your endorsement is waiting for review. It counts once it is approved.',
    withdrawn: 'Endorsement taken back.',
  },
  endorsers: {
    title: 'Endorsers',
    privacy: 'Only you can see who endorsed you.',
    emptyTitle: 'No endorsers yet',
    emptyMessage: 'Share your profile with the people you play with.',
  },
  queue: {
    privacy: 'Oldest first. The endorser is never shown.',
    reasons: {
      newAccount: 'From a new account',
      burst: 'Many endorsements in 24 hours',
      previouslyDiscarded: 'Given again after a discard',
    },
    accountAge: 'Account age',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    weight: 'Weight',
    time: 'Time',
    release: 'Release',
    discard: 'Discard',
    results: {
      release: 'Endorsement released.',
      discard: 'Endorsement discarded.',
    },
    emptyTitle: 'No endorsements to review',
    emptyMessage:
      'Endorsements from new accounts, or many in one day, wait here.',
  },
} satisfies typeof tr;

export const refusals: Record<EndorsementsRefusalCode, string> = {
  attributeRequired: 'Choose at least one attribute.',
  endorsementAlreadyReviewed:
    'This endorsement was already reviewed, changed or taken back.',
  endorsementReviewIsOwn:
    'Another moderator must review an endorsement you gave or received.',
  endorserClubUnverified: 'Verify your club to endorse players.',
  selfEndorsement: "You can't endorse yourself.",
  tooManyAttributes: 'Choose up to {{maxCount}} attributes.',
};
