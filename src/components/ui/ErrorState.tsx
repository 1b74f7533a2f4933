import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isNetworkRefusal,
  isTransientRefusal,
  type RefusalData,
} from '../../../domain/refusal';
import {formatRefusal} from '../../utils/formatRefusal';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  refusal: RefusalData;
  onRetry(): void;
}

export default function ErrorState({refusal, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const isOffline = isNetworkRefusal(refusal);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? t('refusals.offline') : formatRefusal(refusal)}
      message={isOffline ? t('common.offlineHint') : undefined}>
      {isTransientRefusal(refusal) && (
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
