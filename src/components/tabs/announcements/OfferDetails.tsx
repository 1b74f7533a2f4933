import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Offer} from '../../../../domain/announcements/types';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import {formatDayAndTime} from '../../../utils/formatTime';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

/** Renders nothing for an offer without a trial date, place or note. */
export default function OfferDetails({
  offer: {trialAt, trialPlace, note},
}: {
  offer: Offer;
}): ReactElement | null {
  const {t} = useTranslation();
  const trialTime =
    trialAt === null
      ? ''
      : t('announcements.offer.trial', {
          time: formatDayAndTime(trialAt, Date.now()),
        });
  const lines = [
    {icon: CalendarDays, text: trialTime},
    {icon: MapPin, text: trialPlace},
    {icon: MessageSquareText, text: note},
  ].filter(({text}) => text !== '');
  if (lines.length === 0) {
    return null;
  }
  return (
    <Column style={styles.details}>
      {lines.map(({icon, text}, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Icon glyph={icon} color="muted" />
          <Typography selectable color="body" style={commonStyles.fill}>
            {text}
          </Typography>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
});
