import type {ModerationRefusalCode} from '../../../domain/moderation/refusals';

export default {
  targets: {
    profile: {
      name: 'Profil',
      report: 'Profili şikâyet et',
      hide: 'Profili gizle',
      hidden: 'Profilin gizlendi',
      restored: 'Profilin yeniden görünür',
    },
    share: {
      name: 'Paylaşım',
      report: 'Paylaşımı şikâyet et',
      hide: 'Paylaşımı gizle',
      hidden: 'Paylaşımın gizlendi',
      restored: 'Paylaşımın yeniden görünür',
    },
    comment: {
      name: 'Yorum',
      report: 'Yorumu şikâyet et',
      hide: 'Yorumu gizle',
      hidden: 'Yorumun gizlendi',
      restored: 'Yorumun yeniden görünür',
    },
    message: {
      name: 'Mesaj',
      report: 'Mesajı şikâyet et',
      hide: 'Mesajı gizle',
      hidden: 'Mesajın gizlendi',
      restored: 'Mesajın yeniden görünür',
    },
    match: {
      name: 'Maç',
      report: 'Maçı şikâyet et',
      hide: 'Maçı gizle',
      hidden: 'Maçın gizlendi',
      restored: 'Maçın yeniden görünür',
    },
    club: {
      name: 'Kulüp',
      report: 'Kulübü şikâyet et',
      hide: 'Kulübü gizle',
      hidden: 'Kulübün gizlendi',
      restored: 'Kulübün yeniden görünür',
    },
    announcement: {
      name: 'İlan',
      report: 'İlanı şikâyet et',
      hide: 'İlanı gizle',
      hidden: 'İlanın gizlendi',
      restored: 'İlanın yeniden görünür',
    },
  },
  reasons: {
    childSafety: '18 yaş altı biri tehlikede',
    contactDetails: 'İletişim bilgisi paylaşımı',
    harassment: 'Hakaret veya taciz',
    inappropriate: 'Uygunsuz içerik',
    fakeAccount: 'Sahte hesap',
    misleading: 'Yanıltıcı bilgi veya dolandırıcılık',
    spam: 'Reklam veya spam',
    other: 'Başka bir neden',
  },
  report: {
    anonymity: 'Şikâyet ettiğin kişiye kim olduğunu söylemeyiz.',
    reason: 'Sorun ne?',
    emergency: 'Acil bir tehlike varsa hemen 112’yi ara.',
    note: 'Not (isteğe bağlı)',
    submit: 'Şikâyeti gönder',
    sent: 'Şikâyetini aldık. Moderatörler 24 saat içinde inceleyecek.',
  },
  hidden: {
    title: 'Bir moderatör gizledi. Yalnızca sen görüyorsun.',
    reason: 'Gerekçe: {{reason}}',
  },
};

export const refusals: Record<ModerationRefusalCode, string> = {
  moderationActionUnavailable:
    'Bu işlem artık yapılamıyor. Başka bir moderatör karar vermiş olabilir.',
  reportAlreadyOpen: 'Bunu zaten şikâyet ettin. Moderatörler inceleyecek.',
  reportCaseChanged: 'Yeni bir şikâyet geldi. Karar vermeden önce onu da oku.',
  reportCaseNotAvailable: 'Bu şikâyet görüntülenemiyor.',
  reportReasonRequired: 'Bir neden seç.',
  reportTargetIsOwn: 'Kendi içeriğini şikâyet edemezsin.',
  reportTargetNotAvailable:
    'Bu içerik artık görüntülenemediği için şikâyet edilemiyor.',
};
