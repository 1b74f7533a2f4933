import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConversationList from '../../../components/tabs/messages/ConversationList';
import RequestList from '../../../components/tabs/messages/RequestList';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import TabHeader from '../../../components/ui/TabHeader';
import {useInbox} from '../../../hooks/messages/useInbox';

type Segment = 'chats' | 'requests';

export default function MessagesScreen({
  route,
}: StaticScreenProps<{segment?: Segment} | undefined>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const selectedSegment =
    route.params?.segment === 'requests' ? 'requests' : 'chats';
  return (
    <Screen
      isReconnecting={inbox.isReconnecting}
      header={
        <TabHeader
          title={t('common.tabs.messages')}
          actions={
            <IconButton
              icon={SquarePen}
              label={t('messages.newMessage')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }>
      <SegmentTabs<Segment>
        value={selectedSegment}
        onChange={segment =>
          navigation.dispatch(CommonActions.setParams({segment}))
        }
        segments={[
          {
            value: 'chats',
            label: t('messages.chats'),
            count: inbox.unreadConversationCount,
          },
          {
            value: 'requests',
            label: t('messages.requests.title'),
            count: inbox.requestCount,
          },
        ]}
      />
      {selectedSegment === 'chats' ? (
        <ConversationList state={inbox.conversations} />
      ) : (
        <RequestList state={inbox.requests} />
      )}
    </Screen>
  );
}
