import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Announcement} from '../../../../domain/announcements/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useCloseAnnouncement} from '../../../hooks/announcements/useCloseAnnouncement';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import IconButton from '../../ui/IconButton';
import ReportableMenu from '../moderation/ReportableMenu';

export default function AnnouncementMenu({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const announcementId = announcement.id;
  const close = useCloseAnnouncement(announcementId);
  const isOwn = useAccount().id === announcement.clubId;
  const canChange = isOwn && announcement.state === 'open';
  const items = [
    canChange && {
      icon: Pencil,
      label: t('announcements.edit'),
      onPress: () => navigation.navigate('EditAnnouncement', {announcementId}),
    },
    canChange && {
      icon: MegaphoneOff,
      label: t('announcements.close.action'),
      isDestructive: true,
      onPress: () => close.run(),
    },
  ];
  return (
    <>
      {(!isOwn || canChange) && (
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={menu.open}
        />
      )}
      <ReportableMenu
        target={{targetType: 'announcement', targetId: announcementId}}
        isOwn={isOwn}
        title={t('announcements.title')}
        isOpen={menu.isOpen}
        onClose={menu.close}
        items={items}
      />
    </>
  );
}
