import type {NoticesRefusalCode} from '../../../domain/notices/refusals';
import type tr from './tr';

export default {
  title: 'Notifications',
  titleWithCount: 'Notifications, {{count}} unread',
  settingsTitle: 'Notification settings',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  unknownActor: 'Someone',
  empty: {
    title: 'No notifications yet',
    message: 'Answers, applications, messages and new followers appear here.',
  },
  permission: {
    title: 'Phone notifications are off',
    message:
      'Turn them on to see news at once while the app is running. Badges update either way.',
    dismiss: 'Not now',
    enable: 'Turn on notifications',
    openSettings: 'Open phone settings',
  },
  push: {
    title: 'On the phone',
    footnote:
      'Phone notifications arrive only while the app is running. What you turn off still appears in your notification list.',
  },
  mail: {
    title: 'By e-mail',
    matches: 'Urgent match news',
    clubs: 'Offers and roster invitations',
    footnote:
      "We e-mail these if you haven't read them within 5 minutes. The e-mail never holds the pitch address.",
  },
  topics: {
    matches: {
      label: 'Matches',
      description: 'Answers, approvals, changes, cancellations',
    },
    matchAlerts: {
      label: 'Match alerts',
      description: 'New matches in your districts',
    },
    messages: {label: 'Messages', description: 'Requests and new messages'},
    clubs: {label: 'Clubs', description: 'Applications, offers, rosters'},
    endorsements: {
      label: 'Endorsements',
      description: 'Endorsements of your PlayStyle',
    },
    social: {label: 'Activity', description: 'Follows, likes, comments'},
    moderation: {
      label: 'Moderation',
      description: 'Decisions about your content',
    },
  },
  kinds: {
    responseReceived: '{{name}} wants to join your match.',
    responseApproved: '{{name}} approved you for the match.',
    responseDeclined: "You weren't picked for the match this time.",
    playerRemoved: "You're no longer in the match's squad.",
    playerWithdrew: '{{name}} withdrew from your match.',
    slotOpened: 'A place has opened in a match you answered.',
    matchChanged: '{{name}} changed the match details.',
    matchCancelled: 'Your match was cancelled.',
    matchPaused:
      "Your match is on hold. Don't go unless we tell you that it is back on.",
    matchResumed: 'Your match is back on. Check its time and place.',
    matchInvitation: '{{name}} invited you to a match.',
    matchReminder: 'Your match is soon. Still coming?',
    matchPlayed: 'How was the match? Endorse your teammates.',
    matchAlert: '{{name}} needs players for a match.',
    requestReceived: '{{name}} sent you a message request.',
    requestAccepted: '{{name}} accepted your message request.',
    messageReceived: '{{name}} sent a message.',
    applicationReceived: '{{name}} applied to your opening.',
    applicationShortlisted: '{{name}} shortlisted you.',
    applicationOffered: '{{name}} made you an offer.',
    applicationRejected: "One of your applications wasn't successful.",
    trialCancelled: "A trial you were invited to is off. Don't go.",
    offerAccepted: '{{name}} accepted your offer.',
    offerDeclined: '{{name}} declined your offer.',
    rosterInvitation: '{{name}} invited you to its roster.',
    rosterJoined: '{{name}} joined your roster.',
    rosterLeft: '{{name}} left your roster.',
    rosterRemoved: '{{name}} took you off its roster.',
    verificationApproved: 'Your club is verified.',
    verificationRejected: "Your club wasn't verified. See why.",
    endorsementReceived: '{{name}} endorsed you.',
    endorsementPendingReview: 'An endorsement you gave is waiting for review.',
    followReceived: '{{name}} started following you.',
    likeReceived: '{{name}} liked your share.',
    commentReceived: '{{name}} commented on your share.',
    contentHidden: 'A moderator hid something of yours. See why.',
    contentRestored: 'Your content is visible again.',
    accountReinstated: 'Your account is open again.',
  },
} satisfies typeof tr;

export const refusals: Record<NoticesRefusalCode, string> = {};
