import type {Language} from '../../../domain/language';
import type {MailContent} from '../mail/mailer';

export function createSignInMail(
  language: Language,
  code: string,
): MailContent {
  return {
    tr: {
      subject: 'Verkaç giriş kodun',
      text: `Giriş kodun: ${code}\n\nKod 10 dakika geçerli. Kimseyle paylaşma. Bu kodu sen istemediysen bir şey yapmana gerek yok.`,
    },
    en: {
      subject: 'Your Verkaç sign-in code',
      text: `Your sign-in code: ${code}\n\nIt works for 10 minutes. Don't share it. If you didn't ask for it, there is nothing you need to do.`,
    },
  }[language];
}

export function createConsentRequestMail(
  language: Language,
  childName: string,
  url: string,
): MailContent {
  return {
    tr: {
      subject: 'Verkaç: veli onayınız bekleniyor',
      text: `"${childName}" adlı oyuncu, amatör futbol uygulaması Verkaç'a katılmak istiyor ve velisi olarak sizi gösterdi. 18 yaşından küçük olduğu için hesabı ancak siz onaylarsanız açılır.\n\nAyrıntıları okuyup karar vermek için:\n${url}\n\nBağlantı 7 gün geçerlidir. Bu kişiyi tanımıyorsanız bir şey yapmanıza gerek yok.`,
    },
    en: {
      subject: 'Verkaç: your consent is needed',
      text: `A player named "${childName}" wants to join Verkaç, an amateur football app, and named you as their guardian. They are under 18, so the account opens only if you agree.\n\nRead the details and decide:\n${url}\n\nThe link works for 7 days. If you don't know this person, there is nothing you need to do.`,
    },
  }[language];
}

export function createConsentReceiptMail(
  language: Language,
  childName: string,
  url: string,
): MailContent {
  return {
    tr: {
      subject: 'Verkaç: onayınız alındı',
      text: `"${childName}" adlı oyuncunun hesabı açıldı. Bir maça kabul edildiğinde veya bir kulüpten teklif aldığında size yazacağız.\n\nBu e-postayı saklayın. Oyuncu 18 yaşına gelene kadar onayınızı buradan geri çekebilir veya hesabı silebilirsiniz:\n${url}`,
    },
    en: {
      subject: 'Verkaç: your consent is recorded',
      text: `The account of "${childName}" is now open. We will write to you when they are approved for a match or get an offer from a club.\n\nKeep this e-mail. Until they turn 18 you can withdraw your consent or delete the account here:\n${url}`,
    },
  }[language];
}
