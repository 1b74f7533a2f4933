import type {SettingsRefusalCode} from '../../../domain/settings/refusals';

export default {
  title: 'Ayarlar',
  moderation: 'Moderasyon',
  preferences: 'Tercihler',
  account: 'Hesap',
  privacy: {
    title: 'Gizlilik',
    visitors: 'Ziyaretçilere açık',
    visitorsDescription:
      'Hesabı olmayanlar ve arama motorları profilini ve paylaşımlarını görebilir.',
    scouting: 'Kulüp aramalarında görün',
    scoutingDescription: 'Kulüpler seni şehir, mevki ve yaşa göre bulabilir.',
    requests: 'Kimler mesaj isteği gönderebilir?',
    audiences: {
      everyone: 'Herkes',
      following: 'Takip ettiklerim',
      nobody: 'Hiç kimse',
    },
    minorFootnote:
      '18 yaşına kadar profilin ziyaretçilere ve arama motorlarına kapalıdır. Kulüp aramalarında yalnızca takip ettiğin kulüplere görünürsün. Bir yetişkin sana ancak birbirinizi takip ediyorsanız istek gönderebilir.',
  },
  language: {
    title: 'Dil',
    device: 'Telefonun dili',
    tr: 'Türkçe',
    en: 'English',
  },
  legal: {title: 'Kurallar ve güvenlik', version: 'Son güncelleme: {{date}}'},
  export: {
    action: 'Verilerimi indir',
    description: 'Hakkında sakladığımız tüm veriler, tek dosyada.',
    pending: 'Dosya hazırlanıyor…',
  },
  deletion: {
    title: 'Hesabı sil',
    warning: 'Bu işlem geri alınamaz',
    hidden: {
      title: 'Profilin hemen kaldırılır',
      message:
        'Tüm cihazlarda oturumun kapanır. Profilini ve paylaşımlarını kimse bulamaz.',
    },
    player: {
      title: 'Maçların ve başvuruların sona erer',
      message:
        'Kurduğun yaklaşan maçlar iptal edilir. Katıldığın maçlardan ve kulüp kadrolarından çıkarsın.',
    },
    club: {
      title: 'Kulübün kapanır',
      message:
        'İlanlar, kadro ve doğrulama belgeleri kaldırılır. Açık başvurular sona erer.',
    },
    erased: {
      title: 'Verilerin 30 gün içinde silinir',
      message:
        'Fotoğraflar, videolar, yorumlar, takipler ve puanlar silinir. Mesajlarının yerinde “silindi” yazar.',
    },
    exportFirst: 'Önce verilerimi indir',
    confirmation: 'Onaylamak için {{word}} yaz',
    submit: 'Hesabımı kalıcı olarak sil',
    done: 'Hesabın silindi.',
  },
};

export const refusals: Record<SettingsRefusalCode, string> = {
  deletionNotConfirmed: 'Hesabını silmek için SİL yazmalısın.',
};
