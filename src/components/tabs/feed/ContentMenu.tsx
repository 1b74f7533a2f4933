import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../hooks/accounts/useAccount';
import ReportableMenu from '../moderation/ReportableMenu';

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
  return (
    <ReportableMenu
      target={{targetType: contentType, targetId: content.id}}
      isOwn={isOwn}
      title={t(`feed.menu.${contentType}.title`)}
      isOpen={isOpen}
      onClose={onClose}
      items={[
        canDelete && {
          label: t(`feed.menu.${contentType}.delete`),
          icon: Trash,
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
