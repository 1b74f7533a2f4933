export const CONSENT_TEXT = {
  tr: {
    title: 'Veli onayı',
    introduction:
      'Bu oyuncu, amatör futbol uygulaması Verkaç’a katılmak için onayınızı istiyor:',
    facts: [
      'Profil açabilir, fotoğraf ve kısa video paylaşabilir, halı saha maçlarına katılabilir ve kulüp ilanlarına başvurabilir.',
      'Profili ve paylaşımları ziyaretçilere ve arama motorlarına kapalıdır. E-posta adresi ve doğum tarihi kimseye gösterilmez.',
      'Bir yetişkinle birebir yazışması için karşılıklı takip gerekir. Maç sohbetlerinde yetişkinler de olabilir; bu sohbetlerde paylaşılan iletişim bilgileri moderatörlere bildirilir.',
      'Bir maça kabul edildiğinde veya teklif aldığında size e-posta göndeririz.',
      'Verileri Türkiye dışındaki sunucularda saklanır. Onayınızı istediğiniz an geri çekebilir veya hesabı silebilirsiniz.',
    ],
    terms: 'Kullanım Koşulları',
    privacy: 'KVKK Aydınlatma Metni',
    nameLabel: 'Adınız ve soyadınız',
    nameError:
      'Onaylamak için adınızı ve soyadınızı yazın (en fazla 80 karakter).',
    grant: 'Velisiyim, onaylıyorum',
    refuse: 'Onaylamıyorum',
    granted: {
      title: 'Hesap açıldı',
      message:
        'Teşekkürler. Onayınızı geri çekmek veya hesabı silmek için kullanacağınız bağlantıyı e-postanıza gönderdik.',
    },
    refused: {
      title: 'Onay verilmedi',
      message:
        'Hesap kapalı kalacak. Hiç onay almayan hesaplar kayıttan 30 gün sonra silinir.',
    },
    invalid: {
      title: 'Bu bağlantı artık geçerli değil',
      message:
        'Bağlantı kullanılmış, yenilenmiş veya 7 günlük süresi dolmuş. Oyuncu uygulamadan yeni bir bağlantı gönderebilir.',
    },
  },
  en: {
    title: 'Guardian consent',
    introduction:
      'This player asks for your consent to join Verkaç, an amateur football app:',
    facts: [
      'They can keep a profile, share photos and short videos, join five-a-side matches and apply to clubs.',
      'Their profile and shares are closed to visitors and search engines. Their e-mail address and birth date are shown to no one.',
      'A one-to-one chat with an adult needs mutual following. Match chats can include adults; contact details shared in these chats are reported to moderators.',
      'We e-mail you when they are approved for a match or get an offer.',
      'Their data is stored on servers outside Turkey. You can withdraw your consent or delete the account at any time.',
    ],
    terms: 'Terms of Use',
    privacy: 'Privacy Notice',
    nameLabel: 'Your full name',
    nameError: 'Type your full name to consent (at most 80 characters).',
    grant: 'I am the guardian and I consent',
    refuse: 'I do not consent',
    granted: {
      title: 'The account is open',
      message:
        'Thank you. We have e-mailed you a link for withdrawing your consent or deleting the account.',
    },
    refused: {
      title: 'Consent was not given',
      message:
        'The account stays closed. An account that never gets consent is erased 30 days after sign-up.',
    },
    invalid: {
      title: 'This link no longer works',
      message:
        'It has been used or replaced, or its 7 days have passed. The player can send a new link from the app.',
    },
  },
};
