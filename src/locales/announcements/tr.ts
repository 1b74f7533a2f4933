import type {AnnouncementsRefusalCode} from '../../../domain/announcements/refusals';

export default {
  title: 'İlan',
  open: 'Açık ilanlar',
  closed: 'Kapananlar',
  closedTag: 'Kapandı',
  hiddenTag: 'Gizlendi',
  myApplications: 'Başvurularım',
  yourApplication: 'Başvurun',
  create: 'İlan ver',
  post: 'İlanı yayımla',
  edit: 'İlanı düzenle',
  wanted: '{{position}} aranıyor',
  apply: 'Başvur',
  applied: 'Başvurun gönderildi.',
  applyHint:
    'Kulüp, profilini ve yaşını görür. İletişim bilgilerin gizli kalır.',
  unverifiedHint: 'Bu kulüp henüz belgeleriyle doğrulanmadı.',
  fields: {
    description: 'Açıklama',
    descriptionHint:
      'Ligi, antrenman günlerini ve aradığın oyuncuyu anlat. Telefon ya da e-posta yazma.',
  },
  filters: {
    allCities: 'Tüm şehirler',
    allPositions: 'Tüm mevkiler',
    clear: 'Tüm ilanları göster',
  },
  counts: {
    total_one: '{{count}} başvuru',
    total_other: '{{count}} başvuru',
    submitted: '{{count}} yeni',
    shortlisted: '{{count}}\u00a0kısa\u00a0listede',
    offered: '{{count}}\u00a0teklif',
    accepted: '{{count}}\u00a0kabul',
  },
  close: {
    action: 'İlanı kapat',
    title: 'İlan kapatılsın mı?',
    noApplications: 'Açık başvuru yok. Kapanan bir ilan yeniden açılamaz.',
    message_one:
      '{{count}} açık başvuru olumsuz sonuçlanır; yanıt bekleyen teklifler de buna dahil. Kapanan bir ilan yeniden açılamaz.',
    message_other:
      '{{count}} açık başvuru olumsuz sonuçlanır; yanıt bekleyen teklifler de buna dahil. Kapanan bir ilan yeniden açılamaz.',
    done: 'İlan kapatıldı.',
  },
  states: {
    submitted: 'Gönderildi',
    shortlisted: 'Kısa liste',
    offered: 'Teklif',
    accepted: 'Kabul edildi',
    rejected: 'Olumsuz',
    withdrawn: 'Geri çekildi',
  },
  events: {
    submit: 'Başvurdun',
    shortlist: 'Kısa listeye alındın',
    offer: 'Kulüp teklif gönderdi',
    reject: 'Kulüp olumsuz yanıt verdi',
    close: 'İlan kapandı',
    withdraw: 'Başvurunu geri çektin',
    accept: 'Teklifi kabul ettin',
    decline: 'Teklifi reddettin',
  },
  stages: {
    application: 'Başvuru',
    shortlist: 'Kısa liste',
    offer: 'Teklif',
    result: 'Sonuç',
  },
  yourDecision: 'Karar senin',
  updated: 'Güncelleme: {{time}}',
  actions: {
    withdraw: 'Başvuruyu geri çek',
    accept: 'Teklifi kabul et',
    decline: 'Reddet',
    shortlist: 'Kısa listeye al',
    offer: 'Teklif yap',
    reject: 'Reddet',
  },
  confirm: {
    withdraw: {
      title: 'Başvuru geri çekilsin mi?',
      message: 'Bu ilana yeniden başvuramazsın.',
    },
    decline: {
      title: 'Teklif reddedilsin mi?',
      message: 'Kulübe haber verilir. Bu karar geri alınamaz.',
    },
    reject: {
      title: 'Başvuru reddedilsin mi?',
      message: 'Oyuncuya haber verilir. Bu karar geri alınamaz.',
    },
  },
  applicants: {
    title: 'Başvurular',
    new: 'Yeni',
    declined: 'Teklifi reddetti',
  },
  offer: {
    send: 'Teklifi gönder',
    hasTrialDate: 'Deneme tarihi belirle',
    date: 'Tarih',
    time: 'Saat',
    trialPlace: 'Deneme yeri (isteğe bağlı)',
    note: 'Not (isteğe bağlı)',
    trial: 'Deneme: {{time}}',
    hint: 'Oyuncu kabul ederse kadrona katılır. Gönderilen teklif değiştirilemez.',
    minorHint:
      'Bu oyuncu 18 yaşından küçük. Teklif, notuyla birlikte velisine de e-postayla gönderilir.',
    guardianTold: 'Bu teklifi veline de gönderdik. Denemeye yalnız gitme.',
  },
  empty: {
    open: {
      title: 'Uygun ilan yok',
      message: 'Başka bir şehir ya da mevki dene.',
    },
    club: 'Şu an açık ilan yok.',
    ownOpen: {
      title: 'Açık ilanın yok',
      message: 'Aradığın mevki için ilan ver, başvurular burada toplansın.',
    },
    ownClosed: {
      title: 'Kapanan ilan yok',
      message: 'Kapattığın ilanlar başvurularıyla birlikte burada kalır.',
    },
    applications: {
      title: 'Henüz başvurun yok',
      message: 'Bir ilana başvur, her adımını buradan izle.',
      action: 'İlanlara göz at',
    },
    applicants: {
      title: 'Burada başvuru yok',
      message: 'Bir oyuncu başvurduğunda sana haber veririz.',
    },
  },
};

export const refusals: Record<AnnouncementsRefusalCode, string> = {
  alreadyApplied: 'Bir ilana yalnızca bir kez başvurabilirsin.',
  announcementClosed: 'Bu ilan kapandı.',
  announcementNotAvailable: 'Bu ilan görüntülenemiyor.',
  announcementPositionLocked:
    'Başvuru alan bir ilanın mevkisi değişmez. Yeni bir ilan ver.',
  announcementPositionRequired: 'Bir mevki seç.',
  applicationAlreadyOffered: 'Bu başvuruya teklif yapılmış.',
  applicationEnded: 'Bu başvuru sonuçlanmış.',
  applicationNotAvailable: 'Bu başvuru görüntülenemiyor.',
  applicationNotOffered: 'Bu başvuruya henüz teklif yapılmadı.',
  applicationWithdrawn: 'Bu başvuru geri çekilmiş.',
  trialDateOutOfRange: 'Önümüzdeki {{maxDays}} gün içinde bir zaman seç.',
};
