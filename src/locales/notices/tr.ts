import type {NoticesRefusalCode} from '../../../domain/notices/refusals';
import type {NoticeKind} from '../../../domain/notices/types';

export default {
  title: 'Bildirimler',
  titleWithCount: 'Bildirimler, {{count}} okunmamış',
  settingsTitle: 'Bildirim ayarları',
  markAllRead: 'Tümünü okundu say',
  unread: 'Okunmadı',
  unknownActor: 'Bir kullanıcı',
  empty: {
    title: 'Henüz bildirim yok',
    message:
      'Yanıtlar, başvurular, mesajlar ve yeni takipçiler burada görünür.',
  },
  permission: {
    title: 'Telefon bildirimleri kapalı',
    message:
      'Açarsan, uygulama açıkken gelişmeleri anında görürsün. Uygulamadaki sayaçlar her durumda güncellenir.',
    dismiss: 'Şimdi değil',
    enable: 'Bildirimleri aç',
    openSettings: 'Telefon ayarlarını aç',
  },
  push: {
    title: 'Telefonda',
    footnote:
      'Telefon bildirimleri yalnızca uygulama çalışırken gelir. Kapattıkların bildirim listende görünmeye devam eder.',
  },
  mail: {
    title: 'E-postayla',
    matches: 'Acil maç haberleri',
    clubs: 'Teklifler ve kadro davetleri',
    footnote:
      'Bunları 5 dakika içinde okumazsan e-posta göndeririz. E-postada saha adresi yer almaz.',
  },
  topics: {
    matches: {
      label: 'Maçlar',
      description: 'Yanıtlar, onaylar, değişiklikler, iptaller',
    },
    matchAlerts: {
      label: 'Maç alarmı',
      description: 'Seçtiğin ilçelerdeki yeni maçlar',
    },
    messages: {label: 'Mesajlar', description: 'İstekler ve yeni mesajlar'},
    clubs: {label: 'Kulüpler', description: 'Başvurular, teklifler, kadro'},
    endorsements: {
      label: 'PlayStyle puanları',
      description: 'Özelliklerine verilen puanlar',
    },
    social: {label: 'Etkileşim', description: 'Takipler, beğeniler, yorumlar'},
    moderation: {
      label: 'Moderasyon',
      description: 'İçeriğinle ilgili kararlar',
    },
  },
  kinds: {
    responseReceived: '{{name}} maçına gelmek istiyor.',
    responseApproved: '{{name}} seni maçın kadrosuna aldı.',
    responseDeclined: 'Bu kez maçın kadrosuna alınmadın.',
    playerRemoved: 'Maçın kadrosundan çıkarıldın.',
    playerWithdrew: '{{name}} maçından çekildi.',
    slotOpened: 'Yedek olduğun maçta yer açıldı.',
    matchChanged: '{{name}} maçın bilgilerini değiştirdi.',
    matchCancelled: 'Maçın iptal edildi.',
    matchPaused:
      'Maçın beklemeye alındı. Yeniden açıldığını bildirmezsek gitme.',
    matchResumed: 'Maçın yeniden açıldı. Saatini ve yerini kontrol et.',
    matchInvitation: '{{name}} seni maça davet etti.',
    matchReminder: 'Maçın yaklaşıyor. Geliyor musun?',
    matchPlayed: 'Maç nasıldı? Takım arkadaşlarına puan ver.',
    matchAlert: '{{name}} maçına oyuncu arıyor.',
    requestReceived: '{{name}} sana mesaj isteği gönderdi.',
    requestAccepted: '{{name}} mesaj isteğini kabul etti.',
    messageReceived: '{{name}} bir mesaj gönderdi.',
    applicationReceived: '{{name}} ilanına başvurdu.',
    applicationShortlisted: '{{name}} seni kısa listeye aldı.',
    applicationOffered: '{{name}} sana teklif yaptı.',
    applicationRejected: 'Bir başvurun olumsuz sonuçlandı.',
    trialCancelled: 'Davet edildiğin bir deneme iptal oldu. Denemeye gitme.',
    offerAccepted: '{{name}} teklifini kabul etti.',
    offerDeclined: '{{name}} teklifini geri çevirdi.',
    rosterInvitation: '{{name}} seni kadrosuna davet etti.',
    rosterJoined: '{{name}} kadrona katıldı.',
    rosterLeft: '{{name}} kadrondan ayrıldı.',
    rosterRemoved: '{{name}} seni kadrosundan çıkardı.',
    verificationApproved: 'Kulübün doğrulandı.',
    verificationRejected: 'Kulübün doğrulanmadı. Gerekçeye bak.',
    endorsementReceived: '{{name}} sana puan verdi.',
    endorsementPendingReview: 'Verdiğin bir puan incelemeyi bekliyor.',
    followReceived: '{{name}} seni takip etmeye başladı.',
    likeReceived: '{{name}} paylaşımını beğendi.',
    commentReceived: '{{name}} paylaşımına yorum yaptı.',
    contentHidden: 'Bir moderatör içeriğini gizledi. Gerekçeye bak.',
    contentRestored: 'İçeriğin yeniden görünür.',
    accountReinstated: 'Hesabın yeniden açıldı.',
  } satisfies Record<NoticeKind, string>,
};

export const refusals: Record<NoticesRefusalCode, string> = {};
