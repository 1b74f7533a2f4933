import type {ModerationRefusalCode} from '../../../domain/moderation/refusals';

export default {
  targets: {
    profile: {
      name: 'Profil',
      report: 'Profili şikâyet et',
      hide: 'Profili gizle',
      hidden: 'Profilin gizlendi',
      restored: 'Profilin yeniden görünür',
    },
    share: {
      name: 'Paylaşım',
      report: 'Paylaşımı şikâyet et',
      hide: 'Paylaşımı gizle',
      hidden: 'Paylaşımın gizlendi',
      restored: 'Paylaşımın yeniden görünür',
    },
    comment: {
      name: 'Yorum',
      report: 'Yorumu şikâyet et',
      hide: 'Yorumu gizle',
      hidden: 'Yorumun gizlendi',
      restored: 'Yorumun yeniden görünür',
    },
    message: {
      name: 'Mesaj',
      report: 'Mesajı şikâyet et',
      hide: 'Mesajı gizle',
      hidden: 'Mesajın gizlendi',
      restored: 'Mesajın yeniden görünür',
    },
    match: {
      name: 'Maç',
      report: 'Maçı şikâyet et',
      hide: 'Maçı gizle',
      hidden: 'Maçın gizlendi',
      restored: 'Maçın yeniden görünür',
    },
    club: {
      name: 'Kulüp',
      report: 'Kulübü şikâyet et',
      hide: 'Kulübü gizle',
      hidden: 'Kulübün gizlendi',
      restored: 'Kulübün yeniden görünür',
    },
    announcement: {
      name: 'İlan',
      report: 'İlanı şikâyet et',
      hide: 'İlanı gizle',
      hidden: 'İlanın gizlendi',
      restored: 'İlanın yeniden görünür',
    },
  },
  reasons: {
    childSafety: '18 yaş altı biri tehlikede',
    contactDetails: 'İletişim bilgisi paylaşımı',
    harassment: 'Hakaret veya taciz',
    inappropriate: 'Uygunsuz içerik',
    fakeAccount: 'Sahte hesap',
    misleading: 'Yanıltıcı bilgi veya dolandırıcılık',
    spam: 'Reklam veya spam',
    other: 'Başka bir neden',
  },
  report: {
    anonymity: 'Şikâyet ettiğin kişiye kim olduğunu söylemeyiz.',
    reason: 'Sorun ne?',
    emergency: 'Acil bir tehlike varsa hemen 112’yi ara.',
    note: 'Not (isteğe bağlı)',
    submit: 'Şikâyeti gönder',
    sent: 'Şikâyetini aldık. Moderatörler 24 saat içinde inceleyecek.',
  },
  hidden: {
    title: 'Bir moderatör gizledi. Yalnızca sen görüyorsun.',
    reason: 'Gerekçe: {{reason}}',
  },
  title: 'Moderasyon',
  reason: 'Gerekçe',
  deletedAccount: 'Silinmiş hesap',
  tabs: {
    reports: 'Şikâyetler',
    verifications: 'Doğrulama',
    endorsements: 'Puanlar',
  },
  sources: {
    player: 'Bir oyuncu bildirdi',
    club: 'Bir kulüp bildirdi',
    automatic: 'Otomatik bildirim',
  },
  masks: {
    phone: 'telefon gizlendi',
    email: 'e-posta gizlendi',
    handle: 'kullanıcı adı gizlendi',
  },
  deadline: {
    minutes: '{{count}} dk',
    hours: '{{count}} sa',
    left: '{{duration}} kaldı',
    overdue: '{{duration}} gecikti',
  },
  queue: {
    overdue: '24 saati aşanlar',
    upcoming: 'Sıradakiler',
    order: 'En eski üstte',
    reportCount: '{{count}} şikâyet',
    mixedAge: 'Yetişkin ile 18 yaş altı',
    emptyTitle: 'Bekleyen şikâyet yok',
    emptyMessage:
      'Bir şikâyetin 24 saati dolmak üzereyse sana e-posta göndeririz.',
  },
  case: {
    title: 'Şikâyet',
    states: {actioned: 'İşlem yapıldı', dismissed: 'İhlal yok'},
    reportedContent: 'Şikâyet edilen',
    adult: 'Yetişkin',
    suspended: 'Askıda',
    otherViolations: 'Başka ihlal: {{count}}',
    noText: 'Gizlenmiş veya boş içerik',
    copyErased: 'Hesap silindiği için bu içeriğin kopyası da silindi.',
    targetHidden: 'Şu an gizli. Yalnızca sahibi görüyor.',
    targetDeleted: 'İçerik şikâyetten sonra silindi.',
    targetEdited: 'İçerik şikâyetten sonra değişti. Güncel hâli:',
    reportLimit: 'İlk {{count}} şikâyet gösteriliyor.',
    decisions: 'Kararlar',
  },
  actions: {
    dismiss: 'İhlal yok',
    restore: 'Yeniden göster',
    suspend: 'Hesabı askıya al',
    reinstate: 'Hesabı yeniden aç',
  },
  outcomes: {
    dismiss: 'Şikâyet kapatıldı',
    hide: 'İçerik gizlendi',
    restore: 'İçerik yeniden gösterildi',
    suspend: 'Hesap askıya alındı',
    reinstate: 'Hesap yeniden açıldı',
    approveVerification: 'Kulüp doğrulandı',
    rejectVerification: 'Doğrulama reddedildi',
    releaseEndorsement: 'Puan sayıldı',
    discardEndorsement: 'Puan silindi',
    grantModerator: 'Moderatör yetkisi verildi',
    revokeModerator: 'Moderatör yetkisi kaldırıldı',
  },
  decision: {
    effects: {
      dismiss:
        'Bu içerikle ilgili bütün şikâyetler kapanır. Sahibine haber verilmez.',
      hide: 'Sahibi dışında kimse göremez. Bu içerikle ilgili bütün şikâyetler kapanır.',
      restore: 'İçerik yeniden görünür olur ve sahibine haber verilir.',
      suspend:
        'Bir moderatör yeniden açana kadar bu kişi uygulamayı kullanamaz, profili de görünmez.',
      reinstate:
        'Bu kişi uygulamayı yeniden kullanabilir. Gizlenen içerikleri gizli kalır.',
    },
    presets: 'Hazır gerekçeler',
    authorHint:
      'İçeriğin sahibi bunu okuyacak. Şikâyet edeni belli edecek bir şey yazma.',
    logHint: 'Bunu yalnızca moderatörler görür.',
    noViolation: 'Kurallara aykırı bir durum yok.',
    reversal: 'Kararı yeniden inceledik ve geri aldık.',
  },
  rules: {
    childSafety: {
      name: 'Çocuk güvenliği',
      text: '18 yaş altı oyuncuları tehlikeye atan davranışlara izin vermiyoruz.',
    },
    contactDetails: {
      name: 'İletişim bilgisi',
      text: 'Güvenlik nedeniyle burada iletişim bilgisi paylaşılamaz.',
    },
    harassment: {
      name: 'Hakaret',
      text: 'Hakaret, tehdit ve tacize izin vermiyoruz.',
    },
    inappropriate: {
      name: 'Uygunsuz',
      text: 'Cinsellik, şiddet veya nefret barındıran içeriklere izin vermiyoruz.',
    },
    fakeAccount: {
      name: 'Sahte hesap',
      text: 'Başka bir kişi veya kulüp adına hesap açılamaz.',
    },
    misleading: {
      name: 'Yanıltıcı',
      text: 'Yanıltıcı bilgiye ve dolandırıcılığa izin vermiyoruz.',
    },
    spam: {name: 'Spam', text: 'Reklam ve spam içeriklere izin vermiyoruz.'},
  },
  history: {
    title: 'Geçmiş kararlar',
    search: 'Oyuncu veya kulüp adı',
    filters: {all: 'Tümü', hide: 'Hâlâ gizli', suspend: 'Hâlâ askıda'},
    operator: 'İşletmeci',
    emptyTitle: 'Karar bulunamadı',
    emptyMessage:
      'Her moderatör kararı burada listelenir. Başka bir ad veya filtre dene.',
  },
  action: {
    title: 'Moderatör kararı',
    content: 'İçeriğin',
    reinstatedTitle: 'Hesabın yeniden açıldı',
    messages: {
      hide: 'Bir moderatör bunu kurallara aykırı buldu ve başkalarından gizledi.',
      restore: 'Bir moderatör gizleme kararını geri aldı.',
      reinstate:
        'Bir moderatör askıya alma kararını kaldırdı. Tekrar hoş geldin.',
    },
  },
  suspended: {
    title: 'Hesabın askıya alındı',
    message:
      'Bir moderatör yeniden açana kadar uygulamayı kullanamazsın, profilini de kimse göremez.',
  },
  appeal: {
    title: 'Bir yanlışlık mı var?',
    message: 'İtiraz etmek için giriş yaptığın e-posta adresinden bize yaz.',
    action: 'E-posta yaz',
    subject: 'Verkaç: moderatör kararına itiraz',
    noMailApp:
      'E-posta uygulaması açılamadı. Adresi kopyalayıp kullanabilirsin.',
  },
};

export const refusals: Record<ModerationRefusalCode, string> = {
  moderationActionUnavailable:
    'Bu işlem artık yapılamıyor. Başka bir moderatör karar vermiş olabilir.',
  reportAlreadyOpen: 'Bunu zaten şikâyet ettin. Moderatörler inceleyecek.',
  reportCaseChanged: 'Yeni bir şikâyet geldi. Karar vermeden önce onu da oku.',
  reportCaseNotAvailable: 'Bu şikâyet görüntülenemiyor.',
  reportReasonRequired: 'Bir neden seç.',
  reportTargetIsOwn: 'Kendi içeriğini şikâyet edemezsin.',
  reportTargetNotAvailable:
    'Bu içerik artık görüntülenemediği için şikâyet edilemiyor.',
};
