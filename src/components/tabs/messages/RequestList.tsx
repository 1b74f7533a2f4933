import InboxIcon from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNow} from '../../../hooks/core/useNow';
import type {Inbox} from '../../../hooks/messages/useInbox';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {avatarSizes, spacing} from '../../../styles/tokens';
import {formatElapsedTime} from '../../../utils/formatTime';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import Hint from '../../ui/Hint';
import PagedList from '../../ui/PagedList';
import ProfileRow from '../../ui/ProfileRow';
import Typography from '../../ui/Typography';
import RequestAnswer from './RequestAnswer';

export default function RequestList({
  state,
}: {
  state: Inbox['requests'];
}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const openProfile = useOpenProfile();
  useMarkNoticesRead('messageRequest');
  return (
    <PagedList
      state={state}
      keyExtractor={({request}) => request.id}
      renderItem={({item}) => (
        <>
          <Column
            gap="xs"
            style={[commonStyles.padded, commonStyles.borderBottom]}>
            <ProfileRow
              profile={item.sender}
              avatarSize="large"
              onPress={() => openProfile(item.sender)}
              trailing={
                <Typography variant="caption" color="muted" style={styles.time}>
                  {formatElapsedTime(item.request.createdAt, now)}
                </Typography>
              }
            />
            <View style={styles.answer}>
              {/* The key keeps a recycled row from showing another request's progress or refusal. */}
              <RequestAnswer key={item.request.id} {...item} />
            </View>
          </Column>
          {item === state.data?.at(-1) && !state.hasNextPage && (
            <View style={commonStyles.padded}>
              <Hint icon={Lock} text={t('messages.requests.hint')} />
            </View>
          )}
        </>
      )}
      emptyState={
        <EmptyState
          icon={InboxIcon}
          title={t('messages.requests.emptyTitle')}
          message={t('messages.requests.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  time: {alignSelf: 'flex-start', marginTop: spacing.sm},
  answer: {marginLeft: avatarSizes.large + spacing.md},
});
