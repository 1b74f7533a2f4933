import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/core/useIsOnline';
import {colors, spacing} from '../../styles/tokens';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

interface Props {
  isReconnecting: boolean;
}

export default function ConnectionBanner({
  isReconnecting,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !isReconnecting) {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      isWrapping
      style={styles.banner}>
      <Icon glyph={CloudOff} size="inline" color="body" />
      {!isOnline && (
        <Typography variant="metaStrong">{t('refusals.offline')}</Typography>
      )}
      {isReconnecting && (
        <Typography variant="meta" color="body">
          {t('common.reconnecting')}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.sm, backgroundColor: colors.raised},
});
