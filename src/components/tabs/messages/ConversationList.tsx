import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../../hooks/core/useNow';
import type {Inbox} from '../../../hooks/messages/useInbox';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import ConversationRow from './ConversationRow';

export default function ConversationList({
  state,
}: {
  state: Inbox['conversations'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <PagedList
      state={state}
      keyExtractor={({conversation}) => conversation.id}
      renderItem={({item}) => <ConversationRow item={item} now={now} />}
      emptyState={
        <EmptyState
          icon={MessageCircle}
          title={t('messages.list.emptyTitle')}
          message={t('messages.list.emptyMessage')}>
          <Button
            size="small"
            label={t('messages.list.findPeople')}
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      }
    />
  );
}
