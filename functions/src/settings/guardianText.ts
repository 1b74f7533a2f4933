import {CONFIRMATION_WORDS} from '../../../domain/settings/confirmation';

export const GUARDIAN_TEXT = {
  tr: {
    title: 'Veli sayfası',
    consentGranted: 'Bu oyuncunun hesabı için onayınız geçerli:',
    consentWithdrawn: 'Bu oyuncunun hesabı için onayınızı geri çektiniz:',
    confirmationError: 'Devam etmek için istenen sözcüğü yazın.',
    withdraw: {
      heading: 'Onayı geri çek',
      description:
        'Profil ve paylaşımlar gizlenir, oyuncu uygulamayı kullanamaz. Veriler silinmez. Hesabı yalnızca siz yeniden onaylayabilirsiniz.',
      label: `Onaylamak için ${CONFIRMATION_WORDS.withdraw.tr} yazın`,
      button: 'Onayımı geri çekiyorum',
      outcome: {
        title: 'Onayınız geri çekildi',
        message:
          'Hesap kapatıldı ve gizlendi. Fikriniz değişirse oyuncu uygulamadan size yeni bir onay bağlantısı gönderebilir.',
      },
    },
    delete: {
      heading: 'Hesabı sil',
      description:
        'Profil hemen kaybolur; tüm veriler en geç 30 gün içinde silinir. Bu işlem geri alınamaz.',
      label: `Onaylamak için ${CONFIRMATION_WORDS.delete.tr} yazın`,
      button: 'Hesabı kalıcı olarak sil',
      outcome: {
        title: 'Hesap silindi',
        message:
          'Profil artık görünmüyor. Oyuncunun verileri ile sizin adınız ve adresiniz en geç 30 gün içinde silinecek.',
      },
    },
    invalid: {
      title: 'Bu bağlantı artık geçerli değil',
      message:
        'Hesap silinmiş, oyuncu 18 yaşına girmiş ya da size daha yeni bir bağlantı gönderilmiş olabilir.',
    },
  },
  en: {
    title: 'Guardian’s page',
    consentGranted: 'Your consent is in force for this player’s account:',
    consentWithdrawn:
      'You have withdrawn your consent for this player’s account:',
    confirmationError: 'Type the word shown to continue.',
    withdraw: {
      heading: 'Withdraw consent',
      description:
        'The profile and shares are hidden, and the player cannot use the app. No data is erased. Only you can consent again.',
      label: `Type ${CONFIRMATION_WORDS.withdraw.en} to confirm`,
      button: 'I withdraw my consent',
      outcome: {
        title: 'Your consent is withdrawn',
        message:
          'The account is locked and hidden. If you change your mind, the player can send you a new consent link from the app.',
      },
    },
    delete: {
      heading: 'Delete the account',
      description:
        'The profile disappears at once, and all data is erased within 30 days. This cannot be undone.',
      label: `Type ${CONFIRMATION_WORDS.delete.en} to confirm`,
      button: 'Delete the account for good',
      outcome: {
        title: 'The account is deleted',
        message:
          'The profile is no longer visible. The player’s data, and your name and address, will be erased within 30 days.',
      },
    },
    invalid: {
      title: 'This link no longer works',
      message:
        'The account may have been deleted, the player may have turned 18, or we may have sent you a newer link.',
    },
  },
};
