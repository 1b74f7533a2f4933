import type {AccountsRefusalCode} from '../../../domain/accounts/refusals';

export default {
  progress: 'Kayıt adımları',
  underageMessage:
    'Hiçbir bilgini saklamadık. 15 yaşına girdiğinde seni sahaya bekliyoruz.',
  welcome: {
    title: 'Eksik kadro kalmasın.',
    message: 'Mahallende maç bul, oyununu göster,\nkulüpler seni keşfetsin.',
    email: 'E-posta',
    emailPlaceholder: 'E-posta adresini yaz',
    emailPrivacy: 'E-posta adresin kimseye gösterilmez.',
  },
  code: {
    title: 'E-postana bak',
    message:
      'Yazdığın adrese 6 haneli bir kod gönderdik. Kod 10 dakika geçerli.',
    label: 'Giriş kodu',
    submit: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi.',
    spamHint:
      'Kod gelmediyse spam klasörüne bak ya da geri dönüp adresini kontrol et.',
  },
  birthDate: {
    title: 'Doğum tarihin ne?',
    message:
      'Verkaç’a katılmak için en az 15 yaşında olmalısın. Doğum tarihin profilinde görünmez.',
    label: 'Doğum tarihi',
    minorTitle: '{{age}} yaşındasın, veli onayı gerekiyor',
    minorMessage:
      'Veline bir bağlantı göndereceğiz. Onayladığında hesabın açılır.',
    confirmMessage:
      'Bu tarihe göre {{age}} yaşındasın. Doğum tarihini sonradan değiştiremezsin.',
    confirm: 'Evet, doğru',
    correct: 'Düzelt',
  },
  accountType: {
    title: 'Hesap türü',
    player: 'Maç ve kulüp bul',
    club: 'Oyuncu keşfet',
    adultsOnly: '18 yaş ve üzeri',
  },
  identity: {
    player: {
      title: 'Seni tanıyalım',
      message: 'Maç kuranlar ve kulüpler seni bu bilgilerle görür.',
      name: 'Ad soyad',
    },
    club: {
      title: 'Kulübünü tanıt',
      message: 'Oyuncular kulübünü bu ad ve şehirle bulur.',
      name: 'Kulüp adı',
    },
    positions: 'Mevkilerin',
    positionsHint: 'İlk seçtiğin, ana mevkin olur.',
  },
  agreement: {
    adult: {
      title: 'Son bir adım',
      message: 'Verilerini nasıl kullandığımıza bak, koşulları onayla.',
    },
    minor: {
      title: 'Veline soralım',
      message:
        'Annenin, babanın ya da vasinin adresini yaz. Onay bağlantısını ona göndereceğiz.',
    },
    guardianEmail: 'Velinin e-postası',
    privacyTitle: 'Verilerin hakkında',
    privacySummary:
      'E-postanı giriş ve bildirimler için, doğum tarihini yaş kuralları için kullanırız; ikisi de kimseye gösterilmez. Verilerin Türkiye dışındaki sunucularda saklanır. Ayarlar’dan verilerini indirebilir, hesabını silebilirsin.',
    acceptTerms: 'Kullanım Koşulları’nı kabul ediyorum',
    submit: 'Hesabımı oluştur',
  },
  consent: {
    title: 'Top şimdi velinde',
    message:
      'Onay bağlantısını gönderdik. Velin onaylayınca akış, maçlar ve mesajlar açılır.',
    sent: 'Bağlantı gönderildi',
    waiting: 'Veli onayı bekleniyor',
    validUntil: 'Bağlantı 7 gün geçerli · son gün {{day}}',
    expired: 'Bağlantının süresi doldu',
    refused: 'Velin onay vermedi',
    withdrawn: 'Velin onayını geri çekti',
    canResend: 'Velinle konuşup yeni bir bağlantı gönderebilirsin',
    opens: 'Hesabın açılır',
    opensHint: 'Bu ekran kendiliğinden yenilenir',
    privacyHint:
      '18 yaşına kadar profilin ve paylaşımların ziyaretçilere ve arama motorlarına kapalı kalır.',
    resend: 'Bağlantıyı yeniden gönder',
    resent: 'Yeni bağlantı gönderildi.',
    changeGuardian: 'Veli bilgisini değiştir',
    sendToNewAddress: 'Bu adrese gönder',
    oldLinkEnds: 'Önceki bağlantı geçersiz olur.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'E-postana gelecek kodla istediğin zaman yeniden girebilirsin.',
    unsentDrafts_one: 'Gönderilmemiş {{count}} taslağın var. Çıkarsan silinir.',
    unsentDrafts_other:
      'Gönderilmemiş {{count}} taslağın var. Çıkarsan silinir.',
  },
};

export const refusals: Record<AccountsRefusalCode, string> = {
  birthDateInvalid: 'Bu tarih doğum tarihin olamaz. Yılı kontrol et.',
  codeAttemptsExceeded: '5 deneme hakkın bitti. Yeni kod iste.',
  codeExpired: 'Bu kodun süresi dolmuş ya da kod kullanılmış. Yeni kod iste.',
  codeIncorrect: 'Kod yanlış. Kalan deneme hakkın: {{remainingCount}}.',
  codeMalformed: 'Kod 6 rakamdan oluşur.',
  consentLinkInvalid: 'Bu bağlantı artık geçerli değil.',
  consentNotPending: 'Hesabın veli onayı beklemiyor.',
  guardianEmailIsOwn: 'Bu senin adresin. Velinin kendi adresini yaz.',
  guardianEmailLocked: 'Yalnızca ilk onayı veren velin yeniden onay verebilir.',
  guardianEmailRequired: 'Velinin e-posta adresini yaz.',
  mailFailed: 'E-posta gönderilemedi. Adresi kontrol edip tekrar dene.',
  managerUnderage: 'Kulüp hesabı açmak için en az 18 yaşında olmalısın.',
  termsRequired: 'Devam etmek için Kullanım Koşulları’nı kabul et.',
  underage: 'Verkaç için en az 15 yaşında olmalısın.',
  emailInvalid:
    'Geçerli bir e-posta adresi yaz; ç, ğ, ı, ö, ş ve ü harflerini kullanma.',
  positionRequired: 'En az bir mevki seç.',
};
