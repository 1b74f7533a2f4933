import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConversationContent from '../../../components/tabs/messages/ConversationContent';
import ConversationHeader from '../../../components/tabs/messages/ConversationHeader';
import UnsentMessages from '../../../components/tabs/messages/UnsentMessages';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useConversation} from '../../../hooks/messages/useConversation';
import {useMessages} from '../../../hooks/messages/useMessages';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function ConversationScreen({
  route,
}: StaticScreenProps<{conversationId: string}>): ReactElement {
  const {t} = useTranslation();
  const {conversationId} = route.params;
  const state = useConversation(conversationId);
  const history = useMessages(conversationId);
  useMarkNoticesRead('conversation', conversationId);
  return (
    <Screen
      isReconnecting={state.isReconnecting || history.isReconnecting}
      header={
        state.data ? (
          <ConversationHeader chat={state.data} />
        ) : (
          <Header title={t('messages.chat.title')} />
        )
      }>
      <ResourceView state={state}>
        {chat => <ConversationContent chat={chat} history={history} />}
      </ResourceView>
      {!state.data && <UnsentMessages conversationId={conversationId} />}
    </Screen>
  );
}
