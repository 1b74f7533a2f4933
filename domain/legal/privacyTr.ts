import type {LegalText} from './types';

export const privacyTr: LegalText = {
  title: 'KVKK Aydınlatma Metni',
  summary:
    'Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu’nun 10. maddesi uyarınca hangi verilerini neden işlediğimizi anlatır. Verkaç ücretsizdir; reklam göstermez, verilerini satmaz.',
  sections: [
    {
      heading: 'Hangi verileri işliyoruz?',
      text: 'Verileri, uygulamaya ve web sayfalarımıza girilenlerden elektronik ortamda, otomatik yolla toplarız. Telefon numaranı, rehberini ve cihazının konumunu istemeyiz.',
      items: [
        'Hesap: e-posta adresin, doğum tarihin, hesap türün, ayarların; koşulları kabul ettiğin ve bu metnin sana sunulduğu tarih.',
        'Profil: adın, fotoğrafın, şehrin, mevkilerin, ayağın, boyun, kilon, uygun zamanların, tanıtım yazın ve kariyerin. Kulüplerde ayrıca doğrulama belgeleri.',
        'İçerik: paylaşımların, yorumların ve mesajların. Fotoğraf ve videolardaki konum bilgisini yayımlamadan önce sileriz.',
        'Etkinlik: takipler, beğeniler, maçlar ve saha adresleri, maç alarmları, başvurular, kadrolar, PlayStyle puanları, engellemeler ve bildirimler.',
        'Güvenlik: şikâyetler ve moderatör kararları; kod isteklerini sınırlamak için IP adresinin anahtarlı özeti; sunucu erişim kayıtları; kimlik bilgileri ayıklanmış hata raporları.',
        '18 yaşından küçüksen: velinin e-posta adresi, onaylarken yazdığı ad ve onay tarihi.',
      ],
    },
    {
      heading: 'Hangi amaçla ve hangi hukuki sebeple?',
      items: [
        'Hesabını açmak, profilini göstermek, seni maçlar ve kulüplerle buluşturmak, mesaj ve bildirimleri iletmek: sözleşmenin kurulması ve ifası (md. 5/2-c).',
        'Yaş kurallarını uygulamak, kötüye kullanımı önlemek, şikâyetleri incelemek ve hataları gidermek: meşru menfaat (md. 5/2-f).',
        'Veli onayını ve koşulların kabulünü belgelemek: bir hakkın tesisi ve korunması (md. 5/2-e).',
        'Yetkili makamların taleplerini karşılamak: hukuki yükümlülük (md. 5/2-ç).',
      ],
    },
    {
      heading: 'Kim neyi görür?',
      items: [
        'E-posta adresin ve doğum tarihin hiçbir kullanıcıya gösterilmez. Kulüpler oyuncu ararken ve başvurunda yaşını görebilir.',
        'Yetişkinlerin ve kulüplerin profilleri ile paylaşımları, Ayarlar’dan kapatılmadıkça ziyaretçilere ve arama motorlarına açıktır. 18 yaşından küçüklerinki her zaman kapalıdır.',
        'Saha adresini yalnızca maçı kuran ve onayladığı oyuncular görür. Sana kimin puan verdiğini yalnızca sen görürsün.',
        'Mesajlar uçtan uca şifreli değildir. Moderatörler, şikâyet edilen mesajı ve ondan önceki birkaç mesajı görür.',
      ],
    },
    {
      heading: 'Otomatik kontroller',
      text: 'Bir yetişkinle 18 yaşından küçük birinin bulunduğu sohbetlerde mesajlar telefon numarası, e-posta adresi ve sosyal medya hesabı için taranır; eşleşen mesaj moderatörlere bildirilir. Yeni hesaplardan veya kısa sürede çok sayıda gelen PlayStyle puanları inceleme için bekletilir. Son kararı bir moderatör verir.',
    },
    {
      heading: 'Kimlere ve yurt dışına aktarım',
      text: 'Verilerin Türkiye dışında saklanır; bu, Kanun’un 9. maddesi kapsamında yurt dışına aktarımdır. Alıcılar şunlardır:',
      items: [
        'Google (Firebase): veritabanı ve sunucular Almanya’da (Frankfurt), e-posta adresini tutan giriş hizmeti ABD’dedir.',
        'Sentry: hata raporları için, ABD’de veya Avrupa Birliği’nde.',
        'E-postalarımızı ileten ve dosya sunucumuzu barındıran hizmet sağlayıcılar.',
        'Hukuka uygun bir talep olduğunda yetkili kamu kurumları.',
      ],
    },
    {
      heading: 'Ne kadar saklıyoruz?',
      items: [
        'Hesabını ve içeriğini, sen silene kadar. Bildirimleri 60 gün. Giriş kodlarını 10 dakika.',
        'Hesabını sildiğinde profilin hemen kaybolur, verilerin en geç 30 gün içinde silinir. Mesajlarının yerinde “silindi” yazar. Geriye kişisel veri içermeyen tarihli bir silme kaydı kalır.',
        'Hiç veli onayı almayan hesap, kayıttan 30 gün sonra silinir. 15 yaşından küçükler için hesap açılmaz, giriş kaydı hemen silinir.',
        'Şikâyet edilen içeriğin kopyası şikâyet sonuçlanınca, hesabını sildiysen en geç 30 gün içinde silinir.',
        'Çevrimdışı kullanım için son gördüklerin ve taslakların telefonunda tutulur; çıkış yaptığında silinir.',
      ],
    },
    {
      heading: 'Hakların',
      text: 'Ayarlar’dan verilerini indirebilir ve hesabını silebilirsin. Kanun’un 11. maddesindeki hakların için aşağıdaki adrese yazabilirsin; en geç 30 gün içinde yanıtlarız. Yanıtı yeterli bulmazsan Kişisel Verileri Koruma Kurulu’na şikâyette bulunabilirsin. Hakların şunlardır:',
      items: [
        'Verilerinin işlenip işlenmediğini, amacını ve amaca uygun kullanılıp kullanılmadığını öğrenmek; bilgi istemek.',
        'Yurt içinde ve yurt dışında kimlere aktarıldığını bilmek.',
        'Düzeltilmesini veya silinmesini, bunun alıcılara bildirilmesini istemek.',
        'Yalnızca otomatik analizle aleyhine çıkan bir sonuca itiraz etmek.',
        'Kanuna aykırı işleme nedeniyle uğradığın zararın giderilmesini istemek.',
      ],
    },
  ],
  operatorHeading: 'Veri sorumlusu',
};
