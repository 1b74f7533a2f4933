import type {BlocksRefusalCode} from '../../../domain/blocks/refusals';

export default {
  title: 'Engellenenler',
  block: 'Engelle',
  unblock: 'Engeli kaldır',
  blockedOn: 'Engellendi: {{day}}',
  confirm: {
    block: {
      title: '{{name}} engellensin mi?',
      message:
        'Profilini göremez, sana yazamaz ve maçlarına katılamaz. Birbirinizi takipten çıkarsınız; kurduğun yaklaşan maçlardan çıkarılır. Engellediğini ona söylemeyiz.',
    },
    unblock: {
      title: 'Engel kaldırılsın mı?',
      message:
        '{{name}} profilini yeniden görebilir ve sana yazabilir. Eski takipleriniz geri gelmez.',
    },
  },
  done: {block: 'Engellendi.', unblock: 'Engel kaldırıldı.'},
  empty: {
    title: 'Kimseyi engellemedin',
    message:
      'Seni rahatsız eden birini profilindeki ya da sohbetteki menüden engelleyebilirsin.',
  },
};

export const refusals: Record<BlocksRefusalCode, string> = {};
