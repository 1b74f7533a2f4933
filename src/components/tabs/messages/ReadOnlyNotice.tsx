import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPartnerId} from '../../../../domain/messages/conversation';
import type {ReadOnlyReason} from '../../../../domain/messages/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useBlockAction} from '../../../hooks/blocks/useBlocks';
import type {Chat} from '../../../hooks/messages/useConversation';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {
  findParticipant,
  formatParticipantName,
} from '../../../utils/formatChat';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';

interface Props {
  chat: Chat;
  reason: ReadOnlyReason;
}

/** Replaces the input, with the reason and the action that can reopen the chat. */
export default function ReadOnlyNotice({chat, reason}: Props): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const unblockUser = useBlockAction('unblock');
  const partnerId = getPartnerId(chat.conversation.memberIds, useAccount().id);
  const partner = partnerId ? findParticipant(chat, partnerId) : undefined;
  const profile = partner?.profile;
  return (
    <Column
      role="status"
      gap="md"
      style={[commonStyles.padded, commonStyles.borderTop]}>
      <Hint
        isCentered
        icon={Lock}
        text={
          partner?.isBlockedByViewer
            ? t('messages.chat.youBlocked')
            : t(`refusals.${reason}`)
        }
      />
      {partner?.isBlockedByViewer && (
        <Button
          variant="secondary"
          size="small"
          label={t('blocks.unblock')}
          onPress={() =>
            unblockUser({
              userId: partner.userId,
              displayName: formatParticipantName(partner),
            })
          }
        />
      )}
      {reason === 'chatNeedsMutualFollow' && profile && (
        <Button
          variant="secondary"
          size="small"
          label={t('messages.chat.viewProfile')}
          onPress={() => openProfile(profile)}
        />
      )}
    </Column>
  );
}
