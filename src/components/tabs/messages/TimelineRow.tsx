import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimelineItem} from '../../../../domain/messages/timeline';
import type {Message} from '../../../../domain/messages/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import type {Chat} from '../../../hooks/messages/useConversation';
import {spacing} from '../../../styles/tokens';
import {
  findParticipant,
  formatMessageText,
  formatParticipantName,
} from '../../../utils/formatChat';
import {formatDay} from '../../../utils/formatTime';
import Hint from '../../ui/Hint';
import Typography from '../../ui/Typography';
import IncomingMessage from './IncomingMessage';
import OwnMessage from './OwnMessage';

interface Props {
  chat: Chat;
  item: TimelineItem;
  now: number;
  onSelectMessage(message: Message): void;
}

export default function TimelineRow({
  chat,
  item,
  now,
  onSelectMessage,
}: Props): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  if (item.kind === 'day') {
    return (
      <Typography
        role="heading"
        variant="captionStrong"
        color="muted"
        align="center"
        style={styles.day}>
        {formatDay(item.timestamp, now)}
      </Typography>
    );
  }
  if (item.kind === 'join') {
    const name = formatParticipantName(findParticipant(chat, item.userId));
    return (
      <View style={styles.join}>
        <Hint
          isCentered
          icon={UserCheck}
          text={
            item.userId === account.id
              ? t('messages.chat.youJoined')
              : t('messages.chat.joined', {name})
          }
        />
      </View>
    );
  }
  const {message} = item;
  const text = formatMessageText(chat.conversation, message, account);
  return message.senderId === account.id ? (
    <OwnMessage message={message} text={text} />
  ) : (
    <IncomingMessage
      message={message}
      text={text}
      sender={findParticipant(chat, message.senderId)}
      isInGroup={chat.conversation.kind === 'match'}
      onSelect={onSelectMessage}
    />
  );
}

const styles = StyleSheet.create({
  day: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  join: {paddingBottom: spacing.xs},
});
