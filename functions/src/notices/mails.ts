import type {Language} from '../../../domain/language';
import {getLinkPath} from '../../../domain/links';
import {
  NOTICE_KINDS,
  type UrgentNoticeKind,
} from '../../../domain/notices/types';
import type {MailContent} from '../mail/mailer';
import {describeMatch} from '../matches/mails';
import type {ResolvedNotice} from './resolveNotices';

/** They name no user, because a block or an erasure cannot reach a mail that was sent. */
const HEADLINES: Record<UrgentNoticeKind, Record<Language, string>> = {
  responseReceived: {
    tr: 'Maçına gelmek isteyen var',
    en: 'Someone wants to join your match',
  },
  responseApproved: {tr: 'Maçın kadrosuna alındın', en: "You're in the squad"},
  playerRemoved: {
    tr: 'Maçın kadrosundan çıkarıldın',
    en: "You're no longer in the squad",
  },
  playerWithdrew: {
    tr: 'Bir oyuncu maçından çekildi',
    en: 'A player withdrew from your match',
  },
  slotOpened: {
    tr: 'Yedek olduğun maçta yer açıldı',
    en: 'A place has opened in a match you answered',
  },
  matchChanged: {tr: 'Maçın bilgileri değişti', en: 'Your match has changed'},
  matchCancelled: {tr: 'Maçın iptal edildi', en: 'Your match was cancelled'},
  matchPaused: {
    tr: 'Maçın beklemeye alındı, şimdilik gitme',
    en: "Your match is on hold, so don't go for now",
  },
  matchResumed: {tr: 'Maçın yeniden açıldı', en: 'Your match is back on'},
  matchInvitation: {
    tr: 'Bir maça davet edildin',
    en: "You're invited to a match",
  },
  matchReminder: {
    tr: 'Maçın yaklaşıyor. Geliyor musun?',
    en: 'Your match is soon. Still coming?',
  },
  applicationOffered: {
    tr: 'Bir kulüpten teklif aldın',
    en: 'A club has made you an offer',
  },
  trialCancelled: {
    tr: 'Davet edildiğin bir deneme iptal oldu',
    en: 'A trial you were invited to is off',
  },
  rosterInvitation: {
    tr: 'Bir kulüp seni kadrosuna davet etti',
    en: 'A club has invited you to its roster',
  },
};

const FOOTER = {
  tr: 'Ayrıntılar Verkaç uygulamasında. Bu e-postaları Ayarlar > Bildirimler bölümünden kapatabilirsin.',
  en: 'The details are in the Verkaç app. You can turn these e-mails off under Settings > Notifications.',
};

/** Returns one mail for urgent `notices`, which are ordered newest first. */
export function createUrgentMail(
  notices: ResolvedNotice[],
  language: Language,
  publicUrl: string,
): MailContent {
  const getHeadline = ({notice}: ResolvedNotice): string =>
    HEADLINES[notice.kind as UrgentNoticeKind][language];

  const createParagraph = (resolvedNotice: ResolvedNotice): string => {
    const {notice, match} = resolvedNotice;
    const {targetType} = NOTICE_KINDS[notice.kind];
    const hasLink = targetType === 'match' || targetType === 'club';
    return [
      getHeadline(resolvedNotice),
      match && describeMatch(match, language),
      hasLink && `${publicUrl}/${getLinkPath(targetType, notice.targetId)}`,
    ]
      .filter(Boolean)
      .join('\n');
  };

  const [latestHeadline] = notices.map(getHeadline);
  const paragraphs = new Set(notices.map(createParagraph));
  return {
    subject: `Verkaç: ${latestHeadline}`,
    text: [...paragraphs, FOOTER[language]].join('\n\n'),
  };
}
