import 'dayjs/locale/tr';
import type {Language} from '../../../domain/language';
import {countOpenSlots} from '../../../domain/matches/slots';
import type {Match} from '../../../domain/matches/types';
import {toTurkeyClock} from '../../../domain/time';
import type {LocalizedMail} from '../accounts/guardianMail';

/** Returns the time and neighbourhood. Mail never contains the pitch address or a hidden match's text. */
export function describeMatch(match: Match, language: Language): string {
  const time = toTurkeyClock(match.startsAt)
    .locale(language)
    .format('D MMMM dddd, HH:mm');
  const neighbourhood = match.hidden ? '' : `${match.neighbourhood}, `;
  return `${time} · ${neighbourhood}${match.district}, ${match.city}`;
}

const GUARDIAN_SUBJECTS = {
  approved: {
    tr: 'Çocuğunuz bir maçın kadrosuna alındı',
    en: 'Your child was approved for a match',
  },
  changed: {
    tr: 'Çocuğunuzun katılacağı maç değişti',
    en: "Your child's match has changed",
  },
  paused: {
    tr: 'Çocuğunuzun maçı beklemeye alındı, şimdilik gitmemeli',
    en: "Your child's match is on hold, and they should not go for now",
  },
  resumed: {
    tr: 'Çocuğunuzun katılacağı maç yeniden açıldı',
    en: "Your child's match is back on",
  },
  cancelled: {
    tr: 'Çocuğunuzun katılacağı maç iptal edildi',
    en: "Your child's match was cancelled",
  },
};

export function createGuardianMatchMail(
  event: keyof typeof GUARDIAN_SUBJECTS,
  match: Match,
): LocalizedMail {
  const {tr, en} = GUARDIAN_SUBJECTS[event];
  return {
    tr: {
      subject: `Verkaç: ${tr}`,
      text: `${tr}.\n${describeMatch(match, 'tr')}`,
    },
    en: {
      subject: `Verkaç: ${en}`,
      text: `${en}.\n${describeMatch(match, 'en')}`,
    },
  };
}

export function createAlertMail(match: Match, url: string): LocalizedMail {
  const openSlotCount = countOpenSlots(match);
  return {
    tr: {
      subject: `Verkaç: oyuncu aranıyor · ${match.district}`,
      text: `${describeMatch(match, 'tr')}\nEksik oyuncu: ${openSlotCount}\n\n${url}\n\nBu e-postaları uygulamada Maçlar > Maç alarmı bölümünden kapatabilirsin.`,
    },
    en: {
      subject: `Verkaç: players needed · ${match.district}`,
      text: `${describeMatch(match, 'en')}\nPlayers needed: ${openSlotCount}\n\n${url}\n\nYou can turn these e-mails off in the app, under Matches > Match alerts.`,
    },
  };
}
