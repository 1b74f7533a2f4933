import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {commonStyles} from '../../../styles/commonStyles';
import {sizes, spacing} from '../../../styles/tokens';
import {formatElapsedTime} from '../../../utils/formatTime';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import ApplicationTag from './ApplicationTag';
import ApplyButton from './ApplyButton';
import {listStyles} from './listStyles';
import PositionTile from './PositionTile';

export default function AnnouncementCard({
  item,
}: {
  item: AnnouncementItem;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {announcement, club, application} = item;
  const {id: announcementId, position} = announcement;
  return (
    <Card style={listStyles.card}>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('Announcement', {announcementId})}>
        <ProfileRow
          profile={club}
          subtitle={announcement.city}
          trailing={<PositionTile position={position} />}
        />
        <Column gap="xs">
          <Typography variant="heading">
            {t('announcements.wanted', {
              position: t(`common.positions.${position}`),
            })}
          </Typography>
          <Typography color="body" numberOfLines={3}>
            {announcement.description}
          </Typography>
        </Column>
      </Touchable>
      <Row style={[commonStyles.borderTop, styles.footer]}>
        <Typography variant="meta" color="muted" style={commonStyles.fill}>
          {formatElapsedTime(announcement.createdAt, Date.now())}
        </Typography>
        {application ? (
          <ApplicationTag state={application.state} />
        ) : (
          <ApplyButton key={announcementId} item={item} size="small" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg},
  footer: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
