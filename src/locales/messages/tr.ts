import type {MessagesRefusalCode} from '../../../domain/messages/refusals';
import {PRESET_TEXTS} from '../../../domain/messages/requests';

export default {
  chats: 'Sohbetler',
  newMessage: 'Yeni mesaj',
  unavailableUser: 'Ulaşılamayan hesap',
  you: 'Sen',
  presets: PRESET_TEXTS,
  list: {
    emptyTitle: 'Henüz sohbetin yok',
    emptyMessage:
      'Bir profilden mesaj isteği gönder ya da bir maça katıl. Sohbetlerin burada toplanır.',
    findPeople: 'Oyuncu ara',
    noMessages: 'Henüz mesaj yok',
    unread: '{{total}} okunmamış',
  },
  requests: {
    title: 'İstekler',
    accept: 'Kabul et',
    decline: 'Reddet',
    hint: 'Sen kabul etmeden sohbet başlamaz. Reddettiğin kişi 30 gün boyunca yeni istek gönderemez.',
    emptyTitle: 'Bekleyen istek yok',
    emptyMessage:
      'Sana yazmak isteyenler önce istek gönderir. Sen kabul etmeden sohbet başlamaz.',
    sheetTitle: 'Mesaj isteği',
    choosePreset: 'Bir mesaj seç. {{name}} kabul edince sohbet başlar.',
    crossing: '{{name}} sana zaten bir istek gönderdi.',
    send: 'İstek gönder',
    sent: 'İsteğin gönderildi.',
    button: {
      none: 'Mesaj isteği',
      sent: 'İstek gönderildi',
      received: 'İsteği yanıtla',
      accepted: 'Mesaj',
    },
  },
  chat: {
    title: 'Sohbet',
    matchTitle: 'Maç sohbeti',
    memberCount_one: '{{count}} oyuncu',
    memberCount_other: '{{count}} oyuncu',
    members: 'Sohbettekiler',
    viewMatch: 'Maçı gör',
    viewProfile: 'Profili gör',
    joined: '{{name}} kadroya katıldı',
    youJoined: 'Kadroya katıldın',
    emptyTitle: 'İlk mesajı sen yaz',
    emptyMessage:
      'Bu sohbeti yalnızca maçı kuran ve onaylanan oyuncular görür.',
    loadOlder: 'Önceki mesajlar',
    input: 'Mesaj yaz',
    send: 'Gönder',
    youBlocked: 'Bu hesabı engelledin. Sohbet yalnızca okunabilir.',
  },
  message: {
    deleted: 'silindi',
    hidden: 'Bu mesajı bir moderatör gizledi',
    blocked: 'Engellediğin birinden mesaj',
    reveal: 'Göster',
    sending: 'Gönderiliyor',
    waiting: 'Bağlantı bekleniyor',
    sent: 'Gönderildi',
    refused: 'Gönderilemedi',
    discard: 'Sil',
    flaggedOwn:
      'Bu sohbette 18 yaşından küçük biri var. İletişim bilgisi içeren mesajın iletildi; moderatörler inceleyecek.',
    flaggedForMinor:
      'Bu mesajda iletişim bilgisi var; moderatörler inceleyecek. Sohbeti başka yere taşımak zorunda değilsin. Rahatsız olursan engelle ve güvendiğin bir yetişkine anlat.',
  },
  contactWarning: {
    title: 'İletişim bilgisi mi paylaşıyorsun?',
    message:
      'Bu sohbette bir yetişkin var. Telefonunu, e-postanı ve hesaplarını kendine saklaman daha güvenli. Gönderirsen mesajı moderatörler de inceler.',
    confirm: 'Yine de gönder',
    cancel: 'Mesajı düzenle',
  },
};

export const refusals: Record<MessagesRefusalCode, string> = {
  chatAlreadyOpen:
    'Zaten bir sohbetiniz var. Mesajlar sekmesinden açabilirsin.',
  chatClosed: 'Bu sohbet yalnızca okunabilir.',
  chatExpired:
    'Bu sohbet yalnızca okunabilir. 18 yaşından küçüklerle yetişkinlerin ortak maç sohbeti, maç başladıktan 48 saat sonra kapanır.',
  chatNeedsMutualFollow:
    'Bu sohbet yalnızca okunabilir. Bir yetişkinle 18 yaşından küçük biri, ancak birbirini takip ederken baş başa yazışabilir.',
  chatNotAvailable: 'Bu sohbete ulaşılamıyor.',
  messageRequestDeclined:
    'Son isteğin kabul edilmedi. Yeniden gönderebileceğin zaman: {{retryTime}}.',
  messageRequestIncoming:
    'Bu kişi sana zaten bir istek gönderdi. Kabul edersen sohbet başlar.',
  messageRequestNeedsMutualFollow:
    'Bir yetişkinle 18 yaşından küçük biri, ancak birbirini takip ediyorsa mesajlaşabilir.',
  messageRequestNotAvailable: 'Bu istek artık geçerli değil.',
  messageRequestPending: 'Önceki isteğin hâlâ yanıt bekliyor.',
  messageRequestsClosed: 'Bu hesap şu anda senden mesaj isteği almıyor.',
};
