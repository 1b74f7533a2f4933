import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEndApplication} from '../../../hooks/announcements/useEndApplication';
import Button from '../../ui/Button';

interface Props {
  applicationId: string;
  variant: 'text' | 'secondary';
}

export default function WithdrawButton({
  applicationId,
  variant,
}: Props): ReactElement {
  const {t} = useTranslation();
  const withdraw = useEndApplication('withdraw');
  return (
    <Button
      variant={variant}
      size="small"
      label={t('announcements.actions.withdraw')}
      isLoading={withdraw.isPending}
      onPress={() => withdraw.run({applicationId})}
    />
  );
}
