import {NOTICE_KINDS, type NoticeItem} from '../../../domain/notices/types';

type RootParamList = ReactNavigation.RootParamList;

type NoticeRoute = {
  [Name in keyof RootParamList]: {name: Name; params: RootParamList[Name]};
}[keyof RootParamList];

/** Returns the screen that a notice opens. */
export function getNoticeRoute({notice, actor}: NoticeItem): NoticeRoute {
  const {kind, targetId, recipientId} = notice;
  switch (NOTICE_KINDS[kind].targetType) {
    case 'match':
      return {name: 'Match', params: {matchId: targetId}};
    case 'messageRequest':
      return {
        name: 'Tabs',
        params: {screen: 'Messages', params: {segment: 'requests'}},
      };
    case 'conversation':
      return {name: 'Conversation', params: {conversationId: targetId}};
    case 'announcement':
      return {name: 'Announcement', params: {announcementId: targetId}};
    case 'application':
      return {
        name: 'Tabs',
        params: {screen: 'Announcements', params: {segment: 'applications'}},
      };
    case 'club':
      return kind === 'verificationApproved' || kind === 'verificationRejected'
        ? {name: 'ClubVerification', params: undefined}
        : {name: 'Club', params: {clubId: targetId}};
    case 'profile':
      if (targetId === recipientId) {
        return {name: 'Tabs', params: {screen: 'OwnProfile'}};
      }
      return actor?.kind === 'club'
        ? {name: 'Club', params: {clubId: targetId}}
        : {name: 'Profile', params: {userId: targetId}};
    case 'share':
      return {name: 'Comments', params: {shareId: targetId}};
    case 'moderationAction':
      return {name: 'ModerationAction', params: {actionId: targetId}};
  }
}
