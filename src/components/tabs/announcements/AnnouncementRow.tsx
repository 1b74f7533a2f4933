import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sumCounts} from '../../../../domain/announcements/counts';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {useTargetNotices} from '../../../hooks/notices/useUnreadNotices';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import CountBadge from '../../ui/CountBadge';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import ApplicationTag from './ApplicationTag';
import PositionTile from './PositionTile';

const SUMMARIZED_STATES = ['shortlisted', 'offered', 'accepted'] as const;

/** An announcement in its own club's list. A visitor cannot open it, and reads its description here. */
export default function AnnouncementRow({
  item,
}: {
  item: AnnouncementItem;
}): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const canOpen = useAccountPhase() === 'active';
  const {announcement, application, counts} = item;
  const unreadNotices = useTargetNotices('announcement', announcement.id);
  const subtitle = counts
    ? joinDetails(
        t('announcements.counts.total', {count: sumCounts(counts)}),
        ...SUMMARIZED_STATES.map(
          state =>
            counts[state] > 0 &&
            t(`announcements.counts.${state}`, {count: counts[state]}),
        ),
      )
    : joinDetails(
        announcement.city,
        formatElapsedTime(announcement.createdAt, Date.now()),
      );

  const renderTag = (): ReactElement | null => {
    if (announcement.hidden) {
      return <Tag tone="danger" label={t('announcements.hiddenTag')} />;
    }
    if (counts && counts.submitted > 0) {
      return (
        <Tag
          tone="accent"
          label={t('announcements.counts.submitted', {count: counts.submitted})}
        />
      );
    }
    return application ? (
      <ApplicationTag state={application.state} />
    ) : (
      <CountBadge count={unreadNotices.length} />
    );
  };
  const content = (
    <>
      <PositionTile position={announcement.position} />
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong">
          {t(`common.positions.${announcement.position}`)}
        </Typography>
        <Typography variant="meta" color="muted">
          {subtitle}
        </Typography>
        {isLargeText && <Row>{renderTag()}</Row>}
        {!canOpen && (
          <Typography variant="meta" color="body">
            {announcement.description}
          </Typography>
        )}
      </View>
    </>
  );
  if (!canOpen) {
    return <View style={[styles.row, styles.expandedRow]}>{content}</View>;
  }
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('Announcement', {announcementId: announcement.id})
      }>
      {content}
      {!isLargeText && renderTag()}
      <Icon glyph={ChevronRight} size="inline" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  expandedRow: {alignItems: 'flex-start'},
});
