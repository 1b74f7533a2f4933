import type {Language} from '../../../domain/language';
import type {RefusalCode} from '../../../domain/refusalCodes';
import type {MailContent} from '../mail/mailer';

export const DELETION_TEXT = {
  tr: {
    title: 'Hesabını sil',
    introduction:
      'Verkaç hesabını uygulama olmadan da silebilirsin. Hesabın sana ait olduğunu anlamak için e-posta adresine bir kod göndereceğiz.',
    consequences: [
      'Profilin ve paylaşımların hemen kaybolur; tüm verilerin en geç 30 gün içinde silinir.',
      'Kurduğun yaklaşan maçlar iptal edilir, yönettiğin kulüp kapanır. Mesajlarının yerinde “silindi” yazar.',
      'Bu işlem geri alınamaz.',
    ],
    emailLabel: 'E-posta',
    requestCode: 'Kodu gönder',
    codeSent:
      'Yazdığın adrese 6 haneli bir kod gönderdik. Kod 10 dakika geçerli.',
    codeLabel: 'Silme kodu',
    confirm: 'Hesabımı kalıcı olarak sil',
    restart: 'Yeni kod iste',
    retryAt: 'Yeniden deneyebileceğin zaman',
    deleted: {
      title: 'Hesabın silindi',
      message:
        'Profilin artık görünmüyor. Kalan verilerin en geç 30 gün içinde silinecek.',
    },
    missing: {
      title: 'Bu adresle bir hesap yok',
      message: 'Başka bir adresle kayıt olduysan o adresle yeniden dene.',
    },
  },
  en: {
    title: 'Delete your account',
    introduction:
      'You can delete your Verkaç account without the app. We will e-mail you a code to check that the account is yours.',
    consequences: [
      'Your profile and shares disappear at once, and all your data is erased within 30 days.',
      'Coming matches that you organise are cancelled, and a club that you manage closes. Your messages will read “deleted”.',
      'This cannot be undone.',
    ],
    emailLabel: 'E-mail',
    requestCode: 'Send the code',
    codeSent:
      'We sent a 6-digit code to the address you typed. It works for 10 minutes.',
    codeLabel: 'Deletion code',
    confirm: 'Delete my account for good',
    restart: 'Ask for a new code',
    retryAt: 'Try again at',
    deleted: {
      title: 'Your account is deleted',
      message:
        'Your profile is no longer visible. The rest of your data will be erased within 30 days.',
    },
    missing: {
      title: 'No account has this address',
      message:
        'If you signed up with another address, try again with that one.',
    },
  },
};

export const DELETION_ERRORS: Partial<
  Record<RefusalCode, Record<Language, string>>
> = {
  emailInvalid: {
    tr: 'Geçerli bir e-posta adresi yaz.',
    en: 'Type a valid e-mail address.',
  },
  mailFailed: {
    tr: 'E-posta gönderilemedi. Adresi kontrol edip tekrar dene.',
    en: "We couldn't send the e-mail. Check the address and try again.",
  },
  rateLimited: {
    tr: 'Kod isteme sınırına ulaştın.',
    en: 'You have reached the limit for codes.',
  },
  codeMalformed: {tr: 'Kod 6 rakamdan oluşur.', en: 'The code is 6 digits.'},
  codeIncorrect: {tr: 'Kod yanlış.', en: 'Wrong code.'},
  codeExpired: {
    tr: 'Bu kodun süresi dolmuş ya da kod kullanılmış. Yeni kod iste.',
    en: 'That code has expired or been used. Ask for a new one.',
  },
  codeAttemptsExceeded: {
    tr: '5 deneme hakkını da kullandın. Yeni kod iste.',
    en: 'You have used all 5 tries. Ask for a new code.',
  },
};

export function createDeletionMail(
  language: Language,
  code: string,
): MailContent {
  return {
    tr: {
      subject: 'Verkaç hesabını silme kodun',
      text: `Hesabını kalıcı olarak silmek için kodun: ${code}\n\nKod 10 dakika geçerli. Kimseyle paylaşma. Bu kodu sen istemediysen bir şey yapmana gerek yok; hesabın silinmez.`,
    },
    en: {
      subject: 'Your code for deleting your Verkaç account',
      text: `Your code for deleting your account for good: ${code}\n\nIt works for 10 minutes. Don't share it. If you didn't ask for it, there is nothing you need to do, and your account stays.`,
    },
  }[language];
}
