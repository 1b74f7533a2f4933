import type {ScoutingRefusalCode} from '../../../domain/scouting/refusals';

export default {
  clear: 'Temizle',
  clearFilters: 'Filtreleri temizle',
  any: 'Tümü',
  ageRange: 'Yaş aralığı',
  ageRangeHint: 'Önce en küçük, sonra en büyük yaşa dokun.',
  anyAge: 'Tüm yaşlar',
  attribute: 'PlayStyle',
  minorsHint: '18 yaş altı: yalnızca kulübünü takip edenler.',
  playerCount_one: '{{count}} oyuncu',
  playerCount_other: '{{count}} oyuncu',
  partialPlayerCount: '{{count}}+ oyuncu',
  sortedByAttribute: '{{attribute}} puanına göre',
  sortedByBest: 'En yüksek puana göre',
  feet: {left: 'Sol\u00a0ayak', right: 'Sağ\u00a0ayak', both: 'İki\u00a0ayak'},
  noClub: 'Kulübü yok',
  followsClub: 'Kulübünü takip ediyor',
  emptyTitle: 'Uygun oyuncu yok',
  emptyMessage: 'Filtreleri genişlet ya da ilan ver, oyuncular sana başvursun.',
};

export const refusals: Record<ScoutingRefusalCode, string> = {
  ageRangeInvalid: 'En küçük yaş, en büyük yaşı geçemez.',
};
