import Ban from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import BlockedUserRow from '../../../components/tabs/blocks/BlockedUserRow';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import PagedList from '../../../components/ui/PagedList';
import Screen from '../../../components/ui/Screen';
import {useBlockAction, useBlockedUsers} from '../../../hooks/blocks/useBlocks';
import {useNow} from '../../../hooks/core/useNow';

export default function BlockedUsersScreen(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const state = useBlockedUsers();
  const unblockUser = useBlockAction('unblock');
  return (
    <Screen header={<Header title={t('blocks.title')} />}>
      <PagedList
        state={state}
        keyExtractor={({userId}) => userId}
        renderItem={({item}) => (
          <BlockedUserRow user={item} now={now} onUnblock={unblockUser} />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('blocks.empty.title')}
            message={t('blocks.empty.message')}
          />
        }
      />
    </Screen>
  );
}
