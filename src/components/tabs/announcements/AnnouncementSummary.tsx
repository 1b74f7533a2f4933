import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {commonStyles} from '../../../styles/commonStyles';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import Icon from '../../ui/Icon';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import HiddenNotice from '../moderation/HiddenNotice';
import PositionTile from './PositionTile';

export default function AnnouncementSummary({
  item: {announcement, club},
}: {
  item: AnnouncementItem;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, clubId, position, city, createdAt} = announcement;
  const isOwn = useAccount().id === clubId;
  return (
    <Column gap="lg">
      {announcement.hidden && (
        <HiddenNotice target={{targetType: 'announcement', targetId: id}} />
      )}
      <Row gap="lg">
        <PositionTile position={position} size="profile" />
        <Column gap="xs" align="flex-start" style={commonStyles.fill}>
          <Typography role="heading" variant="title">
            {t('announcements.wanted', {
              position: t(`common.positions.${position}`),
            })}
          </Typography>
          <Typography variant="meta" color="muted">
            {joinDetails(city, formatElapsedTime(createdAt, Date.now()))}
          </Typography>
          {announcement.state === 'closed' && (
            <Tag label={t('announcements.closedTag')} />
          )}
        </Column>
      </Row>
      <Typography selectable color="body">
        {announcement.description}
      </Typography>
      {!isOwn && (
        <Card isPadded>
          <Touchable onPress={() => navigation.navigate('Club', {clubId})}>
            <ProfileRow
              profile={club}
              trailing={
                <Icon glyph={ChevronRight} size="inline" color="muted" />
              }
            />
          </Touchable>
          {!club.isVerified && (
            <Hint icon={Info} text={t('announcements.unverifiedHint')} />
          )}
        </Card>
      )}
    </Column>
  );
}
