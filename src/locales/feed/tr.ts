import type {FeedRefusalCode} from '../../../domain/feed/refusals';

export default {
  accountRequired:
    'Beğenmek ve yorumları görmek için etkin bir hesapla giriş yap.',
  comment: 'Yorum yap',
  commentCount_one: '{{count}} yorum',
  commentCount_other: '{{count}} yorum',
  empty: 'Akışını doldurmak için oyuncuları takip et.',
  findPlayers: 'Oyuncu ara',
  like: 'Beğen',
  likeCount_one: '{{count}} beğeni',
  likeCount_other: '{{count}} beğeni',
  newShares: 'Yeni paylaşımlar',
  noShares: 'Henüz paylaşım yok',
  noSharesHint: 'Bir maç fotoğrafı, gol videosu ya da kısa bir yazı paylaş.',
  compose: {
    title: 'Yeni paylaşım',
    kinds: {photo: 'Fotoğraf', video: 'Video', text: 'Yazı'},
    audience: 'Akışta ve profilinde görünür',
    minorAudience: 'Yalnızca giriş yapmış üyeler görür',
    text: 'Paylaşım metni',
    captionPlaceholder: 'Bir açıklama ekle',
    textPlaceholder: 'Maç nasıl geçti?',
    preparing: 'Hazırlanıyor…',
    clipHint:
      'Video en fazla {{maxSeconds}} saniye ve {{maxMegabytes}} MB olabilir.',
    locationHint: 'Dosyadaki konum bilgisi yayımlanmadan silinir.',
    offlineHint: 'Çevrimdışıysan paylaşımın taslak olarak bekler.',
    posted: 'Paylaşıldı.',
    queued: 'Taslak kaydedildi. Bağlantı gelince paylaşılacak.',
  },
  comments: {
    title: 'Yorumlar',
    empty: 'Henüz yorum yok',
    emptyHint: 'İlk yorumu sen yaz.',
    field: 'Yorum yaz',
    send: 'Yorumu gönder',
  },
  draft: {
    share: 'Taslak',
    comment: 'Gönderilemeyen yorum',
    waiting: 'Gönderilmeyi bekliyor',
    sending: 'Gönderiliyor…',
    discard: 'Taslağı sil',
    discardTitle: 'Taslak silinsin mi?',
  },
  menu: {
    share: {
      open: 'Paylaşım seçenekleri',
      title: 'Paylaşım',
      delete: 'Paylaşımı sil',
      deleteTitle: 'Paylaşım silinsin mi?',
      deleteMessage:
        'Beğenileri ve yorumları da silinir. Bu işlem geri alınamaz.',
    },
    comment: {
      open: 'Yorum seçenekleri',
      title: 'Yorum',
      delete: 'Yorumu sil',
      deleteTitle: 'Yorum silinsin mi?',
      deleteMessage: 'Bu işlem geri alınamaz.',
    },
  },
};

export const refusals: Record<FeedRefusalCode, string> = {
  shareMediaRequired:
    'Bir fotoğraf ya da video ekle. Yalnızca yazı paylaşmak için Yazı sekmesini seç.',
  shareNotAvailable: 'Bu paylaşım artık görüntülenemiyor.',
};
