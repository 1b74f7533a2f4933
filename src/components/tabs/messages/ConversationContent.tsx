import {useCallback, useState, type ReactElement} from 'react';
import {toMessageTargetId} from '../../../../domain/messages/conversation';
import type {Message} from '../../../../domain/messages/types';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {
  useMarkChatRead,
  type Chat,
} from '../../../hooks/messages/useConversation';
import {useMessageDraft} from '../../../hooks/messages/useMessageDraft';
import type {MessageHistory} from '../../../hooks/messages/useMessages';
import {findParticipant} from '../../../utils/formatChat';
import AddressStrip from './AddressStrip';
import MessageInput from './MessageInput';
import MessageList from './MessageList';
import ParticipantMenu from './ParticipantMenu';
import ReadOnlyNotice from './ReadOnlyNotice';

interface Props {
  chat: Chat;
  history: MessageHistory;
}

export default function ConversationContent({
  chat,
  history,
}: Props): ReactElement {
  const {conversation, readOnlyReason} = chat;
  const draft = useMessageDraft(chat);
  const menu = useDisclosure();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const sender =
    selectedMessage && findParticipant(chat, selectedMessage.senderId);
  useMarkChatRead(chat);

  const selectMessage = useCallback(
    (message: Message) => {
      setSelectedMessage(message);
      menu.open();
    },
    [menu],
  );
  return (
    <>
      {conversation.matchId !== null && (
        <AddressStrip matchId={conversation.matchId} />
      )}
      <MessageList
        chat={chat}
        history={history}
        onSelectMessage={selectMessage}
        onEditUnsent={readOnlyReason ? undefined : draft.editUnsent}
      />
      {readOnlyReason ? (
        <ReadOnlyNotice chat={chat} reason={readOnlyReason} />
      ) : (
        <MessageInput draft={draft} />
      )}
      {sender && (
        <ParticipantMenu
          menu={menu}
          participant={sender}
          reportTarget={{
            targetType: 'message',
            targetId: toMessageTargetId({
              conversationId: conversation.id,
              messageId: selectedMessage.id,
            }),
          }}
        />
      )}
    </>
  );
}
