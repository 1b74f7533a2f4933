import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {NOTICE_KINDS} from '../../domain/notices/types';
import {getNoticeRoute} from '../../src/hooks/notices/noticeRoutes';
import {i18n} from '../../src/locales/i18n';
import {createNativeNotices} from '../../src/platform/native/notices';
import {
  formatLocalNotice,
  formatNoticeText,
} from '../../src/utils/formatNotice';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function createItem(
  kind,
  {
    targetId = 'target',
    actor = {displayName: 'Ayşe Güneş', kind: 'player'},
    match = null,
  } = {},
) {
  return {
    notice: {id: 'notice1', kind, recipientId: 'ali', targetId},
    actor,
    match,
  };
}

describe('notice text', () => {
  it.each(['tr', 'en'])(
    'is a distinct sentence for every kind in %s',
    async language => {
      await i18n.changeLanguage(language);
      const kinds = Object.keys(NOTICE_KINDS);

      const sentences = kinds
        .map(kind => formatNoticeText(createItem(kind)))
        .filter(text => /^[^{]+ [^{]+[.?]$/.test(text));

      expect(new Set(sentences).size).toBe(kinds.length);
    },
  );

  it("gives a match's time on Turkey's clock", async () => {
    await i18n.changeLanguage('en');
    const match = {
      startsAt: Date.parse('2027-01-09T18:00:00Z'),
      neighbourhood: 'Moda',
    };

    expect(
      formatLocalNotice(
        createItem('matchCancelled', {match}),
        Date.parse('2027-01-08T12:00:00Z'),
      ),
    ).toEqual({
      title: 'Matches',
      body: 'Your match was cancelled. Tomorrow 21:00 · Moda',
    });
  });
});

describe('getNoticeRoute', () => {
  it.each([
    ['responseApproved', 'Match', {matchId: 'target'}],
    [
      'requestReceived',
      'Tabs',
      {screen: 'Messages', params: {segment: 'requests'}},
    ],
    ['messageReceived', 'Conversation', {conversationId: 'target'}],
    ['applicationReceived', 'Announcement', {announcementId: 'target'}],
    [
      'applicationOffered',
      'Tabs',
      {screen: 'Announcements', params: {segment: 'applications'}},
    ],
    ['rosterInvitation', 'Club', {clubId: 'target'}],
    ['verificationRejected', 'ClubVerification', undefined],
    ['followReceived', 'Profile', {userId: 'target'}],
    ['commentReceived', 'Comments', {shareId: 'target'}],
    ['contentHidden', 'ModerationAction', {actionId: 'target'}],
  ])('opens %s on %s', (kind, name, params) => {
    expect(getNoticeRoute(createItem(kind))).toEqual({name, params});
  });

  it("opens an endorsement on the recipient's own profile", () => {
    expect(
      getNoticeRoute(createItem('endorsementReceived', {targetId: 'ali'})),
    ).toEqual({name: 'Tabs', params: {screen: 'OwnProfile'}});
  });

  it("opens a club's follow on the club page", () => {
    expect(
      getNoticeRoute(createItem('followReceived', {actor: {kind: 'club'}}))
        .name,
    ).toBe('Club');
  });
});

describe("native notices, against notifee's Jest mock", () => {
  const item = createItem('messageReceived');
  const createPressEvent = () => ({
    type: EventType.PRESS,
    detail: {notification: {data: {item: JSON.stringify(item)}}},
  });
  let platformReplacement;

  beforeEach(() => jest.clearAllMocks());
  afterEach(() => platformReplacement?.restore());

  it('asks for permission and returns no token', async () => {
    expect(await createNativeNotices({}).pushGateway.register()).toBeNull();
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports the status %s as %s', async (status, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createNativeNotices({}).pushGateway.permission()).toBe(
      expectedPermission,
    );
  });

  it('displays a notice on the channel that it creates', async () => {
    await createNativeNotices({}).localNotices.displayNotice({
      item,
      title: 'Messages',
      body: 'Hello',
    });

    expect(notifee.createChannel.mock.lastCall[0].id).toBe('messages');
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'notice1',
      android: {channelId: 'messages'},
    });
  });

  it('escapes markup in a name on Android', async () => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');

    await createNativeNotices({}).localNotices.displayNotice({
      item,
      title: 'Messages',
      body: '<b>Ali & Co',
    });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      '&lt;b>Ali &amp; Co',
    );
  });

  it('delivers a press from before the subscription once', async () => {
    const {localNotices} = createNativeNotices({});
    await notifee.onBackgroundEvent.mock.lastCall[0](createPressEvent());
    const handler = jest.fn();

    localNotices.onPress(handler);
    localNotices.onPress(handler);

    expect(handler.mock.calls).toEqual([[item]]);
  });
});
