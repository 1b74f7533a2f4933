import type {LegalText} from './types';

export const childSafetyTr: LegalText = {
  title: 'Çocuk Güvenliği Standartları',
  summary:
    'Verkaç’ta çocukların cinsel istismarı ve sömürüsü, bunu gösteren içerik ve bir çocuğa bu amaçla yaklaşmak kesinlikle yasaktır. Biri tehlikedeyse hemen 112’yi ara.',
  sections: [
    {
      heading: 'Yaş ve veli onayı',
      items: [
        '15 yaşından küçükler kayıt olamaz. 15–17 yaşındakilerin hesabı veli onayıyla açılır.',
        'Çocuk bir maça kabul edildiğinde, o maç değiştiğinde veya teklif aldığında veliye e-posta göndeririz.',
        'Veli, kendisine gönderilen bağlantıyla onayını geri çekebilir veya hesabı silebilir.',
        'Yaş ve velilik beyana dayanır; kimlik belgesi kontrol etmeyiz. Yaşını yanlış yazdığını düşündüğün hesabı şikâyet et.',
      ],
    },
    {
      heading: '18 yaşından küçükleri nasıl koruyoruz?',
      items: [
        'Profilleri ve paylaşımları ziyaretçilere ve arama motorlarına kapalıdır. Oyuncu aramasında yalnızca takip ettikleri kulüplere görünürler.',
        'Kurdukları maçlar yalnızca yaşıtlarına listelenir. Bir yetişkinin bu maçı açabilmesi için karşılıklı takip gerekir.',
        'Bir yetişkinle birebir yazışmak için karşılıklı takip gerekir.',
        'Yetişkinlerle aynı sohbette paylaşılan telefon, e-posta ve sosyal medya bilgileri otomatik olarak moderatörlere bildirilir.',
        'Fotoğraf ve videolardaki konum bilgisi silinir.',
      ],
    },
    {
      heading: 'Seni rahatsız eden bir şey olursa',
      items: [
        'Profilin, paylaşımın veya mesajın menüsünden şikâyet et. Şikâyet ettiğin kişi bunu kimin yaptığını öğrenmez.',
        'O kişiyi engelle. Engelledikten sonra da mesajlarını şikâyet edebilirsin.',
        'Güvendiğin bir yetişkine anlat. Maça veya denemeye giderken nerede olacağını veline söyle.',
        'Acil durumda 112’yi, destek için ALO 183 Sosyal Destek Hattı’nı ara.',
      ],
    },
    {
      heading: 'Biz ne yaparız?',
      text: 'Şikâyetleri 24 saat içinde incelemeyi hedefleriz. İstismar içeriğini öğrendiğimizde gizler, hesabı askıya alır ve yasaların gerektirdiği şekilde yetkili makamlara bildiririz. Her moderatör kararı kayda geçer.',
    },
  ],
  operatorHeading: 'Çocuk güvenliği için iletişim',
};

export const childSafetyEn: LegalText = {
  title: 'Child Safety Standards',
  summary:
    'Child sexual abuse and exploitation, material that shows it, and grooming are strictly forbidden on Verkaç. If someone is in danger, call 112 now.',
  sections: [
    {
      heading: 'Age and guardian consent',
      items: [
        'Under-15s cannot register. The account of a 15–17-year-old opens with a guardian’s consent.',
        'We e-mail the guardian when the child is approved for a match, when that match changes and when the child gets an offer.',
        'The guardian can withdraw consent or delete the account through the link that we send them.',
        'Age and guardianship are self-declared; we check no identity documents. Report an account whose age you think is false.',
      ],
    },
    {
      heading: 'How we protect under-18s',
      items: [
        'Their profiles and shares are closed to visitors and search engines. In scouting, only clubs that they follow see them.',
        'Their matches are listed only to other under-18s. An adult can open one only with mutual following.',
        'A one-to-one chat with an adult needs mutual following.',
        'Phone numbers, e-mail addresses and social media handles shared in a chat with adults are reported to moderators automatically.',
        'The location is removed from photos and videos.',
      ],
    },
    {
      heading: 'If something feels wrong',
      items: [
        'Report it from the menu of the profile, share or message. The person never learns who reported them.',
        'Block them. You can still report their messages afterwards.',
        'Tell an adult you trust. Tell your guardian where you will be when you go to a match or a trial.',
        'Call 112 in an emergency, or the ALO 183 social support line for help.',
      ],
    },
    {
      heading: 'What we do',
      text: 'We aim to review reports within 24 hours. When we learn of abusive material we hide it, suspend the account and report it to the authorities as the law requires. Every moderator’s decision is logged.',
    },
  ],
  operatorHeading: 'Child safety contact',
};
