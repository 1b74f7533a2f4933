import 'dayjs/locale/tr';
import type {Offer} from '../../../domain/announcements/types';
import type {Language} from '../../../domain/language';
import type {Profile} from '../../../domain/profiles/types';
import {toTurkeyClock} from '../../../domain/time';
import type {LocalizedMail} from '../accounts/guardianMail';
import type {MailContent} from '../mail/mailer';

const TEXT = {
  tr: {
    offer: 'Çocuğunuz bir kulüpten teklif aldı',
    invitation: 'Çocuğunuz bir kulübün kadrosuna davet edildi',
    trialCancelled: 'Çocuğunuzun denemesi iptal oldu, denemeye gitmemeli',
    verifiedClub: 'Doğrulanmış kulüp',
    unverifiedClub: 'Doğrulanmamış kulüp',
    trialAt: 'Deneme tarihi',
    trialPlace: 'Deneme yeri',
    note: 'Kulübün notu',
  },
  en: {
    offer: 'Your child received an offer from a club',
    invitation: "Your child was invited to a club's roster",
    trialCancelled: "Your child's trial is off, and they should not go",
    verifiedClub: 'Verified club',
    unverifiedClub: 'Unverified club',
    trialAt: 'Trial date',
    trialPlace: 'Trial place',
    note: "The club's note",
  },
};

function formatTrialTime(trialAt: number, language: Language): string {
  return toTurkeyClock(trialAt)
    .locale(language)
    .format('D MMMM YYYY dddd, HH:mm');
}

/** Describes `offer`, or a roster invitation if it is null. */
function createMail(
  language: Language,
  club: Profile,
  offer: Offer | null,
): MailContent {
  const text = TEXT[language];
  const title = offer ? text.offer : text.invitation;
  const clubLabel = club.isVerified ? text.verifiedClub : text.unverifiedClub;
  const trialTime = offer?.trialAt && formatTrialTime(offer.trialAt, language);
  const lines = [
    `${title}.`,
    `${clubLabel}: ${club.displayName}, ${club.city}`,
    trialTime && `${text.trialAt}: ${trialTime}`,
    offer?.trialPlace && `${text.trialPlace}: ${offer.trialPlace}`,
    offer?.note && `${text.note}: ${offer.note}`,
  ];
  return {subject: `Verkaç: ${title}`, text: lines.filter(Boolean).join('\n')};
}

export function createGuardianOfferMail(
  club: Profile,
  offer: Offer,
): LocalizedMail {
  return {tr: createMail('tr', club, offer), en: createMail('en', club, offer)};
}

export function createGuardianInvitationMail(club: Profile): LocalizedMail {
  return {tr: createMail('tr', club, null), en: createMail('en', club, null)};
}

export function createGuardianTrialCancellationMail(
  trialAt: number,
): LocalizedMail {
  const createContent = (language: Language): MailContent => {
    const text = TEXT[language];
    return {
      subject: `Verkaç: ${text.trialCancelled}`,
      text: `${text.trialCancelled}.\n${text.trialAt}: ${formatTrialTime(trialAt, language)}`,
    };
  };
  return {tr: createContent('tr'), en: createContent('en')};
}
