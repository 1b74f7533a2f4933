import type {EndorsementsRefusalCode} from '../../../domain/endorsements/refusals';

export default {
  endorse: 'Puan ver',
  endorsed: 'Puanladın',
  points_one: '{{points}} puan',
  points_other: '{{points}} puan',
  inReview: 'İncelemede',
  badges: {
    title: 'PlayStyle rozetleri',
    empty: 'Henüz puan almamış.',
    ownEmpty:
      'Birlikte oynadıklarından puan iste. Bir özellikte {{bronze}} puan bronz, {{silver}} gümüş, {{gold}} altın rozet getirir.',
    nextBadge: '{{badge}} için +{{points}}',
    topBadge: 'En yüksek rozet',
  },
  sheet: {
    title: '{{name}} nelerde iyi?',
    selectedCount: '{{selectedCount}} / {{maxCount}} seçildi',
    relations: {
      player: 'Henüz birlikte oynamadınız',
      teammate: 'Birlikte oynadınız',
      verifiedClub: 'Doğrulanmış kulüp',
    },
    weight: 'Seçtiğin her özellik {{points}} kazanır.',
    privacy: 'Adını yalnızca {{name}} görür',
    replacement: 'Yeni seçimin öncekinin yerine geçer.',
    update: 'Seçimi güncelle',
    withdraw: 'Puanımı geri al',
    saved: 'Puanın kaydedildi.',
    pendingReview: 'Puanın incelemeyi bekliyor. Onaylanınca sayılacak.',
    withdrawn: 'Puanını geri aldın.',
  },
  endorsers: {
    title: 'Puan verenler',
    privacy: 'Kimin puan verdiğini yalnızca sen görürsün.',
    emptyTitle: 'Henüz puan veren yok',
    emptyMessage: 'Profilini birlikte oynadıklarınla paylaş.',
  },
  queue: {
    privacy: 'En eski üstte. Puanı verenin kimliği gösterilmez.',
    reasons: {
      newAccount: 'Yeni hesaptan geldi',
      burst: '24 saatte çok sayıda puan aldı',
      previouslyDiscarded: 'Silindikten sonra yeniden verildi',
    },
    accountAge: 'Hesap yaşı',
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
    weight: 'Ağırlık',
    time: 'Zaman',
    release: 'Onayla',
    discard: 'Sil',
    results: {release: 'Puan sayıldı.', discard: 'Puan silindi.'},
    emptyTitle: 'İncelenecek puan yok',
    emptyMessage:
      'Yeni hesaplardan ya da art arda gelen puanlar burada bekler.',
  },
};

export const refusals: Record<EndorsementsRefusalCode, string> = {
  attributeRequired: 'En az bir özellik seç.',
  endorsementAlreadyReviewed:
    'Bu puan incelenmiş, değişmiş ya da geri alınmış.',
  endorsementReviewIsOwn:
    'Verdiğin veya aldığın puanı başka bir moderatör incelemeli.',
  endorserClubUnverified: 'Oyunculara puan vermek için kulübünü doğrula.',
  selfEndorsement: 'Kendine puan veremezsin.',
  tooManyAttributes: 'En fazla {{maxCount}} özellik seç.',
};
