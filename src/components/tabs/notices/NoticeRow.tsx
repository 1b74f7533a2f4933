import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NOTICE_KINDS, type NoticeItem} from '../../../../domain/notices/types';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import {formatNoticeMatch, formatNoticeText} from '../../../utils/formatNotice';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import Avatar from '../../ui/Avatar';
import IconCircle from '../../ui/IconCircle';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import {TOPIC_ICONS} from './topicIcons';

interface Props {
  item: NoticeItem;
  isUnread: boolean;
  now: number;
  onPress(item: NoticeItem): void;
}

export default function NoticeRow({
  item,
  isUnread,
  now,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {notice, actor} = item;
  const text = formatNoticeText(item);
  const leadingName =
    actor && text.startsWith(actor.displayName) ? actor.displayName : '';
  const matchText = formatNoticeMatch(item, now);
  const elapsedTime = formatElapsedTime(notice.createdAt, now);
  return (
    <Touchable
      aria-label={joinDetails(
        text,
        matchText,
        elapsedTime,
        isUnread && t('notices.unread'),
      )}
      onPress={() => onPress(item)}
      style={[
        styles.row,
        commonStyles.borderBottom,
        isUnread && styles.unreadRow,
      ]}>
      {actor ? (
        <Avatar profile={actor} />
      ) : (
        <IconCircle icon={TOPIC_ICONS[NOTICE_KINDS[notice.kind].topic]} />
      )}
      <View style={commonStyles.fill}>
        <Typography color={isUnread ? 'ink' : 'body'}>
          <Typography variant="bodyStrong">{leadingName}</Typography>
          {text.slice(leadingName.length)}
        </Typography>
        {matchText !== null && (
          <Typography variant="metaStrong" color="body">
            {matchText}
          </Typography>
        )}
        <Typography variant="meta" color="muted">
          {elapsedTime}
        </Typography>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unreadRow: {backgroundColor: colors.surface},
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radii.round},
  unreadDot: {backgroundColor: colors.accent},
});
