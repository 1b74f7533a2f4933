import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import MenuSheet from '../../ui/MenuSheet';
import ReportSheet from '../moderation/ReportSheet';

interface Props {
  contentType: 'share' | 'comment';
  content: {id: string; authorId: string};
  canDelete: boolean;
  isOpen: boolean;
  onDelete(): void;
  onClose(): void;
}

/** Reports or deletes a share or a comment. */
export default function ContentMenu({
  contentType,
  content,
  canDelete,
  isOpen,
  onDelete,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isOwn = content.authorId === useAccount().id;
  const reportSheet = useDisclosure();
  return (
    <>
      <MenuSheet
        title={t(`feed.menu.${contentType}.title`)}
        isOpen={isOpen}
        onClose={onClose}
        items={[
          !isOwn && {
            label: t('common.report'),
            icon: Flag,
            onPress: reportSheet.open,
          },
          canDelete && {
            label: t(`feed.menu.${contentType}.delete`),
            icon: Trash,
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
      <ReportSheet
        target={{targetType: contentType, targetId: content.id}}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
      />
    </>
  );
}
