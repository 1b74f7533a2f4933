import type {MatchesRefusalCode} from '../../../domain/matches/refusals';
import type tr from './tr';

export default {
  title: 'Match',
  ownTitle: 'Your match',
  find: 'Find a match',
  nextDay: 'See the next day',
  myMatches: 'My matches',
  create: 'New match',
  edit: 'Edit match',
  post: 'Post match',
  dayPattern: 'dddd D MMMM',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matches',
  playersNeeded_one: '{{count}} player needed',
  playersNeeded_other: '{{count}} players needed',
  keepersIncluded_one: 'including {{count}} keeper',
  keepersIncluded_other: 'including {{count}} keepers',
  keeperNeeded: 'Keeper needed',
  slotsOpen: '{{count}} needed',
  slotsTaken: '{{takenCount}} of {{totalCount}} taken',
  free: 'Free',
  feePerPlayer: '₺{{fee}} each',
  respondHint: 'The address and chat open once you are approved.',
  periods: {upcoming: 'Upcoming', past: 'Past'},
  slots: {taken: 'Taken', outfield: 'Open', keeper: 'Keeper'},
  levels: {
    casual: 'Casual',
    intermediate: 'Intermediate',
    competitive: 'Competitive',
  },
  phases: {
    full: 'Squad complete',
    started: 'Match under way',
    played: 'Match played',
    cancelled: 'Match cancelled',
  },
  shortPhases: {
    full: 'Full',
    started: 'Started',
    played: 'Played',
    cancelled: 'Cancelled',
  },
  relations: {
    organiser: "You're organising",
    approved: "You're in",
    pending: 'Awaiting approval',
    reserve: "You're a reserve",
    invited: "You're invited",
    declined: 'Not in the squad',
  },
  statusHints: {
    approved:
      "If you can't come, withdraw early so that your place gets filled.",
    pending: "We'll tell you when the organiser answers.",
    reserve: "The squad is full. We'll tell you at once if a place opens.",
    invited: 'You played last time. Coming again?',
    declined: 'The organiser is going with other players this time.',
  },
  address: {
    hidden: 'The pitch address is hidden',
    hint: 'Only approved players see it.',
    organiserHint: 'Only you and approved players see it.',
  },
  sections: {
    organiser: 'Organiser',
    pending: 'Waiting for approval',
    reserves: 'Reserves',
    squad: 'In the squad',
    teammates: 'Also in the squad',
    withdrawn: "Can't come",
  },
  responder: {
    approved: 'Approved',
    inGoal: 'Will go in goal',
    playedCount_zero: 'First match here',
    playedCount_one: '{{count}} match played',
    playedCount_other: '{{count}} matches played',
    playedWithYou: 'Played with you before',
  },
  attendance: {
    question: 'Still coming?',
    yes: "Yes, I'm coming",
    no: "I can't come",
    confirmed: 'Coming',
    unanswered: 'Unconfirmed',
  },
  endorse: {
    title: 'Who played well?',
    message: 'Endorsing someone you played with counts double.',
  },
  actions: {
    respond: "I'm coming",
    respondAsKeeper: "I'll go in goal",
    respondAsReserve: 'Join as a reserve',
    withdraw: 'Withdraw',
    approve: 'Approve',
    decline: 'Decline',
    remove: 'Remove',
    cancel: 'Cancel match',
    share: 'Share match',
    openChat: 'Open group chat',
  },
  confirm: {
    cancel: {
      title: 'Cancel this match?',
      message: "Everyone who answered is told. This can't be undone.",
    },
    withdraw: {
      title: 'Withdraw from this match?',
      message:
        'Your place opens to others, and you lose the address and the chat.',
    },
    decline: {
      title: 'Decline this player?',
      message:
        "They can't answer this match again. If you don't decline, they stay as a reserve.",
    },
    remove: {
      title: 'Remove this player?',
      message: 'They are told, and they lose the address and the chat.',
    },
  },
  repeat: {
    title: 'Same match again?',
    action: 'Repeat',
    message:
      '{{neighbourhood}}, same pitch, same time. Everyone who played last time is invited.',
    confirm: 'Post and invite',
  },
  filters: {
    title: 'Filters',
    keeperOnly: 'Needs a keeper',
    includesFull: 'Show full matches',
    includesFullHint: 'You can join a full match as a reserve.',
    apply: 'Show matches',
  },
  fields: {
    date: 'Date',
    time: 'Time',
    missingCount: 'Missing players',
    keeperCount: 'Keepers among them',
    district: 'District',
    districts: 'Districts',
    neighbourhood: 'Neighbourhood',
    address: 'Pitch address',
    addressPlaceholder: 'Pitch name, street and number',
    optional: 'Optional',
    unspecified: 'Not stated',
    teamSize: 'Format',
    level: 'Level',
    fee: 'Fee per head (₺)',
    feeHint: 'For information only. Verkaç takes no payments.',
    note: 'Note',
    notePlaceholder: 'Pace, bibs, when to meet…',
  },
  alerts: {
    title: 'Match alerts',
    setUp: 'Set up match alerts',
    isOn: 'Alerts are on',
    isOff: 'Hear about matches first',
    explanation:
      'We tell you when a match is posted or a place opens in your districts, at most 5 times a day.',
    minorHint:
      'You are alerted only to matches of under-18s and of people you follow.',
    times: 'When do you play?',
    timesHint: 'Evening is 18:00 and later.',
    timeRanges: {
      weekday_day: 'Weekday daytime',
      weekday_evening: 'Weekday evening',
      weekend_day: 'Weekend daytime',
      weekend_evening: 'Weekend evening',
    },
    keeperOnly: 'Only matches that need a keeper',
    sendsEmail: 'Send by e-mail too',
    sendsEmailHint: 'Reaches you while the app is closed.',
    turnOn: 'Turn alerts on',
    turnOff: 'Turn alerts off',
    saved: 'Your match alerts are saved.',
    turnedOff: 'Match alerts are off.',
  },
  empty: {
    open: {
      title: 'No open matches on this day',
      message: 'Try another day, use fewer filters or post your own match.',
    },
    upcoming: {
      title: 'No upcoming matches',
      message: 'Matches that you post or answer appear here.',
    },
    past: {
      title: 'No past matches yet',
      message: 'Join a match, and find it here afterwards.',
    },
    responses: {
      title: 'No answers yet',
      message: 'Send the link to your groups to fill the squad sooner.',
    },
  },
} satisfies typeof tr;

