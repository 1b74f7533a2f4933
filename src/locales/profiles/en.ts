import {PROFILE_LABELS} from '../../../domain/profiles/labels';
import type {ProfilesRefusalCode} from '../../../domain/profiles/refusals';
import type tr from './tr';

const {facts, feet, availabilities, careerTable} = PROFILE_LABELS.en;

export default {
  facts,
  feet,
  availabilities,
  careerTable,
  overview: 'Overview',
  shares: 'Shares',
  playedMatches_one: '{{count}} match played on Verkaç',
  playedMatches_other: '{{count}} matches played on Verkaç',
  shareMessage: '{{name}} · Verkaç\n{{url}}',
  signIn: 'Sign in or join',
  signInHint: 'Some profiles are shown only after you sign in.',
  minorPrivacy:
    'Your profile is closed to visitors and search engines. In search, only under-18s, adults you follow and people at your club can find you.',
  closedToVisitors:
    'Only signed-in people can open your profile link. You can change this in Settings.',
  blocked: {
    title: 'You blocked this account',
    message: 'You can unblock it from the menu at the top.',
  },
  follow: {
    follow: 'Follow',
    following: 'Following',
    waiting: 'Waiting',
    followerCount_one: 'follower',
    followerCount_other: 'followers',
    followingCount: 'following',
    minorsHint: 'Some accounts may be left out for their privacy.',
    tabs: {followers: 'Followers', following: 'Following'},
    empty: {
      followers: 'No followers to show',
      following: 'No accounts to show',
    },
  },
  search: {
    title: 'Find players and clubs',
    label: 'Name',
    placeholder: "A player's or club's name",
    kinds: {all: 'All', player: 'Players', club: 'Clubs'},
    emptyTitle: 'Nobody found',
    emptyMessage: 'Check the spelling, or ask for their profile link.',
    hint: 'Type at least two letters to search.',
  },
  suggestions: 'Players in your city',
  editor: {
    title: 'Edit profile',
    photo: 'Profile photo',
    photoSaved: 'Photo updated.',
    name: 'Full name',
    positions: 'Positions',
    positionsHint:
      'Tap where you play. Your first choice is your main position.',
    mainPosition: 'Main position',
    foot: 'Preferred foot',
    height: 'Height (cm)',
    weight: 'Weight (kg)',
    bio: 'About you',
    bioPlaceholder:
      'What kind of player are you, and what are you looking for?',
  },
  career: {
    add: 'Add season',
    edit: 'Edit season',
    empty: 'No seasons added yet.',
    ownEmpty:
      'Add the clubs and seasons you have played. School and neighbourhood teams count too.',
    rowLabel:
      '{{season}}, {{clubName}}: played {{matches}}, goals {{goals}}, assists {{assists}}',
    clubHint: 'If your club is on Verkaç, pick it as you type.',
    linkedClubHint:
      'Linked to the club on Verkaç. It shows as confirmed if you have been on its roster.',
    seasonHint: 'For example 2024/25',
    delete: {
      title: 'Delete this season?',
      message: 'The row leaves your career and its totals.',
    },
  },
  pending: {
    waiting: 'Waiting to send',
    details: 'Profile change',
    career: 'Career change',
    follow: 'Follow: {{name}}',
    discard: 'Discard',
  },
} satisfies typeof tr;

export const refusals: Record<ProfilesRefusalCode, string> = {
  careerLimitReached: 'A career can have at most {{maxCount}} rows.',
  careerStatisticInvalid: 'Enter a number from 0 to {{maximum}}.',
  heightInvalid: 'Height must be {{minimum}}–{{maximum}} cm.',
  seasonInFuture: "That season hasn't started yet.",
  seasonInvalid: 'Write the season like 2024/25.',
  weightInvalid: 'Weight must be {{minimum}}–{{maximum}} kg.',
};
