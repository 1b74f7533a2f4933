import type {LegalText} from './types';

export const termsTr: LegalText = {
  title: 'Kullanım Koşulları',
  summary:
    'Verkaç, amatör futbolda oyuncuları, kulüpleri ve maçları buluşturur. Ücretsizdir ve reklam göstermez. Bu koşullar seninle, aşağıda adı yazan işletmeci arasındadır.',
  sections: [
    {
      heading: 'Kimler katılabilir?',
      items: [
        'En az 15 yaşında olmalısın. 15–17 yaşındaysan hesabın velin onaylayınca açılır; velin onayını geri çekebilir veya hesabı silebilir.',
        'Kulüp hesabı için 18 yaşını doldurmuş ve kulübü temsile yetkili olmalısın.',
        'Doğum tarihini doğru yazmalı, hesabını ve giriş kodlarını kimseyle paylaşmamalısın.',
      ],
    },
    {
      heading: 'Neler yasak?',
      items: [
        'Taciz, tehdit, nefret söylemi, cinsel veya şiddet içeren içerik.',
        'Çocukları istismar eden ya da tehlikeye atan her türlü davranış.',
        'Başka bir kişi veya kulüp gibi davranmak; sahte maç, ilan, belge veya puan.',
        'Dolandırıcılık, bahis, reklam ve istenmeyen mesaj.',
        'Herkese açık alanlara telefon numarası veya e-posta adresi yazmak; başkasının bilgisini ya da görüntüsünü izinsiz paylaşmak.',
      ],
    },
    {
      heading: 'İçeriğin senindir',
      text: 'Paylaştıklarının hakları sende kalır ve onlardan sen sorumlusun. Bize yalnızca onları saklama, boyutlandırma ve gizlilik ayarlarına göre gösterme izni verirsin. İçeriği veya hesabını silince bu izin biter.',
    },
    {
      heading: 'Maçlar ve kulüpler',
      text: 'Maçları ve denemeleri kullanıcılar düzenler; biz bunların tarafı değiliz ve ödeme almayız. Maçta yazan ücret yalnızca bilgidir. Doğrulama işareti, bir moderatörün kulübün belgelerini incelediğini gösterir; bir teklifin garantisi değildir.',
    },
    {
      heading: 'Şikâyet ve moderasyon',
      text: 'Profilleri ve içerikleri şikâyet edebilir, hesapları engelleyebilirsin. Şikâyetleri 24 saat içinde incelemeyi hedefleriz. Kurallara aykırı içeriği gizleyebilir, hesabı askıya alabiliriz; gerekçesini uygulamada görürsün. İtiraz için aşağıdaki adrese yaz.',
    },
    {
      heading: 'Ayrılmak',
      text: 'Hesabını istediğin an Ayarlar’dan veya web sayfamızdan silebilirsin. Hesabın onay beklerken ya da askıdayken de verilerini indirebilir ve hesabını silebilirsin.',
    },
    {
      heading: 'Sorumluluk ve uygulanacak hukuk',
      text: 'Hizmetin kesintisiz olacağını veya her bildirimin ulaşacağını garanti edemeyiz. Bu koşullara Türk hukuku uygulanır; tüketici olarak yasal hakların saklıdır. Güncel koşullar, tarihiyle birlikte bu sayfada yayımlanır.',
    },
  ],
  operatorHeading: 'İşletmeci',
};

export const termsEn: LegalText = {
  title: 'Terms of Use',
  summary:
    'Verkaç links players, clubs and matches in amateur football. It is free and shows no ads. These terms are between you and the operator named below.',
  sections: [
    {
      heading: 'Who can join',
      items: [
        'You must be at least 15. If you are 15–17, your account opens when your guardian consents; they can withdraw consent or delete the account.',
        'To run a club account you must be 18 or older and entitled to represent the club.',
        'Give your true birth date, and share your account and sign-in codes with no one.',
      ],
    },
    {
      heading: 'What is not allowed',
      items: [
        'Harassment, threats, hate speech, and sexual or violent content.',
        'Any behaviour that abuses or endangers children.',
        'Posing as another person or club; fake matches, openings, documents or endorsements.',
        'Fraud, betting, advertising and spam.',
        'Putting a phone number or e-mail address in public text; sharing someone’s details or picture without permission.',
      ],
    },
    {
      heading: 'Your content is yours',
      text: 'You keep the rights to what you share and are responsible for it. You allow us only to store it, resize it and show it as your privacy settings permit. That permission ends when you delete the content or your account.',
    },
    {
      heading: 'Matches and clubs',
      text: 'Users organise matches and trials. We are not a party to them and take no payments. A fee shown on a match is only information. The verified mark means that a moderator reviewed the club’s documents; it does not guarantee an offer.',
    },
    {
      heading: 'Reports and moderation',
      text: 'You can report profiles and content, and block accounts. We aim to review reports within 24 hours. We may hide content that breaks the rules or suspend the account, and you see the reason in the app. To appeal, write to the address below.',
    },
    {
      heading: 'Leaving',
      text: 'You can delete your account at any time, in Settings or on our web page. You can also download your data and delete your account while it awaits consent or is suspended.',
    },
    {
      heading: 'Liability and governing law',
      text: 'We cannot guarantee that the service is uninterrupted or that every notification arrives. Turkish law governs these terms, and your legal rights as a consumer are unaffected. The current terms are published on this page with their date.',
    },
  ],
  operatorHeading: 'Operator',
};
