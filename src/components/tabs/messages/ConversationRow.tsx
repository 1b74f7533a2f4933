import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../../hooks/accounts/useAccount';
import type {ConversationListItem} from '../../../hooks/messages/useInbox';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {
  formatActivityTime,
  formatChatTitle,
  formatPreview,
} from '../../../utils/formatChat';
import {joinDetails} from '../../../utils/formatProfile';
import {formatDayAndTime} from '../../../utils/formatTime';
import CountBadge from '../../ui/CountBadge';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import ChatAvatar from './ChatAvatar';

interface Props {
  item: ConversationListItem;
  now: number;
}

export default memo(function ConversationRow({item, now}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {conversation, match, unreadCount} = item;
  // The day tells the chats of a weekly match apart.
  const title = match
    ? joinDetails(match.neighbourhood, formatDayAndTime(match.startsAt, now))
    : formatChatTitle(item);
  const preview = formatPreview(item, useAccount());
  const time = formatActivityTime(conversation.updatedAt, now);
  const hasUnread = unreadCount > 0;
  return (
    <Touchable
      aria-label={joinDetails(
        title,
        hasUnread && t('messages.list.unread', {total: unreadCount}),
        preview,
        time,
      )}
      onPress={() =>
        navigation.navigate('Conversation', {conversationId: conversation.id})
      }
      style={[styles.row, commonStyles.borderBottom]}>
      <ChatAvatar view={item} size="large" />
      <View style={commonStyles.fill}>
        <Row>
          <Typography
            variant="bodyStrong"
            numberOfLines={2}
            style={commonStyles.fill}>
            {title}
          </Typography>
          <Typography variant="caption" color={hasUnread ? 'accent' : 'muted'}>
            {time}
          </Typography>
        </Row>
        <Row>
          <Typography
            color={hasUnread ? 'ink' : 'muted'}
            numberOfLines={1}
            style={commonStyles.fill}>
            {preview}
          </Typography>
          <CountBadge count={unreadCount} />
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
