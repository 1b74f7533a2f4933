import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import NoticeRow from '../../../components/tabs/notices/NoticeRow';
import PushPermissionCard from '../../../components/tabs/notices/PushPermissionCard';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import PagedList from '../../../components/ui/PagedList';
import Screen from '../../../components/ui/Screen';
import {useNow} from '../../../hooks/core/useNow';
import {useInbox} from '../../../hooks/notices/useInbox';
import {useOpenNotice} from '../../../hooks/notices/useOpenNotice';
import {usePushOffer} from '../../../hooks/notices/usePushOffer';
import {spacing} from '../../../styles/tokens';

export default function NoticesScreen(): ReactElement {
  const {t} = useTranslation();
  const {state, unreadIds, markAllRead} = useInbox();
  const openNotice = useOpenNotice();
  const pushOffer = usePushOffer();
  const now = useNow();
  return (
    <Screen
      header={
        <Header
          title={t('notices.title')}
          actions={
            unreadIds.size > 0 && (
              <IconButton
                icon={CheckCheck}
                label={t('notices.markAllRead')}
                onPress={markAllRead}
              />
            )
          }
        />
      }>
      <PagedList
        state={state}
        keyExtractor={({notice}) => notice.id}
        renderItem={({item}) => (
          <NoticeRow
            item={item}
            isUnread={unreadIds.has(item.notice.id)}
            now={now}
            onPress={openNotice}
          />
        )}
        ListHeaderComponent={
          pushOffer.isOffered ? (
            <PushPermissionCard
              style={styles.permission}
              onDismiss={pushOffer.dismissOffer}
            />
          ) : null
        }
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notices.empty.title')}
            message={t('notices.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  permission: {margin: spacing.lg},
});
