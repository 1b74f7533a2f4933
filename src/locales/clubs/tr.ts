import type {ClubsRefusalCode} from '../../../domain/clubs/refusals';

export default {
  edit: 'Kulübü düzenle',
  playerCount_one: '{{count}} oyuncu',
  playerCount_other: '{{count}} oyuncu',
  fields: {logo: 'Logo', name: 'Kulüp adı', bio: 'Kulüp hakkında'},
  rename: {
    title: 'Kulübün adı değişsin mi?',
    verified:
      'Doğrulama işareti kalkar. Yeniden doğrulanana kadar oyunculara puan veremezsin.',
    pending:
      'İncelemedeki doğrulama başvurun iptal olur. Belgeleri yeniden göndermen gerekir.',
    confirm: 'Adı değiştir',
  },
  roster: {
    title: 'Kadro',
    manage: 'Yönet',
    since: 'Katılım {{year}}',
    empty: 'Gösterilecek oyuncu yok',
    emptyHint: 'Açık ilanlara başvurarak bu kadroya katılabilirsin.',
    ownEmptyHint: 'İlan ver ya da bir oyuncuyu profilinden kadroya davet et.',
    member: 'Bu kulübün kadrosundasın',
    leave: {
      action: 'Kadrodan ayrıl',
      title: 'Kadrodan ayrılıyor musun?',
      message:
        'Geri dönmek için yeni bir davet ya da teklif gerekir. Kariyer satırların onaylı kalır.',
    },
    remove: {
      action: 'Kadrodan çıkar',
      title: '{{name}} kadrodan çıkarılsın mı?',
      message: 'Oyuncuya haber verilir. Daha sonra yeniden davet edebilirsin.',
      done: 'Oyuncu kadrodan çıkarıldı.',
    },
  },
  invitations: {
    send: 'Kadroya davet et',
    sent: 'Davet gönderildi.',
    cancel: 'Daveti geri al',
    cancelled: 'Davet geri alındı.',
    pending: 'Yanıt bekleyen davetler',
    tag: 'Davet',
    message: 'Bu kulüp seni kadrosuna davet ediyor.',
    accept: 'Kadroya katıl',
    decline: 'Reddet',
    declineTitle: 'Davet reddedilsin mi?',
    declineMessage: 'Bu kulüp seni 30 gün boyunca yeniden davet edemez.',
    findPlayer: 'Davet edilecek oyuncuyu ara',
    joined: 'Kadroya katıldın.',
  },
  verification: {
    title: 'Kulüp doğrulama',
    states: {
      none: {
        title: 'Kulübünü doğrula',
        message:
          'Doğrulanmış kulüpler doğrulama işareti alır ve oyunculara puan verebilir.',
      },
      pending: {
        title: 'Belgelerin inceleniyor',
        message:
          'Bir moderatör 24 saat içinde karar verir. Sonucu sana bildiririz.',
      },
      verified: {
        title: 'Kulübün doğrulandı',
        message:
          'İşaret adının yanında görünür. Kulübün adı değişirse doğrulama sona erer.',
      },
      rejected: {
        title: 'Doğrulama reddedildi',
        message: 'Gerekçeyi oku ve belgeleri yeniden gönder.',
      },
    },
    steps: {
      submitted: 'Belgeler gönderildi',
      review: 'Moderatör incelemesi',
      decision: 'Karar',
      verified: 'Doğrulandı',
      rejected: 'Reddedildi',
    },
    dueAt: 'Hedef: {{time}}',
    delayed: 'İnceleme beklenenden uzun sürüyor. Başvurun sırada.',
    reason: 'Gerekçe',
    newDocuments: 'Gönderilecek belgeler',
    document: 'Belge {{number}}',
    instructions:
      'Kulübün adını ve senin yetkini gösteren belgeleri ekle: tescil belgesi, faaliyet belgesi ya da yetki yazısı.',
    limits:
      'PDF ya da görsel. En fazla {{maxCount}} belge, her biri 10 MB’a kadar.',
    privacy: 'Belgeleri yalnızca sen ve moderatörler açabilir.',
    addFile: 'Dosya ekle',
    remove: 'Kaldır',
    submit: 'İncelemeye gönder',
  },
  queue: {
    empty: {
      title: 'Bekleyen doğrulama yok',
      message: 'Yeni başvurular burada, eskiden yeniye sıralanır.',
    },
    approve: {
      action: 'Doğrula',
      title: '{{name}} doğrulansın mı?',
      message:
        'Kulüp doğrulama işaretini alır ve oyunculara puan verebilir. Belgelerdeki adın aynı olduğundan emin ol.',
      done: 'Kulüp doğrulandı.',
    },
    reject: {
      action: 'Reddet',
      title: 'Doğrulamayı reddet',
      hint: 'Kulüp yöneticisi bu gerekçeyi görür.',
      done: 'Başvuru reddedildi.',
    },
  },
};

export const refusals: Record<ClubsRefusalCode, string> = {
  clubAlreadyVerified: 'Kulübün zaten doğrulanmış.',
  clubHidden: 'Kulübün gizliyken oyunculara ulaşamazsın.',
  rosterFull: 'Bir kadroda en fazla {{maxCount}} oyuncu olabilir.',
  rosterInvitationDeclined:
    'Oyuncu son davetini reddetti. Yeniden davet edebileceğin zaman: {{retryTime}}.',
  rosterInvitationNeedsFollow:
    '18 yaş altı bir oyuncuyu yalnızca kulübünü takip ediyorsa davet edebilirsin.',
  rosterInvitationNotPending: 'Bu davet artık geçerli değil.',
  tooManyRosters:
    'En fazla {{maxCount}} kulübün kadrosunda olabilirsin. Önce birinden ayrıl.',
  verificationAlreadyPending: 'Önceki belgelerin hâlâ inceleniyor.',
  verificationDocumentCount: 'En az 1, en fazla {{maxCount}} belge ekle.',
  verificationNotPending: 'Bu başvuru karara bağlanmış ya da değişmiş.',
};
