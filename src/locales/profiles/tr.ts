import {PROFILE_LABELS} from '../../../domain/profiles/labels';
import type {ProfilesRefusalCode} from '../../../domain/profiles/refusals';

const {facts, feet, availabilities, careerTable} = PROFILE_LABELS.tr;

export default {
  facts,
  feet,
  availabilities,
  careerTable,
  overview: 'Genel',
  shares: 'Paylaşımlar',
  playedMatches_one: 'Verkaç’ta {{count}} maç oynadı',
  playedMatches_other: 'Verkaç’ta {{count}} maç oynadı',
  shareMessage: '{{name}} · Verkaç\n{{url}}',
  signIn: 'Giriş yap veya katıl',
  signInHint: 'Bazı profilleri yalnızca giriş yapanlar görebilir.',
  minorPrivacy:
    'Profilin ziyaretçilere ve arama motorlarına kapalı. Aramada seni yalnızca yaşıtların, takip ettiğin yetişkinler ve kulübündekiler bulur.',
  closedToVisitors:
    'Profil bağlantını yalnızca giriş yapanlar açabilir. Bunu Ayarlar’dan değiştirebilirsin.',
  blocked: {
    title: 'Bu hesabı engelledin',
    message: 'Engeli sağ üstteki menüden kaldırabilirsin.',
  },
  follow: {
    follow: 'Takip et',
    following: 'Takiptesin',
    waiting: 'Bekliyor',
    followerCount_one: 'takipçi',
    followerCount_other: 'takipçi',
    followingCount: 'takip',
    minorsHint: 'Gizlilik nedeniyle bazı hesaplar burada görünmeyebilir.',
    tabs: {followers: 'Takipçiler', following: 'Takip edilenler'},
    empty: {
      followers: 'Gösterilecek takipçi yok',
      following: 'Gösterilecek hesap yok',
    },
  },
  search: {
    title: 'Oyuncu ve kulüp ara',
    label: 'Ad',
    placeholder: 'Oyuncu veya kulüp adı',
    kinds: {all: 'Tümü', player: 'Oyuncular', club: 'Kulüpler'},
    emptyTitle: 'Kimseyi bulamadık',
    emptyMessage: 'Yazımı kontrol et ya da profil bağlantısını iste.',
    hint: 'Aramak için en az iki harf yaz.',
  },
  suggestions: 'Şehrindeki oyuncular',
  editor: {
    title: 'Profili düzenle',
    photo: 'Profil fotoğrafı',
    photoSaved: 'Fotoğrafın güncellendi.',
    name: 'Ad soyad',
    positions: 'Mevkiler',
    positionsHint: 'Oynadığın mevkilere dokun. İlk seçtiğin ana mevkin olur.',
    mainPosition: 'Ana mevki',
    foot: 'Kullandığın ayak',
    height: 'Boy (cm)',
    weight: 'Kilo (kg)',
    bio: 'Hakkında',
    bioPlaceholder: 'Nasıl bir oyuncusun, ne arıyorsun?',
  },
  career: {
    add: 'Sezon ekle',
    edit: 'Sezonu düzenle',
    empty: 'Henüz sezon eklenmemiş.',
    ownEmpty:
      'Oynadığın kulüpleri ve sezonları ekle. Okul ve mahalle takımları da sayılır.',
    rowLabel:
      '{{season}}, {{clubName}}: {{matches}} maç, {{goals}} gol, {{assists}} asist',
    clubHint: 'Kulübün Verkaç’taysa çıkan listeden seç.',
    linkedClubHint:
      'Verkaç’taki kulübe bağlandı. Kadrosunda yer aldıysan doğrulanmış görünür.',
    seasonHint: 'Örnek: 2024/25',
    delete: {
      title: 'Sezon silinsin mi?',
      message: 'Bu satır kariyerinden ve toplamlarından çıkar.',
    },
  },
  pending: {
    waiting: 'Gönderilmeyi bekliyor',
    details: 'Profil değişikliği',
    career: 'Kariyer değişikliği',
    follow: 'Takip: {{name}}',
    discard: 'Vazgeç',
  },
};

export const refusals: Record<ProfilesRefusalCode, string> = {
  careerLimitReached: 'Kariyerinde en fazla {{maxCount}} satır olabilir.',
  careerStatisticInvalid: '0 ile {{maximum}} arasında bir sayı yaz.',
  heightInvalid: 'Boy {{minimum}}–{{maximum}} cm arasında olmalı.',
  seasonInFuture: 'Bu sezon henüz başlamadı.',
  seasonInvalid: 'Sezonu 2024/25 biçiminde yaz.',
  weightInvalid: 'Kilo {{minimum}}–{{maximum}} kg arasında olmalı.',
};
