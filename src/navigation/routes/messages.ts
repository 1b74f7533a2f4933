import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useMessagesBadge} from '../../hooks/messages/useMessagesBadge';
import ConversationScreen from '../../screens/tabs/messages/ConversationScreen';
import MessagesScreen from '../../screens/tabs/messages/MessagesScreen';
import {createTabOptions} from '../tabOptions';

export const messagesRoutes = {
  tabs: {
    Messages: {
      screen: MessagesScreen,
      linking: 'messages',
      options: createTabOptions({
        labelKey: 'messages',
        icon: MessageCircle,
        useBadgeCount: useMessagesBadge,
      }),
    },
  },
  active: {
    Conversation: {
      screen: ConversationScreen,
      linking: 'chat/:conversationId',
    },
  },
};