export const refusals: Record<MatchesRefusalCode, string> = {
  confirmationNotOpen:
    'Approved players can confirm from 3 hours before kick-off.',
  districtRequired: 'Choose a district.',
  feeInvalid: 'Type the fee in whole lira, from 0 to 10,000.',
  keeperCountInvalid:
    'Keepers can be at most 2, and no more than the missing players.',
  matchCancelled: 'This match was cancelled.',
  matchFull: 'The squad is full. Free a place or raise the number first.',
  matchInPast: 'That time has passed. Choose a future date and time.',
  matchIsOwn: "You organise this match, so you're already in.",
  matchNotAvailable: 'Match not available.',
  matchNotPlayed: 'Only a played match can be repeated.',
  matchPlayed: "This match has been played and can't be changed.",
  matchStarted: 'Kick-off has passed, so answers and edits are closed.',
  matchTooFarAhead: 'A match can be at most 90 days ahead.',
  missingCountBelowApproved:
    'You have approved {{approvedCount}} players. Remove one before lowering the number.',
  missingCountInvalid: 'Type a number from 1 to 10.',
  onlyKeeperSlotsOpen:
    "Only a keeper's place is left. Edit the match to take this player.",
  responseDeclined:
    "The organiser declined your answer, so you can't answer this match again.",
  responseLimitReached:
    'This match has reached its limit of {{maxCount}} answers.',
  responseNotPending: 'This player is no longer waiting.',
  timeRangeRequired: 'Choose at least one time.',
  tooManyDistricts: 'Choose at most {{maxCount}} districts.',
};
