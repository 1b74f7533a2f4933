import type {ReactElement} from 'react';
import type {Share} from '../../../../domain/feed/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useDeleteShare} from '../../../hooks/feed/useDeletion';
import ContentMenu from './ContentMenu';

interface Props {
  share: Share;
  isOpen: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export default function ShareMenu({
  share,
  onDeleted,
  ...sheetProps
}: Props): ReactElement {
  const account = useAccount();
  const deleteShare = useDeleteShare(share.id, onDeleted);
  return (
    <ContentMenu
      {...sheetProps}
      contentType="share"
      content={share}
      canDelete={share.authorId === account.id}
      onDelete={deleteShare}
    />
  );
}
