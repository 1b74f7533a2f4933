import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  usePushPermission,
  usePushPrompt,
} from '../../../hooks/notices/usePushPermission';
import {commonStyles} from '../../../styles/commonStyles';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

interface Props {
  style?: StyleProp<ViewStyle>;
  /** Adds a button that declines. */
  onDismiss?(): void;
}

/** Renders nothing once the system allows notifications. */
export default function PushPermissionCard({
  style,
  onDismiss,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const permission = usePushPermission();
  const {needsSystemSettings, enablePush} = usePushPrompt();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Card isPadded style={style}>
      <Row gap="md" align="flex-start">
        <Icon glyph={BellOff} size="bar" color="body" />
        <Column gap="xs" style={commonStyles.fill}>
          <Typography variant="bodyStrong">
            {t('notices.permission.title')}
          </Typography>
          <Typography variant="meta" color="body">
            {t('notices.permission.message')}
          </Typography>
        </Column>
      </Row>
      <Button
        variant="secondary"
        size="small"
        label={t(
          needsSystemSettings
            ? 'notices.permission.openSettings'
            : 'notices.permission.enable',
        )}
        onPress={enablePush}
      />
      {onDismiss && (
        <Button
          variant="text"
          size="small"
          label={t('notices.permission.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}
