import {EMPTY_COUNTS} from '../../../domain/announcements/counts';
import {createDefaultSettings} from '../../../domain/settings/types';
import {DAY_MS} from '../../../domain/time';

const createdAt = Date.now() - DAY_MS;
const city = 'İstanbul';

function createProfile(userId, displayName, kind = 'player') {
  return {
    userId,
    kind,
    displayName,
    city,
    photoUrl: null,
    positions: kind === 'player' ? ['CM'] : [],
    foot: null,
    heightCm: null,
    weightKg: null,
    availability: [],
    bio: '',
    openToVisitors: true,
    isMinor: false,
    accountState: 'active',
    hidden: false,
    isVerified: false,
    followerCount: 0,
    followingCount: 0,
    playedMatchCount: 0,
    playStyle: {speed: {points: 1.5, badge: 'none'}},
  };
}

const ali = createProfile('ali', 'Ali Demir');
const berk = createProfile('berk', 'Berk Aydın');
const club = createProfile('moda', 'Moda Spor', 'club');

const shareItems = ['text', 'photo', 'video'].map(kind => ({
  share: {
    id: kind,
    kind,
    createdAt,
    authorId: 'berk',
    text: kind === 'text' ? 'Top corner' : '',
    mediaUrl: kind === 'text' ? null : `/media/${kind}`,
    durationSec: kind === 'video' ? 8 : null,
    aspectRatio: null,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
  },
  author: berk,
  isLiked: false,
}));

const match = {
  id: 'derby',
  city,
  createdAt,
  creatorId: 'berk',
  state: 'open',
  startsAt: Date.now() + 2 * DAY_MS,
  district: 'Kadıköy',
  neighbourhood: 'Fikirtepe',
  missingCount: 3,
  keeperCount: 0,
  approvedCount: 1,
  approvedKeeperCount: 0,
  responseCount: 1,
  needsKeeper: false,
  note: '',
  teamSize: null,
  level: null,
  fee: 0,
  hidden: false,
};

const announcement = {
  id: 'opening',
  city,
  createdAt,
  clubId: 'moda',
  position: 'GK',
  description: 'Training is on Tuesdays',
  state: 'open',
  hidden: false,
  closedAt: null,
};

function createChat(userId, partner) {
  const id = `${userId}_${partner.userId}`;
  const memberIds = [userId, partner.userId];
  const participation = {joinedAt: createdAt, sentSequence: 0};
  const lastMessage = {
    id: 'first',
    createdAt,
    conversationId: id,
    senderId: partner.userId,
    text: `Hello from ${partner.displayName}`,
    sequence: 1,
    presetKey: null,
    flagged: false,
    hidden: false,
    isDeleted: false,
  };
  return {
    conversation: {
      id,
      memberIds,
      lastMessage,
      kind: 'direct',
      matchId: null,
      participantIds: memberIds,
      participants: {[userId]: participation, [partner.userId]: participation},
      updatedAt: createdAt,
    },
    others: [
      {userId: partner.userId, profile: partner, isBlockedByViewer: false},
    ],
    match: null,
    readSequence: 1,
  };
}

function toPages(items) {
  return {pages: [{items, nextCursor: null}], pageParams: [null]};
}

/**
 * Returns the `[queryKey, data]` pairs on the phone of the player "ali" or the club "moda".
 * Optional texts are empty and counts are 0, since a phone cannot render either outside Text.
 */
export function createMirroredData(userId) {
  const isClub = userId === club.userId;
  const account = {
    id: userId,
    role: isClub ? 'club_manager' : 'player',
    accountState: 'active',
    birthDate: '1995-04-02',
  };
  const chats = [berk, isClub ? ali : club].map(partner =>
    createChat(userId, partner),
  );
  const announcementItem = {
    announcement,
    club,
    application: null,
    counts: isClub ? EMPTY_COUNTS : null,
  };
  return [
    [['users', userId], account],
    [['settings', userId], createDefaultSettings('en')],
    ...[ali, berk, club].map(profile => [
      ['profiles', profile.userId],
      profile,
    ]),
    [['listFeed', {}], toPages(shareItems)],
    [
      ['listMyMatches', {period: 'upcoming'}],
      toPages([
        {
          match,
          organiser: berk,
          relation: 'approved',
          addressPrivate: 'Mandıra Caddesi 12',
        },
      ]),
    ],
    [
      ['matchAlerts', userId],
      {
        userId,
        city,
        districts: ['Kadıköy'],
        timeRanges: ['weekend_day'],
        isKeeperOnly: false,
        sendsEmail: false,
      },
    ],
    [['listConversations', {}], toPages(chats)],
    ...chats.map(({conversation}) => [
      ['messages', conversation.id, null],
      [conversation.lastMessage],
    ]),
    [
      ['listAnnouncements', {city, position: null}],
      toPages([announcementItem]),
    ],
    [['listOwnAnnouncements', {state: 'open'}], toPages([announcementItem])],
    [['getAnnouncement', {announcementId: 'opening'}], announcementItem],
    [
      ['getClubPage', {clubId: 'moda'}],
      {
        profile: club,
        roster: [{profile: berk, since: '2026-09-01'}],
        announcements: [announcementItem],
        rosterStatus: 'none',
      },
    ],
    [
      ['clubs', 'moda'],
      {
        id: 'moda',
        name: club.displayName,
        logoUrl: null,
        bio: '',
        city,
        verification: 'none',
      },
    ],
    [['verificationRequests', 'moda'], null],
    [['listNotices', {}], toPages([])],
  ];
}
