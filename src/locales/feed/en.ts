import type {FeedRefusalCode} from '../../../domain/feed/refusals';
import type tr from './tr';

export default {
  accountRequired:
    'Sign in with an active account to like and to see comments.',
  comment: 'Comment',
  commentCount_one: '{{count}} comment',
  commentCount_other: '{{count}} comments',
  empty: 'Follow players to fill your feed.',
  findPlayers: 'Find players',
  like: 'Like',
  likeCount_one: '{{count}} like',
  likeCount_other: '{{count}} likes',
  newShares: 'New shares',
  noShares: 'No shares yet',
  noSharesHint: 'Share a match photo, a goal or a few words.',
  compose: {
    title: 'New share',
    kinds: {photo: 'Photo', video: 'Video', text: 'Text'},
    audience: 'Appears in the feed and on your profile',
    minorAudience: 'Only signed-in members can see it',
    text: 'Share text',
    captionPlaceholder: 'Add a caption',
    textPlaceholder: 'How was the match?',
    preparing: 'Preparing…',
    clipHint:
      'Videos can be up to {{maxSeconds}} seconds and {{maxMegabytes}} MB.',
    locationHint: "The file's location is removed before anyone sees it.",
    offlineHint: "If you're offline, your share waits as a draft.",
    posted: 'Shared.',
    queued: "Saved as a draft. It's shared when you're back online.",
  },
  comments: {
    title: 'Comments',
    empty: 'No comments yet',
    emptyHint: 'Write the first one.',
    field: 'Write a comment',
    send: 'Send comment',
  },
  draft: {
    share: 'Draft',
    comment: 'Unsent comment',
    waiting: 'Waiting to send',
    sending: 'Sending…',
    discard: 'Discard',
    discardTitle: 'Discard this draft?',
  },
  menu: {
    share: {
      open: 'Share options',
      title: 'Share',
      delete: 'Delete share',
      deleteTitle: 'Delete this share?',
      deleteMessage: "Its likes and comments go too. This can't be undone.",
    },
    comment: {
      open: 'Comment options',
      title: 'Comment',
      delete: 'Delete comment',
      deleteTitle: 'Delete this comment?',
      deleteMessage: "This can't be undone.",
    },
  },
} satisfies typeof tr;

export const refusals: Record<FeedRefusalCode, string> = {
  shareMediaRequired:
    'Add a photo or video, or choose the Text tab to share only text.',
  shareNotAvailable: 'This share is no longer available.',
};
