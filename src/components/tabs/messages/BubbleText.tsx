import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toTurkeyTime} from '../../../../domain/time';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

const STATUS_ICONS = {
  waiting: CloudOff,
  sending: Clock,
  sent: Check,
  refused: CircleAlert,
};

export type DeliveryStatus = keyof typeof STATUS_ICONS;

interface Props {
  text: string;
  /** For a marker that replaces the sender's words. */
  isMuted?: boolean;
  timestamp: number;
  status?: DeliveryStatus;
}

/** A message's text, with its time and status beside it if they fit and below it otherwise. */
export default function BubbleText({
  text,
  isMuted = false,
  timestamp,
  status,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row isWrapping align="flex-end" justify="flex-end">
      <Typography color={isMuted ? 'muted' : 'ink'} style={styles.text}>
        {text}
      </Typography>
      <Row gap="xs">
        <Typography variant="caption" color="muted">
          {toTurkeyTime(timestamp)}
        </Typography>
        {status && (
          <View role="img" aria-label={t(`messages.message.${status}`)}>
            <Icon
              glyph={STATUS_ICONS[status]}
              size="small"
              color={status === 'refused' ? 'danger' : 'muted'}
            />
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {marginRight: 'auto', flexShrink: 1, maxWidth: '100%'},
});
