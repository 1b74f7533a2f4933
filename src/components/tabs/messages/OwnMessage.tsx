import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toMessageTargetId} from '../../../../domain/messages/conversation';
import type {Message} from '../../../../domain/messages/types';
import {useHiddenText} from '../../../hooks/messages/useConversation';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import HiddenNotice from '../moderation/HiddenNotice';
import Bubble from './Bubble';
import BubbleText from './BubbleText';

interface Props {
  message: Message;
  text: string;
}

function HiddenOwnMessage({message, text}: Props): ReactElement {
  const key = {conversationId: message.conversationId, messageId: message.id};
  const hiddenText = useHiddenText(key);
  return (
    <Column gap="xs">
      <Bubble isOwn>
        <BubbleText
          isMuted
          text={hiddenText ?? text}
          timestamp={message.createdAt}
        />
      </Bubble>
      <View style={styles.note}>
        <HiddenNotice
          target={{targetType: 'message', targetId: toMessageTargetId(key)}}
        />
      </View>
    </Column>
  );
}

export default function OwnMessage({message, text}: Props): ReactElement {
  const {t} = useTranslation();
  if (message.hidden) {
    return <HiddenOwnMessage message={message} text={text} />;
  }
  return (
    <Column gap="xs">
      <Bubble isOwn>
        <BubbleText text={text} timestamp={message.createdAt} status="sent" />
      </Bubble>
      {message.flagged && (
        <View style={styles.note}>
          <Hint icon={ShieldAlert} text={t('messages.message.flaggedOwn')} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({note: {alignSelf: 'flex-end', width: '80%'}});
