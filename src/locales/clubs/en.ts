import type {ClubsRefusalCode} from '../../../domain/clubs/refusals';
import type tr from './tr';

export default {
  edit: 'Edit club',
  playerCount_one: '{{count}} player',
  playerCount_other: '{{count}} players',
  fields: {logo: 'Logo', name: 'Club name', bio: 'About the club'},
  rename: {
    title: 'Rename the club?',
    verified:
      "The verified mark is removed. You can't endorse players until the club is verified again.",
    pending:
      'Your pending verification is cancelled. You must send the documents again.',
    confirm: 'Rename',
  },
  roster: {
    title: 'Roster',
    manage: 'Manage',
    since: 'Since {{year}}',
    empty: 'No players to show',
    emptyHint: 'Apply to an opening to join this roster.',
    ownEmptyHint: 'Post an opening, or invite a player from their profile.',
    member: "You're on this club's roster",
    leave: {
      action: 'Leave roster',
      title: 'Leave the roster?',
      message:
        'You need a new invitation or offer to come back. Your career rows stay confirmed.',
    },
    remove: {
      action: 'Remove from roster',
      title: 'Remove {{name}} from the roster?',
      message: 'The player is told. You can invite them again later.',
      done: 'Player removed from the roster.',
    },
  },
  invitations: {
    send: 'Invite to roster',
    sent: 'Invitation sent.',
    cancel: 'Cancel invitation',
    cancelled: 'Invitation cancelled.',
    pending: 'Pending invitations',
    tag: 'Invitation',
    message: 'This club invites you to join its roster.',
    accept: 'Join roster',
    decline: 'Decline',
    declineTitle: 'Decline the invitation?',
    declineMessage: "This club can't invite you again for 30 days.",
    findPlayer: 'Find a player to invite',
    joined: 'You joined the roster.',
  },
  verification: {
    title: 'Club verification',
    states: {
      none: {
        title: 'Verify your club',
        message: 'Verified clubs carry a mark and can endorse players.',
      },
      pending: {
        title: 'Your documents are in review',
        message:
          "A moderator decides within 24 hours. We'll tell you the result.",
      },
      verified: {
        title: 'Your club is verified',
        message:
          'The mark shows beside its name. Renaming the club ends its verification.',
      },
      rejected: {
        title: 'Verification rejected',
        message: 'Read the reason and send your documents again.',
      },
    },
    steps: {
      submitted: 'Documents sent',
      review: 'Moderator review',
      decision: 'Decision',
      verified: 'Verified',
      rejected: 'Rejected',
    },
    dueAt: 'Target: {{time}}',
    delayed:
      'This is taking longer than planned. Your request is in the queue.',
    reason: 'Reason',
    newDocuments: 'Documents to send',
    document: 'Document {{number}}',
    instructions:
      "Add documents that show the club's name and your authority: its registration, a certificate of activity or a letter of authorisation.",
    limits: 'PDF or image. At most {{maxCount}} documents of 10 MB each.',
    privacy: 'Only you and moderators can open the documents.',
    addFile: 'Add file',
    remove: 'Remove',
    submit: 'Send for review',
  },
  queue: {
    empty: {
      title: 'No clubs are waiting',
      message: 'New requests appear here, oldest first.',
    },
    approve: {
      action: 'Verify',
      title: 'Verify {{name}}?',
      message:
        'The club gets the verified mark and can endorse players. Check that the documents carry the same name.',
      done: 'Club verified.',
    },
    reject: {
      action: 'Reject',
      title: 'Reject verification',
      hint: "The club's manager sees this reason.",
      done: 'Request rejected.',
    },
  },
} satisfies typeof tr;

export const refusals: Record<ClubsRefusalCode, string> = {
  clubAlreadyVerified: 'Your club is already verified.',
  clubHidden: "You can't contact players while your club is hidden.",
  rosterFull: 'A roster holds at most {{maxCount}} players.',
  rosterInvitationDeclined:
    'The player declined your last invitation. You can invite them again: {{retryTime}}.',
  rosterInvitationNeedsFollow:
    'You can invite an under-18 player only if they follow your club.',
  rosterInvitationNotPending: 'This invitation is no longer open.',
  tooManyRosters:
    'You can be on at most {{maxCount}} rosters. Leave one first.',
  verificationAlreadyPending: 'Your earlier documents are still in review.',
  verificationDocumentCount: 'Add 1 to {{maxCount}} documents.',
  verificationNotPending: 'This request has been decided or has changed.',
};
